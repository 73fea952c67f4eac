import { circle, defineMotif, ellipse, leaf, polygon, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Galloping Horse',
  tags: ['mustang', 'stallion', 'pony', 'running', 'equestrian', 'western', 'ranch', 'bay', 'wild horse'],
  sizeIn: 20,
  draw(piece) {
    const farLegs = piece(
      'far leg',
      'brown',
      unite(
        stroke('68,42,10 78,46,5.6 85,49,3.8 87,50.6,3.6 93,56,2.4 95,57.6,3.2 98,59,2.8'),
        stroke('33,39,14 36,50,8.6 33,58,4.2 33.4,60.6,3.8 39,67,2.5 40.6,68.6,3.3 43.6,70.6,2.8'),
      ),
    );
    piece(
      'far stocking',
      'black',
      unite(polygon('84,42 105,50 100,66 83,54'), polygon('26,59 50,57 50,76 30,76')),
      farLegs,
    );
    const tail = piece(
      'tail',
      'black',
      spline('28,29! 21,23 12,21 4,23 -3,20! 0,26 6,28! -5,31! 2,34 9,33! 1,41! 10,40 17,34 21,31 26,34!'),
    );
    piece('tail highlight', 'char', stroke('23,28,0 16,25.6,2.6 9,29,3 1,31,0'), tail);
    piece(
      'mane',
      'black',
      spline('83,7! 77,3 68,3! 71,6! 65,6 59,9! 64,11! 58,13 53,17! 58,18! 53,21 48,25! 54,25! 52,29! 64,29! 80,14!'),
    );
    piece('far ear', 'brown', leaf(83, 9, -92, 8, 2.8));
    const body = piece(
      'body',
      'rust',
      weld(
        unite(
          spline(
            '82,7 87,10 91,16 96.6,23 97,26.6 93.6,28.4 90,25.6 84,23 81,20! 78,26 76.6,34 76,41 71,47.6 61,50 50,49 40,45 30,45 23,40 22.6,32 29,27 38,26.6 49,29 57,27 63,19 72,10.6',
          ),
          stroke('68,40,11 72,49,7 79,55.6,4.2 80.6,58,4! 77,61,2.8 72,64.6,2.5 70,65.6,3.3 67,65,2.8'),
          stroke('31,36,16 28,46,11 21,52,5.6 16,54.6,4.6 13.6,58,3 9.6,64,2.6 8.4,66,3.4 5.6,68,2.9'),
          leaf(81.4, 10, -116, 8.6, 3.2),
        ),
        1,
      ),
    );
    piece('belly shadow', 'brown', spline('39,34! 42,42 52,45 62,44! 64,38! 65,46 69,53! 50,54 35,50! 37,43'), body);
    piece('throat shadow', 'brown', spline('81,14! 82,19 86,22.6! 88,27! 80,36 75,42! 74,32 77,22'), body);
    piece(
      'coat highlight',
      'orange',
      unite(
        spline('25,37! 27,31 34,29 43,30.6! 35,33 30,40! 29,36!'),
        spline('76,12! 70,18 65,28 67,37! 71,31 72,22'),
        leaf(44, 34, 2, 17, 4.4, 1),
      ),
    );
    piece(
      'stocking',
      'black',
      unite(polygon('14,48 19,54 18,62 6,74 0,66'), polygon('76,56 83,53 86,62 66,72 64,60')),
      body,
    );
    piece(
      'hoof',
      'grey',
      unite(
        polygon('4.8,66.4 7.2,69.2 4,72.4 1.4,68.2'),
        polygon('67.8,63.4 67.4,66.8 63,66 64.6,62'),
        polygon('98,57.2 96.8,60.4 99.6,62.4 102.4,59'),
        polygon('44,69 42.2,71.8 44.6,74.2 48,71.4'),
      ),
    );
    piece('muzzle', 'brown', circle(96, 27, 5), body);
    piece('blaze', 'white', stroke('87,10.6,0 89.6,14.6,2.4 95.6,22.4,1.6'), body);
    piece('forelock', 'black', leaf(82, 7, 34, 8, 3, -1));
    piece('nostril', 'black', ellipse(94.6, 24.4, 0.7, 1.2, -30));
    piece('eye', 'black', ellipse(86.4, 14.4, 1.5, 1.1, 30));
    piece('eye glint', 'white', circle(86.6, 14.1, 0.4));
  },
});
