import { along, defineMotif, ellipse, leaf, limb, place, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Bamboo',
  tags: ['canes', 'asian', 'japanese', 'chinese', 'zen', 'garden', 'panda', 'green'],
  sizeIn: 18,
  draw(piece) {
    for (const [spine, joints, width, fabric, light] of [
      ['56,100 60,56 68,14', 5, 4.6, 'forest', 'moss'],
      ['44,100 43,50 46,2', 5, 6.4, 'moss', 'lime'],
    ] as const) {
      const nodes = along(spine, joints);
      const cane = piece(
        'cane',
        fabric,
        weld(
          unite(
            stroke(nodes.map(({ x, y }) => [x, y, width])),
            ...nodes.slice(1, -1).map(({ x, y, degrees }) => ellipse(x, y, 1.4, width * 0.68, degrees)),
          ),
          5,
        ),
      );
      piece('cane highlight', light, stroke(nodes.map(({ x, y }) => [x - width * 0.18, y, width * 0.34])), cane);
      for (const { x, y, degrees } of nodes.slice(1, -1)) {
        piece(
          'joint',
          'tan',
          place(limb(`0.3,${-width * 0.6},1.5 -0.4,0 0.3,${width * 0.6}`), { x, y, turn: degrees }),
        );
      }
    }
    for (const [twig, x, y, bearings] of [
      ['42,26,1.2 35,20,1 29,19,0.9', 30, 19, [-158, 164, 122]],
      ['41,51,1.2 35,48,1 28,50,0.9', 29, 49.6, [178, 138, 98]],
      ['65,35,1.2 71,29,1 76,28,0.9', 75, 28, [-44, -2, 42]],
      ['61,57,1.2 67,56,1 73,59,0.9', 72, 58.6, [8, 48, 88]],
      ['46,26,1.2 50,19,1 54,15,0.9', 53, 16, [-66, -26]],
    ] as const) {
      piece('twig', 'moss', stroke(twig));
      bearings.forEach((degrees, index) => {
        piece(
          'leaf',
          (['moss', 'forest', 'green'] as const)[index] ?? 'moss',
          leaf(x, y, degrees, index === 1 ? 25 : 20, 4.4, x < 50 ? 1 : -1),
        );
      });
    }
  },
});
