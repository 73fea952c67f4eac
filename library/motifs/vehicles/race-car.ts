import {
  band,
  defineMotif,
  ellipse,
  grow,
  limb,
  move,
  radial,
  rectangle,
  rim,
  ring,
  spline,
  stretch,
  stroke,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Race Car',
  tags: ['car', 'racing', 'racecar', 'grand prix', 'speed', 'vintage', 'driver', 'sports car', 'vehicle'],
  sizeIn: 16,
  draw(piece) {
    piece('far tires and axle', 'black', unite(ellipse(10, 53, 10, 12.6), stroke('14,52,2.4 46,59')));
    piece('driver', 'white', spline('60,37! 62,30 68,28 74,30 76,37!'));
    piece('face', 'tan', ellipse(66.4, 25, 4.8, 5.4));
    piece('helmet', 'yellow', spline('59,22.4! 61.4,20.6! 63,16.6 68,15 73,18 73.6,24 71,28.4! 68.6,22.6!'));
    piece('goggles', 'black', unite(limb('62.4,24,2.8 65.6,24.2'), stroke('65,24,1.3 73.6,23')));
    piece('windscreen', 'sky', spline('50,35! 53,28 58,27.6 61,30 62,37!'));
    const body = piece(
      'body',
      'scarlet',
      spline(
        '6,58 10,49 24,41 42,35.4 56,33! 62,37 70,36.6 75,32 77,26.6! 86,28 96,34 101,41! 94,49 74,56 46,63 22,67 11,65',
      ),
    );
    piece('belly shade', 'wine', rim(body, -1, -5.4));
    piece('racing stripe', 'white', stroke('12,52,5 25,43.4,4.4 42,37.2,3.2 56,33.6,2.4'), body);
    piece('nose band', 'yellow', stroke('16,43,4 24,52,4.6 24,68,4'), body);
    const mouth = piece('air intake', 'black', ellipse(13, 57.6, 6.4, 7, -15));
    piece('grille', 'silver', unite(band(grow(mouth, 0.8), 1.5), ...[10.8, 15].map(x => stroke(`${x},51,1 ${x},64`))));
    piece('roundel', 'white', ellipse(60, 46.6, 6, 6.8));
    piece('number', 'black', stroke('57,43.2,1.9 62.6,42.6! 60.2,46.6 59,51.2'));
    piece(
      'louver',
      'wine',
      unite(...[41, 44.6, 48.2].map(x => limb(`${x},${53.6 - x * 0.28},1.2 ${x + 1.2},${57 - x * 0.28}`))),
    );
    piece('exhaust pipe', 'silver', limb('52,58,2.6 66,56 80,51.6'));
    for (const [x, y, r] of [
      [87, 52, 12.6],
      [44, 63, 14],
    ] as const) {
      piece('tire', 'black', weld(unite(ellipse(x - 4, y, r * 0.72, r), ellipse(x, y, r * 0.72, r)), 20));
      piece('sidewall', 'char', ellipse(x + 0.2, y, r * 0.66, r * 0.92));
      piece(
        'wire wheel',
        'silver',
        move(
          stretch(unite(ring(0, 0, r * 0.6, 1.6), radial(rectangle(-0.6, 0, 1.2, r * 0.6), 8)), 0.74, 1),
          x + 0.5,
          y,
        ),
      );
      piece('hub', 'yellow', ellipse(x + 0.6, y, 2.2, 2.8));
    }
  },
});
