import {
  circle,
  defineMotif,
  ellipse,
  feathers,
  leaf,
  limb,
  mirror,
  move,
  petal,
  place,
  radial,
  spline,
  stretch,
  stroke,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Columbine',
  tags: ['aquilegia', 'blue', 'colorado', 'rocky mountain', 'wildflower', 'alpine', 'spring', 'spurs'],
  sizeIn: 14,
  draw(piece) {
    piece(
      'stems',
      'moss',
      weld(
        unite(
          stroke('42,40,2.2 50,72,2.2 50,108,2.6'),
          stroke('50,84,1.8 68,50,1.7 74,22,1.5 82,15,1.4 87,28,1.4'),
          stroke('50,104,1.6 30,92,1.4'),
          stroke('50,102,1.6 70,90,1.4'),
        ),
        0.7,
      ),
    );
    const lobed = mirror(spline('-.1,0! 6,-6 9,-12 6.4,-14.6 3.4,-12! 3.4,-17 -.1,-19!'));
    const trio = (shape: Region): Region =>
      unite(circle(0, 0, 1.6), ...[-82, 0, 82].map(bearing => turn(shape, bearing)));
    for (const pose of [
      { x: 30, y: 92, turn: -58 },
      { x: 70, y: 90, turn: 56, scale: 0.9 },
    ]) {
      piece('leaf', 'forest', place(trio(lobed), pose));
      piece('leaf veins', 'sage', place(trio(stroke('0,0,1.5 0,-14,0.3')), pose));
    }
    const nodding = { x: 87, y: 33, turn: -12 };
    piece(
      'nodding bloom stamens',
      'gold',
      place(unite(circle(0, 10, 2), feathers('-1,10 1,10', 3, 110, 70, 13, 2.2)), nodding),
    );
    piece('nodding bloom cup', 'white', place(spline('-5,2! -8,13 -4,15! 0,17 4,15! 8,13 5,2!'), nodding));
    piece(
      'nodding bloom spurs',
      'plum',
      place(mirror(unite(limb('2,4,6 5,-6,3 9,-15,1.4'), circle(8.6, -15.6, 1.6))), nodding),
    );
    piece(
      'nodding bloom sepals',
      'blue',
      place(
        unite(ellipse(0, -1, 3, 5), leaf(0, 0, 152, 18, 7, 1), leaf(0, 0, 28, 18, 7, -1), leaf(0, -2, 90, 15, 6)),
        nodding,
      ),
    );

    piece(
      'spurs',
      'plum',
      unite(
        limb('30,38,9 19,23,2.8 10,17,1.3 6,18,2'),
        limb('34,36,9 29,18,2.8 22,8,1.3 18,7,2'),
        limb('30,44,9 14,35,2.8 4,34,1.3 1,37,2'),
      ),
    );
    const face = (shape: Region): Region => place(stretch(shape, 1, 0.88), { x: 38, y: 43, turn: -40 });
    piece(
      'sepals',
      'blue',
      face(
        unite(
          circle(0, 0, 6),
          ...[52, 126, 196, 250, 326].map((bearing, index) =>
            leaf(0, 0, bearing + (index === 3 ? 12 : 0), 34 - (index % 2) * 3, 17, index % 2 ? 1 : -1),
          ),
        ),
      ),
    );
    piece(
      'sepal ribs',
      'indigo',
      face(unite(circle(0, 0, 6), ...[52, 126, 196, 262, 326].map(bearing => leaf(0, 0, bearing, 27, 4)))),
    );
    const cup = (length: number, width: number): Region =>
      face(move(unite(circle(0, 0, 3), radial(petal(0, 0, 88, length, width), 5)), 0, 2));
    piece('cup shadow', 'silver', move(cup(18, 14), -1, -1));
    piece('cup', 'white', cup(18, 12));
    piece('cup throats', 'plum', cup(10.6, 5.6));
    piece('stamens', 'yellow', face(unite(circle(0, 3, 3), radial(petal(0, 3, 0, 6.6, 2.2), 9, 0, 3))));
  },
});
