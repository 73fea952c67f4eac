import {
  defineMotif,
  ellipse,
  flip,
  limb,
  mirror,
  move,
  rectangle,
  soften,
  spline,
  stroke,
  subtract,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Monstera Leaf',
  tags: ['swiss cheese plant', 'philodendron', 'tropical', 'jungle', 'houseplant', 'hawaii', 'green'],
  sizeIn: 14,
  draw(piece) {
    const posed = (shape: Region): Region => turn(shape, -20, 0, 50);
    const heart = mirror(spline('-0.1,20! 7,9 21,6 35,16 42,36 40,58 28,79 12,92 -0.1,101!'));
    const slits = unite(
      ...[
        '17,23,3.4 27,18,3.6 38,15,3',
        '15,35,4 29,33,4.6 45,37,4',
        '14,49,4 27,52,4.6 41,62,4',
        '11,63,3.6 21,70,4 28,84,3.4',
        '7,78,2.8 11,85,3 13,95,2.6',
      ].map(limb),
    );
    const holes = unite(ellipse(7, 35, 2.4, 1.6, -10), ellipse(6.4, 47, 2.6, 1.7, 20));
    const cuts = unite(slits, holes, move(flip(unite(slits, holes)), 0, 3));
    piece('stalk', 'moss', posed(stroke('0,24,3.4 1,6,3.2 9,-8,3.8')));
    const blade = piece('leaf', 'forest', posed(soften(subtract(heart, cuts), 0.6)));
    piece('sunlit half', 'moss', posed(rectangle(-50, 0, 50, 110)), blade);
    const ribs = unite(
      ...[
        '0,25,1.6 10,17,1.4 24,11,0',
        '0,30,1.6 18,28.6,1.4 36,26,0',
        '0,40,1.6 19,42,1.4 37,48,0',
        '0,52,1.6 17,58,1.4 31,69,0',
        '0,66,1.5 11,73,1.3 19,83,0',
      ].map(stroke),
    );
    piece('veins', 'lime', posed(weld(unite(stroke('0,19,3 0,58,2.2 0,95,0'), ribs, move(flip(ribs), 0, 3)), 0.4)));
  },
});
