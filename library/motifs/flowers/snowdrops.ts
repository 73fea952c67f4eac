import { defineMotif, ellipse, leaf, place, rim, spline, stroke, turn, unite, type Region } from '../../src/kit';

// Known by the white three-winged bells that nod from a green cap on a thread of stem.
export default defineMotif({
  title: 'Snowdrops',
  tags: ['galanthus', 'spring', 'bulb', 'white', 'february', 'march', 'woodland', 'early', 'nodding'],
  sizeIn: 12,
  pack: '2027-03',
  scenery: ['snow', 'snow shadow'],
  draw(piece) {
    piece(
      'leaves',
      'forest',
      unite(
        leaf(46, 101, -130, 44, 7, 5),
        leaf(49, 101, -102, 52, 7, 2),
        leaf(54, 101, -46, 44, 7, -5),
        ellipse(50, 99, 5, 2.6),
      ),
    );
    const wing = spline('1,5! 8,10 14,20 15,30 11.6,37! 6,31 3,20');
    for (const [stem, pose, spread] of [
      ['50,101,2.6 52,50,2.3 49,16,2 41,4,1.6 32,5,1.4 29,13,1.4', { x: 29, y: 13, turn: 8, scale: 1.08 }, 17],
      ['52,101,2.6 58,66,2.3 65,32,2 73,21,1.6 81,22,1.4 83,30,1.4', { x: 83, y: 30, turn: -8, scale: 1 }, 11],
      ['48,101,2.6 42,78,2.2 33,62,1.8 23,57,1.5 16,59,1.4 14,64,1.4', { x: 14, y: 64, turn: 12, scale: 0.76 }, -11],
    ] as const) {
      const posed = (shape: Region): Region => place(shape, pose);
      piece('stem', 'moss', stroke(stem));
      if (spread > 0) {
        const bell = piece(
          'inner bell',
          'silver',
          posed(spline('-3,6! 3,6! 9,18 10,27 6,28.6 0,27! -6,28.6 -10,27 -9,18')),
        );
        piece('green mark', 'moss', posed(stroke('-11,23,3.4 0,24.6,3.4 11,23,3.4')), bell);
      }
      for (const flipped of [true, false]) {
        const side = piece('side petal', 'white', posed(place(turn(wing, -spread, 0, 5), { flip: flipped })));
        piece('petal shadow', 'mist', rim(side, flipped ? -3.4 : 3.4, -1));
      }
      const front = piece('front petal', 'white', posed(spline('0,5! 4,14 5.6,26 3.6,35 -0.6,40! -5,33 -6,24 -4,13')));
      piece('petal crease', 'silver', posed(stroke('0,7,1 1.4,22,2.6 0,35,0')), front);
      piece('cap', 'moss', posed(spline('0,-1 3.2,2 3.4,8! 0,9 -3.4,8! -3.2,2')));
    }
    piece('young leaves', 'sage', unite(leaf(49, 101, -110, 34, 5.6, 2), leaf(51, 101, -68, 42, 5.6, -3)));
    const snow = piece('snow', 'white', spline('27,103! 37,98.6 45,96 54,97 62,97.6 74,103! 50,104'));
    piece('snow shadow', 'mist', rim(snow, -3, -2.4));
  },
});
