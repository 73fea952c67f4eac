import {
  along,
  circle,
  defineMotif,
  ellipse,
  leaf,
  move,
  petal,
  spline,
  stroke,
  subtract,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Zebra',
  tags: ['stripes', 'safari', 'africa', 'savanna', 'zoo', 'wild horse', 'nursery', 'black and white'],
  sizeIn: 20,
  draw(piece) {
    const farLegs = piece(
      'far leg',
      'silver',
      unite(
        stroke('36,52,11 28,61,6 22.6,66,4.4 22.4,69,4 26,76,3 27.6,78,3.8 30,80.6,3.2'),
        stroke('74,50,15 72,62,9 75,71,4.8 76,74,4.6 74.4,78,3.2 72,85,3 71.6,87,3.8 70,90,3.4'),
      ),
    );
    piece('tail', 'silver', stroke('88,35,3.4 94,42,2.4 96,54,2'));
    piece('tail tuft', 'black', leaf(95.8, 51, 82, 18, 4.6, 1));
    const crest = '20,9 30,11 39,20 49,31';
    const mane = piece('mane', 'black', stroke('15,8,3 21,6,7 31,9,8.6 41,19,8 50,32,2'));
    piece(
      'pale lock of mane',
      'white',
      unite(
        stroke('20,10,2 30,12 39,21 48,32'),
        ...along(crest, 8)
          .slice(0, -1)
          .map(({ x, y, degrees }) => leaf(x - 1, y + 1, degrees - 84, 7.4, 2.6)),
      ),
      mane,
    );
    const body = piece(
      'body',
      'white',
      weld(
        unite(
          spline(
            '18,9.6 29,11.6 38,20 48,30 60,33 74,30.6 85,32 91,41 88,53 76,57 62,60.6 48,59.6 36,56 31,47 29,37 24,28! 18,32 12,37 7,39.6 2.6,37 2,32 7,23 11,14',
          ),
          stroke('41,48,14 41.6,62,7.6 41.6,72,4.2 41.6,75,4.8 41.8,78,3.3 42,86,3.1 42,88.4,4 41,91,3.6'),
          stroke('81,43,19 83,56,14 87.6,67,6 90.6,73,5 90.8,78,3.4 91.4,86,3.1 91.4,88.4,4 90.4,91,3.6'),
        ),
        0.8,
      ),
    );
    piece(
      'belly shadow',
      'silver',
      spline('22,24! 30,30 36,46 38,62! 46,52 58,52 70,49 74,42! 78,56 86,70! 60,70 28,60 22,36'),
      body,
    );
    const stripes = (...lines: string[]): Region => unite(...lines.map(stroke));
    piece(
      'neck and body stripes',
      'black',
      stripes(
        '22,9.6,1.8 29,11.6 38,20 48,30 60,33 74,30.6 85,32 91,41',
        '27,9,3 27,19,3 24.4,28,0.4',
        '32.6,13,3 31,24,3.2 26,32,1',
        '37.6,17,3 35,29,3.4 28,38,1',
        '42,22,3 38.6,35,3.4 30,44,1',
        '47,27,3 43,39,3.4 32,50,0.6',
        '51,30,3.2 49,41,3.6 46,50,2 47.6,57,0',
        '57,31,3.4 55,45,3.8 54,58,0',
        '63.6,31,3.4 61,44,3.8 60.6,58,0',
        '72,30,4 67.6,42,4 66.6,57,0',
        '82,30,4 75,39,4.2 72,53,0',
        '90,37,4 82,42,4.2 76.4,52,0',
      ),
      body,
    );
    piece(
      'thigh stripe',
      'black',
      stripes('92,46,3.4 85,49,3.6 78,57,0', '92,55,2.6 86,56.6,2.8 80,61,0', '92,62,2 87,63,2.2 83,65,0'),
      body,
    );
    piece(
      'leg stripe',
      'black',
      stripes(
        '36,54,1 41,49.6,2.6 45,55,0',
        '37,60,1 41.4,56.6,2.2 46,60,1',
        '37,64,2 46,65,1',
        '38,69,1.8 45,70,1',
        '38,75,1.6 45,75.6,1',
        '85,70,1 93,68,2',
        '87,75,1 94,74,1.8',
      ),
      body,
    );
    piece(
      'far leg stripe',
      'char',
      stripes('27,56,2.2 33,61,1', '22,61,2 28,66,1', '67,62,2.4 78,62,1', '70,68,2 79,66.6,1', '72,74,1.8 80,73,1'),
      subtract(farLegs, body),
    );
    piece(
      'face stripes',
      'black',
      stripes(
        '18,9,2 11,14.6,2 7,23,2 3,31,2',
        '18,10,2 22,18,2.4 20.6,29,0',
        '9,20,1.4 15,23.6,2 16.6,32,0',
        '7,24,1.4 11.4,27.6,1.8 13,35,0',
      ),
      body,
    );
    piece('muzzle', 'char', spline('2,28! 7,30 10,34 10,42! -2,42!'), body);
    piece('nostril', 'black', ellipse(4.8, 33.6, 0.9, 1.6, 20));
    piece('eye', 'black', spline('12.6,19.4! 14.4,16.4 18.2,16.8! 16.4,19.6'));
    piece('eye glint', 'white', circle(15, 17.6, 0.45));
    piece('ear', 'white', petal(20, 13, -72, 14, 5.6));
    piece('inner ear', 'char', leaf(20.8, 10.6, -72, 10.6, 3));
    piece(
      'hoof',
      'black',
      unite(
        ...[41.2, 70.4, 90.6].map(x => move(spline('-2,89.2! 2.2,89.6! 2.2,93! -3.8,93!'), x, 0)),
        spline('27.6,81! 31,78.2! 34.4,81! 31,85!'),
      ),
    );
  },
});
