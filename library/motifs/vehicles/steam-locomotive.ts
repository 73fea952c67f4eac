import {
  circle,
  defineMotif,
  ellipse,
  grow,
  limb,
  move,
  polar,
  polygon,
  radial,
  soften,
  spline,
  stretch,
  stroke,
  subtract,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Steam Locomotive',
  tags: ['train', 'steam engine', 'railroad', 'railway', 'choo choo', 'vintage', 'old west', 'vehicle'],
  sizeIn: 18,
  scenery: ['smoke', 'smoke light'],
  draw(piece) {
    const smoke = piece(
      'smoke',
      'grey',
      unite(
        circle(28, 7, 5),
        circle(35, 2, 6),
        circle(45, 0, 7.6),
        circle(56, 2, 8),
        circle(66, 1, 6),
        circle(74, 4, 4.4),
        circle(47, 6, 5),
      ),
    );
    piece('smoke light', 'white', move(grow(smoke, -0.7), -0.6, -2.4), grow(smoke, -0.7));
    piece('frame', 'black', unite(polygon('16,52 94,48 94,62 40,72 16,70'), stroke('27,34,6.4 27,20')));
    const stack = piece('smokestack', 'char', soften(polygon('20,9.6 34,9.6 37,14 30.4,25 23.6,25 17,14'), 0.8));
    piece('stack band', 'gold', stroke('16,13.6,2 27,14.4 38,13.6'), stack);
    const cab = piece('cab', 'scarlet', polygon('66,22 79,21 97,24.6 97,54 79,57 66,54'));
    piece('cab front', 'wine', polygon('60,18 79,18 79,60 60,60'), cab);
    piece(
      'cab window',
      'gold',
      unite(
        spline('81.6,38! 81.6,29 84.4,26.4 87.2,29.6 87.2,38.2!'),
        spline('89.6,38.3! 89.6,30 92,27.8 94.6,30.6 94.6,38.5!'),
      ),
    );
    piece('cab roof', 'black', soften(spline('62,23.6! 64,19.6 78,17 90,19 100,23! 100,26! 79,22!'), 0.6));
    piece(
      'dome',
      'gold',
      unite(
        spline('39,34! 40.6,30 41,24 45,21 49,24 49.4,30 51,35!'),
        spline('54,36! 55.4,32 56,27.6 59,25.4 62,27.6 62.6,32 64,37!'),
      ),
    );
    const boiler = piece('boiler', 'forest', spline('24,30! 72,33.6! 76.6,38 78,45 76,54! 24,60!'));
    piece('boiler shine', 'moss', stroke('32,36,5 56,37.4,3.6 75,39,0'), boiler);
    piece(
      'boiler band',
      'gold',
      unite(
        ...['35,30,1.6 41,44 37,59', '50,31,1.5 55,44 52,57', '64,32,1.4 68,44 66,56'].map(stroke),
        stroke('34,58,3 78,53,2.6'),
      ),
      boiler,
    );
    piece('smokebox', 'black', ellipse(23, 45, 13.4, 15.2));
    piece('smokebox door', 'char', ellipse(21, 45, 9.8, 12));
    piece('door shine', 'grey', stroke('14,47,0 15.6,39,2 22,35.4,0'));
    piece('number plate', 'gold', ellipse(20, 45.6, 3, 3.6));
    piece('lamp house', 'scarlet', spline('11,32! 11,24 16,20.6 22,22 24,25 24,32!'));
    piece('headlamp', 'white', ellipse(16, 26.6, 3.2, 3.8));
    for (const [x, y, r] of [
      [87, 62, 11.6],
      [66.6, 64, 13],
    ] as const) {
      piece('wheel back', 'black', ellipse(x - 0.6, y, r * 0.86, r + 0.6));
      piece(
        'driving wheel',
        'scarlet',
        move(
          stretch(
            subtract(
              circle(0, 0, r - 0.8),
              radial(polygon([[3.4, 0], polar(0, 0, r - 2.4, -22), polar(0, 0, r - 2.4, 22)]), 6),
            ),
            0.8,
            1,
          ),
          x,
          y,
        ),
      );
    }
    for (const [x, y] of [
      [49, 73],
      [38.6, 74.4],
    ] as const) {
      piece('pilot tire', 'black', ellipse(x - 0.4, y, 5.4, 6.4));
      piece('pilot wheel', 'scarlet', subtract(ellipse(x, y, 4, 5), circle(x, y, 1.3)));
    }
    piece('driving rod', 'white', limb('46,64,1.8 67,68,2.2! 88,65.6,2'));
    piece('cylinder', 'forest', limb('36,64,8 45,63,7.4'));
    piece('cylinder head', 'gold', ellipse(35, 64, 3.2, 4));
    piece('cowcatcher back', 'wine', polygon('10,63 31,65 33,79 8,82 0,76'));
    piece(
      'cowcatcher',
      'scarlet',
      unite(
        limb('9,62,3 31,64,3.4'),
        limb('0,76,2 7,82! 33,79'),
        ...['10,62,1.8 0,76', '14,63,2 7,82', '19,63,2 15,81', '24.6,64,2 24,80', '30,64,2 33,79'].map(stroke),
      ),
    );
  },
});
