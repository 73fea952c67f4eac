import {
  circle,
  defineMotif,
  ellipse,
  grow,
  limb,
  mirror,
  ring,
  scale,
  scallops,
  spline,
  stroke,
  unite,
  weld,
} from '../../src/kit';

// An iron pot boils over on a log fire.
export default defineMotif({
  title: 'Cauldron',
  tags: ['halloween', 'witch', 'potion', 'brew', 'bubbles', 'magic', 'spell', 'pot'],
  sizeIn: 14,
  pack: '2027-10',
  draw(piece) {
    piece('feet', 'black', mirror(limb('30,78,9 25,88,5 21,92,4.4'), 50));
    piece('ring handle', 'grey', mirror(ring(13, 56, 6, 2.6), 50));
    const pot = piece('pot', 'black', spline('24,40! 76,40! 83,52 85,65 76,81 50,89 24,81 15,65 17,52'));
    piece('pot sheen', 'char', ellipse(42, 61, 25, 20), grow(pot, -2));
    piece('pot shine', 'grey', stroke('25,52,0 21.6,62,3.8 28,75,0'));
    piece('rim', 'char', ellipse(50, 39, 35, 10.6));
    piece('inside', 'black', ellipse(50, 38, 29.6, 7));
    piece('stirring stick', 'bark', limb('60,38,4 72,17,3.4 79,3,4.6'));
    const brew = piece(
      'brew',
      'lime',
      weld(
        unite(
          ellipse(50, 39, 27, 5.6),
          scallops('31,35 45,31 66,36', 5, 6, 0.25, 3),
          spline('34,41 68,41 66,50 50,52 36,50'),
          limb('39,46,5 39,58,5.4'),
          limb('52,46,5 52,54,4.6'),
          limb('63,46,4.6 64.6,64,5.6'),
        ),
        1.6,
      ),
    );
    piece('brew swirl', 'moss', stroke('28,38,0 40,42,3 58,41.4,3.4 64,37.6,2.4 52,36,2 43,37,0'), brew);
    piece('vapor', 'lilac', stroke('49,24,0 55,16,5 50,7,5.6 54,-1,3.4 62,-2,0'));
    for (const [x, y, r] of [
      [35, 18, 5.6],
      [24, 8, 3.8],
      [39, 3, 3.2],
    ] as const) {
      piece('bubble', 'moss', circle(x, y, r));
      piece('bubble light', 'lime', circle(x - r * 0.16, y - r * 0.16, r * 0.7));
    }
    for (const line of ['28,100,6.6 70,93,6', '72,100,6.6 30,93,6']) piece('log', 'bark', limb(line));
    const fire = piece(
      'flames',
      'orange',
      spline(
        '37,95 30,88 30,78! 35,84 39,84! 39,77 44,70! 45,78 48,80! 51,74 54,67! 58,76 58,83! 64,81 68,75! 70,86 63,95 50,97',
      ),
    );
    piece('flame heart', 'yellow', scale(fire, 0.58, 50, 96));
  },
});
