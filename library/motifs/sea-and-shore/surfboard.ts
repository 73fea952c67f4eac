import {
  circle,
  defineMotif,
  grow,
  mirror,
  move,
  petal,
  place,
  polygon,
  radial,
  rectangle,
  soften,
  spline,
  star,
  unite,
  type Region,
} from '../../src/kit';

// A striped board with a hibiscus leans out of a curling wave.
export default defineMotif({
  title: 'Surfboard',
  tags: ['surf', 'surfing', 'beach', 'summer', 'hawaii', 'wave', 'longboard', 'ocean'],
  sizeIn: 16,
  pack: '2027-06',
  scenery: ['wave', 'wave foam'],
  draw(piece) {
    piece(
      'wave',
      'sea',
      spline('2,95! 6,82 10,67 20,60 30,65! 23,70 22,78 32,86 52,85 60,84 66,79! 69,88 80,95! 42,99'),
    );
    piece('wave foam', 'white', spline('9,84! 12,68 20,62.4 26,64.6! 21,68 18,67.6! 17,72 14,73! 13,79'));
    const leaning = (shape: Region): Region => place(shape, { x: 54, y: 45, turn: 20 });
    const outline = mirror(spline('-.1,-52! 9,-38 14,-12 13,20 6,48! -.1,45!'));
    piece('rail', 'rust', leaning(unite(grow(outline, 0.8), move(outline, 2.6, 0.8))));
    const deck = piece('deck', 'yellow', leaning(outline));
    piece('wide stripe', 'scarlet', leaning(rectangle(-4.6, -54, 9.2, 106)), deck);
    piece('stringer', 'white', leaning(rectangle(-1.2, -54, 2.4, 106)), deck);
    piece('chevron', 'sea', leaning(polygon('-16,26 0,16 16,26 16,33 0,23 -16,33')), deck);
    piece('hibiscus', 'sea', leaning(move(unite(circle(0, 0, 4), radial(petal(0, 0, -90, 11.4, 8.6), 5)), 0, -12)));
    piece('hibiscus center', 'white', leaning(soften(star(0, -12, 5, 6.6, 2.6), 0.6)));
  },
});
