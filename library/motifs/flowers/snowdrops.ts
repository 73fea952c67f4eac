import {
  defineMotif,
  ellipse,
  grow,
  leaf,
  limb,
  move,
  petal,
  place,
  spline,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

// Known by the white three-winged bells that nod from a green cap on a thread of stem.
export default defineMotif({
  title: 'Snowdrops',
  tags: ['galanthus', 'spring', 'bulb', 'white', 'february', 'march', 'woodland', 'early', 'nodding'],
  sizeIn: 12,
  pack: '2027-03',
  draw(piece) {
    piece(
      'leaves',
      'forest',
      unite(
        leaf(47, 102, -126, 46, 7, 5),
        leaf(50, 102, -102, 52, 7, 2),
        leaf(53, 102, -50, 44, 7, -5),
        ellipse(50, 100, 5, 2.6),
      ),
    );
    for (const [stem, pose, spread] of [
      ['50,101,2.6 52,50,2.3 49,16,2 41,4,1.6 32,5,1.4 29,13,1.4', { x: 29, y: 13, turn: 10, scale: 1.08 }, 34],
      ['52,101,2.6 58,66,2.3 65,32,2 73,21,1.6 81,22,1.4 83,30,1.4', { x: 83, y: 30, turn: -10, scale: 1 }, 30],
      ['48,101,2.6 42,78,2.2 33,60,1.8 24,55,1.5 18,57,1.4 16,62,1.4', { x: 16, y: 62, turn: 12, scale: 0.78 }, 9],
    ] as const) {
      const posed = (shape: Region): Region => place(shape, pose);
      piece('stem', 'moss', stroke(stem));
      piece('back petal', 'mist', posed(leaf(0, 5, 90, 31, spread > 20 ? 17 : 9)));
      if (spread > 20) {
        piece('inner bell', 'white', posed(spline('-2,6! 2,6! 5.6,16 6,23 3,24.6 0,22.6! -3,24.6 -6,23 -5.6,16')));
        piece('green mark', 'moss', posed(limb('-3,21.4,2.4 0,18.4,2.2 3,21.4,2.4')));
      }
      for (const side of [1, -1]) {
        const wing = piece('petal shadow', 'slate', posed(petal(side, 5, 90 - side * spread, 31, 12, -side * 3)));
        piece('petal', 'white', move(wing, -0.6, -1.6), grow(wing, -0.8));
      }
      piece('cap', 'forest', posed(spline('0,-1 3.4,2 3.8,7.6! 0,8.4 -3.8,7.6! -3.4,2')));
    }
    piece('young leaves', 'sage', unite(leaf(49, 102, -110, 34, 5.6, 2), leaf(51, 102, -68, 42, 5.6, -3)));
  },
});
