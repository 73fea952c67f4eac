import { circle, defineMotif, ellipse, move, rectangle, rim, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Manatee',
  tags: ['sea cow', 'dugong', 'florida', 'springs', 'seagrass', 'swimming', 'gentle', 'gray'],
  sizeIn: 16,
  draw(piece) {
    piece(
      'far seagrass',
      'forest',
      unite(stroke('84,82,3 79,73,3.4 80,65,2.4 76,59,0'), stroke('85,82,3 91,74,3.4 93,66,2.6 99,60,0')),
    );
    piece(
      'near seagrass',
      'lime',
      unite(
        stroke('85,82,3 86,72,3.4 85,64,2.6 89,55,0'),
        stroke('84,82,3 76,77,3 69,76,0'),
        stroke('85,82,3 93,79,2.6 100,73,0'),
      ),
    );
    piece('sand', 'sand', spline('70,85! 84,80.6 100,85!'));
    piece('far flipper', 'steel', spline('68,46 75,46 76,55 72,63 68,62 69,55'));

    const body = piece(
      'body',
      'grey',
      spline(
        '98,38 95,31 88,24 78,20.6 68,16.6 52,15 36,21 25,34 19,45 10,49 1,55 -1,65 6,72 16,70 22,61 29,56.6 42,58 58,56 71,50 80,46 87,47 95,45',
      ),
    );
    piece('back light', 'silver', spline('88,26! 77,23 66,19.4 52,18 38,23 27,35! 40,26.6 57,23 74,25'));
    piece(
      'belly shadow',
      'slate',
      spline('-3,62! 6,66 14,63 20,54 29,49.6 42,50 56,47 70,42 80,40 90,46! 70,64 10,80'),
      body,
    );
    piece('deep shadow', 'steel', rim(body, -0.6, -2.2), rectangle(-5, 42, 95, 40));
    piece('tail light', 'silver', stroke('15,50,0 6,55,3 2.6,62,0'));
    for (const line of ['75,24,0 72.6,32,1.5 75,41,0', '70,25,0 67.6,31,1.3 68.6,37,0', '25,39,0 26,45,1.4 30,50,0'])
      piece('wrinkle', 'steel', stroke(line));
    const flipper = piece('near flipper', 'steel', spline('59,41 66,41 67,51 62,61 54,67 50,64 54,56 57,49'));
    piece('flipper light', 'grey', move(flipper, -1.6, -1.6), flipper);

    piece('mouth', 'char', stroke('83,40,0 86,44,1.5 93,45.6,1.2'));
    const muzzle = piece('muzzle', 'silver', spline('86,37 89,32 95,31 99.6,36 99.6,43 94,45.6 88,43'));
    piece('muzzle shadow', 'mist', rim(muzzle, -1.4, -1.8));
    piece('nostril', 'char', ellipse(95, 34, 1.4, 0.85, 35));
    piece('whisker spot', 'slate', unite(circle(90.6, 38.6, 0.7), circle(94, 39, 0.7), circle(92.4, 41.4, 0.7)));
    piece('eyelid', 'slate', ellipse(83, 31, 3, 2.4));
    piece('eye', 'black', circle(83.2, 31.2, 1.8));
    piece('eye glint', 'white', circle(83.7, 30.6, 0.55));
  },
});
