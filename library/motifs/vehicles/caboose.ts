import {
  band,
  defineMotif,
  ellipse,
  limb,
  polygon,
  rectangle,
  rim,
  soften,
  spline,
  stroke,
  subtract,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Caboose',
  tags: ['train', 'railroad', 'railway', 'train car', 'red caboose', 'vintage', 'carriage', 'vehicle'],
  sizeIn: 16,
  draw(piece) {
    piece(
      'undercarriage',
      'black',
      unite(polygon('13,58 90,55 92,63 32,70 10,66'), ellipse(21, 69, 5.4, 7), limb('2,68,3 16,66')),
    );
    piece('stovepipe', 'black', unite(stroke('82,28,2.4 82,16'), rectangle(79, 14.4, 6, 2.6, 1.2)));
    const cupola = piece('cupola', 'scarlet', polygon('38,11 52,10 69,13 69,28 38,26'));
    piece('cupola end', 'wine', polygon('36,8 52,8 52,28 36,28'), cupola);
    piece(
      'cupola window',
      'yellow',
      soften(
        unite(
          polygon('41,14 49,13.6 49,19 41,19'),
          polygon('54.6,14 59.6,14.8 59.6,20.4 54.6,19.8'),
          polygon('62,15.2 66.6,16 66.6,21.4 62,20.8'),
        ),
        0.7,
      ),
    );
    piece('cupola roof', 'char', soften(spline('35,12.6! 37,9 44,7 53,7.4! 72,11.6! 72,14.4! 52,11! 44,10.6'), 0.5));
    piece('end wall', 'wine', polygon('12,22 22,21 35,23 35,65 12,63'));
    const wall = piece('side wall', 'scarlet', polygon('34,23 91,29 91,57 34,65'));
    piece(
      'eave shadow and boards',
      'wine',
      unite(
        stroke('34,26,4 92,31.6,3'),
        stroke('34,50,1 92,47.6'),
        ...[41, 48, 55, 61.6, 68, 74, 80, 85.6].map(x => stroke(`${x},${51.4 - x * 0.042},.9 ${x},66`)),
      ),
      wall,
    );
    for (const [x, y, w, h] of [
      [40, 32.6, 10, 13],
      [58, 33.6, 9, 11.4],
      [75, 34.6, 8, 10],
    ] as const) {
      piece('window', 'yellow', rectangle(x + 0.4, y + 0.4, w - 0.8, h - 0.8));
      piece(
        'window frame',
        'black',
        unite(
          band(rectangle(x, y, w, h, 1.4), 1.1),
          rectangle(x + w / 2 - 0.5, y, 1, h),
          rectangle(x, y + h / 2 - 0.5, w, 1),
        ),
      );
    }
    piece('door', 'scarlet', spline('18.6,63! 18.6,34! 23,30.6 27.6,34! 27.6,64.6!'));
    piece('door window', 'yellow', ellipse(23.2, 38, 2.8, 3.8));
    const roof = piece(
      'roof',
      'char',
      soften(spline('2,28! 5,22.6 15,19 29,19.6! 99,27.6! 100,31! 28,24.6! 15,24'), 0.6),
    );
    piece('roof shine', 'grey', rim(roof, 0, 1.5));
    piece('platform', 'char', unite(stroke('3,63,3.4 27,67.4! 99,56.6,2.6'), polygon('26,67 34,66 34,73 27,74')));
    piece(
      'railing',
      'gold',
      unite(
        limb('4.6,27,1.4 4.6,62'),
        limb('28.6,25,1.6 28.6,66'),
        limb('4.6,48,1.6 28.6,50.4'),
        limb('4.6,61,1.4 28.6,65.4'),
        ...[9.4, 14.2, 19, 23.8].map(x => stroke(`${x},${47.6 + x * 0.1},1.1 ${x},${60.2 + x * 0.18}`)),
        limb('97.6,31,1.2 97.6,56'),
        stroke('91,46,1.2 97.6,45.6'),
      ),
    );
    for (const [x, y, r] of [
      [87, 64, 6],
      [76, 65.6, 6.4],
      [54, 69.4, 7.2],
      [41.6, 71.2, 7.6],
    ] as const) {
      piece('wheel', 'black', ellipse(x - 0.5, y, r * 0.86, r));
      piece('wheel face', 'grey', subtract(ellipse(x, y, r * 0.58, r * 0.72), ellipse(x, y, r * 0.22, r * 0.28)));
    }
  },
});
