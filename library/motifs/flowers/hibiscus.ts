import { along, circle, defineMotif, limb, mirror, place, polar, spline, stroke, tufts, unite } from '../../src/kit';

export default defineMotif({
  title: 'Hibiscus',
  tags: ['tropical', 'hawaii', 'aloha', 'red', 'island', 'beach', 'summer', 'rose mallow', 'luau'],
  sizeIn: 14,
  draw(piece) {
    const blade = mirror(
      spline('-.1,0! 9,-4 13,-13! 11.4,-13.6! 12.4,-20! 10.4,-20! 9.6,-26.6! 7.6,-26! 5.6,-32! 4,-31.4! -.1,-39!'),
    );
    const veins = mirror(
      unite(stroke('0,0,1.6 0,-18,1.4 0,-34,0'), stroke('0,-11,1.2 8,-20,0.3'), stroke('0,-19,1.2 5.6,-26,0.3')),
    );
    for (const [fabric, pose] of [
      ['forest', { x: 32, y: 66, turn: -146 }],
      ['pine', { x: 56, y: 68, turn: 146, scale: 1.05 }],
      ['forest', { x: 24, y: 30, turn: -52, scale: 0.8 }],
    ] as const) {
      piece('leaf', fabric, place(blade, pose));
      piece('leaf veins', 'lime', place(veins, pose));
    }
    const fan = spline(
      '0,3! -8,-9 -17,-19 -20,-27 -16,-32 -13,-37 -6,-37.6 0,-41 6,-38 13,-38 16,-32 20,-27 16,-17 7,-9',
    );
    for (const [bearing, size] of [
      [42, 0.86],
      [-28, 0.96],
      [-102, 1],
      [-174, 1],
      [114, 0.92],
    ] as const) {
      const pose = { x: 46, y: 44, turn: bearing, scale: size };
      const shape = piece('petal', 'coral', place(fan, pose));
      piece(
        'petal flush',
        'red',
        place(
          spline('0,4! -22,-16! -21,-30! -12,-25! -12,-33! -5,-27! -1,-36! 2,-27! 9,-32! 7,-22! 12,-24! 6,-12'),
          pose,
        ),
        shape,
      );
    }
    piece('dark eye', 'wine', unite(circle(46, 44, 8), tufts('46,44 46.2,44', 15, 0, 336, 17, 4.6, 1, 4)));
    piece(
      'stigma',
      'wine',
      unite(
        circle(78, 15, 2),
        ...[-130, -80, -30, 20].map(bearing => limb(`78,15,1.2 ${polar(78, 15, 4.6, bearing)},3`)),
      ),
    );
    piece('column', 'dawn', limb('46,44,4 60,35,3.2 78,15,2'));
    piece(
      'pollen',
      'yellow',
      unite(
        stroke('65,30,2.4 74,20,2.2'),
        ...along('65,30 72,22', 3).flatMap(({ x, y, degrees }) =>
          [-70, 70].map(side => {
            const tip = polar(x, y, 5, degrees + side);
            return unite(stroke(`${x},${y},1.2 ${tip}`), circle(...tip, 1.7));
          }),
        ),
      ),
    );
  },
});
