import {
  circle,
  defineMotif,
  ellipse,
  intersect,
  limb,
  mix,
  move,
  place,
  range,
  spline,
  stroke,
  tufts,
  turn,
  unite,
} from '../../src/kit';

// An open cone hangs from a twig, each row of scales lapping the one below.
export default defineMotif({
  title: 'Pinecone',
  tags: ['pine cone', 'pine', 'evergreen', 'conifer', 'woodland', 'winter', 'autumn', 'christmas'],
  sizeIn: 12,
  pack: '2027-11',
  draw(lay) {
    // Drawn upright, and laid at a tilt.
    const piece: typeof lay = (name, fabric, shape, clipTo) => {
      lay(name, fabric, turn(clipTo ? intersect(shape, clipTo) : shape, -16));
      return shape;
    };
    for (const [x, y, degrees] of [
      [-12, 4, 180],
      [12, 4, 8],
    ] as const) {
      piece(
        'needles',
        'forest',
        unite(circle(x, y, 3), tufts(`${x},${y} ${x + 0.1},${y}`, 5, degrees - 40, degrees + 40, 34, 3.4)),
      );
      piece(
        'light needles',
        'moss',
        unite(circle(x, y, 2.4), tufts(`${x},${y} ${x + 0.1},${y}`, 2, degrees - 10, degrees + 10, 28, 2.8, 0, 4)),
      );
    }
    piece(
      'twig',
      'bark',
      unite(limb('-14,4,3.4 0,2,4.4 14,4,3.4'), stroke('0,2,4.4 0,20'), stroke('0,2,4 6,-5 15,-10,4.6')),
    );
    const coneScale = spline('-4,-12! 4,-12! 6.6,-1 4.6,3.6 0,7! -4.6,3.6 -6.6,-1');
    for (const [y, count, reach] of [
      [89, 1, 0],
      [82, 2, 6.6],
      [74, 3, 14],
      [64, 4, 20],
      [54, 5, 24],
      [43, 4, 21.6],
      [33, 3, 16],
      [24, 2, 7],
    ] as const) {
      const scales = range(count).map(index => {
        const x = count > 1 ? mix(-reach, reach, index / (count - 1)) : 0;
        return place(coneScale, { x, y: y - (x * x) / 100, turn: -x * 1.7 });
      });
      const row = unite(...scales, ellipse(0, y - 8, reach * 0.8 + 4, 6));
      piece('scale tips', 'tan', row);
      piece('scales', count % 2 ? 'bark' : 'brown', move(row, 0, -3.8));
    }
  },
});
