import { defineMotif, place, polygon, puff, rectangle, scallops, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Bonsai',
  tags: ['japanese', 'juniper', 'zen', 'potted tree', 'miniature', 'asian', 'pine', 'green'],
  sizeIn: 14,
  draw(piece) {
    const limbs = [
      '47,76,17 45,68,10.6 36,57,9 40,47,8 54,40,6.6 56,30,5 48,22,3.6 48,13,2',
      '37,54,4.4 28,48,3.2 21,48,2.4 14,43,1.4',
      '51,42,4.4 62,47,3.4 70,53,2.6 82,51,1.4',
      '56,33,3.2 65,32,2.4 73,28,1.4',
      '51,25,2.8 40,29,2 30,26,1.4',
    ];
    const trunk = piece('trunk', 'bark', weld(unite(...limbs.map(stroke)), 1));
    piece('trunk shadow', 'brown', stroke('54,76,6 49,66,4 40,56,3.4 43,49,3 56,42,3 58.6,30,0'), trunk);
    piece('deadwood', 'sand', stroke('43,76,3.4 42.6,68,2.6 34,57,2.4 38.6,46,2.2 52,39,1.8 54,30,0'), trunk);
    piece('moss', 'moss', spline('24,79! 32,73.6 42,74.6 52,73 64,73.6 76,79!'));
    piece('pot foot', 'indigo', unite(polygon('28,86 38,86 36,92 28,92'), polygon('62,86 72,86 72,92 64,92')));
    const pot = piece('pot', 'steel', spline('21,78! 79,78! 77,85 73,89! 27,89! 23,85'));
    piece('pot shadow', 'indigo', spline('20,78! 80,78! 80,90! 60,90! 68,86 69,82.4! 20,82.4!'), pot);
    piece('pot rim', 'slate', rectangle(18, 77, 64, 3.6, 1.4));
    const pad = puff('-13,1 -7,-4 1,-6 9,-3 13,1 0,1', 12, 2.8, 0.2, 4);
    for (const [x, y, size, tilt] of [
      [49, 11, 1.2, 0],
      [27, 23, 0.9, -4],
      [75, 26, 1, 4],
      [15, 41, 0.9, -4],
      [82, 50, 1.05, 5],
    ] as const) {
      const pose = { x, y, scale: size, turn: tilt, flip: x < 40 };
      const foliage = piece('foliage pad', 'forest', place(pad, pose));
      piece('lit needles', 'moss', place(scallops('-13,-4 -2,-6 11,-6', 5, 4.6), pose), foliage);
    }
  },
});
