import {
  circle,
  defineMotif,
  ellipse,
  limb,
  mirror,
  place,
  polygon,
  spline,
  stroke,
  tufts,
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
      'far leg',
      'bark',
      weld(
        unite(
          limb('34,56,10 39,70,6 43,82,4 45,88,4'),
          ellipse(43.6, 89, 3.8, 2.2),
          limb('72,52,14 66,66,8 69,77,4.4 64,88,4'),
          ellipse(62.4, 89, 3.8, 2.2),
        ),
        0.8,
      ),
    );
    piece('tail', 'brown', limb('78,46,7 86,38,5 88,26,4.4 84,15,4 86,7,3.6 92,5,3'));
    const body = piece(
      'body',
      'parch',
      weld(
        unite(
          spline('17,30 31,28 38,39 50,42 66,39 78,40 84,48 82,59 70,61 58,62 42,65 28,62 20,52 18,42'),
          limb('29,54,13 27,68,7.4 21,81,4.6 18,89,4.4'),
          ellipse(16, 90, 4.2, 2.4),
          limb('76,51,16 78,64,11 87,75,5 89,78,4.6 89,89,4.2'),
          ellipse(87.4, 90, 4.2, 2.4),
        ),
        1.4,
      ),
    );
    piece(
      'back shading',
      'sand',
      spline(
        '30,28! 88,34! 96,80! 80,76! 79,64 76,56! 74,58! 70,48! 66,52! 63,48! 58,53! 55,49! 49,53! 47,48! 41,52! 35,45 29,40!',
      ),
      body,
    );
    piece('spine', 'tan', stroke('31,30,4 38,39,5 50,42,6 66,39,7 79,41,7 85,54,5 84,66,0'), body);
    piece('belly shadow', 'tan', spline('36,54! 37,62! 50,61.4 66,57.6! 68,50! 70,58 75,67! 33,70! 34.6,62'), body);
    piece(
      'stocking',
      'brown',
      unite(
        polygon('8,95 14,72 23,72 24.6,75 27,69 28,74 33,70 28,95'),
        polygon('74,71 79,69 78,63 82,67 83,62 96,70 96,95 78,95'),
      ),
      body,
    );
    piece(
      'chest',
      'white',
      unite(spline('18,36 29,36 29,46 24,52 19,48'), tufts('21,48 25,49 28,44', 3, 78, 90, 10, 4)),
      body,
    );

    const onHead = (shape: Region): Region => place(shape, { x: 22, y: 26, turn: 6, scale: 0.98 });
    const paired = (half: Region): Region => onHead(mirror(half));
    piece('ear', 'brown', paired(spline('3,-10! 10,-17.6 17.6,-21.6! 17.6,-11 13,-1!')));
    piece('inner ear', 'tan', paired(spline('7,-9! 11,-14.4 15.4,-17.4! 15,-11 12,-4!')));
    const head = piece('head', 'cream', paired(spline('-.1,-12! 7,-11 12.6,-6.6 14.6,1 12,8 6,13.4 -.1,15.6!')));
    piece('mask edge', 'tan', paired(spline('-.1,-11! 3,-7 9,-6 13,-2 12,6 7,14 -.1,17!')), head);
    piece('mask', 'brown', paired(spline('-.1,-7! 3,-4 8,-4.4 11.8,-2.6 10.6,4 7,10 4.4,14 -.1,15.6!')));
    piece('eye', 'sky', paired(spline('2.8,2.8! 4.6,-1 7.6,-2.2 10.6,-2! 9.2,1.6 6.2,3')));
    piece('pupil', 'black', paired(ellipse(6.4, 0.2, 1.3, 2.1)));
    piece('eye glint', 'white', onHead(unite(circle(-7, -0.6, 0.55), circle(5.8, -0.6, 0.55))));
    piece(
      'whiskers',
      'white',
      paired(unite(stroke('-.1,10,0.9 10,9,0.8 20,9.6,0.4'), stroke('-.1,10,0.9 9,11.4,0.8 18,15,0.4'))),
    );
    piece('muzzle', 'bark', paired(spline('-.1,6! 3.6,7.4 5.6,10.4 3.8,13.4 -.1,14.8!')));
    piece(
      'nose and mouth',
      'black',
      paired(unite(spline('-.1,6! 2.5,6.2! 1.4,8 -.1,9!'), stroke('0,8,0.8 0,10.6,0.8! 2,11.8,0.8 4,11,0.3'))),
    );
  },
});
