import {
  circle,
  defineMotif,
  leaf,
  mirror,
  move,
  radial,
  spline,
  star,
  stroke,
  subtract,
  turn,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Hibiscus Medallion',
  tags: ['hawaiian', 'aloalo', 'flower', 'tropical', 'symmetrical', 'traditional', 'two color', 'red'],
  sizeIn: 18,
  draw(piece) {
    const lobe = spline('0,0! -4.8,-7! -6.8,-12.6 -4,-16.4 0,-17.4 4,-16.4 6.8,-12.6 4.8,-7!');
    const bloom = unite(turn(radial(lobe, 5), 36), circle(0, 0, 8.6));
    const arm = unite(move(bloom, 0, -42), stroke('0,0,3.4 0,-27,2.4'));
    const blade = mirror(
      spline('-.1,0! 1.2,-8! 1.2,-17! 5,-19 7.8,-25! 6.6,-25.4! 8,-32! 6.2,-32! 6,-39! 4,-38.4! -.1,-47!'),
    );
    const foliage = subtract(blade, leaf(0, -22, -90, 18, 1.8));
    piece(
      'medallion',
      'red',
      subtract(unite(radial(turn(arm, 45), 4), radial(foliage, 4), circle(0, 0, 10)), star(0, 0, 8, 7, 3)),
    );
    const stamen = unite(
      turn(star(0, 0, 5, 9.4, 2.4), 36),
      stroke('0,0,2.4 0,-21,1.6'),
      circle(0, -23, 1.8),
      mirror(circle(2, -20.4, 1.7)),
    );
    piece('throat and stamen', 'gold', radial(turn(move(stamen, 0, -42), 45), 4));
  },
});
