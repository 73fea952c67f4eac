import {
  along,
  circle,
  defineMotif,
  leaf,
  limb,
  mirror,
  place,
  polar,
  rectangle,
  spline,
  stroke,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Hibiscus',
  tags: ['tropical', 'hawaii', 'aloha', 'red', 'island', 'beach', 'summer', 'rose mallow', 'luau'],
  sizeIn: 14,
  draw(piece) {
    const blade = mirror(
      spline('-.1,0! 9,-4 13,-13! 11.4,-13.6! 12.4,-20! 10.4,-20! 9.6,-26.6! 7.6,-26! 5.6,-32! 4,-31.4! -.1,-39!'),
    );
    for (const pose of [
      { x: 33, y: 60, turn: -136, scale: 1.1 },
      { x: 54, y: 62, turn: 148, scale: 1.14 },
    ]) {
      const shape = piece('leaf', 'forest', place(blade, pose));
      piece('leaf light', 'green', place(rectangle(0, -40, 14, 41), pose), shape);
      piece('leaf vein', 'lime', place(stroke('0,0,1.6 0,-18,1.4 0,-34,0'), pose));
    }
    const fan = spline(
      '0,3! -6,-8 -10,-17 -17,-23 -18,-29 -14,-33 -12,-38 -5,-39 0,-43 6,-40 12,-40 15,-34 19,-29 15,-20 7,-10',
    );
    const light = spline(
      '-21,-20! -12,-26! -11,-31! -6,-28! -4,-35! 0,-29! 4,-35! 7,-29! 11,-31! 12,-24! 9,-12! 26,-26! 16,-48! -20,-46!',
    );
    for (const [bearing, size] of [
      [44, 0.84],
      [-26, 0.96],
      [-100, 1],
      [-174, 1],
      [114, 0.94],
    ] as const) {
      const pose = { x: 46, y: 44, turn: bearing, scale: size };
      const shape = piece('petal', 'red', place(fan, pose));
      piece('petal light', 'coral', place(light, pose), shape);
    }
    const streaks = [-46, -116, 170, 96, 24].flatMap(bearing =>
      [-17, 0, 17].map(lean => leaf(46, 44, bearing + lean, lean ? 16 : 22, 3.6)),
    );
    piece('dark eye', 'wine', unite(circle(46, 44, 9), ...streaks));
    piece(
      'stigma',
      'wine',
      unite(
        circle(78, 13, 2),
        ...[-130, -80, -30, 20].map(bearing => limb(`78,13,1.2 ${polar(78, 13, 4.6, bearing)},3`)),
      ),
    );
    piece('column', 'dawn', limb('46,44,3.6 60,34,3 78,13,2'));
    piece(
      'pollen',
      'yellow',
      unite(
        stroke('66,28,2.4 74,18,2.2'),
        ...along('66,28 73,19.6', 3).flatMap(({ x, y, degrees }) =>
          [-70, 70].map(side => {
            const tip = polar(x, y, 4.6, degrees + side);
            return unite(stroke(`${x},${y},1.2 ${tip}`), circle(...tip, 1.7));
          }),
        ),
      ),
    );
  },
});
