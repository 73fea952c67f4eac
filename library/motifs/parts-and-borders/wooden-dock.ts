import { defineMotif, ellipse, limb, mix, polygon, rectangle, spline, subtract, unite } from '../../src/kit';

export default defineMotif({
  title: 'Wooden Dock',
  tags: ['perch', 'dock', 'pier', 'jetty', 'boardwalk', 'lake', 'fishing', 'pilings', 'summer'],
  sizeIn: 18,
  scenery: ['water', 'ripple'],
  draw(piece) {
    piece(
      'water',
      'sea',
      spline(
        '2,58! 14,51 30,47! 22,45! 48,36 72,31 100,31! 93,35! 104,39! 92,44! 98,49! 82,55! 88,59! 62,66 30,67 8,64! 16,61!',
      ),
    );
    for (const [x, y, radius] of [
      [15, 58, 10],
      [57, 61, 11],
      [77, 46, 8],
      [91, 35, 6],
    ] as const) {
      piece(
        'ripple',
        'sky',
        subtract(ellipse(x, y, radius, radius * 0.3), ellipse(x, y - radius * 0.12, radius * 0.76, radius * 0.22)),
      );
    }
    const piling = (x: number, top: number, foot: number, width: number): void => {
      const post = piece(
        'piling',
        'bark',
        unite(rectangle(x - width / 2, top, width, foot - top), ellipse(x, foot, width / 2, width / 5)),
      );
      if (width > 4) piece('piling shade', 'brown', rectangle(x + width * 0.12, top, width, 70), post);
      piece('piling top', 'cream', ellipse(x, top, width / 2, width / 4.4));
    };
    piling(64, 6, 30, 3.6);
    piling(42, 12, 42, 4.8);
    piece('deck frame', 'brown', polygon('12,38 64,15 91,16 91,19 57,46 12,43'));
    const edges = [0, 0.19, 0.36, 0.52, 0.66, 0.79, 0.9, 1.02];
    edges.slice(0, -1).forEach((near, index) => {
      const far = (edges[index + 1] ?? 1) - 0.025;
      const left = (t: number): number[] => [mix(11, 64, t), mix(38.4, 15, t)];
      const right = (t: number): number[] => [mix(58, 91.6, t), mix(41.4, 16, t)];
      piece('plank', index % 2 ? 'sand' : 'tan', polygon([left(near), left(far), right(far), right(near)]));
    });
    piling(91, 8, 34.6, 3.8);
    piling(77, 16, 45.4, 5);
    piling(15, 23, 57, 6.4);
    piling(57, 26, 60, 6.8);
    piece(
      'rope',
      'parch',
      unite(
        limb('11.6,28,1.5 15,29,1.5 18.4,28,1.5'),
        limb('11.6,29.4,1.5 15,30.4,1.5 18.4,29.4,1.5'),
        limb('12,29,1.3 8,36,1.3 8,44,1.3 12,46,1.3 14,39,1.3 13,30,1.3'),
      ),
    );
  },
});
