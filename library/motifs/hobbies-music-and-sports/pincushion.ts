import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  mirror,
  move,
  polar,
  radial,
  spline,
  stretch,
  stroke,
  tufts,
  unite,
} from '../../src/kit';

// The old tomato cushion, stuck with glass-headed pins, with its strawberry emery on a cord.
export default defineMotif({
  title: 'Tomato Pincushion',
  tags: ['sewing', 'pins', 'quilting', 'notions', 'craft', 'needle', 'vintage', 'pin cushion'],
  sizeIn: 11,
  draw(piece) {
    const cushion = piece(
      'cushion',
      'wine',
      spline('50,33 66,30 82,37 91,54 88,73 73,86 50,90 27,86 12,73 9,54 18,37 34,30'),
    );
    piece('cushion light', 'red', move(cushion, -5, -5), cushion);
    piece(
      'lobe light',
      'coral',
      unite(leaf(14, 63, -68, 25, 4.6, -3), leaf(30, 70, -70, 28, 6.4, -3), leaf(56, 47, 76, 22, 5, -1.6)),
    );
    piece(
      'binding thread',
      'forest',
      unite(
        stroke('50,38,1.6 48.6,64 50,91'),
        mirror(stroke('50,38,1.6 31,43 22,62 29,88'), 50),
        mirror(stroke('50,38,1.6 36,33 22,34'), 50),
      ),
      cushion,
    );
    const pins = [
      [27, 45, -134, 'sea'],
      [36, 36, -112, 'yellow'],
      [55, 34, -88, 'coral'],
      [68, 37, -62, 'yellow'],
      [79, 46, -40, 'sea'],
    ] as const;
    piece(
      'leaf cap',
      'moss',
      move(stretch(unite(circle(0, 0, 6), radial(leaf(0, 0, 90, 21, 10), 7)), 1, 0.58), 50, 39),
    );
    for (const [x, y, degrees, fabric] of pins) {
      const [headX, headY] = polar(x, y, 24, degrees);
      piece('pin', 'grey', stroke(`${x},${y},1.2 ${headX},${headY},1.6`));
      piece('pin head', fabric, circle(headX, headY, 4.2));
      piece('pin glint', 'white', circle(headX - 1.3, headY - 1.3, 1.1));
    }
    piece('cord', 'forest', unite(ellipse(50, 38, 3.6, 2.6), limb('50,38,1.6 68,47 88,54 96,66')));
    const emery = piece('emery', 'wine', spline('96,67 105,70 105,81 98,93! 89,83 87,72'));
    piece('emery light', 'coral', move(emery, -3, -1), emery);
    piece('emery cap', 'moss', unite(ellipse(96, 67.6, 6, 2.6), tufts('94,66.6 98,66.6', 4, 150, 26, 10, 4.4)));
  },
});
