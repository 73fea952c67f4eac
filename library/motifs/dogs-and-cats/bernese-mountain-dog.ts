import {
  circle,
  defineMotif,
  ellipse,
  mirror,
  place,
  polygon,
  spline,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Bernese Mountain Dog',
  tags: ['dog', 'berner', 'bernese', 'swiss', 'tricolor', 'pet', 'canine', 'sitting'],
  sizeIn: 18,
  draw(piece) {
    const tail = piece(
      'tail',
      'black',
      spline('30,84! 20,83 13,77 10,67! 5,74 5,81! 3,80! 6,88 11,92! 9,93! 19,96 32,95!'),
    );
    piece('tail tip', 'white', polygon('0,64 16,64 15,77 11,76 11,80 7,78 6,83 0,82'), tail);
    piece(
      'body',
      'black',
      spline('43,28! 76,28! 81,42 83,56! 81,55! 79,68 76,80! 73,92! 50,95 32,96 24,89 23,77 29,64 38,53 40,42'),
    );
    piece(
      'coat sheen',
      'char',
      unite(
        spline('27,80! 30,70 38,66 46,71 48,82! 44,78! 43,84! 39,78! 36,84! 33,77!'),
        spline('42,44! 47,48 49,60! 46,57! 44,63! 42,59! 36,62! 40,53'),
      ),
    );
    piece(
      'leg',
      'rust',
      unite(
        spline('51,74! 54,77! 56,73! 60,77! 60,94! 51,94!'),
        spline('67,77! 71,73! 73,77! 77,73! 75.6,93! 67,93!'),
        spline('32,92 36,88.6 45,89! 45,96.4! 35,96.4'),
      ),
    );
    piece(
      'paw',
      'white',
      unite(
        spline('51,89! 54,91! 56,88! 60,90! 62,95 60,99 51,99 49.6,95'),
        spline('67,89! 70,87! 72,90! 76,88! 79,94 77,98 68,98 66.4,94'),
        spline('42,88.6! 47,90 48.6,94 46,96.6 41,96.6! 43,93'),
      ),
    );
    piece(
      'chest shadow',
      'silver',
      spline('52,38! 72,38! 76,50 74,62! 72,59! 69,69 63.6,78! 58,70 56,61! 53,64! 50,51'),
    );
    piece('bib', 'white', spline('54,48! 62,51 72,47! 72,55 70,60! 68,58! 66.6,65 63.6,72! 60,65 59,57! 56,59!'));

    const onHead = (shape: Region): Region => place(shape, { x: 61, y: 23, turn: 8, scale: 0.8 });
    const paired = (half: Region): Region => onHead(mirror(half));
    piece('head', 'black', paired(spline('-.1,-25! 11,-24 19,-17 22,-5 23,8 19,19 11,24 -.1,26!')));
    piece(
      'cheek and brow',
      'rust',
      paired(unite(spline('6,2 12,1 17,3 18.6,10 16,18 10,22 6,12'), ellipse(8.6, -13, 3.2, 2.2, 10))),
    );
    piece(
      'blaze and muzzle',
      'white',
      paired(spline('-.1,-25! 4.6,-24.8! 2.6,-15 2.8,-5 6.6,2 11.6,9 12,18 8,27 -.1,30!')),
    );
    piece(
      'nose and mouth',
      'black',
      paired(
        unite(
          spline('-.1,4! 4.4,4.4 6.6,7.4 4.8,11.4 -.1,13.6!'),
          stroke('0,12,1.2 0,18,1.2'),
          spline('-.1,17! 5,18.6 10,17 14.6,12! 11,20 6,25.6 -.1,27!'),
        ),
      ),
    );
    piece('tongue', 'coral', paired(spline('-.1,20! 4.2,20.6! 4.8,27 3,31 -.1,32!')));
    piece('eye', 'tan', paired(spline('6.2,-3.6! 7,-7.2 10,-8.4 13,-7 14.2,-4! 10.4,-2.2')));
    piece('pupil', 'black', paired(circle(10, -6, 2.5)));
    piece('eye glint', 'white', onHead(unite(circle(-10.8, -6.6, 0.9), circle(9.2, -6.6, 0.9))));
    piece('ear', 'char', paired(spline('13,-23.6! 22,-22 30,-13 32,-2 30,6! 28,4! 25,10! 21,2 19.6,-12')));
  },
});
