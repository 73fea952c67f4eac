import { circle, defineMotif, intersect, move, soften, unite, weld, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Cumulus Cloud',
  tags: ['puffy cloud', 'fluffy', 'sky', 'weather', 'fair', 'summer', 'white'],
  sizeIn: 14,
  draw(piece) {
    const banks = [
      [
        'top',
        [
          [29, 23, 10],
          [43, 15, 14],
          [58, 17, 9],
          [66, 25, 9],
          [48, 31, 16],
        ],
      ],
      [
        'right',
        [
          [63, 35, 9],
          [76, 31, 10],
          [87, 38, 8],
          [95, 43, 5],
          [83, 44, 7],
          [70, 44, 9],
        ],
      ],
      [
        'left',
        [
          [5, 44, 5],
          [13, 38, 8],
          [25, 34, 10],
          [37, 37, 8],
          [16, 45, 6],
          [28, 44, 8.6],
        ],
      ],
      [
        'front',
        [
          [36, 48, 6],
          [47, 42, 10],
          [59, 45, 8],
          [68, 50, 5],
          [45, 50, 6],
          [56, 50, 6.4],
        ],
      ],
    ] as const;
    for (const [side, discs] of banks) {
      // Light from the upper left shrinks each puff toward that side.
      const lit = (share: number): Region =>
        unite(
          ...discs.map(([x, y, radius]) =>
            circle(x - radius * (1 - share) * 0.4, y - radius * (1 - share) * 0.7, radius * share),
          ),
        );
      const billow = piece(`${side} billow shadow`, 'mist', lit(1));
      piece(`${side} billow shade`, 'silver', soften(intersect(move(billow, -2.4, -2.2), billow), 0.8));
      piece(`${side} billow`, 'white', soften(intersect(move(billow, -2, -5), weld(lit(0.76), 2)), 1.8));
    }
  },
});
