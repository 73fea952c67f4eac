import { defineMotif, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Leaf Pair',
  tags: ['stem', 'leaves', 'two leaves', 'sprout', 'seedling', 'foliage', 'greenery'],
  sizeIn: 7,
  draw(piece) {
    const left = piece('left leaf', 'lime', spline('41,50! 30,54 16,48 8,35 0,23! 15,23 31,25 41,36'));
    piece('left leaf shade', 'moss', spline('42,51! 30,39 15,30 0,23! -4,60! 40,62!'), left);
    const right = piece('right leaf', 'lime', spline('53,43! 51,29 60,14 78,8 98,0! 93,15 86,34 69,46'));
    piece('right leaf shade', 'green', spline('52,44! 66,27 82,14 98,0! 104,40! 60,54!'), right);
    const veins = [
      '45,72,4.4 47,58,3.8 53,43,3.2 66,27,2.7 80,15.4,2 90,7.6,0',
      '47,61,3 41,50,3 30,39,2.6 18,31.6,1.9 8,26.8,0',
    ];
    piece('stem and veins', 'forest', weld(unite(...veins.map(stroke)), 0.6));
  },
});
