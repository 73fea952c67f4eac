import {
  band,
  circle,
  defineMotif,
  ellipse,
  intersect,
  leaf,
  limb,
  polygon,
  radial,
  rectangle,
  ring,
  spiral,
  spline,
  stroke,
  subtract,
  tufts,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Bicycle',
  tags: ['bike', 'cycling', 'cruiser', 'basket', 'flowers', 'vintage', 'spring', 'ride', 'vehicle'],
  sizeIn: 18,
  draw(piece) {
    for (const x of [20, 79]) {
      piece(
        'spokes',
        'grey',
        unite(radial(rectangle(x - 0.42, 56, 0.84, 17), 12, x, 56), circle(x, 56, 2.4), ring(x, 56, 16.2, 1.8)),
      );
      piece('tire', 'char', ring(x, 56, 17.6, 2.6));
    }
    piece(
      'fender',
      'sea',
      unite(spiral(20, 56, [20.4, 20.4], [178, 345], [1.6, 3]), spiral(79, 56, [20.4, 20.4], [172, 305], [3, 1.6])),
    );
    piece(
      'chain',
      'char',
      band(weld(unite(circle(20, 56, 3), circle(45, 58, 5.6), polygon('20,53 45,52.4 45,63.6 20,59')), 2), 1),
    );
    piece(
      'handlebar and seat post',
      'grey',
      unite(limb('68,24,1.8 66,14! 63,10.6 57,11.6'), stroke('35,28,1.7 32.6,19')),
    );
    const frame = piece(
      'frame',
      'sea',
      weld(
        unite(
          limb('34.4,26,2.6 45,58'),
          limb('35.4,29,1.8 20,56! 45,58'),
          limb('67.4,21,3 71,35,3 74.6,48,2.2 79,56,2'),
          limb('68.4,25,2.4 59,36 50,42 40,43'),
          limb('70,32,2.8 60,46 45,58'),
        ),
        0.8,
      ),
    );
    piece('frame shine', 'yellow', stroke('67.6,26,0 59,35.6,1.6 50,41.6,1.6 42,42.8,0'), frame);
    piece('chainring', 'grey', subtract(circle(45, 58, 5), radial(circle(45, 55.2, 1), 5, 45, 58)));
    piece('pedal', 'char', unite(limb('45,58,1.7 49,67'), limb('46.4,67.4,2 52.4,67.4')));
    piece('saddle', 'bark', spline('25,17 28,15 34,16.6 41,17 41,19.4 34,21 27,21'));
    piece('grip', 'bark', limb('59,11,2.6 54,12.6'));
    piece(
      'leaves',
      'moss',
      unite(tufts('73,18 87,18', 5, -140, -20, 13, 4.6), ellipse(80, 17, 9, 4), leaf(88, 17, 55, 12, 4.4, -1)),
    );
    for (const [x, y, fabric] of [
      [80, 9.6, 'pink'],
      [74.6, 14.6, 'coral'],
      [86, 14, 'coral'],
    ] as const) {
      piece('flower', fabric, unite(radial(circle(x, y - 2.7, 2.1), 5, x, y), circle(x, y, 2)));
      piece('flower center', 'yellow', circle(x, y, 1.4));
    }
    const basket = piece('basket', 'tan', spline('70,19! 90,19! 88,29 85,32 75,32 72.4,29'));
    piece(
      'basket weave',
      'bark',
      unite(
        limb('70,19.4,2 90,19.4'),
        intersect(
          basket,
          unite(
            stroke('70,24,.9 90,24'),
            stroke('70,28,.9 90,28'),
            ...['75,19,.9 76.4,33', '80,19,.9 80,33', '85,19,.9 83.6,33'].map(stroke),
          ),
        ),
      ),
    );
  },
});
