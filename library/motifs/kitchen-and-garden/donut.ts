import {
  defineMotif,
  ellipse,
  grow,
  intersect,
  limb,
  place,
  soften,
  spline,
  stroke,
  subtract,
  turn,
  unite,
  type Region,
} from '../../src/kit';

// Seen from above at a slant, with dripping icing. The sprinkles are holes over two bright pieces.
export default defineMotif({
  title: 'Donut',
  tags: ['doughnut', 'dessert', 'sprinkles', 'bakery', 'breakfast', 'frosting', 'sweet', 'food'],
  sizeIn: 9,
  draw(piece) {
    const tilted = (shape: Region): Region => turn(shape, -14);
    const hole = spline('-12,-1! 0,-6 12,-1! 0,4');
    const dough = piece(
      'dough',
      'rust',
      tilted(subtract(spline('0,-37 32,-30 49,-7 46,20 26,37 0,41 -26,37 -46,20 -49,-7 -32,-30'), soften(hole, 1.4))),
    );
    piece('golden side', 'tan', tilted(subtract(ellipse(-4, -3, 48, 39), ellipse(1, -3, 14, 6.6))), dough);
    const icing = subtract(
      spline(
        '0,-38 31,-31 47,-12 46,6 39,11 34,22 24,21 15,24 8,31 0,25 -11,23 -22,27 -29,18 -40,14 -47,2 -45,-15 -30,-31',
      ),
      spline('-17,-5 -11,-13 -3,-13 5,-15 15,-10 16,-1 0,4.4 -12,1'),
    );
    const sprinkles = (spots: readonly (readonly [number, number, number])[]): Region =>
      unite(...spots.map(([x, y, degrees]) => place(limb('-2.6,0,2.8 2.6,0'), { x, y, turn: degrees })));
    const bed = grow(icing, -1);
    piece('white sprinkles', 'white', tilted(bed));
    piece('pink sprinkles', 'pink', tilted(intersect(bed, ellipse(0, -5, 32.6, 22))));
    piece(
      'chocolate icing',
      'brown',
      tilted(
        subtract(
          icing,
          sprinkles([
            [-25, -3, 70],
            [-15, 8, 10],
            [2, 11, -30],
            [19, 6, 40],
            [25, -8, 100],
            [11, -20, 20],
            [-11, -19, -10],
            [-39, 2, 50],
            [-23, 19, -50],
            [9, 22, 70],
            [31, 14, -40],
            [40, -3, 60],
            [33, -21, 10],
            [15, -30, -20],
          ]),
        ),
      ),
    );
    piece('icing shine', 'tan', tilted(stroke('-41,-9,0 -32,-23,3.6 -18,-30.6,3.4 0,-33,0')));
  },
});
