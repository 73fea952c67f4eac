import { circle, defineMotif, ellipse, mix, place, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Lily of the Valley',
  tags: ['white', 'bells', 'may', 'spring', 'wedding', 'woodland', 'muguet', 'fragrant'],
  sizeIn: 14,
  draw(piece) {
    const tall = piece('tall leaf', 'forest', spline('42,104! 22,78 14,46 22,18 32,0! 44,22 52,50 50,80'));
    piece('tall leaf light', 'moss', spline('42,104! 30,54 32,-1! 0,10! 0,100!'), tall);
    const broad = piece('broad leaf', 'pine', spline('42,104! 44,68 56,40 74,22 92,12! 91,40 82,68 64,90'));
    piece('broad leaf light', 'forest', spline('42,105! 68,56 93,11! 100,60! 80,100!'), broad);
    const bells = [
      [41, 66, 54, 68, -14, 1.1],
      [40, 54, 29, 56, 16, 1.08],
      [42, 44, 55, 47, -12, 1.04],
      [45, 33, 34, 33, 20, 0.96],
      [53, 23, 62, 29, -10, 0.88],
      [68, 17, 77, 24, -14, 0.74],
    ] as const;
    const stalks = bells.map(([fromX, fromY, x, y]) =>
      stroke(`${fromX},${fromY},1.2 ${mix(fromX, x, 0.66)},${Math.min(fromY, y - 3.4)} ${x},${y + 1}`),
    );
    piece(
      'stem',
      'lime',
      weld(unite(stroke('43,104,2.8 40,60,2.2 47,30,1.8 64,17,1.5 80,13,1.2 85,6,1.1'), ...stalks), 0.5),
    );
    piece('sheath', 'tan', spline('39.6,108! 38,92! 43,97! 48,90! 46,108!'));
    piece('bud', 'white', circle(85.4, 5, 3));
    const cup = spline(
      '0,0 5.4,2.4 6.8,8 6.4,11 9,13.4! 5.6,14.4 3,12.6! 0,15.4! -3,12.6! -5.6,14.4 -9,13.4! -6.4,11 -6.8,8 -5.4,2.4',
    );
    for (const [, , x, y, bearing, size] of bells) {
      const pose = { x, y, turn: bearing, scale: size };
      piece('bell mouth', 'mist', place(ellipse(0, 13.4, 6, 3), pose));
      const bell = piece('bell', 'white', place(cup, pose));
      piece('bell shadow', 'silver', place(spline('1,-1! 3.6,6 3,13! 4,17! 12,15! 10,0!'), pose), bell);
    }
  },
});
