import { defineMotif, ellipse, leaf, spline, stroke, unite, weld } from '../../src/kit';

// A glossy globe eggplant under its pointed green cap.
export default defineMotif({
  title: 'Eggplant',
  tags: ['aubergine', 'vegetable', 'garden', 'purple', 'harvest', 'kitchen', 'food'],
  sizeIn: 11,
  draw(piece) {
    const fruit = piece(
      'eggplant',
      'indigo',
      spline('68,17 81,24 84,40 80,62 68,84 48,97 25,96 10,82 10,62 24,48 42,39 54,25'),
    );
    piece('lit side', 'purple', spline('60,10! 76,26 76,44 70,64 59,79 45,87 28,89 10,79! 0,60! 30,30!'), fruit);
    piece('shine', 'lilac', stroke('52,39,0 39,48,3.6 24,57,5.4 17,73,0'));
    piece('glint', 'lilac', ellipse(20, 79, 2.2, 2.8, -30));
    const cap = piece(
      'cap',
      'forest',
      weld(
        unite(
          leaf(72, 18, 162, 29, 11, 3),
          leaf(71, 18, 122, 30, 12, 1),
          leaf(71, 17, 86, 30, 11, -2),
          leaf(71, 16, 52, 28, 9, -4),
          stroke('70,20,11 75,9,6 84,1,7'),
        ),
        1,
      ),
    );
    piece(
      'cap light',
      'moss',
      unite(
        leaf(71, 18, 164, 22, 5.4, 2.4),
        leaf(71, 17, 123, 25, 6, 1),
        leaf(70, 17, 84, 22, 4.6, -1.4),
        stroke('69,19,5 74,8.6,2.8 82,.6,2.6'),
      ),
      cap,
    );
  },
});
