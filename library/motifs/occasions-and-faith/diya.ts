import {
  along,
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  rim,
  scale,
  scallops,
  spline,
  stroke,
  unite,
} from '../../src/kit';

// A painted clay lamp burns at its pinched spout, on a bed of lotus petals.
export default defineMotif({
  title: 'Diya',
  tags: ['diwali', 'deepavali', 'oil lamp', 'hindu', 'festival of lights', 'indian', 'flame', 'lamp'],
  sizeIn: 12,
  pack: '2027-10',
  draw(piece) {
    for (const [degrees, length, fabric] of [
      [-172, 44, 'plum'],
      [-8, 44, 'plum'],
      [168, 38, 'magenta'],
      [12, 38, 'magenta'],
      [138, 24, 'plum'],
      [42, 24, 'plum'],
      [90, 18, 'magenta'],
    ] as const)
      piece('lotus petal', fabric, leaf(49, 84, degrees, length, 14));
    const bowl = piece('bowl', 'rust', spline('9,53! 48,52 90,43! 86,60 75,77 60,86 42,87 25,81 13,68'));
    piece('bowl shade', 'wine', rim(bowl, -5, -4));
    piece(
      'painted scallops',
      'yellow',
      unite(scallops('12,63 28,70 48,72 68,66.6 85,54', 9, 5), stroke('10,58,8 48,66 86,50')),
      bowl,
    );
    piece('painted band', 'sea', stroke('7,56,10 28,65.6 48,67.6 68,62 90,46'), bowl);
    for (const { x, y } of along('19,64 32,68 48,69 66,64.6 79,57', 6)) piece('mirror dot', 'white', circle(x, y, 1.7));
    piece('rim', 'orange', spline('8,52 18,43 42,39 64,42 78,43 92,40! 84,51 68,59.6 46,64 22,61'));
    const well = piece('well', 'wine', spline('14,52 22,46.4 42,43 64,45.6 84,45.6! 66,55.6 46,59.6 24,57.6'));
    piece('oil', 'gold', ellipse(47, 56, 30, 8, -3), well);
    piece('wick', 'white', limb('54,54,3 68,51,3.4 79,43,3'));
    const flame = piece('flame', 'orange', spline('79,44 69,37 67,25 74,12 77,-3! 86,10 92,25 89,38'));
    piece('inner flame', 'yellow', scale(flame, 0.7, 79.4, 42));
    piece('flame heart', 'white', scale(flame, 0.34, 79.4, 42));
  },
});
