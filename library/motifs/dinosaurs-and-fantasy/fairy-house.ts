import {
  along,
  circle,
  defineMotif,
  ellipse,
  grow,
  move,
  petal,
  place,
  radial,
  rectangle,
  ring,
  spline,
  stroke,
  subtract,
  tufts,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Fairy House',
  tags: [
    'mushroom house',
    'toadstool',
    'cottage',
    'gnome home',
    'woodland',
    'fantasy',
    'fairy tale',
    'fairy garden',
    'mushroom',
  ],
  sizeIn: 16,
  scenery: ['grass', 'flower stem', 'flower', 'flower center', 'little stalk', 'little cap'],
  draw(piece) {
    piece('chimney', 'bark', unite(stroke('68,24,5 72,15,4.6! 71,7,5'), ellipse(71, 7, 4.8, 1.9, -6)));
    piece('gills', 'tan', spline('7,47 28,39 70,38 93,46 76,55 50,57 24,56'));
    piece(
      'gill lines',
      'bark',
      unite(
        ellipse(50, 45, 26, 6),
        ...along('10,51 28,57 72,56 90,50', 10).map(({ x, y }) => stroke(`50,42,3.4 ${x},${y},.5`)),
      ),
      spline('7,47 28,39 70,38 93,46 76,55 50,57 24,56'),
    );
    const stalk = piece('wall shade', 'tan', spline('34,44! 66,44! 70,60 76,78 75,93 68,98! 31,98! 24,92 24,77 30,60'));
    piece('wall', 'cream', move(stalk, -5, 0), grow(stalk, -0.7));
    const cap = piece(
      'cap',
      'red',
      spline('2,45 10,35 22,24 32,11 46,5 60,10 71,23 87,34 97,44 91,48 72,47 50,48 28,48 9,50'),
    );
    piece('cap shadow', 'wine', spline('52,3! 62,20 74,34 72,42 50,44.6 26,45 0,46! 0,56! 102,56! 102,3!'), cap);
    piece(
      'spot',
      'cream',
      unite(
        ellipse(45, 14, 6, 4, -8),
        ellipse(28, 29, 5.6, 4.2, -35),
        ellipse(16, 41, 4, 2.8, -25),
        ellipse(68, 31, 5.4, 4, 30),
        ellipse(81, 39, 3.2, 2.3, 25),
        ellipse(35, 40, 3.2, 2.4),
      ),
    );
    for (const [x, y, radius] of [
      [50, 32, 7],
      [61.6, 64, 5.8],
    ] as const) {
      piece('window light', 'yellow', circle(x, y, radius - 0.6));
      piece(
        'window frame',
        'bark',
        unite(
          ring(x, y, radius - 0.6, 1.6),
          rectangle(x - 0.6, y - radius, 1.2, radius * 2),
          rectangle(x - radius, y - 0.6, radius * 2, 1.2),
        ),
      );
    }
    const doorway = piece('door frame', 'bark', spline('33,97! 32.6,80 36,70 43,65! 50,70 53.6,80 53,97!'));
    piece('door', 'sea', subtract(grow(doorway, -1.8), stroke('40,73,1 39.6,93,1'), stroke('46,73,1 46.4,93,1')));
    piece('doorknob', 'yellow', circle(49, 84, 1.4));
    piece(
      'grass',
      'moss',
      unite(
        ellipse(20, 97, 12, 2.6),
        tufts('13,98 29,98', 5, -125, -85, 19, 4, 1),
        ellipse(73, 97, 17, 2.6),
        tufts('60,98 86,98', 7, -100, -58, 15, 4, -1, 3),
      ),
    );
    piece('doorstep', 'tan', rectangle(30, 96, 26, 4.6, 2));
    piece('flower stem', 'moss', stroke('17,96,1.6 12,82,1.4 11,70,1.4'));
    piece('flower', 'sea', place(unite(radial(petal(0, 0, -90, 6.6, 5), 5), circle(0, 0, 2)), { x: 11, y: 70 }));
    piece('flower center', 'yellow', circle(11, 70, 1.9));
    piece('little stalk', 'cream', stroke('83,97,5 85,88,4 87,80,3.6'));
    piece('little cap', 'red', spline('78,80! 82,73 90,72 95,77 96,84! 87,83'));
  },
});
