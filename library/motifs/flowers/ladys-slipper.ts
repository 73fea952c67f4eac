import { circle, defineMotif, ellipse, leaf, place, rim, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Lady’s Slipper',
  tags: ['ladys slipper', 'orchid', 'moccasin flower', 'pink', 'woodland', 'wildflower', 'minnesota', 'spring'],
  sizeIn: 14,
  draw(piece) {
    piece('stem', 'moss', stroke('48,112,3.4 42,76,2.8 38,40,2.4 42,26,2.2 52,28,2.2'));
    const blade = spline('0,0! 14,-10 32,-10 50,0! 32,9 14,9');
    const pleats = unite(
      stroke('0,0,1.6 24,0,1.3 46,0,0'),
      ...[1, -1].map(side => stroke(`1,0,1.2 20,${side * 5.4},1.2 40,${side * 3},0`)),
    );
    for (const [fabric, pose] of [
      ['forest', { x: 47, y: 109, turn: -134 }],
      ['forest', { x: 48, y: 110, turn: -30, scale: 0.96 }],
      ['green', { x: 39, y: 32, turn: -136, scale: 0.56 }],
    ] as const) {
      piece('leaf', fabric, place(blade, pose));
      if (fabric === 'forest') piece('leaf pleats', 'lime', place(pleats, pose));
    }
    const hood = piece('top sepal', 'white', spline('53,33! 43,23 44,10 57,-2! 66,10 64,24'));
    piece(
      'top sepal stripes',
      'wine',
      unite(
        circle(53, 31, 3),
        leaf(53, 31, -84, 28, 2.2),
        leaf(52, 31, -102, 22, 2, -2.4),
        leaf(54, 31, -68, 22, 2, 2.4),
      ),
      hood,
    );
    for (const [line, twist] of [
      ['52,32,4 36,35,9 24,43,3.4 16,52,6 7,57,0', '44,39,1 33,38,4 22,42,3 13,51,3'],
      ['54,32,4 70,32,9 82,38,3.4 90,47,6 99,50,0', '62,37,1 73,35,4 84,37,3 93,46,3'],
    ] as const) {
      const ribbon = piece('side petal', 'wine', stroke(line));
      piece('side petal twist', 'rust', stroke(twist), ribbon);
    }
    const pouch = piece('pouch', 'pink', spline('53,33 62,37 70,48 77,62 74,75 62,80 49,74 43,60 44,44'));
    piece('pouch shadow', 'magenta', rim(pouch, 4, -3.6));
    piece(
      'pouch veins',
      'coral',
      unite(
        ellipse(56, 49, 7, 6),
        stroke('53,52,2 53,63,1.8 58,74,0'),
        stroke('57,52,2 62,64,2 65,76,0'),
        stroke('60,50,2 69,60,1.8 72,71,0'),
      ),
      pouch,
    );
    piece('pouch rim', 'white', ellipse(55.4, 44.6, 8, 10, -18));
    piece('pouch opening', 'wine', ellipse(55.2, 44, 5.4, 7.8, -18));
    piece('shield', 'yellow', spline('53,29 58,32 57.6,38 55,43! 50,38 48.6,33'));
  },
});
