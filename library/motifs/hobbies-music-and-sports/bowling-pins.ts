import {
  circle,
  defineMotif,
  ellipse,
  grow,
  intersect,
  mirror,
  move,
  place,
  spline,
  stroke,
  subtract,
  weld,
} from '../../src/kit';

// Two pins rocking apart behind a swirled ball. The finger holes show the shaded ball beneath.
export default defineMotif({
  title: 'Bowling Pins',
  tags: ['sport', 'bowling', 'ball', 'strike', 'tenpin', 'league', 'alley'],
  sizeIn: 12,
  draw(piece) {
    const pin = weld(mirror(spline('-.1,-84! 6,-81.4 8,-74 5.6,-62 7,-51 13,-38 14,-25 11,-10 7.6,0! -.1,1!')), 1);
    for (const pose of [
      { x: 27, y: 88, turn: -13 },
      { x: 49, y: 82, turn: 12 },
    ]) {
      const whole = piece('pin', 'mist', place(pin, pose));
      piece('pin light', 'white', place(intersect(move(pin, -4, -1), grow(pin, -1.2)), pose));
      piece(
        'crown stripe',
        'red',
        place(spline('-10,-64! 0,-62.6 10,-64! 10,-54! 6,-50! 3,-55! 0,-49! -3,-55! -6,-50! -10,-54!'), pose),
        whole,
      );
    }
    const ball = piece('ball', 'indigo', circle(70, 73, 25));
    piece(
      'ball light',
      'sea',
      subtract(circle(66.6, 69.6, 23.4), ellipse(68, 60, 3.2, 3), ellipse(78, 63.6, 3, 3.2), circle(69, 74, 3.9)),
      grow(ball, -1.2),
    );
    piece('ball shine', 'white', stroke('51,77,0 52,65,3.2 61,55,0'));
  },
});
