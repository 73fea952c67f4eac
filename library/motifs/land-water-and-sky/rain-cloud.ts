import { circle, defineMotif, ellipse, place, rectangle, spline, unite, weld } from '../../src/kit';

// A soft, billowing cloud with a curl of wind, and fat drops falling aslant.
export default defineMotif({
  title: 'Rain Cloud',
  tags: ['rain', 'cloud', 'april showers', 'raindrops', 'weather', 'sky', 'spring', 'nursery'],
  sizeIn: 12,
  pack: '2027-04',
  draw(piece) {
    const cloud = piece(
      'cloud shade',
      'slate',
      weld(
        unite(
          circle(16, 40, 13),
          circle(36, 24, 18),
          circle(62, 25, 14),
          circle(80, 38, 15),
          ellipse(36, 46, 17, 11),
          ellipse(62, 46, 17, 10.6),
        ),
        0.8,
      ),
    );
    piece(
      'cloud',
      'mist',
      unite(circle(14, 35, 13), circle(37, 34, 17), circle(61, 35, 15), circle(81, 33, 14), rectangle(0, 0, 100, 34)),
      cloud,
    );
    piece(
      'upper billow',
      'white',
      spline(
        '20,28! 22,15 36,7.6 47,11.6 52,19! 61,12.6 70,15.6 74,24! 66,20 58,22 53,29! 47,21 38,20 31,24 28,31! 24,28.4',
      ),
    );
    piece(
      'lower billow',
      'white',
      spline('38,42! 43,34 51,33 56,37! 63,30 72,30 76,35! 83,34 88,40! 81,38.6 74,41! 67,36.6 57,43! 48,39'),
    );
    const drop = spline('0,-9! 3.4,-2 4.8,3.4 0,8 -4.8,3.4 -3.4,-2');
    for (const [fabric, x, y, size] of [
      ['blue', 19, 68, 1],
      ['aqua', 44, 70, 1.05],
      ['blue', 70, 68, 1],
      ['aqua', 25, 90, 0.9],
      ['blue', 52, 91, 1.1],
    ] as const) {
      piece('raindrop', fabric, place(drop, { x, y, turn: 14, scale: size }));
    }
  },
});
