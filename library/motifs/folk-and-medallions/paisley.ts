import { circle, defineMotif, grow, leaf, petal, radial, scallops, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Paisley',
  tags: ['boteh', 'teardrop', 'persian', 'indian', 'kashmir', 'bandana', 'boho', 'mango', 'ornament', 'purple'],
  sizeIn: 12,
  draw(piece) {
    const drop = spline(
      '40,96 17,86 9,64 16,40 34,20 56,9 74,9 85,18 85,30! 78,22 68,22 61,31 63,45 70,62 68,81 57,92',
    );
    piece(
      'scalloped edge',
      'gold',
      unite(drop, scallops('63,45 70,62 68,81 57,92 40,96 17,86 9,64 16,40 34,20 56,9 74,9', 23, 4.9)),
    );
    piece('teardrop', 'plum', drop);
    piece('light band', 'cream', grow(drop, -4.6));
    piece('field', 'sea', grow(drop, -6.6));
    piece(
      'sprig',
      'lime',
      unite(
        stroke('38,58,2 40,42,1.8 46,30,1.5 55,21,1'),
        leaf(39, 49, -145, 13, 5),
        leaf(39, 50, -25, 14, 5),
        leaf(41.4, 38, -125, 9, 4),
        leaf(41, 40, -20, 11, 4.4),
        leaf(47, 28.6, -45, 13, 4.4),
      ),
    );
    piece('outer petals', 'cream', unite(circle(39.4, 70, 8), radial(petal(39.4, 70, -90, 17.6, 9), 8, 39.4, 70)));
    piece('inner petals', 'magenta', unite(circle(39.4, 70, 5), radial(petal(39.4, 70, -90, 14, 5), 8, 39.4, 70)));
    piece('flower center', 'gold', circle(39.4, 70, 5.4));
    piece('center dot', 'plum', circle(39.4, 70, 2.4));
  },
});
