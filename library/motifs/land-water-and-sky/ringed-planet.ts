import {
  circle,
  defineMotif,
  ellipse,
  grow,
  intersect,
  rectangle,
  star,
  stroke,
  subtract,
  turn,
  unite,
  type Region,
} from '../../src/kit';

// A banded planet inside its tilted rings.
export default defineMotif({
  title: 'Ringed Planet',
  tags: ['saturn', 'space', 'solar system', 'astronomy', 'night sky', 'rings', 'galaxy'],
  sizeIn: 14,
  draw(piece) {
    const tilted = (shape: Region): Region => turn(shape, -20);
    const globe = circle(0, 0, 28);
    const behind = intersect(grow(globe, -1.4), rectangle(-30, -30, 60, 30));
    piece('rings', 'purple', tilted(subtract(ellipse(0, 0, 58, 18), ellipse(0, -0.6, 36, 9))));
    piece('bright ring', 'aqua', tilted(subtract(ellipse(0, -0.2, 51, 15.2), ellipse(0, -0.4, 43, 11.8), behind)));
    const seen = tilted(
      subtract(globe, subtract(intersect(ellipse(0, 0, 58, 18), rectangle(-60, 0, 120, 30)), ellipse(0, -0.6, 36, 9))),
    );
    piece('planet shadow', 'rust', seen);
    const lit = intersect(seen, circle(-4, -3, 28));
    piece('planet', 'yellow', lit);
    piece(
      'cloud band',
      'orange',
      tilted(unite(stroke('-22,-21,3 -2,-17,4.6 22,-20,3'), stroke('-29,-10,4 -12,-5.6,6 6,-5,4.4 28,-10,6'))),
      lit,
    );
    piece('star', 'yellow', unite(star(-38, -24, 4, 8, 2.8), star(40, 24, 4, 6.4, 2.4)));
  },
});
