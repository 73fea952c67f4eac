import {
  circle,
  defineMotif,
  ellipse,
  grow,
  intersect,
  move,
  petal,
  polar,
  radial,
  spline,
  star,
  subtract,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Sand Dollar',
  tags: ['beach', 'shell', 'seashell', 'beachcombing', 'seaside', 'coastal', 'summer', 'cream'],
  sizeIn: 8,
  draw(piece) {
    const slots = unite(
      ...[-90, -18, 54, 126, 198].map(degrees => ellipse(...polar(0, 0, 38.6, degrees), 5, 1.7, degrees)),
      ellipse(0, 25, 2, 7.4),
    );
    const disc = spline('0,-47 26,-40 44,-19 48,8 39,33 19,46 0,47 -19,46 -39,33 -48,8 -44,-19 -26,-40');
    piece('shell edge', 'tan', subtract(grow(move(disc, 0.8, 1), 2), slots));
    piece('shell', 'sand', subtract(disc, slots));
    piece('shell light', 'cream', subtract(intersect(disc, circle(-6, -7, 47)), slots));
    const flower = unite(radial(petal(0, 0, -90, 31, 13), 5), circle(0, 0, 5));
    piece('flower lining', 'white', grow(flower, -1));
    piece('flower', 'tan', subtract(flower, radial(petal(0, -9, -90, 18.6, 6.6), 5)));
    piece('center star', 'bark', star(0, 0, 5, 5.6, 2.8));
  },
});
