import {
  circle,
  defineMotif,
  ellipse,
  feathers,
  grow,
  limb,
  rim,
  spline,
  stroke,
  tufts,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Guinea Pig',
  tags: ['cavy', 'pet', 'rodent', 'small pet', 'tricolor', 'classroom', 'kids'],
  sizeIn: 14,
  draw(piece) {
    const paw = (x: number, y: number): Region =>
      unite(
        limb(`${x + 5},${y - 7},6 ${x + 2},${y - 1},4.4`),
        feathers(`${x + 2},${y - 1} ${x + 2.1},${y - 1}`, 3, 145, 205, 7.6, 2.8),
      );
    piece('paw', 'coral', unite(paw(26, 68), paw(46, 71), paw(79, 69)));
    const body = piece(
      'body',
      'orange',
      spline('24,24 42,15 58,15 76,14 92,23 99,40 95,58 82,66 62,67 44,68 28,63 20,48'),
    );
    piece(
      'flank shadow',
      'rust',
      unite(
        spline('60,58! 80,54 92,42 94,24! 106,40! 96,72! 60,72!'),
        tufts('72,59 86,54 95,40', 5, -150, -115, 11, 4.6, 1),
      ),
      body,
    );
    piece(
      'dark saddle',
      'brown',
      unite(spline('50,8! 70,8! 73,24 70,40 60,48!'), tufts('67,16 70,27 66,41', 5, 10, 50, 11, 5, -1)),
      body,
    );
    piece(
      'chest shade',
      'silver',
      unite(spline('14,40! 44,10! 54,10! 59,30 61,48 65,72! 14,72!'), tufts('56,42 59,52 60,64', 4, 25, 30, 10, 5, -1)),
      body,
    );
    piece(
      'white collar',
      'white',
      unite(
        spline('34,12! 54,10! 59,30 58,48 52,60 38,61! 48,46'),
        tufts('51,18 55,32 54,47 46,57', 7, 10, 50, 10, 5, -1),
      ),
      grow(body, -0.8),
    );
    piece('far ear', 'brown', spline('19,23 12,24 7,21 8,15 15,12 22,16'));
    const head = piece('head', 'orange', spline('29,13 41,16 49,27 50,41 43,53 30,59 16,59 7,54 4,46 8,35 15,21'));
    piece('cheek shadow', 'rust', rim(head, -3, -2.4));
    piece('blaze', 'white', spline('24,12! 30,12! 24,26 21,37 25,45 29,52 25,62! 0,62! 2,44 10,38 16,27'), head);
    piece('near ear', 'brown', spline('38,21 42,14 50,13 56,19 55,27 50,27 46,29 41,26'));
    piece('inner ear', 'coral', spline('42,22 45,18 50,18 52,22 47,24.6'));
    piece('near eye', 'black', ellipse(31, 34, 3.5, 3.8));
    piece('far eye', 'black', ellipse(11, 32.6, 1.7, 3, 22));
    piece('eye glint', 'white', circle(30, 32.6, 1.1));
    piece(
      'mouth',
      'brown',
      unite(stroke('11,47,1 11.4,52.4! 15,54.2 19,53,.5'), stroke('11.4,52.4,1 9.4,53.6 7.4,53,.5')),
    );
    piece('nose', 'coral', spline('6.6,44.6 11,44.4 16,45 13.4,48 11,49.6 8.4,47.6'));
    piece('whiskers', 'silver', unite(stroke('22,49,1 31,46.4,1 41,47,.3'), stroke('22,49,1 31,51,1 39,55,.3')));
  },
});
