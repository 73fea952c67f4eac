import { circle, defineMotif, ellipse, move, soften, spline, subtract, unite, weld } from '../../src/kit';

// A bath duck with his tail up, blowing bubbles.
export default defineMotif({
  title: 'Rubber Duck',
  tags: ['ducky', 'duckie', 'bath', 'toy', 'baby', 'nursery', 'bubbles', 'yellow'],
  sizeIn: 10,
  scenery: ['bubble'],
  draw(piece) {
    const head = spline('20,36 24,20 38,13.6 52,19 57,33 52,47 38,53 25,48');
    const body = spline('27,48! 50,47! 58,52 70,53 82,48 91,39 96,44 96,62 87,80 68,90 38,90 20,83 14,68 18,56');
    piece('shadow', 'gold', weld(unite(head, body), 2));
    piece('body', 'yellow', spline('20,52! 32,56.6 46,55 54,48! 92,30! 93,50 87,68 70,80 42,83 22,77 12,66'), body);
    piece('head', 'yellow', move(head, -2.6, -1.6), head);
    const wing = spline('42,66 50,59 64,60 79,57 80,62 75,66! 77,69 70,73! 69,76.6 58,79 47,76');
    piece('wing shadow', 'orange', move(wing, 0.8, 2.4));
    piece('wing', 'yellow', wing);
    piece(
      'bill',
      'orange',
      soften(
        spline('24,33 29,37 33,40! 29,46 21,50 13,48.6 10,45.6! 17,45 23,42.4! 13,42 6,39 4,34 8,33 16,34.6'),
        0.6,
      ),
    );
    piece('eye', 'indigo', subtract(ellipse(35.6, 29.6, 3.8, 4.8), circle(34.8, 27.8, 1.3)));
    for (const [x, y, size] of [
      [8, 20, 5],
      [15, 6, 7],
    ] as const) {
      piece(
        'bubble',
        'aqua',
        subtract(circle(x, y, size), ellipse(x - size * 0.35, y - size * 0.35, size * 0.34, size * 0.2, -45)),
      );
    }
  },
});
