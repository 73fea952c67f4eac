import { defineMotif, spline } from '../../src/kit';

export default defineMotif({
  title: 'Little Pine',
  tags: ['evergreen', 'sapling', 'pine tree', 'woodland', 'christmas', 'winter', 'green'],
  sizeIn: 8,
  draw(piece) {
    piece('trunk', 'bark', spline('46,76! 54,76! 54,90 57,99! 43,99! 46,90'));
    piece(
      'lower boughs',
      'pine',
      spline('50,36! 64,62 86,78! 77,81 69,79! 66,86! 57,82! 50,88! 43,82! 33,86! 31,79! 22,81 13,77! 36,61'),
    );
    piece(
      'middle boughs',
      'green',
      spline('50,16! 61,42 78,56! 70,58.6 63,56! 59,63! 51,58! 42,63! 38,56! 30,58 22,54! 40,40'),
    );
    piece('upper boughs', 'moss', spline('51,8! 58,26 70,37! 64,39 58,37! 51,43! 44,37! 37,38.6 31,35! 43,25'));
    piece('treetop', 'lime', spline('53,0! 55,12 62,22! 55,21! 51,26! 47,21! 39,21! 48,11'));
  },
});
