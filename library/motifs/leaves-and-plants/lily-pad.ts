import { defineMotif, move, polygon, rim, spline, stroke, subtract, unite } from '../../src/kit';

export default defineMotif({
  title: 'Lily Pad',
  tags: ['lilypad', 'pond', 'water lily', 'leaf', 'lake', 'summer', 'green', 'easy'],
  sizeIn: 6,
  draw(piece) {
    const outline = spline('0,50 8,40 28,34 52,32.6 76,35 94,41 100,50 93,59 74,65 50,68 36,66 22,64.6 7,59');
    const pad = subtract(outline, spline('50,49! 60,59 66,72! 92,66! 72,56'));
    piece('shaded edge', 'forest', unite(pad, move(pad, 0, 3.4)));
    piece('pad', 'moss', pad);
    piece('dappled half', 'green', polygon('50,49 104,42 104,72 20,72 -4,58'), pad);
    piece('sunlit rim', 'lime', rim(outline, 1.5, 4));
    piece(
      'veins',
      'lime',
      unite(
        ...[
          '30,47,2.6 9,49',
          '38,43,2.4 24,40',
          '58,43,2.4 68,39',
          '70,47,2.6 92,49',
          '35,54,2.6 19,59',
          '47,57,2.8 45,65',
        ].map(vein => stroke(`49,48,3 ${vein},0`)),
      ),
    );
  },
});
