import {
  along,
  band,
  circle,
  defineMotif,
  grow,
  intersect,
  leaf,
  mirror,
  polar,
  polygon,
  radial,
  stroke,
  subtract,
  turn,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Star of David',
  tags: ['jewish', 'magen david', 'judaism', 'hanukkah', 'passover', 'bar mitzvah', 'bat mitzvah', 'faith'],
  sizeIn: 14,
  draw(piece) {
    const bough = '-1,54,2 20,49 41,31 50,6 47,-16,1.6';
    const leaves = along('10,52.4 20,49 41,31 50,6 49,-8', 6).flatMap(({ x, y, degrees }) => [
      leaf(...polar(x, y, 1, degrees + 36), degrees + 30, 17, 5.2),
      leaf(...polar(x, y, 1, degrees - 42), degrees - 42, 13, 4.4),
    ]);
    piece('olive branches', 'moss', mirror(unite(stroke(bough), ...leaves, leaf(47.3, -15, -108, 14, 5.2))));
    const outline = polygon([polar(0, 0, 39, -90), polar(0, 0, 39, 30), polar(0, 0, 39, 150)]);
    const points = radial(outline, 2);
    piece('gold edge', 'gold', grow(points, 3.8));
    piece('star', 'indigo', grow(points, 1.8));
    const triangle = band(outline, 4.6);
    const inverted = turn(triangle, 180);
    const crossings = radial(circle(19.8, 0, 8), 3);
    piece('upright triangle', 'white', subtract(triangle, intersect(grow(inverted, 1), crossings)));
    piece('inverted triangle', 'sky', subtract(inverted, intersect(grow(triangle, 1), turn(crossings, 60))));
    piece('rosette', 'gold', unite(circle(0, 0, 2.4), radial(leaf(0, 0, -90, 12, 4.6), 6)));
  },
});
