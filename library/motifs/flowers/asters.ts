import {
  circle,
  defineMotif,
  leaf,
  petal,
  place,
  radial,
  spline,
  stretch,
  stroke,
  tufts,
  turn,
  unite,
  wedge,
  weld,
  type Region,
} from '../../src/kit';

// Two fine-rayed purple heads, one half open and a bud, on narrow-leaved stems.
export default defineMotif({
  title: 'Asters',
  tags: ['aster', 'michaelmas daisy', 'september', 'birth flower', 'purple', 'wildflower', 'fall', 'autumn'],
  sizeIn: 14,
  pack: '2027-09',
  draw(piece) {
    piece(
      'stems',
      'moss',
      weld(
        unite(
          stroke('48,104,2.8 46,76,2.4 36,44,2'),
          stroke('47,88,2.2 56,58,2 64,22,1.8'),
          stroke('47,94,2.2 62,76,2 76,60,1.8'),
          stroke('47,86,2 30,76,1.8 17,68,1.6'),
        ),
        1,
      ),
    );
    for (const [x, y, degrees, length] of [
      [47, 98, -160, 30],
      [48, 99, -22, 32],
      [46, 76, -98, 20],
      [61, 38, -18, 26],
    ] as const) {
      piece('leaf', 'forest', leaf(x, y, degrees, length, 7.4, 2));
      piece('leaf vein', 'moss', leaf(x, y, degrees, length * 0.8, 1.8, 1.9));
    }
    for (const [x, y, size, squash, degrees] of [
      [74, 59, 0.94, 0.84, 34],
      [33, 36, 1.16, 0.94, -18],
    ] as const) {
      const posed = (shape: Region): Region => place(stretch(shape, 1, squash), { x, y, scale: size, turn: degrees });
      piece(
        'back petals',
        'plum',
        posed(unite(circle(0, 0, 13), radial(spline('6,-1.6! 17,-2.7 24,0! 17,2.7 6,1.6!'), 12))),
      );
      piece(
        'front petals',
        'lilac',
        posed(turn(unite(circle(0, 0, 7), radial(spline('4,-1! 14,-2.2 22,0! 14,2.2 4,1!'), 12)), 15)),
      );
      piece('center shade', 'rust', posed(circle(0, 0, 6.8)));
      piece('center', 'yellow', posed(circle(-0.7, -1.4, 5.4)));
    }
    piece('opening flower', 'plum', unite(circle(64, 22, 3), tufts('64,23 64.1,23', 7, -150, -6, 21, 5)));
    piece('opening petals', 'lilac', unite(circle(64, 22, 2.6), tufts('64,23 64.1,23', 4, -128, -30, 16, 3.8)));
    piece('flower cup', 'moss', wedge(64, 21, 6, 4, 196));
    piece('bud', 'plum', petal(19, 70, -146, 14, 9));
    piece('bud cup', 'moss', spline('12,69.6! 15,67 16.6,63! 20.6,67 20,71 16,72'));
  },
});
