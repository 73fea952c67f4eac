import {
  circle,
  defineMotif,
  ellipse,
  limb,
  mirror,
  place,
  polygon,
  spline,
  stroke,
  subtract,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Basset Hound',
  tags: ['dog', 'basset', 'hound', 'long ears', 'droopy', 'tricolor', 'pet', 'canine'],
  sizeIn: 18,
  draw(piece) {
    const tail = piece('tail', 'black', stroke('88,48,6 96,41,4.6 99,31,3.4 97,21,0.8'));
    piece('tail tip', 'white', polygon('92,18 104,18 104,32 100,30 98,33 92,30'), tail);
    piece(
      'far leg',
      'silver',
      unite(limb('28,64,11 28,74,8 27,79,7 21,80.6,6'), limb('78,62,11 79,73,7 78,79,6 73,80,5.4')),
    );
    const body = piece(
      'body',
      'tan',
      spline(
        '18,34! 40,30! 50,41 66,44 84,43 93,48 95,60 96,71! 95,78 94,83 84,83.6 83,80 87,77 86,72 81,68! 66,72 50,73 34,74 22,68 17,52',
      ),
    );
    piece('saddle', 'black', spline('48,36! 94,40! 94,52! 85,51 78,57 74,63 62,62 53,63 48,54'), body);
    piece('belly and hind sock', 'silver', spline('46,70! 58,67 68,68 80,65! 86,73! 91,70 99,72! 99,87! 46,87!'), body);
    piece(
      'chest and foreleg',
      'white',
      spline('20,44! 36,44! 39,58 46,62 51,63! 50,72 48,76! 50,79 48,85 36,85.6 33,82 38,78! 37,73! 29,73 21,67 18,56'),
    );
    piece('dewlap', 'silver', spline('19,42! 37,42! 36,54 29,63 22,56'));

    const onHead = (shape: Region): Region => place(shape, { x: 28, y: 24, turn: -5 });
    const paired = (half: Region): Region => onHead(mirror(half));
    piece('head', 'tan', paired(spline('-.1,-20! 7,-18.6 12,-12 14,0 14,12 9,21 -.1,22!')));
    piece('brow wrinkle', 'bark', paired(stroke('3.6,-12,0 7,-10.4,1.6 12,-5.6,0')));
    piece('chin', 'bark', onHead(ellipse(0, 21, 6, 4.4)));
    piece(
      'blaze and jowls',
      'white',
      paired(spline('-.1,-20! 2.4,-19.8! 1.6,-10 2.8,-1 7,5 10.6,14 10,23 6,25 2.6,22 -.1,20!')),
    );
    piece(
      'nose',
      'black',
      paired(unite(spline('-.1,7.4! 3.8,7.8 5.6,10.4 4,14 -.1,16!'), stroke('0,15,1.1 0,20.6,1.1'))),
    );
    piece('nose shine', 'silver', onHead(ellipse(-0.5, 9.4, 2.4, 0.7)));
    piece('lower eyelid', 'cream', paired(spline('4.4,-3 8,-5 11,-2 10,1.6 7,1.8')));
    piece('eye', 'black', paired(spline('4,-3.6! 6,-6.6 9,-5.6 11.4,-2! 8,0 5.4,-0.8')));
    piece('iris', 'bark', paired(subtract(circle(7.4, -3.1, 2.2), ellipse(7.4, -3.8, 1.8, 2))));
    piece('eye glint', 'white', onHead(unite(circle(-8.1, -4, 0.7), circle(6.7, -4, 0.7))));
    const ear = piece('ear', 'bark', paired(spline('9,-15! 16,-11 21,2 25,18 25,32 20,39 14,35 12.6,22 13,8 12,-5')));
    piece('ear fold', 'brown', paired(stroke('11,-11,0 14,2,3 14.6,18,4.4 15,31,4 20,39,1')), ear);
  },
});
