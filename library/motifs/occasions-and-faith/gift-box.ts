import {
  circle,
  defineMotif,
  ellipse,
  grow,
  petal,
  polygon,
  rectangle,
  soften,
  spline,
  subtract,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Gift Box',
  tags: ['gift', 'present', 'birthday', 'christmas', 'bow', 'party', 'wrapped', 'package'],
  sizeIn: 12,
  draw(piece) {
    piece('box', 'teal', soften(polygon('12,42 88,42 86,80 54,96 14,83'), 1));
    piece('lit side', 'aqua', polygon('12.4,53 54,65 54,96 14,83'));
    piece('lid', 'aqua', soften(polygon('8,36 46,24 92,34 92,46 54,60 8,48'), 1));
    piece('lid shade', 'sea', polygon('54,48 92,34 92,46 54,60 8,48 8,36'));
    piece(
      'ribbon',
      'scarlet',
      unite(
        polygon('26,40.4 65,28 74,30 36,43.4 36,55.4 37,90.6 28,87.6 26,52.6'),
        polygon('23,31.4 31,28.6 78,39 78,51 75.6,85.4 67.4,89.4 69,54.6 69,42.4'),
      ),
    );
    const loops = unite(spline('50,33! 43,16 30,6 20,11 20,24 33,32'), spline('50,33! 56,15 69,4 80,9 80,22 67,31'));
    piece('inside of bow', 'wine', unite(grow(loops, -0.8), ellipse(50, 33, 14, 4.6)));
    piece(
      'bow',
      'scarlet',
      subtract(unite(loops, circle(50, 30, 4)), petal(46, 30.6, 203, 25, 8, -1.4), petal(54, 30, -27, 25, 8, 1.4)),
    );
    piece('knot', 'wine', rectangle(44.4, 23.6, 11.2, 12, 4));
    piece('knot light', 'scarlet', rectangle(45.6, 24.4, 8.4, 9.4, 3.6));
  },
});
