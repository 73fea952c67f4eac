import { circle, defineMotif, ellipse, limb, polygon, rectangle, rim, unite } from '../../src/kit';

export default defineMotif({
  title: 'Storm Cloud',
  tags: ['thunderstorm', 'lightning', 'rain', 'thunder', 'weather', 'sky', 'raindrops', 'gray'],
  sizeIn: 14,
  draw(piece) {
    for (const [x, y] of [
      [17, 56],
      [29, 60],
      [20, 74],
      [8, 72],
      [72, 58],
      [85, 55],
      [77, 73],
      [63, 76],
    ] as const) {
      piece('raindrop', y > 70 ? 'slate' : 'blue', limb(`${x},${y},0 ${x - 3.4},${y + 10},3.8`));
    }
    const bolt = piece('lightning', 'yellow', polygon('46,44 62,44 53,61 62,61 34,98 43,71 35,71'));
    piece('lightning edge', 'orange', polygon('58,44 70,44 70,62 34,99 55,64 47,64'), bolt);
    const back = piece(
      'thunderhead',
      'slate',
      unite(circle(27, 24, 14), circle(47, 17, 17), circle(66, 20, 12), circle(79, 30, 12), ellipse(50, 34, 36, 12)),
    );
    piece('silver lining', 'silver', rim(back, 2, 4.4), rectangle(0, -2, 100, 34));
    const middle = piece(
      'dark billows',
      'steel',
      unite(
        circle(12, 40, 11),
        circle(30, 35, 12),
        circle(56, 34, 14),
        circle(74, 39, 10),
        circle(89, 42, 9),
        rectangle(12, 38, 77, 13),
      ),
    );
    piece('billow light', 'mist', rim(middle, 1, 3), rectangle(0, 0, 100, 42));
    const belly = piece(
      'cloud belly',
      'indigo',
      unite(ellipse(24, 48, 11, 6.4), circle(42, 45, 10), ellipse(59, 48, 11, 7.4), ellipse(75, 49, 9, 5)),
    );
    piece('belly light', 'slate', rim(belly, 0.6, 2.8));
  },
});
