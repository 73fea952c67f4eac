import {
  along,
  circle,
  defineMotif,
  ellipse,
  leaf,
  petal,
  polar,
  stroke,
  subtract,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Lavender',
  tags: ['purple', 'herb', 'provence', 'bouquet', 'bundle', 'sprig', 'summer', 'ribbon', 'fragrant'],
  sizeIn: 14,
  draw(piece) {
    const spikes = ['32,50 24,34 14,19', '66,52 75,38 85,26', '43,42 39,22 36,4', '55,44 60,26 63,8'];
    piece(
      'leaves',
      'sage',
      unite(
        leaf(48, 80, -142, 36, 4.6, 3),
        leaf(48, 80, -160, 28, 4.4, 3),
        leaf(48, 80, -38, 36, 4.6, -3),
        leaf(48, 80, -18, 28, 4.4, -3),
        circle(48, 80, 2),
      ),
    );
    piece(
      'stems',
      'moss',
      weld(
        unite(
          ...[
            '57,104,1.6 48,80 32,50 24,34 16,22',
            '39,103,1.6 48,80 66,52 75,38 83,28',
            '51,106,1.6 48,80 43,42 39,22 36.6,8',
            '45,106,1.6 48,80 55,44 60,26 62.6,12',
          ].map(line => stroke(line)),
        ),
        0.5,
      ),
    );
    spikes.forEach((guide, index) => {
      const whorls = along(guide, 7);
      const buds = (spreads: number[], length: number, width: number): Region =>
        unite(
          stroke(guide.replace(' ', ',1.3 ')),
          ...whorls.flatMap(({ x, y, degrees, t }) =>
            spreads.map(spread =>
              petal(x, y, degrees + spread * (1 - t * 0.45), length * (1 - t * 0.3), width * (1 - t * 0.2)),
            ),
          ),
        );
      piece('dark buds', index < 2 ? 'plum' : 'purple', buds([-46, 46], 9, 4.8));
      piece(
        'light buds',
        'lilac',
        unite(
          stroke(guide.replace(' ', ',1 ')),
          ...whorls.map(({ x, y, degrees }, level) => petal(x, y, degrees + (level % 2 ? 26 : -26), 6.4, 3.4)),
        ),
      );
    });
    piece('ribbon tails', 'gold', unite(stroke('48,81,2 39,88,3.6 31,97,3'), stroke('48,81,2 59,87,3.6 65,96,3')));
    piece(
      'bow',
      'yellow',
      unite(
        circle(48, 81, 2),
        ...[176, 0].map(bearing =>
          subtract(petal(48, 81, bearing, 16, 9), ellipse(...polar(48, 81, 9.6, bearing), 3.6, 1.6)),
        ),
      ),
    );
    piece('knot', 'gold', ellipse(48, 81, 3, 3.2));
  },
});
