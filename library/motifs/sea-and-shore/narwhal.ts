import {
  circle,
  defineMotif,
  ellipse,
  intersect,
  rim,
  scallops,
  spline,
  stroke,
  turn,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Narwhal',
  tags: ['whale', 'unicorn of the sea', 'tusk', 'arctic', 'ocean', 'winter', 'spotted', 'blue'],
  sizeIn: 18,
  draw(piece) {
    const rising = (shape: Region): Region => turn(shape, 36, 50, 50);
    const tusk = piece('tusk', 'cream', rising(stroke('27,50,4.4 6,49,2.8 -15,48,.7')));
    for (const x of [-4, 2, 8, 14, 20]) piece('tusk twist', 'tan', rising(stroke(`${x - 2},45,1.7 ${x + 2},54`)), tusk);
    piece('far flipper', 'indigo', rising(spline('38,60! 38,68 42,73 45,68 45,60!')));
    const flukes = piece(
      'flukes',
      'steel',
      rising(spline('92,29! 84,25 79,17 81,9! 85,13 91,14 95,19! 101,15.6 107,17 112,14! 111,23 105,29 97,31!')),
    );
    piece('fluke edge', 'mist', rim(flukes, -1, 2.4));
    const body = piece(
      'body',
      'mist',
      rising(spline('23,50 25,42 34,36.6 48,36 63,39 77,40 87,35 94,23! 98,28 96,42 86,55 70,63 52,65 36,62 26,57')),
    );
    piece(
      'back',
      'steel',
      rising(
        unite(spline('27,38! 42,41 60,45 78,46 89,40 95,22! 60,26'), scallops('42,40 60,44 78,45 88,39', 9, 2.4, 0.3)),
      ),
      body,
    );
    const belly = intersect(
      body,
      rising(
        unite(
          spline('20,53! 34,53 50,57 70,56 86,49 98,34! 98,64 40,74'),
          scallops('50,57.6 70,56.6 86,50', 8, 2, 0.3),
        ),
      ),
    );
    piece('belly', 'white', belly);
    piece('belly shadow', 'mist', rim(body, 0.6, -2.2), belly);
    for (const [x, y, r] of [
      [48, 47, 1.2],
      [56, 50, 1.5],
      [63, 51, 1],
      [70, 50.6, 1.4],
      [78, 49.6, 1],
    ] as const)
      piece('dark spot', 'indigo', rising(ellipse(x, y, r * 1.4, r)));
    for (const [x, y] of [
      [50, 39.6],
      [59, 42],
      [69, 43],
      [80, 42.6],
    ] as const)
      piece('pale spot', 'sky', rising(ellipse(x, y, 1.6, 1)));
    piece('near flipper', 'steel', rising(spline('43,56 48,56 53,63 61,68! 53,70 46,65')));
    piece('smile', 'indigo', rising(stroke('24,53.6,.9 29,55.4,1.1 34,54,0')), body);
    piece('eye', 'black', rising(circle(36, 49, 1.9)));
    piece('eye glint', 'white', rising(circle(35.4, 48.4, 0.58)));
  },
});
