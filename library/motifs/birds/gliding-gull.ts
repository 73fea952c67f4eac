import { circle, defineMotif, limb, spline, unite } from '../../src/kit';

// Known by its crooked gray wings with black tips, white body and yellow bill.
export default defineMotif({
  title: 'Gliding Gull',
  tags: ['easy', 'gull', 'seagull', 'flying', 'seabird', 'beach', 'ocean', 'coast', 'white'],
  sizeIn: 12,
  draw(piece) {
    const tips = unite(
      spline('24,15! 12,15.4 -2,20! 6,20.6! 4,22.6! 12,22! 11,24.4! 24,23!'),
      spline('80,10! 91,5.6 104,4! 97,8! 99,9! 92,12! 93,14! 82,18!'),
    );
    // One strip under the wings joins both tips into a single piece.
    piece('wing tips', 'black', unite(tips, limb('22,19,2.4 37,21! 52,42! 67,22! 83,13')));
    piece('bill', 'gold', spline('78,45! 84,45.8 87.6,47.6 87.4,50.2! 85,49.2 78,49!'));
    piece(
      'far wing and body shadow',
      'grey',
      unite(
        spline(
          '47,44! 55,29 65,17.6! 75,12 87,7! 84,11! 88,11! 84,14.6! 86,16.4! 76,23 71,30! 72,31.6! 68,35! 68.6,37! 62,45!',
        ),
        spline(
          '79,46! 74,42 62,43 50,43 37,48.4 18,51! 21,54! 19,56! 24,58! 24,61.4! 39,57.6 53,59.4 66,56 74,51.4 79.4,49!',
        ),
      ),
    );
    piece(
      'body',
      'white',
      spline(
        '79.8,45! 76,40.6 69,39.8 62,42 50,42 37,48 18,51! 28,53.6! 23,58! 40,54.6! 38,56! 53,57.4 65,54.6 73,50.8 79.6,48.8!',
      ),
    );
    piece(
      'near wing',
      'slate',
      spline(
        '58,45 54,34 46,22 39,14.6! 28,13.6 15,14.8! 20,17.4! 15,19! 21,21! 18,24! 27,25 32,29! 31,31.6! 35,34! 34,37! 38,39! 37.6,42.6! 41,44! 36,48.4! 50,49',
      ),
    );
    piece('eye', 'black', circle(74, 44.6, 1.15));
  },
});
