import { defineMotif, ellipse, leaf, move, polygon, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Billy Goat',
  tags: ['nanny goat', 'kid', 'dairy goat', 'farm', 'barnyard', 'horns', 'beard', 'homestead', 'brown'],
  sizeIn: 18,
  draw(piece) {
    piece(
      'far leg',
      'brown',
      unite(
        spline('30,53 39,60 31,65 25.6,68! 27.6,73 30.8,78! 27.4,80! 24,74 20.6,68 21.6,64'),
        spline('64,55 79,56 76,66 74.6,71 76,75! 73,82 71,90! 67,90! 69.4,83 70.4,76 66.6,69'),
      ),
    );
    piece('tail', 'brown', spline('80,41! 83,34 89,28! 89,33! 92,32! 89,39 85,45!'));
    const body = piece(
      'body',
      'tan',
      weld(
        unite(
          spline('22,18 31,18 37,30 45,38 60,40 74,38 84,41 87,50 82,60 71,62 58,67 44,65 33,61 27,52 25,40 21,30'),
          stroke('39,54,12 40,67,6.6 40,76,4.4 40,78,4.8 40,82,3.4 40,88,3.4 39.4,91,4.2'),
          stroke('79,50,15 80,62,10 85,72,5 87,76,4.6 86.6,81,3.4 86.6,88,3.4 86,91,4.2'),
        ),
        1,
      ),
    );
    piece(
      'back stripe',
      'brown',
      spline(
        '29,14! 50,32 88,36! 87,47! 80,42.6 72,43! 70,47 69,51! 66.6,48 65,45! 63,49 62,54! 59,50 57,45.6! 55,49 54,53! 51,49 49,44! 47,46 46,49! 38,40 32,28',
      ),
      body,
    );
    piece('belly shadow', 'bark', spline('45,53! 49,60 58,62 68,58 73,50! 73,59 78,68! 44,72!'), body);
    piece('thigh highlight', 'sand', spline('78,45! 83,48 84,56! 82,54! 81.6,63! 78,55'));
    piece('chest', 'cream', spline('20,28! 27,30 31,40 35,49! 32,48! 34,57! 31,55! 30,63! 20,52!'), body);
    piece('stocking', 'parch', polygon('30,78 38,79 40,74 42,79 84,79 87,74 90,79 92,94 30,94'), body);
    piece(
      'hoof',
      'black',
      unite(
        ...(
          [
            [39.4, 91],
            [69, 90],
            [86, 91],
          ] as const
        ).map(([x, y]) => move(polygon('-2.2,-1 2.2,-1 2.2,2.6 -3.6,2.6'), x, y)),
        polygon('26.8,79 30.6,77.4 32.6,80.6 29,83.4'),
      ),
    );
    piece('far horn', 'char', stroke('19,14,3.6 20,5,3 26,-1,2 33,-2,0.3'));
    piece('near horn', 'grey', stroke('22,14,4.4 26,6,3.8 34,2.6,2.6 42,6,0.3'));
    piece('beard', 'brown', spline('8,30! 17,30! 16,37 13,42! 12,39! 9,45! 7.6,37'));
    const head = piece('head', 'bark', spline('17,12.6 24,11.6 29,17 28,26 21,31 13,32 7,32.4 3.4,29.6 3,26 9,20'));
    piece(
      'face stripe and muzzle',
      'parch',
      unite(stroke('22,14,0 16,16.6,3 10,23,2.6 6,27,4'), ellipse(5, 30, 6, 5)),
      head,
    );
    piece('nose', 'black', leaf(2.8, 26, 10, 4, 1.8));
    piece('mouth', 'brown', stroke('4,30,0.8 8,30,0.8 12,28,0.4'));
    piece('eye rim', 'black', ellipse(18, 20.2, 2.8, 2.1, -12));
    piece('eye', 'gold', ellipse(18, 20.3, 1.9, 1.5));
    piece('pupil', 'black', ellipse(17.9, 20.1, 1.4, 0.85));
    piece('ear', 'tan', leaf(25, 17, -6, 17, 6.6, 1));
    piece('inner ear', 'pink', leaf(28, 17, -6, 11.4, 3, 0.8));
  },
});
