import {
  circle,
  defineMotif,
  grow,
  intersect,
  limb,
  range,
  ring,
  soften,
  stroke,
  subtract,
  unite,
  type Region,
} from '../../src/kit';

// A ball wound crosswise, with two needles through it and a loose end trailing.
export default defineMotif({
  title: 'Yarn and Needles',
  tags: ['knitting', 'wool', 'ball of yarn', 'knit', 'craft', 'crochet', 'knitter', 'cozy'],
  sizeIn: 12,
  draw(piece) {
    piece('needle', 'tan', unite(stroke('12,4,3.6 70,84,3.6 78,95,0'), stroke('88,6,3.6 20,84,3.6 11,94,0')));
    piece('needle knob', 'bark', unite(circle(12, 4, 4.6), circle(88, 6, 4.6)));
    piece('knob shine', 'cream', unite(circle(10.6, 2.6, 1.4), circle(86.6, 4.6, 1.4)));
    piece('loose end', 'sea', limb('60,82,3 78,82 94,76 98,66 90,64 87,74 95,88 90,99 72,102 54,96 38,100'));
    const ball = piece('ball', 'indigo', circle(47, 54, 33));
    const edge = grow(ball, 0.8);
    const wound = (x: number, y: number, first: number, count: number): Region =>
      unite(...range(count).map(strand => ring(x, y, first + strand * 5.8, 4.4)));
    piece('low strand', 'teal', soften(intersect(intersect(wound(92, 104, 53.8, 7), edge), circle(-14, 104, 64)), 1));
    piece('upper strand', 'sea', soften(subtract(intersect(wound(92, 84, 25.8, 11), edge), circle(-14, 104, 86)), 1));
    piece('front strand', 'aqua', soften(intersect(wound(-14, 104, 66.8, 4), grow(ball, 1.8)), 1.6));
  },
});
