import { defineMotif, leaf, mirror, rectangle, spline, stroke, turn, unite, weld, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Maple Leaf',
  tags: ['sugar maple', 'fall', 'autumn', 'foliage', 'canada', 'october', 'red', 'orange'],
  sizeIn: 10,
  draw(piece) {
    const posed = (shape: Region): Region => turn(shape, 16);
    const blade = mirror(
      spline(
        '-0.1,-62! 4,-52 8,-46.6 16,-49! 13,-38 11,-27 15,-25 24,-33 28,-40! 31,-34 46,-37! 41,-27 40,-21 47,-17! 36,-12 28,-6 30,-2 37,3! 26,4 23,9! 11,5 -0.1,2!',
      ),
    );
    piece('leaf', 'scarlet', posed(blade));
    piece('shaded half', 'red', posed(rectangle(0, -70, 60, 90)), posed(blade));
    const lobes = [
      [-90, 56],
      [-39, 52],
      [-141, 52],
      [3, 31],
      [177, 31],
    ] as const;
    piece(
      'leaf glow',
      'orange',
      posed(weld(unite(...lobes.map(([degrees, length]) => leaf(0, -1, degrees, length * 0.88, length * 0.3))), 2)),
      posed(blade),
    );
    piece(
      'leaf heart',
      'gold',
      posed(weld(unite(...lobes.map(([degrees, length]) => leaf(0, -1, degrees, length * 0.52, length * 0.2))), 1.4)),
      posed(blade),
    );
    const veins = lobes.map(([degrees, length]) => {
      const forks = length > 40 ? ['27,0,1.5 36,4,1.2 44,10,0', '27,0,1.5 36,-4,1.2 44,-10,0'] : [];
      return turn(unite(stroke(`0,0,2.2 ${length * 0.6},0,1.5 ${length},0,0`), ...forks.map(stroke)), degrees);
    });
    piece('stem and veins', 'wine', posed(weld(unite(...veins, stroke('0,-1,2.6 0.6,15,2.2 6,31,3.4')), 0.5)));
  },
});
