import {
  circle,
  defineMotif,
  ellipse,
  grow,
  leaf,
  petal,
  place,
  radial,
  spline,
  star,
  stretch,
  stroke,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Forget-Me-Not',
  tags: ['forget me not', 'myosotis', 'blue', 'remembrance', 'alaska', 'spring', 'wildflower', 'tiny', 'memory'],
  sizeIn: 12,
  draw(piece) {
    piece(
      'stems',
      'moss',
      weld(
        unite(
          stroke('46,104,2.8 44,70,2.4 42,36,2 52,14,1.8 68,5,1.6 80,9,1.4 82,17,1.3'),
          stroke('44,72,1.8 22,50,1.6'),
          stroke('44,76,1.8 68,54,1.6'),
          stroke('42,44,1.6 26,22,1.6'),
          stroke('43,50,1.6 64,28,1.6'),
        ),
        0.7,
      ),
    );
    for (const [y, bearing, length, bend] of [
      [100, -148, 38, 3],
      [94, -30, 38, -3],
    ] as const) {
      const blade = piece('leaf', 'forest', petal(45.6, y, bearing, length, 11, bend));
      piece('leaf vein', 'lime', leaf(45.6, y, bearing, length - 4, 1.6, bend), blade);
    }
    for (const [x, y, radius, fabric] of [
      [66, 2.6, 3.6, 'lilac'],
      [77, 4.4, 3.2, 'pink'],
      [84, 11, 2.8, 'pink'],
      [81.4, 18, 2.4, 'pink'],
    ] as const)
      piece('bud', fabric, ellipse(x, y, radius, radius * 1.15, x * 4));
    const lobe = spline('0,0! -4.6,-6 -5.4,-11 0,-14.6 5.4,-11 4.6,-6');
    for (const [x, y, size, tilt, bearing, fabric] of [
      [26, 20, 0.9, 0.84, -30, 'blue'],
      [64, 29, 0.92, 0.9, 30, 'blue'],
      [18, 49, 0.96, 0.84, -50, 'blue'],
      [68, 56, 0.98, 0.9, 16, 'sky'],
      [42, 40, 1.1, 1, 4, 'sky'],
    ] as const) {
      const face = (shape: Region): Region => place(stretch(shape, 1, tilt), { x, y, turn: bearing, scale: size });
      const petals = unite(circle(0, 0, 5), radial(lobe, 5));
      piece('blossom edge', fabric === 'sky' ? 'blue' : 'steel', face(turn(grow(petals, 0.7), 5)));
      piece('blossom', fabric, face(petals));
      piece('white rays', 'white', face(turn(star(0, 0, 5, 7.6, 3), 36)));
      piece('yellow eye', 'yellow', face(circle(0, 0, 3)));
      piece('pinhole', 'brown', circle(x, y, 1));
    }
  },
});
