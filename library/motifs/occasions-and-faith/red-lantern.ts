import {
  defineMotif,
  mirror,
  rectangle,
  rim,
  ring,
  scallops,
  spline,
  star,
  stretch,
  stroke,
  subtract,
  turn,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Red Lantern',
  tags: ['chinese lantern', 'lunar new year', 'chinese new year', 'paper lantern', 'festival', 'tassel', 'luck'],
  sizeIn: 14,
  draw(piece) {
    const sway = (shape: Region): Region => turn(shape, 5);
    piece(
      'cord and tassel',
      'red',
      sway(
        unite(
          ring(0, 2, 3.6, 1.8),
          stroke('0,5,1.8 0,16'),
          stroke('0,66,1.8 0,84'),
          subtract(star(0, 77, 4, 5.6, 4), star(0, 77, 4, 2.2, 1.6)),
          spline('-2.6,84! 2.6,84! 6,95 13,105! 7.6,104! 7,108! 3,105! 0,108! -3.4,96'),
        ),
      ),
    );
    const globe = spline('0,17 22,20.6 35,33 36,46 24,61 0,66 -24,61 -36,46 -35,33 -22,20.6');
    const silk = piece('silk', 'red', sway(globe));
    piece('silk shade', 'wine', rim(silk, -7, -5));
    piece('glow', 'scarlet', sway(stretch(globe, 0.66, 0.9, -6, 40)));
    piece('candlelight', 'orange', sway(stretch(globe, 0.22, 0.9, 0, 41)));
    const ribs = mirror(
      unite(stroke('3,18,1.3 8,41,1.7 3,65,1.3'), stroke('9,18,1.3 20.6,28 24,41,1.7 20,55 9,65,1.3')),
    );
    piece(
      'ribs and collars',
      'gold',
      sway(
        unite(
          ribs,
          spline('-13,13! 0,11.6 13,13! 14,20! 0,22 -14,20!'),
          spline('-14,62! 0,63.6 14,62! 13,68! 0,70 -13,68!'),
          scallops('-11,20.4 0,22 11,20.4', 5, 2.9),
        ),
      ),
    );
    piece('tassel cap', 'gold', sway(rectangle(-3.8, 83, 7.6, 5, 1.6)));
    piece('tassel shade', 'wine', sway(stroke('0,88,1.6 1.6,97,2.4 6,106,0')));
  },
});
