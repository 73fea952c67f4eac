import {
  circle,
  defineMotif,
  ellipse,
  grow,
  leaf,
  mirror,
  place,
  rim,
  spline,
  stroke,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Orchid',
  tags: ['moth orchid', 'phalaenopsis', 'tropical', 'houseplant', 'pink', 'purple', 'exotic', 'spray'],
  sizeIn: 16,
  draw(piece) {
    piece(
      'spike',
      'olive',
      weld(
        unite(
          stroke('30,102,2.4 22,70,2.2 24,34,2 44,12,1.9 72,10,1.7 94,26,1.4'),
          stroke('82,15,1.3 88,9,1.3'),
          stroke('66,9,1.4 69,22,1.4'),
        ),
        0.6,
      ),
    );
    for (const [x, y, radius] of [
      [89, 8, 3.6],
      [95, 28, 3],
    ] as const) {
      const bud = piece('bud', 'lime', ellipse(x, y, radius, radius * 1.25, 20));
      piece('bud blush', 'plum', rim(bud, -1.8, -1.4));
    }
    for (const [outline, fold] of [
      ['30,103! 16,101 4,94 -2,84 10,83 23,91', '30,103! 14,91 -4,83! 20,76!'],
      ['29,103! 42,88 60,83 76,90 66,99 48,103', '29,103! 52,92 78,91! 56,72!'],
    ] as const) {
      const blade = piece('leaf', 'forest', spline(outline));
      piece('leaf light', 'moss', spline(fold), blade);
    }

    const sepals = unite(
      spline('0,2! -8,-12 -6,-22 0,-27! 6,-22 8,-12'),
      mirror(spline('-1,-2! 12,4 18,14 17,23! 8,20 1,10')),
    );
    const wing = spline('0,0! 6,-10 16,-16 25,-11 28,-1 23,8 13,9');
    const veins = unite(
      circle(0, 0, 4),
      ...[-42, -20, 2, 22].map(bearing => leaf(1, 0, bearing, 21 - Math.abs(bearing + 10) / 8, 2.6, -0.6)),
    );
    const lip = mirror(spline('-.1,1! 4,0 8,2 7,7 3,8.6! 6,12 3,16 4.6,20! -.1,17.6!'));
    for (const [name, pose] of [
      ['upper bloom', { x: 67, y: 34, turn: 16, scale: 0.84 }],
      ['lower bloom', { x: 27, y: 50, turn: -10 }],
    ] as const) {
      piece(`${name} sepals`, 'plum', place(sepals, pose));
      piece(`${name} sepal light`, 'lilac', place(unite(circle(0, 0, 4), grow(sepals, -2.4)), pose));
      piece(`${name} petals`, 'pink', place(unite(mirror(wing), circle(0, 0, 3)), pose));
      piece(`${name} veins`, 'magenta', place(mirror(veins), pose));
      piece(`${name} lip`, 'wine', place(lip, pose));
      piece(`${name} throat`, 'yellow', place(mirror(spline('-.1,2! 3.4,3.6 2.4,7 -.1,9!')), pose));
      piece(`${name} column`, 'white', place(ellipse(0, -0.4, 2.4, 3), pose));
    }
  },
});
