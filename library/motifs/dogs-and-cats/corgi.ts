import {
  circle,
  defineMotif,
  ellipse,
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
  title: 'Corgi',
  tags: ['dog', 'pembroke', 'welsh corgi', 'herding', 'short legs', 'pet', 'puppy', 'canine'],
  sizeIn: 18,
  draw(piece) {
    piece(
      'far leg',
      'silver',
      unite(limb('29,62,10 24,71,7 19,76,6 16,76.4,5.6'), limb('75,60,11 74,70,7 72,77,5.6 68,78,5')),
    );
    const body = piece(
      'body',
      'orange',
      spline(
        '16,34! 42,28! 50,38 64,40 80,38 91,41 96,50 94,61 95,69! 95,76 93,81 85,81 84.6,78 88,75 86,71 78,66! 64,69 48,70! 46,76 45,81.6 36,82 34.6,79 38,76 36,70! 23,66 15,52',
      ),
    );
    piece(
      'back shadow',
      'rust',
      spline(
        '40,26! 60,36 92,36! 97,50! 91,46! 90,49! 83,45! 81,48! 73,45.6! 70,49! 63,46! 59,50! 53,46! 50,50! 42,42',
      ),
      body,
    );
    piece('thigh shadow', 'rust', stroke('81,51,0 77,57,2.6 79,66,3.4'), body);
    piece('belly', 'silver', spline('47,66! 52,62! 54,64.6! 60,61.6! 62,64! 69,61! 70,63! 77,62! 80,69! 48,73!'), body);
    piece('chest shadow', 'silver', spline('10,34! 43,32! 44,44 41,53! 39.6,50.6! 38,60 39,68! 34,74! 10,68!'), body);
    piece(
      'sock',
      'white',
      unite(
        spline('32,71! 38,69! 41,72! 43,69.6! 49,72! 49,85! 32,85!'),
        spline('82,72! 88,70! 90,72.6! 93,69! 99,71! 99,85! 82,85!'),
      ),
      body,
    );
    piece(
      'bib',
      'white',
      spline('15,43! 26,48 38,43! 37,52 34,59! 33,56! 31,63 28,69! 25,64! 23,66! 19,60 18.6,57! 16,58! 14,51'),
    );

    const onHead = (shape: Region): Region => place(shape, { x: 28, y: 26, turn: -7, scale: 0.84 });
    const paired = (half: Region): Region => onHead(mirror(half));
    piece(
      'head',
      'orange',
      paired(
        unite(
          spline('-.1,-16! 10,-15 17,-8 20,2 23,9! 20,9.6! 20,14! 11,20 -.1,22!'),
          spline('5,-14! 11,-26 20,-35 23.6,-34 25,-20 19,-4!'),
        ),
      ),
    );
    piece('inner ear', 'cream', paired(spline('10.6,-14! 14.6,-23 21,-30.6! 22,-20 18.4,-9! 16,-14!')));
    piece(
      'muzzle and blaze',
      'white',
      paired(spline('-.1,-16! 2.4,-15.6! 2,-7 4,0 9,4.6 16,6 21,10! 18,15 10,21 6,25 -.1,26.6!')),
    );
    piece(
      'nose and mouth',
      'black',
      paired(
        unite(
          spline('-.1,4.6! 3.4,4.8 4.8,7 3.4,10 -.1,11.6!'),
          stroke('0,10,1.1 0,15,1.1'),
          spline('-.1,14! 5,15.2 9.6,13.4 12.6,9.6! 10,16.6 5.6,22 -.1,23.4!'),
        ),
      ),
    );
    piece('tongue', 'coral', paired(spline('-.1,17! 3.8,17.6! 4.2,23 2.6,26.6 -.1,27.4!')));
    piece('nose shine', 'silver', onHead(ellipse(-0.6, 6.4, 2.2, 0.7)));
    piece('eye', 'black', paired(spline('5.2,-0.6! 6,-4.4 9,-5.8 12,-4.6 13.4,-2.4! 9.6,0.2')));
    piece('iris', 'rust', paired(subtract(circle(9, -2.8, 2.4), ellipse(9, -3.6, 1.9, 2.2))));
    piece('eye glint', 'white', onHead(unite(circle(-9.7, -3.8, 0.9), circle(8.3, -3.8, 0.9))));
  },
});
