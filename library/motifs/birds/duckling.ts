import { circle, defineMotif, ellipse, spline, stroke, unite } from '../../src/kit';

// Waddling through a puddle: known by its flat bill, stub of a wing and big webbed feet.
export default defineMotif({
  title: 'Duckling',
  tags: ['duck', 'baby', 'spring', 'easter', 'nursery', 'pond', 'puddle', 'yellow', 'farm'],
  sizeIn: 10,
  pack: '2027-03',
  scenery: ['ripple', 'puddle'],
  draw(piece) {
    piece('ripple', 'sea', unite(stroke('4,96,0 44,96,8 96,94,0'), stroke('24,101,0 54,100,5 84,100,0')));
    piece('puddle', 'aqua', stroke('10,92.6,0 50,93.6,11 90,92,0'));
    piece(
      'far foot',
      'rust',
      spline('40,76! 45,77! 42.6,85 43,90 38,93 31,95! 30,92.6! 24,92.6! 26,90.4! 23,88! 32,87.6 38,86.6!'),
    );
    piece(
      'near foot',
      'orange',
      spline('56,77! 62,77! 61,85 61.4,92 57,96 51,99.4! 49,96.6! 42,97! 44,94! 40.6,91.6! 50,90.6 56.6,89.4!'),
    );
    const body = piece(
      'body',
      'gold',
      spline(
        '30,36! 48,34! 52,42 62,44.6 74,45 83,42 90,36! 89.6,42! 94,40.6! 91.6,47! 94,47.6! 88,60 80,72! 79.6,70! 72,77 64,80! 63,83! 59,81.6! 55,83.6! 53,81! 40,79 28,72 22,60 24,47',
      ),
    );
    piece('back down', 'yellow', spline('54,38! 96,30! 92,46 82,54! 83,50! 73,51 64,48 56,45'), body);
    piece(
      'breast down',
      'yellow',
      spline(
        '22,41! 31,46 42,47.6 49,53! 45,53! 48,58 48.6,64! 45.6,62! 48,68 53,73! 46,72! 49,77! 38,75.6 26,71 16,58',
      ),
      body,
    );
    piece('wing', 'yellow', spline('51,58 57,53.6 66,55 80,56! 75,60! 77,61.6! 70,65! 71,67! 62,68.6 54,65'));
    const head = piece(
      'head',
      'yellow',
      spline(
        '19,21 23,11 31,5.6! 35,2 41,0! 39.6,3.6! 46,2.6! 44,6.4! 51,12 54.4,22 52.6,32! 54,35! 50,36! 50,41! 45.6,39.6! 43,44! 40,41! 35,43.6! 33.6,40.6! 26,37 20.6,31',
      ),
    );
    piece(
      'crown',
      'gold',
      spline('20,18! 28,11.6 38,11 45,17! 42.6,17! 48,24 48,32! 46,30! 45,38 42,46! 62,40 58,4 26,-4'),
      head,
    );
    piece('lower bill', 'rust', spline('24,29! 26,31.6! 18,35 10,35.4 8.6,33!'));
    piece('bill', 'orange', spline('20,21.6! 23,25.6 26.4,31! 17,32 8,33.4 3.6,31.6 5.6,28.6 13,26.6'));
    piece('nostril', 'brown', ellipse(17, 27, 1.5, 0.8, -25));
    piece('eye', 'black', ellipse(31, 21, 3, 3.1));
    piece('eye glint', 'white', circle(30.1, 20, 0.95));
  },
});
