import { defineMotif, polygon, soften, spline, tufts, unite } from '../../src/kit';

export default defineMotif({
  title: 'Boulder',
  tags: ['rock', 'stone', 'granite', 'shore', 'landscape', 'gray'],
  sizeIn: 7,
  scenery: ['grass'],
  draw(piece) {
    const rock = piece(
      'rock',
      'char',
      soften(polygon('3,46 5,29 15,14 33,3 55,0 71,7 80,19 92,24 99,38 98,46 70,49 30,49'), 3),
    );
    piece('side face', 'slate', polygon('54,-2 76,4 81,21 76,39 58,45 50,20'), rock);
    piece('shoulder', 'grey', polygon('82,19 96,22 99,34 89,31 79,36'), rock);
    piece('lit face', 'grey', polygon('0,40 4,10 56,0 61,15 56,28 59,43 44,42 41,31 43,22 36,31 37,43 18,42'), rock);
    piece('top face', 'silver', polygon('5,27 12,8 36,-3 58,-3 69,6 60,16 44,19 33,16 22,25 17,22'), rock);
    const stone = piece('small stone', 'slate', soften(polygon('0,51 3,41 13,35 24,38 30,49 18,52'), 2));
    piece('small stone top', 'silver', polygon('0,44 8,32 26,36 18,43'), stone);
    piece(
      'grass',
      'moss',
      unite(spline('58,51! 72,47 90,46 102,50! 82,52'), tufts('72,50 92,49', 6, -128, -58, 15, 3.6, 1)),
    );
  },
});
