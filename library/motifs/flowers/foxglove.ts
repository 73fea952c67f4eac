import { defineMotif, ellipse, grow, leaf, petal, place, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Foxglove',
  tags: ['digitalis', 'pink', 'purple', 'cottage', 'garden', 'spike', 'bells', 'woodland', 'summer'],
  sizeIn: 18,
  draw(piece) {
    for (const [bearing, length, bend] of [
      [-150, 38, 3],
      [-22, 42, -3],
    ] as const) {
      const blade = piece('leaf', 'forest', leaf(44, 112, bearing, length, 14, bend));
      piece('leaf vein', 'moss', leaf(44, 112, bearing, length - 5, 1.8, bend), blade);
    }
    const budStops = [
      [56, 0, -10],
      [52, 4, 40],
      [50, 6, 176],
      [48, 10, 44],
      [46, 14, 156],
    ] as const;
    piece(
      'stem and buds',
      'moss',
      weld(
        unite(
          stroke('44,117,3.4 42,60,2.8 45,18,2 57,0,1.2'),
          ...budStops.map(([x, y, bearing]) => petal(x, y, bearing, 5.6 + y / 5, 3 + y / 10)),
        ),
        0.4,
      ),
    );
    for (const [x, y, bearing] of [
      [46, 16, 36],
      [44.4, 21, 136],
    ] as const)
      piece('bud', 'pink', petal(x, y, bearing, 12, 5.6));

    const tube = spline('-1.6,0 1.6,0 3.6,6 6.4,14 6.6,20 8,25! -8,25! -6.6,20 -6.4,14 -3.6,6');
    const flare = spline('-8.6,25 0,20 8.6,25 7,29 4.4,29.6! 0,33 -4.4,29.6! -7,29');
    const bells = [
      [42, 66, 36, 1, 'magenta'],
      [43, 64, -30, 1.08, 'pink'],
      [43, 51, -52, 0.98, 'magenta'],
      [42, 47, 30, 0.94, 'pink'],
      [43.6, 37, -32, 0.86, 'pink'],
      [43, 31, 44, 0.72, 'magenta'],
      [44.6, 25, -50, 0.68, 'magenta'],
    ] as const;
    for (const [x, y, bearing, size, fabric] of bells) {
      const pose = { x, y, turn: bearing, scale: size, flip: bearing > 0 };
      const bell = piece('bell', fabric, place(unite(tube, flare), pose));
      if (fabric === 'pink')
        piece('bell shadow', 'coral', place(spline('0,0! -2,12 -4,22! -12,24! -8,0!'), pose), bell);
      // The dotted batik makes the freckles.
      const throat = piece('freckled throat', fabric === 'pink' ? 'coral' : 'pink', place(grow(flare, -1.2), pose));
      piece('throat shadow', 'wine', place(ellipse(0, 22.6, 8, 4.2), pose), throat);
      piece('calyx', 'forest', place(spline('0,-2 3,0 4.6,5.6! 1.6,3.6! 0,7! -1.6,3.6! -4.6,5.6! -3,0'), pose));
    }
  },
});
