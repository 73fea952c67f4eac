import {
  band,
  circle,
  defineMotif,
  grow,
  intersect,
  polygon,
  puff,
  range,
  rectangle,
  scallops,
  spline,
  stroke,
  subtract,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Victorian House',
  tags: ['painted lady', 'queen anne', 'mansion', 'home', 'turret', 'gingerbread', 'san francisco', 'town', 'purple'],
  sizeIn: 20,
  scenery: ['lawn', 'hedge'],
  draw(piece) {
    piece('lawn', 'moss', spline('1,95 12,86 50,84 84,83 96,91 82,98.6 50,101 16,100'));
    piece('chimney', 'rust', unite(rectangle(66, 16, 4.6, 18), rectangle(65.2, 16.6, 6.2, 2)));
    piece('side wall', 'plum', polygon('68,42 86,46 86,88 68,93'));
    piece('side window', 'gold', unite(polygon('75,50 80,50.8 80,61 75,61'), polygon('75,72 80,71.4 80,82 75,83')));
    piece('main roof', 'indigo', polygon('28,44 38,24 72,25 89,47.6 70,45'));
    piece('front wall', 'lilac', polygon('30,43 42,43 55,22 70,43 70,93 30,91'));
    const gable = polygon('41,44 55,21 70,44');
    piece('gable shingles', 'sea', unite(gable, scallops('44,44 67.4,44', 7, 2.1)));
    piece(
      'gingerbread',
      'white',
      unite(
        stroke('39.6,44.6,1.8 55,20.4! 71.4,44.6'),
        scallops('42.6,42.4 54,24.6', 7, 1.4),
        scallops('56,24.6 68.2,42.4', 7, 1.4),
        stroke('55,21,1.6 55,14,.6'),
      ),
    );
    const turret = piece('turret', 'lilac', polygon('13,35 37,35 37,91 31,93 19,93 13,90'));
    piece('turret shade', 'plum', rectangle(31, 30, 8, 70), turret);
    piece('turret light', 'pink', rectangle(10, 30, 9, 70), turret);
    piece(
      'turret trim',
      'white',
      unite(
        stroke('12.4,38,2.6 19,39.4! 31,39.4! 37.6,38'),
        stroke('12.6,63,2.2 19,64.6! 31,64.6! 37.4,63'),
        stroke('19,39,1 19,92'),
        stroke('31,39,1 31,92'),
      ),
    );
    const cone = piece(
      'turret roof',
      'steel',
      unite(
        spline('10,37.4! 18,25 25,5! 32,25 40,37.4! 31,39! 19,39!'),
        stroke('25,9,1.2 25,0,.8'),
        circle(25, 3.6, 1.3),
      ),
    );
    piece('turret roof shade', 'indigo', polygon('25,6 30.6,40 44,40 34,10'), cone);
    piece('porch shadow', 'plum', polygon('37,68 70,68 70,91 37,90'));
    piece('door', 'sea', spline('43,90! 43,77! 47,73.6 51,77! 51,90!'));
    for (const [x, y, height] of [
      [25, 44.6, 15],
      [25, 70, 15],
      [46.6, 49, 12],
      [61, 49, 12],
      [55.2, 32, 9],
    ] as const) {
      const frame = unite(circle(x, y + 3.6, 3.6), rectangle(x - 3.6, y + 3.6, 7.2, height - 3.6));
      piece('window', 'gold', grow(frame, -0.3));
      piece(
        'window frame',
        'white',
        unite(
          band(frame, 1.1),
          rectangle(x - 3.4, y + height / 2, 6.8, 0.8),
          rectangle(x - 4.4, y + height - 1, 8.8, 1.3),
        ),
      );
    }
    const arches = [
      rectangle(39.4, 70.6, 14.6, 30, 5),
      intersect(rectangle(55.6, 70.6, 14, 30, 5), rectangle(50, 60, 30, 22)),
    ];
    piece(
      'porch',
      'white',
      subtract(
        rectangle(37.8, 68, 33.4, 22.4),
        ...arches,
        ...range(5).map(gap => rectangle(55.6 + gap * 3, 83.2, 2, 5.4)),
      ),
    );
    piece('porch roof', 'indigo', polygon('37,63.4 70,63.4 74,69.4 36,69.4'));
    piece('steps', 'grey', polygon('37,89.6 71.6,89.6 71.6,93 56,93 56,96.4 38,96.4'));
    piece(
      'hedge',
      'forest',
      unite(puff('9,92 12,88 22,91 33,91 33,95 20,96', 10, 2.4), puff('61,95 66,93 76,90 87,86 88,91 74,96', 11, 2.4)),
    );
  },
});
