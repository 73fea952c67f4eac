import {
  cells,
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  mirror,
  polygon,
  rectangle,
  spline,
  subtract,
} from '../../src/kit';

// A stone hearth with a timber mantel and a blaze of logs.
export default defineMotif({
  title: 'Fireplace',
  tags: ['hearth', 'fire', 'mantel', 'chimney', 'logs', 'cozy', 'winter', 'cabin', 'stone'],
  sizeIn: 16,
  pack: '2027-02',
  draw(piece) {
    piece('mortar', 'char', rectangle(6, 28, 88, 64));
    const opening = spline('25,92! 25,60! 33,49 50,45 67,49 75,60! 75,92!');
    const stones = cells(
      '14,38 31,37 50,36 69,37 86,38 13,53 27,50 73,50 87,52 16,66 84,67 15,82 85,83',
      subtract(rectangle(6.6, 31, 86.8, 60), opening),
      1.4,
      1.6,
    );
    for (const [index, stone] of stones.entries())
      piece('stone', index % 3 === 0 ? 'sand' : index % 3 === 1 ? 'grey' : 'silver', stone);
    piece('firebox', 'black', opening);
    piece('firelight', 'wine', ellipse(50, 80, 23, 28), opening);
    piece(
      'flames',
      'scarlet',
      spline(
        '36,85! 31,76 33,65! 37,71! 38,62 43,55! 44,63! 49,56 50,48! 57,57 57,65! 61,62 62,57! 66,66 64,73! 69,68! 69,78 64,85!',
      ),
    );
    piece(
      'inner flames',
      'gold',
      spline('40,85! 37,78 39,73! 42,75! 44,67! 47,69! 51,59! 54,68 54,73! 60,67! 60,75! 63,76 60,85!'),
    );
    piece('flame heart', 'yellow', spline('44,85! 44,78! 47,79! 50,70! 53,79! 56,77! 56,85!'));
    piece('back log', 'bark', limb('34,82,5.6 66,88'));
    piece('front log', 'tan', limb('34,88,5.6 65,82.6'));
    piece('log end', 'parch', ellipse(65.4, 82.5, 2.2, 2.6));
    piece('hearthstone', 'grey', polygon('4,90.4 96,90.4 100,97 0,97'));
    piece('candle flame', 'gold', mirror(leaf(16, 11, -90, 8, 3.6), 50));
    piece('candle', 'red', mirror(rectangle(13.6, 10, 4.8, 16, 0.8), 50));
    piece('clock', 'brown', mirror(spline('49.9,4! 57,7 61,16 69,21 70,26! 49.9,26!'), 50));
    piece('clock face', 'parch', circle(50, 14.4, 7));
    piece('clock hands', 'black', limb('50,9.4,1 50,14.6! 53.6,16.4'));
    const mantel = piece('mantel', 'bark', polygon('0,24 100,24 100,28 96,32 4,32 0,28'));
    piece('mantel edge', 'tan', rectangle(0, 24, 100, 3), mantel);
  },
});
