import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  polygon,
  spline,
  stroke,
  tufts,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'T. Rex',
  tags: ['dinosaur', 'tyrannosaurus', 'trex', 'dino', 'prehistoric', 'cretaceous', 'roar', 'kids', 'grandson'],
  sizeIn: 18,
  draw(piece) {
    const claws = (x: number, y: number): Region =>
      unite(leaf(x + 3, y - 0.4, 168, 7, 2.6, 0.7), leaf(x + 5, y - 2.4, 184, 7, 2.4, 0.7));
    piece('far claws', 'yellow', claws(37, 77.4));
    piece(
      'far leg',
      'forest',
      spline('44,42 58,44 55,54 49,60! 52,68 49,74 49,79! 37,79! 39,75 43.6,73 45,68! 39,60 39,53'),
    );
    piece(
      'far arm',
      'forest',
      unite(
        limb('34,37,4 28,39.6,3 24,37.6,2.4'),
        leaf(24.6, 37.6, 175, 5.6, 2, 0.8),
        leaf(24.6, 37.4, 128, 5.4, 2, 0.8),
      ),
    );
    piece('mouth', 'wine', spline('11,15! 26,13! 25,24! 11,28! 14,22'));
    piece('tongue', 'coral', stroke('22,21,3 16,23,3.4 11.6,22.6,1'));
    piece(
      'upper teeth',
      'white',
      polygon('3.6,15 4.8,20.6 6.4,17.8 8,21.8 9.8,18.2 11.4,21.4 13,18 14.6,20.6 16,17.8 17.6,19.8 19.6,15'),
    );
    piece('lower teeth', 'white', polygon('8,30 7,25 9.8,26.4 10,23.4 12.4,25 13.2,22.2 16,25'));
    const body = piece(
      'body',
      'moss',
      spline(
        '3,17! 1.4,12 4,7.8 12,5.4 16,4! 20,1.2 25,2.2 32,6 39,15 48,22 62,26 74,33 86,36 97,32 105,21! 102,36 90,47 74,52 58,56 44,52 34,42 29,32 25,28.6! 17,31 10,33 7,31.4 6.6,28! 15,24 23,16.4! 17,17.4 10,17.8',
      ),
    );
    piece(
      'belly',
      'lime',
      spline('5,31! 17,28 26,24 31,25 37,36 47,46 62,49 80,46 95,40 105,26! 104,50! 50,64! 8,44!'),
      body,
    );
    piece(
      'back stripes',
      'pine',
      unite(
        stroke('26,1,0 35,8,5 41,16,6 49,22,6 62,26,6 74,33,6 86,36,5 97,32,4 105,21,2'),
        tufts('35,8 42,17 52,23 62,26', 5, 135, 100, 13, 4.6, -1),
        tufts('73,32 85,36 96,32', 4, 105, 65, 8.4, 3.8, -0.6),
      ),
      body,
    );
    piece('jaw shadow', 'forest', stroke('29,12,0 30.4,19,1.8 28,25,2 23,29.6,0'), body);
    piece('near claws', 'yellow', claws(60, 79.4));
    const leg = piece(
      'near leg',
      'olive',
      spline('53,39 60,33 69,36 72,45 69,54 67,59! 76,66 75.6,71 73,76 73,81! 60,81! 62,77 67,75 69,69.6! 58,63 53,52'),
    );
    piece('thigh shadow', 'forest', stroke('64,32,0 72,42,5 68,55,5 66.6,60,3! 76,67,4 73,80,2'), leg);
    piece(
      'near arm',
      'olive',
      weld(
        unite(
          limb('42,36,6 38,44,3.8 31,45,2.8'),
          leaf(31.6, 44.6, 168, 6.4, 2.2, 0.8),
          leaf(31.6, 44.6, 120, 6, 2.2, 0.8),
        ),
        0.3,
      ),
    );
    piece('brow', 'forest', spline('15,8.6! 19,5 24,5.4 27,8! 23,11.4 19,11.4'));
    piece('eye', 'yellow', circle(21, 8.6, 2.1));
    piece('pupil', 'forest', circle(20.7, 8.6, 1.2));
    piece('nostril', 'forest', ellipse(6, 10.6, 1.5, 0.9, -25));
  },
});
