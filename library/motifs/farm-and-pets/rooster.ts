import {
  circle,
  defineMotif,
  ellipse,
  feathers,
  move,
  petal,
  spline,
  stroke,
  tufts,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Rooster',
  tags: ['chicken', 'cockerel', 'cock', 'poultry', 'farm', 'barnyard', 'country', 'kitchen', 'sunrise', 'farmhouse'],
  sizeIn: 18,
  draw(piece) {
    piece(
      'long tail feathers',
      'indigo',
      unite(
        ...[
          '60,50,8 64,26,7 76,11,6 90,10,4 99,19,0',
          '62,52,8 74,33,7 88,30,6 97,41,4 98,56,0',
          '62,56,8 76,48,7 86,54,5 88,72,0',
        ].map(stroke),
      ),
    );
    piece(
      'sickle feathers',
      'teal',
      unite(
        ...[
          '60,52,8 69,30,6.4 82,20,6 95,25,4 102,39,0',
          '62,54,8 76,41,6.4 87,42,5.6 93,53,3.6 93,66,0',
          '62,58,8 74,55,6 80,62,4 80,75,0',
        ].map(stroke),
      ),
    );
    piece(
      'short tail feathers',
      'sea',
      unite(...['58,50,6 61,34,4 69,22,0', '60,52,6 70,39,4 82,35,0', '60,55,6 72,49,4 83,52,0'].map(stroke)),
    );
    const foot = (x: number, y: number): Region =>
      move(
        unite(
          ...[
            '2,-17,3.2 0,0,2.6',
            '0,0,2.4 -5,0,1.8 -10,1,0.4',
            '0,0,2.4 -3,2.6,1.8 -7,4.6,0.4',
            '0,0,2.2 5,1.6,0.4',
            '1,-6,2 5.4,-6.6,0.3',
          ].map(stroke),
        ),
        x,
        y,
      );
    piece('far leg', 'gold', foot(36, 92));
    piece('near leg', 'yellow', foot(50, 95));
    const body = piece(
      'body',
      'indigo',
      spline('18,34 34,32 46,42 62,43 69,54 65,66 57,74 53,82! 49,81! 45,74! 40,79! 36,78! 32,71 20,62 14,48'),
    );
    piece(
      'breast feathers',
      'teal',
      unite(stroke('12,42,8 30,48,12'), feathers('16,46 23,51 31,53', 4, 84, 56, 14, 6.4)),
      body,
    );
    piece('flight feathers', 'rust', feathers('40,58 44,54 46,50', 4, 32, 20, [21, 24], 6));
    piece('wing bar', 'blue', feathers('32,53 38,51 42,46', 4, 48, 22, 17, 6.4));
    piece(
      'saddle feathers',
      'orange',
      unite(stroke('40,40,5 52,44,7 62,44,5'), tufts('48,44 56,44 63,44', 5, 58, 58, 17, 4.6, -1.6)),
    );
    piece('shoulder', 'wine', spline('29,44 38,39 48,44 52,52! 47,51! 47,56! 42,54! 40,59! 32,54'));
    piece(
      'hackles',
      'orange',
      unite(
        spline('18,16 28,13 35,22 39,35 30,41 16,38 16,28'),
        tufts('16,34 24,39 32,37 37,31', 7, 100, 46, 14, 5, -0.6),
      ),
    );
    piece(
      'upper hackles',
      'yellow',
      unite(spline('17,14 26,11 32,17 34,26 20,28'), tufts('20,25 27,27 32,22', 5, 100, 62, 13, 4.2, -0.6, 3)),
    );
    piece('beak', 'gold', spline('16,14! 11,15 7,18.6! 16,19.6!'));
    piece(
      'comb',
      'scarlet',
      spline(
        '13,14! 11,10 12,6! 15,8! 15,4 17,1! 19.6,6! 21.6,2 25,0! 25.4,6! 29,3.4 33,3.4! 31,8! 35,9 37,13! 31,15 24,13!',
      ),
    );
    piece(
      'face and wattles',
      'red',
      unite(spline('14.6,13 21,12 25,16 23,21 16,21'), petal(16, 19, 100, 12, 6), petal(19, 19, 82, 11, 5.6)),
    );
    piece('earlobe', 'white', ellipse(24.4, 20, 1.4, 2));
    piece('eye', 'yellow', circle(19.4, 15.6, 1.8));
    piece('pupil', 'black', circle(19.2, 15.6, 1.1));
  },
});
