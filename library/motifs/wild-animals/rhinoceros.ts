import { circle, defineMotif, ellipse, leaf, rim, scallops, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Rhinoceros',
  tags: ['rhino', 'horn', 'safari', 'africa', 'savanna', 'zoo', 'endangered', 'gray'],
  sizeIn: 18,
  draw(piece) {
    piece(
      'far leg',
      'char',
      unite(
        spline('36,46 50,50 43,59 38,66 37.6,71! 27,71! 30,65 33,56'),
        spline('72,46 86,48 83,59 80,65 80.6,71! 70,71! 72.6,65 73,57'),
      ),
    );
    piece('tail', 'steel', unite(stroke('97,24,2.8 102,32,1.8 103,42,1.4'), leaf(103, 40, 88, 9, 3.2)));
    const body = piece(
      'body',
      'grey',
      spline(
        '26,22 36,14 46,11.6 57,15 69,15.6 82,12 93,16.6 99,28 99,42 97.6,51 100,59 99.4,66 100,73! 87,73! 88.6,66 86,59 81,54! 71,58 59,56! 57.4,62 56.6,67 58,74! 44.4,74! 45.6,67 44,60 41,53 34,49 26,44',
      ),
    );
    piece(
      'sunlit back',
      'silver',
      spline('28,14! 60,6 98,12! 95.6,27 93,42! 89,29 81,22 70,24 59,24! 54,22 51,34! 47,21 41,18 32,22!'),
      body,
    );
    piece(
      'belly shadow',
      'steel',
      spline(
        '58,24! 62,36 61.6,46! 70,48 76,43 78.6,31! 83,45 89,54 93,64 92,75! 54,75! 53.6,62 53.6,53! 46,50! 54,47 58,38',
      ),
      body,
    );
    piece('neck folds', 'steel', spline('28,22! 35,19! 38,29 37,39! 41,33 42,24! 44,38 42,48! 46,56! 24,50!'), body);
    piece('toenails', 'cream', unite(scallops('46.6,74 53,74', 3, 2.1), scallops('89.2,73 95.4,73', 3, 2.1)), body);
    piece('far ear', 'steel', leaf(26, 23, -112, 14, 6));
    const horn = piece('long horn', 'cream', spline('4,46! -2,37 -4,26 -2,16! 1,27 6,35 13,39!'));
    piece('horn shadow', 'tan', rim(horn, 2, -0.6));
    piece('short horn', 'sand', spline('11,38! 10,31 11,24! 14,30 20,33!'));
    const head = piece(
      'head',
      'grey',
      spline('2,45 7,40 14,35 20,29 24,21 30,20 34,27 35,38 30,47 20,51 12,55 4,55 1,51'),
    );
    piece('brow light', 'silver', spline('0,47! 9,43 17,37.6 23,33 28,25 33,23! 26,16 8,34'), head);
    piece('jaw shadow', 'steel', spline('1,51.6! 8,51 14,48! 13,50! 22,47 30,41 34,30! 38,42 24,56 8,59'), head);
    piece('near ear', 'grey', leaf(30, 25, -66, 17, 7.4));
    piece('inner ear', 'steel', leaf(31, 22.6, -66, 12, 3.6));
    piece('nostril', 'black', ellipse(5.6, 47, 1.9, 1, -40));
    piece('eye wrinkle', 'char', stroke('18,42.6,0 22,42.6,1.2 25,39,0'));
    piece('eye', 'black', spline('18.6,40.4! 20,38 23,38.4! 21.6,40.6'));
    piece('eye glint', 'white', circle(20.4, 39, 0.48));
  },
});
