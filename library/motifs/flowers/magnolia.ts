import {
  defineMotif,
  ellipse,
  feathers,
  place,
  puff,
  rim,
  spline,
  stroke,
  unite,
  type PaletteFabricId,
} from '../../src/kit';

export default defineMotif({
  title: 'Magnolia',
  tags: ['southern', 'white', 'blossom', 'tree', 'mississippi', 'louisiana', 'spring', 'evergreen', 'cream'],
  sizeIn: 14,
  draw(piece) {
    piece('twig', 'bark', stroke('50,56,3.4 55,78,3.4 52,94,4'));
    for (const [x, y, bearing, length, light] of [
      [36, 54, 160, 42, 'moss'],
      [54, 60, 58, 40, 'moss'],
      [58, 34, -50, 42, 'moss'],
      [40, 36, -134, 42, 'rust'],
      [64, 48, 12, 41, 'rust'],
    ] as const) {
      const pose = { x, y, turn: bearing, scale: length / 40 };
      const blade = piece('leaf', 'forest', place(spline('0,0! 11,-9 27,-9 40,1! 27,9 11,9'), pose));
      piece('leaf half', light, place(spline('0,0! 20,-2 41,1! 41,-12! 0,-12!'), pose), blade);
    }
    // A spoon of a petal, shaded from its base up one side.
    const spoon = (name: string, outline: string, shade: PaletteFabricId, hollow: string): void => {
      const shape = piece(name, 'white', spline(outline));
      piece(`${name} hollow`, shade, spline(hollow), shape);
    };
    spoon(
      'top petal',
      '48,48! 35,30 35,14 45,5 54,3! 63,10 68,24 62,38',
      'mist',
      '32,40! 36,22 42,12! 44,20! 47,13 53,8! 54,19! 61,14! 70,36!',
    );
    spoon(
      'right petal',
      '50,48! 60,30 74,21 89,22! 92,33 86,46 70,54',
      'mist',
      '62,18! 73,25 77,32! 86,27! 81,39! 86,38! 78,49 66,58!',
    );
    spoon(
      'left petal',
      '50,50! 34,56 17,52 8,42 6,31! 18,26 34,30',
      'mist',
      '32,26! 23,31 21,35! 11,33! 18,43! 14,44! 25,52 40,60!',
    );
    spoon(
      'low right petal',
      '48,46! 68,48 83,57 88,72! 75,78 60,74 49,62',
      'silver',
      '50,44! 72,52 81,61! 74,60! 82,70! 69,68! 71,73! 57,70 46,62!',
    );
    spoon(
      'low left petal',
      '52,46! 53,64 47,78 35,85 23,84! 19,71 24,58 36,50',
      'silver',
      '38,48! 28,58 24,69! 31,65! 28,79! 38,72! 39,79! 49,72 56,58!',
    );
    spoon(
      'inner right petal',
      '48,56! 46,36 54,22 67,17! 74,29 72,43 62,53',
      'parch',
      '46,56! 50,35 57,27 66,21! 69,33 66,45 58,54',
    );
    spoon(
      'inner left petal',
      '50,57! 35,50 26,36 28,20! 41,21 51,33',
      'parch',
      '52,57! 38,48 31,36 30,23! 41,27 50,38',
    );
    piece('stamens', 'wine', unite(ellipse(50, 51, 7, 4), feathers('46,51 50,50 54,51', 8, -186, 6, 8.4, 2.8)));
    const cone = piece('cone', 'gold', puff('52,32 55,38 54.6,46 50,49 45.6,46 46.6,37', 12, 1.9, 0.1));
    piece('cone light', 'yellow', rim(cone, 3.4, 1));
    const front = piece('front petal', 'mist', spline('29,48! 40,52 53,52 64,49 73,49! 68,60 56,68 43,67 33,59'));
    piece('front petal lip', 'white', spline('26,45! 76,45! 73,50! 64,57 53,62 41,61 32,55'), front);
  },
});
