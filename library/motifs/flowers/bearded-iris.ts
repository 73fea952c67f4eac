import {
  circle,
  defineMotif,
  ellipse,
  grow,
  leaf,
  limb,
  move,
  rim,
  spline,
  stroke,
  tufts,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Bearded Iris',
  tags: ['purple', 'spring', 'garden', 'flag', 'fleur-de-lis', 'perennial', 'tennessee'],
  sizeIn: 18,
  draw(piece) {
    piece('back leaf', 'forest', spline('47,118! 34,94 22,78 12,66! 27,74 41,90 52,118!'));
    piece('tall leaf', 'forest', spline('52,118! 62,92 76,72 88,58! 82,78 70,98 60,118!'));
    piece(
      'stem',
      'moss',
      weld(unite(stroke('48,40,4 49,76,3 52,118,3.4'), stroke('50.6,96,2.4 63,80,2.2 80,44,2.4')), 1),
    );
    const bud = piece('bud', 'plum', leaf(81, 42, -70, 24, 8, 1));
    piece('bud furl', 'lilac', stroke('81,38,0 86,30,3 88,19,1'), bud);
    piece('bud sheath', 'moss', spline('78,48! 77.6,40 79.6,32! 82.6,39! 89,35! 85,43 80,49!'));
    const sword = piece('front leaf', 'sage', spline('46,118! 39,102 35,86 35,73! 43,88 50,103 55,118!'));
    piece('front leaf shadow', 'green', rim(sword, 3, 0));

    piece('back standard', 'plum', spline('48,40! 36,24 37,10 42,7 45,2 50,3.4 55,2 58,8 62,12 61,26'));
    for (const [outline, ribs] of [
      ['48,42! 36,39 29,33 28,27 25,22 29,17 30,11 36,10 41,7! 43,17 48,28', '46,42 45,40'],
      ['48,42! 50,26 55,17 57,8! 62,11 67,12 68,18 72,23 69,28 67,35 59,40', '50,42 52,40'],
    ] as const) {
      const standard = piece('standard', 'lilac', spline(outline));
      piece(
        'standard shading',
        'plum',
        unite(circle(48, 42, 8), tufts(ribs, 7, -160, -20, 21, 4, 1, 4)),
        grow(standard, -0.8),
      );
    }
    piece(
      'front standard',
      'silver',
      spline('48,43! 42,35 39,28 41,23 40.6,17 45,14 48,10 52,14 56,17 55.4,23 57,29 54,36'),
    );
    piece('standard rib', 'plum', leaf(48, 43, -90, 25, 2.6, 0.6));
    const leftFall = piece(
      'left fall',
      'plum',
      spline('48,42! 36,38 23,39 14,45 12,51 8,56 11,61 11,67 18,67 23,69 27,63 32,59 36,50'),
    );
    piece('left fall velvet', 'indigo', grow(move(leftFall, 1.6, -3), -1.4), leftFall);
    const rightFall = piece(
      'right fall',
      'plum',
      spline('48,42! 60,39 71,41 79,47 80,53 84,58 80,62 79,67 73,66 68,66 65,59 60,51'),
    );
    piece('right fall velvet', 'indigo', grow(move(rightFall, -1.6, -3), -1.4), rightFall);
    piece(
      'side beard',
      'gold',
      unite(limb('43,41,2 34,39.6,3.6 25,42,1.4'), limb('53,41.4,2 62,40.6,3.4 70,43.6,1.4')),
    );
    const fall = piece(
      'front fall',
      'lilac',
      spline('44,41! 52,41! 58,49 63,56 62,62 64,68 59,72 56,78 50,77 44,80 40,75 34,73 34,66 31,61 35,55 38,48'),
    );
    piece('front fall velvet', 'purple', grow(fall, -1.8));
    piece(
      'fall blaze',
      'white',
      unite(ellipse(48, 46, 5, 6), tufts('45,45 48,48 51,45', 5, 122, 58, 16, 3.4, 0, 3)),
      fall,
    );
    piece('front beard', 'orange', leaf(48, 40.6, 91, 16, 4));
  },
});
