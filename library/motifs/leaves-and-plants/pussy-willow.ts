import { along, defineMotif, ellipse, limb, mirror, petal, place, spline, subtract, unite } from '../../src/kit';

// Red-brown wands set with silver catkins, each in a dark scale, tied with a ribbon.
export default defineMotif({
  title: 'Pussy Willow',
  tags: ['catkins', 'willow', 'branch', 'spring', 'march', 'easter', 'buds', 'gray', 'bouquet'],
  sizeIn: 14,
  pack: '2027-03',
  draw(piece) {
    const wands = [
      ['55,104,2.4 47,78,2.2 33,50,1.8 22,22,1.4', '40,64 33,50 22,22', 4],
      ['48,105,2.4 49,76,2.2 52,42,1.8 50,8,1.4', '51,56 52,42 50,8', 4],
      ['41,103,2.4 50,78,2.2 66,56,1.8 80,28,1.4', '63,60 72,45 80,28', 4],
    ] as const;
    piece('branches', 'wine', unite(...wands.map(([line]) => limb(line))));
    for (const [wand, [, guide, count]] of wands.entries()) {
      for (const [index, { x, y, degrees }] of along(guide, count).entries()) {
        const side = (index + (wand === 2 ? 1 : 0)) % 2 ? 1 : -1;
        const pose = { x, y, turn: degrees + (index === count - 1 ? 0 : side * 36) };
        piece('catkin', 'grey', place(spline('1,0 4,-3.6 10,-4.4 15,-2.6 16.6,0 15,2.6 10,4.4 4,3.6'), pose));
        piece('catkin fur', 'white', place(spline('3,-1! 6,-3.2 11,-3.6 15.6,-1 14,1.6 9,1.8'), pose));
        piece('bud scale', 'brown', place(spline('-1,0! 1.4,-2.6 5.4,-3.6! 3.6,0! 5.4,3.6! 1.4,2.6'), pose));
      }
    }
    piece('ribbon tails', 'sea', mirror(spline('48.4,82! 56,86 65,97! 60,96! 59,101! 53,90 48.4,86!'), 48.5));
    piece('bow', 'aqua', mirror(subtract(petal(47, 83, -14, 21, 11), petal(53, 81.6, -14, 11, 3.6)), 48.5));
    piece('knot', 'sea', ellipse(48.5, 83, 3, 3.6));
  },
});
