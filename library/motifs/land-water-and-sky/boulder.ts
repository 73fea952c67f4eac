import { defineMotif, polygon, rectangle, rim, scallops, soften, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Boulder',
  tags: ['rock', 'stone', 'granite', 'shore', 'landscape', 'gray'],
  sizeIn: 7,
  draw(piece) {
    const rock = piece(
      'rock',
      'char',
      soften(spline('2,44! 2,31 11,15! 22,8 35,3! 54,3 68,7! 80,16 91,22! 97,33 99,45! 76,48 46,49 18,47.6'), 4),
    );
    piece('side face', 'slate', spline('50,0! 80,4! 94,25! 84,31 80,39! 60,39!'), rock);
    piece('lit face', 'grey', spline('-4,36! 0,0! 70,0! 66,12 69,26! 63,42! 40,43 18,41'), rock);
    piece('top face', 'silver', spline('3,23! 14,0! 70,0! 66,10! 54,16 38,18! 24,23'), rock);
    piece(
      'crack',
      'char',
      unite(stroke('41,13,0 36,24,2.4! 41,32,2.8! 37,46,3.6'), stroke('41,32,2.4 48,34,2! 54,31,0')),
    );
    const stone = piece('small stone', 'slate', soften(polygon('6,51 8,41 17,36 27,39 32,50 20,52'), 2.6));
    piece('small stone top', 'silver', rim(stone, 2, 5));
    piece('moss', 'moss', unite(scallops('58,49 72,47 86,45 98,44', 8, 4, 0.3, 3), rectangle(62, 46, 40, 6)), rock);
  },
});
