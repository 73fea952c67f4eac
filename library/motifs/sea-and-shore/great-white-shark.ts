import { circle, defineMotif, grow, intersect, polygon, rim, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Great White Shark',
  tags: ['ocean', 'fish', 'jaws', 'fin', 'teeth', 'predator', 'underwater', 'gray'],
  sizeIn: 18,
  draw(piece) {
    piece('far fin', 'char', spline('27,54! 27,64 32,72! 35,64 38,56!'));
    piece(
      'small fin',
      'steel',
      unite(spline('60,55! 64,61 69,63! 68,58 70,52!'), spline('72,39! 76,35 79,34.6! 79,42!')),
    );
    const body = piece(
      'body',
      'slate',
      spline(
        '0,42 7,37 22,32.6 36,31! 42,20 52,13! 51,23 54,32! 70,37 84,40 91,29 104,19! 100,32 96,43! 98,51 102,60! 92,55 85,47.6 72,52 56,58 38,60 21,58 11,53.6 6,48 1.6,45',
      ),
    );
    piece('back', 'steel', spline('2,40! 18,36.6 36,36 56,39 72,41.6 86,43 94,35 104,19! 80,4 30,6'), body);
    piece('fin gleam', 'mist', stroke('39,31,0 43.6,22,2.2 50,15.6,0'));
    const belly = intersect(
      body,
      spline('-1,43! 10,43.6 21,45.6 30,50 44,50! 48,48.6! 51,50.6! 56,48! 59,49.6! 72,47.4 86,45.6! 80,66 10,66'),
    );
    piece('belly', 'white', belly);
    piece('belly shadow', 'mist', rim(body, 0, -2.4), belly);
    const mouth = piece('mouth', 'wine', spline('6,47.6! 14,47.4 23,50.4! 18,53.6 11.4,54!'));
    piece(
      'upper teeth',
      'white',
      polygon('6,46 22,48 21,50 19,52 17.6,49 15.8,51.4 14.2,48.4 12.4,51 10.8,48.2 9,50.4 7.6,48'),
      grow(mouth, 0.8),
    );
    for (const x of [28, 31.4, 34.8])
      piece('gill slit', 'indigo', stroke(`${x},39.6,0 ${x + 1.2},44,1.3 ${x + 0.4},49,0`));
    const fin = piece('near fin', 'steel', spline('36,52! 41,63 50,72 58,76! 53,65 49,57 49,53! 43,51'));
    piece('near fin highlight', 'slate', rim(fin, 2.8, -0.6));
    piece('eye', 'black', spline('12,40! 16.6,39.6! 15.8,42 13.6,42.2'));
    piece('eye glint', 'white', circle(14.8, 40.7, 0.5));
  },
});
