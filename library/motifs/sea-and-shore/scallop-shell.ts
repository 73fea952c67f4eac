import {
  circle,
  defineMotif,
  ellipse,
  grow,
  limb,
  mirror,
  petal,
  polar,
  polygon,
  range,
  rim,
  soften,
  stroke,
  subtract,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Scallop Shell',
  tags: ['seashell', 'shell', 'beach', 'clam', 'fan', 'seaside', 'coastal', 'coral', 'summer'],
  sizeIn: 8,
  draw(piece) {
    const hinge = piece('hinge', 'rust', soften(polygon('-27,-22 27,-22 25,5 0,6 -25,5'), 1.5));
    piece('hinge rib', 'sand', mirror(unite(stroke('0,2,1 24,0,4'), stroke('0,2,1 25,-9,4.4'))), grow(hinge, -1.4));
    const ribs = range(9).map(index => ({ degrees: -138 + index * 12, length: 82 - (index - 4) ** 2 * 0.95 }));
    const shell = piece(
      'shell',
      'coral',
      weld(unite(...ribs.map(({ degrees, length }) => petal(0, 3, degrees, length, 17)), circle(0, -3, 7)), 0.6),
    );
    piece('inner band', 'scarlet', ellipse(0, -21, 47, 40), shell);
    piece('beak shadow', 'wine', ellipse(0, -12, 30, 27), shell);
    for (const { degrees, length } of ribs) {
      const rib = piece(
        'rib',
        'cream',
        limb([
          [...polar(0, 3, 16, degrees), 1.8],
          [...polar(0, 3, length - 7, degrees), 9],
        ]),
      );
      piece('rib shadow', 'sand', rim(rib, ...polar(0, 0, 2.6, degrees - 90)), subtract(shell, circle(0, 3, 34)));
    }
    piece('beak', 'cream', circle(0, 3, 19), shell);
  },
});
