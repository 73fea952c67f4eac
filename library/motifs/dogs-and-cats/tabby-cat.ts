import {
  circle,
  defineMotif,
  ellipse,
  grow,
  limb,
  mirror,
  place,
  rim,
  spline,
  stroke,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Tabby Cat',
  tags: ['kitty', 'kitten', 'pet', 'feline', 'striped', 'sitting', 'gray cat', 'green eyes', 'house cat', 'gray tabby'],
  sizeIn: 18,
  draw(piece) {
    const tail = piece('tail', 'grey', limb('66,91,9 80,90,8.4 88,80,8 85,68,7.6 84,58,7 89,52,6'));
    const stripes = (...lines: string[]): Region => unite(...lines.map(stroke));
    piece(
      'tail rings',
      'char',
      unite(
        rim(tail, -1.3, -0.9),
        stripes(
          '80,96,4 77,85,1',
          '90,90,4 81,83,1',
          '94,78,4 83,78,1',
          '91,67,4 80,71,1',
          '89,60,4 79,61,1',
          '92,57,7 85,48,7',
        ),
      ),
      tail,
    );
    const body = piece(
      'body',
      'grey',
      spline('27,34 50,32 55,45 66,55 74,70 75,86 67,95 50,95 36,94 29,74 23,58 23,45'),
    );
    piece(
      'back stripes',
      'char',
      stripes(
        '51,34,3 55,45,3 66,55,3.4 74,70,3.4 75,86,2',
        '56,43,4 50,48,3 44,49,0',
        '63,50,4 56,55,3.4 50,58,0',
        '69,57,4 61,62,3.4 53,66,0',
        '74,69,3 64,69,3 56,75,2 53,86,0',
        '76,77,4 68,76,3 60,80,0',
        '76,86,4 68,83.6,3 60,87,0',
      ),
      body,
    );
    piece('belly shadow', 'char', spline('33,60! 48,62! 53,80 56,97! 33,97!'), body);
    piece('hind paw', 'silver', spline('51,94 56,91 65,92 68,95 64,98 53,98'));
    const legs = piece(
      'front legs',
      'grey',
      weld(
        unite(
          stroke('29,54,11 32,72,8.6 33,86,7 33,95,7'),
          stroke('46,58,10 44.6,72,9 43,86,7 43,96,7'),
          ellipse(32, 95.6, 4.8, 3.2),
          ellipse(43.4, 96.2, 4.8, 3.2),
          ellipse(37, 58, 10, 6),
        ),
        0.5,
      ),
    );
    piece(
      'leg stripe',
      'char',
      stripes(
        '24,58,3 29,62,2.4 33,62,0',
        '26,66,3 31,69,2.4 36,69,0',
        '27,74,2.6 32,76,2.2 37,75,0',
        '51,66,3 45,69,2.4 40,69,0',
        '50,74,2.6 44,76.6,2.2 39,76,0',
      ),
      legs,
    );
    piece(
      'white sock',
      'white',
      spline('24,85! 30,83! 32,85! 34,82! 38,86! 41,83! 43,86! 46,83! 52,86! 52,101! 24,101!'),
      legs,
    );
    piece(
      'chest',
      'silver',
      spline(
        '25,38! 49,36! 49,46 46,55! 44.6,52! 43,60 40,65! 39.6,62! 37.6,71! 34,63 33.4,59! 32,62! 28.6,55 28,51! 26.4,53! 24.6,45',
      ),
    );
    piece('bib', 'white', spline('28,42! 38,46 46,41! 44,50! 42,48! 40.6,56 37.6,62! 35,56 34,52! 32,54! 29,48'));

    const onHead = (shape: Region): Region => place(shape, { x: 37, y: 25, turn: -8, scale: 1.08 });
    const paired = (half: Region): Region => onHead(mirror(half));
    const head = piece(
      'head',
      'grey',
      paired(
        unite(
          spline('-.1,-13! 8,-12 14.5,-7 17,1 18.4,6! 16.4,6.6! 16.6,9.6! 11,13 5,15 -.1,15.6!'),
          spline('4,-11! 10,-18 16,-22! 17.6,-13 15.6,-2!'),
        ),
      ),
    );
    piece('inner ear', 'pink', paired(spline('8.4,-11.6! 11.4,-15.8 14.8,-18.4! 15.6,-13 14.4,-7.4!')));
    piece(
      'forehead stripes',
      'char',
      paired(stripes('0,-13,2.6 0,-8,2 0,-2,0', '-.1,-13,2.4 4.6,-12.4,2.4', '4.8,-13,2.6 4.2,-8,2 3,-4,0')),
      head,
    );
    piece('whiskers', 'white', paired(stripes('-.1,10,1 12,8.6,0.9 24,9.6,0.4', '-.1,10,1 12,11,0.9 22,14.6,0.4')));
    piece('muzzle', 'white', paired(spline('-.1,0! 1.8,4.4 5.6,7 7.4,10.4 5.6,13.6 3,15.8 -.1,16.4!')));
    const eye = spline('3.2,3.6! 4,-.8 7.4,-3 11.8,-1.8! 11,2 7.4,4');
    piece('eye rim', 'black', paired(unite(eye, stroke('11,-1.2,1.4 14,0,1.7 17.4,3.4,0'))));
    piece('eye', 'lime', paired(grow(eye, -0.6)));
    piece('pupil', 'black', paired(ellipse(7.2, 0.3, 1.7, 2.5)));
    piece('eye glint', 'white', onHead(unite(circle(-7.9, -0.8, 0.7), circle(6.5, -0.8, 0.7))));
    piece('mouth', 'char', paired(stroke('0,8,0.8 0,10.4,0.8! 2.2,11.8,0.8 4.6,10.8,0.3')));
    piece('nose', 'coral', paired(spline('-.1,6! 2.4,6.2! 1.4,7.9 -.1,9!')));
  },
});
