import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  move,
  place,
  polygon,
  rectangle,
  scallops,
  soften,
  spline,
  stroke,
  subtract,
  unite,
} from '../../src/kit';

// A dome-topped tin lunchbox, with a flask behind it and a sandwich and an apple in front.
export default defineMotif({
  title: 'Lunchbox',
  tags: ['lunch box', 'lunch pail', 'school lunch', 'back to school', 'apple', 'flask', 'vintage', 'picnic'],
  sizeIn: 13,
  pack: '2027-09',
  draw(piece) {
    const flask = piece('flask', 'slate', rectangle(80, 28, 20, 47, 4));
    piece('flask stripe', 'parch', unite(stroke('78,40,3 90,42 102,40'), stroke('78,62,3 90,64 102,62')), flask);
    piece('flask cup', 'silver', soften(spline('82.6,14! 90,13.4 97.4,14! 100.4,31! 90,33 79.6,31!'), 1.6));
    piece('cup shade', 'slate', spline('94,14! 97.2,14.6! 100.2,30.6! 95,32.4!'));
    const end = piece('box end', 'wine', spline('56,84! 56,30! 68,25 78,29 84,44 84,74! 66,85!'));
    piece('end seam', 'slate', stroke('64,55,2.6 86,47'), end);
    const front = piece(
      'box',
      'scarlet',
      soften(spline('4,77! 4,48 7,32 15,23 24,21! 72,25.6! 67,33 65,50 65,85!'), 1.4),
    );
    piece('lid shine', 'parch', stroke('11,34,0 19,30,3 42,32,2.6 61,35,0'));
    piece('seam', 'silver', stroke('2,48.6,2.8 67,55.2'), front);
    piece('handle mount', 'silver', unite(ellipse(29, 24, 4.4, 2.6, 6), ellipse(56, 26.6, 4.4, 2.6, 6)));
    piece('handle', 'brown', limb('29,23,3 30,14,3.6 36,11,5 50,12.4,5 55.6,16.6,3.6 56,25.6,3'));
    for (const [x, y] of [
      [17, 50],
      [51, 53.6],
    ] as const) {
      piece('latch plate', 'wine', rectangle(x - 3.6, y - 6, 9, 15.4, 3));
      piece('latch', 'silver', subtract(rectangle(x - 4, y - 7, 8, 14, 3), rectangle(x - 1.4, y - 1, 2.8, 5, 1.2)));
    }
    const apple = piece(
      'apple shade',
      'moss',
      place(spline('0,-8.6! 5,-11 11,-7 12,1 8,9.6 3.6,11.6 0,10.8 -3.6,11.6 -8,9.6 -12,1 -11,-7 -5,-11'), {
        x: 76,
        y: 83,
        turn: 12,
      }),
    );
    piece('apple', 'lime', circle(73, 80, 12), apple);
    piece('apple shine', 'parch', leaf(68, 84, -68, 9, 2.4, -1.2));
    piece('apple stem', 'brown', stroke('77,77,1.4 78,72,1.6 81,68,2.2'));
    const slice = soften(polygon('4,84 54,88 26,66'), 2);
    piece('bottom slice', 'tan', unite(move(slice, 0, 9), move(slice, 0, 6)));
    piece('tomato', 'scarlet', limb('11,87,4 47,90'));
    piece('lettuce', 'lime', scallops('9,85 48,88', 8, 3.1));
    piece('crust', 'tan', slice);
    piece('bread', 'parch', move(slice, 0, -3));
  },
});
