import {
  band,
  defineMotif,
  ellipse,
  grow,
  intersect,
  place,
  polygon,
  puff,
  range,
  rectangle,
  rim,
  spline,
  stroke,
  tufts,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Red Barn',
  tags: ['farm', 'silo', 'country', 'rural', 'gambrel', 'ranch', 'homestead', 'hay', 'red'],
  sizeIn: 18,
  scenery: ['tree', 'pasture', 'lane', 'fence', 'bush'],
  draw(piece) {
    piece('tree', 'forest', puff('84,66 83,54 89,46 95,53 96,66', 9, 3.6));
    const pasture = piece('pasture', 'moss', spline('-4,82! 8,72 50,67 88,67 103,77! 88,79.4! 94,83! 56,86.6 20,86'));
    const silo = piece('silo', 'sand', rectangle(6, 20, 17, 55));
    piece(
      'silo shade and hoops',
      'tan',
      unite(rectangle(17, 18, 8, 60), ...[30, 41, 52, 63].map(y => stroke(`5,${y},1.2 13,${y + 1.4} 23,${y}`))),
      silo,
    );
    const dome = piece('silo dome', 'grey', spline('5,21! 7.6,13.6 14.5,10 21.4,13.6 24,21! 14.5,22.4'));
    piece('dome shade', 'char', rim(dome, -5.5, 1), rectangle(14, 0, 20, 30));
    piece('lane', 'sand', spline('28,75! 48,77! 47,82 39,90! 8,89! 23,81'), pasture);
    piece('side wall', 'wine', polygon('57,50 89,50 89,72 57,79.4'));
    piece('cupola', 'red', polygon('52,14 59,14 59,26 52,24'));
    piece('cupola vent', 'black', rectangle(54, 16.4, 3, 4));
    piece('cupola roof', 'char', spline('50,15! 53.6,12 55.5,7.4! 57.4,12 61,15!'));
    piece('lower roof', 'char', polygon('52,30 84,34.6 92,53 60,54'));
    piece('upper roof', 'grey', polygon('37,20 71,26 84.6,35.6 53,32'));
    const gable = piece('gable wall', 'red', polygon('17,76 17,51 23,33 37,21.5 52,32 59,52 59,79'));
    piece('eave shadow', 'wine', rim(gable, -0.8, 5), rectangle(0, 0, 80, 56));
    piece('roof trim', 'white', stroke('15,54,2 22.4,32.4! 37,20.8! 52.6,31.4! 60.8,54.4'));
    piece('barn doors', 'wine', polygon('26.4,56 49,56.6 49,77.6 26.4,76'));
    piece(
      'door braces',
      'white',
      unite(
        band(polygon('25.8,55.2 49.8,55.8 49.8,78.4 25.8,76.7'), 1.5),
        stroke('37.4,56,1.6 37.4,77'),
        stroke('26.8,56.4,1.2 37.4,76.4! 48.8,57'),
        stroke('26.8,75.6,1.2 37.4,56.6! 48.8,77.2'),
      ),
    );
    piece('loft frame', 'white', polygon('31.4,35 43,34.6 43,48.6 31.4,48.6'));
    const loft = piece('hayloft', 'black', polygon('32.8,36.4 41.6,36.1 41.6,47.2 32.8,47.2'));
    piece('hay', 'gold', unite(intersect(ellipse(37, 48, 7, 5), loft), tufts('34,45.4 40.4,45.4', 4, 105, 75, 6, 2.2)));
    for (const [x, y, size] of [
      [66, 63, 1],
      [75, 62, 0.92],
      [83, 61, 0.84],
    ] as const) {
      const frame = place(polygon('-2.8,-4 2.8,-4.4 2.8,3.8 -2.8,4.6'), { x, y, scale: size });
      piece('window', 'black', grow(frame, -0.2));
      piece('window frame', 'silver', unite(band(frame, 1), intersect(frame, rectangle(x - 4, y - 0.4, 8, 0.9))));
    }
    piece(
      'fence',
      'sand',
      unite(
        stroke('62,76,1.2 96,69.4'),
        stroke('62,79.6,1.2 96,72.6'),
        ...range(4).map(post => rectangle(63 + post * 10, 73.6 - post * 2, 1.6, 9 - post * 0.4)),
      ),
    );
    piece('bush', 'forest', puff('5,75 8,69 14,68 19,75', 7, 2.8));
  },
});
