import { circle, defineMotif, ellipse, mirror, place, spline, stroke, unite, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Rottweiler',
  tags: ['dog', 'rottie', 'black and tan', 'guard dog', 'pet', 'portrait', 'canine'],
  sizeIn: 16,
  draw(piece) {
    piece('tail', 'black', stroke('82,41,8 92,37,6 97,28,4.4 95,18,0'));
    const farLegs = piece(
      'far leg',
      'black',
      unite(
        spline('14,52! 29,58! 27,72 25.6,82 25.6,89 20,91 13,90 13.4,86 17,83.4 16.4,70'),
        spline('63,56! 80,56! 76,68 78,76! 76,83 75.6,89 70,90 64.6,89 65,85.6 69,83.4 69,77 64,68'),
      ),
    );
    piece('far sock', 'rust', spline('10,76! 18,78! 21,73! 28,79! 66,79! 71,76! 80,81! 80,94! 10,94!'), farLegs);
    const body = piece(
      'body',
      'black',
      spline(
        '13,26! 42,18! 48,30 57,35 69,36 80,36 88,43 90,55 91,66 96,75! 95.4,84 95,91 89,92.6 83.6,91.6 84,88 87.6,85.6 87,79 79,72 73,61! 62,65 47,68! 45,77 43.6,85 43.6,92 38,94 30.6,93 31,88.6 34.6,86 34,78 32,68! 21,65 13,56 10.6,42',
      ),
    );
    piece(
      'coat sheen',
      'char',
      unite(
        spline('43,39! 49,42 51,51 46,63! 45,55! 42,59! 43.6,49'),
        spline('51,35.6! 61,38.6 72,39 81,39.6 86,47 86.6,61! 83,55! 82,62! 77,52 72,45 60,43'),
      ),
    );
    piece(
      'sock',
      'rust',
      unite(
        spline('30,70! 36,73 39,79! 41,75! 47,80! 47,96! 28,96!'),
        spline('75,66! 83,70 90,78! 92,77! 98,82! 98,95! 80,95!'),
      ),
      body,
    );
    piece(
      'chest mark',
      'rust',
      unite(
        spline('13.6,49! 19,50 23.4,54! 20.6,54.6! 20,58! 16,54.6'),
        spline('38,50! 32,50.6 27,54.4! 30,55! 30.6,58.6! 35,55.6'),
      ),
    );
    piece('collar', 'red', stroke('11.6,35,4 19,41,4 29,42,4 40,37,4 46.6,28,4'));
    piece('tag', 'tan', circle(25.6, 46, 2.6));

    const onHead = (shape: Region): Region => place(shape, { x: 27, y: 17, turn: 7, scale: 0.84 });
    const paired = (half: Region): Region => onHead(mirror(half));
    piece('head', 'char', paired(spline('-.1,-20! 10,-19 17,-13 20,-2 20,8 16,17 8,23 -.1,25!')));
    piece(
      'cheeks and chin',
      'rust',
      paired(spline('-.1,8! 9,5! 12,1.6 16.4,3 16.4,9 12.6,14! 10.6,20 6,25 -.1,26.2!')),
    );
    piece('mouth', 'black', paired(spline('-.1,3! 9,3! 13.4,9! 9.6,17 5,22 -.1,23!')));
    piece('tongue', 'coral', paired(spline('-.1,16.6! 4.2,16.8! 4.6,22 3,26 -.1,27!')));
    piece('muzzle', 'rust', paired(spline('-.1,-1! 5,0 8.6,4 11,9 10,13.6 5.4,15.6 -.1,13.6!')));
    piece(
      'nose and furrow',
      'black',
      paired(unite(spline('-.1,-17! 1.2,-9 3,-3 5.4,2 6,5.6 3.4,9 -.1,10.4!'), stroke('0,8,1.3 0,14.4,1.3'))),
    );
    piece('nose shine', 'grey', onHead(ellipse(-0.4, 4, 3, 1)));
    piece('eyebrow', 'rust', paired(ellipse(7, -11.6, 2.7, 1.9, -10)));
    piece('eye', 'tan', paired(spline('5.2,-3.4! 6,-7 8.8,-8.2 11.6,-6.6 12.4,-3.8! 8.8,-2')));
    piece('pupil', 'black', paired(circle(8.6, -5.6, 2.5)));
    piece('eye glint', 'white', onHead(unite(circle(-9.3, -6.2, 0.95), circle(7.9, -6.2, 0.95))));
    piece('ear', 'black', paired(spline('10,-19.6! 19,-19 26,-14 28.6,-6 25.6,2 22,5.4! 18,-2 15.6,-12')));
  },
});
