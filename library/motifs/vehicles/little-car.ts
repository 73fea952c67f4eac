import { defineMotif, ellipse, grow, limb, polygon, soften, spline, stroke, subtract, unite } from '../../src/kit';

export default defineMotif({
  title: 'Little Car',
  tags: ['car', 'compact', 'bubble car', 'vintage', 'toy', 'automobile', 'road trip', 'vehicle'],
  sizeIn: 12,
  draw(piece) {
    const wheels = [
      [49, 69, 13],
      [86, 63, 11],
    ] as const;
    const shell = spline(
      '3,64! 2,53 7,44 17,38 26,35! 32,21 42,14 58,12.4 74,16 85,27 90,39! 96,45 99,59! 62,68! 30,69!',
    );
    piece(
      'tires and glass',
      'indigo',
      unite(grow(shell, -1.4), ellipse(19, 67, 9.4, 11), ...wheels.map(([x, y, r]) => ellipse(x - 1, y, r * 0.84, r))),
    );
    const windows = soften(
      unite(spline('30,35! 35,23 40,20 58,19.6! 56,37! 43,35'), spline('60.6,37! 62.6,19.6! 73,21.6 80.6,29 83.4,37!')),
      2.2,
    );
    const body = piece(
      'body',
      'yellow',
      subtract(
        shell,
        windows,
        ...wheels.map(([x, y, r]) => ellipse(x - 1, y, r * 0.88, r + 1)),
        soften(spline('12,54! 20,55.4 28,55.4! 25,60 19,60.6 14,58.6'), 0.8),
      ),
    );
    piece(
      'shaded side',
      'orange',
      spline('30,70! 36,56 43,49 53,48.4 62,55! 72,53! 78,46 87,43 100,47! 100,70!'),
      body,
    );
    piece('hood shine', 'white', stroke('14,44,0 24,39.4,2.6 42,39,0'));
    piece('headlight', 'white', unite(ellipse(6.4, 49, 3.8, 4.8), ellipse(34, 50, 4.8, 5.4)));
    for (const [x, y, r] of wheels)
      piece('whitewall', 'white', subtract(ellipse(x, y, r * 0.5, r * 0.64), ellipse(x + 0.3, y, r * 0.2, r * 0.27)));
    piece('window gleam', 'sky', polygon('42,16 51,16 41,39 32,39'), windows);
    piece('bumper', 'sky', limb('1.6,62.6,4 10,66,4.6 24,68 35,68'));
  },
});
