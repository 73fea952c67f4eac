import {
  circle,
  defineMotif,
  ellipse,
  grow,
  leaf,
  mirror,
  place,
  polygon,
  puff,
  rim,
  soften,
  spline,
  stroke,
  subtract,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Cornucopia',
  tags: ['horn of plenty', 'thanksgiving', 'harvest', 'fall', 'autumn', 'fruit', 'basket', 'abundance'],
  sizeIn: 18,
  draw(piece) {
    const horn = piece(
      'horn',
      'tan',
      spline('62,22! 46,24 32,31 21,31 15,23 18,12! 8,17 3,30 6,47 18,63 36,74 58,79!'),
    );
    piece('horn shadow', 'bark', rim(horn, 2.4, -7));
    piece(
      'wicker band',
      'brown',
      unite(
        ...[
          '3,24,1.4 9,26 16,24',
          '4,43,1.6 13,39 19,29',
          '14,60,1.8 21,46 27,31',
          '28,71,2 29,48 37,27',
          '42,77,2 38,50 48,23',
        ].map(line => stroke(line)),
      ),
      horn,
    );
    piece(
      'horn gleam',
      'sand',
      unite(leaf(33, 54, -72, 24, 3.6, -1), leaf(23, 53, -68, 20, 3.4, -0.4), leaf(12, 50, -58, 18, 3.6, 1)),
      horn,
    );
    const lip = piece('braided rim', 'sand', puff('62,22 75,32 78,52 72,71 59,78 48,68 45,49 50,30', 22, 3, 0));
    piece('hollow', 'brown', soften(grow(lip, -6), 3));
    piece(
      'maple leaf',
      'red',
      place(mirror(polygon('-.1,0 10,-3 8,-6 15,-12 12,-13 14,-19 9,-17 8,-19 4,-14 6,-24 3,-23 -.1,-29')), {
        x: 76,
        y: 45,
        turn: 38,
      }),
    );
    piece('green leaf', 'moss', unite(leaf(86, 70, -22, 22, 9, -2), leaf(64, 48, -100, 20, 9, 2)));
    piece('pumpkin', 'rust', unite(ellipse(68, 56, 12, 14), ellipse(84, 56, 12, 14)));
    piece(
      'pumpkin lobe',
      'orange',
      unite(
        ellipse(76, 56, 6.4, 14),
        subtract(unite(ellipse(68, 55, 10.6, 12.4), ellipse(84, 55, 10.6, 12.4)), ellipse(76, 56, 8, 17)),
      ),
    );
    piece('pumpkin highlight', 'yellow', leaf(75, 45, 98, 15, 3, 1));
    piece('pumpkin stem', 'forest', stroke('76,44,4.4 76.6,39,2.8 80,35.6,2.8'));
    const apple = piece('apple', 'red', spline('56,64 61,62.6 66,68 64,78 59,82 56,81 52,82 47,77 46,67 51,62.6'));
    piece('apple shine', 'coral', stroke('52,65,0 49.4,70,3 51,77,0'), apple);
    piece('apple leaf', 'lime', leaf(56, 65, -112, 10, 4.4, 1));
    const pear = piece('pear', 'lime', spline('103,70 103,75 99,80 95,86 87,86 84,79 88,72.6 96,71 100,68.6'));
    piece('pear shadow', 'moss', rim(pear, -1, -3));
    piece('pear stem', 'bark', stroke('102,70.6,1.4 107,66,1.8'));
    const grapes = [
      [69, 69],
      [76, 70],
      [82, 73],
      [67, 76],
      [74, 77],
      [80, 80],
      [70, 83],
      [76.6, 86],
      [83, 87],
    ] as const;
    piece('grape bunch', 'indigo', weld(unite(...grapes.map(([x, y]) => circle(x, y, 4.4))), 1));
    for (const [x, y] of grapes) piece('grape', 'plum', circle(x - 0.3, y - 0.3, 3.1));
  },
});
