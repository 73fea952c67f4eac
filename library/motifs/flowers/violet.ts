import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  mirror,
  petal,
  place,
  spline,
  stroke,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Violet',
  tags: ['viola', 'purple', 'sweet violet', 'wildflower', 'woodland', 'spring', 'february', 'heart leaves'],
  sizeIn: 10,
  draw(piece) {
    piece(
      'stems',
      'moss',
      weld(
        unite(
          stroke('48,96,2.2 44,56,1.9 32,26,1.9'),
          stroke('49,96,2.2 58,58,1.9 73,34,1.9'),
          stroke('48,90,2 52,40,1.8 55,10,1.7 62,3,1.7 67,7,1.7'),
        ),
        0.6,
      ),
    );
    piece('bud', 'plum', leaf(66, 5, 52, 14, 6.4, -1));
    piece('bud sepals', 'forest', spline('64,3! 69,4 72,8! 68,7.6! 66,12! 64,8'));
    const heart = mirror(
      spline('-.1,0! 6,4.6 13,2.6 15.4,-1! 16.6,-6 15,-9.6! 14,-14 11.4,-16! 9,-20 6,-21.4! -.1,-28!'),
    );
    const veins = mirror(
      unite(
        stroke('0,0,1.8 0,-10,1.6 0,-23,0'),
        stroke('0,-1,1.5 7,-7,1.4 9,-15,0'),
        stroke('0,-1,1.5 7,-1,1.4 13,-5,0'),
      ),
    );
    for (const [fabric, x, y, bearing] of [
      ['forest', 28, 74, -66],
      ['forest', 69, 78, 72],
    ] as const) {
      const pose = { x, y, turn: bearing };
      piece('leaf', fabric, place(heart, pose));
      piece(
        'leaf stalk',
        'lime',
        unite(place(veins, pose), limb(`48.4,95,2 ${(x + 48) / 2},${y + 7},1.8 ${x},${y},1.8`)),
      );
    }
    for (const [name, pose] of [
      ['right bloom', { x: 76, y: 37, turn: 20, scale: 0.86 }],
      ['left bloom', { x: 28, y: 28, turn: -14 }],
    ] as const) {
      piece(
        `${name} top petals`,
        'plum',
        place(unite(circle(0, 0, 3), petal(0, 0, -122, 25, 14), petal(0, 0, -58, 24, 14)), pose),
      );
      piece(
        `${name} top light`,
        'lilac',
        place(unite(circle(0, 0, 3), leaf(0, 0, -120, 20, 5, 1), leaf(0, 0, -60, 19, 5, -1)), pose),
      );
      piece(
        `${name} side petals`,
        'purple',
        place(unite(circle(0, 0, 3), petal(0, 0, 164, 23, 13, 2), petal(0, 0, 14, 22, 13, -2)), pose),
      );
      piece(`${name} lip`, 'plum', place(spline('0,-1! 7,8 9,17 4,22 0,21 -4,22 -9,17 -7,8'), pose));
      piece(
        `${name} throat`,
        'white',
        place(
          unite(
            circle(0, 1, 3.6),
            ...[0, 24, 70, 90, 110, 156, 180].map(bearing =>
              leaf(0, 0, bearing, 14 - Math.abs(bearing - 90) / 18, 2.8),
            ),
          ),
          pose,
        ),
      );
      piece(`${name} eye`, 'orange', place(ellipse(0, 0.4, 2, 2.6), pose));
    }
  },
});
