import { defineMotif, limb, mirror, move, place, polygon, scale, soften, spline, stroke, unite } from '../../src/kit';

// Three red candles, one black and three green, in a carved wooden holder.
export default defineMotif({
  title: 'Kinara',
  tags: ['kwanzaa', 'candles', 'african american', 'seven principles', 'candle holder', 'heritage', 'holiday'],
  sizeIn: 16,
  pack: '2027-12',
  draw(piece) {
    for (const step of [-3, -2, -1, 0, 1, 2, 3]) {
      const x = step * 12.6;
      const top = 18 + Math.abs(step) * 5.6;
      const side = step < 0 ? 'red' : 'moss';
      piece(
        'candle',
        step === 0 ? 'black' : side,
        move(soften(spline('-3.2,0! 0,1 3.2,-.6! 3.8,36! -3.8,36!'), 0.7), x, top),
      );
      const flame = piece(
        'flame',
        'orange',
        place(spline('0,1 -3.8,-3.4 -2,-9 1.4,-15! 2,-9 3.8,-3.6'), { x, y: top, turn: step * 2 }),
      );
      piece('flame heart', 'yellow', scale(flame, 0.56, x, top - 0.6));
    }
    const cups = [0, 1, 2, 3].map(step =>
      move(spline('-5.8,0! 5.8,0! 5,5 3.6,7! 3.6,14! -3.6,14! -3.6,7! -5,5'), step * 12.6, 50 + step * 5.6),
    );
    const holder = mirror(
      unite(...cups, spline('-.1,59! 22,66 45,77! 45,86! 26,83 12,82 9,87 16,92 29,94! 30,100! -.1,101!')),
    );
    piece('holder', 'tan', holder);
    piece('holder shade', 'bark', mirror(stroke('-.1,81,3 12,81.4,3.4 26,83,4 46,86.6,5')), holder);
    piece('carved panel', 'brown', mirror(spline('-.1,62.6! 21,69 42,79! 42,82.6! 24,80 -.1,78!')));
    piece(
      'carved zigzag',
      'gold',
      mirror(limb('0,66,2 6,75.4! 12,69.4! 17.6,76.6! 23,73! 27,78,1.6! 32,77! 37,80,1.2')),
    );
    piece('carved diamond', 'brown', polygon('0,84 4,88.6 0,93.4 -4,88.6'));
    piece('foot band', 'brown', stroke('-26,96.6,1.4 0,96.6,2.8 26,96.6,1.4'));
  },
});
