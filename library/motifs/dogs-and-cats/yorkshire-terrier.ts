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
  title: 'Yorkshire Terrier',
  tags: ['dog', 'yorkie', 'toy dog', 'terrier', 'bow', 'silky', 'pet', 'puppy', 'sitting'],
  sizeIn: 16,
  draw(piece) {
    piece('tail', 'char', spline('70,78! 78,72 80,62 78,54! 86,59 88,66! 90,64! 89.6,73 86,79! 89,79! 82,85 73,88!'));
    piece('body', 'char', spline('28,46! 56,44! 63,56 73,67 78,80 79,94! 75,91! 73,96! 66,94! 34,94! 26,74'));
    piece(
      'coat sheen',
      'slate',
      unite(
        stroke('55,52,3 65,63,4 72,77,3.4 74,90,0'),
        stroke('55,54,3 62,68,4 66,80,3 66,90,0'),
        stroke('54,56,3 58,72,3.6 59,86,0'),
      ),
    );
    piece('hind paw', 'tan', spline('58,97! 60,91 67,89.6 73,92 75,97! 70,96! 67,98! 63,96.6!'));
    piece(
      'front leg',
      'tan',
      unite(
        spline('26,62! 39,66! 39,84 40,98! 36,97! 33,99! 30,97.6! 24,98.6! 27,90 26,78'),
        spline('43,66! 56,62! 55,78 54,90 56,99! 51,98! 48,100! 45,98.4! 41.6,99! 43,86'),
      ),
    );
    piece(
      'chest',
      'bark',
      spline('25,44! 57,44! 58,58 56,70! 53,66! 50,77! 46,73! 41,84! 36,73! 32,77! 29,66! 25,70! 23,57'),
    );
    piece(
      'chest lock',
      'sand',
      spline('30,54! 40,60 52,55! 51,64 48.6,71! 46.6,66! 44,73 41,79! 37.6,72 36,66! 33.6,71! 31,64'),
    );

    const onHead = (shape: Region): Region => place(shape, { x: 41, y: 33, turn: 8 });
    const paired = (half: Region): Region => onHead(mirror(half));
    piece('ear', 'bark', paired(spline('6,-14! 13,-25 22,-32! 25,-20 24,-12 19,-3!')));
    piece('inner ear', 'sand', paired(spline('12,-13! 15.6,-21 20.6,-26! 21.6,-17 19,-7!')));
    piece(
      'head',
      'tan',
      paired(spline('-.1,-17! 10,-16 18,-9 22,3 25,17! 21.6,14! 22,21 20,27! 17,22! 14,28! 9,21 -.1,21!')),
    );
    piece(
      'topknot',
      'sand',
      onHead(spline('-3,-15! -6,-22 -10,-26! -4,-26! -4,-31! 0,-27.6! 4,-32! 4.6,-26! 10,-27! 6,-21 3,-15!')),
    );
    piece('brow lock', 'sand', paired(spline('-.1,-17! 7,-15 14,-10 18,-1! 13,-6.6 8,-7.6 4,-5 3,3! -.1,3!')));
    piece('chin', 'bark', paired(spline('-.1,8! 9,10! 8,18 5,22! 3,20.6! -.1,24!')));
    piece('tongue', 'pink', onHead(ellipse(0, 14.6, 2.6, 3.2)));
    piece(
      'moustache',
      'cream',
      paired(spline('-.1,-1! 5,1 11,5 16,12 17.6,20! 14,16! 13,24! 10,18! 8,21! 5.6,15 -.1,12!')),
    );
    piece('nose', 'black', paired(unite(spline('-.1,3.4! 3,3.6 4.4,5.6 3,8.4 -.1,9.8!'), stroke('0,9,1 0,12.6,1'))));
    piece('nose shine', 'slate', onHead(ellipse(-0.5, 5, 2, 0.7)));
    piece('eye', 'black', paired(spline('4.8,0 5.6,-4 8.8,-5.4 12,-3.6 12.4,-0.2 9,1.6')));
    piece('iris', 'bark', paired(subtract(circle(8.7, -1.9, 2.6), ellipse(8.7, -2.7, 2.1, 2.3))));
    piece('eye glint', 'white', onHead(unite(circle(-9.5, -2.9, 0.9), circle(7.9, -2.9, 0.9))));
    piece(
      'bow',
      'pink',
      paired(unite(spline('-.1,-18! 9,-23.6! 10.6,-19 9.6,-13.6! -.1,-16.6!'), circle(0, -17.4, 2.4))),
    );
  },
});
