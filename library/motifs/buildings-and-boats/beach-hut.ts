import {
  circle,
  defineMotif,
  ellipse,
  limb,
  polygon,
  radial,
  rectangle,
  scallops,
  soften,
  spline,
  stroke,
  subtract,
  unite,
  wedge,
} from '../../src/kit';

// A striped bathing hut on stilts, seen from one corner, with a scalloped gable.
export default defineMotif({
  title: 'Beach Hut',
  tags: ['cabana', 'beach house', 'seaside', 'bathing hut', 'summer', 'coastal', 'stripes', 'vacation'],
  sizeIn: 14,
  pack: '2027-06',
  draw(piece) {
    piece('stilt', 'bark', unite(stroke('16,80,4 15,95'), stroke('60,82,4 61,97'), stroke('85,75,3.6 86,89')));
    const side = piece('side wall', 'mist', polygon('60,34 88,32 88,75 60,82'));
    piece(
      'side stripes',
      'deep',
      unite(rectangle(58, 30, 32, 6), ...[62, 72.4, 82.4].map(x => rectangle(x, 30, 5.6, 54))),
      side,
    );
    const front = piece('front wall', 'white', polygon('13,35 37,10 62,36 62,82 13,80'));
    for (const x of [13, 27, 41, 55]) piece('stripe', 'aqua', rectangle(x, 8, 7, 76), front);
    const roof = piece('roof', 'scarlet', spline('37,7! 67,9! 79,23 94,35! 66,40! 50,25'));
    piece(
      'roof shade',
      'wine',
      unite(stroke('64,39,4 95,34'), stroke('54,28,1.8 80,25.6,0'), stroke('45,18,1.8 72,17.4,0')),
      roof,
    );
    piece('gable trim', 'coral', unite(scallops('11,38 24,26 37,12', 7, 3.2), scallops('37,12 50,27 63,39', 7, 3.2)));
    piece('gable board', 'wine', limb('7,38,3.4 23,24 37,7! 51,25 66,39.4'));
    piece('door frame', 'deep', spline('26,81! 26,50! 37,40.6 48,50! 48,82!'));
    const door = piece('door', 'yellow', spline('28,81! 28,50.6! 37,42.8 46,50.6! 46,82!'));
    piece('porthole', 'deep', circle(37, 53.6, 4.4), door);
    piece('doorknob', 'wine', circle(42.6, 66, 1.4));
    const buoy = piece('life ring', 'white', subtract(ellipse(75, 56, 8, 10), ellipse(75, 56, 3.6, 5.2)));
    piece('ring band', 'scarlet', radial(wedge(75, 56, 12, 25, 65), 4, 75, 56), buoy);
    piece('deck', 'bark', soften(polygon('9,78.6 62,80.6 91,73 91,77.4 62,86 9,83.6'), 0.8));
    piece(
      'steps',
      'bark',
      subtract(
        polygon('26,80 48,81 43,99 19,98'),
        polygon('27.6,84 44,84.6 43.2,87.6 26.4,87'),
        polygon('25,91 42.2,91.6 41.4,94.8 23.8,94.2'),
      ),
    );
  },
});
