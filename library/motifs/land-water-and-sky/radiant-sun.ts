import { circle, defineMotif, radial, spiral, spline, star, stroke, turn, unite } from '../../src/kit';

export default defineMotif({
  title: 'Radiant Sun',
  tags: ['sunshine', 'sunburst', 'rays', 'summer', 'sky', 'celestial', 'day', 'yellow', 'sun'],
  sizeIn: 12,
  draw(piece) {
    piece('straight rays', 'gold', turn(star(0, 0, 10, 45, 20), 18));
    const flame = spline('-6,-20! -6.4,-29 -1.6,-37 -1.6,-44 2,-52! 2.6,-45 5.6,-37 3.6,-29 6,-20!');
    piece('wavy rays', 'orange', unite(radial(flame, 10), circle(0, 0, 24)));
    piece('ray embers', 'scarlet', unite(radial(stroke('0,-21,6 -1.4,-29,3.8 2.4,-39,0'), 10), circle(0, 0, 25.4)));
    const disc = piece('disc', 'orange', circle(0, 0, 22.6));
    piece('bright face', 'yellow', circle(-2, -2, 21.4), disc);
    piece('swirl', 'orange', unite(spiral(-1, -1, [2, 17], [-90, 560], [3.4, 0.4]), circle(-1, -3, 2.2)));
  },
});
