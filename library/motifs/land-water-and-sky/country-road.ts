import { defineMotif, place, puff, scallops, spline, stroke, unite, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Country Road',
  tags: ['lane', 'dirt road', 'path', 'trail', 'countryside', 'journey', 'rural', 'landscape', 'backdrop'],
  sizeIn: 24,
  draw(piece) {
    piece('far hills', 'mist', spline('0,24! 0,7! 18,3 42,8 66,4 84,1 100,5! 100,24!'));
    piece('far woods', 'teal', scallops('68,12 80,10.6 96,12', 10, 2.3, 0.3, 4));
    piece('far pasture', 'sage', spline('0,30! 0,13! 24,14 56,11.6 80,12.4 100,14! 100,30!'));
    piece('hayfield', 'gold', spline('40,36! 46,22! 74,18 100,18.6! 100,40!'));
    piece('meadow', 'lime', spline('0,44! 0,19! 22,18.6 48,22 72,29 100,27! 100,44!'));
    piece('verge', 'moss', spline('0,60! 0,34! 24,32 60,38 100,35! 100,60!'));
    const road = piece(
      'road',
      'cream',
      spline('58,11.6! 46,15.6 43,20.6 53,28 48,37 30,47 16,60! 62,60! 64,48 70,36 66,27 50,20 51,16 61,11.6!'),
    );
    piece(
      'wheel rut',
      'tan',
      unite(
        stroke('48,22,0 57,29,1.5 52,38,2.6 37,49,4 26,62,6'),
        stroke('54,23,0 64,30,1.4 63,39,2.6 55,50,4 51,62,6'),
      ),
      road,
    );
    piece('grassy crown', 'moss', stroke('60,32,0 56,40,1.6 46,50,3.4 38,62,6'), road);
    piece(
      'roadside ferns',
      'fern',
      unite(spline('0,60! 0,44! 14,43 28,44! 18,52 12,60!'), spline('66,60! 72,50 86,48 100,50! 100,60!')),
    );
    for (const [x, y, size] of [
      [33, 24, 0.55],
      [16, 38, 1],
    ] as const) {
      const planted = (shape: Region): Region => place(shape, { x, y, scale: size });
      piece('trunk', 'brown', planted(stroke('0,0,3.6 .4,-4,2.2 0,-14,2')));
      const crown = piece(
        'treetop',
        'forest',
        planted(puff('-9,-13 -7,-22 0,-27 7,-22 9,-13 0,-11.6', 13, 3, 0.25, x)),
      );
      piece('sunlit leaves', 'green', planted(puff('-11,-18 -7,-26 2,-28 3,-22 -3,-17', 10, 2.6, 0.25, y)), crown);
    }
    const posts = [
      [74, 34, 5],
      [78, 41, 7.4],
      [85, 49, 10.4],
      [95, 58, 14],
    ] as const;
    piece(
      'fence',
      'white',
      unite(
        ...posts.map(([x, y, height]) => stroke(`${x},${y},${height * 0.17} ${x},${y - height}`)),
        ...[0.38, 0.78].map(level =>
          stroke(posts.map(([x, y, height]) => [x, y - height * level, 0.3 + height * 0.09])),
        ),
      ),
    );
  },
});
