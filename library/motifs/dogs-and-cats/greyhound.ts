import { circle, defineMotif, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Greyhound',
  tags: ['dog', 'whippet', 'sighthound', 'lurcher', 'italian greyhound', 'racing', 'pet'],
  sizeIn: 16,
  draw(piece) {
    piece(
      'far leg',
      'char',
      unite(
        spline('31,46! 39,48! 34,58 25,65! 27,72 29,76 26.6,78 23.6,74 20,64! 28,55'),
        spline('66,42! 78,44! 74,56 73,64 77,73! 75,82 74.6,88 68,88 68,85.6 71,84 72,75 65,65 63,55'),
      ),
    );
    const body = piece(
      'body',
      'grey',
      weld(
        unite(
          spline(
            '28,7 20,7 15,10 4,13 3.6,16 8,17.6 18,19 23,21! 26,31 26,42 30,52 35,57! 36.6,70 36.6,84 33,87.6 34,90 40,89.6 40.6,82 41,70 43,60! 51,58 60,49 67,46! 71,56 78,65 86,73 87,85 84.6,88 85.6,90 91,89.6 91,81 90.6,71! 85,62 84,50 81,39 72,33 60,32.6 47,34 40,29 35,18',
          ),
          stroke('79,38,4 88,48,3 93,59,2.4 99,63,2 103,58,0.8'),
        ),
        1,
      ),
    );
    piece('chest', 'silver', spline('21,19! 25,22 29,32 31,43 35,52 35,58! 20,54!'), body);
    piece('flank highlight', 'silver', spline('45,38! 59,35.6 71,36 78,41 80,54! 74,44 67,41 58,44 48,52! 49,44'));
    piece('collar', 'red', spline('24.6,27! 36.6,22! 39.6,28.6! 26,33.6!'));
    piece('ear', 'char', spline('26,8! 32,6 38,9 41,15! 35,14 30,13.6'));
    piece('nose', 'black', spline('2.6,13.4 6,12.2 7.4,14 5.6,16.6 3,16'));
    piece('eye', 'black', spline('16.6,12.8! 18.6,10.2 21.6,10 23.4,12! 20.4,14'));
    piece('eye glint', 'silver', circle(19.6, 11.5, 0.7));
  },
});
