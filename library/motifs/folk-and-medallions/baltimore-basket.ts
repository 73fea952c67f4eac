import {
  band,
  circle,
  defineMotif,
  intersect,
  leaf,
  mirror,
  move,
  place,
  polygon,
  radial,
  range,
  rectangle,
  ring,
  spline,
  stroke,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Baltimore Basket',
  tags: [
    'baltimore album',
    'flower basket',
    'bouquet',
    'roses',
    'woven',
    'traditional',
    'antique',
    'block',
    'red and green',
  ],
  sizeIn: 18,
  draw(piece) {
    piece(
      'stems and leaves',
      'forest',
      mirror(
        unite(
          stroke('0,62,1.6 0,18'),
          stroke('2,60,1.5 14,38 27,24'),
          stroke('6,60,1.5 26,50 38,52 43,60'),
          leaf(0, 30, -50, 14, 6),
          leaf(19, 32, -5, 16, 6.4),
          leaf(30, 50, -45, 15, 6.4),
        ),
      ),
    );
    piece(
      'light leaf',
      'moss',
      mirror(unite(leaf(20, 56, 35, 17, 7), leaf(6, 44, -68, 16, 6.4), leaf(18, 34, -100, 15, 6))),
    );
    piece('tulip heart', 'gold', leaf(0, 19, -90, 17, 8));
    piece('tulip', 'red', mirror(spline('-.1,22! 5.6,19.6 7.4,13 10,6! 4,9 -.1,15!')));
    for (const side of [-1, 1]) {
      piece('bluet', 'blue', move(unite(circle(0, 0, 3), radial(circle(0, -4.4, 3.1), 5)), side * 28, 22));
      piece('bluet center', 'yellow', circle(side * 28, 22, 2.3));
      piece('rosebud', 'coral', leaf(side * 42.4, 59, 90 - side * 12, 15, 8.4));
      piece(
        'calyx',
        'forest',
        place(spline('0,-2! 4,1 4.6,7! 0,3! -4.6,7! -4,1'), { x: side * 42.4, y: 58, turn: -side * 12 }),
      );
      piece('basket handle', 'wine', ring(side * 25.6, 69, 5.4, 1.8), rectangle(side > 0 ? 21.6 : -41.6, 60, 20, 20));
    }
    const body = mirror(spline('-.1,62! 26,62! 21,74 16,88! -.1,88!'));
    const weave = mirror(unite(...range(6).map(reed => stroke(`${-34 + reed * 10},62,1.6 ${-14 + reed * 10},88`))));
    piece('woven basket', 'red', unite(band(body, 1.8), intersect(weave, body)));
    piece('basket foot', 'wine', polygon('-17,86.6 17,86.6 21,92 -21,92'));
    piece('basket rim', 'wine', rectangle(-28, 60, 56, 4, 2));
    for (const [x, y, size, outer, inner] of [
      [-20, 49.6, 0.9, 'gold', 'rust'],
      [20, 49.6, 0.9, 'gold', 'rust'],
      [0, 46.6, 1.25, 'red', 'pink'],
    ] as const) {
      const rose = unite(circle(0, 0, 8), radial(circle(0, -7.6, 4.4), 6));
      piece('rose', outer, place(rose, { x, y, scale: size }));
      piece('inner petals', inner, place(rose, { x, y, scale: size * 0.62, turn: 30 }));
      piece('rose center', 'yellow', circle(x, y, size * 2.8));
    }
  },
});
