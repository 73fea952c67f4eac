import {
  circle,
  defineMotif,
  ellipse,
  limb,
  petal,
  place,
  radial,
  ring,
  spline,
  stroke,
  tufts,
  unite,
} from '../../src/kit';

// A red barrow with wooden handles and a spoked wheel, heaped with flowers.
export default defineMotif({
  title: 'Wheelbarrow',
  tags: ['garden', 'gardening', 'barrow', 'flowers', 'cart', 'spring', 'yard', 'planting'],
  sizeIn: 16,
  draw(piece) {
    piece('far handle', 'brown', unite(limb('30,66,3 72,49,3.4 96,34,3 104,32,4'), limb('62,54,3 66,80! 50,60')));
    piece('inside of tray', 'brown', ellipse(46, 36, 35, 8, 3));
    piece(
      'back leaves',
      'forest',
      unite(stroke('20,36,8 72,38'), tufts('22,36 46,30 68,36', 8, -160, -24, 25, 9, 1, 2)),
    );
    const bloom = unite(circle(0, 0, 4), radial(petal(0, 0, -90, 10.6, 8.4), 6));
    for (const [x, y, fabric, heart] of [
      [37, 16, 'yellow', 'brown'],
      [56, 17, 'coral', 'yellow'],
      [25, 29, 'coral', 'yellow'],
      [66, 31, 'yellow', 'brown'],
      [46, 30, 'pink', 'wine'],
    ] as const) {
      piece('flower', fabric, place(bloom, { x, y, turn: x * 3 }));
      piece('flower center', heart, circle(x, y, 3));
    }
    piece('spokes', 'tan', unite(ring(18, 72, 11, 3), radial(limb('18,72,1.8 18,61'), 8, 18, 72)));
    piece('tire', 'brown', ring(18, 72, 13.6, 3.8));
    const tray = piece('tray', 'red', spline('9,36! 44,42 82,40! 77,54 71,61 52,65 34,64 23,54'));
    piece('tray shade', 'wine', spline('72,38! 68,52 54,58 26,56! 26,70! 86,70! 86,38!'), tray);
    piece('tray shine', 'coral', stroke('19,43,0 32,47.4,3.2 58,48,0'));
    piece('rolled rim', 'wine', limb('8,35.6,3.4 24,39.6 48,42 83,39.6'));
    piece('leg', 'brown', limb('72,60,3.4 76,86! 54,67'));
    piece('near handle', 'tan', limb('18,72,4 50,67,4.4 78,58,4.2 100,46,3.4'));
    piece('grip', 'red', limb('99,46.6,4.6 109,43.6'));
    piece('hub', 'red', circle(18, 72, 3.2));
  },
});
