import { defineMotif, ellipse, polygon, rectangle, spline, tufts, unite } from '../../src/kit';

export default defineMotif({
  title: 'Rock Ledge',
  tags: ['perch', 'bank', 'cliff', 'ledge', 'outcrop', 'crag', 'overlook', 'stone', 'mountain'],
  sizeIn: 16,
  scenery: ['grass', 'crevice grass'],
  draw(piece) {
    const rock = piece(
      'cliff',
      'char',
      polygon('0,6 30,4 62,6 90,6 100,10 96,18 84,23 78,31 66,35 62,45 53,50 55,58 50,66 0,66'),
    );
    piece('lowest layer', 'slate', polygon('0,48 22,50 47,47 44,55 47,66 29,66 27,56 24,66 0,66'), rock);
    piece('middle layer', 'slate', polygon('0,28 40,30 72,26 68,31 58,34 55,42 42,45 40,36 37,45 20,47 0,45'), rock);
    piece('lit face', 'grey', polygon('0,28 30,29.6 25,37 19,46.9 0,45'), rock);
    piece('upper layer', 'grey', polygon('0,9 100,9 93,17 79,22 68,23 66,16 63,24 41,27 31,26 33,18 27,26 0,25'), rock);
    piece(
      'ledge top',
      'silver',
      polygon('0,7 30,5 62,7 89.6,7 98,10.3 86,13.6 70,13 55,16.6 38,15 20,17.6 0,15'),
      rock,
    );
    piece(
      'grass',
      'moss',
      unite(spline('0,4! 16,3.6 30,6! 20,9 12,13 0,14!'), tufts('3,7 18,6.6', 6, -98, -55, 11, 2.8, -0.8, 3)),
      rectangle(0, -20, 100, 60),
    );
    piece(
      'crevice grass',
      'moss',
      unite(ellipse(53, 51, 4, 1.6), tufts('51,51.6 55,51.6', 4, -105, -15, 10, 2.4, -0.8, 6)),
    );
  },
});
