import { circle, defineMotif, ellipse, leaf, limb, place, rim, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Fuchsia',
  tags: ['pink', 'purple', 'hanging basket', "lady's eardrops", 'hummingbird', 'summer', 'garden', 'shade'],
  sizeIn: 14,
  draw(piece) {
    piece(
      'branch',
      'wine',
      weld(
        unite(
          stroke('0,18,2.6 26,8,2.3 58,8,2 92,18,1.4'),
          stroke('24,8,1.3 31,16 32,30'),
          stroke('62,9,1.3 71,20 73,42'),
          stroke('88,16,1.2 95,22 97,30'),
        ),
        0.6,
      ),
    );
    for (const [x, y, bearing, length] of [
      [12, 13, 104, 25],
      [34, 7, -34, 25],
      [44, 7, 62, 26],
      [70, 11, -26, 23],
    ] as const) {
      piece('leaf', 'forest', leaf(x, y, bearing, length, 12, 1));
      piece('leaf vein', 'moss', leaf(x, y, bearing, length - 4, 1.6, 1));
    }
    const bud = piece('bud', 'red', spline('97,27 99,33 102.6,40 98,51! 92.6,41 95,33'));
    piece('bud light', 'coral', rim(bud, 3, 0));
    const stamens = [
      [-7, 53],
      [-2.6, 57],
      [2, 64],
      [6.4, 54],
    ] as const;
    for (const [name, pose] of [
      ['large bloom', { x: 32, y: 28, turn: 3 }],
      ['small bloom', { x: 73, y: 40, turn: -8, scale: 0.76 }],
    ] as const) {
      piece(
        `${name} stamens`,
        'coral',
        place(
          unite(
            circle(0, 34, 3),
            ...stamens.map(([x, y]) =>
              unite(stroke(`${x / 3},34,1.3 ${x * 0.55},45 ${x},${y}`), ellipse(x, y, 1.6, 2.1)),
            ),
          ),
          pose,
        ),
      );
      piece(
        `${name} back skirt`,
        'indigo',
        place(spline('-5,18! -13,29 -16,38 -9,41! 0,43 9,41! 16,37 13,29 5,18!'), pose),
      );
      piece(`${name} side skirt`, 'plum', place(spline('0,18! 9,26 12,38 6,41 -2,38'), pose));
      piece(`${name} front skirt`, 'purple', place(spline('-2,18! -9,27 -11,38 -4,41 4,39 5,28'), pose));
      piece(
        `${name} sepals`,
        'red',
        place(
          weld(
            unite(
              limb('0,3,4 0,16,7.6'),
              stroke('0,16,6 -12,21,8.6 -22,18,5 -28,9,0'),
              stroke('0,16,6 12,21,8.6 22,19,5 29,12,0'),
            ),
            1,
          ),
          pose,
        ),
      );
      piece(`${name} front sepal`, 'coral', place(spline('-1,3! -2.6,13 -5,21 -1,34! 4,22 1.4,13'), pose));
      piece(`${name} cap`, 'moss', place(ellipse(0, 1, 2.8, 3.8), pose));
    }
  },
});
