import {
  defineMotif,
  grow,
  leaf,
  mirror,
  polygon,
  radial,
  star,
  stroke,
  turn,
  unite,
  type Region,
} from '../../src/kit';

// Six fern-like arms around a star, cut like folded paper.
export default defineMotif({
  title: 'Snowflake',
  tags: ['winter', 'snow', 'ice', 'crystal', 'frost', 'christmas', 'xmas', 'blue'],
  sizeIn: 10,
  draw(piece) {
    const sixfold = (half: Region): Region => radial(mirror(half), 6);
    const arms = unite(
      sixfold(
        unite(
          stroke('0,0,2.4 0,-42,2.2'),
          polygon('-.1,-50 3,-44 -.1,-39'),
          leaf(0, -33, -36, 10, 2.8),
          leaf(0, -23, -34, 14, 3.2),
        ),
      ),
      turn(sixfold(polygon('-.1,-23 2.4,-17 -.1,-6')), 30),
      star(0, 0, 6, 19, 11),
    );
    piece('snowflake', 'blue', grow(arms, 1.9));
    piece('frost', 'white', arms);
    piece('star', 'sky', star(0, 0, 6, 13.6, 7.6));
    piece('center', 'steel', turn(star(0, 0, 6, 6.4, 3), 30));
  },
});
