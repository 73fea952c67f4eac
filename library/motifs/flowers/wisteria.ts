import { along, defineMotif, leaf, petal, place, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Wisteria',
  tags: ['purple', 'lavender', 'vine', 'hanging', 'cascade', 'spring', 'arbor', 'japanese', 'southern'],
  sizeIn: 18,
  draw(piece) {
    piece(
      'twining vine',
      'moss',
      stroke('2,12,1.6 14,4,1.6 30,12,1.6 48,2,1.5 66,11,1.4 82,2,1.2 92,0,1.1 95,5,1 90,6,0.9'),
    );
    const frond = unite(
      stroke('0,0,1.2 26,0,1'),
      leaf(24, 0, 0, 13, 5),
      ...[7, 15, 22].flatMap(x => [52, -52].map(bearing => leaf(x, 0, bearing, 13, 4.8))),
    );
    piece('leaf', 'forest', place(frond, { x: 10, y: 9, turn: 112 }));
    piece('leaf', 'green', place(frond, { x: 76, y: 8, turn: 48, scale: 0.94 }));
    piece(
      'branch',
      'bark',
      weld(
        unite(
          stroke('-4,7,4.4 18,10,4 44,6,3.4 68,8,2.6 86,7,1.4'),
          stroke('29,9,1.6 31,22,1.4'),
          stroke('62,8,1.6 65,22,1.4'),
        ),
        0.8,
      ),
    );

    const banner = spline('0,-3.6! 3.6,-5 6,-1 2.4,3.4! 0,6.6 -2.4,3.4! -6,-1 -3.6,-5');
    const clusters = [
      [
        'long cluster',
        '31,20,14 32,34,22 33,56,14 32,70,5 31,76,1.2 28,92,1',
        '31.6,73 28.6,89',
        [
          [32, 69, 'plum'],
          [28, 61, 'purple'],
          [38, 59, 'plum'],
          [25, 50, 'plum'],
          [41, 48, 'purple'],
          [33, 52, 'lilac'],
          [21, 39, 'lilac'],
          [43, 37, 'plum'],
          [32, 41, 'silver'],
          [19, 27, 'plum'],
          [44, 26, 'lilac'],
          [27, 31, 'lilac'],
          [37, 31, 'white'],
          [25, 20, 'silver'],
          [36, 20, 'lilac'],
        ],
      ],
      [
        'short cluster',
        '65,21,10 66,32,16 66,48,7 65.4,56,1.2 63,72,1',
        '65.6,55 63.4,70',
        [
          [66, 50, 'purple'],
          [61, 42, 'plum'],
          [71, 41, 'lilac'],
          [58, 31, 'lilac'],
          [74, 30, 'plum'],
          [66, 33, 'silver'],
          [60, 21, 'lilac'],
          [70, 21, 'white'],
        ],
      ],
    ] as const;
    for (const [name, core, tail, florets] of clusters) {
      const buds = along(tail, 5).map(({ x, y, t }, index) =>
        petal(x, y, index % 2 ? 56 : 132, 8.6 - t * 3, 4.8 - t * 1.6),
      );
      piece(`${name} buds`, 'indigo', unite(stroke(core), ...buds));
      const [[middle]] = florets;
      for (const [x, y, fabric] of florets) {
        const pose = { x, y, turn: (middle - x) * 3, scale: 1.08 - y / 230 };
        piece(`${name} floret`, fabric, place(banner, pose));
        if (y > 22 && fabric !== 'plum' && fabric !== 'purple')
          piece(`${name} keel`, 'plum', place(spline('0,-.4! 2.3,4 0,7.6! -2.3,4'), pose));
      }
    }
  },
});
