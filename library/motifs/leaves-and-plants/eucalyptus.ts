import { along, defineMotif, limb, mix, place, spline, stretch, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Eucalyptus',
  tags: ['silver dollar', 'gum leaves', 'greenery', 'sprig', 'wedding', 'australia', 'botanical', 'sage'],
  sizeIn: 14,
  draw(piece) {
    const blade = spline('0,0! 1.6,-5.4 8,-8.4 14.6,-5.6 17.4,0.4! 14,6 8,8.2 1.6,5');
    const shade = spline('-1,0! 8,1.6 18,0! 18,12! -1,12!');
    for (const [spine, pairs, largest] of [
      ['39,93,2 55,81,1.7 70,63,1.4 77,41,1.1', 3, 0.9],
      ['42,102,2.4 34,74,2 31,42,1.6 39,10,1.1', 5, 1.14],
    ] as const) {
      along(spine, pairs + 2)
        .slice(2)
        .forEach(({ x, y, degrees, t }, index) => {
          for (const side of [-1, 1]) {
            // The leaves twist around the stem: of each pair, one shows its face and one is half turned away.
            const turned = (index + pairs) % 2 === (side > 0 ? 0 : 1);
            const pose = {
              x,
              y,
              turn: degrees + side * (t < 1 ? 84 - index * 6 : 36),
              scale: largest * mix(1, 0.58, index / (pairs - 1)),
            };
            const posed = (shape: Region): Region => place(stretch(shape, 1, side * (turned ? 0.6 : 0.96)), pose);
            const shape = piece('leaf', 'sage', posed(blade));
            if (turned) piece('leaf shadow', 'forest', posed(shade), shape);
            else piece('silver bloom', 'silver', posed(spline('1,-3! 8,-4.4 14,-2.4 18,1! 18,-12! 0,-12!')), shape);
          }
        });
      piece('stem', 'bark', limb(spine));
    }
  },
});
