import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  mirror,
  place,
  spline,
  stroke,
  subtract,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Pug',
  tags: ['dog', 'fawn pug', 'wrinkles', 'curly tail', 'toy dog', 'pet', 'puppy', 'sitting'],
  sizeIn: 16,
  draw(piece) {
    piece('tail', 'tan', limb('72,76,6 81,74,6 86,68,5.6 83,62,5 77,63,4.6 77,68,3.6'));
    piece('tail curl', 'cream', limb('78,74,2 84,71,3 84.6,65,3.2 80,62.6,3 77,66,2.4'));
    const body = piece('body', 'sand', spline('24,44! 58,42! 66,55 75,68 79,82 75,92 58,94 36,91 26,78 21,60'));
    piece('belly shadow', 'bark', spline('34,70! 58,66! 59,80 64,96! 34,96!'), body);
    piece('haunch shadow', 'tan', stroke('75,73,0 66,73,2.6 61,80,3.4 62,91,3'));
    piece('hind paw', 'cream', spline('60,94 63,90 72,89.6 78,92 76,96 64,97'));
    const front = piece(
      'chest and front legs',
      'cream',
      spline(
        '24,46! 59,46! 61,62 58,77 55,90! 57,95 55,98.6 46,98.6 44,95 45.6,89 45,79! 41,80 37,78.6! 36,88 36.6,95 34,97.6 25,97.6 24,94 27,89! 24,76 20.6,61',
      ),
    );
    piece(
      'neck roll',
      'tan',
      unite(stroke('21,50,5 30,57,7 44,59,7 60,50,6'), stroke('26,64,0 35,68,2.4 45,68.6,2.6 56,62,0')),
      front,
    );
    piece('toe', 'tan', unite(...[28.4, 32.2, 48.6, 52.6].map(x => leaf(x, 99.4, -90, 5.4, 1.2))), front);

    const onHead = (shape: Region): Region => place(shape, { x: 41, y: 32, turn: 11, scale: 1.04 });
    const paired = (half: Region): Region => onHead(mirror(half));
    piece('head', 'cream', paired(spline('-.1,-21! 11,-20 19,-14 22.6,-3 23.6,8 19,17 10,22 -.1,23!')));
    piece(
      'wrinkles',
      'tan',
      paired(
        unite(
          stroke('0,-16,1.4 0,-3,2.4'),
          stroke('-.1,-13,1.6 4,-16,1.8 11,-14.6,0'),
          stroke('-.1,-7.6,1.6 5,-11.6,2 11,-11,1.6 16,-8,0'),
          stroke('10,3,4 17,6,2.6 18.6,12,2 14,19,0'),
        ),
      ),
    );
    piece(
      'mask',
      'brown',
      paired(spline('-.1,-4! 4,-4! 7,-7.6 13,-8 17.6,-3.6 17.6,2 13.6,6! 15,13 12,19 6,22 -.1,22.6!')),
    );
    piece('ear', 'black', paired(spline('13,-20! 21,-20.6 28,-15 30,-8 26,0! 21.6,-5 19,-13')));
    piece('mouth', 'black', paired(spline('-.1,8! 10,12 9,18 -.1,19.6!')));
    piece('tongue', 'coral', onHead(ellipse(0, 16.6, 3.4, 4.6)));
    piece('muzzle', 'char', paired(spline('-.1,-1.6! 6,0 11,5 13.4,12 10.6,17 5.6,15.6 -.1,12.6!')));
    piece(
      'nose',
      'black',
      paired(unite(spline('-.1,0.6! 3.6,0.8 5.6,3.2 3.8,6.4 -.1,8!'), stroke('0,7,1.2 0,13,1.2'))),
    );
    piece('nose shine', 'white', onHead(ellipse(-0.6, 2.4, 2.2, 0.6)));
    piece('eye', 'black', paired(circle(11.4, -1.8, 4.5)));
    piece('iris', 'bark', paired(subtract(circle(11.4, -1.8, 3.5), ellipse(11.4, -2.9, 2.8, 3.1))));
    piece('eye glint', 'white', onHead(unite(circle(-12.5, -3.2, 1.2), circle(10.3, -3.2, 1.2))));
  },
});
