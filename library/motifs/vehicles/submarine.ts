import {
  circle,
  defineMotif,
  ellipse,
  grow,
  limb,
  petal,
  polygon,
  rectangle,
  ring,
  soften,
  spline,
  stroke,
  subtract,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Submarine',
  tags: ['sub', 'periscope', 'underwater', 'ocean', 'sea', 'navy', 'boat', 'vehicle'],
  sizeIn: 14,
  draw(piece) {
    const rise = (shape: Region): Region => turn(shape, 7, 50, 50);
    const shell = spline('2,52 8,40 26,33 50,33 72,40 89,49! 89,55! 72,64 50,71 26,71 8,64');
    const ports = [
      [21, 50, 6.4],
      [39, 50.6, 5.8],
      [55.4, 50.6, 5],
    ] as const;
    piece(
      'fins, periscope and glass',
      'indigo',
      rise(
        unite(
          grow(shell, -2),
          rectangle(32.6, 20, 15, 18),
          spline('68,42! 77,31 86,29! 85,52 86,74! 77,72 68,62!'),
          limb('40,22,3.2 40,10 38,6.6 33,6.4'),
          ellipse(31.6, 6.4, 2.4, 3.6),
        ),
      ),
    );
    piece(
      'propeller',
      'orange',
      rise(unite(limb('86,52,4 96,52,3.4'), petal(93, 52, -78, 14, 7, 1), petal(93, 52, 78, 14, 7, -1))),
    );
    const glass = ports.map(([x, y, r]) => ellipse(x, y, r * 0.66, r * 0.72));
    const hull = piece(
      'hull',
      'yellow',
      rise(
        subtract(
          weld(unite(shell, soften(polygon('28,38 30,18 49,18 56,38'), 3.4)), 3),
          ...glass,
          circle(36.4, 26, 2),
          circle(43.6, 26, 2),
        ),
      ),
    );
    piece('belly shade', 'orange', rise(spline('0,53! 18,61 44,63 70,57 91,50! 91,76! 0,76!')), hull);
    piece(
      'porthole band',
      'sea',
      rise(
        subtract(
          weld(
            unite(
              stroke('1,48,3 21,50 55,50.6 89,50,2'),
              ...ports.map(([x, y, r]) => ellipse(x, y, r * 1.06, r * 1.12)),
            ),
            1,
          ),
          ...glass,
        ),
      ),
      hull,
    );
    piece('hull shine', 'white', rise(stroke('9,43,0 20,38.4,2.8 44,37.4,0')));
    piece('tower cap', 'sea', rise(limb('30,18.6,3.6 49,18.6')));
    piece('bubble', 'sea', unite(ring(96, 35, 2.2, 1.6), ring(92, 24, 3.2, 1.8)));
  },
});
