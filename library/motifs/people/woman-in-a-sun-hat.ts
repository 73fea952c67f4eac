import { circle, defineMotif, ellipse, move, petal, radial, rim, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Woman in a Sun Hat',
  tags: ['lady', 'straw hat', 'summer', 'beach', 'portrait', 'derby', 'garden party', 'elegant'],
  sizeIn: 16,
  draw(piece) {
    const hair = piece('hair', 'rust', spline('34,30 28,44 26,55 19,65 12,68! 20,71 27,67! 24,77! 35,73 44,62 54,40'));
    piece('hair wave', 'wine', unite(stroke('38,40,5 34,55,4 24,68,0'), stroke('41,40,6 41,58,6 31,73,0')), hair);
    const skin = piece(
      'face and shoulders',
      'dawn',
      unite(
        spline('44,26! 66,25! 68,34 68,38 71.6,45! 68.6,47! 69,50 67.6,53.4 67,57.4 63,59 53,55.6 44,47'),
        spline('45,46! 45,59 41,68 32,74 27,84 26,99! 50,101 72,98! 71,90 64,79 57,71 56.6,63 59,55!'),
      ),
    );
    piece('neck shadow', 'sand', spline('48,49! 52.6,55 58.6,58! 57,66! 51,59'), skin);
    piece('arm shadow', 'sand', spline('39,82! 39.6,92 37,102! 46,102! 45,90'), skin);
    piece(
      'sundress',
      'teal',
      spline('42,67! 46,70 50,82 58,86 67.6,83! 73,91 73.4,99! 58,102 41,101! 43,88 42,76 38.6,69.6!'),
    );
    piece('side curl', 'rust', spline('44,32! 58,30! 53,40 50,48 45,55 38,58! 41,48'));
    piece('earring', 'teal', petal(50.6, 47, 90, 8, 3.8));
    piece('lips', 'red', spline('69,48.6! 70,49.8! 68.8,50.8! 69.3,52 67.6,53.2! 63.6,50.2!'));
    piece('cheek', 'pink', ellipse(59, 47, 3.3, 2.7));
    piece('lowered lashes', 'wine', stroke('57.6,38.6,.3 61.4,40.6,1.5 65.6,39.8,.6'));
    const brim = piece(
      'hat brim',
      'yellow',
      spline('2,52! 9,38 24,26 46,17 68,14 85,16 97,24! 85,29 70,31.6 55,35 39,43 21,51'),
    );
    piece('brim shade', 'gold', rim(brim, -1, -4.4));
    const crown = piece('hat crown', 'yellow', spline('29,30! 26,17 30,7 42,1.6 54,3 61,10 65,19! 48,27'));
    piece('crown shade', 'gold', spline('40,0! 33,11 37,31! 20,31! 20,0!'), crown);
    piece(
      'hat ribbon',
      'teal',
      unite(
        stroke('28,26.6,7 47,24,7 63.6,16,7'),
        stroke('29,27,3 18,23,5 9,25,5 0,20,0'),
        stroke('29,28,3 19,34,5 9,34,4.6 -1,39,0'),
      ),
    );
    piece('hat flower', 'red', move(unite(radial(petal(0, 0, 10, 9.4, 8), 5), circle(0, 0, 3)), 35, 26));
    piece('inner petals', 'pink', move(unite(radial(petal(0, 0, 46, 5.4, 4), 5), circle(0, 0, 2)), 35, 26));
    piece('flower center', 'wine', circle(35, 26, 1.9));
  },
});
