import {
  cells,
  circle,
  defineMotif,
  ellipse,
  grow,
  intersect,
  leaf,
  move,
  polygon,
  rim,
  spline,
  stroke,
  subtract,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Sea Turtle',
  tags: ['ocean', 'honu', 'reef', 'beach', 'tropical', 'swimming', 'reptile', 'loggerhead'],
  sizeIn: 16,
  draw(piece) {
    const farFlipper = piece('far flipper', 'forest', spline('37,35 39,23 48,12 62,6! 57,16 52,26 50,36'));
    piece('far flipper edge', 'moss', rim(farFlipper, 3.5, 1.5));
    piece('far hind flipper', 'forest', spline('76,48 87,48 97,55! 88,58 78,57'));
    const hindFlipper = piece('hind flipper', 'forest', spline('68,62 79,61 88,68 92,77! 81,76 72,71'));
    piece('hind flipper edge', 'moss', rim(hindFlipper, -1.5, 4));
    const head = piece(
      'head',
      'moss',
      spline('3,33.5! 5,27.6 12,24 20,25.4 27,30 38,33 40,52 29,47 20,40.4 11,39 5.6,37'),
    );
    piece('throat', 'cream', spline('2,34! 9,34.6 15,33.6! 21,36.6 30,42 42,46! 40,58 10,46'), head);
    for (const plate of cells(
      '9,26 15,25.6 21,28 19,32 26,33',
      intersect(grow(head, -0.3), polygon('6,20 30,20 30,38 16,33 15,28 6,28')),
      0.9,
      0.4,
    ))
      piece('head scale', 'forest', plate);
    piece('belly', 'sand', spline('30,45 50,50 80,60 70,67.6 54,66 39,58'));
    const shell = piece('shell', 'brown', spline('29,36 37,28.6 51,27 66,33 78,45 86,61! 73,63.4 57,60.6 42,53 32,44'));
    const dome = intersect(grow(shell, -0.4), move(shell, 1.6, -5));
    const plates = cells('38,30 49,29 60,33 70,40 79,51 39,40 49,45 60,49.6 70,54', dome, 1.3, 0.9);
    for (const plate of plates.slice(0, 5)) piece('top plate', 'orange', plate);
    plates.slice(5).forEach((plate, index) => {
      const [x, y] = [41 + index * 10.4, 36 + index * 4.2];
      piece('side plate', 'rust', plate);
      piece(
        'plate marking',
        'gold',
        unite(...[70, 112, 155].map(degrees => leaf(x, y, degrees, 9, 2.8)), circle(x, y, 1.6)),
        plate,
      );
    });
    for (const plate of cells('36,45 48,54 62,59.6 76,61', subtract(grow(shell, -0.2), dome), 1, 0.7))
      piece('rim plate', 'tan', plate);
    const flipper = piece(
      'front flipper',
      'forest',
      spline('30,45 37,46 40,55 41,67 47,81 55,92! 42,87 30,76 24,63 25,52'),
    );
    piece('front flipper edge', 'sage', stroke('37,51,0 38.4,66,3.6 44,80,3.6 54,91,0'), flipper);
    for (const plate of cells(
      '31,50 28,59 34,61 32,71 39,81',
      subtract(grow(flipper, -0.4), stroke('39,46,5 38.4,66,4 44,80,4 54,91,3')),
      1.1,
    ))
      piece('flipper scale', 'lime', plate);
    piece('eyelid', 'lime', ellipse(11.4, 30.4, 3, 2, -10));
    piece('eye', 'black', spline('8.8,31.2! 11,29 14,29.8! 11.8,31.8'));
  },
});
