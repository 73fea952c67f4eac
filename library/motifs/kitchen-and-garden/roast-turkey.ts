import {
  circle,
  defineMotif,
  ellipse,
  grow,
  leaf,
  limb,
  move,
  place,
  spline,
  stroke,
  tufts,
  unite,
} from '../../src/kit';

// A golden bird with frilled drumsticks, on a garnished platter.
export default defineMotif({
  title: 'Roast Turkey',
  tags: ['thanksgiving', 'turkey dinner', 'feast', 'platter', 'drumstick', 'christmas dinner', 'roast chicken'],
  sizeIn: 15,
  pack: '2027-11',
  draw(piece) {
    piece('platter edge', 'slate', ellipse(50, 69, 53, 18));
    piece('platter', 'white', ellipse(50, 67, 50, 15.4));
    for (const [x, y, degrees] of [
      [16, 64, -164],
      [82, 65, -14],
    ] as const)
      piece(
        'greens',
        'moss',
        unite(circle(x, y, 3), tufts(`${x},${y} ${x + 0.1},${y}`, 3, degrees - 40, degrees + 40, 17, 7)),
      );
    const frill = spline('-1,-2.2! 7,-2.2! 8,-5.4 12,-5.4 12.6,-2! 14.6,0 12.6,2! 12,5.4 8,5.4 7,2.2! -1,2.2!');
    const bone = (x: number, y: number, degrees: number): void => {
      piece('frill shade', 'slate', place(grow(frill, 0.9), { x, y, turn: degrees }));
      piece('paper frill', 'white', place(frill, { x, y, turn: degrees }));
    };
    bone(72, 20, -52);
    piece('far drumstick', 'rust', limb('56,40,20 64,30,15 69,24,7 73,19,5.6'));
    const bird = piece('bird', 'rust', spline('13,60 15,42 28,27 46,23 63,30 77,45 85,57 78,69 50,75 24,72'));
    piece('breast', 'orange', spline('14,50 22,28 46,22 64,34 60,52 36,58'), grow(bird, -1.4));
    piece('glaze', 'gold', stroke('20,45,0 29,33,6 42,28.6,4.6 53,30,0'));
    bone(85, 33, -38);
    const leg = spline('46,57 49,45 60,39 73,38 84,30! 88,35! 80,44 75,58 64,68 52,66');
    piece('leg shadow', 'brown', move(grow(leg, 1.2), -0.6, 1.4), bird);
    piece('drumstick', 'rust', leg);
    piece('drumstick light', 'orange', move(leg, -1, -4), leg);
    piece('drumstick glaze', 'gold', stroke('50,54,0 57,45,4.6 73,42,0'));
    const wing = spline('21,54 26,50 32,55 35,60! 46,60! 40,67 31,68 25,62');
    piece('wing shadow', 'brown', move(grow(wing, 1), 0, 1));
    piece('wing', 'orange', wing);
    for (const [x, y] of [
      [27, 74],
      [70, 75],
    ] as const) {
      piece(
        'sage sprig',
        'moss',
        unite(leaf(x, y, -164, 17, 7), leaf(x, y, -6, 16, 7), leaf(x, y, 146, 13, 6), circle(x, y, 2)),
      );
      piece('cranberries', 'red', unite(circle(x - 2.6, y, 3), circle(x + 2.8, y - 1, 3), circle(x + 1, y + 3.6, 3)));
    }
    piece('orange slice', 'orange', ellipse(49, 77, 8, 6));
    piece('orange flesh', 'gold', ellipse(49, 76.6, 6, 4.2));
  },
});
