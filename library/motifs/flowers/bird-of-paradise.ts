import { defineMotif, leaf, place, polygon, rim, spline, stroke, subtract } from '../../src/kit';

export default defineMotif({
  title: 'Bird of Paradise',
  tags: ['strelitzia', 'crane flower', 'tropical', 'orange', 'exotic', 'hawaii', 'island', 'summer'],
  sizeIn: 16,
  draw(piece) {
    const paddle = subtract(
      spline('38,100! 42,82 56,68 74,62 90,62! 85,77 72,92 54,100'),
      polygon('70,80 84,83 81,87'),
      polygon('60,76 59,62 63,61'),
    );
    piece('leaf', 'forest', paddle);
    piece('leaf light', 'green', spline('36,102! 60,81 91,61! 50,50! 30,80!'), paddle);
    piece('leaf stalk', 'lime', stroke('28,114,2.8 40,98,2.4 60,81,1.8 86,64,0'));
    const stem = piece('stem', 'moss', stroke('27,114,4.4 22,84,4 21,64,4.6 28,52,7'));
    piece('stem shadow', 'forest', rim(stem, 1.6, 0));

    for (const [x, bearing, length, bend] of [
      [33, -128, 42, -2],
      [35, -102, 50, -2],
      [38, -76, 50, -2],
      [42, -44, 46, -3],
    ] as const) {
      const sepal = piece('crest petal', 'orange', leaf(x, 50, bearing, length, 10.6, bend));
      piece('crest light', 'yellow', leaf(x + 2, 50, bearing + 3, length, 6, bend), sepal);
    }
    const arrow = spline('0,-1.6! 16,-1.4! 15,-3.8! 25,-2.8 42,0! 25,2.8 15,3.8! 16,1.4! 0,1.6!');
    piece('back tongue', 'indigo', place(arrow, { x: 39, y: 49, turn: -62, scale: 0.9 }));
    piece('front tongue', 'blue', place(arrow, { x: 45, y: 49, turn: -27, scale: 1.08 }));
    const beak = piece(
      'beak',
      'sage',
      spline('18.6,68! 21,53 32,45 50,46 72,48 96,46! 74,55 52,60 34,60 26,62 23,70!'),
    );
    piece('beak keel', 'teal', spline('22,66! 34,55 56,54 97,46! 70,70!'), beak);
    piece('beak blush', 'wine', spline('19,70! 26,55 38,49.6 60,50 94,47! 60,36! 14,42!'), beak);
  },
});
