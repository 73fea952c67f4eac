import {
  along,
  arc,
  circle,
  defineMotif,
  leaf,
  limb,
  mirror,
  move,
  place,
  radial,
  range,
  rectangle,
  rim,
  ring,
  spiral,
  spline,
  stroke,
  unite,
} from '../../src/kit';

// A picket gate with strap hinges, under an arbor of climbing roses.
export default defineMotif({
  title: 'Garden Gate',
  tags: ['gate', 'arbor', 'picket', 'roses', 'cottage garden', 'trellis', 'arch', 'welcome'],
  sizeIn: 16,
  draw(piece) {
    const arbor = piece('arbor', 'tan', unite(arc(0, 38, 30, 180, 360, 6), mirror(rectangle(27, 37, 6, 64))));
    piece('arbor shade', 'bark', rim(arbor, -2, 0));
    piece(
      'rails and brace',
      'slate',
      unite(rectangle(-28, 66, 56, 4.4), rectangle(-28, 88, 56, 4.4), stroke('-23,90,4 23,68')),
    );
    for (const index of range(5)) {
      const x = (index - 2) * 10.2;
      const top = 49 + (index - 2) ** 2 * 2;
      const picket = piece(
        'picket edge',
        'slate',
        spline(`${x},${top}! ${x + 3.8},${top + 5.6}! ${x + 3.8},99! ${x - 3.8},99! ${x - 3.8},${top + 5.6}!`),
      );
      piece('picket', 'white', move(picket, -1.4, 0), picket);
    }
    const hinge = unite(rectangle(-30, -3, 3, 6, 0.8), stroke('-28,0,2.8 -14,0,1.4'), leaf(-15, 0, 0, 7, 4));
    piece('hinge', 'char', unite(move(hinge, 0, 68), move(hinge, 0, 90)));
    piece('latch', 'char', unite(ring(20, 78, 2.6, 1.3), limb('18,74.6,1.8 29,74.6')));
    const vine = '-34,70,2 -32,40 -22,16 0,7 22,16 32,38 32,54';
    piece(
      'dark leaves',
      'forest',
      unite(
        limb(vine),
        ...along(vine, 15).map(({ x, y, degrees }, index) => leaf(x, y, degrees + (index % 2 ? 62 : -62), 13, 7)),
      ),
    );
    for (const [x, y, size] of [
      [-32, 49, 0.85],
      [-27, 24, 1.1],
      [-6, 8, 1],
      [17, 13, 1.1],
      [32, 37, 0.9],
    ] as const) {
      const pose = { x, y, scale: size, turn: x * 5 };
      piece('rose', 'pink', place(unite(circle(0, 0, 4), radial(circle(0, -3.8, 3.4), 5)), pose));
      piece('rose swirl', 'red', place(spiral(0, 0, [0.5, 4], [0, 520], [1.6, 1]), pose));
    }
  },
});
