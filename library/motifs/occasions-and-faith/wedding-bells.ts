import {
  circle,
  defineMotif,
  ellipse,
  grow,
  limb,
  mirror,
  petal,
  place,
  rectangle,
  spline,
  stroke,
  subtract,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Wedding Bells',
  tags: ['wedding', 'bells', 'marriage', 'anniversary', 'bow', 'church', 'celebration'],
  sizeIn: 12,
  draw(piece) {
    const bell = mirror(spline('-.1,6! 3,7 4,11! 11,15 14.6,26 16.6,41 23,54! 14,59 -.1,60.6!'));
    for (const pose of [
      { x: 54, y: 20, turn: -27, scale: 0.94 },
      { x: 46, y: 20, turn: 21 },
    ]) {
      piece('bell', 'gold', place(bell, pose));
      const mouth = subtract(ellipse(0, 54, 20, 4.8), limb('0,48,2.6 1,54'), circle(1, 55.6, 4.2));
      piece(
        'bell shade',
        'rust',
        place(
          unite(mouth, stroke('-17,52,1.6 0,49,2 18,52,1.6'), spline('6,14! 11.6,21 13.6,36 19,52! 11,50! 9,36')),
          pose,
        ),
      );
      piece('bell shine', 'cream', place(stroke('-6,16,0 -9.6,26,3.6 -13,45,0'), pose));
    }
    const loops = mirror(spline('50,19! 40,8 27,3 21,10 23,22 36,24 50,23!'), 50);
    piece(
      'ribbon tails',
      'magenta',
      unite(grow(loops, -1), mirror(stroke('48,21,4 32,28,5 20,30,5.4 11,36,5 7,46,0'), 50)),
    );
    piece('bow', 'pink', subtract(loops, mirror(petal(46, 20.4, 196, 20, 6, -1), 50)));
    piece('knot', 'magenta', rectangle(45.4, 15, 9.2, 11, 3.6));
  },
});
