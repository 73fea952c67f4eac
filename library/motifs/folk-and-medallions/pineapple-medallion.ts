import {
  circle,
  defineMotif,
  ellipse,
  grow,
  mirror,
  radial,
  range,
  spline,
  star,
  stroke,
  subtract,
  turn,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Pineapple Medallion',
  tags: ['hawaiian', 'hala kahiki', 'tropical', 'welcome', 'symmetrical', 'traditional', 'two color', 'green'],
  sizeIn: 18,
  draw(piece) {
    const crown = mirror(
      spline('-.1,-42! 4,-43! 10,-45 15,-50! 9,-49.6 4.8,-48.4! 9,-53 11,-59! 6,-56.4 2.8,-53.6! 2.6,-60 -.1,-68!'),
    );
    const sheath = mirror(spline('-.1,0! 2,-8! 2,-13! 7,-14 12.6,-19.4! 6,-18 -.1,-20!'));
    const fruit = ellipse(0, -31.6, 11, 14.4);
    const lattice = mirror(
      unite(...range(3).map(row => stroke(`-12,${-56.6 + row * 9.4},1.1 12,${-25.4 + row * 9.4}`))),
    );
    const pineapple = subtract(unite(crown, sheath, fruit), subtract(grow(fruit, -1.4), lattice));
    const spray = mirror(spline('-.1,0! 1.2,-10! 1.2,-27! 6,-30.6 10,-40! 5.6,-37.4 2.4,-34.6! 3,-41 -.1,-50!'));
    piece('fruit', 'gold', radial(turn(grow(fruit, -0.6), 45), 4));
    piece(
      'medallion',
      'forest',
      subtract(unite(radial(turn(pineapple, 45), 4), radial(spray, 4), circle(0, 0, 9)), star(0, 0, 8, 6, 2.8)),
    );
  },
});
