import {
  circle,
  defineMotif,
  ellipse,
  limb,
  move,
  petal,
  place,
  polygon,
  radial,
  range,
  rectangle,
  rim,
  ring,
  spline,
  stretch,
  stroke,
  subtract,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Motorcycle',
  tags: ['motorbike', 'bike', 'biker', 'cruiser', 'vintage', 'ride', 'road trip', 'vehicle'],
  sizeIn: 16,
  draw(piece) {
    for (const [x, y, r] of [
      [18, 56, 15],
      [82, 57, 17],
    ] as const) {
      const lean = (shape: Region): Region => move(stretch(shape, 0.92, 1), x, y);
      piece(
        'spoked wheel',
        'grey',
        lean(unite(ring(0, 0, r - 5.6, 2.6), radial(rectangle(-0.65, 0, 1.3, r - 5), 7), circle(0, 0, 3.2))),
      );
      piece('tire', 'black', subtract(ellipse(x + 0.8, y, r * 0.98, r), lean(circle(0, 0, r - 5))));
      piece('whitewall', 'white', lean(ring(0, 0, r - 4.8, 1.9)));
    }
    piece(
      'frame',
      'black',
      unite(limb('69,25,3 60,63! 36,63! 18,56! 36,38! 66,30'), polygon('35,39 63,35 59,62 34,62')),
    );
    const rear = piece(
      'rear fender',
      'scarlet',
      spline('0,55! 2,45 9,38.6 19,37 30,41 36,51 36,57! 32,56! 28,47 19,43.6 9,46'),
    );
    const front = piece(
      'front fender',
      'scarlet',
      spline('63,58! 65,46 73,38.6 84,36.6 94,40 100,47! 91,45 82,44.4 73,48 68,58.6!'),
    );
    piece('fender shade', 'wine', unite(rim(rear, 0, -2), rim(front, 0, -2.2)));
    const fins = unite(
      rectangle(-2, -15, 4, 15),
      ...range(4).map(fin => rectangle(-4.4, -16 + fin * 2.7, 8.8, 1.6, 0.7)),
    );
    piece(
      'engine',
      'silver',
      unite(
        place(fins, { x: 47.6, y: 56, turn: -22 }),
        place(fins, { x: 49.4, y: 56, turn: 22 }),
        limb('41,58,7 52,57.6,9'),
      ),
    );
    piece('engine cover', 'grey', circle(51, 57.6, 2.8));
    const pipe = piece('exhaust pipe', 'silver', limb('58,47,2.2 61,55 58,64 48,66,2.6 32,65.4,3 26,65,4.4 8,63.4,4'));
    piece('pipe shade', 'grey', stroke('5,65.4,2 28,67.2 50,67.6'), pipe);
    const tank = piece('tank', 'scarlet', spline('38,35! 45,28 55,23.6 63,24 66.6,29 64,35.6 52,38'));
    piece('tank shade', 'wine', rim(tank, 0, -2.6));
    piece('tank flash', 'white', petal(45, 32, -12, 18, 4.8, -1));
    const saddle = piece('saddle', 'bark', spline('19,28.6! 24,28.6 31,32.6 41,32.6! 41,37 32,39 23,36'));
    piece('saddle shine', 'tan', rim(saddle, 0, 1.8));
    piece(
      'fork and handlebars',
      'silver',
      unite(limb('82,57,3 75,39,3.4 68,21,3.4'), limb('68,22,2 65,15 57,14'), limb('68,22,2 71,13 67,9.6')),
    );
    piece('grip', 'black', unite(limb('59,14,2.8 53,14.6'), limb('68,10,2.6 63,8.6')));
    piece('headlight shell', 'grey', spline('70,27 74,22.6 80,22! 80,32.4! 74,31.6'));
    piece('headlight', 'yellow', ellipse(80, 27.2, 3.2, 5.2));
  },
});
