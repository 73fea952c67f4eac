import { defineMotif, ellipse, grow, leaf, limb, place, puff, rim, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Daffodil',
  tags: ['narcissus', 'jonquil', 'yellow', 'spring', 'easter', 'bulb', 'march', 'wales', 'trumpet'],
  sizeIn: 14,
  draw(piece) {
    piece(
      'back leaves',
      'forest',
      unite(stroke('41,108,4 30,82,6 19,64,4.6 10,57,0'), stroke('43,108,4 58,84,6 70,68,4.6 76,60,0')),
    );
    const stem = piece('stem', 'moss', stroke('42,34,3.4 38,58,3 41,108,3.6'));
    piece('stem light', 'lime', rim(stem, 1.3, 0));
    piece('upright leaf', 'sage', stroke('39,108,3.6 33,86,5 30,70,4 30,61,0'));
    piece('bent leaf', 'moss', spline('41,108! 51,94 62,86 70,85! 58,96 46,108!'));
    piece('bent leaf tip', 'sage', spline('62,86! 70,83.6 78,89 82,100! 75,92.6 68,88'));

    const tepal = spline('-4,0! -10,-12 -9,-22 0,-34! 8,-24 11,-13 4,0!');
    for (const [bearing, size, fabric] of [
      [-48, 0.98, 'gold'],
      [66, 0.86, 'gold'],
      [192, 0.92, 'gold'],
      [8, 0.96, 'yellow'],
      [-108, 1, 'yellow'],
      [134, 0.9, 'yellow'],
    ] as const) {
      const pose = { x: 42, y: 34, turn: bearing, scale: size };
      piece('petal', fabric, place(tepal, pose));
      piece('petal crease', fabric === 'gold' ? 'yellow' : 'gold', place(leaf(0, -2, -90, 26, 4.4, 1), pose));
    }
    const cup = { x: 41, y: 33, turn: 14 };
    const trumpet = piece('trumpet', 'orange', place(spline('-4,0 -1,-7.6 10,-9.4 24,-13! 24,13! 10,9.4 -1,7.6'), cup));
    piece('trumpet shadow', 'rust', place(spline('-6,-2! 3,2 14,2! 7,4.6! 20,7! 24,15! -6,12!'), cup), trumpet);
    const frill = piece(
      'trumpet frill',
      'scarlet',
      place(puff('25,-13 32,-7 33,3 29,12 23,13 17.6,5 18,-6', 13, 3, 0.15, 2), cup),
    );
    const mouth = piece('trumpet mouth', 'orange', grow(frill, -1.6));
    piece('throat', 'rust', place(ellipse(22, 0, 6, 8), cup), mouth);
    piece(
      'stamens',
      'yellow',
      place(unite(limb('20,0,1.4 26,-3.6,2.2'), limb('20,0,1.4 28,0,2.2'), limb('20,0,1.4 26,3.6,2.2')), cup),
    );
  },
});
