import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  mirror,
  place,
  spline,
  stroke,
  subtract,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'French Bulldog',
  tags: ['dog', 'frenchie', 'bat ears', 'blue', 'pet', 'puppy', 'canine', 'sitting'],
  sizeIn: 16,
  draw(piece) {
    piece(
      'haunches',
      'char',
      spline('50,66 66,68 75,77 76,87 73,91! 80,93 79,97 66,97! 50,92 34,96! 22,96 21,92 27,90! 25,84 27,75 35,68'),
    );
    const body = piece(
      'chest and front legs',
      'grey',
      spline(
        '33,46! 67,46! 71,60 71,72 67,83 65,92! 68,96 66,100 57,100 55,96 56,86 55,80! 50,81.6 45,80! 44.6,86 45.6,96 43,100 34,100 32.6,96 35.6,92! 33,83 29,72 29,60',
      ),
    );
    piece('neck shadow', 'char', spline('28,46! 72,46! 70,57! 60,63 50,65 39,64 29,58!'), body);
    piece('bib', 'white', spline('41,60! 59,59! 59,68 54,74 50,80! 46,74 41,69'));
    piece('toe', 'char', unite(...[37, 41, 59.6, 63.6].map(x => leaf(x, 100.4, -90, 5, 1.2))), body);
    piece('collar', 'coral', stroke('32,54,4 41,60,4 52,61,4 62,57,4 68,50,4'));

    const onHead = (shape: Region): Region => place(shape, { x: 49, y: 35, turn: -7 });
    const paired = (half: Region): Region => onHead(mirror(half));
    piece(
      'head',
      'grey',
      paired(
        weld(
          unite(
            spline('-.1,-19! 10,-18.6 18,-13 21.6,-3 23,7 20,16 11,21 -.1,22!'),
            spline('8,-16! 10,-27 16,-37 23,-40 28,-34 28.6,-22 24,-12 19,-6!'),
          ),
          1,
        ),
      ),
    );
    piece('ear hollow', 'char', paired(spline('12.6,-17! 14,-27 18.6,-35 23,-37 26,-32 26,-22 20.6,-11!')));
    piece('inner ear', 'pink', paired(spline('16.6,-16.6! 17.6,-26 22,-34 24.6,-30 24,-22 20.6,-14.6!')));
    piece('blaze', 'silver', paired(spline('-.1,-18! 3,-17 2,-10 3.6,-2! -.1,0!')));
    piece(
      'mask',
      'char',
      paired(spline('-.1,-3! 4,-2.6! 6.6,-7 12,-8.6 17,-5 18,0 14,4! 16.6,11 15,18 9,21 -.1,22.6!')),
    );
    piece('muzzle', 'grey', paired(spline('-.1,0! 6,1.4 11,6 14,13 12,18 8,17 4,13.6 -.1,12.6!')));
    piece('chin', 'silver', paired(spline('-.1,14.6! 4,15.4 7,18.6! 4,20.6 -.1,21!')));
    piece(
      'nose and mouth',
      'black',
      paired(
        unite(
          spline('-.1,1.4! 4,1.8 6,4.6 4,7.8 -.1,9.4!'),
          stroke('0,8,1.2 0,12.4,1.3! 4.4,14,1.5 8.6,17.6,1.4 12,18.4,0.4'),
        ),
      ),
    );
    piece('nose shine', 'silver', onHead(ellipse(-0.6, 3.4, 2.6, 0.8)));
    piece('eye', 'black', paired(spline('7.2,0.4! 8,-4.4 12,-6.2 15.6,-4 16.2,0 12,2.2')));
    piece('iris', 'bark', paired(subtract(circle(11.8, -2, 3.3), ellipse(11.8, -3.1, 2.6, 3))));
    piece('eye glint', 'white', onHead(unite(circle(-12.8, -3.3, 1.1), circle(10.8, -3.3, 1.1))));
  },
});
