import {
  band,
  cells,
  circle,
  defineMotif,
  ellipse,
  grow,
  limb,
  mirror,
  place,
  polygon,
  range,
  rectangle,
  scallops,
  spline,
  stroke,
  tufts,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Log Cabin',
  tags: ['woods', 'rustic', 'lodge', 'pioneer', 'mountain', 'camp', 'home', 'house', 'forest', 'brown'],
  sizeIn: 18,
  scenery: ['pine', 'clearing', 'path', 'fern'],
  draw(piece) {
    for (const [x, y, size, fabric] of [
      [13, 22, 1, 'forest'],
      [28, 8, 1.1, 'pine'],
    ] as const) {
      piece(
        'pine',
        fabric,
        place(mirror(polygon('-.1,0 5,11 2.6,10.4 8,21 4.4,20 10.6,31 6,30 13,42 2,41 2,54 -.1,54')), {
          x,
          y,
          scale: size,
        }),
      );
    }
    const clearing = piece('clearing', 'moss', spline('-2,80! 12,72 50,71 88,72 103,84! 80,88 50,89 10,86! 17,83!'));
    piece('path', 'sand', spline('65,78! 77,77! 76,82 63,92! 38,92! 59,84.6'), clearing);
    piece('smoke', 'mist', stroke('43,23,2 45,17,4 53,14,5 60,9.6,4 70,9,0'));
    piece('side wall', 'char', polygon('16,50 51,50 51,81 16,75'));
    piece(
      'side logs',
      'bark',
      unite(
        stroke('18,52,3 18,74'),
        ...range(6).map(log => limb(`${14 + (log % 2)},${53 + log * 4.2},3.2 50,${53.4 + log * 5.1},4`)),
      ),
    );
    const gable = piece('gable wall', 'brown', polygon('50,81 50,52 70,29 90,52 90,77.6'));
    const logs = range(10).map(log => limb(`50,${33 + log * 5.1},4 ${93 - (log % 2)},${34.4 + log * 4.6},3.6`));
    piece(
      'front logs',
      'tan',
      unite(stroke('88.6,52,2.6 88.6,76'), stroke('70,32,2.4 70,56'), ...logs),
      unite(gable, rectangle(80, 55, 20, 30)),
    );
    piece('corner shadow', 'brown', scallops('50,58.4 50,79', 5, 3.3));
    piece('log end', 'sand', scallops('50,58.4 50,79', 5, 2.1));
    const roof = piece('roof', 'red', polygon('31,32 70,27 48,56 10,54'));
    piece(
      'roof seams',
      'wine',
      unite(
        stroke('30,32.6,2.4 70,27.6'),
        ...range(5).map(seam => stroke(`${33 + seam * 7},${32 - seam * 0.9},1.1 ${12 + seam * 6.8},56`)),
      ),
      roof,
    );
    piece('gable beams', 'sand', stroke('47,56,3 70,27.8! 95,55'));
    const chimney = piece('chimney', 'char', polygon('38.6,22 47.4,21.4 47.4,35 43,40 38.6,40'));
    piece('chimney stone', 'grey', unite(...cells('41,24 46,26 41,30 46,33 41,37', chimney, 1)));
    piece('door frame', 'brown', polygon('63.6,56.6 76,56.6 76,79 63.6,80'));
    piece('door', 'red', polygon('65.2,58.2 74.4,58.2 74.4,79 65.2,79.8'));
    piece('latch', 'yellow', circle(72.4, 69.4, 0.9));
    for (const [outline, x, y] of [
      ['27,58 39,59 39,70.6 27,69', 33, 64],
      ['65.4,41 74.6,41 74.6,50.6 65.4,50.6', 70, 45.8],
    ] as const) {
      const frame = polygon(outline);
      piece('lamplight', 'yellow', grow(frame, -0.3));
      piece(
        'window frame',
        'brown',
        unite(band(frame, 1.2), rectangle(x - 0.5, y - 9, 1, 18), rectangle(x - 9, y - 0.5, 18, 1)),
        frame,
      );
    }
    piece('fern', 'forest', unite(ellipse(22, 81, 3, 1.4), tufts('21,81 23,81', 5, -160, -20, 9, 2.8)));
  },
});
