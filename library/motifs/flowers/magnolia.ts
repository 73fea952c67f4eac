import {
  defineMotif,
  ellipse,
  grow,
  move,
  place,
  puff,
  rim,
  spline,
  stroke,
  tufts,
  unite,
  type PaletteFabricId,
} from '../../src/kit';

export default defineMotif({
  title: 'Magnolia',
  tags: ['southern', 'white', 'cream', 'blossom', 'tree', 'mississippi', 'louisiana', 'spring', 'evergreen'],
  sizeIn: 14,
  draw(piece) {
    piece('twig', 'bark', stroke('48,56,3.4 42,80,3.4 32,96,4'));
    for (const [x, y, bearing, length, under] of [
      [40, 64, 152, 44, 'pine'],
      [52, 66, 52, 42, 'rust'],
      [62, 36, -40, 44, 'moss'],
      [34, 36, -140, 40, 'rust'],
      [66, 56, 14, 40, 'moss'],
    ] as const) {
      const pose = { x, y, turn: bearing, scale: length / 40 };
      const blade = piece('leaf', 'forest', place(spline('0,0! 11,-8 27,-8.4 40,0! 27,8.4 11,8'), pose));
      piece('leaf half', under, place(spline('0,0! 20,-1.4 41,0! 41,-11! 0,-11!'), pose), blade);
    }
    const cupped = (name: string, outline: string, inside: PaletteFabricId, dx: number, dy: number): void => {
      const shape = piece(name, 'white', spline(outline));
      piece(`${name} hollow`, inside, move(grow(shape, -1.6), dx, dy), shape);
    };
    cupped('top petal', '48,48! 34,30 36,14 50,5! 62,13 66,28', 'silver', 0, 6);
    cupped('left petal', '48,50! 30,60 14,55 5,42! 15,32 32,32', 'silver', 6, 1);
    cupped('right petal', '48,50! 64,31 80,29 93,37! 86,52 70,59', 'silver', -6, 1);
    cupped('low left petal', '50,46! 49,68 39,79 24,81! 20,67 28,53', 'mist', 5, -8);
    cupped('low right petal', '46,46! 68,51 78,63 76,77! 60,79 47,69', 'mist', -4, -8);
    piece(
      'cup shadow',
      'mist',
      unite(spline('48,58! 29,51 22,34 26,17! 41,21 50,34'), spline('48,58! 47,34 57,20 73,17! 77,35 69,52')),
    );
    cupped('inner left petal', '48,56! 31,49 24,34 27,19! 40,23 49,36', 'parch', 3, 2);
    cupped('inner right petal', '48,56! 48,36 58,22 72,19! 75,35 67,50', 'parch', -3, 2);
    piece('stamens', 'rust', unite(ellipse(49, 48, 8, 5), tufts('44,48 49,46 54,48', 9, -190, 10, 8, 3)));
    const cone = piece('cone', 'gold', puff('49.6,29 53.6,35 54,44 49,47 44.6,44 45,35', 12, 1.9, 0.1));
    piece('cone light', 'yellow', rim(cone, 3.4, 1));
    const front = piece('front petal', 'white', spline('29,48! 40,50 50,49 60,50 70,47! 64,60 50,65 36,60'));
    piece('front petal shadow', 'silver', rim(front, -1, -3.6));
  },
});
