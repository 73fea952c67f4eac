import {
  arc,
  circle,
  defineMotif,
  ellipse,
  limb,
  place,
  polygon,
  rectangle,
  ring,
  soften,
  spline,
  stroke,
  subtract,
  unite,
  wedge,
  type Region,
} from '../../src/kit';

// A wind-up tin robot, waving as he marches.
export default defineMotif({
  title: 'Toy Robot',
  tags: ['tin toy', 'wind-up', 'retro', 'space', 'child', 'nursery', 'machine', 'waving'],
  sizeIn: 14,
  draw(piece) {
    const onHead = (shape: Region): Region => place(shape, { x: 46, y: 24, turn: -9 });
    piece('winding key', 'gold', unite(stroke('68,50,3 80,48'), ring(82, 43.6, 3.6, 2.8), ring(83.4, 51.6, 3.6, 2.8)));
    piece(
      'neck, arm and legs',
      'grey',
      unite(
        stroke('47,34,9 48,44'),
        limb('32,48,6.6 20,47 13,35'),
        rectangle(32, 43, 28, 30),
        limb('40,74,8.6 31,81 27,90'),
        limb('57,74,8.6 59,84 60,95'),
      ),
    );
    for (const pose of [
      { x: 26, y: 93, turn: 20 },
      { x: 60, y: 98 },
    ]) {
      piece('foot', 'scarlet', place(spline('-12,4! -9,-3 0,-6 7,-3.6 9,4!'), pose));
      piece('sole', 'indigo', place(rectangle(-13, 2.6, 23, 3.4, 1.4), pose));
    }
    piece('body side', 'blue', soften(polygon('28,43 38,39 72,39 70,72 61,78 31,77'), 3));
    piece('body', 'aqua', soften(polygon('27,42 63,42.6 61.6,78 30,77'), 3));
    piece('panel', 'indigo', rectangle(33, 47, 24.6, 25, 2.6));
    piece('dial', 'white', wedge(45.3, 60, 10, 180, 360));
    piece('needle', 'scarlet', limb('45.3,59,2.8 50,53,1'));
    for (const [x, fabric] of [
      [38, 'scarlet'],
      [45.3, 'gold'],
      [52.6, 'aqua'],
    ] as const)
      piece('button', fabric, circle(x, 66, 2.7));
    piece('near arm', 'silver', limb('67,50,7.4 73,61,6.4 81,67'));
    piece(
      'claw',
      'scarlet',
      unite(soften(arc(11, 28, 5.6, -68, 212, 4.2), 1), soften(arc(86, 71.6, 5.6, 84, 364, 4.2), 1)),
    );
    piece(
      'antenna and ears',
      'gold',
      onHead(unite(stroke('2,0,2 2,-22'), rectangle(-22, -4.6, 48, 9.6, 2), ellipse(2, -14, 5.4, 4))),
    );
    piece('antenna light', 'scarlet', onHead(circle(2, -24, 3.6)));
    piece('head side', 'blue', onHead(soften(polygon('-17,-12 -10,-15 22,-15 22,9 15,13 -17,12'), 3.6)));
    piece('head', 'aqua', onHead(rectangle(-18, -12.6, 34, 25.6, 4.6)));
    piece('eye', 'white', onHead(unite(circle(-9, -3, 5.6), circle(6, -3, 5.6))));
    piece(
      'pupil',
      'indigo',
      onHead(unite(...[-9, 5.4].map(x => subtract(circle(x, -2.8, 3.4), circle(x + 1, -4, 1))))),
    );
    piece('smile', 'indigo', onHead(spline('-8.6,5! -1.6,5.8 5.4,5! 2.6,9 -1.6,10.2 -5.8,9')));
  },
});
