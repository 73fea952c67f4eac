import { defineMotif, ellipse, spline } from '../../src/kit';

// Known by its crooked gray wings with black tips, white body and yellow bill.
export default defineMotif({
  title: 'Gliding Gull',
  tags: ['gull', 'seagull', 'flying', 'seabird', 'beach', 'ocean', 'coast', 'white'],
  sizeIn: 12,
  draw(piece) {
    piece('far wing tip', 'black', spline('80,5! 90,.6 101,-1! 96,2.6! 97.6,3.6! 92,6.4! 93,8! 82,12!'));
    const farWing = piece(
      'far wing',
      'grey',
      spline(
        '52,40! 57,26 62,14.6 68,9.6 86,2! 84.4,5.6! 88,6! 85,8.4! 87,10.6! 80,14! 80.6,15.6! 75,18.6! 75.6,20.6! 71,24 68,31 66,40!',
      ),
    );
    piece(
      'far wing shadow',
      'slate',
      spline('48,42! 58,12 79,3! 76,8 71,12! 73.6,12.4! 67,18! 69.4,18.6! 64.6,25! 66.6,25.6! 61,42!'),
      farWing,
    );
    piece('bill', 'yellow', spline('78,37! 85,38 88.6,39.4 89.4,42.4! 87,41.6 84.6,42 77,41!'));
    const body = piece(
      'body',
      'white',
      spline(
        '81,37.2! 79.6,41.4! 74,44.6 67,50.6 56,53.6 44,52.6 35,51.6 23,55! 20.4,50.6 20,45.6! 33,45 44,40.6 57,37.4 65,36 70,32.6 76.6,32.8',
      ),
    );
    piece(
      'belly shadow',
      'mist',
      spline('18,52! 33,48.6 43,48.4! 40,46! 50,47.6 57,48.4! 54.6,46! 65,46.6 77,42! 70,57 20,58!'),
      body,
    );
    piece('near wing tip', 'black', spline('22,8.4! 10,9.6 -2,14! 5,14.8! 3,17! 10.6,16.8! 9.6,19.4! 22,19!'));
    piece(
      'trailing edge',
      'white',
      spline(
        '17,16! 17.6,20.4 23,20.6! 24,23.6 28.4,23.6! 28.6,27 33,28.4! 32.6,32 36.6,34! 36,37.6 39.6,39.6! 40,44! 52,40! 38,14!',
      ),
    );
    const nearWing = piece(
      'near wing',
      'slate',
      spline(
        '15,8.8! 29,8.2 40,8.6 46.6,12.6 53,25 62,38 56,42.6 42,43! 43.6,39.6! 38.6,36.4! 40.6,34! 35,30.6! 36.6,28! 31,25.6! 32,23! 26,21.4! 26.6,19.4! 16,18! 19.6,15.8! 14,14.2! 19,12!',
      ),
    );
    piece(
      'wing feathers',
      'mist',
      spline(
        '20,6! 23,10.6! 29,12! 25,14.4! 34,16! 31,19! 39,21.4! 36.4,24.6! 43,27.4! 41,30.6! 47,33! 45,36.6! 51,38! 50,40.6! 64,42! 50,6!',
      ),
      nearWing,
    );
    piece(
      'wing light',
      'silver',
      spline('28,7! 35,11 41,14.6! 38.6,15.6! 45.6,21.4! 43.6,22.4! 50.6,29! 48.6,30! 55,36 64,41! 52,6!'),
      nearWing,
    );
    piece('eye', 'black', ellipse(75.4, 36.4, 1.3, 1, 12));
  },
});
