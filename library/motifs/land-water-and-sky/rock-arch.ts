import {
  defineMotif,
  grow,
  move,
  polygon,
  puff,
  rim,
  rough,
  soften,
  spline,
  stroke,
  subtract,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Rock Arch',
  tags: ['delicate arch', 'sandstone', 'utah', 'desert', 'southwest', 'national park', 'red rock', 'landscape'],
  sizeIn: 16,
  draw(piece) {
    const opening = spline('33,82! 35,64 35,52 39,35 49,23 59,24 66,35 68,50 71,58 67,70 65,82!');
    const arch = piece(
      'arch',
      'orange',
      subtract(
        soften(
          rough('9,80 15,62 14,52 19,40 21,25 28,12 38,4 56,2 72,5 79,13 81,28 82,44 78,56 83,62 85,80', 0.16, 4),
          1.4,
        ),
        opening,
      ),
    );
    piece(
      'shaded rock',
      'rust',
      unite(move(grow(opening, 4), -4.6, -3), spline('70,0! 75,16 76,40 74,56 77,66 74,82! 95,82! 95,0!')),
      arch,
    );
    piece('inner shadow', 'wine', move(grow(opening, 1), -3, -2.4), arch);
    piece('sunlit edge', 'gold', rim(arch, 3.6, 3.4), polygon('0,0 68,0 60,12 36,18 26,50 22,82 0,82'));
    piece(
      'rock seam',
      'wine',
      unite(
        ...[
          '12,53,1.8 22,54.6,1.5 33,53,1',
          '18,31,1.6 26,31.6,1.3 33,29,0',
          '12,67,1.6 20,68,1.3 28,67,0',
          '68,57,1.8 75,57.6,1.8 82,56,1.8',
          '70,33,0 76,34,1.3 83,33,1.6',
          '46,10,0 62,10.6,1.4 80,15,1.6',
        ].map(stroke),
      ),
      arch,
    );
    const base = piece('slickrock', 'rust', spline('0,92! 4,82 12,76! 30,76 48,79.6 66,76.6 86,75! 94,82 100,92!'));
    piece('sunlit ledge', 'tan', spline('0,84! 8,72! 90,72! 94,80! 76,80.6 58,84! 66,86! 40,86 20,82.6'), base);
    piece('pale ledge', 'dawn', stroke('9,78.6,0 26,78.6,2 48,82.6,0'));
    piece('ledge shadow', 'wine', spline('14,93! 34,89.6 60,90 80,86 100,86! 102,93!'), base);
    piece('desert shrub', 'olive', puff('7,87.4 10,84 16,83.6 20,87.4 14,88.4', 9, 2.2, 0.25, 4));
  },
});
