import {
  circle,
  defineMotif,
  ellipse,
  grow,
  limb,
  mirror,
  place,
  spline,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Ragdoll Cat',
  tags: ['kitty', 'ragdoll', 'blue eyes', 'longhair', 'fluffy', 'colorpoint', 'pet', 'feline', 'lying down'],
  sizeIn: 18,
  draw(piece) {
    piece(
      'tail',
      'brown',
      spline(
        '84,54! 94,56 101,63! 99,63.6! 104,71 103,80! 101,78! 97,86 89,90! 89.6,87.6! 81,90 71,87! 76,85! 73,81! 82,80 88,75 84,68!',
      ),
    );
    piece('tail lock', 'bark', spline('89,58! 97,65 99,75! 97,73! 94,81 88,85! 88,83! 80,85! 88,79 92,71'));
    const body = piece('body', 'sand', spline('22,38! 46,36! 58,43 73,43 86,48 92,58 89,69 80,73! 50,74 26,71 18,58'));
    piece(
      'back shadow',
      'tan',
      spline('44,32! 90,42! 95,66! 88,62! 86,65! 83,57! 80,59! 76,52! 73,55! 67,50! 64,53! 58,48! 54,50!'),
      body,
    );
    piece(
      'belly fur',
      'cream',
      spline('46,56! 54,61! 56,58! 62,63! 65,60! 70,65! 74,63! 76,72! 68,76! 66,74! 60,77! 58,74.6! 51,77! 44,72!'),
    );
    piece('hind paw', 'white', spline('66,74 69,70 77,68.6 84,69 84,73 76,76 69,77'));
    piece(
      'ruff and far foreleg',
      'silver',
      unite(
        spline('15,34! 48,32! 53,43 53,54! 50,52! 49,64 40,73 22,70 15,61 15,56! 11,58! 11,46'),
        limb('26,65,11 15,72,8 7,73.6,7'),
      ),
    );
    piece(
      'bib and near foreleg',
      'white',
      unite(
        spline('16,43! 32,49 48,41! 49,50 47,57! 49,64 44,71! 36,66! 31,70! 27,63! 24,66! 21,58 20.6,54! 17,56!'),
        limb('43,65,11 36,75,8.6 25,78,7.6'),
      ),
    );

    const onHead = (shape: Region): Region => place(shape, { x: 31, y: 28, turn: -11, scale: 1.14 });
    const paired = (half: Region): Region => onHead(mirror(half));
    piece('ear', 'brown', paired(spline('4,-11! 10,-17.6 16,-21! 18,-13 16,-2!')));
    piece('inner ear', 'sand', paired(spline('8.6,-11! 11.6,-15 14.8,-17.4! 15.6,-12 14.4,-6!')));
    piece(
      'head',
      'sand',
      paired(spline('-.1,-13! 8,-12 14.5,-7 17.4,0 20.6,6! 18,6! 18.6,11! 15,10.6! 13,15! 7,15 -.1,16!')),
    );
    piece('mask', 'bark', paired(spline('-.1,-9.6! 6,-8.6 12,-5 14.6,1 13,7 8,9 -.1,8!')));
    piece(
      'whiskers',
      'white',
      paired(unite(stroke('-.1,10,1 12,8.6,0.9 24,9,0.4'), stroke('-.1,10,1 12,11,0.9 23,14,0.4'))),
    );
    piece('blaze and muzzle', 'white', paired(spline('-.1,-8! 1.8,-1 3.6,4.6 8,8 10,12 6,15.6 -.1,16.8!')));
    const eye = spline('3.4,3.4! 4.2,-.8 7.4,-3 11.8,-1.8! 11,2 7.4,4');
    piece('eye rim', 'brown', paired(eye));
    piece('eye', 'sky', paired(grow(eye, -0.6)));
    piece('pupil', 'brown', paired(ellipse(7.3, 0.3, 1.8, 2.3)));
    piece('eye glint', 'white', onHead(unite(circle(-8, -0.7, 0.7), circle(6.6, -0.7, 0.7))));
    piece('mouth', 'bark', paired(stroke('0,8,0.8 0,10.4,0.8! 2.2,11.8,0.8 4.6,10.8,0.3')));
    piece('nose', 'pink', paired(spline('-.1,6! 2.4,6.2! 1.4,7.9 -.1,9!')));
  },
});
