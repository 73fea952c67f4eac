import { circle, defineMotif, leaf, scallops, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'African Elephant',
  tags: ['elephant', 'trunk', 'tusks', 'safari', 'africa', 'savanna', 'zoo', 'good luck', 'nursery', 'gray'],
  sizeIn: 20,
  draw(piece) {
    piece('far foreleg', 'steel', spline('38,48 52,56 47,68 43,79 42.6,91! 29,91! 31.4,84 33,70'));
    piece('far hind leg', 'steel', spline('71,58 89,60 86,74 84,83 84.6,91! 71,91! 73,84 71.6,73'));
    piece('tail', 'slate', stroke('96,33,3.6 103,47,2.2 105,62,1.5'));
    piece('tail tuft', 'char', leaf(104.8, 60, 82, 11, 3.6));
    const body = piece(
      'body',
      'grey',
      spline(
        '36,26 52,20 66,22.6 80,21.6 93,27 100,40 100.6,56 99.6,68 102,80 103.6,93! 88.6,93! 89.6,85 85,75 81,67! 72,71 62,70! 61,80 62,94! 46.6,94! 47.6,85 45,72 40,60 34,48',
      ),
    );
    piece('sunlit back', 'silver', spline('50,16! 96,18! 97,40 95,56! 91,41 83,33 70,32 58,36!'), body);
    piece(
      'belly shadow',
      'slate',
      spline('63,48! 66,58 73,59 78,54 80,43! 85,61 91,73 94.6,85 94,96! 57,96! 56.6,80 58,66'),
      body,
    );
    piece('shadow of the ear', 'slate', spline('30,40! 62,24! 64.6,35 59,46 55,56 48,61 41,56 34,55!'), body);
    piece('toenails', 'cream', unite(scallops('48.6,94 56.6,94', 3, 2.6), scallops('90.6,93 98.6,93', 3, 2.6)), body);
    piece(
      'knee wrinkle',
      'slate',
      unite(stroke('48,77,0 52,78.4,1.1 57,77.6,1'), stroke('49,81,0 52,82,1.1 57,81.4,1')),
    );
    piece('far tusk', 'sand', stroke('22,42,3.6 13,45,3 5,44,2 1,41,0.3'));
    const head = piece(
      'head and trunk',
      'grey',
      weld(
        unite(
          spline('44,20 35,15.6 26,18 21,26 18,35 21,44 28,47! 25,52! 33,52 42,46'),
          stroke('26,33,17 15,36,11.4 6,31,8.4 3.6,21,6.6 7,11,5.2 6,4,4.2 2,0,4.4'),
        ),
        1.2,
      ),
    );
    piece(
      'forehead light',
      'silver',
      spline('42,20! 33,20 27,23 23,31 16,35 8.4,31 5.6,22 8.6,11 7.4,3 2,-2! 14,-2! 38,10'),
      head,
    );
    piece('jaw shadow', 'slate', spline('-1,24! 4,33 13,39 24,39 32,43 38,38 38,24! 48,40 40,56 20,56 0,42'), head);
    piece(
      'trunk wrinkle',
      'slate',
      unite(
        leaf(-1, 20, 8, 7, 1.3),
        leaf(0, 27, -14, 7.6, 1.4),
        leaf(3.4, 34, -42, 8, 1.4),
        leaf(10, 40, -68, 8.6, 1.4),
      ),
      head,
    );
    piece('near tusk', 'parch', stroke('26,42,4.4 19,49,3.8 10,52,2.6 3,50,0.3'));
    piece('lip', 'grey', spline('20.6,42! 24,37 30,38 29.6,43 26,47! 23,45'));
    const ear = piece('ear', 'mist', spline('37,24 43,15.6 53,12.6 62,17 64,27 61,37 56,44 53,53 48,57 43,49 38,40'));
    piece('inner ear', 'lilac', spline('39,28 45,19.6 53,17 59,20 60,28 57,36 52,43 48,51 44,45 40,38'));
    piece(
      'ear folds',
      'slate',
      spline(
        '37,24! 39,27! 44.5,23 51,21! 45.8,24.2 42,29! 48.1,28.5 54,30! 47.7,31 42,34! 45.9,39 48,45! 43.5,41.2 38,39!',
      ),
      ear,
    );
    piece('eye', 'black', spline('26.6,30.6! 28.6,28.2 32,29.6! 29.6,31.6'));
    piece('eye glint', 'white', circle(28.8, 29.4, 0.45));
  },
});
