import { defineMotif, mirror, mix, place, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Ivy Vine',
  tags: ['english ivy', 'trailing', 'climbing', 'garland', 'border', 'variegated', 'garden', 'green'],
  sizeIn: 16,
  draw(piece) {
    const half = spline('-0.1,-17! 4,-12 5.6,-7! 9,-7.6 13,-6! 11.4,-2 9,0.6! 9.6,5.4 4.6,6.4 -0.1,2.6!');
    const veins = unite(
      ...['0,3,1.3 0,-4,1.2 0,-13,0', '0,1.6,1.2 4,-1.4,1.1 9.6,-4.8,0', '0,1.6,1.2 -4,-1.4,1.1 -9.6,-4.8,0'].map(
        stroke,
      ),
    );
    const leaves = [
      [9, 29, 11, 18, -12, 1.1],
      [19, 31, 17, 42, 200, 1.2],
      [32, 32, 38, 22, 22, 1.15],
      [44, 38, 43, 50, 178, 1.05],
      [57, 46, 64, 36, 26, 0.95],
      [67, 50, 67, 60, 164, 0.82],
      [79, 50, 85, 42, 36, 0.72],
    ] as const;
    const stalks = leaves.map(([rootX, rootY, x, y]) =>
      stroke([
        [rootX, rootY, 1.3],
        [mix(rootX, x, 0.5) + 0.6, mix(rootY, y, 0.5), 1.1],
        [x, y, 1.1],
      ]),
    );
    piece(
      'vine',
      'bark',
      weld(
        unite(
          stroke('0,25,2.6 9,29 19,31 32,32,2.2 44,38 57,46,1.8 67,50 79,50,1.4 90,54 94,61,1.1 90,65 87,61,0.8'),
          ...stalks,
        ),
        0.5,
      ),
    );
    leaves.forEach(([, , x, y, tilt, size], index) => {
      const pose = { x, y, turn: tilt, scale: size, flip: tilt < 90 };
      const isYoung = index > 4;
      piece('leaf', isYoung ? 'moss' : 'forest', place(mirror(half), pose));
      piece('sunlit half', isYoung ? 'lime' : 'moss', place(half, pose));
      piece('leaf vein', isYoung ? 'forest' : 'cream', place(veins, pose));
    });
  },
});
