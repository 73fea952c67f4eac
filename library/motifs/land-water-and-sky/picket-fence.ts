import {
  circle,
  defineMotif,
  intersect,
  leaf,
  move,
  polygon,
  radial,
  range,
  rectangle,
  spline,
  stroke,
  tufts,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Picket Fence',
  tags: ['white fence', 'garden', 'cottage', 'yard', 'home', 'flowers', 'country', 'summer'],
  sizeIn: 18,
  scenery: ['climbing vine', 'tall grass', 'lawn', 'rose', 'rose center'],
  draw(piece) {
    piece('rail', 'grey', unite(rectangle(0, 19, 100, 4.4), rectangle(0, 36, 100, 4.4)));
    for (const index of range(9)) {
      const [x, top] = [6 + index * 11, 9 - (index - 4) ** 2 * 0.55];
      const picket = piece(
        'picket edge',
        'mist',
        polygon(`${x - 4},50 ${x - 4},${top + 5.6} ${x},${top} ${x + 4},${top + 5.6} ${x + 4},50`),
      );
      piece('picket', 'white', intersect(move(picket, -1.6, 0.4), move(picket, 0.5, 0.4)));
    }
    piece(
      'climbing vine',
      'forest',
      unite(
        stroke('14,50,1.4 11,39,1.3 19,28,1.2 31,22,1.1 42,24,.9'),
        ...(
          [
            [11, 40, -150],
            [13, 34, 10],
            [18, 29, -115],
            [25, 24, 60],
            [33, 22, -55],
            [40, 23, 25],
          ] as const
        ).map(([x, y, degrees]) => leaf(x, y, degrees, 8.6, 3.8, 0.6)),
      ),
    );
    piece('tall grass', 'forest', unite(tufts('70,51 94,51', 8, -115, -68, 14, 2.6, 1, 5), rectangle(69, 49, 26, 3)));
    piece(
      'lawn',
      'moss',
      unite(
        spline('-1,53! 6,48 30,47.6 60,48.6 94,48 101,53!'),
        tufts('5,50 22,50', 6, -120, -60, 8, 2.2, 0.7, 2),
        tufts('42,51 56,51', 5, -120, -60, 8.6, 2.2, 0.7, 7),
      ),
    );
    for (const [x, y] of [
      [12, 36],
      [22, 26],
      [36, 23],
    ] as const) {
      piece('rose', 'coral', unite(radial(circle(x, y - 2.3, 2), 5, x, y), circle(x, y, 2)));
      piece('rose center', 'wine', circle(x, y, 1.3));
    }
  },
});
