import { circle, defineMotif, ellipse, mirror, place, spline, stroke, unite, weld, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Golden Retriever',
  tags: ['dog', 'golden', 'retriever', 'pet', 'puppy', 'canine', 'standing', 'best friend'],
  sizeIn: 18,
  draw(piece) {
    const tail = piece(
      'tail',
      'orange',
      spline('68,86! 80,84 87,76 89,63! 95,70 97,78! 99,76! 98,85 95,90! 98,90! 91,96 86,97! 87,99! 78,99 68,97!'),
    );
    piece(
      'tail highlight',
      'gold',
      spline('68,84! 84,74 89,62! 93,73 92.6,81! 94.6,80! 90,88 85,90.6! 87,92! 78,94 68,93!'),
      tail,
    );
    piece(
      'far foreleg',
      'orange',
      spline('20,62! 33,66! 32,82 31.6,92 31,98 25,99.4 19.6,98.4 20,94.6 23.4,92 22.6,80'),
    );
    const body = piece(
      'body',
      'orange',
      spline('22,30! 50,26! 55,42 62,54 71,66 77,81 75,94 68,98! 46,96! 34,88 26,72 18,52'),
    );
    piece('belly shadow', 'rust', spline('30,70! 56,64! 58,80 60,99! 31,99!'), body);
    piece(
      'haunch',
      'gold',
      weld(
        unite(
          spline('53,81 58,71 66,70 73,78 74,90! 71.6,88.6! 70,96 60,94 55,89'),
          spline('51,99! 51.6,95 58,92.6 70,92 71,97.6 62,99.4'),
        ),
        0.6,
      ),
    );
    piece(
      'shoulder and foreleg',
      'gold',
      spline(
        '34,40! 51,36! 55,48 59,58! 56,57! 56.6,67! 54,65! 52,75 51,81! 49,79! 48,88! 46.6,87! 46.6,95 45.4,100 39,101 34,100 34.4,96 38,93 37.4,82 35,68',
      ),
    );
    piece('ruff', 'gold', spline('20,30! 48,30! 44,56 32,78! 22,68 20,64! 18,66! 16,56 16.4,51! 14,52! 16,41'));
    piece('neck shadow', 'orange', spline('19,30! 51,30! 50,42 47,50! 45,47! 40,55 26,54 22,47! 20,49! 18.6,40'));
    piece(
      'chest feathering',
      'cream',
      spline(
        '23,44! 34,47 44,43! 45,53 43.6,61! 41.6,58! 39.6,66 37,72! 35.6,68.6! 32,78! 28,70 27.6,66! 25,69! 23,61 23,57! 20.6,59! 21,51',
      ),
    );

    const onHead = (shape: Region): Region => place(shape, { x: 34, y: 21, turn: -8, scale: 0.88 });
    const paired = (half: Region): Region => onHead(mirror(half));
    piece('head', 'gold', paired(spline('-.1,-21! 9,-19.6 15.6,-13 18.6,-2 18.6,8 15,17 7,23 -.1,25!')));
    piece('chin', 'cream', paired(spline('-.1,10! 12.4,9! 10,19 5,25 -.1,26.2!')));
    piece('mouth', 'brown', paired(spline('-.1,10! 12.4,8.4! 8.6,17 4.6,22 -.1,23!')));
    piece('tongue', 'coral', paired(spline('-.1,16.4! 4,16.6! 4.4,22 3,26 -.1,27!')));
    piece('muzzle', 'cream', paired(spline('-.1,-13! 2,-8 3.8,-2 7.4,2.6 11,7.6 10,12.4 5.4,15 -.1,13.4!')));
    piece('nose', 'black', paired(unite(spline('-.1,2.4! 4,2.8 5.2,5.4 3,8.6 -.1,10!'), stroke('0,8,1.2 0,14,1.2'))));
    piece('nose shine', 'grey', onHead(ellipse(-0.6, 4.4, 2.4, 0.8)));
    piece('eyebrow', 'orange', paired(stroke('4.4,-11,0 7.6,-12,1.8 12,-9.4,0')));
    piece('eye', 'brown', paired(spline('4.8,-3.4! 5.6,-7 8.4,-8.2 11,-6.6 12,-3.8! 8.4,-2.2')));
    piece('eye glint', 'white', onHead(unite(circle(-8.8, -6, 0.95), circle(7.4, -6, 0.95))));
    const ears = piece(
      'ear',
      'rust',
      paired(spline('10,-19.4! 19,-17.6 26,-10 29.6,1 29.6,9! 27.6,7.6! 26,15! 24,12.6! 21,16! 17.4,8 16,-3 14.4,-12')),
    );
    piece(
      'ear highlight',
      'orange',
      paired(spline('10,-21! 24,-18 31,2! 27,-1! 26,8! 23.6,4! 22,8! 19,-3 16.6,-12')),
      ears,
    );
  },
});
