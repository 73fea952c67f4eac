import {
  defineMotif,
  ellipse,
  move,
  petal,
  puff,
  scallops,
  soften,
  spline,
  stroke,
  turn,
  unite,
  type Region,
} from '../../src/kit';

// A tall cheeseburger with frilled lettuce, under a sesame bun set askew.
export default defineMotif({
  title: 'Hamburger',
  tags: ['burger', 'cheeseburger', 'cookout', 'diner', 'picnic', 'summer', 'food', 'sandwich'],
  sizeIn: 12,
  pack: '2027-07',
  draw(piece) {
    const heel = piece('bottom bun shade', 'rust', spline('10,68! 90,68! 87,81 72,88 50,90 28,88 13,81'));
    piece('bottom bun', 'gold', spline('9,72! 44,79 80,75! 72,84 46,87 18,82'), heel);
    const patty = piece('patty', 'brown', puff('10,60 50,56 90,60 88,68 50,74 12,68', 22, 4.6, 0.15));
    piece('patty light', 'bark', stroke('8,63,0 22,68,5 50,71,5.6 78,68,4 90,64,0'), patty);
    piece(
      'cheese',
      'yellow',
      soften(spline('6,58! 14,50! 86,50! 95,59! 80,60 68,62 58,74! 42,64 30,62 19,68! 14,61'), 1),
    );
    const tomato = piece('tomato edge', 'brown', unite(ellipse(32, 52, 23, 7.6, 8), ellipse(69, 52, 22, 7.6, -7)));
    piece('tomato', 'scarlet', move(tomato, 0, -1.8), tomato);
    const frill = '6,42 26,46 50,47 74,44 93,37';
    piece('lettuce shade', 'moss', unite(scallops(frill, 10, 5.6, 0.2, 4), ellipse(50, 38, 42, 8)));
    piece(
      'lettuce',
      'lime',
      move(unite(scallops(frill, 10, 5, 0.2, 4), stroke('6,41,6 26,44,8 50,45 74,42 93,36,6')), 0, -1.6),
    );
    const askew = (shape: Region): Region => turn(shape, -3.6, 50, 40);
    const crown = piece(
      'top bun shade',
      'rust',
      askew(spline('9,33 16,17 32,7 50,4.6 68,7 84,17 91,33 82,40 50,43.4 18,40')),
    );
    piece('top bun', 'gold', askew(ellipse(45, 20, 40, 19)), crown);
    piece('bun shine', 'yellow', askew(spline('16,28! 22,17 38,10! 27,19')));
    piece(
      'sesame seed',
      'parch',
      unite(
        ...(
          [
            [38, 20, -30],
            [48, 12, 10],
            [52, 24, 30],
            [62, 14, 40],
            [68, 25, -20],
            [29, 31, 10],
            [43, 33, -20],
          ] as const
        ).map(([x, y, degrees]) => petal(x, y, degrees, 5.6, 3)),
      ),
    );
  },
});
