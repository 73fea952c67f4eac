import { defineMotif, puff, rectangle, scallops, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Hedge',
  tags: ['bank', 'backdrop', 'hedgerow', 'boxwood', 'bushes', 'shrub', 'garden', 'topiary', 'landscape'],
  sizeIn: 24,
  draw(piece) {
    const frame = rectangle(0, -20, 100, 55);
    const centers = [10, 30, 50, 70, 90];
    piece(
      'trunks and soil',
      'brown',
      weld(
        unite(
          rectangle(0, 30.6, 100, 3),
          ...centers.flatMap(x => [
            stroke(`${x},32,2.2 ${x},20,1.6`),
            stroke(`${x},30,1.4 ${x - 5},22,1.1`),
            stroke(`${x},29,1.4 ${x + 5},22,1.1`),
          ]),
        ),
        0.5,
      ),
      frame,
    );
    piece(
      'hedge shade',
      'pine',
      unite(
        rectangle(0, 6, 100, 21.6),
        ...centers.map(x => scallops(`${x - 8},28.6 ${x},25.6 ${x + 8},28.6`, 5, 2.6, 0.15, x)),
      ),
      frame,
    );
    piece(
      'hedge',
      'green',
      unite(
        rectangle(0, 3, 100, 13),
        ...centers.map(x => puff(`${x - 8},8 ${x + 7},8 ${x + 6},18 ${x - 5},20`, 12, 2.3, 0.25, x)),
      ),
      frame,
    );
    piece(
      'sunlit top',
      'lime',
      unite(
        scallops('0,2.6 50,2 100,2.6', 34, 2.1, 0.2, 3),
        ...centers.map(x => puff(`${x - 7},3 ${x + 4},3 ${x - 1},6 ${x - 6},6.6`, 9, 1.8, 0.25, x + 1)),
      ),
      frame,
    );
    piece('lawn', 'moss', spline('0,32! 24,32.6 50,31.8 76,32.6 100,32! 100,35! 0,35!'));
  },
});
