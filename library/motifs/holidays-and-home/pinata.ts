import {
  circle,
  defineMotif,
  ellipse,
  grow,
  intersect,
  leaf,
  limb,
  mirror,
  place,
  polygon,
  rectangle,
  scallops,
  soften,
  spline,
  stroke,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// A paper burro in rows of bright fringe swings from its cord, and sweets fall.
export default defineMotif({
  title: 'Piñata',
  tags: ['pinata', 'cinco de mayo', 'fiesta', 'party', 'birthday', 'mexican', 'donkey', 'burro'],
  sizeIn: 15,
  pack: '2027-05',
  draw(piece) {
    const swung = (shape: Region): Region => turn(shape, 9, 50, 50);
    piece('cord', 'indigo', limb('57,48,1.6 58,2'));
    piece(
      'tail',
      'pink',
      swung(
        unite(
          stroke('78,52,3 88,50,3.4 96,58,0'),
          stroke('78,52,3 87,56,3.4 92,69,0'),
          stroke('78,52,3 84,60,3.4 85,72,0'),
        ),
      ),
    );
    piece('far leg', 'plum', swung(unite(limb('44,70,10 46,88,9'), limb('64,70,10 62,87,9'))));
    piece('far ear', 'plum', swung(leaf(27, 21, -106, 22, 8)));
    const burro = piece(
      'burro',
      'scarlet',
      swung(
        weld(
          unite(
            rectangle(27, 46, 54, 29, 9),
            limb('35,54,18 32,28,18'),
            limb('30,27,19 13,33,14'),
            limb('34,68,13 30,91,10'),
            limb('74,68,13 78,90,10'),
          ),
          2.4,
        ),
      ),
    );
    const fringe = (y: number): Region => swung(unite(rectangle(0, y - 13, 90, 13), scallops(`1,${y} 89,${y}`, 17, 3)));
    for (const [fabric, y] of [
      ['yellow', 84],
      ['aqua', 75],
      ['pink', 65],
      ['orange', 56],
      ['lime', 47],
      ['scarlet', 38],
      ['yellow', 30],
      ['aqua', 19],
    ] as const) {
      const reach = y === 47 || y === 38 ? intersect(burro, swung(rectangle(y === 47 ? 22 : 0, 0, 70, 60))) : burro;
      piece('fringe', fabric, soften(intersect(fringe(y), grow(reach, 0.7)), 0.6));
    }
    piece('ear', 'aqua', swung(leaf(35, 21, -76, 24, 9.4)));
    piece('inner ear', 'plum', swung(leaf(35.6, 18, -76, 16, 4)));
    piece('muzzle', 'pink', swung(circle(6, 35, 10)), grow(burro, 0.8));
    piece(
      'saddle trim',
      'white',
      swung(unite(scallops('47,48 49,58 57,62 65,58 67,48', 8, 3), rectangle(47, 45, 20, 13))),
    );
    piece('saddle', 'plum', swung(spline('47,44.6! 67,44.6! 65,56 57,60.6 49,56')));
    piece('eye', 'white', swung(circle(25, 27, 4.2)));
    piece('pupil', 'indigo', swung(circle(24.4, 27.2, 2.5)));
    const sweet = unite(ellipse(0, 0, 4, 3), mirror(polygon('2,0 7.6,-3.4 7.6,3.4')), rectangle(-5, -0.8, 10, 1.6));
    piece('sweet', 'orange', place(sweet, { x: 10, y: 62, turn: -50 }));
    piece('sweet', 'aqua', place(sweet, { x: 7, y: 80, turn: 30 }));
  },
});
