import { defineMotif, limb, move, polygon, range, spline, stroke, unite } from '../../src/kit';

// A fan-backed chair with broad arms, seen from the corner.
export default defineMotif({
  title: 'Adirondack Chair',
  tags: ['muskoka', 'porch', 'lake', 'beach', 'cottage', 'summer', 'garden', 'furniture'],
  sizeIn: 14,
  draw(piece) {
    piece('far legs', 'wine', unite(polygon('80,54 86,53 86,89 80,90'), polygon('82,70 82,78 42,84 40,79')));
    piece(
      'back rails',
      'wine',
      unite(stroke('14,27,4 54,22'), stroke('16,53,4.4 62,47'), polygon('28,68 60,62 84,72 50,82')),
    );
    piece('far arm edge', 'wine', spline('57,46! 80,48 94,51 94,56 83,58 57,49.6!'));
    piece('far arm', 'coral', spline('57,45! 80,46 93,49 93,53.4 83,55 57,47.6!'));
    for (const [index, [x, y]] of (
      [
        [12, 18],
        [20.4, 9],
        [30, 4.6],
        [40, 6],
        [50, 13],
      ] as const
    ).entries()) {
      const slat = limb(`${x},${y},8.6 ${30.6 + index * 6.7},${68 - index * 1.2},5.6`);
      piece('back slat', index % 2 ? 'red' : 'scarlet', slat);
    }
    piece('seat frame', 'wine', polygon('27,69 61,62.6 84,69 84,77 49,86 27,76'));
    for (const step of range(4))
      piece('seat slat', 'coral', move(polygon('27,68.6 61,62.4 65.4,63.6 31.4,70.4'), step * 5.9, step * 2.3));
    piece('side rail', 'red', spline('49,78! 49,86! 8,92! 5,88 9,85! 28,73!'));
    piece('apron', 'scarlet', polygon('49,78.4 84,71.6 84,78.6 49,86'));
    piece('back post', 'wine', polygon('16,55 21,55 22,80 17,83'));
    piece('leg side', 'wine', polygon('36,63 50,62 50,99 42,97 42,77'));
    piece('front leg', 'scarlet', polygon('45,63 52,62 52,98 45,99.4'));
    const arm = spline('13,53 20,50.6 40,54 56,57 58,61.6 47,64.6 35,62');
    piece('arm edge', 'wine', unite(arm, move(arm, 0, 1), move(arm, 0, 2), move(arm, 0, 2.8)));
    piece('arm', 'coral', arm);
  },
});
