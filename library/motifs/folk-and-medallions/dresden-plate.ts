import { circle, defineMotif, polar, polygon, stretch, turn, unite } from '../../src/kit';

export default defineMotif({
  title: 'Dresden Plate',
  tags: [
    'dresden',
    'sunflower',
    'aster',
    'scrappy',
    '1930s',
    'feedsack',
    'traditional',
    'medallion',
    'block',
    'rainbow',
  ],
  sizeIn: 14,
  draw(piece) {
    const scraps = ['red', 'pink', 'copper', 'yellow', 'green', 'aqua', 'navy', 'mist', 'purple', 'lime'] as const;
    // Twenty pointed blades of 18°. Each runs on under the next, and the first under both of its neighbors.
    const blade = polygon([
      polar(0, 0, 10, -9),
      polar(0, 0, 43.6, -9),
      [50, 0],
      polar(0, 0, 43.6, 9),
      polar(0, 0, 10, 9),
    ]);
    const underlap = turn(polygon('10,-.2 43.6,-.2 43,1 10,1'), 9);
    [...scraps, ...scraps].forEach((fabric, index) => {
      const tucked = [...(index < 19 ? [underlap] : []), ...(index === 0 ? [stretch(underlap, 1, -1)] : [])];
      piece('blade', fabric, turn(unite(blade, ...tucked), index * 18 - 90));
    });
    piece('center circle', 'gold', circle(0, 0, 13.6));
  },
});
