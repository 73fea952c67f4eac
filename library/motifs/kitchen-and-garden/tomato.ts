import { defineMotif, leaf, spline, stroke, unite, weld } from '../../src/kit';

// A plump, lobed heirloom with a curling calyx.
export default defineMotif({
  title: 'Tomato',
  tags: ['vegetable', 'garden', 'heirloom', 'summer', 'harvest', 'kitchen', 'fruit', 'food'],
  sizeIn: 9,
  draw(piece) {
    const fruit = piece(
      'tomato',
      'wine',
      spline('50,23 66,18 84,25 96,44 94,67 78,85 52,92 26,87 8,70 4,47 14,28 32,20'),
    );
    piece('ripe side', 'red', spline('0,10! 80,10! 88,34 90,54 81,72 68,80! 72,70! 60,82 42,86 20,80 0,66!'), fruit);
    piece(
      'lit lobes',
      'scarlet',
      unite(spline('46,28! 26,26 11,38 8,56 18,73! 20,54 29,38'), spline('48,29! 33,41 26,58 32,76 48,77 62,64 63,44')),
      fruit,
    );
    piece('shine', 'dawn', unite(stroke('39,46,0 34,54,4.6 34,67,0'), stroke('24,32,0 15,41,3.4 12,53,0')));
    piece(
      'calyx',
      'green',
      weld(
        unite(
          leaf(51, 27, 186, 30, 8, -3),
          leaf(51, 27, 140, 25, 8.6, 2),
          leaf(51, 27, 72, 23, 9, -2),
          leaf(51, 27, 16, 31, 8.6, -3),
          leaf(51, 27, -28, 26, 7, 3),
          leaf(51, 27, -140, 23, 7, -3),
          stroke('51,28,8 52,14,5 60,3,6'),
        ),
        0.8,
      ),
    );
  },
});
