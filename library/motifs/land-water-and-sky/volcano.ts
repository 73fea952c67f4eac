import {
  defineMotif,
  ellipse,
  polygon,
  puff,
  rectangle,
  rough,
  scallops,
  spline,
  stroke,
  tufts,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Volcano',
  tags: ['eruption', 'lava', 'mountain', 'crater', 'hawaii', 'tropical', 'landscape', 'backdrop'],
  sizeIn: 24,
  draw(piece) {
    const smoke = piece(
      'ash cloud',
      'grey',
      puff('48,25 42,17 44,8 56,4 72,4 86,8 74,12 62,14 54,21', 22, 3.8, 0.35, 3),
    );
    piece('lit smoke', 'silver', puff('41,12 44,4 58,1 74,1 80,4 66,6 54,8', 16, 3, 0.35, 6), smoke);
    piece('far slopes', 'lilac', rough('0,66 0,51 10,46 24,54 78,55 91,48 100,52 100,66', 0.2, 4));
    piece('lava fountain', 'scarlet', unite(tufts('46,31 54,31', 7, -140, -40, 16, 3.8, 0, 4), ellipse(50, 29, 7, 3)));
    piece('fountain heart', 'yellow', unite(tufts('48,31 52,31', 4, -120, -60, 12, 2.6, 0, 2), ellipse(50, 30, 4, 2)));
    const cone = piece(
      'cone',
      'plum',
      spline('0,72! 0,63! 20,54 34,41 41,27.6! 45,29.6! 50,29 54,30! 59,27.6! 67,42 81,55 100,63! 100,72!'),
    );
    piece('lit ridge', 'slate', rough('41,26 44,30 39,45 36,46 30,60 27,56 14,68 -1,68 -1,56 24,40', 0.2, 2), cone);
    piece('shaded flank', 'indigo', rough('55,26 56,38 60,45 58,52 66,62 64,73 101,73 101,55 66,26', 0.25, 7), cone);
    piece(
      'lava flow',
      'scarlet',
      weld(
        unite(
          stroke('41,28,3 50,30,5 59,28,3'),
          stroke('50,30,7 48,39,4.6 51,47,4.4 46,56,3.6 48,66,0'),
          stroke('45,30,3 42,39,2.6 37,46,2.2 35,55,0'),
          stroke('55,30,3 59,39,2.8 66,47,2.4 69,57,0'),
          stroke('51,46,3 56,53,2 57,61,0'),
        ),
        0.8,
      ),
      cone,
    );
    piece('hot lava', 'yellow', stroke('50,28,4 48.2,39,1.8 51,47,1.6 46.4,56,0'), cone);
    const frame = rectangle(0, 0, 100, 76);
    piece(
      'far jungle',
      'teal',
      unite(scallops('0,63 22,66 50,69 78,66 100,63', 23, 3, 0.3, 3), polygon('0,63 50,69 100,63 100,75 0,75')),
      frame,
    );
    piece(
      'near jungle',
      'fern',
      unite(scallops('0,69 24,72 50,74 76,72 100,69', 18, 3.6, 0.3, 8), polygon('0,69 50,74 100,69 100,76 0,76')),
      frame,
    );
  },
});
