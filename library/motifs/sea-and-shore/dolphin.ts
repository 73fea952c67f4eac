import { circle, defineMotif, ellipse, rim, scallops, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Leaping Dolphin',
  tags: ['porpoise', 'bottlenose', 'ocean', 'beach', 'jumping', 'splash', 'summer', 'blue'],
  sizeIn: 16,
  scenery: ['wave', 'wave light', 'foam'],
  draw(piece) {
    piece('far flipper', 'steel', spline('68,33! 70,41 67,47! 74,43 77,34!'));
    const fin = piece('dorsal fin', 'steel', spline('60,14! 49,4.4 35,2! 39.6,8 38,19!'));
    piece('fin highlight', 'blue', rim(fin, -1.5, 2.4));
    const flukes = piece(
      'flukes',
      'steel',
      spline('13,64! 11,71 4,76 1,86! 8,82 14,81.6 16,78.6! 18.6,81 25,80 33,82! 28,73.6 20,70 19,64!'),
    );
    piece('fluke highlight', 'blue', rim(flukes, 0, 3.4));
    const body = piece(
      'body',
      'slate',
      spline(
        '99,37.4 96,34.2 91,31! 88,23.6 78,15.6 62,11.4 44,13.6 28,24 17,42 12.8,60 13,71 15.6,76! 18.4,69 23,56 33,44.4 48,37.4 66,36 82,37.6 92,39.6 97.6,39.8',
      ),
    );
    piece(
      'flank',
      'mist',
      spline('100,37.6! 91,34.6 83,31 72,26.4 58,24.6 42,29 29,40 21,53 18,68! 40,70 98,48'),
      body,
    );
    piece(
      'belly',
      'white',
      spline('100,38.4! 90,35.8 81,33 66,30.6 48,32.4 35,40 28,49! 48,36.6 66,35 82,36.8 92,39'),
      body,
    );
    piece('back', 'steel', spline('88,23! 77,19 62,17.6 42,22 26,35 17,52 14,70! 4,50 24,10 70,4'), body);
    piece('back gleam', 'sky', stroke('77,17.4,0 62,14.2,2 46,16.2,2 32,24,0'));
    const flipper = piece('near flipper', 'steel', spline('70,30.6 68,39 61,46.4 52,49! 57,42 60,32 65,29'));
    piece('flipper highlight', 'blue', rim(flipper, -2.4, -1));
    piece('smile', 'indigo', stroke('98.6,38,.8 92,35.8,1 86,33.6,1.1 83,31,0'), body);
    piece('eye', 'black', ellipse(81, 27.2, 1.9, 1.5, 25));
    piece('eye glint', 'white', circle(81.4, 26.9, 0.55));
    const wave = piece(
      'wave',
      'sea',
      spline('4,91! 26,85 41,71 54,60 68,59 76,66 73,73! 69,68 62,70 62,79 74,84 86,79! 89,86 99,91! 50,93'),
    );
    piece(
      'wave light',
      'aqua',
      unite(stroke('18,89,0 35,83,3.6 48,70,4.4 62,62,2'), stroke('56,65,2 54,75,3 60,85,3 82,88.4,0')),
      wave,
    );
    piece(
      'foam',
      'white',
      unite(stroke('41,71,0 48,64,2.4 56,60,3'), scallops('55,60.6 66,59.4 74,64 74.4,70', 6, 3, 0.2)),
    );
  },
});
