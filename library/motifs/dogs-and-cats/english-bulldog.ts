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
  title: 'English Bulldog',
  tags: ['dog', 'british bulldog', 'bully', 'wrinkles', 'mascot', 'pet', 'canine', 'standing'],
  sizeIn: 18,
  draw(piece) {
    piece('far hind leg', 'bark', spline('62,54! 76,54! 76,66 77,74 75,78 66,78 65,75 68,72 64,65'));
    piece('tail', 'bark', limb('84,33,6 90,31,4.6 91,27,2.6'));
    const body = piece(
      'body',
      'tan',
      spline(
        '38,20 56,22 68,27 80,27 88,35 90,48 89,58 93,67! 92,75 92,81 82,82 80,79 83,75 82,69 75,60! 62,65 40,68 26,50',
      ),
    );
    piece(
      'flank shadow',
      'bark',
      unite(stroke('58,22,0 67,36,3 68,50,5 62,66,9'), stroke('62,64,6 74,58,5 75,48,2.4 78,41,0')),
      body,
    );
    piece('hind sock', 'white', spline('78,73! 85,71 95,73! 95,85! 78,85!'), body);
    const front = piece(
      'shoulders and front legs',
      'tan',
      spline(
        '16,30! 54,24! 63,38 67,52 66,65 62,76 62,80! 66,84 64,88 52,88 49,84 50,76 48,67! 37,70 27,66! 25,74 26,82 23,86 11,86 9.6,82 13.6,78! 12,72 8,61 9,46',
      ),
    );
    piece(
      'chest and socks',
      'silver',
      spline('17,40! 55,40! 54,56 50,66! 54,72 60,71 68,74! 70,92! 4,92! 6,72! 14,70 20,71 24,65! 19,55'),
      front,
    );
    piece(
      'white paw',
      'white',
      unite(spline('6,75! 14,73 21,74! 22,80 20,88! 6,90!'), spline('54,76! 59,74 68,77! 68,90! 53,90! 52.6,83')),
      front,
    );
    piece('neck fold', 'bark', spline('8,36! 58,25! 63,40 57,52 46,57 28,57 16,52'), front);
    piece('bib', 'white', spline('22,52! 36,58 51,52! 47,61 37,67 27,61'));

    const onHead = (shape: Region): Region => place(shape, { x: 35, y: 29, turn: -5 });
    const paired = (half: Region): Region => onHead(mirror(half));
    const head = piece('head', 'tan', paired(spline('-.1,-21! 11,-21 19,-16 23,-6 26,5 25,15 17,23 -.1,27!')));
    piece('ear', 'bark', paired(spline('13,-21! 20,-22.6 27,-19.6 29.6,-13 27.6,-6! 22,-9 18.6,-15')));
    piece(
      'wrinkle',
      'bark',
      paired(unite(spline('5,-8 10,-10.6 16,-9 19,-3! 14,0 6,0'), stroke('14,-2,2 20,5,2.4 22,13,2 20,20,0'))),
    );
    piece('blaze and dewlap', 'silver', paired(spline('-.1,-5! 7,-4 14,1 19,10 19,19 12,25 -.1,27.6!')));
    piece('blaze', 'white', paired(spline('-.1,-21! 6,-21! 3.6,-14 4,-8 6,-4.6! -.1,-5.4!')), head);
    piece('mouth', 'black', paired(spline('-.1,7! 10,10 13,20! 6,18 -.1,18!')));
    piece('jowls', 'white', paired(spline('-.1,-2.6! 7,-1 13,4 17,12 16.6,20 13,22 10,16 6,11.6 -.1,10!')));
    piece(
      'chin and teeth',
      'white',
      paired(unite(spline('-.1,14.6! 6,15 9.6,19 8,23 -.1,24.6!'), spline('4,16! 5.6,12.2! 7.6,17!'))),
    );
    piece('nose', 'black', paired(unite(spline('-.1,-1.6! 4.6,-1.2 7,1.8 5,5.4 -.1,7!'), stroke('0,6,1.3 0,11,1.3'))));
    piece('nose shine', 'silver', onHead(ellipse(-0.6, 0.4, 3, 0.8)));
    piece('eye', 'black', paired(spline('7.6,-4.4! 9,-7.8 12.4,-8.4 15.2,-6 16,-3.4! 12,-1.8')));
    piece('iris', 'bark', paired(subtract(circle(11.8, -5.1, 2.5), ellipse(11.8, -5.9, 2, 2.2))));
    piece('eye glint', 'white', onHead(unite(circle(-12.6, -6.1, 0.8), circle(11.1, -6.1, 0.8))));
  },
});
