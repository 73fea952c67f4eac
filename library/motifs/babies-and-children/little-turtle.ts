import {
  cells,
  circle,
  defineMotif,
  ellipse,
  grow,
  limb,
  soften,
  spline,
  stroke,
  subtract,
  unite,
} from '../../src/kit';

// A hatchling marching along, chin up. The plates are holes in the shell.
export default defineMotif({
  title: 'Little Turtle',
  tags: ['tortoise', 'baby', 'nursery', 'pond', 'shell', 'animal', 'reptile', 'green'],
  sizeIn: 12,
  draw(piece) {
    piece(
      'far legs and belly',
      'moss',
      unite(
        soften(spline('56,62! 68,60 76,66 83,73! 77,79 71,80! 63,73'), 1.6),
        soften(spline('28,64! 42,66! 42,74 44,82! 37,83.4 30,82!'), 1.6),
        spline('18,60 44,58 72,48 71,62 58,72 34,72'),
      ),
    );
    const head = spline('64,30 70,18 82,14.6 93,20 98,30 100,38 93,46 82,48! 77,58 66,65! 58,54! 66,48 67,41');
    piece(
      'head and legs',
      'lime',
      unite(
        head,
        soften(spline('49,60! 62,60! 62,72 63,79 65,85! 57,87 48,85.6! 48,74'), 1.8),
        soften(spline('16,58! 31,62! 27,73 23,85! 15,84 8,79.6! 13,71'), 1.8),
        spline('14,54! 7,55 0,51! 4,60 15,63!'),
        stroke('14,58,6 40,61 64,56'),
      ),
    );
    const dome = spline('11,58! 13,42 24,28 40,24 55,29 64,41 67,53! 42,62');
    piece('plates', 'aqua', dome);
    piece(
      'shell',
      'forest',
      subtract(dome, ...cells('39,42 24,33 42,26 56,36 20,50 37,58 55,52', grow(dome, -1.4), 2.6, 1.2)),
    );
    piece('shell rim', 'gold', limb('10,58,6 24,63,6.6 42,64,7 58,60,6.6 68,53,6'));
    piece('cheek', 'gold', ellipse(77, 37.6, 4.2, 3.4));
    piece('eye', 'forest', subtract(ellipse(84, 28.6, 3.6, 4.4), circle(85, 27, 1.2)));
    piece('smile', 'forest', limb('84,38,1.2 90,40.8,1.7 97,38.4,1.2'));
  },
});
