import {
  circle,
  defineMotif,
  ellipse,
  feathers,
  limb,
  petal,
  scallops,
  spiral,
  spline,
  stretch,
  stroke,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Chipmunk',
  tags: ['chippy', 'ground squirrel', 'stripes', 'log', 'woodland', 'forest', 'backyard', 'fall', 'autumn', 'brown'],
  sizeIn: 14,
  scenery: ['log', 'log shadow', 'moss', 'cut end', 'growth ring'],
  draw(piece) {
    const log = piece('log', 'bark', spline('10,74! 48,72.6 88,71! 88,89! 50,90 10,91! 6.6,82'));
    piece(
      'log shadow',
      'brown',
      spline('4,82! 30,80! 25.7,81 22,83.4! 56,81! 50.7,82.2 46,85! 90,82! 90,94! 4,94!'),
      log,
    );
    piece(
      'moss',
      'moss',
      unite(limb('10,75,4 48,73.6,4 86,72.4,4'), scallops('11,77 30,76.6 52,75 68,74', 11, 2.8, 0.35)),
    );
    piece('cut end', 'sand', ellipse(88, 80, 5.6, 9.2));
    piece('growth ring', 'bark', stretch(spiral(88, 80, [0.6, 6.6], [0, 620], [1.7, 1.7]), 0.62, 1, 88, 80));
    const tail = piece(
      'tail',
      'rust',
      spline(
        '32,68! 19,65 9,56! 12,56! 7.1,51.2 4,45! 7,46! 3.8,39.3 3,32! 4.2,33.8 6,35! 4,22 0,10! 11,12 20,22 23,37 25,49 34,56!',
      ),
    );
    piece('tail stripe', 'brown', stroke('32,62,4 19,53,5 14,36,5.6 11,22,4 3,13,0'), tail);
    piece('far foreleg', 'bark', unite(limb('70,54,7 73,64,4 74,70,3'), feathers('73,70 73,71', 2, -6, 14, 7, 2.2)));
    const body = piece(
      'body',
      'tan',
      weld(
        unite(
          spline('68,28 57,32 43,33 31,41 26,54 29,67 40,72 54,68 66,63 75,54 79,42'),
          limb('63,54,12 64,64,6 64.4,71,3.6'),
        ),
        1,
      ),
    );
    piece('belly', 'parch', spline('60,59! 61.6,70! 48,72! 50,63!'), body);
    piece('chest', 'parch', spline('72,40! 69,50 67.6,64! 84,62! 84,40!'), body);
    piece('back stripe', 'black', stroke('63,29,0 53,32.6,4 42,34,4.4 32,41,4 27,51,0'), body);
    piece('side stripes', 'black', stroke('68,38,0 59,41.6,8 47,43.6,10.4 37,49,8 30,59,0'));
    piece('white stripe', 'parch', stroke('67,38.4,0 58,41.8,2.8 47,43.6,3.6 37,49,2.8 31,57.4,0'));
    piece('haunch', 'bark', spline('24,58! 34,57 42,53.6 50,56 52,64 47,73 28,72'), body);
    piece(
      'haunch light',
      'rust',
      spline(
        '31,60! 42,55.6 48.6,57.6 50,63 46,70! 45.5,66.8 44,64! 41.9,66.9 39,69! 39.3,66 38.6,63! 36.1,65.5 33,67!',
      ),
    );
    piece('hind foot', 'sand', unite(limb('37,71.6,3.8 50,72,3.4'), feathers('48,71 48,73', 3, -10, 14, 9, 2.1)));
    piece('front paw', 'sand', unite(circle(64.4, 71, 2.1), feathers('64,70.6 63.8,72', 3, -6, 34, 7, 2.1)));
    piece('far ear', 'bark', petal(78, 24, -86, 12, 6.4));
    const head = piece(
      'head',
      'rust',
      spline('65,29 69,21 78,18.6 86,21.6 92,28 95,33 92.6,38 87,42 79,46 70,44 65,37'),
    );
    piece('cheek', 'cream', spline('64,39! 72,37 82,35.6 90,33 97,33! 90,48 70,50'), head);
    piece('pale eye stripes', 'parch', stroke('92,31,0 84,28.4,7 77,28,8 68,30,2'), head);
    piece('dark eye stripe', 'brown', stroke('92,31.2,0 82,28.4,2.8 75,28.4,2.8 66,31,0'));
    piece('near ear', 'bark', petal(71, 25, -110, 13, 8));
    piece('inner ear', 'sand', petal(70.6, 23.6, -110, 9.4, 4.2));
    piece('eye', 'black', ellipse(82, 28.4, 3.3, 2.7, 12));
    piece('eye glint', 'white', circle(82.8, 27.5, 0.72));
    piece('nose and mouth', 'brown', unite(ellipse(94.2, 32.8, 1.7, 1.5), stroke('94,33,1 92.4,36.8,1! 87.6,38,0.3')));
  },
});
