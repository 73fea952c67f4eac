import {
  circle,
  defineMotif,
  ellipse,
  grow,
  intersect,
  leaf,
  limb,
  move,
  place,
  radial,
  rectangle,
  soften,
  spline,
  stroke,
  subtract,
  unite,
  wedge,
  weld,
} from '../../src/kit';

// A round-bellied glass jug of iced lemonade, with a slice on its rim and a lemon beside it.
export default defineMotif({
  title: 'Lemonade Pitcher',
  tags: ['lemonade', 'lemon', 'jug', 'drink', 'summer', 'picnic', 'ice', 'porch'],
  sizeIn: 14,
  pack: '2027-07',
  draw(piece) {
    const handle = piece('handle', 'lake', limb('64,24,6 82,22,6.6 90,38,6.6 84,57,6 72,68,5'));
    piece('handle shine', 'white', stroke('72,21,0 82,22,2.2 89,33,2.2 89,45,0'), handle);
    const jug = piece(
      'pitcher',
      'lake',
      spline('8,9! 24,9 44,10 68,8! 64,24 68,40 77,58 76,78 64,92! 44,95 25,92! 13,78 12,58 21,40 22,25 16,16'),
    );
    const glass = piece('glass', 'sky', grow(jug, -1.8));
    piece('mouth', 'lake', spline('14,11! 44,11 65,10! 46,17 28,16'));
    const drink = piece('lemonade', 'yellow', intersect(glass, spline('0,36! 90,36! 90,86! 44,91 0,86!')));
    piece('lemonade shade', 'gold', subtract(drink, ellipse(38, 57, 31, 29)), rectangle(20, 42, 70, 60));
    piece('surface', 'parch', ellipse(43.6, 36, 20.6, 4));
    for (const pose of [
      { x: 35, y: 39, turn: -18 },
      { x: 53, y: 41, turn: 22 },
    ]) {
      piece('ice cube', 'lake', place(rectangle(-6.4, -6.4, 12.8, 12.8, 2.4), pose));
      piece('ice light', 'white', place(rectangle(-5.4, -5.4, 9, 9, 1.8), pose));
    }
    const segments = unite(circle(0, 0, 1.6), radial(soften(move(wedge(0, 0, 7.4, -27, 27), 1, 0), 0.4), 6));
    for (const pose of [
      { x: 42, y: 68, turn: 10, scale: 1.25 },
      { x: 66, y: 9, turn: -14, scale: 1 },
    ]) {
      piece('lemon rind', 'gold', place(circle(0, 0, 11.6), pose));
      piece('pith', 'white', place(circle(0, 0, 9.8), pose));
      piece('lemon segments', 'yellow', place(segments, pose));
    }
    piece('shine', 'white', stroke('24,47,0 19,59,3.6 19,72,3 24,82,0'));
    piece('lemon leaves', 'moss', unite(leaf(84, 82, -76, 19, 8, 1), leaf(84, 82, -26, 19, 8, 1)));
    const lemon = piece(
      'lemon shade',
      'orange',
      place(weld(unite(ellipse(0, 0, 14, 11), limb('-15,0,4.6 15,0')), 3), { x: 77, y: 88, turn: -14 }),
    );
    piece('lemon', 'yellow', intersect(grow(lemon, -0.8), move(lemon, -1, -3)));
    piece('lemon shine', 'white', leaf(68, 86, -26, 13, 2.8, -1.2));
  },
});
