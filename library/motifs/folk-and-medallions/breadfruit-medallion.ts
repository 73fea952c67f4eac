import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  mirror,
  radial,
  soften,
  spline,
  stroke,
  subtract,
  turn,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Breadfruit Medallion',
  tags: ['hawaiian', 'ulu', 'tropical', 'symmetrical', 'one piece', 'traditional'],
  sizeIn: 18,
  draw(piece) {
    const blade = mirror(
      spline(
        '-.1,0! 2.4,-8 3,-15 7,-18 11.6,-26! 6.6,-24.6 4.4,-26.4 10,-29.6 15.4,-35 17.6,-42! 10,-38.6 5.4,-36 5,-38.6 11,-43 14.6,-49 14.6,-55! 8.6,-50 4.8,-46.4 3.8,-48.4 5.6,-54 4,-61 -.1,-67!',
      ),
    );
    const fruit = unite(stroke('0,0,5 0,-20,2.6 0,-34,3'), ellipse(0, -41, 6.4, 8.4));
    const whole = soften(weld(unite(radial(turn(blade, 45), 4), radial(fruit, 4), circle(0, 0, 11)), 0.6), 0.3);
    const veins = radial(turn(leaf(0, -22, -90, 36, 1.9), 45), 4);
    const rosette = radial(leaf(2.8, 0, 0, 6, 2), 8);
    const seeds = radial(
      mirror(unite(ellipse(0, -45, 1.1, 1.6), ellipse(2.8, -41, 1.1, 1.6), ellipse(0, -37, 1.1, 1.6))),
      4,
    );
    piece('medallion', 'teal', subtract(whole, veins, rosette, seeds));
  },
});
