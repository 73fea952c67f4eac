import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  mirror,
  petal,
  place,
  polar,
  polygon,
  radial,
  spline,
  stroke,
  subtract,
  unite,
  type Region,
} from '../../src/kit';

// Roses and tulips in a paper cone, tied with a bow and a heart.
export default defineMotif({
  title: "Mother's Day Bouquet",
  tags: ['mom', 'mother', 'flowers', 'bouquet', 'roses', 'tulips', 'gift', 'birthday', 'thank you'],
  sizeIn: 16,
  pack: '2027-05',
  draw(piece) {
    const tilted = (shape: Region): Region => place(shape, { x: 50, y: 50, turn: 14 });
    piece('paper lining', 'tan', tilted(spline('0,32! -35,-14! -22,-18! 0,-30! 22,-18! 35,-14!')));
    piece(
      'foliage',
      'forest',
      tilted(
        unite(
          ellipse(0, -16, 24, 20),
          ...[-158, -136, -103, -76, -44, -22].map(degrees => leaf(...polar(0, -12, 17, degrees), degrees, 27, 10, 1)),
        ),
      ),
    );
    for (const pose of [
      { x: -17, y: -31, turn: -28 },
      { x: 0, y: -37, turn: 0 },
      { x: 18, y: -31, turn: 30 },
    ]) {
      piece('tulip heart', 'gold', tilted(place(spline('0,0! -6,-10 0,-20! 6,-10'), pose)));
      piece('tulip', 'yellow', tilted(place(spline('0,2 -7,-3 -7,-18! -2.6,-14 0,-8! 2.6,-14 7,-18! 7,-3'), pose)));
    }
    const rose = radial(circle(0, -5.6, 7), 5);
    const folds = unite(
      radial(spline('-5.6,-7! 0,-9.8 5,-7.4! 0,-8.2'), 4),
      radial(spline('-3.8,3.4! 0,6.4 3.8,3.4! 0,4.4'), 3),
      ellipse(0, 0, 2.5, 1.9),
    );
    for (const [fabric, pose] of [
      ['pink', { x: 0, y: -25, turn: -60, scale: 0.94 }],
      ['coral', { x: -18, y: -15, turn: 40 }],
      ['coral', { x: 19, y: -15, turn: 170 }],
      ['pink', { x: 1, y: -4, turn: 100, scale: 1.05 }],
    ] as const) {
      piece('rose shade', 'wine', tilted(place(circle(0, 0, 12.2), pose)));
      piece('rose', fabric, tilted(place(subtract(rose, folds), pose)));
    }
    piece('stems', 'forest', tilted(unite(stroke('0,30,2.6 -6,55'), stroke('0,30,2.6 0,57'), stroke('0,30,2.6 6,55'))));
    piece('under wrap', 'sand', tilted(spline('35,-14! 20,10 6,31! 14,47! -4,46! -6,14! 14,-1')));
    const wrap = piece('wrap', 'parch', tilted(spline('-35,-14! -12,0 15,13! 4,31! 5,49! -14,46! -6,31! -19,11')));
    piece(
      'wrap fold',
      'sand',
      tilted(unite(polygon('-36,-14 -22,4 -3,31 -10,49 -20,49 -30,20'), polygon('-10,7 0,31 -4,31'))),
      wrap,
    );
    piece(
      'bow',
      'wine',
      tilted(
        mirror(unite(spline('-.1,30! 8,23 16,23 16,32 8,34 -.1,32!'), spline('-.1,31! 4,31! 17,42! 12,42! 11,47!'))),
      ),
    );
    piece('bow light', 'coral', tilted(mirror(petal(-0.1, 31, -14, 14, 4))));
    piece('heart', 'pink', tilted(mirror(spline('-.1,28.6! 3,26 5.6,29 3.4,33.6 -.1,36.6!'))));
  },
});
