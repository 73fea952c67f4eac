import { defineMotif, grow, place, polar, polygon, range, star, stroke, turn, unite, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Shooting Star',
  tags: ['comet', 'meteor', 'falling star', 'wish', 'night', 'sky', 'celestial', 'gold'],
  sizeIn: 14,
  draw(piece) {
    piece(
      'outer trail',
      'plum',
      unite(stroke('76,44,14 50,22,11 24,10,5 0,8,0'), stroke('76,58,12 52,46,9 32,42,4 14,44,0')),
    );
    piece('middle trail', 'blue', stroke('78,52,18 52,33,15 26,24,7 2,25,0'));
    piece(
      'flame trail',
      'orange',
      unite(stroke('78,48,10 56,29,7 22,15,0'), stroke('78,56,10 56,42,6 28,34,0'), stroke('78,52,12 56,35,9 34,26,0')),
    );
    piece('bright trail', 'yellow', stroke('78,52,8 58,37,4.6 36,27,0'));
    const posed = (shape: Region): Region => place(shape, { x: 79, y: 54, turn: 16 });
    piece('star edge', 'rust', posed(grow(star(0, 0, 5, 21, 9.6), 1.6)));
    piece('star', 'yellow', posed(star(0, 0, 5, 21, 9.6)));
    const facet = polygon([[0, 0], [0, -21], polar(0, 0, 9.6, -54)]);
    for (const point of range(5)) piece('star facet', 'gold', posed(turn(facet, point * 72)));
    for (const [x, y, size] of [
      [64, 14, 6],
      [42, 57, 6],
      [25, 53, 3.8],
      [78, 23, 3.8],
    ] as const) {
      piece('sparkle', 'gold', star(x, y, 4, size, size * 0.34));
    }
  },
});
