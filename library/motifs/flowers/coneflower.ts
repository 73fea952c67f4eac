import {
  defineMotif,
  ellipse,
  grow,
  leaf,
  limb,
  place,
  scale,
  spline,
  stroke,
  tufts,
  unite,
  weld,
  type PartPlacement,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Coneflower',
  tags: ['echinacea', 'purple', 'pink', 'prairie', 'wildflower', 'native', 'summer', 'pollinator', 'garden'],
  sizeIn: 16,
  draw(piece) {
    piece(
      'stems',
      'moss',
      weld(unite(stroke('38,28,2.6 41,66,2.4 47,106,2.8'), stroke('47,104,2.2 62,80,2 74,52,2')), 0.8),
    );
    for (const [x, y, bearing, length, bend] of [
      [45, 96, -146, 40, 3],
      [48, 103, -22, 36, -3],
      [42, 76, -150, 26, 2],
    ] as const) {
      piece('leaf', 'forest', leaf(x, y, bearing, length, length * 0.28, bend));
      piece('leaf vein', 'lime', leaf(x, y, bearing, length * 0.86, 1.4, bend));
    }
    const bloom = (name: string, placement: PartPlacement, back: string[], middle: string[], front: string[]): void => {
      const skirt = (rays: string[]): Region =>
        place(unite(ellipse(0, -1, 9, 3), ...rays.map(ray => limb(ray))), placement);
      piece(`${name} back petals`, 'magenta', skirt(back));
      piece(`${name} middle petals`, 'coral', skirt(middle));
      const near = piece(`${name} front petals`, 'pink', skirt(front));
      piece(
        `${name} petal shading`,
        'magenta',
        place(unite(ellipse(0, 0, 13, 6), ...front.map(ray => scale(grow(stroke(ray), -2.9), 0.8))), placement),
        near,
      );
      const cone = spline('-12,0 -10,-9 -5,-15 0,-16.4 5,-15 10,-9 12,0 0,4');
      piece(
        `${name} cone spines`,
        'orange',
        place(unite(cone, tufts('-9,-1 -7,-9 0,-13 7,-9 9,-1', 13, -185, 5, 5.2, 2.8)), placement),
      );
      piece(
        `${name} cone`,
        'rust',
        place(unite(ellipse(0, -2, 11, 6), tufts('-8,-2 0,-6 8,-2', 6, -120, -60, 8, 4)), placement),
        place(cone, placement),
      );
      piece(
        `${name} cone base`,
        'brown',
        place(
          spline(
            '-12.4,0! -9,-4! -7,-1! -4,-5! -2,-1.6! 1,-5.6! 3,-1.6! 6.4,-5.4! 7.6,-2! 11,-5! 12.4,0! 7,3.6 0,4.6 -7,3.6',
          ),
          placement,
        ),
      );
    };
    bloom(
      'small bloom',
      { x: 76, y: 49, turn: 20, scale: 0.64 },
      ['-6,0,4 -17,7,7 -23,20,4', '6,0,4 16,8,7 20,22,4'],
      ['-8,-1,3 -21,1,6 -31,9,3', '0,0,4 0,15,8 -1,28,4', '8,-1,3 21,1,6 30,11,3'],
      ['-4,0,4.6 -10,13,8.6 -13,26,4', '4,0,4.6 9,13,8.6 10,27,4'],
    );
    bloom(
      'large bloom',
      { x: 37, y: 23, turn: -10 },
      ['-8,-2,3 -21,-2,5.6 -33,5,2.6', '8,-2,3 21,-2,5.6 31,4,2.6', '-2,0,4 -6,14,7 -7,27,3'],
      ['-5,0,4 -13,12,8 -18,28,3.6', '4,0,4 11,13,8 14,29,3.6'],
      ['-8,0,4.6 -20,6,8 -29,20,3.6', '0,1,4.6 1,16,9 2,32,4', '8,0,4.6 19,7,8 26,21,3.6'],
    );
  },
});
