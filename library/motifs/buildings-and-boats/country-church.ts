import {
  circle,
  defineMotif,
  grow,
  mirror,
  petal,
  place,
  polygon,
  puff,
  radial,
  rectangle,
  rim,
  spline,
  stroke,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Country Church',
  tags: [
    'chapel',
    'steeple',
    'wedding',
    'faith',
    'cross',
    'village',
    'new england',
    'sunday',
    'white',
    'autumn',
    'christian',
  ],
  sizeIn: 18,
  scenery: ['maple', 'sunlit leaves', 'spruce', 'churchyard', 'path', 'shrub'],
  draw(piece) {
    const maple = piece('maple', 'rust', puff('62,72 58,50 68,38 80,43 86,58 84,76', 13, 4.4));
    piece('sunlit leaves', 'gold', puff('54,50 62,35 76,35 75,44 66,52', 9, 4), maple);
    piece(
      'spruce',
      'forest',
      place(mirror(polygon('-.1,0 4,10 2,9.6 6.6,19 3.6,18 9,29 5,28 11,40 -.1,44')), { x: 11, y: 44 }),
    );
    const yard = piece('churchyard', 'moss', spline('-5,96! 8,84 46,79 80,79 97,93! 74,97 46,99 14,98.6'));
    piece('path', 'sand', spline('25,89! 37,90! 39,94 49,101! 19,101! 25,94'), yard);
    piece('side wall', 'mist', polygon('45,66 79,66 79,85 45,92'));
    piece('roof', 'steel', polygon('31,46 68,52 82,69 47,70'));
    const front = piece('front wall', 'white', polygon('15,89 15,67 31,47 47,68 47,91.6'));
    piece('eave shadow', 'silver', rim(front, 0, 5));
    piece('tower shade', 'mist', polygon('34,29 40.6,30 40.6,55 34,52'));
    piece('tower', 'white', polygon('25,29.6 36,29 36,54 31,49 25,55'));
    piece('gable trim', 'indigo', stroke('12.6,69.6,2 31,47! 48.4,70'));
    piece('belfry', 'indigo', spline('27.2,43! 27.2,36! 30.5,32.6 33.8,36! 33.8,43!'));
    piece('bell', 'gold', spline('28,41! 29,38.6 29.4,36.6 30.5,35.8 31.6,36.6 32,38.6 33,41!'));
    piece('cross', 'gold', unite(rectangle(31.7, -1, 1.4, 12), rectangle(29, 1.6, 6.8, 1.4)));
    const spire = piece('spire', 'steel', polygon('32.4,7 37.6,26 42.6,31 36,30.6 23,31 27.2,26'));
    piece('spire shade', 'indigo', polygon('32.4,6 34.4,26 36.4,32 46,32 40,10'), spire);
    piece('door surround', 'grey', spline('24,90! 24,77! 26,72.4 31,69! 36,72.6 38,77.4! 38,91!'));
    const door = piece(
      'doors',
      'scarlet',
      spline('25.6,90! 25.6,77.4! 27.2,73.6 31,71! 34.8,73.8 36.4,77.8! 36.4,91!'),
    );
    piece('shaded door', 'red', rectangle(31, 68, 8, 25), door);
    piece('step', 'grey', polygon('22.6,88.8 39.4,90 39.4,92.4 22.6,91.2'));
    piece('rose window', 'indigo', circle(31, 61.6, 4.4));
    piece(
      'rose window glass',
      'gold',
      unite(circle(31, 61.6, 1.2), radial(petal(31, 61.6, -90, 3.5, 1.8), 6, 31, 61.6)),
    );
    for (const [x, y, size] of [
      [54, 79, 1],
      [64, 77.6, 0.9],
      [73, 76.4, 0.8],
    ] as const) {
      const lancet = piece(
        'window frame',
        'indigo',
        place(spline('-3,7! -3,-2! -2,-5 0,-7! 2,-5.2 3,-2.6! 3,6!'), { x, y, scale: size }),
      );
      piece('stained glass', 'gold', grow(lancet, -1.1));
    }
    piece('shrub', 'forest', unite(puff('9,89 12,84 17,85 19,90', 6, 2.4), puff('44,93 46,89 51,90 57,91', 7, 2.2)));
  },
});
