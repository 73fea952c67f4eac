import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  petal,
  place,
  scallops,
  spline,
  star,
  stretch,
  stroke,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Fairy',
  tags: ['faerie', 'pixie', 'fantasy', 'wings', 'magic wand', 'fairy tale', 'sprite', 'girl'],
  sizeIn: 18,
  draw(piece) {
    for (const [name, degrees, length, width] of [
      ['far wing', -66, 42, 15],
      ['lower wing', 22, 33, 16],
      ['upper wing', -30, 49, 22],
    ] as const) {
      const pose = { x: 46, y: 35, turn: degrees };
      piece(
        name,
        'sea',
        place(
          stretch(spline('0,-.4! 4,-3.6 8,-4.8 10.6,-2.6! 9,2.4 6.4,4.8 3,3 0,.4!'), length / 10, width / 10),
          pose,
        ),
      );
      piece(
        `${name} panes`,
        'sky',
        place(
          unite(
            petal(0, 0, -9, length * 0.92, width * 0.28),
            petal(0, 0, 1, length * 0.86, width * 0.24),
            petal(0, 0, 12, length * 0.72, width * 0.22),
          ),
          pose,
        ),
      );
    }
    piece('far leg', 'dawn', stroke('48,62,8 49,80,4.4! 57,82.4,4.4 66,84,2.2 69,85.6,2.6'));
    piece('far slipper', 'purple', limb('67,84.2,3 70.6,86.6,3.2 74,90,1'));
    piece('near leg', 'dawn', stroke('42,60,8 40.6,72,6 41,81,4.2 44.6,88,4.4 49,98,2.2 49.6,101,2.6'));
    piece('near slipper', 'purple', limb('49.6,99.6,3 50,103,3.2 51,107.6,1'));
    piece('wand', 'rust', stroke('17,35,1.2 10,16,1.2'));
    piece('wand star', 'gold', place(star(0, 0, 5, 7, 3), { x: 9, y: 13, turn: -18 }));
    piece('sparkle', 'gold', unite(star(3, 28, 4, 3.4, 1.2), star(21, 7, 4, 3, 1.1), star(8, 39, 4, 2.6, 1)));
    piece('far arm', 'dawn', unite(limb('38,32,4 28,38,3! 22,35,2.8 18,32,2'), ellipse(16.4, 31.2, 2.4, 1.8, 30)));
    const body = piece(
      'face and shoulders',
      'dawn',
      unite(
        spline('38.4,22! 39,27.6 36,30 34.6,36 38,47! 45,47! 46.6,36 46,30.6 43,28 43,21!'),
        spline('36,9 33,13 32.8,16.4 31.2,19.4! 32.8,20.3! 33.2,22.8 34.6,25 39,24.4 44,20 45,12'),
      ),
    );
    piece('neck shadow', 'pink', spline('38.4,24.6! 41,23.4 43.6,21! 43,27!'), body);
    piece('underskirt', 'purple', unite(...[56, 76, 98, 118].map(degrees => leaf(42, 46, degrees, 30, 10, 1))));
    piece('petal skirt', 'pink', unite(...[44, 66, 88, 110, 130].map(degrees => leaf(41.6, 45, degrees, 23, 7.6, 1))));
    piece(
      'bodice',
      'magenta',
      spline('34.6,33.6! 38,33.4 40,35! 43,33.6 46.6,35! 45.4,41 45,47! 41,50! 37.4,47! 36.4,42 33.8,37.6'),
    );
    piece(
      'near arm',
      'dawn',
      weld(unite(limb('44.6,32,4.2 50,42,3! 55,46,2.8 59,49,1.9'), leaf(58.4, 48.8, 14, 6.4, 2.6)), 0.4),
    );
    piece(
      'hair',
      'rust',
      unite(spline('31.6,14! 32.6,8 39,5 46,7 49,14 46.6,21 43,23! 42,18 39,15 36.6,11.6!'), circle(48, 5, 4.8)),
    );
    piece('hair shine', 'gold', stroke('35,8.6,0 40,8.6,1.8 44.6,13,2 45,19,0'));
    piece('hair garland', 'pink', scallops('42.6,4.4 46,6.6 48.6,10.4', 4, 1.6));
    piece('closed eye', 'brown', stroke('34.2,16.6,.6 35.8,17.5,.9 38,16.6,.4'));
    piece('lips', 'magenta', spline('32.6,21.2! 35.2,21.1! 33.2,22.7'));
  },
});
