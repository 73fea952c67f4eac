import { along, circle, defineMotif, spline, stroke, tufts, unite } from '../../src/kit';

export default defineMotif({
  title: 'Rainbow Trout',
  tags: ['fish', 'fly fishing', 'steelhead', 'angler', 'river', 'stream', 'lake', 'leaping', 'cabin', 'lodge'],
  sizeIn: 18,
  scenery: ['splash', 'foam'],
  draw(piece) {
    piece(
      'splash',
      'sea',
      unite(
        stroke('52,84,0 72,85,6 92,84,6 108,82,0'),
        ...[
          '70,85,5 58,77,4 48,75,0',
          '74,84,6 65,73,3.6 56,68,0',
          '93,84,5 102,76,4 110,74,0',
          '91,84,5 99,72,3 104,65,0',
        ].map(stroke),
      ),
    );
    const fins = piece(
      'fin',
      'moss',
      unite(
        spline('44,14! 53,6 59,4! 62,11 68,17! 64,24!'),
        spline('78,33! 85,35 86,41 82,42!'),
        spline('78,56! 74,66 70,78! 77,77 83,73.6! 89,76 96,76! 91,65 86,55!'),
      ),
    );
    piece('tail rays', 'forest', tufts('81,58 82,58 83,58', 3, 112, 62, 17, 2.4), fins);
    piece(
      'lower fin',
      'tan',
      unite(spline('44,37! 46,45 51,50! 53,45 53,40!'), spline('66,44! 64,52 66,59! 71,56 74,52!')),
    );
    const body = piece(
      'body',
      'silver',
      spline(
        '0,24! 7,17.6 20,12.6 37,11 54,15 70,25 81,39 87,59! 82,62 77.6,60! 71,50 60,43 45,39.6 28,38 14,36 2,30.6! 2,29! 10,27.6! 3,26',
      ),
    );
    piece('flank', 'sage', spline('-2,24! 14,25 36,25 56,30 72,42 82,62! 96,60! 80,10 20,0'), body);
    piece('back', 'moss', spline('-2,24! 14,19.6 36,18 56,23 74,37 85,61! 96,60! 80,10 20,0'), body);
    piece('spine', 'forest', stroke('3,21,0 20,12.6,4 37,11,5 54,15,5 70,25,5 81,39,4 87,58,0'), body);
    piece('pink stripe', 'pink', stroke('20,27,7 37,26.6,8.6 56,31.6,8 72,43,5.4 82,60,1'), body);
    piece('red stripe', 'coral', stroke('22,26,3 37,26,3.6 56,31,3.2 72,42.6,2 79,53,0'));
    piece('gill cover', 'coral', spline('15,24 21,20 25,26 23,33 16,33'));
    piece('gill line', 'forest', stroke('20,18,0 25,25,1.3 24,32,1.3 19,36.6,0'));
    piece('side fin', 'tan', spline('25,33! 33,35 38,41! 33,43 28,40'));
    piece(
      'spot',
      'black',
      unite(
        ...along('29,17 44,17.6 60,24 73,35 81,49', 13).map(({ x, y }, index) =>
          index % 2 === 0 ? circle(x, y - 0.6, 0.95) : circle(x - 1.4, y + 2.6, 0.8),
        ),
      ),
    );
    piece('jaw line', 'char', stroke('8,27.4,1 12,28,1 15,29.6,0.3'));
    piece('eye', 'yellow', circle(10.6, 21.6, 2.4));
    piece('pupil', 'black', circle(10.3, 21.6, 1.5));
    piece('foam', 'aqua', unite(stroke('62,86,0 80,85,5 100,85,0'), tufts('74,86 81,86 88,86', 4, -145, -35, 8, 3.6)));
  },
});
