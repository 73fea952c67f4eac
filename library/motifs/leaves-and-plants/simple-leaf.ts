import { defineMotif, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Simple Leaf',
  tags: ['leaf', 'wreath', 'vine', 'foliage', 'greenery', 'spring', 'green'],
  sizeIn: 6,
  draw(piece) {
    const blade = piece('leaf', 'lime', spline('22,80! 17,58 28,34 54,19 84,4! 82,34 71,62 48,78'));
    piece('shaded half', 'moss', spline('18,86! 38,57 62,33 84,4! 99,40! 70,90!'), blade);
    const veins = [
      '10,98,4.4 22,80,3.6 38,57,3.2 62,33,2.4 76,15,0',
      '31,66,2.6 46,67,2.2 60,62,0',
      '44,50,2.6 58,51,2.2 71,44,0',
      '33,63,2.6 30,52,2.2 33,39,0',
      '47,47,2.6 47,37,2.2 52,27,0',
    ];
    piece('stem and veins', 'forest', weld(unite(...veins.map(stroke)), 0.6));
  },
});
