import { along, defineMotif, ellipse, grow, leaf, rectangle, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Meadow Grass',
  tags: ['grasses', 'prairie', 'tuft', 'seed heads', 'field', 'foreground', 'summer', 'green'],
  sizeIn: 12,
  draw(piece) {
    for (const [stalk, head] of [
      ['47,98,1.4 42,58,1.3 32,26,1.2', '34,31 29,19 22,10'],
      ['51,98,1.4 53,54,1.3 58,20,1.2', '57,26 60,13 66,3'],
      ['54,98,1.4 63,64,1.3 77,40,1.2', '74,44 82,34 91,29'],
    ] as const) {
      piece('stalk', 'tan', stroke(stalk));
      const seeds = along(head, 4).flatMap(({ x, y, degrees, t }) =>
        (t < 1 ? [-32, 32] : [0]).map(spread => leaf(x, y, degrees + spread, 9.6 - t * 2.6, 3)),
      );
      const rachis = along(head, 4).map(({ x, y, t }) => [x, y, 1.9 - t * 0.7]);
      piece('seed head', 'gold', unite(...seeds, grow(stroke(rachis), 0.6)));
      piece('seed head shadow', 'rust', stroke(rachis));
    }
    for (const [fabric, blades] of [
      [
        'forest',
        [
          '44,100,4 35,68,4.4 14,42,0',
          '50,100,4 48,62,4.6 44,28,0',
          '56,100,4 70,72,4.4 94,58,0',
          '53,100,4 60,66,4 68,36,0',
        ],
      ],
      ['moss', ['42,100,4 30,76,4.4 15,66,3.2 2,70,0', '48,100,4 40,70,4.4 28,44,0', '54,100,4 65,72,4.2 82,50,0']],
      [
        'lime',
        ['45,100,3.6 34,85,3.8 22,82,2.8 13,90,0', '50,100,4 53,74,4.2 53,48,0', '56,100,4 68,83,4 81,78,3 92,85,0'],
      ],
    ] as const) {
      piece('grass blades', fabric, unite(...blades.map(stroke), ellipse(50, 100, 8, 4)), rectangle(0, 0, 100, 99));
    }
  },
});
