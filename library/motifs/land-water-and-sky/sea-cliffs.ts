import { defineMotif, polygon, rectangle, rough, scallops, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Sea Cliffs',
  tags: ['coast', 'headland', 'bluff', 'sea stack', 'ocean', 'rocky shore', 'ireland', 'seascape', 'backdrop'],
  sizeIn: 24,
  draw(piece) {
    const sea = piece('sea', 'sea', rectangle(0, 22, 100, 40));
    piece('horizon', 'deep', spline('40,21! 101,21! 101,28! 84,27.6 72,26! 40,27!'), sea);
    piece('near water', 'deep', spline('30,63! 50,56 74,55! 68,53! 101,50! 101,63!'), sea);
    piece('far surf', 'white', stroke('44,34,2 62,33,2.6 78,31.6,0'));
    const far = piece('far headland', 'lilac', rough('24,33 24,11 48,11 64,14 66,22 70,32', 0.18, 3));
    piece('far cliff shade', 'plum', polygon('36,12 49,12 51,27 54,15 57,29 61,17 63,34 36,34'), far);
    piece('far turf', 'sage', spline('24,8! 46,9 64.6,14! 52,14.6 24,15!'));
    piece(
      'surf',
      'white',
      unite(scallops('0,59 24,58 44,54 56,50', 18, 2.6, 0.35, 5), stroke('44,54,3 56,53,2 68,51,0')),
      sea,
    );
    const cliff = piece('cliff', 'tan', rough('0,58 0,5 22,5 44,10 42,18 46,27 45,36 53,50 40,53 22,57', 0.22, 5));
    piece(
      'sunlit rock',
      'cream',
      unite(
        rough('37,9 48,9 56,51 47,52 40,37 41,27 37,20', 0.2, 2),
        rough('19,9 26,9 27,28 32,48 25,41 21,28', 0.25, 4),
      ),
      cliff,
    );
    piece(
      'cliff shade',
      'bark',
      rough('-1,8 14,8 15,28 20,46 26,50 33,51 28,30 28,10 33,10 34,30 42,48 47,56 -1,60', 0.2, 8),
      cliff,
    );
    piece(
      'deep cleft',
      'brown',
      rough('-1,14 4,14 6,38 9,22 13,48 22,52 34,51 33,36 39,50 44,56 -1,60', 0.18, 3),
      cliff,
    );
    const turf = piece(
      'clifftop turf',
      'moss',
      spline('0,0! 18,1.6 34,5.4 45.6,10.4! 38,12.6 31,15! 26,13.4 14,17! 8,16 0,20!'),
    );
    piece('sunlit turf', 'lime', spline('-1,-2! 30,0 44,10! 28,8 14,7.4! 19,10! -1,8!'), turf);
    piece(
      'stack surf',
      'white',
      unite(scallops('67,45 75,46 83,45', 7, 1.8, 0.3, 2), stroke('60,46,0 76,46,3 92,45,0')),
    );
    const stack = piece('sea stack', 'tan', rough('69,45 71,34 72,24 77,22.6 79,32 82,45', 0.22, 6));
    piece('sea stack shade', 'bark', rough('66,47 70,20 74,20 76,33 75,38 78,47', 0.25, 3), stack);
    piece(
      'whitecap',
      'aqua',
      unite(
        stroke('83,36,0 90,35.4,1.2 98,36,0'),
        stroke('52,40,0 59,39.4,1.2 66,40,0'),
        stroke('70,58.6,0 82,57,1.5 96,57,0'),
      ),
    );
  },
});
