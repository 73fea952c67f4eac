import {
  along,
  circle,
  defineMotif,
  grow,
  limb,
  mirror,
  petal,
  place,
  spline,
  stroke,
  subtract,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Pennant Garland',
  tags: ['banner', 'border', 'bunting', 'flags', 'party', 'birthday', 'celebration', 'nursery', 'lettering'],
  sizeIn: 20,
  draw(piece) {
    const fabrics = ['coral', 'gold', 'aqua', 'magenta', 'gold', 'aqua'] as const;
    along('13,6.6 26,11 50,14 74,11 87,6.6', 6).forEach(({ x, y, degrees }, index) => {
      const sway = index % 2 ? 1.4 : -0.6;
      const flag = spline(`-6.9,-.2! 6.9,-.2! ${4.4 + sway * 0.2},10 ${sway},20! ${-4 - sway * 0.2},10`);
      piece('pennant', fabrics[index] ?? 'coral', place(flag, { x, y, turn: degrees * 0.94 }));
    });
    const loop = (degrees: number): Region =>
      subtract(petal(5, 3, degrees, 7.6, 4.6), grow(petal(5, 3, degrees, 7.6, 4.6), -1));
    const bow = unite(
      circle(5, 3, 1.4),
      loop(-55),
      loop(-165),
      limb('5,3,1 2,7,1 2,11,1 -0.6,15,1'),
      limb('5,3,1 0,6,1 -2,9.6,1'),
    );
    piece('cord', 'indigo', unite(stroke('5,3,1.4 26,11 50,14 74,11 95,3'), mirror(bow, 50)));
  },
});
