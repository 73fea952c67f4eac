import { defineMotif, ellipse, leaf, place, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Hosta',
  tags: ['plantain lily', 'shade garden', 'variegated', 'foliage', 'perennial', 'summer', 'green'],
  sizeIn: 14,
  draw(piece) {
    piece('flower stalk', 'moss', stroke('50,70,1.8 52,30,1.5 57,3,1.1'));
    const bell = spline('0,-0.8! 5,-1.6 10,-3.6! 9,-1! 11.6,0.4! 9,1.4! 9.6,4! 5,1.8 0,0.8!');
    for (const [x, y, degrees, fabric] of [
      [53, 21, 152, 'plum'],
      [54, 17, 30, 'lilac'],
      [55, 12, 164, 'lilac'],
      [56, 8, 14, 'plum'],
    ] as const) {
      piece('flower', fabric, place(bell, { x, y, turn: degrees }));
    }
    piece('bud', 'lilac', leaf(56.6, 5, -76, 8, 3.4));
    piece('shaded heart', 'pine', ellipse(50, 66, 20, 12));
    const blade = spline('2,0! 2,-7 11,-12 24,-9 38,1! 24,9.6 11,12 2,7');
    const center = spline('2,0! 4,-6 12,-9 24,-6! 22,-4.6! 33,0.8! 22,5! 24,6.6! 12,9 4,6');
    const veins = unite(
      ...['2,0,1.3 15,0,1.3 29,0.6,0', '2,0,1.2 11,-4.6,1.2 21,-3.4,0', '2,0,1.2 11,4.8,1.2 21,4,0'].map(stroke),
    );
    for (const [x, y, degrees, size, isFar] of [
      [41, 70, 162, 1, true],
      [59, 70, 20, 1, true],
      [47, 62, -122, 0.9, true],
      [54, 62, -52, 0.9, true],
      [46, 62, -170, 1.05, false],
      [54, 62, -6, 1.05, false],
      [49, 64, 138, 1, false],
      [51, 63, 52, 0.95, false],
    ] as const) {
      const pose = { x, y, turn: degrees, scale: size };
      piece('leaf margin', isFar ? 'moss' : 'lime', place(blade, pose));
      piece('leaf center', 'forest', place(center, pose));
      if (!isFar) piece('leaf veins', 'sage', place(veins, pose));
    }
  },
});
