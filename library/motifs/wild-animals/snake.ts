import {
  along,
  circle,
  defineMotif,
  ellipse,
  grow,
  intersect,
  limb,
  move,
  place,
  polygon,
  soften,
  spline,
  stroke,
  subtract,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Snake',
  tags: ['serpent', 'reptile', 'coiled', 'python', 'garden snake', 'jungle', 'year of the snake'],
  sizeIn: 12,
  draw(piece) {
    const diamonds = (guide: string, count: number, size: number): Region[] =>
      along(guide, count).map(({ x, y, degrees }) =>
        place(soften(polygon('-5.4,0 0,-4 5.4,0 0,4'), 0.7), { x, y, turn: degrees, scale: size }),
      );
    const bottom = unite(
      limb('17,80,16 30,87,18 50,89,18 70,86,16'),
      stroke('68,86.6,16 84,79,11 91,67,7 90,57,4.4 95,48,0'),
    );
    const middle = limb('23,66,15 34,72,16 50,73,16 68,68,15');
    const neck = weld(
      unite(
        limb('34,56,12 46,59,14 62,55,12'),
        limb('52,58,13 42,52,13 42,42,12 54,32,11 60,20,11 55,10,11 42,8.6,11'),
        spline('19,13 24,6 35,1.6 45,3 49,10 43,17.6 32,19 23,17.6'),
      ),
      1.4,
    );
    piece(
      'tongue',
      'red',
      unite(
        stroke('23,15,1.8 16,18,1.8 11,17,1.8'),
        stroke('12,17.2,1.8 8,14.6,1.4 5,14,.4'),
        stroke('12,17,1.8 8,19,1.4 6,22,.4'),
      ),
    );
    piece('belly and diamonds', 'yellow', weld(unite(bottom, middle, neck), 0.6));
    const back = (coil: Region, marks: Region[]): Region =>
      subtract(intersect(coil, move(grow(coil, 0.8), 0.6, -3.6)), ...marks);
    piece('bottom coil', 'teal', back(bottom, diamonds('19,80.6 31,86 50,88 69,85 81,79', 6, 0.9)));
    piece('middle coil', 'teal', back(middle, diamonds('24,65.6 35,71 50,72 67,67', 4, 0.85)));
    piece(
      'head and neck',
      'teal',
      back(neck, [
        ...diamonds('57,56 43,52 42,42 53.4,31 60,20 54,9', 7, 0.76),
        circle(33, 8.4, 3.1),
        circle(23.6, 10.6, 0.9),
      ]),
    );
    piece('pupil', 'black', ellipse(32.6, 8.4, 1.5, 2.3));
  },
});
