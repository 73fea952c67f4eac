import {
  circle,
  defineMotif,
  ellipse,
  grow,
  intersect,
  limb,
  move,
  polygon,
  soften,
  spline,
  star,
  stroke,
  subtract,
  turn,
  unite,
} from '../../src/kit';

// A crescent moon asleep in a nightcap with a star for a tassel.
export default defineMotif({
  title: 'Sleepy Moon',
  tags: ['crescent', 'nursery', 'bedtime', 'night', 'lullaby', 'baby', 'nightcap', 'star'],
  sizeIn: 12,
  draw(piece) {
    const moon = spline(
      '44,14! 41,26 41.6,38 44,45 50,51 49,55 44.6,57! 48,65 58,72 73,73 88,64! 82,81 66,93 45,96 24,88 10,71 7,50 14,31 27,19',
    );
    piece('moon shadow', 'gold', moon);
    piece('eye and smile', 'indigo', intersect(grow(moon, -0.4), polygon('20,40 54,40 54,73 33,73 20,55')));
    const lashes = unite(
      limb('23,45,1.3 29,49.6,2.2 36.6,46.6,1.3'),
      stroke('25.6,48,1.8 23,52,.9'),
      stroke('29.6,49.6,1.8 29,54,.9'),
      stroke('33.6,49,1.8 35,53,.9'),
    );
    piece('moon', 'yellow', subtract(circle(53, 46, 41), lashes, limb('35,65,1.3 40,68.6,2 46.6,67.6,1.3')), moon);
    piece('cheek', 'coral', ellipse(27, 61.6, 5.6, 5));
    const cap = piece('cap shadow', 'indigo', spline('10,33! 14,16 28,4 46,1 63,8 74,22 77,33! 66,23 55,18.6 44,22!'));
    piece('nightcap', 'blue', move(cap, -1, -4), cap);
    piece('cuff', 'coral', limb('10.6,36,8 25,27,9 44,23,8'));
    piece('star', 'gold', soften(turn(star(77, 41, 5, 12.4, 6), 4, 77, 41), 1));
  },
});
