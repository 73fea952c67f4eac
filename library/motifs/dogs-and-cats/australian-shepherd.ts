import { circle, defineMotif, ellipse, mirror, place, spline, stroke, unite, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Australian Shepherd',
  tags: ['dog', 'aussie', 'blue merle', 'herding', 'sheepdog', 'blue eyes', 'pet', 'portrait'],
  sizeIn: 16,
  draw(piece) {
    const chest = piece(
      'shoulders',
      'grey',
      spline(
        '-21,4! 21,4! 28,20 34,36! 30,35! 34,45 33,55! 29,51! 24,60! 0,58! -23,60! -27,51! -32,54! -32,44 -28,34! -32,35! -27,20',
      ),
    );
    piece(
      'shoulder patch',
      'black',
      unite(
        spline('-36,12! -18,10! -18,38! -24,42! -24,34! -29,38! -27,27! -34,30!'),
        spline('20,24! 27,22! 27,30! 36,34! 36,46! 30,43! 29,50! 20,46!'),
      ),
      chest,
    );
    piece(
      'ruff',
      'silver',
      spline(
        '-19,14! 19,14! 24,30 25,45! 22,42! 21,53 16,64! 13,59! 8,67! 5,65! -1,72! -6,64! -9,67! -13,59! -17,63! -21,52 -21,42! -25,45! -24,30',
      ),
    );
    piece(
      'bib',
      'white',
      spline(
        '-17,27! -3,37 16,29! 18,39 16,51! 13,47! 11,55 7,61! 5,57! -1,66! -6,57! -8,60! -12,53 -13,47! -16,51! -18,39',
      ),
    );

    const onHead = (shape: Region): Region => place(shape, { turn: 7 });
    const paired = (half: Region): Region => onHead(mirror(half));
    const head = piece(
      'head',
      'grey',
      paired(spline('-.1,-25! 11,-24 19,-17 22,-5 26,7! 23,6! 25,15! 21,13! 19,21! 11,24 -.1,26!')),
    );
    piece(
      'merle patch',
      'black',
      onHead(
        unite(
          spline('3,-26! 24,-26! 28,8! 20,4! 16,0 3,2! 4,-12 8,-17 5,-20'),
          spline('-18,-22! -11,-22 -8,-19 -12,-17 -14,-13 -18,-12 -18,-6 -24,-3!'),
          spline('-27,3! -21,1 -19,6 -20,11 -27,13!'),
        ),
      ),
      head,
    );
    piece(
      'copper point',
      'rust',
      paired(unite(spline('6,1 12,0.6 18,2 20,9! 18,9! 17,17! 10,21 6,12'), ellipse(8, -12.6, 3, 1.9, 10))),
    );
    piece('blaze and muzzle', 'white', paired(spline('-.1,-25! 5,-24.8! 3,-15 3.4,-5 7,2 11.6,9 12,18 8,27 -.1,30!')));
    piece(
      'nose and mouth',
      'black',
      paired(
        unite(
          spline('-.1,4.6! 4,5 6,7.6 4.4,11.4 -.1,13.6!'),
          stroke('0,12,1.2 0,18,1.2'),
          spline('-.1,17! 5,18.4 10,16.6 14,12! 11,19.6 6,25.6 -.1,27!'),
        ),
      ),
    );
    piece('tongue', 'coral', paired(spline('-.1,20! 4.2,20.6! 4.8,27 3,31 -.1,32!')));
    piece('nose shine', 'grey', onHead(ellipse(-0.6, 6.8, 2.8, 0.9)));
    piece('eye rim', 'black', paired(spline('5.6,-3.4! 6.6,-7.6 10,-9 13.4,-7.4 15.2,-4.4! 10.6,-2.2')));
    piece('iris', 'sky', paired(circle(10.1, -5.6, 2.6)));
    piece('pupil', 'black', paired(circle(10.1, -6.2, 1.9)));
    piece('eye glint', 'white', onHead(unite(circle(-10.9, -6.6, 0.7), circle(9.3, -6.6, 0.7))));
    piece('ear', 'char', paired(spline('9,-23.6! 18,-28 27,-26 31.6,-18 31,-7! 28,-10! 25,-4! 20,-11 16,-19')));
  },
});
