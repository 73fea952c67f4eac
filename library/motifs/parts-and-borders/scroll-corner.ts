import {
  circle,
  defineMotif,
  flip,
  limb,
  mirror,
  place,
  spline,
  stroke,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Scroll Corner',
  tags: ['corner', 'border', 'scroll', 'flourish', 'swirl', 'filigree', 'frame', 'victorian', 'ornament'],
  sizeIn: 10,
  draw(piece) {
    const both = (shape: Region): Region => unite(shape, turn(flip(shape), -90));
    const outer = unite(
      limb('54,6,2.6 66,11,3.4 76,20,4.4 88,21,4.2 95,13,3.4 92,4,2.6 84,3,2.2 80,8,2.2'),
      circle(83, 10, 3.8),
      stroke('84,21.8,3 96,21,3.8 107,14,3.4 113,2,0'),
    );
    piece('outer scroll', 'sea', both(weld(outer, 0.6)));
    piece('inner drop', 'gold', turn(mirror(spline('-.1,28! 4.6,38 2.6,49 -.1,63!')), -45));
    const scroll = unite(
      limb('19,19,3 28,9,4.4 44,4,6 59,9,6 64,21,5 57,31,4 45,31,3.2 40,22,2.8 46,16,2.8'),
      circle(49, 19.4, 5),
    );
    piece('scrolls', 'indigo', weld(both(scroll), 1));
    const lily = mirror(spline('-.1,-27! 4.4,-17 2,-7! 6,-12 12,-12.6! 9,-8 5,-3 -.1,1!'));
    piece('corner petals', 'gold', place(lily, { x: 20, y: 20, turn: -45 }));
    piece('jewel', 'sea', circle(20, 20, 4.4));
    piece('scroll eye', 'gold', both(circle(49, 19.4, 2.8)));
  },
});
