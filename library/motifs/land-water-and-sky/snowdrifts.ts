import {
  defineMotif,
  mirror,
  place,
  polygon,
  rectangle,
  spline,
  stroke,
  tufts,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Snowdrifts',
  tags: ['snow', 'winter', 'snowy field', 'snowbank', 'christmas', 'ground', 'landscape', 'white', 'hill', 'backdrop'],
  sizeIn: 24,
  draw(piece) {
    const far = piece('far drift', 'silver', spline('0,30! 0,14! 20,11 46,15 74,10 100,13! 100,30!'));
    piece('far hollow', 'slate', spline('30,20! 54,18 76,13! 68,18! 101,18! 101,31! 30,31!'), far);
    for (const [x, y, size] of [
      [13, 20, 1],
      [24, 21, 0.7],
      [84, 13, 0.55],
    ] as const) {
      const planted = (shape: Region): Region => place(mirror(shape), { x, y, scale: size });
      const fir = piece(
        'little fir',
        'pine',
        planted(polygon('-.1,-20 3.4,-13.4 2,-13.6 5.4,-7.4 3.4,-7.6 7.4,-1.6 -.1,1')),
      );
      piece(
        'snow on fir',
        'white',
        planted(
          unite(
            polygon('-.1,-21 3,-15.4 1,-16 -.1,-14.6'),
            polygon('-.1,-12.4 3,-12.6 4.6,-9.4 1.8,-10.4 -.1,-9'),
            polygon('-.1,-6.4 4.6,-6.6 6.4,-3.4 2.6,-4.4 -.1,-3'),
          ),
        ),
        fir,
      );
    }
    const left = piece('left drift', 'white', spline('0,40! 0,20! 16,19 36,16! 52,21 76,27! 76,40!'));
    piece('left drift shadow', 'mist', spline('36,16! 35,20 39,24 24,28 -1,28! -1,41! 77,41! 77,16!'), left);
    const right = piece('right drift', 'white', spline('26,44! 34,34! 58,28 78,20! 90,22.6 100,23! 100,46!'));
    piece('right drift shadow', 'silver', spline('78,20! 76,24 81,29 66,34 40,36! 40,47! 101,47! 101,18!'), right);
    piece('deep hollow', 'mist', spline('48,39! 76,36 101,28! 101,47! 48,47!'), right);
    piece('dry grass', 'tan', unite(tufts('82,44 87,44', 5, -115, -58, 13, 1.3, -1, 3), rectangle(81, 43.4, 7, 1.6)));
    const near = piece('near drift', 'white', spline('0,52! 0,35! 12,33 24,30! 42,35 68,42 100,40! 100,52!'));
    piece('near drift shadow', 'silver', spline('24,30! 23,35 30,41 20,47 4,50! 34,49 62,47! 42,43 32,36'), near);
    piece('wind ripple', 'mist', unite(stroke('62,49.6,0 78,47.6,1.2 96,47,0'), stroke('3,41,0 11,40.4,1 20,38,0')));
  },
});
