import { defineMotif, ellipse, leaf, place, rectangle, rim, scallops, spline, tufts, unite } from '../../src/kit';

export default defineMotif({
  title: 'Toadstools',
  tags: ['mushrooms', 'fly agaric', 'amanita', 'fungi', 'woodland', 'fairy', 'fall', 'red', 'mushroom'],
  sizeIn: 12,
  scenery: ['far grass', 'moss'],
  draw(piece) {
    piece(
      'far grass',
      'forest',
      unite(tufts('16,94 50,95 86,94', 9, -118, -62, 22, 4.4, 1.4, 3), ellipse(51, 95, 37, 3.4)),
    );
    const stem = piece('large stem', 'cream', spline('37,40! 49,40! 48,62 50,80 52,92 42,96 31,92 34,78 36,60'));
    piece('stem shadow', 'tan', rim(stem, -3.6, 0));
    const pose = { x: 42, y: 38, turn: -7 };
    const gills = piece('gills', 'sand', place(ellipse(0, 0, 33, 9), pose));
    piece(
      'gill lines',
      'bark',
      place(
        unite(ellipse(0, -1, 11, 5), ...[4, 13, 28, 152, 167, 176].map(degrees => leaf(0, -1, degrees, 32, 2))),
        pose,
      ),
      gills,
    );
    const collar = piece(
      'collar',
      'parch',
      spline('37.6,34! 47.6,33! 48.6,52 53,62! 47,61.6 43,64 38,62 32,63! 36.4,52'),
    );
    piece('collar shadow', 'sand', rim(collar, -3.4, 0), rectangle(42, 30, 20, 40));
    const cap = piece(
      'large cap',
      'scarlet',
      place(spline('-35,1! -31,-12 -18,-25 0,-30 18,-25 31,-12 35,1! 18,-1.6 0,-2.4 -18,-1.6'), pose),
    );
    piece('cap shadow', 'red', rim(cap, -6, -4));
    const smallStem = piece('small stem', 'cream', spline('70,70! 78,72! 75,84 75,94 68,96 63,92 67,83'));
    piece('small stem shadow', 'tan', rim(smallStem, -2.8, 0));
    const smallCap = piece('small cap', 'scarlet', spline('60,71! 64,59 76,53 87,60 89,76! 74,76'));
    piece('small cap shadow', 'red', rim(smallCap, -4, -3));
    for (const [x, y, radius, tilt] of [
      [19, 29, 3, -50],
      [29, 18, 3.4, -30],
      [43, 13, 3, 0],
      [35, 28, 3.8, -10],
      [51, 23, 3.8, 14],
      [65, 26, 2.8, 44],
      [59, 16.6, 2, 34],
      [68, 64, 2.6, -30],
      [77, 58.6, 2.2, 14],
      [79, 68, 2.8, 14],
    ] as const) {
      piece('spot', 'white', ellipse(x, y, radius, radius * 0.7, tilt));
    }
    piece('moss', 'moss', unite(scallops('18,97 36,95 60,96 84,97', 11, 4.4, 0.25, 2)), rectangle(0, 80, 100, 19));
  },
});
