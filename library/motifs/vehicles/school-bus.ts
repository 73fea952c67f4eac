import {
  band,
  circle,
  defineMotif,
  ellipse,
  grow,
  limb,
  place,
  polar,
  polygon,
  range,
  soften,
  spline,
  stroke,
  unite,
} from '../../src/kit';

// Known by its long yellow body, row of windows, black rails and stop sign.
export default defineMotif({
  title: 'School Bus',
  tags: ['bus', 'yellow bus', 'back to school', 'vehicle', 'bus driver', 'teacher', 'children'],
  sizeIn: 16,
  pack: '2027-09',
  draw(piece) {
    piece('far wheels', 'black', unite(ellipse(14, 70, 6.6, 8.4), polygon('14,60 94,54 94,62 46,71 14,69')));
    const body = piece(
      'body',
      'gold',
      spline('14,62! 14,32 16,19 23,12.6 35,10.6 49,11.4 91,20 98.4,24 100,33 100,61! 48,69!'),
    );
    piece('side', 'yellow', spline('48,72! 48,30 49,22 55,19.6 102,27.4! 102,72!'), body);
    piece('roof shine', 'yellow', stroke('42,13,0 54,14.6,2.2 90,22,0'));
    for (const [left, right] of [
      [52, 60.4],
      [62.6, 70.2],
      [72.2, 79.2],
      [81, 87.4],
      [89.2, 95.6],
    ] as const)
      piece(
        'window',
        'steel',
        soften(
          polygon([
            [left, 16 + left * 0.14],
            [right, 16 + right * 0.14],
            [right, 39 + right * 0.02],
            [left, 39 + left * 0.02],
          ]),
          1.4,
        ),
      );
    piece(
      'rub rails',
      'black',
      unite(stroke('48,46,2 101,45,1.4'), stroke('48,52.6,2 101,50,1.4'), stroke('48,59,2 101,55,1.4')),
      body,
    );
    const glass = piece('windshield', 'steel', soften(spline('17,25! 30,23 45,23.4! 45,41! 16.4,41!'), 2));
    piece('windshield glint', 'silver', polygon('27,20 33,20 24,43 18,43'), grow(glass, -1));
    piece('sign', 'black', limb('26,17.6,4 36,16.8'));
    piece('warning light', 'red', unite(circle(20.4, 19.4, 2.1), circle(42.6, 17.8, 2.4)));
    piece('far fender', 'gold', spline('1,65! 1.6,55 7,49.6 16,50 16,65!'));
    const hood = piece('hood', 'gold', spline('7,66! 7,50 10,42.6 18,38.6 32,38 46,40 49,46 49,66!'));
    piece('hood top', 'yellow', spline('5,47! 12,36 34,34 49,41! 38,42.6 30,48! 18,45'), hood);
    const grille = piece('grille', 'black', spline('9.6,66! 9.6,53 12,48.4 19,47.6 25.6,49.4 28,54 28,67!'));
    piece(
      'grille bars',
      'silver',
      unite(band(grille, 1.4), ...[52.6, 56.6, 60.6].map(y => stroke(`8,${y},1.6 30,${y + 1.4}`))),
      grille,
    );
    piece('wheel well', 'black', ellipse(84, 62, 8, 10.4), body);
    piece('rear tire', 'black', ellipse(84, 64, 6.8, 9));
    piece('rear hubcap', 'silver', ellipse(85, 64, 3.2, 4.8));
    piece('fender', 'yellow', spline('30,68! 31,56 38,50.6 49,51 57,58 60,68!'));
    piece('front tire', 'black', ellipse(47, 69.6, 9.4, 12));
    piece('front hubcap', 'silver', ellipse(48.6, 69.8, 4.6, 6.6));
    piece('hub', 'red', ellipse(49.2, 69.8, 1.8, 2.6));
    piece('headlight', 'white', unite(ellipse(5, 56, 2.4, 3), ellipse(35, 57.6, 3.1, 3.4)));
    piece('bumper', 'steel', limb('0,65,4.4 16,67.6,4.8 36,68.6,5'));
    const octagon = place(polygon(range(8).map(i => polar(0, 0, 6.6, 22.5 + i * 45))), { x: 66, y: 49 });
    piece('stop sign edge', 'white', grow(octagon, 1.1));
    piece('stop sign', 'red', octagon);
  },
});
