import { defineMotif, leaf, move, puff, scallops, stroke, subtract, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Mossy Branch',
  tags: ['perch', 'branch', 'bough', 'limb', 'moss', 'lichen', 'woodland', 'forest', 'bird'],
  sizeIn: 18,
  draw(piece) {
    piece(
      'hanging moss',
      'sage',
      weld(
        unite(
          stroke('14,36,3 24,37,3 34,35,3'),
          leaf(17, 36, 92, 14, 4, 1),
          leaf(21, 36, 90, 22, 4.4, -1),
          leaf(25, 36, 88, 17, 4, 1),
          leaf(29, 36, 90, 11, 4, -0.6),
        ),
        0.4,
      ),
    );
    piece(
      'hanging moss',
      'sage',
      weld(unite(leaf(56, 33, 92, 12, 3.6, -0.8), leaf(59, 33, 90, 18, 4, 1), leaf(62, 34, 88, 11, 3.4, -0.6)), 0.4),
    );
    const limbs = [
      '0,31,11 12,33,10 26,35,9 44,32,8 62,32,6.4 76,26,4.6 88,24,3 100,17,1.2',
      '70,29,4 75,18,3 74,10,2.2 79,2,1',
      '75,17,2 82,13,1.6 87,8,0.9',
      '64,32,3.6 75,38,2.8 85,38,2 94,43,1',
      '13,32,5 17,24,3.8 18,19,3.4',
    ];
    const branch = piece('branch', 'brown', weld(unite(...limbs.map(stroke)), 1));
    piece(
      'bark',
      'bark',
      subtract(move(branch, -0.3, -1.8), stroke('30,35,0 42,33.4,1.2 54,32.6,0')),
      stroke('0,31,11 12,33,10 26,35,9 44,32,8 62,32,6.4 76,26,4.6 88,23,0'),
    );
    const near = piece(
      'moss',
      'moss',
      puff('3,26 12,27.4 22,29.6 34,28.6 37,29.6 31,32 27,35 20,34 15,32 8,31', 22, 1.9, 0.3, 3),
    );
    piece('moss light', 'lime', scallops('3,25 12,26.4 22,28.4 33,27.6', 12, 2.1, 0.25, 2), near);
    const far = piece('moss', 'moss', puff('49,27.6 58,28.4 67,26.6 68,28 62,32 56,31.4', 13, 1.7, 0.3, 6));
    piece('moss light', 'lime', scallops('49,26.6 58,27.2 66,25.8', 8, 1.9, 0.2, 4), far);
  },
});
