import {
  along,
  arc,
  circle,
  defineMotif,
  ellipse,
  grow,
  limb,
  mirror,
  polygon,
  rectangle,
  rim,
  ring,
  spline,
  stroke,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Anchor and Rope',
  tags: ['nautical', 'ship', 'boat', 'sailing', 'navy', 'harbor', 'coastal', 'sailor'],
  sizeIn: 14,
  draw(piece) {
    const tilted = (shape: Region): Region => turn(shape, -10);
    const rope = (guide: string, twists: number, hidden: readonly number[]): void => {
      const strands = along(guide, twists).map(({ x, y, degrees }) => ellipse(x, y, 3, 1.25, degrees + 38));
      piece('rope', 'bark', tilted(grow(limb(guide), 1)));
      for (const strand of strands.filter((_, index) => !hidden.includes(index)))
        piece('rope twist', 'sand', tilted(strand));
    };
    rope('8,8,2.6 16,13 17,25 10,34 0,38 -9,42 -11,46', 12, [0, 4, 8, 11]);
    rope('11,59,2.6 8,64 -6,68 -16,75', 7, [0, 3]);
    const iron = piece(
      'anchor',
      'indigo',
      tilted(
        weld(
          unite(
            ring(0, 8, 7, 4),
            stroke('0,14,6 0,50,6.6 0,90,9'),
            mirror(
              unite(
                spline('-.1,86! 15,84.4 27,76 32,65! 36,66! 32,81 19,92.6 8,96 -.1,102!'),
                spline('37,53! 38.6,63 43,73! 34,68.6! 23,70! 31,62'),
              ),
            ),
          ),
          1.4,
        ),
      ),
    );
    piece(
      'anchor highlight',
      'blue',
      tilted(
        unite(
          stroke('-1.4,27,2.4 -1.4,60,2.6 -1.8,88,3.2'),
          stroke('-33,67,0 -28,79,2.4 -16,87,3.2 0,90,3.6 16,87,3.2 28,79,2.4 33,67,0'),
          mirror(polygon('36,57 33.4,66.6 27,68')),
          arc(0, 8, 7, 160, 290, 1.7),
        ),
      ),
      iron,
    );
    const stock = piece('crossbar', 'red', tilted(mirror(unite(stroke('-.1,24,6.6 22,24,4.4'), circle(24, 24, 3.8)))));
    piece('crossbar shadow', 'wine', rim(stock, 0, -2));
    piece('collar', 'gold', tilted(rectangle(-4.4, 19.6, 8.8, 8.8, 1.5)));
    rope('-11,46,2.6 -8,50 0,52.4 8,55 11,59', 6, []);
  },
});
