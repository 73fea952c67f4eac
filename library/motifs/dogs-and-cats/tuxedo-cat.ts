import {
  circle,
  defineMotif,
  ellipse,
  limb,
  mirror,
  place,
  spline,
  stroke,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Tuxedo Cat',
  tags: ['kitty', 'kitten', 'black and white', 'tuxie', 'bow tie', 'pet', 'feline', 'sitting'],
  sizeIn: 18,
  draw(piece) {
    piece(
      'body and tail',
      'black',
      weld(
        unite(
          spline('50,34! 73,34! 77,46 78,58 75,72 74,84 74,95! 50,96 34,95 26,86 27,71 36,58 46,48'),
          limb('33,90,8 20,89,7 12,80,6.4 14,68,6 16,59,5.6 11,52,5'),
        ),
        1,
      ),
    );
    piece(
      'coat sheen',
      'char',
      unite(spline('30,82! 33,72 41,68 49,73 52,86! 46,77 39,75'), spline('48,50! 43,58 35,65! 45,62 52,66! 50,58')),
    );
    piece(
      'paw',
      'white',
      unite(
        spline('39,95 42,91.6 49,91.6 53,94.6 50,97.6 41,97.6'),
        spline('56.6,86! 59,88! 61,85! 64,87! 64,92 65.6,96 63,99 57,98.6 55.6,95'),
        spline('67,87! 69.6,85! 71.6,87.6! 74.2,85! 74.6,91 77,95 74.6,98 68,97.6 66.8,94'),
      ),
    );
    piece(
      'foreleg sheen',
      'char',
      unite(stroke('53,62,0 55.4,74,2.4 56,87,1.2'), stroke('65,70,3 65.4,80,2.6 65.6,94,1.4')),
    );
    piece(
      'shirt shadow',
      'silver',
      spline('53,37! 72,37! 73,48 71,60 68,68! 67,65! 64.6,77! 60,67 59.6,63! 57.6,65! 54,52'),
    );
    piece('shirt front', 'white', spline('56,44! 71,44! 70,55 65,69! 59,57'));
    piece(
      'bow tie',
      'red',
      unite(
        spline('63.6,45! 55,40.6! 54.4,45 55,50!'),
        spline('62.6,45! 71,41! 72,45.6 71,50!'),
        circle(63, 45.2, 2.1),
      ),
    );

    const onHead = (shape: Region): Region => place(shape, { x: 62, y: 24, turn: -7, scale: 1.08 });
    const paired = (half: Region): Region => onHead(mirror(half));
    piece(
      'head',
      'black',
      paired(
        unite(
          spline('-.1,-13! 8,-12 14.5,-7 17,1 18,7! 12,12.6 5,15 -.1,15.6!'),
          spline('4,-11! 10,-18 16,-22! 17.6,-13 15.6,-2!'),
        ),
      ),
    );
    piece('inner ear', 'pink', paired(spline('8.8,-11.6! 11.6,-15.6 14.6,-18! 15.2,-13 14.2,-8!')));
    piece(
      'whiskers',
      'white',
      paired(unite(stroke('-.1,10,1 12,8,0.9 24,8,0.4'), stroke('-.1,10,1 12,10.6,0.9 23,13.6,0.4'))),
    );
    piece('blaze and muzzle', 'white', paired(spline('-.1,-7! 1.4,0 3,5 7,7.6 8,11.6 4.6,15 -.1,16.2!')));
    piece('eye', 'yellow', paired(spline('3.8,3! 4.6,-.6 7.6,-2.6 11.6,-1.6! 10.6,1.8 7.4,3.6')));
    piece('pupil', 'black', paired(ellipse(7.4, 0.1, 1.8, 2.5)));
    piece('eye glint', 'white', onHead(unite(circle(-8, -0.8, 0.7), circle(6.8, -0.8, 0.7))));
    piece('mouth', 'char', paired(stroke('0,8,0.8 0,10.4,0.8! 2.2,11.8,0.8 4.6,10.8,0.3')));
    piece('nose', 'pink', paired(spline('-.1,6! 2.4,6.2! 1.4,7.9 -.1,9!')));
  },
});
