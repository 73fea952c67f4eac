import { defineMotif, place, polar, polygon, range, star, turn, weld, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Stars',
  tags: ['starry night', 'twinkle', 'sparkle', 'constellation', 'sky', 'celestial', 'christmas', 'gold'],
  sizeIn: 10,
  draw(piece) {
    for (const [x, y, size, tilt] of [
      [34, 54, 31, -10],
      [76, 22, 19, 14],
      [78, 78, 14, -24],
    ] as const) {
      const posed = (shape: Region): Region => place(shape, { x, y, turn: tilt });
      const outline = piece('star', 'yellow', posed(star(0, 0, 5, size, size * 0.44)));
      const facet = polygon([[0, 0], [0, -size], polar(0, 0, size * 0.44, -54)]);
      for (const point of range(5)) piece('star facet', 'orange', posed(turn(facet, point * 72)), outline);
    }
    for (const [x, y, size] of [
      [14, 16, 11],
      [88, 51, 8],
      [50, 92, 8],
      [46, 10, 6.4],
    ] as const) {
      piece('twinkle', 'gold', weld(star(x, y, 4, size, size * 0.28), 2));
    }
  },
});
