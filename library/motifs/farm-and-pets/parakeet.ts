import {
  circle,
  defineMotif,
  ellipse,
  feathers,
  leaf,
  petal,
  rim,
  scallops,
  spline,
  stroke,
  subtract,
  tufts,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Parakeet',
  tags: ['budgie', 'budgerigar', 'bird', 'pet', 'parrot', 'australia', 'green'],
  sizeIn: 16,
  scenery: ['perch', 'leaves'],
  draw(piece) {
    piece('leaves', 'forest', unite(leaf(16, 69, 125, 19, 6, 2), leaf(16, 69, 78, 20, 6, 2)));
    piece('perch', 'tan', stroke('8,69,2.6 30,68,3.6 54,69,4 78,66,4.4'));
    piece('side tail', 'blue', unite(leaf(52, 64, 70, 32, 7), leaf(54, 64, 50, 28, 6)));
    piece('long tail', 'indigo', stroke('53,62,6 65,85,4.6 79,108,0'));
    piece(
      'foot',
      'coral',
      unite(
        ...[35, 43].map(x =>
          unite(stroke(`${x + 2},59,2.4 ${x},66,2`), feathers(`${x},65 ${x + 0.1},65`, 2, 108, 72, 6.4, 2.6)),
        ),
      ),
    );
    const body = piece('body', 'lime', spline('24,18 42,12 48,24 56,38 60,56 61,72! 50,66 38,61 27,51 22,37'));
    piece(
      'belly shade',
      'moss',
      unite(spline('26,54! 38,53 44,40! 66,60! 62,76!'), tufts('33,57 42,55', 3, -125, -105, 10, 4)),
      body,
    );
    const wing = piece('wing', 'black', spline('38,31 43,24 50,26 58,38 64,56 69,77! 57,67 45,54 38,42'));
    piece(
      'flight feather edges',
      'yellow',
      unite(stroke('50,46,1.4 55,60,1.3 65,72,.4'), stroke('50,46,1.2 56,48! 61,60,1.3 66,71,.4')),
      wing,
    );
    for (const [guide, count, radius] of [
      ['45,49 53,48 60,44', 4, 3.5],
      ['41,42 49,41 57,37', 4, 3.3],
      ['39,35.6 46,34.6 53,31', 4, 2.9],
      ['39,29.6 44,29 50,26', 4, 2.4],
    ] as const)
      piece('wing scallops', 'yellow', rim(scallops(guide, count, radius), -0.8, -2.5), wing);
    const head = piece(
      'head',
      'yellow',
      unite(
        spline('20,13 23,5.6 31,2 40,5 45,13 47,23! 40,26 33,29 24,29 21,22'),
        scallops('24,28.6 30,29.6 36,27', 4, 2.6),
      ),
    );
    for (const line of [
      '32,2,.6 35.6,5.6,1.2 36.6,9.6,.5',
      '37.4,3,1.2 39.6,9,1.3 38.6,15,.5',
      '42,7,1.3 42.6,14,1.4 39.6,20,.5',
      '45.4,14,1.4 44.4,20,1.5 40.6,24,.5',
    ])
      piece('head bar', 'black', stroke(line), head);
    piece('cheek patch', 'blue', petal(29.6, 18.6, 48, 7.4, 3.6));
    piece('throat spot', 'black', unite(circle(24.6, 27, 1.2), circle(28.6, 28, 1.3), circle(32.8, 27.4, 1.2)));
    piece('beak', 'tan', spline('19.4,14.4! 24.4,15.6! 22.6,20 19,24.6! 16.8,19'));
    piece('cere', 'blue', ellipse(21.6, 14.4, 3, 1.9, 12));
    piece('eye', 'black', subtract(circle(30, 12.4, 2.1), circle(29.5, 11.8, 0.6)));
  },
});
