import { defineMotif, grow, leaf, limb, mirror, move, polygon, spline, stroke, unite } from '../../src/kit';

// Known by its ribs, crooked stem and candlelit grin.
export default defineMotif({
  title: "Jack-o'-Lantern",
  tags: ['halloween', 'pumpkin', 'october', 'fall', 'autumn', 'carved', 'spooky', 'orange'],
  sizeIn: 12,
  draw(piece) {
    piece('tendril', 'moss', limb('52,22,1.8 62,14 71,13 75,8 71,4 68,8 73,15 83,15,1.3'));
    piece(
      'pumpkin',
      'rust',
      spline('50,25! 64,21 82,25 95,42 97,62 89,82 72,93 50,95 28,93 11,82 3,62 6,40 19,25 36,21'),
    );
    piece('outer rib', 'orange', mirror(spline('34,24! 20,28 9,42 6,61 13,79 24,88! 16,70 15,52 21,35'), 50));
    piece('inner rib', 'orange', mirror(spline('45,26! 33,27 22,39 18,58 22,78 31,89 41,92! 33,76 31,56 35,37'), 50));
    piece('center rib', 'orange', spline('50,27 61,34 66.6,56 63,80 50,93 37,80 33.4,56 39,34'));
    piece('shine', 'gold', unite(leaf(22, 30, 122, 22, 3, 2), leaf(47, 30, 116, 12, 3, 1)));
    const stem = piece(
      'stem',
      'moss',
      spline('39,27! 45,21 45,12 39,5! 46,1! 53,10 56,21 62,27! 55,27! 51,31! 46,27.6!'),
    );
    piece('stem shadow', 'forest', stroke('44,2,3 51,12,4 54,23,5 58,29,5'), stem);
    for (const [name, hole] of [
      ['eye', mirror(spline('22,53! 26,44 33,37! 39,45 42,54! 32,52.6'), 50)],
      ['nose', polygon('50,52 57,64 43,64')],
      [
        'grin',
        spline(
          '16,61! 24,66 32,68.4! 33,74! 40,75! 41,70! 50,70.6 59,70! 60,75! 67,74! 68,68.4! 76,66 84,61! 78,75 68,83 55,86.6! 54,80.6! 46,80.6! 45,86.6! 32,83 22,75',
        ),
      ],
    ] as const) {
      piece(name, 'brown', grow(hole, 1.4));
      piece(`${name} glow`, 'yellow', move(hole, 1.2, 1.4), hole);
    }
  },
});
