import {
  circle,
  defineMotif,
  limb,
  mirror,
  place,
  polar,
  radial,
  range,
  spline,
  star,
  stretch,
  stroke,
  subtract,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Hollyhock',
  tags: ['alcea', 'cottage', 'garden', 'pink', 'red', 'tall', 'spire', 'summer', 'farmhouse'],
  sizeIn: 18,
  draw(piece) {
    piece(
      'stalk',
      'moss',
      weld(
        unite(
          stroke('48,126,3.6 48,60,3 50,16,2.2 54,-2,1.4'),
          stroke('48,121,1.8 32,112,1.6'),
          stroke('48,118,1.8 65,109,1.6'),
          circle(54, -2, 2.2),
          circle(50, 3, 2.6),
          circle(55, 6, 3),
          stroke('50,18,1.4 43,13,1.4'),
          stroke('49,24,1.4 58,18,1.4'),
        ),
        0.6,
      ),
    );
    const blade = mirror(spline('-.1,0! 7,5 13,3 16,-2! 12,-7! 16,-12 16,-18! 8,-18! 5,-23 -.1,-27!'));
    const veins = unite(
      circle(0, 0, 1.3),
      ...['-13,-1', '-13,-15', '0,-23', '13,-15', '13,-1'].map(tip => stroke(`0,0,1.8 ${tip},0.2`)),
    );
    for (const pose of [
      { x: 33, y: 112, turn: -80, scale: 0.9 },
      { x: 64, y: 109, turn: 76, scale: 0.9 },
    ]) {
      piece('leaf', 'forest', place(blade, pose));
      piece('leaf veins', 'moss', place(veins, pose));
    }
    piece('small leaf', 'green', place(blade, { x: 52, y: 70, turn: 84, scale: 0.76 }));
    piece('small leaf', 'green', place(blade, { x: 46, y: 46, turn: -78, scale: 0.6 }));
    for (const [x, y, bearing] of [
      [43, 12, -45],
      [59, 17, 50],
    ] as const) {
      piece('bud', 'pink', circle(x, y, 3.9));
      piece('bud cup', 'forest', place(spline('-4.6,-1! -1.6,1! 0,-1.6! 1.6,1! 4.6,-1! 0,5'), { x, y, turn: bearing }));
    }
    const saucer = spline(
      range(5)
        .map(
          index =>
            `${polar(0, 0, 17.4, index * 72)}! ${polar(0, 0, 20.6, index * 72 + 16)} ${polar(0, 0, 20, index * 72 + 36)} ${polar(0, 0, 20.8, index * 72 + 55)}`,
        )
        .join(' '),
    );
    const seams = radial(spline('5,0! 14,-1.4 22,-1! 22,4! 13,1.6'), 5);
    for (const [x, y, size, narrow, bearing] of [
      [44, 29, 0.52, 0.8, -20],
      [58, 45, 0.66, 0.84, 24],
      [38, 66, 0.8, 0.9, -12],
      [55, 90, 0.88, 1, 30],
    ] as const) {
      const face = (shape: Region): Region => place(stretch(shape, narrow, 1), { x, y, turn: bearing, scale: size });
      piece('petal shadows', 'coral', face(circle(0, 0, 18.4)));
      piece('petals', 'pink', face(subtract(saucer, seams)));
      piece('dark eye', 'wine', face(turn(star(0, 0, 10, 11, 6.6), 18)));
      piece('column', 'yellow', face(limb('0,0.6,4 1.6,-2.4,5')));
    }
  },
});
