import {
  along,
  band,
  circle,
  defineMotif,
  ellipse,
  grow,
  leaf,
  limb,
  move,
  petal,
  place,
  radial,
  soften,
  spline,
  stretch,
  stroke,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// Garden flowers in a blue canning jar tied with twine.
export default defineMotif({
  title: 'Mason Jar Bouquet',
  tags: ['flowers', 'jar', 'vase', 'wildflowers', 'daisies', 'farmhouse', 'country', 'summer'],
  sizeIn: 16,
  draw(piece) {
    const jar = piece(
      'jar',
      'sea',
      soften(spline('-13,50! 13,50! 13,59! 19,66 19.6,80 19,99! 0,102 -19,99! -19.6,80 -19,66 -13,59!'), 3),
    );
    piece('glass', 'aqua', move(jar, -2.6, -2), grow(jar, -1.2));
    piece(
      'stems',
      'forest',
      unite(
        limb('-18,30,1.5 -4,56 8,95'),
        limb('18,34,1.5 3,58 -9,95'),
        limb('0,16,1.5 0,60 -1,96'),
        limb('0,54,1.3 12,32 21,18'),
      ),
    );
    piece('glass shine', 'white', stroke('-12,66,0 -15,73,2.8 -14.6,94,0'));
    piece(
      'leaf',
      'moss',
      unite(
        leaf(-6, 48, 176, 28, 9, 3),
        leaf(6, 48, 8, 28, 9, -3),
        leaf(14, 28, -24, 24, 8, -2),
        leaf(-12, 26, -160, 25, 8, 2),
        leaf(0, 46, -88, 22, 12),
      ),
    );
    piece('screw threads', 'silver', unite(limb('-13,51,2.6 0,52.4 13,51'), limb('-13,55,2.6 0,56.4 13,55')));
    piece(
      'twine bow',
      'red',
      unite(
        limb('-13,59.4,2 0,61 13,59.4'),
        band(petal(6, 61, -8, 16, 8), 1.7),
        band(petal(6, 61, 166, 15, 8), 1.7),
        limb('6,61,1.7 5,69 2,75'),
        limb('6,61,1.7 11,68 12,76'),
      ),
    );

    piece(
      'larkspur',
      'sea',
      unite(
        ...along('17,24 28,6', 4).map(({ x, y, degrees, t }) =>
          unite(circle(x, y, 1.6), ...[-50, 0, 50].map(spread => petal(x, y, degrees + spread, 9 - t * 2, 4))),
        ),
      ),
    );
    const bloom = (length: number, width: number, count: number): Region =>
      unite(circle(0, 0, length * 0.4), radial(petal(0, 0, 0, length, width), count));
    piece('sunflower', 'yellow', move(unite(circle(0, 0, 8), radial(leaf(3, 0, 0, 16, 7.6), 11)), -3, 13));
    piece('sunflower center', 'brown', circle(-3, 13, 7));
    piece('zinnia', 'red', move(bloom(14, 8.6, 9), 15, 36));
    piece('zinnia heart', 'yellow', move(bloom(5.6, 3.8, 7), 15, 35.4));
    const daisy = place(stretch(bloom(16, 7.4, 9), 1, 0.86), { x: -17, y: 37, turn: -24 });
    piece('daisy shade', 'silver', weld(grow(move(daisy, 0.3, 0.5), 0.9), 2));
    piece('daisy', 'white', daisy);
    piece('daisy center', 'yellow', ellipse(-17, 36.8, 4.6, 4, -24));
  },
});
