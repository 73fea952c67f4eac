import { circle, defineMotif, ellipse, place, spline, stretch, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Holly',
  tags: ['holly berries', 'sprig', 'christmas', 'xmas', 'winter', 'holiday', 'evergreen', 'red', 'green'],
  sizeIn: 10,
  draw(piece) {
    const half = spline('0,-0.1! 5,4 7,11! 13,9 19,15! 25,10.6 33,14! 37,8 44,8.6! 47,3 54,-0.1!');
    const blade = unite(half, stretch(half, 1, -1));
    const sideVeins = unite(stroke('10,0,1.6 15,4,1.4 18.4,10,0'), stroke('23,0,1.6 28,4,1.4 31.6,9.6,0'));
    for (const pose of [
      { x: 51, y: 49, turn: -72, scale: 0.9 },
      { x: 50, y: 53, turn: 166 },
      { x: 54, y: 56, turn: 32 },
    ]) {
      piece('leaf', 'forest', place(blade, pose));
      piece('sunlit half', 'moss', place(pose.turn > 90 ? half : stretch(half, 1, -1), pose));
      piece(
        'leaf vein',
        'lime',
        place(unite(stroke('0,0,2.2 26,0,1.8 48,0,0'), sideVeins, stretch(sideVeins, 1, -1)), pose),
      );
    }
    for (const [x, y] of [
      [45, 48.6],
      [56, 50],
      [49.4, 58.6],
    ] as const) {
      const berry = piece('berry shadow', 'wine', circle(x, y, 7.2));
      piece('berry', 'scarlet', circle(x - 1.4, y - 1.4, 6.8), berry);
      piece('berry shine', 'white', ellipse(x - 2.6, y - 2.8, 1.8, 1.2, -40));
    }
  },
});
