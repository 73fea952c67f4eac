import {
  circle,
  defineMotif,
  ellipse,
  mirror,
  place,
  puff,
  rectangle,
  spline,
  stroke,
  subtract,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Goldendoodle',
  tags: ['dog', 'doodle', 'labradoodle', 'cockapoo', 'curly', 'pet', 'puppy', 'portrait', 'bow tie'],
  sizeIn: 16,
  draw(piece) {
    piece('chest', 'tan', puff('-18,16 18,16 24,34 26,49 15,57 0,60 -15,57 -26,49 -24,34', 16, 5.4));
    piece('chest curls', 'sand', puff('-13,30 13,30 17,42 10,51 0,56 -10,51 -17,42', 12, 4, 0.3, 4));
    piece('bow tie', 'teal', unite(spline('-2,37! -15,30! -17,37 -15,45!'), spline('-2,37! 12,31! 13.6,38 11,46!')));
    piece('knot', 'coral', rectangle(-5.4, 33.6, 7, 8, 2.4));

    const onHead = (shape: Region): Region => place(shape, { turn: 9 });
    const paired = (half: Region): Region => onHead(mirror(half));
    piece('ear', 'bark', paired(puff('17,-19 25,-15 31,-6 34,8 31,19 25,20 20,10', 11, 4, 0.2, 2)));
    piece('ear curls', 'tan', paired(puff('18,-21 26,-17 32,-7 35,5 32,13 28,6 25,-6', 11, 3.8, 0.2, 3)));
    piece('head', 'sand', paired(puff('-.1,-24 11,-22.6 18,-15 20,-3 21,10 16,21 -.1,25 -4,0', 19, 4.2, 0.25, 5)));
    piece('eye shadow', 'tan', paired(spline('3,-7 9,-10 15,-8 18,-1! 15,-2! 15,4! 11,1 4,3')));
    piece('eye', 'black', paired(spline('6,-2.6! 6.8,-6.6 10,-8 13.2,-6.2 13.8,-2.8 10,-1')));
    piece('iris', 'bark', paired(subtract(circle(10, -4.5, 2.7), ellipse(10, -5.4, 2.2, 2.4))));
    piece('eye glint', 'white', onHead(unite(circle(-10.8, -5.6, 0.9), circle(9.2, -5.6, 0.9))));
    piece(
      'forelock',
      'cream',
      paired(
        unite(
          puff('-.1,-21 7,-20 10,-16 4,-14 -2,-15', 6, 3.2),
          stroke('1,-8,4 5,-13,5 12,-13.6,4.6 18,-9,0'),
          stroke('0,-16,5 0,0,5'),
        ),
      ),
    );
    piece('beard', 'cream', paired(puff('-.1,14 12,16 10,25 5,29 -1,29', 8, 3)));
    piece('mouth', 'brown', paired(spline('-.1,13! 11,15! 7,23 -.1,26!')));
    piece('tongue', 'coral', paired(spline('-.1,19! 4.4,19.6! 4.8,25 3,28.6 -.1,29.6!')));
    piece(
      'muzzle',
      'cream',
      paired(spline('-.1,-4! 5,-1 11,2 17,8! 14.6,8.4! 18,14 17.6,19! 15,17! 13,23! 10.6,19.6! 7,21.6! 4,19 -.1,17!')),
    );
    piece(
      'nose',
      'black',
      paired(unite(spline('-.1,3.6! 4.4,4 6.6,7 4.8,11 -.1,13.4!'), stroke('0,12,1.2 0,17.6,1.2'))),
    );
    piece('nose shine', 'white', onHead(ellipse(-1, 6, 2.6, 0.8)));
  },
});
