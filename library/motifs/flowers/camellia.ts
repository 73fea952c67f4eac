import {
  circle,
  defineMotif,
  ellipse,
  feathers,
  limb,
  petal,
  place,
  radial,
  spline,
  stretch,
  unite,
  type Region,
} from '../../src/kit';

// Known by its perfectly tiered round petals and glossy dark leaves.
export default defineMotif({
  title: 'Camellia',
  tags: ['japonica', 'pink', 'winter', 'southern', 'garden', 'bloom', 'valentine', 'bud'],
  sizeIn: 12,
  pack: '2027-02',
  draw(piece) {
    piece('twig', 'bark', unite(limb('50,60,3 64,84,3 72,102,3.4'), limb('66,88,2.4 84,74 92,58,2')));
    for (const pose of [
      { x: 62, y: 82, turn: 158 },
      { x: 70, y: 88, turn: -2, scale: 0.85 },
      { x: 66, y: 26, turn: -32 },
      { x: 24, y: 60, turn: 142, scale: 0.9 },
    ]) {
      const blade = piece('leaf', 'forest', place(spline('0,0! 8,-8 21,-9 36,0! 22,8.6 8,7.6'), pose));
      piece('leaf gloss', 'moss', place(spline('2,0! 9,-6 21,-7 33,-.4! 18,-.6'), pose), blade);
    }
    const bud = piece('bud', 'red', ellipse(93, 52, 7, 9, 14));
    piece('bud petal', 'pink', ellipse(89.6, 51, 6, 10, 22), bud);
    piece('bud scales', 'moss', feathers('91,62 91.4,62 92,62', 3, -124, -30, 10, 6));
    const onBloom = (shape: Region): Region => place(stretch(shape, 1, 0.93), { x: 44, y: 42, turn: -12 });
    for (const [name, reach, count, twist, edge] of [
      ['outer', 38, 8, 0, 'pink'],
      ['second', 30, 8, 22.5, 'pink'],
      ['third', 22, 6, 8, 'pink'],
      ['inner', 14, 5, 36, 'parch'],
    ] as const) {
      const whorl = (length: number, width: number): Region =>
        onBloom(unite(circle(0, 0, length * 0.6), radial(petal(0, 0, twist, length, width), count)));
      const width = (reach * 4.5) / count;
      piece(`${name} petal shadow`, 'red', whorl(reach + 1.3, width + 3));
      piece(`${name} petals`, edge, whorl(reach, width - 1.4));
      if (name !== 'inner') piece(`${name} petal blush`, 'coral', whorl(reach * 0.85, width * 0.6));
    }
    piece('center petals', 'coral', onBloom(unite(circle(0, 0, 3), radial(petal(0, 0, 0, 8, 8), 3))));
    piece('flower center', 'gold', circle(44, 42, 3));
  },
});
