import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  move,
  place,
  polygon,
  puff,
  scallops,
  spline,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Tropical Island',
  tags: ['isle', 'palm trees', 'desert island', 'lagoon', 'beach', 'ocean', 'hawaii', 'vacation', 'summer'],
  sizeIn: 18,
  scenery: ['sea', 'lagoon', 'surf'],
  draw(piece) {
    const water = piece(
      'sea',
      'sea',
      spline('0,61! 14,56 50,53 86,55 100,60! 90,62! 96,65! 74,68 50,70 20,68! 27,66! 6,64.6! 12,62.6!'),
    );
    piece('lagoon', 'aqua', spline('8,59 28,54 72,54 91,59 74,64.6 48,66.4 24,64'), water);
    const peak = piece('peak', 'moss', spline('14,56! 23,44 30,28 35,23! 40,31 45,37! 50,34! 57,45 68,56!'));
    piece('peak shade', 'forest', polygon('35,21 34,33 38,40 35,47 40,57 70,57 54,30 50,32 50,43 45,36'), peak);
    piece('peak light', 'lime', polygon('35,21 31,36 28,39 25,50 14,54 24,28'), peak);
    piece('surf', 'white', unite(scallops('14,58 32,61 54,62 72,61 86,58', 24, 1.9, 0.3, 2), ellipse(50, 58, 36, 3.6)));
    const beach = piece('beach', 'sand', spline('11,57.6! 28,53 56,51 76,53 88,57.6! 72,60.4 52,61.6 30,60.4'));
    piece('dry sand', 'cream', move(beach, 0, -2), beach);
    piece('jungle', 'fern', puff('19,53.6 28,49.6 42,50 54,49 59,53 40,54.4', 20, 2.4, 0.3, 5));
    for (const [trunk, x, y, size] of [
      ['70,56,2.6 76,47,2 84,36,1.4', 84, 36, 0.7],
      ['66,56,3.2 68,38,2.4 64,17,1.7', 64, 17, 1],
    ] as const) {
      const fronds = (...blades: Region[]): Region => place(unite(circle(0, 0, 1.8), ...blades), { x, y, scale: size });
      piece('palm trunk', 'bark', stroke(trunk));
      piece(
        'back fronds',
        'forest',
        fronds(
          leaf(0, 0, 128, 16, 3.8, 3),
          leaf(0, 0, 192, 19, 4, 3.4),
          leaf(0, 0, -60, 15, 3.8, -3),
          leaf(0, 0, 18, 19, 4, -3.6),
        ),
      );
      piece(
        'front fronds',
        'moss',
        fronds(
          leaf(0, 0, 160, 19, 4, 3.6),
          leaf(0, 0, -128, 15, 3.8, 3),
          leaf(0, 0, -16, 19, 4, -3.4),
          leaf(0, 0, 52, 15, 3.6, -3),
        ),
      );
      piece('coconuts', 'brown', scallops(`${x - size},${y + 1.4} ${x + size},${y + 1.7}`, 2, 1.5 * size));
    }
  },
});
