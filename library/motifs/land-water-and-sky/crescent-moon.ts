import { circle, defineMotif, ellipse, subtract, unite } from '../../src/kit';

export default defineMotif({
  title: 'Crescent Moon',
  tags: ['new moon', 'night', 'sky', 'lunar', 'celestial', 'nursery', 'yellow'],
  sizeIn: 8,
  draw(piece) {
    const moon = piece('moon', 'gold', subtract(circle(50, 50, 50), circle(70, 38, 42)));
    piece('moonglow', 'yellow', circle(56, 45, 47), moon);
    piece('bright edge', 'parch', circle(65, 41, 41), moon);
    piece(
      'crater',
      'gold',
      unite(ellipse(17, 52, 3.6, 5.4, -10), ellipse(42, 83, 4.4, 2.8, 28), ellipse(26, 70, 2.2, 3, -35)),
    );
  },
});
