import { circle, defineMotif, ellipse, spline, stroke, subtract, unite } from '../../src/kit';

export default defineMotif({
  title: 'Manatee',
  tags: ['sea cow', 'dugong', 'florida', 'springs', 'seagrass', 'swimming', 'gentle', 'gray'],
  sizeIn: 16,
  scenery: ['far seagrass', 'seagrass', 'sand'],
  draw(piece) {
    piece(
      'far seagrass',
      'forest',
      unite(stroke('84,73,2 79,66,2.6 79,60,2 75,55,0'), stroke('85,73,2 91,64,2.6 91,56,2.2 96,48,0')),
    );
    piece(
      'seagrass',
      'lime',
      unite(
        stroke('85,73,2 84,63,2.8 87,54,2.4 86,46,0'),
        stroke('84,73,2 76,68,2.6 69,61,0'),
        stroke('86,73,2 94,67,2.6 99,59,0'),
      ),
    );
    piece('sand', 'sand', spline('68,74! 77,71.4 89,71 100,74!'));
    piece('far flipper', 'steel', spline('71,36! 73,43 72,50 75,51 79,45 79.6,35!'));
    const trunk = spline(
      '100,31 99,24.6 93,19.6 85,14.6 77,12 68,7.6 54,5 40,8.6 30,17 25,26 20,33 15,34 7,34 -1,41 -2,52 4,61 14,61 21,54 23,46 29,42.6 42,45.4 56,46 69,42.6 78,38.6 85,38 90,39 93.6,37.6 98,36.4',
    );
    const flipper = spline('62,30! 61.6,38 59.6,46 53.6,53 54,57 60,56.6 68,49 71.6,39 71,30!');
    const body = piece('body', 'grey', unite(trunk, flipper));
    piece(
      'underside',
      'slate',
      subtract(spline('-2,54! 9,52 17,46 23,38 32,34 46,36.6 60,35.6 74,32 84,33 92,37! 80,56 10,68'), flipper),
      body,
    );
    piece(
      'belly shadow',
      'steel',
      subtract(stroke('2,60,0 14,59,5 23,45.6,5 32,42,6 46,45,7 64,43,7 78,38.6,5 88,39,0'), flipper),
      body,
    );
    piece(
      'back light',
      'silver',
      spline('26,27! 33,16.6 42,10 54,7 67,9.4 75,14! 66,14.6 60,14! 66,18.6! 53,17 45,17.6! 50,21! 37,21.6'),
      body,
    );
    piece('tail light', 'silver', spline('19,36! 8,36 1.6,41 -.4,49! 4,44 9,41.6! 4.6,50! 12,42'), body);
    piece('skin fold', 'slate', stroke('78,14,0 75.6,21,1.6 78,31,0'), body);
    piece('flipper shadow', 'char', stroke('70,29,0 71,39,2 67,49,2.8 59,56.4,2.4 53,57,0'), body);
    piece('flipper light', 'silver', stroke('64,29,0 63.6,41,3 59.4,49.6,2.6 55.4,54.6,0'), body);
    piece('snout', 'silver', spline('84,15! 90,21 92.4,26 91.6,31 94,36.6 102,38 102,22'), body);
    piece('mouth', 'char', stroke('88.6,30.6,0 90.6,33.6,1.1 93.4,36.4,1.3 96,37.4,.8'), body);
    piece('whisker dot', 'slate', unite(circle(95, 31, 0.65), circle(97.6, 30.4, 0.65), circle(96.6, 33.4, 0.65)));
    piece('nostril', 'char', ellipse(96.2, 25.2, 1.1, 0.6, 50));
    piece('eye', 'black', ellipse(86.2, 23.8, 1.8, 1.55, 20));
    piece('eye glint', 'white', circle(86.6, 23.4, 0.56));
  },
});
