import { circle, defineMotif, limb, move, radial, spline, stroke, subtract, tufts, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Poppy Head',
  tags: ['bloom', 'flower', 'poppy', 'flower head', 'red', 'remembrance', 'veterans', 'wildflower'],
  sizeIn: 6,
  draw(piece) {
    const back = piece(
      'back petals',
      'red',
      unite(
        spline('50,52! 24,34 20,18 29,9 38,7 46,2 56,4 66,3 76,11 81,22 72,38'),
        spline('50,42! 76,60 81,76 73,86 63,88 54,94 44,91 33,92 23,82 22,64'),
      ),
    );
    piece(
      'back petal shade',
      'wine',
      unite(
        circle(50, 48, 21),
        tufts('48,44 52,44', 4, -116, -62, 34, 8, 1, 2),
        tufts('52,52 48,52', 4, 62, 116, 33, 8, 1, 5),
      ),
      back,
    );
    for (const [outline, fromDeg, toDeg] of [
      ['52,48! 38,28 23,20 13,24 9,33 2,41 4,51 2,61 10,69 17,76 31,74 43,63', 148, 212],
      ['48,48! 60,29 75,20 86,23 91,32 98,39 96,49 99,58 92,67 86,74 71,73 58,64', -34, 30],
    ] as const) {
      const shape = piece('petal', 'scarlet', spline(outline));
      piece(
        'petal shade',
        'wine',
        unite(circle(50, 48, 19), tufts('50,47 50,49', 4, fromDeg, toDeg, 34, 7, 1, 4)),
        shape,
      );
    }
    piece(
      'stamens',
      'black',
      move(
        weld(unite(circle(0, 0, 13), radial(unite(stroke('0,0,2.4 16,0,2.4'), circle(16.6, 0, 2.4)), 13)), 0.5),
        50,
        48,
      ),
    );
    piece('seed pod', 'lime', subtract(circle(50, 47.4, 9), radial(limb('50,47.4,2.3 50,42.4,2.3'), 5, 50, 47.4)));
  },
});
