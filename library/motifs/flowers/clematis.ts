import { circle, defineMotif, leaf, place, radial, spiral, spline, star, stroke, turn, unite } from '../../src/kit';

// Big barred stars with spidery centers climb a fan trellis.
export default defineMotif({
  title: 'Clematis',
  tags: ['vine', 'purple', 'climber', 'trellis', 'flower', 'garden', 'jackmanii', 'summer'],
  sizeIn: 16,
  pack: '2027-05',
  scenery: ['trellis'],
  draw(piece) {
    piece(
      'trellis',
      'sand',
      unite(
        stroke('44,100,2.8 20,8'),
        stroke('48,100,2.8 48,0'),
        stroke('52,100,2.8 76,8'),
        stroke('16,18,2.6 48,11 80,18'),
        stroke('30,84,2.6 48,81 66,84'),
      ),
    );
    piece(
      'vine',
      'moss',
      unite(
        stroke('50,101,2.2 42,90 52,78 62,62 44,44 56,26,1.8'),
        stroke('58,72,1.6 70,72 80,66,1.3'),
        stroke('44,36,1.6 30,30 23,20,1.4'),
        spiral(80, 60, [6, 1.6], [90, -300], [1.3, 1]),
      ),
    );
    for (const [x, y, degrees] of [
      [46, 86, 12],
      [60, 71, 32],
      [44, 92, 186],
      [34, 33, 184],
      [60, 62, -22],
    ] as const) {
      const pose = { x, y, turn: degrees };
      piece('leaf', 'forest', place(spline('0,0! 7,-6 22,0! 7,6'), pose));
      piece('leaf light', 'moss', place(spline('0,0! 7,-6 22,0!'), pose));
    }
    const bud = piece('bud', 'plum', leaf(24, 22, -116, 18, 7.6));
    piece('bud stripe', 'pink', leaf(24, 22, -116, 16, 2.4), bud);
    const sepal = spline('0,0! 10,-7 18,-7 28,0! 18,7 10,7');
    for (const pose of [
      { x: 62, y: 29, turn: 12, scale: 0.94 },
      { x: 32, y: 60, turn: -14, scale: 1.04 },
    ]) {
      piece('back petals', 'plum', place(turn(radial(sepal, 3), 60), pose));
      piece('petals', 'purple', place(unite(circle(0, 0, 3), radial(sepal, 3)), pose));
      piece('petal bars', 'pink', place(unite(circle(0, 0, 4), radial(spline('0,0! 12,-2 25,0! 12,2'), 6)), pose));
      piece('stamens', 'parch', place(star(0, 0, 12, 9.6, 4.4), pose));
      piece('flower center', 'gold', place(circle(0, 0, 3.4), pose));
    }
  },
});
