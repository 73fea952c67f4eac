import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  polygon,
  radial,
  rectangle,
  rim,
  spline,
  stroke,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Birdhouse',
  tags: ['bird house', 'nest box', 'garden', 'backyard', 'goldfinch', 'spring', 'home', 'aqua'],
  sizeIn: 12,
  scenery: ['vine', 'blossom', 'blossom center'],
  draw(piece) {
    piece('post', 'bark', polygon('39,66 49,66 49,100 39,100'));
    piece('post shade', 'brown', polygon('39,66 52,66 52,99 48,100 48,78 39,75'));
    piece('side wall', 'steel', polygon('55,34 72,32 68,66 53,70'));
    const front = piece('front wall', 'aqua', polygon('19,34 37,11 57,34 54,70 23,68'));
    piece('eave shadow', 'sea', rim(front, 0, 8), rectangle(0, 0, 80, 40));
    piece('floor', 'tan', polygon('19,66.6 54,68.6 72,64.6 72,68.4 54,73 19,70.6'));
    piece('roof', 'wine', polygon('37,7 56,7.6 79,35 60,39'));
    piece('roof edge', 'scarlet', stroke('13.6,38,4.4 37,9! 61,38.4'));
    piece('entrance ring', 'cream', ellipse(38, 38, 8.4, 9));
    piece('entrance', 'black', ellipse(38.2, 38, 5.8, 6.4));
    piece('perch', 'brown', limb('38.6,55,2.6 22,59,2.8'));
    piece('bird leg', 'black', unite(stroke('20.6,52,1.2 23,58.6'), stroke('24,50,1.2 27,57.6')));
    piece('bird tail', 'black', polygon('13,48 1,60 4.6,60 5.4,63 16,52'));
    const bird = piece('bird', 'yellow', spline('10,52! 15,42 19,36 24,34.6 28,38 28.6,45 25,52 17,54.4'));
    piece('bird belly', 'gold', rim(bird, -1, -3), rectangle(12, 44, 20, 20));
    piece('bird cap', 'black', ellipse(25.6, 34.6, 4.4, 2.4, 30), bird);
    piece('wing', 'black', spline('21,43 20,48.6 14,52 7,54! 11,47.6 16,42.6'));
    piece('wing bar', 'cream', stroke('13.6,46,1.2 17,49.4'));
    piece('beak', 'scarlet', polygon('27.4,37.8 32,39.8 27.8,41.4'));
    piece('eye', 'black', circle(24.4, 39.2, 0.95));
    piece(
      'vine',
      'forest',
      unite(
        stroke('34,100,1.8 40,94 52,89 59,81 66,77,1.4'),
        leaf(39, 95, -150, 14, 6.4),
        leaf(52, 89, 15, 14, 6.4),
        leaf(46, 91.6, -125, 13, 6),
        leaf(64, 78, -5, 12, 5.6),
      ),
    );
    for (const [x, y] of [
      [60, 80],
      [33, 83],
    ] as const) {
      piece('blossom', 'pink', unite(circle(x, y, 3), radial(circle(x, y - 3.4, 2.6), 5, x, y)));
      piece('blossom center', 'gold', circle(x, y, 1.7));
    }
  },
});
