import {
  circle,
  defineMotif,
  feathers,
  leaf,
  mirror,
  petal,
  place,
  polygon,
  scallops,
  spline,
  stroke,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Distelfink',
  tags: [
    'pennsylvania dutch',
    'hex sign',
    'folk bird',
    'goldfinch',
    'fraktur',
    'good luck',
    'tulip',
    'heart',
    'traditional',
  ],
  sizeIn: 14,
  draw(piece) {
    piece(
      'vine',
      'forest',
      unite(
        stroke('86,86,1.4 66,85,2.2 44,83,2.4 22,80,2.2 11,69,2 10,58,2'),
        leaf(32, 82, 145, 17, 7, -1),
        leaf(56, 84, 40, 16, 7, 1),
        leaf(16, 76, -55, 12, 5),
      ),
    );
    piece('tulip heart', 'gold', leaf(10, 58, -90, 17, 8));
    piece('tulip', 'red', mirror(spline('9.9,62! 15.6,59.6 17.4,53 20,46! 14,49 9.9,55!'), 10));
    piece('heart', 'red', place(mirror(spline('-.1,-3! 3,-6.4 7,-5.4 7.6,0 -.1,8!')), { x: 88, y: 85, turn: -15 }));
    piece('leg', 'rust', unite(stroke('43,66,2 42,82,1.6! 37,83,1.2'), stroke('51,66,2 52,83,1.6! 47,84,1.2')));
    for (const [fabric, line] of [
      ['forest', '60,62,4 76,61,7 89,65,10 95,77,0'],
      ['gold', '62,58,4 78,55,8 92,50,11 103,40,0'],
      ['blue', '62,57,4 78,47,8 87,35,11 90,17,0'],
      ['red', '61,56,4 71,42,7 73,26,11 63,10,0'],
    ] as const) {
      piece('tail plume', fabric, stroke(line));
    }
    piece(
      'tail dot',
      'cream',
      unite(circle(88, 64.6, 2.1), circle(91, 50.4, 2.4), circle(86.6, 36, 2.4), circle(73, 27, 2.4)),
    );
    piece('crest', 'red', feathers('33,19 37,21', 3, -85, -10, 14, 5, 1.4));
    piece('beak', 'rust', polygon('25,23 14,27.6 25,30'));
    const body = piece(
      'body',
      'yellow',
      spline('23,26 27,18.6 35,17.6 41,24 43,35 53,44 70,52! 66,62 54,69.6 38,68 27,58 24,45 25.6,35'),
    );
    piece(
      'breast',
      'orange',
      unite(spline('20,38! 29,40 32,54 42,63 62,63! 54,76 24,68'), scallops('28,42 31,54 41,63 56,65', 8, 3)),
      body,
    );
    piece('collar', 'blue', stroke('22,36,3.6 33,37 45,33'), body);
    for (const [fabric, degrees, length] of [
      ['forest', 38, 27],
      ['blue', 22, 32],
      ['red', 5, 31],
    ] as const) {
      piece('wing feather', fabric, petal(39, 44, degrees, length, 8, 2));
    }
    piece('shoulder', 'wine', spline('36,44 41,39.6 49,42 55,50! 46,52 39,50'));
    piece('shoulder teardrop', 'gold', petal(50, 48, 200, 11, 4.4));
    piece('eye ring', 'white', leaf(27, 25.6, -6, 9.6, 5.2));
    piece('eye', 'black', circle(30.3, 25.4, 1.8));
  },
});
