import { along, circle, defineMotif, grow, intersect, limb, move, soften, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Starfish',
  tags: ['sea star', 'beach', 'tide pool', 'seaside', 'summer', 'coastal', 'ocean', 'orange'],
  sizeIn: 10,
  draw(piece) {
    const arms = [
      '50,52,24 49,32,15 52,16,9 58,5,3.6',
      '50,52,24 69,45,15 84,43,9 96,47,3.6',
      '50,52,24 63,68,15 70,82,9 70,95,3.6',
      '50,52,24 38,68,15 27,79,9 15,84,3.6',
      '50,52,24 31,47,15 17,40,9 8,30,3.6',
    ];
    const body = piece('body', 'rust', weld(unite(...arms.map(line => limb(line))), 5));
    const top = piece('top', 'orange', soften(intersect(body, move(body, -2, -2.6)), 0.8));
    piece('ridge', 'gold', grow(body, -4.4), top);
    for (const line of arms)
      for (const { x, y, t } of along(line, 7).slice(1, 6)) piece('bump', 'cream', circle(x, y, 2.6 - t * 1.6));
    piece('center', 'rust', circle(50, 52, 2.8));
  },
});
