import { defineMotif, leaf, limb, polygon, spline, stroke, tufts, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Howling Wolf',
  tags: [
    'wolf',
    'gray wolf',
    'timber wolf',
    'coyote',
    'howl',
    'moon',
    'night',
    'wilderness',
    'lodge',
    'winter',
    'gray',
  ],
  sizeIn: 18,
  draw(piece) {
    piece(
      'far foreleg',
      'char',
      weld(
        unite(stroke('60,58,11 63,76,6.4 64.6,88,4.8 65.6,96,4.6'), spline('63,94 68,93.6 72,96 72,98.6! 63,98.6!')),
        1,
      ),
    );
    const tail = unite(
      spline('24,84! 14,87 6,86 -3,80! -1,90 7,98 18,100 30,98!'),
      tufts('18,96 9,94 3,89', 4, 172, 215, 10, 4, -0.8),
    );
    piece('tail', 'slate', tail);
    piece('tail light', 'silver', spline('28,92! 18,95 8,93! 11,97! 4,97! 14,104 30,102!'), tail);
    piece('tail tip', 'char', spline('6,82! 9,89! 4,88! 6,93! 1,91! 0,98! -12,90 -6,74'), tail);
    const body = unite(
      spline(
        '48,24! 38,38! 41,37.6! 36.5,42.7 34,49! 37,48.6! 29,60 21,72 18,85 22,96 32,99 46,97 50,84 58,74 67,62 70,48 69,34 68,22 58,18',
      ),
    );
    piece('body', 'grey', body);
    piece(
      'saddle',
      'slate',
      spline(
        '52,22! 51,44! 49.2,42.8 48,41! 46,58! 44.5,56.2 43.6,54! 39.5,61 38,69! 36.7,67.2 36,65! 31.2,69.3 28,75! 23,84 25,99! 10,90! 30,24!',
      ),
      body,
    );
    piece(
      'dark hackles',
      'char',
      spline('49,24! 45,42! 43.6,40! 39.9,47.6 39,56! 37.6,54! 32.6,60.4 30,68! 29,65! 22,76 19,86! 10,70! 30,24!'),
      body,
    );
    piece('belly shadow', 'char', spline('48,64! 58,70! 52,100! 38,100! 34,74! 42,73'), body);
    const haunch = piece('haunch', 'grey', spline('22,86 26,76 35,72 44,76 47,84 42,93 32,98 24,95'));
    piece(
      'haunch light',
      'silver',
      spline('27,75! 36,69 49,75 48,86 39,94! 40.9,89.2 41,84! 39.3,85.8 37,87! 37.7,83 37,79! 35.2,80.3 33,81!'),
      haunch,
    );
    piece('hind paw', 'silver', spline('27,96 33,93.6 43,94.6 49,94 53,96.6 53,100! 29,100!'));
    const foreleg = weld(
      unite(
        limb('54,56,15 54,72,9 56,86,5.4 56.4,90,5.4 56.6,97,4.8'),
        spline('54,96 60,95.4 64,98 64,100.6! 54,100.6!'),
      ),
      1,
    );
    piece('near foreleg', 'grey', foreleg);
    piece('stocking', 'silver', spline('50,84! 53.6,80! 54,72! 56,76! 58,66! 66,66! 68,104! 50,104!'), foreleg);
    const ruff = spline(
      '56,28 69,22 72,34 75,46! 73,45! 74.1,51.5 73,58! 70.6,55! 70.3,61.2 68,67! 67.3,64.8 66,63! 64.4,68.4 61,73! 60.9,67.3 59,62! 56,64! 56.4,58.4 55,53! 53.2,54.3 51,55! 52,42',
    );
    piece('ruff', 'silver', ruff);
    piece(
      'throat',
      'white',
      spline(
        '60,28 69,21 70.6,34 71,50! 70.1,47.8 68.6,46! 68.5,53.2 66,60! 65.6,56.3 64,53! 62.8,55.3 61,57! 61.4,51.4 60,46! 57,48!',
      ),
    );
    piece('far ear', 'char', spline('52,16! 45,14.6 38.6,17! 43,21.6 49,24!'));
    piece('open mouth', 'wine', polygon('64,16 71,5 72,9.6 75.6,9 69,19'));
    const head = unite(
      spline(
        '48,21 52,15 58,11.4 62,6.6 67,1 70.4,0.6 72,4! 69.4,9.6 66.4,15.6! 71.6,11.6 75.6,7.4! 76.6,10 72.6,17 70,25 65,32 56,34 49,30',
      ),
      tufts('51,28 56,31 63,30', 4, 140, 108, 9, 4, -0.5),
    );
    piece('head', 'grey', head);
    piece('brow', 'slate', spline('69,-1! 65,7 60.6,12.6 55,16.6 52,24! 44,24! 50,8'), head);
    piece(
      'cheek and jaw',
      'white',
      spline('73,2! 68,7 64,14 61,20 54,26! 58,26! 53,33! 57,32! 54,42! 74,36! 82,8!'),
      head,
    );
    piece('near ear', 'slate', spline('52,20! 45,20 37,25! 44,29 51,28.6!'));
    piece('inner ear', 'cream', spline('50.4,23! 45,22.6 40.4,25! 45,26.8 49.6,26.8! 48,25!'));
    piece('nose', 'black', spline('66.4,1.4 68.2,-0.2 70.8,0.2 71.4,2.4 69,3.2'));
    piece('closed eye', 'black', stroke('55.6,19.4,0.2 58.4,17.6,1.5 60,14.4,0.3'));
    piece(
      'toes',
      'char',
      unite(
        leaf(58.6, 100.5, -100, 3.4, 1),
        leaf(61.4, 100.5, -108, 3.4, 1),
        leaf(47.4, 99.9, -100, 3.4, 1),
        leaf(50.2, 99.9, -108, 3.4, 1),
      ),
    );
  },
});
