import { circle, defineMotif, ellipse, leaf, limb, petal, spline, stroke, tufts, unite } from '../../src/kit';

// Known by its shaggy crest, long raised tail and flat-out stride.
export default defineMotif({
  title: 'Roadrunner',
  tags: ['greater roadrunner', 'running', 'desert', 'southwest', 'new mexico', 'arizona', 'chaparral', 'brown'],
  sizeIn: 16,
  scenery: ['desert floor'],
  draw(piece) {
    piece('desert floor', 'sand', spline('20,71! 38,68 62,68 84,70.6! 54,73.6'));
    piece(
      'trailing leg',
      'steel',
      unite(
        limb('52,44,3 61,54,1.8! 74,57,1.4'),
        limb('80,55.6,0.9 74,57,1.5! 79,62,0.9'),
        limb('74,57,1.3 73.6,62,0.9'),
      ),
    );
    piece(
      'leading leg',
      'steel',
      unite(
        limb('47,45,3 44,56,1.8! 34,67.6,1.4'),
        limb('27,66,0.9 34,67.6,1.5! 39,70,0.9'),
        limb('34,67.6,1.3 28.6,70,0.9'),
      ),
    );
    const plumes = unite(petal(60, 38, -42, 50, 7, 2), petal(60, 39, -33, 46, 6.6, 2), petal(60, 40, -24, 36, 6, 1));
    piece('tail tips', 'parch', plumes);
    const tail = piece(
      'tail',
      'brown',
      unite(
        petal(59, 39, -42, 48.4, 7.4, 2),
        petal(59, 40, -33, 44, 7, 2),
        petal(59, 40.6, -24, 34, 6.4, 1),
        stroke('58,39,9 74,31,8'),
      ),
    );
    piece('tail sheen', 'teal', unite(leaf(61, 37, -42, 43, 3.4, 1.8), leaf(61, 39, -32, 38, 3, 1.8)), tail);
    piece('crest', 'black', spline('16,18! 18,12 22,6! 22.6,10! 27,5! 26.6,10! 32,7.6! 29.6,12.6! 34,12.6! 28,19!'));
    const body = piece(
      'body',
      'cream',
      spline(
        '14,18! 18,14.6 24,14 29,18 32,25 38,30 50,31 65,34! 67,40! 58,46 50,49 46,53! 43,48.6 33,44 25,35 21,26 14.6,22!',
      ),
    );
    piece('belly shadow', 'tan', spline('30,42! 41,44! 39,42! 68,37! 60,54 42,56'), body);
    piece(
      'crown and back',
      'brown',
      spline('12,18! 22,9 68,28! 68,38! 42,40 33,39! 34,36! 28,34! 30,31.6! 25,28! 27,26.6! 23,22 17,20'),
      body,
    );
    piece('neck streak', 'cream', unite(leaf(28, 22, 60, 7, 1.5), leaf(31.6, 29.6, 42, 7, 1.5)));
    piece('breast streak', 'bark', unite(leaf(23.4, 28.6, 62, 7, 1.5), leaf(27.6, 36, 45, 7, 1.5)));
    const wing = piece('wing', 'black', spline('36,36 42,31 53,31.4 62,34 72,35! 62,42 50,44.6 40,42'));
    piece(
      'feather edges',
      'cream',
      unite(leaf(46, 34, 3, 19, 1.8, -0.6), leaf(46, 37.4, -2, 22, 1.8, 0.8), leaf(45, 40.6, -2, 17, 1.8, 1)),
    );
    piece('shoulder', 'bark', unite(ellipse(39, 36, 5, 7), tufts('41,32.6 39,40', 3, 6, 14, 14, 4.6)), wing);
    piece('shoulder streak', 'cream', unite(leaf(41, 34, 6, 6, 1.4), leaf(39.6, 38, 14, 6, 1.4)));
    piece('orange eye patch', 'orange', leaf(23, 18.4, 18, 6, 2.8));
    piece('blue eye patch', 'mist', leaf(19, 18, 6, 7, 3.2));
    piece('bill', 'char', spline('15,17.4! 7,18.2 2.6,19.6 1,21.8! 7,21.4 15,22! 17,20!'));
    piece('eye', 'yellow', circle(19.8, 17.8, 1.75));
    piece('pupil', 'black', circle(19.7, 17.8, 1.05));
  },
});
