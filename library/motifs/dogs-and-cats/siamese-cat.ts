import {
  defineMotif,
  ellipse,
  limb,
  mirror,
  place,
  polygon,
  spline,
  stroke,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Siamese Cat',
  tags: ['kitty', 'seal point', 'blue eyes', 'pet', 'feline', 'walking', 'oriental', 'cream'],
  sizeIn: 18,
  draw(piece) {
    piece(
      'far foreleg',
      'brown',
      spline('34,62 46,64 45.6,76 48,88 50,94 48.6,97! 41,97! 41.6,94.2 43.8,92.8! 39.4,80'),
    );
    piece(
      'far hind leg',
      'brown',
      spline('64,58 80,60 77,72 76,78 78,83! 73.4,90 70.4,96 68,97! 61,97! 62,94 66,92.4! 70.4,83.6 65.6,76 62.6,68'),
    );
    const body = piece(
      'body',
      'parch',
      weld(
        unite(
          spline(
            '31,24 35,35 43,42 56,44 70,41.4 80,44 85,53 85.6,65 88,74 94,81! 94.6,89 95.2,96 93,98.6! 85.4,98.6! 86.2,95.6 89.8,93.8! 88.6,85 81,79 73,71 69,63.6! 60,66.6 48,69.6 38.6,69! 31.6,79 24.6,91 22.4,97 19.6,98.6! 12,98.6! 13,95.4 17.4,93 22.2,79 24,68 19.6,57 17.6,46 16,32',
          ),
          limb('76,47,9 87,41,5.2 91,29,4.4 89,17,4.2 93,8,3.8 101,9,2.8'),
        ),
        1.2,
      ),
    );
    piece(
      'flank shading',
      'sand',
      spline('24,30! 29,43 39,54! 38,50.6! 45,54.6 53,56! 51,53! 59,53 71,49.6 77,56 76,66 72,73! 100,84! 100,20!'),
      body,
    );
    piece(
      'back',
      'tan',
      spline(
        '28,28! 33,39 42,47! 41.6,45! 49,48 56,49! 55,47! 68,45 77,47 81.6,55 81,66! 79.6,63! 78.6,70 75,76! 100,90! 100,20!',
      ),
      body,
    );
    piece(
      'belly shadow',
      'tan',
      spline('38.6,61! 42,66 49,66.6 59,64 66,60 69,55! 69.6,62 72,69! 56,74 34,76! 37,68'),
      body,
    );
    piece('chin shadow', 'sand', spline('12,28! 32,28! 29,38 23,44 14,40'), body);
    piece(
      'bib',
      'white',
      spline('14,38! 22,41.6 27,39.6! 30,47 30,56! 28,53! 27.6,59 25.6,65! 23.6,59! 21,62! 14,52'),
      body,
    );
    piece(
      'front stocking',
      'brown',
      spline('16,84! 24,75! 24.2,79.6! 28.4,74! 27.8,79.6! 34,74! 28,102! 6,102!'),
      body,
    );
    piece('hind stocking', 'brown', spline('82,83! 80,73! 84,76.6! 83.6,69! 90,74! 100,80! 100,102! 80,102!'), body);
    piece('tail', 'brown', polygon('76,-2 106,-2 106,44 85,47 87.6,41.6 82.6,44 85,39 80,36'), body);

    const onHead = (shape: Region): Region => place(shape, { x: 21.6, y: 24, turn: -8, scale: 1.08 });
    const paired = (half: Region): Region => onHead(mirror(half));
    piece('ear', 'brown', paired(spline('2.6,-8! 8,-15 15.4,-19.6! 15.4,-10 11,-1!')));
    piece('inner ear', 'sand', paired(spline('6.4,-7! 9.6,-12.6 13.6,-15.8! 13.2,-9.6 10.4,-3!')));
    const head = piece('head', 'tan', paired(spline('-.1,-10! 6,-9.2 10.8,-5 12.2,1 9.6,6.6 4.8,10.4 -.1,12!')));
    piece('mask edge', 'bark', paired(spline('-.1,-9.6! 2.4,-5.6 6.6,-4.2 11.6,-2.8! 9.4,5 6,12 -.1,14!')), head);
    piece(
      'whiskers',
      'white',
      paired(unite(stroke('3,8,0.8 10,6.6,0.75 17,7,0.2'), stroke('3,8,0.8 9.6,9.4,0.75 15,12,0.2'))),
    );
    piece('mask', 'brown', paired(spline('-.1,-6! 2.8,-2.8 7,-2.8 10.4,-2! 8.4,3.6 5.8,8.6 3,11.4 -.1,12.2!')));
    piece('muzzle', 'bark', paired(spline('-.1,0! 1.4,4 4.2,7.6 3.4,10.2 -.1,11.2!')));
    piece('eye', 'sky', paired(spline('2.4,2.4! 4.4,-.9 8.6,-1.2! 6.6,2.2')));
    piece('pupil', 'black', paired(ellipse(5.3, 0.4, 0.95, 1.6)));
    piece(
      'nose and mouth',
      'black',
      paired(unite(spline('-.1,5.4! 2.1,5.6! -.1,8!'), stroke('0,7,0.7 0,9,0.7! 1.6,9.8,0.7 3.2,9.4,0.3'))),
    );
  },
});
