import { defineMotif, grow, leaf, move, place, spline, stroke, subtract, unite, type Region } from '../../src/kit';

// A blushing peach with its cleft and long leaves, behind a half that shows the stone.
export default defineMotif({
  title: 'Peach',
  tags: ['fruit', 'orchard', 'summer', 'georgia', 'nectarine', 'stone fruit', 'kitchen'],
  sizeIn: 10,
  draw(piece) {
    piece('stem', 'wine', stroke('47,30,3.4 47,18,3 43,9,4.4'));
    const outline = spline('48,26! 64,21 82,29 91,48 87,70 72,86 60,92 53,96! 45,92.6 28,87 12,72 7,51 15,31 32,22');
    const fruit = piece('peach', 'scarlet', outline);
    piece('near cheek', 'coral', spline('47,26! 35,40 31,60 36,79! 24,76 10,66! 0,40! 20,14!'), fruit);
    piece('far cheek', 'coral', spline('50,25! 66,18! 80,32 84,50 76,70 58,82 40,81! 35,60 39,40'), fruit);
    piece('golden glow', 'yellow', stroke('31,28,0 19,36,5 14,50,4 16,63,0'));
    for (const blade of [leaf(46, 18, -14, 46, 15, -5), leaf(46, 19, 186, 42, 14, 6)]) piece('leaf', 'green', blade);
    const half = (shape: Region): Region => place(move(shape, -50, -56), { x: 86, y: 78, turn: 20, scale: 0.72 });
    piece('skin of half', 'scarlet', half(unite(outline, move(outline, 3, 2))));
    const stone = spline('50,37 61,44 63,58 52,77! 38,59 39,44');
    piece('flesh', 'yellow', half(subtract(grow(outline, -2.6), grow(stone, 3))));
    piece(
      'stone',
      'wine',
      half(subtract(stone, stroke('47,42,0 44,52,3.4 48,65,0'), stroke('53,44,0 56,53,3.4 53,67,0'))),
    );
  },
});
