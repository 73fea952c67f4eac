import {
  defineMotif,
  feathers,
  grow,
  leaf,
  limb,
  move,
  place,
  scallops,
  spline,
  stroke,
  tufts,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// Knees bent and arms out, riding ahead of a curling wave.
export default defineMotif({
  title: 'Surfer',
  tags: ['sport', 'surfing', 'surfboard', 'wave', 'beach', 'ocean', 'summer', 'hawaii'],
  sizeIn: 18,
  scenery: ['wave', 'wave face', 'wave streak', 'foam', 'foam shade', 'spray'],
  draw(piece) {
    const wave = piece(
      'wave',
      'deep',
      spline('-42,95! -28,82 -22,58 -17,32 -4,12 14,7 26,15! 17,24! 10,25 7,38 14,58 36,74 70,86 100,95! 60,100 4,101'),
    );
    piece('wave face', 'sea', spline('20,14! 2,17 -9,38 -7,66 14,87 50,95 88,94! 50,70! 10,40!'), wave);
    piece(
      'wave streak',
      'aqua',
      unite(stroke('6,22,0 0,40,4 8,66,5 34,86,0'), stroke('-13,42,0 -14,66,3.4 0,87,3.6 22,96,0')),
      wave,
    );
    const foam = unite(
      scallops('-16,28 -5,11 10,6 22,11', 8, 4.6, 0.25, 3),
      tufts('-4,12 10,8 24,11', 5, 84, 56, 16, 6, -2.6),
    );
    piece('foam shade', 'aqua', grow(move(foam, 0.4, 1), 1.4));
    piece('foam', 'white', foam);
    const riding = (shape: Region): Region => place(shape, { x: 58, y: 82, turn: 9 });
    const board = piece(
      'surfboard',
      'yellow',
      riding(spline('-38,-2! -16,-6.6 14,-7.4 34,-6 47,-4! 34,3.6 10,7 -16,6.4 -38,3!')),
    );
    piece('board stripe', 'scarlet', riding(stroke('-39,.6,2 6,.6,3.4 47,-4,1')), board);
    piece('spray', 'white', feathers('24,82 19,80', 4, -176, -112, 13, 5.4, 1));
    const body = piece(
      'surfer',
      'tan',
      weld(
        unite(
          limb('48,54,8 47,63,6.4 41,69,5.4 35,76,3.4'),
          limb('34.6,77,3.6 40,79,2.4'),
          limb('58,52,9 68,60,7! 68.6,68,6 69,81,3.4'),
          limb('68.6,82,3.6 75.6,83.6,2.4'),
          spline('43,46! 48,36 51,25 58,22 67,25 66,34 59,43 56,50!'),
          limb('53,25.6,6 42,29,4.6 32,36,3'),
          leaf(33, 35.4, 156, 7.6, 3.6),
          limb('65,27,6 75,34,4.6 87,35,3'),
          leaf(86, 35, -6, 8, 3.6),
          limb('61,24,4.8 63,17'),
          spline('59,11 64,6.6 69.6,9 70.4,13 71.6,15.4! 70,16.4! 69,19.6 65,20 60,17'),
        ),
        0.8,
      ),
    );
    piece(
      'skin shade',
      'bark',
      unite(stroke('51,29,0 49,37,4 44,46,4'), stroke('65,63,0 65.6,70,2.6 67.6,80,0')),
      body,
    );
    piece(
      'hair',
      'brown',
      unite(
        spline('70.6,10! 69,5.6 63,4.6 58,8 57.6,14 61,18! 63,13.6 65,13! 66,10'),
        tufts('63,7 60,14', 3, 196, 166, 10, 4.4, 1),
      ),
    );
    const shorts = piece(
      'board shorts',
      'scarlet',
      spline('43,43! 50,45 58,45! 64,50 70,55! 63.6,62! 54,56.6! 51.6,63! 42,61.6! 41,52'),
    );
    piece('shorts trim', 'white', unite(stroke('67.6,52,2 60.6,61'), stroke('41,58.6,2 53,60.4')), shorts);
  },
});
