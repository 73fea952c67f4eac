import { defineMotif, ellipse, spline, stroke, unite } from '../../src/kit';

// Known by its crooked gray wings with black tips, white body and yellow bill.
export default defineMotif({
  title: 'Gliding Gull',
  tags: ['easy', 'gull', 'seagull', 'flying', 'seabird', 'beach', 'ocean', 'coast', 'white'],
  sizeIn: 12,
  draw(piece) {
    // The far wing runs on under the body to shade the belly, and one strip joins both wing tips.
    piece(
      'wing tips',
      'black',
      unite(
        spline('24,9.6! 11,11.6 -2,18! 6,17.6! 4,20.4! 12,19! 11,22! 24,19!'),
        stroke('22,14,2 38,14,2 52,40,2! 66,17,2 84,8,2'),
        spline('82,4.4! 91,.4 101,-1! 96,3! 98,4.4! 92,7! 93,9! 84,12!'),
      ),
    );
    piece(
      'far wing',
      'grey',
      unite(
        spline('50,38! 55,24 62,12.6 72,7.6 87,1.8! 85.6,6! 89,6.4! 85.6,9! 88,11.2! 78,16 72,21 68.6,29 64,40!'),
        spline('22,50! 46,42 62,37 77,41! 67,49.4 55,53.4 40,52.8'),
      ),
    );
    piece('bill', 'yellow', spline('77,37.2! 84,38.2 87.2,39.4 88,41.8! 85.6,41.2 83,41.4 76,40.4!'));
    piece(
      'body',
      'white',
      unite(
        spline(
          '79.6,37! 78.6,41! 73,43.6 66,48.6 55,51.6 42,51 30,50 17,51.6! 18.6,49.6! 15,48.6! 18,47.2! 16,45! 30,44 42,40 56,37.4 64,35.6 69,32.4 75,32.6',
        ),
        spline('18,20.6! 27,21.6 33,26 36.4,35 38,44! 52,40! 38,14! 22,14!'),
      ),
    );
    piece(
      'near wing',
      'mist',
      spline(
        '16,10! 30,8.4 41,8.6 47,13 54,26 61,38 56,43 47,44 39.6,42.6! 41.6,40! 38,36.6! 39.6,34.4! 36,30.6! 37,28.4! 32.6,24! 33,22! 26,20 17,20.6! 20.4,17.4! 15,16.4! 19.6,13.4!',
      ),
    );
    piece('eye', 'black', ellipse(74, 36.2, 1.2, 1));
  },
});
