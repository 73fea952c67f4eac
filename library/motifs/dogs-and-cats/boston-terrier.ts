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
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Boston Terrier',
  tags: ['dog', 'boston', 'terrier', 'black and white', 'bow tie', 'pet', 'puppy', 'standing'],
  sizeIn: 16,
  draw(piece) {
    piece('far hind leg', 'char', limb('70,60,11 68,73,7 73,83,4.4 72,92,4 69,93.6,4.4'));
    piece('far foreleg', 'silver', limb('31,64,9 30,80,5.6 30,92,4.6 27,94,4.8'));
    const body = piece(
      'body',
      'black',
      unite(
        spline(
          '26,40! 48,38! 55,49 66,51 77,50 84,56 85,69 87,78 91,84! 90,92 89.6,97 82,97 81.6,94 85,92 84,86 76,79 71,69! 60,73 50,76 34,74 25,65 23,52',
        ),
        stroke('79,54,5 85,50,3.6 87,46,1'),
      ),
    );
    piece('coat sheen', 'char', spline('54,54! 65,55.6 76,54 81,59 81,70! 76,61 69,60 60,61'));
    piece('hind sock', 'white', polygon('78,90 86,88 94,90 94,100 78,100'), body);
    const front = piece(
      'chest and foreleg',
      'white',
      spline(
        '26,42! 46,42! 42,54 41,64 45,73 51,75! 49,84 48.6,95 46,99 39,98.6 38.6,95.6 42,93 41.6,84 39,76! 31,73 24.6,65 22.6,53',
      ),
    );
    piece('chest shadow', 'silver', spline('20,40! 48,40! 42,54! 32,57 26,56! 28,66 38,73 41,79! 20,76!'), front);
    piece(
      'bow tie',
      'red',
      unite(spline('34,54! 25,50! 24.4,55 26,60!'), spline('33,54! 42,49! 43.4,54 42.6,59!'), circle(33.6, 54.4, 2.3)),
    );

    const onHead = (shape: Region): Region => place(shape, { x: 35, y: 30, turn: 7, scale: 0.94 });
    const paired = (half: Region): Region => onHead(mirror(half));
    piece(
      'head',
      'black',
      paired(
        weld(
          unite(
            spline('-.1,-18! 10,-17.6 17,-12 20,-2 20,8 15,17 -.1,21!'),
            spline('8,-16! 12,-27 21,-37! 25,-27 24,-16 18,-6!'),
          ),
          1,
        ),
      ),
    );
    piece('inner ear', 'pink', paired(spline('14.6,-16! 16.6,-24 20.6,-31! 22,-24 21,-17 18.6,-12!')));
    piece('chin', 'silver', paired(spline('-.1,12! 10,15! 6,21 -.1,22.4!')));
    piece(
      'blaze and muzzle',
      'white',
      paired(spline('-.1,-18! 5.6,-18! 3.4,-10 3.4,-2 8,3 12.6,8 13,15 8.6,18.4 4,17 -.1,15!')),
    );
    piece(
      'nose and mouth',
      'black',
      paired(
        unite(
          spline('-.1,3! 3.8,3.2 5.6,5.8 3.8,9 -.1,10.6!'),
          stroke('0,9,1.1 0,14.6,1.2! 4.4,17,1.2 9,17.6,1.1 12.6,15,0.6'),
        ),
      ),
    );
    piece('nose shine', 'silver', onHead(ellipse(-0.6, 4.8, 2.4, 0.7)));
    piece('eye rim', 'char', paired(ellipse(11.8, -2.6, 5.6, 5.6)));
    piece('eye', 'tan', paired(circle(11.8, -2, 3.9)));
    piece('pupil', 'black', paired(circle(11.6, -2.6, 3.3)));
    piece('eye glint', 'white', onHead(unite(circle(-12.6, -3.6, 1.1), circle(10.6, -3.6, 1.1))));
  },
});
