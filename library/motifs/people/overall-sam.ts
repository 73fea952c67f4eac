import { defineMotif, grow, spline, stroke, subtract, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Overall Sam',
  tags: ['boy', 'overall bill', 'farmer', 'straw hat', 'traditional', 'vintage', 'child', 'suspender sam', 'grandson'],
  sizeIn: 12,
  draw(piece) {
    piece(
      'boot',
      'bark',
      unite(
        spline('34,87! 33,92 26,94 24,98 27,100! 46,100! 46,87!'),
        spline('55,87! 56,100! 75,98.6! 78,96 75,92.4 68,91.6 66,86!'),
      ),
    );
    piece(
      'shirt',
      'red',
      subtract(
        spline('43,28! 33,33 24,43 19,51 24,59 34,66! 66,66! 76,58 81,50 76,42 67,32 57,28!'),
        spline('35,46! 30,51.4! 35,57!'),
        spline('65,45! 70,50.4! 65,56!'),
      ),
    );
    const overalls = piece(
      'overalls',
      'blue',
      weld(
        unite(
          spline(
            '35,54! 42,51 44,45! 56,45! 58,51 65,53.4! 70,64 71,76 69,85! 71,85! 71,90.6! 53,92! 52.4,86 50.4,75! 48.4,86 48,92! 30,91.4! 30,86! 32,86! 29.6,76 30.6,64',
          ),
          stroke('38,30.6,4.6 46,39,4.4 55,49,4.4'),
          stroke('62,30,4.6 54,39,4.4 45,49,4.4'),
        ),
        0.6,
      ),
    );
    piece(
      'seat shade and cuffs',
      'indigo',
      unite(
        spline('65,53! 65,66 65,77 61,86! 76,86! 76,53!'),
        stroke('51,89,6.4 73,87.6,6.4'),
        stroke('28,89,6 50,89.6,6'),
        spline('50,63! 48,73 43,87! 55.6,87! 53,74'),
      ),
      overalls,
    );
    piece('bandanna', 'red', spline('37,66! 33,62 32,57! 38,58.6! 42,55! 44.6,60 43.6,66!'));
    piece('patch pocket', 'gold', spline('34.6,63.4! 45.4,63! 45,71! 40.4,74! 35.4,71.6!'));
    const brim = piece(
      'brim shadow',
      'bark',
      spline('16,28! 25,20 37,14 60,11 73,13 85,17! 77,26 63,32 46,34.4 29,33'),
    );
    const crown = spline('34,22! 34,11 39,3 48,.6 57,2 63,9 65,19! 51,24');
    piece(
      'straw hat',
      'gold',
      unite(crown, subtract(grow(brim, 0.1), spline('15,28! 30,30 46,31 63,28.6 76,23.6 86,16.6! 80,40! 20,40!'))),
    );
    piece('hatband', 'red', stroke('32,19,5.4 50,21.8,5.4 67,15.6,5.4'), grow(crown, 0.4));
  },
});
