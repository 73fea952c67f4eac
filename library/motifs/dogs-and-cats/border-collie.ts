import {
  circle,
  defineMotif,
  ellipse,
  leaf,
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
  title: 'Border Collie',
  tags: ['dog', 'sheepdog', 'herding', 'shepherd', 'puppy', 'pet', 'farm', 'black and white', 'canine'],
  sizeIn: 20,
  draw(piece) {
    const tail = piece(
      'tail',
      'black',
      spline(
        '80,60! 90,60 95,54 96,45 93,36! 100,41 104,50! 105,47! 106,57 103,64! 105,64! 98,70! 99,72! 90,73 80,71!',
      ),
    );
    piece('tail tip', 'white', polygon('88,30 110,30 110,55 103,56 101,51 98,55 96,50 90,52'), tail);
    const body = piece(
      'body',
      'black',
      spline('18,28! 44,26! 50,38 58,46 72,47 84,52 89,64 85,75 60,76 28,75 18,62 14,46'),
    );
    piece('back highlight', 'char', spline('49,42! 59,49 70,50! 64,54 61,62! 59,57! 55,63! 53,56! 50,58!'), body);
    piece('haunch', 'char', spline('65,70! 66,60 74,54.6 82,57 85,66! 82,64! 80,70! 77,65! 73,71! 71,66!'), body);
    piece('hind paw', 'silver', spline('59,75 63,71.6 72,72.6 79,74 77,77.6 62,78'));
    piece('far front leg', 'silver', weld(unite(limb('24,63,13 16,73,8 7,75,6'), ellipse(6, 75.4, 5.6, 3.4)), 1));
    const leg = piece(
      'near front leg',
      'white',
      weld(unite(limb('46,63,13 46,74,10! 36,77,7.6 27,79,6.4'), ellipse(26, 79.4, 6, 3.6)), 1),
    );
    piece('shoulder', 'black', polygon('36,50 58,50 58,82 44,82 41,77 44,76 39,73 34,68'), leg);
    piece(
      'toe',
      'grey',
      unite(
        leaf(1.6, 77.4, -30, 4, 1),
        leaf(5, 78.6, -40, 4, 1),
        leaf(21.4, 81.6, -30, 4, 1),
        leaf(25, 82.8, -40, 4, 1),
      ),
    );
    piece(
      'ruff',
      'silver',
      spline(
        '18,30! 44,28! 48,38 48,48! 45,45! 44,54 40,61! 39,58! 35,66 29,72! 28,68! 24,70! 20,62! 18,64! 14,54 14,49! 11.6,51! 13,39',
      ),
    );
    piece(
      'bib',
      'white',
      spline('17,38! 24,42 31,46! 37,42 43,36! 43,45 40,53! 38,50! 35,59 29,66! 27,60! 24,62! 21,53! 18,56! 16,46'),
    );

    const onHead = (shape: Region): Region => place(shape, { x: 31, y: 20, turn: 9 });
    const paired = (half: Region): Region => onHead(mirror(half));
    piece(
      'head',
      'black',
      paired(
        unite(
          spline('-.1,-14! 8,-13 13.6,-8 16,0 19,7! 16.4,6.6! 17,12! 13.6,11! 11,15! 6,15 -.1,17!'),
          spline('5,-12! 9,-19 14,-22 19,-19 19,-11 15,-2!'),
        ),
      ),
    );
    piece('inner ear', 'grey', paired(spline('10,-11! 12.6,-17.6! 16.6,-14 14.6,-6.6!')));
    piece('folded ear tip', 'char', paired(spline('11,-20.6! 16,-22.4 21,-19 23,-12! 17,-15.6')));
    piece('eye patch', 'char', paired(spline('3,-4 7,-7 12,-4 13,3! 10,2! 9,6! 4,3')));
    piece('chin', 'white', paired(spline('-.1,12! 7.6,12! 5.4,19 -.1,22!')));
    piece('mouth', 'black', paired(spline('-.1,10! 9,9! 5,17 -.1,19.6!')));
    piece('tongue', 'coral', paired(spline('-.1,14! 2.8,15! 3.2,20 -.1,23.4!')));
    piece(
      'blaze and muzzle',
      'white',
      paired(spline('-.1,-14! 2.6,-13.9! 1.6,-7 2.4,0 5,5 7.6,10 6.8,14 3.4,15.4 -.1,14.2!')),
    );
    piece(
      'nose',
      'black',
      paired(unite(spline('-.1,6.4! 2.6,6.6 3.8,8.2 2.6,10.6 -.1,12!'), stroke('0,11,0.8 0,14.6,0.8'))),
    );
    piece('nose shine', 'grey', onHead(ellipse(-0.3, 7.8, 1.8, 0.6)));
    piece('eye', 'tan', paired(spline('4,-.2! 4.8,-3 7,-3.9 9.2,-2.8 10,-.8! 7,.9')));
    piece('pupil', 'black', paired(circle(6.8, -1.9, 2.1)));
    piece('eye glint', 'white', onHead(unite(circle(-7.4, -2.4, 0.65), circle(6.2, -2.4, 0.65))));
  },
});
