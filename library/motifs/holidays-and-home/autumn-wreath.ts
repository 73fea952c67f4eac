import {
  defineMotif,
  leaf,
  mirror,
  place,
  polygon,
  rectangle,
  ring,
  spline,
  stroke,
  turn,
  unite,
  type Region,
} from '../../src/kit';

// Maple and beech leaves chase each other around a grapevine ring.
export default defineMotif({
  title: 'Autumn Wreath',
  tags: ['fall', 'wreath', 'leaves', 'maple', 'grapevine', 'thanksgiving', 'door', 'harvest'],
  sizeIn: 16,
  pack: '2027-11',
  draw(piece) {
    piece('grapevine', 'brown', ring(0, 0, 31, 11));
    const around = (shape: Region, degrees: number, lean: number, reach = 32): Region =>
      turn(place(shape, { x: reach, turn: 180 + lean }), degrees);
    const maple = mirror(polygon('-.1,9 8,9 6.6,6 14,-1 11,-2 12,-8 7,-6.6 4.6,-3.6 6,-12 2.8,-11 -.1,-17'));
    const veins = mirror(unite(stroke('0,12,1.3 0,0,1.4 0,-12,0'), stroke('0,6,1.3 5,1,1.2 9.6,-4.6,0')));
    for (const degrees of [100, 156, 212, 268, 324, 20]) {
      piece('outer leaf', 'olive', around(leaf(0, 0, -90, 23, 10, 1.4), degrees + 12, -42));
      piece('inner leaf', 'gold', around(leaf(0, 0, -90, 21, 8, 1), degrees + 16, 48, 31));
    }
    for (const [degrees, fabric, vein] of [
      [130, 'red', 'gold'],
      [190, 'orange', 'wine'],
      [248, 'red', 'gold'],
      [306, 'orange', 'wine'],
      [4, 'red', 'gold'],
    ] as const) {
      piece('maple leaf', fabric, around(maple, degrees + 20, -18, 33));
      piece('leaf veins', vein, around(veins, degrees + 20, -18, 33));
    }
    piece('ribbon tails', 'tan', mirror(spline('-.1,32! 7,34 12,44 19,53! 12,52! 9,58! 4,46')));
    piece('bow', 'parch', mirror(spline('-.1,31! 9,24 19,23 20,33 13,38 -.1,35!')));
    piece('bow folds', 'tan', mirror(leaf(-0.5, 33, -12, 15, 4.6)));
    piece('knot', 'parch', rectangle(-3.6, 28.6, 7.2, 9, 3));
  },
});
