import { circle, defineMotif, leaf, mirror, radial, spline, stroke, turn, unite, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Rose of Sharon',
  tags: ['whig rose', 'flower', 'bridal', 'wedding', 'album', 'traditional', 'antique', 'block', 'red and green'],
  sizeIn: 16,
  draw(piece) {
    const sprig = unite(stroke('0,-16,2 0,-49,1.8'), mirror(leaf(0, -31, -35, 17, 7.4)));
    piece('bud', 'red', radial(turn(leaf(0, -47, -90, 18, 10), 45), 4));
    piece('bud heart', 'pink', radial(turn(leaf(0, -48, -90, 12, 4.4), 45), 4));
    const calyx = mirror(spline('-.1,-44! 5,-46.6 7.6,-56! 3.6,-52.4 -.1,-50.6!'));
    piece('stem and leaves', 'forest', radial(turn(unite(sprig, calyx), 45), 4));
    piece('leaf', 'moss', radial(leaf(0, -20, -90, 22, 10), 4));
    const rosette = (radius: number): Region =>
      unite(circle(0, 0, radius * 0.75), radial(circle(0, -radius * 0.7, radius * 0.3), 8));
    piece('outer rose', 'red', turn(rosette(25), 22.5));
    piece('middle rose', 'pink', turn(rosette(18), 22.5));
    piece('inner rose', 'wine', turn(rosette(11.4), 22.5));
    piece('rose center', 'gold', circle(0, 0, 5));
  },
});
