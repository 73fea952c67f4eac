import { circle, defineMotif, leaf, limb, spline, stroke, unite } from '../../src/kit';

// A pod split open on five peas, with a leaf and a curling tendril.
export default defineMotif({
  title: 'Pea Pod',
  tags: ['peas', 'vegetable', 'garden', 'peas in a pod', 'spring', 'green', 'tendril', 'food'],
  sizeIn: 12,
  draw(piece) {
    const pod = piece('pod', 'moss', spline('14,22! 32,24 54,36 78,52 102,60! 92,70 70,75 44,68 23,51 13,34'));
    piece('inside of pod', 'forest', spline('17,26! 33,28 53,39.6 76,55 96,61.6! 80,67 60,64.6 39,55 24,41'), pod);
    for (const [x, y, radius] of [
      [27.4, 34.6, 6.6],
      [39.6, 43.4, 8],
      [54, 52, 8.4],
      [69, 58.6, 7.4],
      [82.4, 61.6, 5.6],
    ] as const)
      piece('pea', 'lime', circle(x, y, radius));
    piece('front wall', 'green', spline('13.6,24! 22,41 38,54 60,63.6 82,66.4 102,60! 93,72 70,79 42,73 20,55 11,36'));
    piece('leaves', 'green', unite(leaf(16, 8, -10, 30, 14, -3), leaf(16, 8, 172, 23, 12, 2), circle(16, 8, 2)));
    piece(
      'cap and tendril',
      'forest',
      unite(
        stroke('14,24,5 14,13,3 20,-1,3.6'),
        leaf(14, 20, 14, 16, 6),
        leaf(14, 20, 58, 14, 6),
        leaf(14, 20, 106, 17, 6),
        limb('14,14,1.8 30,18 48,22 62,30 74,28 76,18 68,14 63,20 68,23,1.4'),
      ),
    );
  },
});
