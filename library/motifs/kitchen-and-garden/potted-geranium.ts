import {
  arc,
  circle,
  defineMotif,
  ellipse,
  limb,
  move,
  petal,
  place,
  polygon,
  radial,
  rectangle,
  soften,
  spline,
  stroke,
  subtract,
  turn,
  unite,
} from '../../src/kit';

// Round heads of red florets over scalloped, ringed leaves, in a clay pot.
export default defineMotif({
  title: 'Potted Geranium',
  tags: ['flower pot', 'pelargonium', 'terracotta', 'plant', 'porch', 'garden', 'summer', 'red flowers'],
  sizeIn: 15,
  draw(piece) {
    piece('soil', 'wine', ellipse(50, 68, 20, 4));
    piece(
      'stems',
      'forest',
      unite(limb('49,68,2 44,40 37,18'), limb('48,68,1.8 32,50 22,41 15,42'), limb('50,68,2 60,50 73,31')),
    );
    piece('buds', 'red', unite(circle(16, 42, 1.4), ...[100, 150, 204].map(degrees => petal(16, 42, degrees, 9, 4))));
    const pot = piece('pot', 'orange', spline('32,74! 68,74! 63,101! 50,103 37,101!'));
    piece('pot shade', 'rust', spline('30,74! 70,74! 70,104! 54,104! 58,92 58,82! 44,82 30,79!'), pot);
    const lip = piece('pot rim', 'orange', soften(stroke('29,71.6,9 50,74.4 71,71.6'), 1.2));
    piece('rim shade', 'rust', rectangle(63, 60, 12, 24), lip);
    const blade = subtract(unite(circle(0, 0, 9), radial(circle(0, -6.4, 4.8), 7)), polygon('0,3 3,13 -3,13'));
    for (const pose of [
      { x: 44, y: 48, turn: -16, scale: 0.9 },
      { x: 26, y: 61, turn: -70, scale: 1.1 },
      { x: 74, y: 63, turn: 76, scale: 1.06 },
      { x: 51, y: 66, turn: 170 },
    ]) {
      piece('leaf', 'moss', place(blade, pose));
      piece('leaf ring', 'forest', place(soften(arc(0, 0, 5.6, 125, 415, 2.8), 1.2), pose));
    }
    const floret = unite(circle(0, 0, 2), radial(circle(0, -3.1, 2.3), 5));
    for (const pose of [
      { x: 73, y: 31, turn: -30, scale: 1.08 },
      { x: 37, y: 18, turn: 10, scale: 1.26 },
    ]) {
      piece('flower head', 'wine', place(unite(circle(0, 0, 12), radial(circle(0, 8.6, 6), 5)), pose));
      piece('floret', 'scarlet', place(radial(move(subtract(floret, circle(0, 0, 0.9)), 0, -9), 5), pose));
      piece('middle floret', 'coral', place(subtract(turn(floret, 36), circle(0, 0, 0.9)), pose));
    }
  },
});
