import {
  circle,
  defineMotif,
  ellipse,
  limb,
  move,
  petal,
  place,
  radial,
  spline,
  stretch,
  stroke,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Woman in a Kimono',
  tags: ['japanese', 'japan', 'obi', 'parasol', 'asian', 'lady', 'cherry blossom', 'traditional'],
  sizeIn: 20,
  draw(piece) {
    const head = { x: 55, y: 21, turn: 14, scale: 0.6 };
    const shade = { x: 35, y: 20, turn: -32 };
    piece('parasol', 'red', place(ellipse(0, 0, 23, 19), shade));
    piece(
      'parasol ribs',
      'pink',
      place(stretch(unite(radial(stroke('0,0,1.3 22,0,.9'), 12), circle(0, 0, 3.6)), 1, 0.82), shade),
    );
    piece('parasol handle', 'black', limb('35,20,1.2 68,46,1.2'));
    piece('under-robe', 'red', spline('46,70! 60,70! 60,88 66,99! 50,102 34,101 20,98! 36,90'));
    piece(
      'face',
      'dawn',
      unite(
        place(
          spline('-8,-3 -5,-8.6 1,-10 6,-7.6 7.8,-3 7.8,-.6 9.8,3.2! 8.1,4.3! 8.3,5.8 7.6,7.4 7.2,9.4 5,10.2 0,8 -5,5'),
          head,
        ),
        limb('53,25,3.8 51.6,32,4.2'),
      ),
    );
    const robe = piece(
      'kimono',
      'navy',
      spline(
        '47,29.6! 52,32 55,30! 60,37 60.6,50 61,64 59,79 55,91 51,99.4! 36,98.6 22,96! 35,88 42,76 42,62 44,50 43,38',
      ),
    );
    piece('kimono fold', 'blue', spline('49,58! 49,77 43,91 33,98! 40,86 45,74'), robe);
    piece('collar', 'white', stroke('46.6,29,2 52,32.6,2.2 58,40,1.8'));
    piece('obi bow', 'gold', spline('44,44! 38,41 33,43 33,50! 30,60! 36,62 41,59 45,54!'));
    piece('obi fold', 'red', stroke('33,50,2 44,50,2'));
    piece('obi', 'gold', spline('43,44.6! 61,44! 61.4,55! 42.6,55!'));
    piece('hand', 'dawn', unite(limb('60,46,2.6 65,44,2.2'), ellipse(66, 43.8, 2.4, 1.9, -20)));
    piece('sleeve lining', 'red', spline('60,43.4! 63.6,43.6! 66,58 66,72 60,74!'));
    const sleeve = piece(
      'sleeve',
      'blue',
      spline('46,36 50,34.6 54,40 56,43.6! 61.6,43.4! 63.6,58 64,73 59,78 52,75 50,62 48,49'),
    );
    piece('sleeve fold', 'navy', stroke('48,42,0 52,50,2 61,50,0'), sleeve);
    for (const [x, y, size] of [
      [58, 70, 1.1],
      [56, 58, 0.85],
      [50, 89, 1],
      [37, 93, 0.8],
    ] as const) {
      piece(
        'blossom',
        'pink',
        place(unite(radial(petal(0, 0, -90, 4, 3.2), 5), circle(0, 0, 1.4)), { x, y, scale: size, turn: x * 9 }),
      );
    }
    piece('hairpin', 'gold', limb('41,9,1.2 57,11,1.2'));
    piece(
      'hair',
      'black',
      place(
        unite(spline('8,-4.6! 8.6,-10 2,-13.6 -7,-12 -13,-4 -12,4 -6,7! -2,3 2,-4'), ellipse(-12, -13, 6.6, 5.6, -40)),
        head,
      ),
    );
    piece('hair flower', 'white', move(unite(radial(petal(0, 0, -90, 2.8, 2.4), 5), circle(0, 0, 1.2)), 51, 17));
    piece('lowered eye', 'black', place(stroke('2.6,-.2,.6 4.4,.9,1.3 6.6,.3,.6'), head));
    piece('lips', 'red', place(ellipse(7.4, 6.1, 1.3, 0.9), head));
  },
});
