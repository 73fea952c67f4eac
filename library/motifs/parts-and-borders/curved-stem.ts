import { defineMotif, limb, mirror, place, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Curved Stem',
  tags: ['stem', 'stalk', 'flower stem', 'arching', 'bent', 'leaves', 'greenery'],
  sizeIn: 12,
  draw(piece) {
    const blade = spline('0,0! 4,-6.6 14,-10 26,-6.6 38,-6! 31,2.6 20,9 8,8');
    const half = spline('-1,0! 14,0.6 27,-1.6 39,-6.4! 36,14! 0,14!');
    const poses = [
      { x: 22, y: 72, turn: -128, scale: 0.95 },
      { x: 32, y: 59, turn: -16, scale: 1.05 },
      { x: 29, y: 32, turn: -100, scale: 0.7 },
    ];
    for (const pose of poses) {
      const shape = piece('leaf', 'lime', place(blade, pose));
      piece('leaf shade', 'green', place(half, pose), shape);
    }
    const veins = poses.map(pose => place(stroke('-1,0,1.9 14,0.6,1.7 24,-0.8,1.4 32,-3.4,0'), pose));
    const stalks = [
      '28,83,2 25,76,1.9 22,72,1.8',
      '26,66,2 28.4,61.2,2 32,59,2',
      '30.6,42,1.6 29.8,36,1.4 29,32,1.3',
    ].map(limb);
    const sepals = place(mirror(spline('-.1,-9! 2.4,-5! 8,-7! 5,-1.6 -.1,1!')), { x: 54, y: 9, turn: 48 });
    piece(
      'stem',
      'forest',
      weld(unite(stroke('34,100,3.6 26.4,74,3.2 29,46,2.9 40,23,2.6 55,8,2.5'), sepals, ...stalks, ...veins), 0.5),
    );
  },
});
