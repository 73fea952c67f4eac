import {
  defineMotif,
  ellipse,
  grow,
  limb,
  move,
  polygon,
  puff,
  rim,
  soften,
  spline,
  stroke,
  subtract,
  tufts,
  unite,
  wedge,
} from '../../src/kit';

export default defineMotif({
  title: 'Pond',
  tags: ['pool', 'water', 'garden', 'lily pads', 'reeds', 'marsh', 'lake', 'summer', 'landscape'],
  sizeIn: 18,
  draw(piece) {
    piece('far reeds', 'forest', tufts('10,30 24,25', 7, -115, -70, 19, 2.4, 1, 3));
    piece('cattail stalk', 'moss', unite(stroke('17,28,1 15,2,.9'), stroke('21,28,1 24,5,.9')));
    piece('cattail', 'brown', unite(limb('15.2,5,2.5 15.7,11'), limb('23.6,8,2.4 22.9,13.4')));
    const bushes = piece('bushes', 'forest', puff('60,24 66,18 76,17 86,22 88,29', 16, 2.8, 0.3, 6));
    piece('bush tops', 'green', move(bushes, -2, -4), bushes);
    const bank = piece('bank', 'moss', spline('0,39 10,27 36,22 64,22 88,26 100,38 92,52 66,60 40,58 14,52'));
    piece('sunlit bank', 'lime', rim(bank, 0, 4));
    const outline = spline('7,39 18,31 40,28.6 58,27 82,30 93,38 85,48 64,54 46,52 34,47.6 16,46');
    piece('muddy edge', 'bark', grow(move(outline, 0, -0.9), 0.8));
    const water = piece('water', 'lake', outline);
    piece(
      'bank reflection',
      'deep',
      spline('0,24! 100,24! 100,38! 80,37.6 66,36! 74,34.4! 50,32 30,34.6! 38,36! 18,37.6 0,42!'),
      water,
    );
    piece('glint', 'white', unite(stroke('40,38,0 52,37.4,1.2 64,38.4,0'), stroke('18,42,0 28,41.4,1.2 40,42,0')));
    for (const [x, y, size] of [
      [69, 45, 8],
      [52, 46, 5.4],
      [83, 41, 4.4],
    ] as const) {
      piece('lily pad', 'green', subtract(ellipse(x, y, size, size * 0.4), wedge(x, y, 10, 130, 162)));
    }
    piece('water lily', 'pink', unite(tufts('69,44 71,44', 5, -165, -15, 6.4, 2.6), ellipse(70, 43.6, 2.4, 1.3)));
    piece('lily center', 'yellow', ellipse(70, 42.8, 1.5, 1.1));
    for (const edge of ['9,51 12,45 20,43.6 26,48 26,54 16,54', '25,56 28,50 35,49.6 39,54 37,58']) {
      const stone = piece('stone', 'char', soften(polygon(edge), 2));
      piece('stone top', 'grey', move(stone, -1, -2.6), stone);
    }
    piece('near grass', 'forest', unite(tufts('84,53 89,51', 5, -115, -50, 11, 2, -0.8, 5), limb('84,53,2 89,51')));
  },
});
