import {
  defineMotif,
  grow,
  intersect,
  mirror,
  move,
  place,
  soften,
  spline,
  subtract,
  turn,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Paw Print',
  tags: ['dog', 'cat', 'pet', 'pawprint', 'track', 'heart', 'rescue', 'memorial'],
  sizeIn: 8,
  draw(piece) {
    const pad = spline('50,46 61,50 68,61 78,71 80,83 72,91 61,90 50,87 39,90 28,91 20,83 22,71 32,61 39,50');
    const toe = spline('0,-16 7,-11 10.6,1 8,12 0,15.6 -8,12 -10.6,1 -7,-11');
    const tilted = (shape: Region): Region => turn(shape, 12, 50, 50);
    const toes = tilted(
      mirror(unite(place(toe, { x: 64, y: 23, turn: 8 }), place(toe, { x: 85.6, y: 47, turn: 24, scale: 0.9 })), 50),
    );
    piece('toe shadow', 'indigo', toes);
    piece('toe', 'teal', soften(intersect(grow(toes, -1.6), move(toes, -3, -3.6)), 2));
    piece('pad shadow', 'indigo', tilted(pad));
    const heart = mirror(spline('49.9,65! 54,60.6 60,62 61,69 56,75 49.9,80!'), 50);
    piece(
      'pad',
      'teal',
      tilted(subtract(soften(intersect(grow(pad, -1.6), move(pad, -3.6, -3.6)), 2), move(heart, -1, -2))),
    );
  },
});
