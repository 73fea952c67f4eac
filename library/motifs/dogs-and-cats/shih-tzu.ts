import {
  circle,
  defineMotif,
  ellipse,
  mirror,
  place,
  spline,
  stroke,
  subtract,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Shih Tzu',
  tags: ['dog', 'shihtzu', 'lap dog', 'topknot', 'bow', 'long hair', 'pet', 'puppy'],
  sizeIn: 16,
  draw(piece) {
    const coat = piece(
      'coat',
      'silver',
      spline(
        '18,42! 50,38! 66,44 82,44 91,54 93,70 97,86! 90,84! 88,88! 80,85.6! 76,89! 68,86! 62,89! 54,87! 48,91! 40,88! 34,91! 27,88! 20,90! 19,86! 11,87! 15,68',
      ),
    );
    piece(
      'saddle',
      'tan',
      spline('50,36! 86,42! 90,58 89,76! 85,67! 83,80! 78,68! 75,80! 70,68! 66,78! 62,66! 58,72! 52,56'),
      coat,
    );
    piece('saddle lock', 'sand', spline('56,44! 72,47 80,52 82,66! 76,57! 74,70! 69,57! 66,68! 62,55'));
    piece('tail', 'silver', spline('86,54! 94,44 94,31 85,23 73,25 66,34 65,44! 69,40! 70,50! 74,44! 78,53! 80,46!'));
    piece(
      'tail plume',
      'white',
      spline('87,49! 92,41 91,31 84,25.6 74,27.6 68,37! 75,33! 72,44! 80,36! 79,47! 85,39!'),
    );
    piece(
      'chest',
      'white',
      spline('22,56! 50,56! 53,70 53,85! 48,79! 46,88! 41,80! 38,70! 35,80 32,88! 28,80! 23,87! 22,80! 17,84! 20,70'),
    );

    const onHead = (shape: Region): Region => place(shape, { x: 36, y: 36, turn: -6 });
    const paired = (half: Region): Region => onHead(mirror(half));
    piece('ear', 'brown', paired(spline('12,-16! 21,-13 27,-2 29,14 28,28! 25,23! 23,31! 18,22 14,6')));
    piece('ear lock', 'bark', paired(stroke('16,-14,2 23,-5,4 26,9,3.6 25.6,21,0')));
    piece('topknot', 'tan', paired(spline('-.1,-15! 4,-16! 8,-23 15,-21! 12,-27 7,-31 -.1,-31!')));
    piece(
      'topknot lock',
      'white',
      paired(spline('-.1,-16! 2.6,-17! 5,-24 10,-26! 4,-27.6! 5.6,-32! 1.8,-29.6! -.1,-34!')),
    );
    piece('head', 'tan', paired(spline('-.1,-19! 10,-17 17,-11 20,0 20,12 12,18 -.1,19!')));
    piece('eye patch', 'bark', paired(spline('4,-2 8,-6.6 14,-5 17,2 17,10! 6,6')));
    piece('beard', 'silver', paired(spline('-.1,8! 13,10! 12,21 8,28! 5,25! -.1,31!')));
    piece('mouth', 'black', onHead(ellipse(0, 11.4, 4.6, 2.8)));
    piece('tongue', 'coral', onHead(ellipse(0, 13.6, 2.2, 2)));
    piece(
      'blaze and moustache',
      'white',
      paired(
        spline(
          '-.1,-19! 5,-18.6! 3.6,-10 3,-2! 7,2.4 13,4 19,11 21,22! 17,18! 16,27! 12,20! 10,24! 7,15 4,11.6 -.1,10.4!',
        ),
      ),
    );
    piece('nose', 'black', paired(unite(spline('-.1,1.6! 3,1.8 4.4,4 3,6.6 -.1,8!'), stroke('0,7,1 0,11,1'))));
    piece('nose shine', 'silver', onHead(ellipse(-0.5, 3.2, 2, 0.6)));
    piece('eye', 'black', paired(circle(9.6, -1.4, 3.8)));
    piece('iris', 'bark', paired(subtract(circle(9.6, -1.4, 2.9), ellipse(9.6, -2.3, 2.3, 2.6))));
    piece('eye glint', 'white', onHead(unite(circle(-10.5, -2.6, 1), circle(8.7, -2.6, 1))));
    piece(
      'bow',
      'coral',
      paired(unite(spline('-.1,-19! 8,-23.6! 9.4,-19.6 8.6,-14.6! -.1,-17!'), circle(0, -18.4, 2.2))),
    );
  },
});
