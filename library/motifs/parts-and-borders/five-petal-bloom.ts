import { circle, defineMotif, grow, move, petal, place, radial, spline, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Five-Petal Bloom',
  tags: ['bloom', 'flower', 'blossom', 'flower head', 'posy', 'pink', 'spring', 'simple'],
  sizeIn: 5,
  draw(piece) {
    const blade = spline('0,2! -11,-13 -20,-28 -18,-42 -8,-48.6 1,-46! 9,-49.6 19,-41 20,-27 11,-13');
    const poses = [
      { turn: 8 },
      { turn: 81, scale: 0.96 },
      { turn: 152, scale: 0.99 },
      { turn: 223, scale: 1.03 },
      { turn: 296, scale: 0.97 },
    ];
    piece('petal edges', 'magenta', unite(circle(0, 0, 22), ...poses.map(pose => place(blade, pose))));
    for (const pose of poses) piece('petal', 'pink', place(move(grow(blade, -3.2), -1.4, 0.6), pose));
    const flame = unite(petal(0, 0, -84, 31, 5.4, 1), petal(0, 0, -102, 22, 5), petal(0, 0, -68, 22, 5));
    piece('eye', 'wine', weld(unite(circle(0, 0, 13), radial(flame, 5)), 0.6));
    piece('stamens', 'yellow', unite(circle(0, 0, 7), radial(circle(7, 0, 3.6), 8)));
  },
});
