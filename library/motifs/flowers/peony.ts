import {
  circle,
  defineMotif,
  ellipse,
  feathers,
  grow,
  leaf,
  place,
  scale,
  spline,
  stroke,
  tufts,
  turn,
  unite,
  weld,
  type PaletteFabricId,
} from '../../src/kit';

export default defineMotif({
  title: 'Peony',
  tags: ['pink', 'ruffled', 'garden', 'spring', 'wedding', 'cottage', 'bloom', 'indiana'],
  sizeIn: 14,
  draw(piece) {
    piece(
      'stems',
      'moss',
      weld(unite(stroke('44,58,3 46,82,2.8 44,104,3'), stroke('45,94,2 72,76,1.8 88,58,1.8')), 0.8),
    );
    const lobed = weld(unite(leaf(0, 0, 0, 38, 10), leaf(5, 0, -32, 27, 8, 1), leaf(5, 0, 32, 27, 8, -1)), 0.5);
    const veins = unite(stroke('-2,0,1.5 16,0,1.3 32,0,0'), stroke('6,0,1.3 23,-11,0.2'), stroke('6,0,1.3 23,11,0.2'));
    for (const pose of [
      { x: 44, y: 84, turn: 178 },
      { x: 54, y: 89, turn: 10, scale: 0.92 },
    ]) {
      piece('leaf', 'forest', place(lobed, pose));
      piece('leaf veins', 'moss', place(veins, pose));
    }
    const bud = piece('bud', 'pink', circle(90, 55, 7.4));
    piece('bud fold', 'coral', circle(96, 56, 7.4), bud);
    piece('bud sepals', 'forest', spline('82,53! 87,58! 90,55! 91,60! 97,59! 91,64 84,61'));

    const tier = (
      name: string,
      fabric: PaletteFabricId,
      shade: PaletteFabricId,
      outline: string,
      depth: number,
    ): void => {
      const shape = piece(name, fabric, spline(outline));
      piece(`${name} shadow`, shade, turn(scale(shape, depth, 44, 50), 3, 44, 50), grow(shape, -0.6));
    };
    tier(
      'guard petals',
      'coral',
      'wine',
      '10,34! 2,40 3,48 7,55 15,57! 16,65 25,70 33,69 40,67! 47,73 57,71 65,69 70,59! 79,56 83,48 85,39 78,33! 44,28',
      0.78,
    );
    tier(
      'back ruffle',
      'pink',
      'magenta',
      '14,46 7,34 10,28! 9,21 15,16 20,16! 22,8 30,6 34,8! 40,2 47,3 51,7! 58,4 65,8 67,14! 74,14 79,21 77,27! 81,33 75,46 44,58',
      0.84,
    );
    tier(
      'middle ruffle',
      'pink',
      'wine',
      '22,44 18,33 23,29! 23,22 29,20 32,22! 35,15 41,15 44,19! 49,14 55,16 56,22! 62,20 67,25 65,30! 70,34 66,45 44,56',
      0.76,
    );
    piece('stamens', 'yellow', unite(ellipse(44, 38, 8, 4), feathers('38,37 44,36 50,37', 6, -135, -45, 9, 3)));
    tier(
      'inner ruffle',
      'coral',
      'wine',
      '24,44 24,35 29,33 33,37! 37,34 42,37! 47,34 52,37! 57,32 63,34 65,44 44,58',
      0.7,
    );
    tier('left petal', 'pink', 'magenta', '42,62! 26,59 16,50 12,38 16,36 20,39! 25,37 29,42! 35,42 40,50', 0.68);
    tier('right petal', 'pink', 'magenta', '46,62! 49,48 55,42 60,42! 63,37 69,38! 73,35 76,39 72,51 62,60', 0.7);
    const front = piece(
      'front petal',
      'pink',
      spline('44,65 33,61 28,51 30,46 35,46! 39,42 44,45! 49,42 54,46! 59,46 60,52 55,61'),
    );
    piece(
      'front petal shadow',
      'coral',
      unite(ellipse(44, 65, 12, 6), tufts('38,64 44,65 50,64', 5, -122, -58, 14, 4.6)),
      front,
    );
  },
});
