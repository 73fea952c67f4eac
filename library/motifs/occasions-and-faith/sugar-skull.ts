import {
  circle,
  defineMotif,
  feathers,
  grow,
  intersect,
  leaf,
  limb,
  mirror,
  move,
  petal,
  radial,
  spline,
  stroke,
  turn,
  unite,
  type Region,
} from '../../src/kit';

// A calavera with flower eyes, a heart nose and a marigold at each temple.
export default defineMotif({
  title: 'Sugar Skull',
  tags: ['day of the dead', 'dia de los muertos', 'calavera', 'mexican', 'skull', 'marigold', 'folk art'],
  sizeIn: 14,
  pack: '2027-10',
  draw(lay) {
    // Drawn upright, and laid at a tilt.
    const piece: typeof lay = (name, fabric, shape, clipTo) => {
      lay(name, fabric, turn(clipTo ? intersect(shape, clipTo) : shape, -6));
      return shape;
    };
    const skull = piece(
      'skull shade',
      'mist',
      mirror(spline('-.1,4! 20,8 33,21 36,38 33,52 34,62 29,69 23,73 21,86 12,95 -.1,97!')),
    );
    piece('skull', 'white', move(skull, -2.4, -2), grow(skull, -1.2));
    const bloom = (count: number, r: number): Region =>
      unite(circle(0, 0, r), radial(circle(0, -r, (r * 3.3) / count), count));
    piece('eye petals', 'sea', mirror(move(bloom(9, 10), 15.6, 46)));
    piece('eye socket', 'black', mirror(circle(15.6, 46, 9)));
    piece('eye center', 'orange', mirror(circle(15.6, 46, 3.8)));
    piece('nose', 'black', mirror(spline('-.1,56! 3,61 5.6,66 3.4,69 -.1,67!')));
    piece(
      'teeth',
      'black',
      mirror(
        unite(
          stroke('-.2,80,1.8 10,78.8,1.8 19,73,1'),
          limb('0,75.4,1.5 0,84.6'),
          limb('5.6,75,1.5 6.2,84'),
          limb('10.8,74,1.5 12.4,82'),
        ),
      ),
    );
    piece('cheek scroll', 'red', mirror(limb('11,67,1.2 18,68,1.8 26,66,2.2 28,61.6,2 24.4,60,1.8 23,62.6,1.8')));
    piece('brow leaf', 'moss', mirror(leaf(8, 23, 14, 17, 6, -1.6)));
    piece('brow flower', 'magenta', move(unite(circle(0, 0, 4), radial(petal(0, 0, -90, 12.4, 8.6), 6)), 0, 21));
    piece('flower center', 'yellow', circle(0, 21, 3.6));
    piece('chin petals', 'sea', unite(circle(0, 92.6, 1.6), feathers('0,93 .1,93', 3, -160, -20, 7, 3.6)));
    piece('marigold leaves', 'moss', mirror(unite(leaf(29, 14, 66, 23, 8, -1), leaf(29, 14, -140, 21, 8, 1))));
    piece('marigold', 'orange', mirror(move(bloom(9, 8), 29, 14)));
    piece('inner petals', 'yellow', mirror(move(bloom(5, 3.8), 29, 14)));
    piece('marigold center', 'red', mirror(circle(29, 14, 2.6)));
  },
});
