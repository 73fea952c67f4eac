import { defineMotif, ellipse, grow, move, place, spline, stroke, unite, weld, type Region } from '../../src/kit';

// A cut half with its pit, leaning on a whole fruit.
export default defineMotif({
  title: 'Avocado',
  tags: ['fruit', 'guacamole', 'vegetable', 'pit', 'half', 'kitchen', 'green', 'food'],
  sizeIn: 10,
  draw(piece) {
    const fruit = spline('0,-44 12,-39 18,-23 27,-4 31,16 23,35 0,44 -23,35 -31,16 -27,-4 -18,-23 -12,-39');
    const behind = (shape: Region): Region => place(shape, { x: -28, y: -5, turn: -14, scale: 0.96 });
    const whole = piece('whole avocado', 'forest', behind(unite(fruit, stroke('0,-42,5 1,-50,4'))));
    piece('pebbled skin', 'moss', behind(stroke('-4,-38,0 -11,-24,5 -20,-3,7.6 -23,16,7 -14,34,0')), whole);
    const half = (shape: Region): Region => place(shape, { x: 14, y: 5, turn: 18 });
    piece('skin', 'forest', half(weld(unite(fruit, move(fruit, 3.6, 0.6)), 4)));
    piece('green flesh', 'moss', half(grow(fruit, -1.8)));
    piece('pale flesh', 'lime', half(grow(fruit, -5)));
    piece('hollow', 'moss', half(ellipse(1.6, 15, 16.4, 18.6)));
    const pit = piece('pit', 'rust', half(spline('0,-6 10,0 15,14 10,26 0,30 -10,26 -15,14 -10,0')));
    piece('pit shine', 'dawn', half(stroke('-2,-1,0 -8.6,6,4.4 -10,18,0')), pit);
  },
});
