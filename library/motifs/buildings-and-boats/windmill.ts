import {
  band,
  circle,
  defineMotif,
  grow,
  intersect,
  move,
  place,
  polygon,
  range,
  rectangle,
  rim,
  spline,
  stretch,
  stroke,
  tufts,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Windmill',
  tags: ['dutch', 'holland', 'netherlands', 'mill', 'sails', 'tulips', 'spring', 'countryside'],
  sizeIn: 18,
  scenery: ['field', 'tulip leaves', 'tulip'],
  draw(piece) {
    piece('field', 'moss', spline('5,97! 20,85 50,82 80,85 97,97! 76,99.6 50,100 24,99.6'));
    const base = piece('brick base', 'rust', polygon('34,73 72,73 73,87 61,91 42,91 33,87'));
    piece('base shade', 'wine', rectangle(61, 66, 20, 30), base);
    const tower = piece('tower', 'bark', spline('44,34! 61,34! 64,54 71,73! 35,73! 41,54'));
    piece('tower light', 'tan', spline('47.6,32! 46.4,54 43,75! 30,75! 36,32!'), tower);
    piece('tower shade', 'brown', spline('56,32! 57.4,54 61,75! 76,75! 70,32!'), tower);
    piece(
      'stage',
      'cream',
      unite(
        stroke('28,72,2 42,74.4! 61,74.4! 78,72'),
        stroke('28,67,1 42,69.2! 61,69.2! 78,67'),
        ...[
          [28.5, 67],
          [35, 68],
          [42, 69],
          [51.5, 69],
          [61, 69],
          [70, 68],
          [77.5, 67],
        ].map(([x = 0, y = 0]) => rectangle(x - 0.5, y, 1, 5.4)),
      ),
    );
    piece(
      'stage beam',
      'brown',
      unite(
        stroke('27.6,73.4,1.6 42,75.8! 61,75.8! 78.4,73.4'),
        stroke('29.6,74,1.2 34,81'),
        stroke('76.4,74,1.2 72,81'),
      ),
    );
    piece('door', 'forest', spline('47.6,91! 47.6,82! 51.5,78.6 55.4,82! 55.4,91!'));
    piece('window', 'yellow', rectangle(49.8, 56, 4, 6.6, 1.4));
    const cap = piece('cap', 'steel', spline('41,38! 43,29 51,24 60,27.6 64.4,37! 53,39.4'));
    piece('cap shade', 'indigo', rim(cap, -6, 0));
    for (const degrees of [-52, 38, 128, 218]) {
      const pose = (part: Region): Region => stretch(place(part, { x: 47, y: 34, turn: degrees }), 0.9, 1, 47, 34);
      const sail = polygon('9,0 41,0 41,11 9,8.4');
      piece('sailcloth', 'white', pose(grow(sail, -0.2)));
      const bars = unite(
        band(sail, 1),
        stroke('9,4.4,.95 41,5.8'),
        ...range(4).map(bar => rectangle(15 + bar * 6.3, 0, 0.95, 12)),
      );
      piece('sail lattice', 'brown', pose(unite(intersect(bars, sail), stroke('0,0,2.4 42.6,0,1.6'))));
    }
    piece('hub', 'scarlet', circle(47, 34, 3));
    piece(
      'tulip leaves',
      'forest',
      unite(
        ...['16,94 38,97', '64,97 86,94'].map(row =>
          unite(stroke(row.replace(' ', ',2.4 ')), tufts(row, 7, -112, -68, 8, 2.8)),
        ),
      ),
    );
    for (const [x, y, fabric] of [
      [18, 86, 'scarlet'],
      [26, 87, 'yellow'],
      [35, 89.6, 'pink'],
      [67, 89.6, 'yellow'],
      [76, 88, 'pink'],
      [84, 86, 'scarlet'],
    ] as const) {
      piece('tulip', fabric, move(spline('-2.4,-3! -1,-1.6! 0,-3.4! 1,-1.6! 2.4,-3! 2.4,.8 0,2.8 -2.4,.8'), x, y));
    }
  },
});
