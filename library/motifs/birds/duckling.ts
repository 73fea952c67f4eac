import {
  circle,
  defineMotif,
  ellipse,
  grow,
  leaf,
  limb,
  move,
  spline,
  stroke,
  tufts,
  unite,
  weld,
} from '../../src/kit';

// Waddling through a puddle: known by its flat bill, stub of a wing and big webbed feet.
export default defineMotif({
  title: 'Duckling',
  tags: ['duck', 'baby', 'spring', 'easter', 'nursery', 'pond', 'puddle', 'yellow', 'farm'],
  sizeIn: 10,
  pack: '2027-03',
  draw(piece) {
    piece('puddle', 'aqua', weld(unite(ellipse(52, 93, 32, 6), ellipse(30, 96, 20, 4.4), ellipse(72, 97, 18, 4)), 1));
    piece(
      'far foot',
      'rust',
      unite(limb('44,72,4 38,81,3 31,83,3'), spline('33,85! 23,87 16,85! 19,81! 17,77! 22,76! 23,71.6! 29,77 33,81!')),
    );
    piece(
      'near foot',
      'orange',
      unite(limb('58,74,4.4 60,83,3.2 57,91,3'), spline('59,89! 59,94 52,98! 49,95! 42,96! 43,92.6! 38,90! 49,88.6')),
    );
    const body = piece(
      'body',
      'gold',
      spline(
        '23,22 28,11 37,7! 37,2! 41,6! 45,2.6! 45,8! 53,14 55,26 50,38! 60,42 74,43 84,39 91,33! 91,40! 95,39! 92,48 88,62 76,74 62,79 45,77 32,69 27,56 32,42! 26,35',
      ),
    );
    piece(
      'breast down',
      'yellow',
      unite(spline('26,44 44,38 56,46 54,62 40,66 26,60'), tufts('36,64 48,63 54,56', 5, 42, 14, 14, 6)),
      grow(body, -0.8),
    );
    piece(
      'back down',
      'tan',
      unite(stroke('50,38,4 64,44,8 80,43,9 94,35,8'), tufts('62,44 74,46 86,44', 4, 36, 10, 11, 4.6)),
      body,
    );
    piece(
      'face',
      'yellow',
      unite(spline('22,22 28,10 42,8 50,18 46,32 34,37 25,33'), tufts('45,18 45,26 40,32', 4, 30, 66, 8, 4.4)),
      grow(body, -0.8),
    );
    const wing = spline('48,52 56,47 68,48 81,46! 77,52! 81,54! 74,58! 76,61! 64,65 53,62');
    piece('wing shadow', 'orange', move(wing, 0.6, 2.4));
    piece('wing', 'yellow', wing);
    piece('wing feather', 'gold', unite(leaf(58, 53, -2, 15, 2.6, 1), leaf(56, 58, 4, 14, 2.6, 1)));
    piece('lower bill', 'rust', spline('28,30! 25,35 17,36 11,34! 18,31'));
    piece('bill', 'orange', spline('23.6,22.6! 27,26 29,31! 20,32 10,32 6,29 9,26.6 17,26'));
    piece('nostril', 'brown', ellipse(20.6, 27.4, 1.4, 0.75, -20));
    piece('eye stripe', 'gold', leaf(30, 21, 6, 15, 5, -1));
    piece('eye', 'black', ellipse(35, 20.6, 2.8, 3.1));
    piece('eye glint', 'white', circle(34.2, 19.5, 0.95));
  },
});
