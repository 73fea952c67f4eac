import { circle, defineMotif, grow, intersect, leaf, polygon, range, rim, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Great White Shark',
  tags: ['ocean', 'fish', 'jaws', 'fin', 'teeth', 'predator', 'underwater', 'gray'],
  sizeIn: 18,
  draw(piece) {
    piece('far fin', 'char', spline('25,42! 26,52 32,60! 33,52 37,44!'));
    piece(
      'lower fin',
      'steel',
      unite(spline('58,43! 62,49 68,51! 66.6,46 68,40!'), spline('74,37! 78,41 81.6,41.6! 80,38.6 80,34!')),
    );
    const body = piece(
      'body',
      'slate',
      spline(
        '0,30! 6,25.4 18,21.4 33,19! 38,10 44,4 51,1! 49.4,9 50,16 53,20.6! 65,24 74,26.6! 78.6,23.6! 79,27.6! 85,27.6 90,20 97,12 104,8! 100,19 95.6,30 97,38 101,48! 93,43 86,35 78,37 64,43 48,47 32,47 18,44.4 10,40.4 8.6,37! 4,34',
      ),
    );
    piece('back', 'steel', spline('1,29! 12,25.6 28,24.6 46,27 66,29 85,31 92,24 104,8! 60,-8 20,8'), body);
    piece('cheek light', 'mist', stroke('2,30,0 11,29.6,4.4 18,31,3.4 23,34,0'), body);
    piece('flank light', 'mist', stroke('37,33,0 50,32.4,2.6 66,32.6,1.8 84,32,0'));
    piece('dorsal fin shadow', 'indigo', spline('51,1! 46,9 45,16 41,20! 48,20 58,23! 56,10'), body);
    piece('tail shadow', 'indigo', spline('104,8! 96,21 92.6,30 94.6,39 101,48! 108,30'), body);
    const belly = piece(
      'belly',
      'white',
      intersect(
        body,
        spline(
          '0,30.6! 8,32 17,33.4 23,37 32,39.4 43,37! 47,38.6! 51,36! 55,38! 60,35.6! 64,37! 73,34.6 85,33.6! 70,50 30,54 4,44',
        ),
      ),
    );
    piece('belly shadow', 'mist', rim(body, 0, -2.4), belly);
    const mouth = piece('mouth', 'black', spline('7,35.4! 13,36 18,37 22.6,39.6! 16,38.8 9,38.6!'), body);
    piece(
      'teeth',
      'white',
      polygon('8,34 18,35 17,36.4 15.8,38 14.6,36.2 13.2,37.8 12,35.8 10.4,37.6 9,35.6'),
      grow(mouth, 0.9),
    );
    piece(
      'gill slit',
      'indigo',
      unite(...range(4).map(slit => leaf(25 + slit * 2.7, 28 + slit * 0.3, 84, 11 - slit * 0.6, 1.2, -1))),
    );
    const fin = piece('near fin', 'steel', spline('35,40! 38,49 46,58 56,63! 51,54 47.6,46 49,41.6! 42,39'));
    piece('fin shadow', 'indigo', rim(fin, -2.8, 0.4));
    piece('eye', 'black', circle(11.6, 29.2, 1.4));
  },
});
