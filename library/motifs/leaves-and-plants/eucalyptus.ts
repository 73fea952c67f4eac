import { along, defineMotif, limb, mix, move, place, spline } from '../../src/kit';

export default defineMotif({
  title: 'Eucalyptus',
  tags: ['silver dollar', 'gum leaves', 'greenery', 'sprig', 'wedding', 'australia', 'botanical', 'sage'],
  sizeIn: 14,
  draw(piece) {
    const blade = spline('0,0! 1.6,-5 7,-7.6 13,-5.4 16.4,0! 13,5.4 7,7.6 1.6,5');
    for (const [spine, pairs, largest] of [
      ['40,92,2 54,78,1.7 72,60,1.4 82,38,1.1', 4, 1.02],
      ['42,100,2.4 35,72,2 31,40,1.6 40,8,1.1', 5, 1.25],
    ] as const) {
      const nodes = along(spine, pairs + 2).slice(2);
      nodes.forEach(({ x, y, degrees, t }, index) => {
        for (const side of [-1, 1]) {
          const pose = {
            x,
            y,
            turn: degrees + side * (t < 1 ? 80 - index * 4 : 44),
            scale: largest * mix(1, 0.56, index / (pairs - 1)),
          };
          const shape = piece('leaf edge', 'forest', place(blade, pose));
          piece('leaf', 'sage', move(shape, -1, -1.7), shape);
        }
      });
      piece('stem', 'bark', limb(spine));
    }
  },
});
