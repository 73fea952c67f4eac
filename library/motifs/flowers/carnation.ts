import {
  defineMotif,
  mix,
  move,
  place,
  polar,
  polygon,
  range,
  spline,
  stroke,
  tufts,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Carnation',
  tags: ['dianthus', 'pink', 'ruffled', 'mothers day', 'january', 'ohio', 'bouquet', 'flower'],
  sizeIn: 14,
  draw(piece) {
    piece(
      'stems',
      'moss',
      weld(unite(stroke('40,58,3 42,82,2.6 39,112,2.8'), stroke('41,96,2.2 62,88,2 76,74,2')), 0.8),
    );
    piece(
      'leaves',
      'teal',
      unite(
        stroke('42,82,2 30,73,4.6 19,73,3.4 12,80,0'),
        stroke('42,82,2 50,71,4 61,66,0'),
        stroke('40,103,2 28,92,4.6 14,92,0'),
        stroke('40,103,2 54,97,4.6 66,99,3 71,105,0'),
      ),
    );
    // A fan of petals with a pinked edge, opening upward from 0,0.
    const frill = (radius: number, spread: number, lobes: number): Region => {
      const edge = range(lobes * 8 + 1).map(step => {
        const swell = 0.84 + 0.16 * Math.sqrt(Math.abs(Math.sin((step * Math.PI) / 8)));
        return polar(0, 0, radius * swell - (step % 2 ? 0 : 2), -90 + mix(-spread, spread, step / lobes / 8));
      });
      return polygon([[0, 3], ...edge]);
    };
    piece('bud', 'pink', place(frill(17, 30, 1), { x: 78, y: 71, turn: 28 }));
    piece('bud fold', 'red', place(frill(12, 32, 1), { x: 78, y: 71, turn: 28 }));
    const calyx = spline('-8,-12! -4,-8! 0,-14! 4,-8! 8,-12! 6,-1 3,6 0,7.4 -3,6 -6,-1');
    piece('bud calyx', 'moss', place(calyx, { x: 76.6, y: 73.6, turn: 28, scale: 0.64 }));
    for (const [name, x, y, turn, radius, spread, lobes] of [
      ['back petals', 40, 38, 0, 36, 84, 6],
      ['middle petals', 40, 41, 2, 29, 76, 4],
      ['left petals', 37, 47, -74, 32, 27, 2],
      ['right petals', 43, 47, 76, 32, 27, 2],
      ['inner petals', 40, 48, -3, 26, 56, 3],
      ['front petals', 40, 55, 2, 22, 50, 2],
    ] as const) {
      piece(`shadow of ${name}`, 'red', place(frill(radius + 3, spread, lobes), { x, y, turn }));
      const petals = piece(name, 'pink', place(frill(radius, spread, lobes), { x, y, turn }));
      if (lobes === 2)
        piece(
          `flush of ${name}`,
          'coral',
          place(tufts('-.5,2 .5,2', 3, -90 - spread * 0.6, -90 + spread * 0.6, radius * 0.8, 3.6), { x, y, turn }),
          petals,
        );
    }
    const cup = piece('calyx', 'moss', move(calyx, 40, 62));
    piece('calyx shade', 'forest', polygon('43,46 52,46 52,72 40,72'), cup);
  },
});
