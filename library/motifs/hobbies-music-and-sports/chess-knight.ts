import {
  defineMotif,
  ellipse,
  feathers,
  grow,
  leaf,
  limb,
  mirror,
  spline,
  stroke,
  subtract,
  unite,
} from '../../src/kit';

// A carved horse's head with an arched neck, on a turned base.
export default defineMotif({
  title: 'Chess Knight',
  tags: ['chess', 'game', 'horse', 'board game', 'chess piece', 'strategy'],
  sizeIn: 12,
  draw(piece) {
    piece(
      'mane',
      'gold',
      unite(stroke('42,12,6 60,22,8 68,46,8 64,74,6'), feathers('42,15 56,21 65,36 66,54 62,70', 10, -78, 24, 14, 8.6)),
    );
    const horse = spline(
      '27,78! 26,68 32,56 40,47 41,40! 34,42 27,43 22,49 17,49.6! 20,44! 14,47 9,44 9,38 18,27 24,17 31,12! 30,1! 36,5 40,10! 52,14 63,26 68,44 66,62 66,78!',
    );
    piece('eye and nostril', 'gold', limb('14.6,39,6 29,23,9'), grow(horse, -0.6));
    piece('horse', 'indigo', subtract(horse, leaf(32.6, 21.6, 154, 8, 3.8), ellipse(14, 39, 2, 1.4, -50)));
    piece(
      'neck light',
      'blue',
      spline('41,17! 50,23 53,35 49,49 40,61 36,76! 31,76! 31,67 37,56 44,47 45,37! 38,38.6 31,36! 40,33 44,26'),
    );
    piece('neck shine', 'sky', stroke('48,28,0 48,42,2.6 40,56,2.6 34,69,0'));
    const base = piece(
      'base',
      'indigo',
      mirror(spline('46.4,78! 68,78! 68,84 75,90 76,94! 79,96 79,102! 64,105 46.4,106!'), 46.5),
    );
    piece('base light', 'blue', spline('28,85! 40,86.6 52,87! 40,90 37,95! 21,92.6! 24,88.6'), base);
    piece('collar', 'gold', limb('25,77,5 46.5,80,5.4 68,77,5'));
    piece('base ring', 'gold', limb('17,94.6,3 46.5,99 76,94.6'));
  },
});
