import {
  defineMotif,
  ellipse,
  limb,
  petal,
  polygon,
  radial,
  rim,
  soften,
  spline,
  stretch,
  stroke,
  subtract,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Camper Van',
  tags: ['van', 'bus', 'camping', 'hippie', 'surf', 'road trip', 'retro', 'travel', 'vehicle'],
  sizeIn: 16,
  draw(piece) {
    piece('chassis and far tire', 'black', unite(ellipse(19, 73, 7.6, 9), polygon('8,60 94,58 94,66 46,75 8,71')));
    piece('roof rack', 'black', unite(stroke('42,13,1.6 42,21'), stroke('76,16,1.5 76,24')));
    const board = piece('surfboard', 'yellow', spline('16,11! 32,7.6 60,9 84,13.6 94,18! 80,18.4 54,15.6 30,14'));
    piece('board stripe', 'sea', stroke('16,11,1 40,11,2 70,14,2 94,18,1'), board);
    const arches = unite(ellipse(53, 75, 9, 12), ellipse(86, 68, 6.6, 9.6));
    const body = piece(
      'body',
      'white',
      subtract(
        spline('4,71! 2.6,58 4,45 8,28 13,21.6 26,18.6 46,18.4 72,21.4 90,25 95.4,30 98,46 98,66! 42,77! 20,75'),
        arches,
      ),
    );
    piece('roof shade', 'silver', unite(rim(body, 0, 2.6), rim(body, 1.6, 0)));
    piece('lower paint', 'orange', spline('0,47! 20,49 42,48.4! 100,46! 100,80! 0,80!'), body);
    piece('belt stripe', 'sea', stroke('0,47,2.2 20,49,2.6 42,48.4! 100,46,1.8'), body);
    piece('side shade', 'rust', spline('41,80! 43,64 51,58.6 62,62 76,60 86,55 100,57! 100,80!'), body);
    const glass = piece(
      'window',
      'steel',
      soften(
        unite(
          ...[
            '7,42.6 11,27.6 21.6,26.6 19.6,43',
            '22.2,43 24.2,26.4 39.6,26.4 39.6,43.4',
            '44,43.4 44,26.4 57,27.4 58,43.2',
            '61,43.2 60,27.8 70.6,29 71.6,43',
            '74,43 73,29.2 82,30.4 83.2,42.8',
            '85.4,42.8 84.4,30.6 92,31.8 94.4,42.6',
          ].map(polygon),
        ),
        1.9,
      ),
    );
    piece('window gleam', 'sky', unite(polygon('15,26 19,26 12,44 8,44'), polygon('31,26 36,26 29,44 24,44')), glass);
    piece('daisy', 'white', stretch(radial(petal(20, 61, -90, 8.2, 4.6), 7, 20, 61), 0.86, 1, 20, 61));
    piece('daisy center', 'yellow', ellipse(20, 61, 2.2, 2.5));
    for (const [x, y, r] of [
      [7.4, 60, 3.8],
      [34, 62, 4.6],
    ] as const) {
      piece('headlight rim', 'white', ellipse(x, y, r * 0.86, r));
      piece('headlight', 'yellow', ellipse(x - 0.2, y, r * 0.56, r * 0.68));
    }
    for (const [x, y, r] of [
      [54, 75.4, 10.6],
      [86.6, 68.6, 8.4],
    ] as const) {
      piece('tire', 'black', ellipse(x - 0.8, y, r * 0.8, r));
      piece(
        'whitewall',
        'white',
        subtract(ellipse(x + 0.2, y, r * 0.5, r * 0.66), ellipse(x + 0.4, y, r * 0.22, r * 0.3)),
      );
    }
    piece('bumper', 'silver', limb('2,70,3.6 10,73.4,4 26,75.6 43,75.6'));
  },
});
