import {
  circle,
  defineMotif,
  ellipse,
  intersect,
  polygon,
  range,
  rectangle,
  rough,
  scallops,
  spline,
  stroke,
  subtract,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Lighthouse',
  tags: ['beacon', 'coast', 'ocean', 'sea', 'nautical', 'beach', 'maine', 'summer', 'red', 'white', 'coastal'],
  sizeIn: 18,
  scenery: ['sea', 'grass', 'rocks', 'sunlit rock', 'surf'],
  draw(piece) {
    piece(
      'sea',
      'blue',
      spline('-3,91! 12,84 50,83 84,84 100,90! 88,95! 94,97.6! 64,100.6! 72,103! 36,103 5,99! 12,95.6!'),
    );
    piece('chimney', 'char', rectangle(60, 50, 3.6, 9));
    piece('house wall', 'silver', polygon('46,63 65,63 65,80 46,79'));
    piece('house gable', 'slate', polygon('64,65 70,56 76.5,65 76.5,78 64,80'));
    piece('house roof', 'wine', polygon('46,55.5 70.5,54 78.6,65 77,66.2 70.4,57.6 64,67 46,66'));
    piece('house window', 'indigo', rectangle(55.5, 68.6, 4.4, 5));
    piece('gable window', 'yellow', polygon('68.6,66 72.4,65.6 72.4,71 68.6,71.6'));
    const tower = piece('tower', 'white', spline('33,26! 47,26! 52,79! 40,82 28,79!'));
    const shade = polygon('42.4,20 60,20 60,85 44.6,85');
    piece('tower shade', 'mist', shade, tower);
    const stripes = intersect(
      unite(stroke('26,36,10 40,39.5,10 54,36,10'), stroke('24,56.5,10 40,60.4,10 56,56.5,10')),
      tower,
    );
    piece('stripe', 'scarlet', stripes);
    piece('stripe shade', 'wine', shade, stripes);
    piece('tower window', 'indigo', unite(rectangle(36.6, 47, 3.2, 5.6, 1.3), rectangle(37, 36.6, 2.8, 5, 1.2)));
    piece('door', 'indigo', spline('34.6,81! 34.6,72! 37.4,69 40.2,72! 40.2,81!'));
    piece('lantern glass', 'yellow', rectangle(34.4, 11.6, 11.2, 13));
    piece('lamp', 'orange', ellipse(40, 16.6, 1.5, 2.4));
    const lantern = subtract(
      rectangle(34, 11.4, 12, 10),
      ...[35, 42.9].map(x => rectangle(x, 12.6, 2.1, 7.8)),
      rectangle(38, 12.6, 4, 7.8),
    );
    const railing = subtract(
      rectangle(29.4, 20.4, 21.2, 5),
      ...range(6).map(gap => rectangle(30.3 + gap * 3.38, 21.4, 2.5, 3)),
    );
    piece(
      'lantern and gallery',
      'black',
      unite(lantern, railing, spline('28.6,24.6! 51.4,24.6! 47.4,28.6! 40,29.6 32.6,28.6!')),
    );
    const dome = piece(
      'dome',
      'scarlet',
      unite(spline('32.2,12.6! 35,8.4 40,5.4! 45,8.4 47.8,12.6!'), circle(40, 4.4, 1.5), stroke('40,4,1.3 40,0,.7')),
    );
    piece('dome shade', 'wine', spline('40.4,5.6! 42.4,9 43,13! 50,13! 48,6!'), dome);
    piece('grass', 'moss', spline('17,82! 24,76.6 33,78 44,79 58,77.4 72,76.4 81,77 84,82! 50,88'));
    const rocks = piece(
      'rocks',
      'char',
      rough('9,92 15,81 24,80 31,84 42,82 52,85 63,81 72,83 81,79 88,90 70,95 34,96', 0.25, 3),
    );
    piece(
      'sunlit rock',
      'grey',
      unite(
        polygon('10,89 15,80 24,79 22,84 17,85'),
        polygon('27,89 31,83 42,81 44,85 36,87 33,91'),
        polygon('52,88 54,83 63,80 66,84 60,86 57,91'),
        polygon('72,86 73,81 81,78 80,83'),
      ),
      rocks,
    );
    piece(
      'surf',
      'white',
      unite(
        stroke('7,91,0 24,94,2.6 38,96,2.4 47,94.6,3 56,95.6,2 72,94.6,2.6 91,90,0'),
        scallops('14,91 24,92 31,94', 5, 2.5, 0.3, 2),
        scallops('60,94 70,92 81,90.6', 6, 2.5, 0.3, 5),
      ),
    );
  },
});
