import { arc, circle, defineMotif, grow, limb, move, unite } from '../../src/kit';

export default defineMotif({
  title: 'Rainbow',
  tags: ['arc', 'colors', 'sky', 'clouds', 'weather', 'spring', 'nursery', 'pride', 'hope'],
  sizeIn: 18,
  scenery: ['cloud shadow', 'cloud', 'billow shade'],
  draw(piece) {
    const stripes = [
      ['red', 'red'],
      ['orange', 'orange'],
      ['yellow', 'yellow'],
      ['green', 'lime'],
      ['blue', 'blue'],
      ['violet', 'purple'],
    ] as const;
    // Each stripe runs on under the next one in.
    stripes.forEach(([color, fabric], index) =>
      piece(`${color} stripe`, fabric, arc(50, 48, 41 - index * 3.8, 178, 362, 4.8)),
    );
    for (const [cloud, billow] of [
      [
        unite(circle(7, 48, 6.6), circle(17, 45, 8.4), circle(28, 48, 6.4), limb('2,53,8 35,53')),
        unite(circle(13, 54, 4.6), circle(21, 53, 5.6), circle(28, 55, 3.6)),
      ],
      [
        unite(circle(72, 49, 6), circle(82, 46, 7), circle(92, 44, 7.6), limb('66,53,7 99,52,9')),
        unite(circle(78, 54, 4), circle(86, 52.6, 5.6), circle(94, 54, 4.4)),
      ],
    ] as const) {
      piece('cloud shadow', 'mist', grow(cloud, 0.8));
      piece('cloud', 'white', move(cloud, -0.4, -2.4), cloud);
      piece('billow shade', 'silver', billow, cloud);
    }
  },
});
