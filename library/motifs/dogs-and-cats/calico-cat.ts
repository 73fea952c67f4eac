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
  title: 'Calico Cat',
  tags: ['kitty', 'kitten', 'calico', 'tortoiseshell', 'patches', 'tricolor', 'pet', 'feline', 'walking'],
  sizeIn: 18,
  draw(piece) {
    const tail = piece('tail', 'black', limb('20,46,7 12,36,6.4 11,24,6 15,14,5.6 13,6,5 8,5,4.4'));
    piece('tail patch', 'orange', spline('2,19! 12,20 22,17! 22,31! 12,33 2,30!'), tail);
    piece(
      'far leg',
      'silver',
      unite(limb('30,58,12 33,69,7.6 31,76,5.4 35,84,5 38,85,5'), limb('70,58,10 78,69,6.4 84,75,5.4 84,80,5.4')),
    );
    const body = piece(
      'body',
      'white',
      spline(
        '79,34! 60,32! 52,40 38,39 24,39 16,46 15,58 14,66 9,72! 9,81 10,87 18,87.6 18.6,84 15,82 16,75 24,69 30,62! 42,65 56,65! 58,75 58,84 60,88 67,88 67.6,84.6 64.6,82 66,73 69,64! 77,57 81,46',
      ),
    );
    piece(
      'belly shadow',
      'silver',
      unite(stroke('31,52,0 30,62,4 42,65,7 55,64,6 57,57,0'), spline('58,34! 84,34! 79,47 71,50 63,46')),
      body,
    );
    piece(
      'ginger patch',
      'orange',
      unite(
        spline('10,36! 36,34! 35,46 29,51 25,59 19,61 10,57!'),
        spline('46,34! 60,30! 63,46 62,55 56,57 52,51 46,48'),
      ),
      body,
    );
    piece(
      'black patch',
      'black',
      unite(spline('30,35! 51,35! 51,44 47,48 46,55 40,57 36,51 31,47'), spline('10,53! 17,52 21,57 19,64 10,68!')),
      body,
    );

    const onHead = (shape: Region): Region => place(shape, { x: 72, y: 27, turn: 8, scale: 1.04 });
    const paired = (half: Region): Region => onHead(mirror(half));
    const head = piece(
      'head',
      'white',
      paired(
        unite(
          spline('-.1,-13! 8,-12 14.5,-7 17,1 17.6,7! 12,12.6 5,15 -.1,15.6!'),
          spline('4,-11! 10,-18 16,-22! 17.6,-13 15.6,-2!'),
        ),
      ),
    );
    piece('ginger face patch', 'orange', onHead(spline('1,-25! 0,-10 -2.4,-2 -4,4 -10,7 -20,9! -22,-25!')), head);
    piece('black face patch', 'black', onHead(spline('1,-25! 1.6,-12 3.6,-6 10,-4.6 14,0 20,4! 22,-25!')), head);
    piece('inner ear', 'pink', paired(spline('8.4,-11.6! 11.4,-15.8 14.8,-18.4! 15.6,-13 14.4,-7.4!')));
    piece(
      'whiskers',
      'grey',
      paired(unite(stroke('-.1,10,1 12,8.6,0.9 23,9,0.4'), stroke('-.1,10,1 12,11,0.9 22,14,0.4'))),
    );
    piece('muzzle', 'white', onHead(ellipse(0, 10, 7, 4.6)));
    const eye = spline('3.2,3.6! 4,-.8 7.4,-3 11.8,-1.8! 11,2 7.4,4');
    piece('eye rim', 'black', paired(eye));
    piece('eye', 'lime', paired(grow(eye, -0.6)));
    piece('pupil', 'black', paired(ellipse(7.2, 0.3, 1.9, 2.5)));
    piece('eye glint', 'white', onHead(unite(circle(-7.9, -0.8, 0.7), circle(6.5, -0.8, 0.7))));
    piece('mouth', 'black', paired(stroke('0,8,0.8 0,10.4,0.8! 2.2,11.8,0.8 4.6,10.8,0.3')));
    piece('nose', 'pink', paired(spline('-.1,6! 2.4,6.2! 1.4,7.9 -.1,9!')));
  },
});
