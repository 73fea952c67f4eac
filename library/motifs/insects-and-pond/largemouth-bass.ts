import {
  along,
  circle,
  defineMotif,
  leaf,
  limb,
  mix,
  place,
  polygon,
  spline,
  stroke,
  tufts,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Largemouth Bass',
  tags: ['fish', 'fishing', 'black bass', 'lake', 'angler', 'freshwater', 'leaping', 'cabin'],
  sizeIn: 18,
  draw(piece) {
    const tail = piece('tail', 'olive', spline('76,64! 86,62! 92,73 97,86! 89,86 82,85! 75,90 66,90! 71,77'));
    piece('tail rays', 'forest', tufts('80,65 82,65', 4, 114, 58, 24, 2.4), tail);
    piece(
      'spiny dorsal fin',
      'olive',
      spline('44,14! 48,4! 51,8! 56,3! 57,9! 63,6! 63,12! 69,11! 67,17! 72,18! 68,26!'),
    );
    const dorsal = piece('soft dorsal fin', 'olive', spline('68,24! 78,18 88,23 93,34 91,43 83,46!'));
    piece('dorsal rays', 'forest', tufts('73,30 77,35', 4, -62, 16, 19, 2.6), dorsal);
    piece(
      'lower fin',
      'olive',
      unite(spline('62,50! 58,60 61,69 68,67 73,60!'), spline('38,49! 37,58 42,66! 47,58 46,49!')),
    );
    piece('open mouth', 'wine', spline('5,13! 26,18! 26,36! 7,39! 10,27'));
    piece('tongue', 'coral', spline('8,37! 12,31 21,28! 20,37!'));
    const body = piece(
      'body',
      'moss',
      spline(
        '3,12! 12,9.6 24,8 38,9 54,14 69,23 80,37 85,52 87,67! 81,69 75,69! 71,59 62,54 48,53 34,51 22,47 12,43 4,41! 4,38! 14,35.6 21,28! 14,18',
      ),
    );
    piece('flank', 'lime', spline('20,28! 40,25 58,31 72,43 80,68! 60,70! 0,52! 0,36!'), body);
    piece('belly', 'parch', spline('2,41! 18,40 34,42 50,44 64,49 73,57 77,70! 40,66! 2,54!'), body);
    piece(
      'back',
      'pine',
      unite(
        stroke('6,10,2 24,8,7 38,9,9 54,14,10 69,23,10 80,37,8 85,52,5 87,67,2'),
        tufts('44,12 60,19 74,30 82,46', 7, 95, 160, 9, 4.4),
      ),
      body,
    );
    piece(
      'side stripe',
      'forest',
      unite(
        stroke('42,27,2 57,32 71,44 80,65,1.6'),
        ...along('45,28 57,32 71,44 80,64', 8).map(({ x, y, degrees, t }) =>
          place(polygon('-3.8,0 -1,-4.4 1,-2 2,-3 3.8,0 1,4.4 -1,2 -2,3'), {
            x,
            y,
            turn: degrees,
            scale: mix(1.05, 0.65, t),
          }),
        ),
      ),
    );
    piece('gill', 'forest', stroke('35,15,0 41,25,2.2 39,37,2.2 28,46,0'));
    piece('cheek stripe', 'olive', unite(leaf(26, 22, 12, 13, 3), leaf(26, 22, 48, 15, 3)));
    piece('lips', 'lime', unite(limb('3.6,12.4,2.8 13,17.4,3.4 23,30,5.4'), limb('22,30,3 14,37,3 4,39.4,3')));
    piece('jaw line', 'forest', stroke('15,16,0 24,25,1.4 26.4,32,1.4 20,36,0'));
    piece('side fin', 'olive', spline('40,38! 49,37 57,43 54,47 47,46'));
    piece('eye', 'gold', circle(24, 16, 3.3));
    piece('pupil', 'pine', circle(23.7, 16, 2));
  },
});
