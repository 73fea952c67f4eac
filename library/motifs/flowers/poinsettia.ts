import {
  circle,
  defineMotif,
  grow,
  leaf,
  place,
  polar,
  range,
  spline,
  stretch,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Poinsettia',
  tags: ['christmas', 'xmas', 'holiday', 'red', 'winter', 'december', 'star flower', 'noel'],
  sizeIn: 14,
  draw(piece) {
    const bract = spline('0,0! 8,-3 17,-10! 22,-9 27,-9.6! 35,-4.6 46,1! 35,5 28,9.6! 23,9 17,10! 8,3');
    const lay = (shape: Region, bearing: number, size: number): Region =>
      stretch(place(shape, { turn: bearing, scale: size }), 1, 0.92);
    for (const [bearing, size] of [
      [-58, 1.14],
      [32, 1.2],
      [142, 1.22],
      [-152, 1.12],
    ] as const) {
      piece('leaf', 'forest', lay(bract, bearing, size));
      piece(
        'leaf veins',
        'moss',
        lay(
          unite(
            stroke('14,0,1.4 42,0.6,0.3'),
            ...[22, 29].flatMap(x => [1, -1].map(side => stroke(`${x},0.2,1 ${x + 5},${side * (16 - x * 0.42)},0.2`))),
          ),
          bearing,
          size,
        ),
      );
    }
    for (const [bearing, size] of [
      [-88, 1],
      [-26, 1.02],
      [8, 0.86],
      [62, 1],
      [112, 1.04],
      [176, 1],
      [-126, 0.9],
    ] as const) {
      piece('outer petal', 'wine', lay(bract, bearing, size));
    }
    piece(
      'outer petal veins',
      'red',
      unite(
        circle(0, 0, 4),
        ...[-88, -26, 8, 62, 112, 176, -126].map(bearing => lay(leaf(0, 0, 0, 37, 2.6), bearing, 1)),
      ),
    );
    const smooth = spline('0,0! 9,-4 19,-9.6 30,-7 44,1! 30,7.6 19,9.4 9,4');
    for (const [bearing, size] of [
      [-108, 0.86],
      [-52, 0.88],
      [28, 0.9],
      [88, 0.84],
      [146, 0.9],
      [-162, 0.8],
    ] as const) {
      const shape = piece('petal', 'red', lay(smooth, bearing, size));
      piece('petal vein', 'wine', lay(stroke('4,0,1.2 20,-0.6,1.6 38,0.6,0'), bearing, size), shape);
    }
    const inner = unite(
      circle(0, 0, 5),
      ...[-80, -10, 58, 118, 176, -136].map((bearing, index) => lay(smooth, bearing, 0.46 + (index % 2) * 0.08)),
    );
    piece('inner petal shadows', 'wine', grow(inner, 0.9));
    piece('inner petals', 'scarlet', inner);
    const berries = [[0, 0], ...range(5).map(index => polar(0, 0, 4.8, index * 72 + 10))] as const;
    piece('center', 'moss', unite(...berries.map(([x, y]) => circle(x, y, 2.9))));
    piece('center berry', 'yellow', unite(...berries.map(([x, y]) => circle(x, y, 1.6))));
  },
});
