import {
  circle,
  defineMotif,
  ellipse,
  grow,
  place,
  polygon,
  puff,
  scallops,
  star,
  subtract,
  turn,
  unite,
  type Region,
} from '../../src/kit';

// A striped carton, seen from one corner, brims over with buttery kernels.
export default defineMotif({
  title: 'Popcorn',
  tags: ['movie night', 'cinema', 'snack', 'fair', 'carnival', 'circus', 'theater', 'corn', 'food'],
  sizeIn: 13,
  pack: '2027-08',
  draw(piece) {
    const tilted = (shape: Region): Region => turn(shape, 6, 50, 60);
    piece('heap', 'tan', tilted(puff('23,40 27,25 40,14 56,12 70,22 77,38 50,48', 12, 6)));
    const kernel = unite(circle(-3.4, -2.4, 4.4), circle(3, -3.4, 4), circle(4, 2.6, 3.8), circle(-2, 3.8, 3.8));
    for (const [fabric, x, y] of [
      ['parch', 47, 10],
      ['yellow', 62, 14],
      ['yellow', 33, 18],
      ['parch', 72, 26],
      ['yellow', 41, 37],
      ['parch', 24, 33],
      ['yellow', 73, 39],
      ['white', 55, 24],
      ['white', 39, 25],
      ['parch', 58, 38],
    ] as const) {
      piece('kernel', fabric, tilted(place(kernel, { x, y, turn: x * 13 })));
    }
    piece(
      'husk',
      'tan',
      tilted(
        unite(
          ...(
            [
              [47, 10],
              [72, 26],
              [24, 33],
              [55, 24],
              [39, 25],
              [58, 37],
            ] as const
          ).map(([x, y]) => turn(star(x, y, 3, 3.2, 1.1), x * 9, x, y)),
        ),
      ),
    );
    const side = piece(
      'carton side',
      'wine',
      tilted(unite(polygon('62,48 82,43 72,93 58,99'), circle(69, 47, 4.4), circle(77.4, 44.6, 4.4))),
    );
    piece('side stripe', 'silver', tilted(polygon('71,38 77,38 67.4,100 63.4,100')), side);
    const front = piece(
      'carton',
      'red',
      tilted(unite(polygon('18,45 65,49 59,99 27,95'), scallops('22.8,45.4 60.2,48.6', 5, 4.9))),
    );
    piece(
      'stripe',
      'white',
      tilted(unite(polygon('26.4,38 36.4,38 40,100 34,100'), polygon('46.2,38 56.2,38 52.6,100 46.2,100'))),
      front,
    );
    piece('badge', 'wine', tilted(ellipse(42.6, 69, 13, 11, 5)));
    piece('badge star', 'yellow', tilted(star(42.6, 69.4, 5, 8.6, 3.8)));
    for (const pose of [
      { x: 80, y: 93, turn: 20, scale: 0.85 },
      { x: 12, y: 87, turn: 70, scale: 0.75 },
    ]) {
      piece('fallen kernel shade', 'gold', place(grow(kernel, 1.4), pose));
      piece('fallen kernel', 'parch', place(subtract(kernel, star(0, 0, 3, 3.4, 1.4)), pose));
    }
  },
});
