import {
  circle,
  defineMotif,
  flip,
  leaf,
  petal,
  place,
  range,
  scale,
  spline,
  stretch,
  stroke,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Lupine',
  tags: ['lupin', 'blue', 'purple', 'wildflower', 'meadow', 'texas', 'maine', 'spike', 'summer'],
  sizeIn: 18,
  draw(piece) {
    piece(
      'stems',
      'moss',
      weld(
        unite(
          stroke('53,10,1.6 48,60,2.4 50,112,3'),
          stroke('50,109,1.6 36,101,1.4 24,91,1.4'),
          stroke('50,105,1.6 63,97,1.4 75,86,1.4'),
        ),
        0.7,
      ),
    );
    for (const pose of [
      { x: 24, y: 91, turn: -44 },
      { x: 75, y: 86, turn: 40, scale: 0.92 },
    ]) {
      const hand = (length: number, width: number): Region =>
        place(
          stretch(
            unite(
              circle(0, 0, 1.8),
              ...range(7).map(index =>
                turn(
                  spline(`0,0! ${length * 0.64},${-width / 2} ${length},0! ${length * 0.64},${width / 2}`),
                  138 + index * 44,
                ),
              ),
            ),
            1,
            0.86,
          ),
          pose,
        );
      piece('leaf', 'forest', hand(22, 6));
      piece('leaf veins', 'moss', hand(15, 1.6));
    }
    piece(
      'green tip',
      'sage',
      unite(
        leaf(52.6, 14, -80, 15, 5),
        ...[7, 12].flatMap(y => [-126, -40].map(bearing => petal(53.2, y, bearing, y / 3 + 3, 3))),
      ),
    );

    piece('far florets', 'indigo', stroke('52.4,13,3 50,32,13 48.4,52,20 48,66,17'));
    const sideKeel = spline('-1,0! 7,-1.6 13,-3.4 18,-3.6! 16,3 10,4.4 5,1.6 -1,1.6!');
    const sideBanner = spline('-1,0! 5,-2 7,-7.6 11,-9 12,-5 11,0! -1,1.6!');
    for (const [x, y, size, fabric] of [
      [52, 16, 0.46, 'lilac'],
      [51, 22.6, 0.58, 'plum'],
      [50, 30.6, 0.7, 'blue'],
      [49.2, 40, 0.82, 'blue'],
      [48.4, 51, 0.92, 'blue'],
      [48, 63, 1, 'blue'],
    ] as const) {
      const whorl = (shape: Region): Region => place(shape, { x, y, scale: size, turn: 9 - y / 6 });
      const bothSides = (shape: Region): Region =>
        unite(turn(shape, size * 50 - 28), flip(turn(scale(shape, 0.94), size * 50 - 42)));
      piece('side banners', size < 0.6 ? 'white' : 'sky', whorl(bothSides(sideBanner)));
      piece('side florets', fabric, whorl(bothSides(sideKeel)));
      const lean = Math.cos(y * 0.34) * 3;
      const front = (shape: Region): Region => whorl(place(shape, { x: lean, y: 1, turn: -lean * 7 }));
      piece('front banner', 'white', front(spline('0,3! -4.6,-1 -3.6,-5 0,-4.6! 3.6,-5 4.6,-1')));
      piece('front floret', 'plum', front(spline('0,-1.4 4.6,1 4,6 0,9! -4,6 -4.6,1')));
    }
  },
});
