import { defineMotif, move, spline } from '../../src/kit';

export default defineMotif({
  title: 'Stacked Stones',
  tags: ['cairn', 'rocks', 'balance', 'zen', 'pebbles', 'trail marker', 'beach', 'gray'],
  sizeIn: 12,
  draw(piece) {
    const stones = [
      ['base stone', 'char', 'slate', 'mist', '12,88 22,77 48,73 76,76 89,87 78,98 48,100 22,98'],
      ['second stone', 'bark', 'tan', 'sand', '21,65 32,57 56,56 77,59 81,68 68,76 44,77 27,74'],
      ['third stone', 'char', 'grey', 'silver', '25,49 32,40 50,37.6 66,42 71,52 60,58.6 38,58.6'],
      ['fourth stone', 'char', 'slate', 'mist', '34,34 42,26.6 58,23.6 69,27 67,35 54,39.6 41,39.6'],
      ['fifth stone', 'brown', 'rust', 'tan', '39,19 45,13.6 56,14 63,20 58,25.6 46,27'],
      ['top stone', 'char', 'grey', 'silver', '45,10 48,3 54,1.6 57.6,8 55,14.6 48,15'],
    ] as const;
    stones.forEach(([name, dark, middle, light, outline], level) => {
      const depth = 7 - level * 0.85;
      const stone = piece(`${name} shadow`, dark, spline(outline));
      piece(name, middle, move(stone, -depth * 0.7, -depth * 0.8), stone);
      piece(`${name} light`, light, move(stone, -depth * 2, -depth * 2.3), stone);
    });
    for (const [outline, dark, light] of [
      ['2,97 7,91 17,91 22,97 13,101', 'bark', 'sand'],
      ['78,98 84,92.6 93,93 96,99 87,101.4', 'grey', 'silver'],
    ] as const) {
      const pebble = piece('pebble', dark, spline(outline));
      piece('pebble top', light, move(pebble, -1.6, -3), pebble);
    }
  },
});
