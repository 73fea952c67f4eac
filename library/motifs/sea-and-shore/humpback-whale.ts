import {
  circle,
  defineMotif,
  ellipse,
  intersect,
  limb,
  rim,
  scallops,
  spline,
  stroke,
  tufts,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Humpback Whale',
  tags: ['ocean', 'whale watching', 'alaska', 'hawaii', 'swimming', 'baleen', 'marine', 'blue'],
  sizeIn: 20,
  draw(piece) {
    piece('far flipper', 'slate', spline('24,42! 23,54 25,66 29,70! 31,58 34,46!'));
    const flukes = piece(
      'flukes',
      'indigo',
      spline('84,29! 82,22 75,17 72,6! 77,10 84,11.4 89,17! 96,16 102,19.6 108,19! 101,26.4 92,27 88,32!'),
    );
    piece('fluke edge', 'mist', rim(flukes, -1, 2.2));
    const body = piece(
      'body',
      'steel',
      unite(
        spline(
          '1,24 8,20.4 22,20 38,23.6 53,29 60,29.6 65,28.6! 65,32.6 73,33 81,29 87,20! 90,25 87,36 78,46 62,52.6 42,52.6 23,46.6 9,37 2,29',
        ),
        scallops('6,21.4 13,20 21,20.2', 4, 1.3),
      ),
    );
    piece(
      'back',
      'indigo',
      unite(spline('22,17! 28,25 44,31 60,37 74,38 84,32 89,20! 70,20'), tufts('38,28 54,34 66,37', 4, 35, 10, 10, 3)),
      body,
    );
    const throat = intersect(body, spline('0,26! 10,26.4 20,30 27,35.6 33,37 46,44 62,47.6 78,44! 66,60 20,56 0,38'));
    piece('throat', 'silver', throat);
    for (const line of ['3,28.6,0 13,32,1.3 24,39,1.4 42,46,1.2 58,49.6,0', '5,32,0 14,37,1.3 26,43.6,1.4 48,50.4,0'])
      piece('throat pleat', 'slate', stroke(line), throat);
    piece('belly shadow', 'mist', rim(body, 0.8, -1.4), throat);
    piece('mouth', 'indigo', stroke('0,25.6,1 10,26,1.5 20,29.6,1.5 26,34.6,1.4 31,35,0'), body);
    piece('head gleam', 'slate', stroke('5,23,0 15,22.8,2 26,26,2.4 36,31,0'));
    const flipper = piece(
      'near flipper',
      'silver',
      weld(
        unite(spline('34,40 40,38.6 46,46 52,59 63,73! 54,71 43,61 36,49'), scallops('37,49 44,61 55,70.4', 6, 1.6)),
        0.6,
      ),
    );
    piece('flipper top', 'indigo', spline('33,40! 40,36 50,46 56,60 63,72.6! 51,64 41,52'), flipper);
    piece('eyelid', 'mist', ellipse(28.4, 31.2, 2.3, 1.8, 15));
    piece('eye', 'black', circle(28.3, 31.2, 1.15));
    piece(
      'spout',
      'sky',
      unite(limb('23,20,1 21.6,12,1.6 17.6,7.6,2.4 13.4,9.6,3.2'), limb('23,20,1 25,11,1.6 30,6.6,2.6 35,9,3.6')),
    );
    piece('middle jet', 'aqua', limb('23,20,1 23,10,1.8 24.6,3.6,2.8 28,1.4,3.4'));
  },
});
