import {
  circle,
  defineMotif,
  mirror,
  move,
  radial,
  scale,
  soften,
  spline,
  star,
  stroke,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Om',
  tags: ['aum', 'hindu', 'yoga', 'meditation', 'lotus', 'mandala', 'diwali', 'faith'],
  sizeIn: 14,
  draw(piece) {
    const petals = radial(mirror(spline('-.1,-62! 6,-56.6 13,-51 15,-39! -.1,-30!')), 8);
    piece('back petals', 'orange', unite(circle(0, 0, 44), turn(petals, 22.5)));
    piece('front petals', 'magenta', unite(circle(0, 0, 43), petals));
    piece('gold ring', 'gold', circle(0, 0, 43));
    piece('center', 'cream', circle(0, 0, 40));
    const letter = (shape: Region): Region => scale(move(shape, -49, -47), 0.82);
    piece(
      'om',
      'indigo',
      letter(
        weld(
          unite(
            stroke('19,35,1.4 27,27,6 38,26.4,7.4 43.4,34,7 39,43,5.4 29,47.6,4'),
            stroke('29,47,4.4 40,48,5.4 48,58,7.6 45.6,71,8.4 34,76,7.4 20,69,4.6 12,51,0'),
            stroke('40,48,3.4 51,51.4,4.6 59,47,4.4 67,40.6,5.4 78,42.6,7.4 83.6,55,7.6 79,67.6,7 69,70,5 61,61,0'),
          ),
          0.8,
        ),
      ),
    );
    piece('crescent', 'indigo', letter(stroke('48,19,0 56,27.4,5 67,28,5 77,20,0')));
    piece('bindu', 'indigo', letter(soften(star(62.4, 15, 4, 6.4, 4.5), 1)));
  },
});
