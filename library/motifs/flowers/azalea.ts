import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  place,
  polygon,
  radial,
  spline,
  star,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

// Three five-lobed funnels with a freckled blaze and long upswept stamens, among small leaves.
export default defineMotif({
  title: 'Azalea',
  tags: ['rhododendron', 'pink', 'flower', 'shrub', 'spring', 'southern', 'garden', 'blossom'],
  sizeIn: 14,
  pack: '2027-04',
  draw(piece) {
    piece(
      'twig',
      'bark',
      unite(stroke('40,103,3.4 46,86,3 48,60,2.6'), stroke('46,86,2.4 60,78,2 68,62'), stroke('58,40,2 78,22')),
    );
    for (const [x, y, degrees, fabric] of [
      [45, 92, 176, 'forest'],
      [45, 91, 8, 'moss'],
      [72, 72, 42, 'forest'],
      [24, 42, -150, 'forest'],
      [70, 36, -8, 'forest'],
      [31, 24, -140, 'moss'],
    ] as const) {
      piece('leaf', fabric, place(spline('0,0! 14,-6 27,0! 14,6'), { x, y, turn: degrees }));
      piece('leaf vein', 'lime', place(polygon('0,-1 24,0 0,1'), { x, y, turn: degrees }));
    }
    piece('bud', 'coral', unite(leaf(76, 24, -64, 21, 8, 1), leaf(76, 24, -24, 18, 7, 1)));
    piece('bud cup', 'moss', spline('73,27 73,23 76,17! 78,22! 84,24! 78,27.6'));
    const lobe = spline('0,2! -8.6,-11 -7,-20 0,-25! 7,-20 8.6,-11');
    const stamens = unite(
      ...(
        [
          [13, -12],
          [18, -5],
          [18, 4],
        ] as const
      ).flatMap(([x, y]) => [stroke(`0,0,1.1 ${x * 0.62},${y * 0.5 + 2} ${x},${y}`), circle(x, y, 1.5)]),
    );
    for (const pose of [
      { x: 46, y: 26, turn: -16, scale: 0.95 },
      { x: 71, y: 57, turn: 22, scale: 0.98 },
      { x: 28, y: 61, turn: -8, scale: 1.08, flip: true },
    ]) {
      const posed = (shape: Region): Region => place(shape, pose);
      piece('petal edge', 'magenta', posed(radial(lobe, 5)));
      piece('petals', 'pink', posed(radial(spline('0,2! -6.6,-14 0,-23.4! 6,-14'), 5)));
      piece('blaze', 'coral', posed(unite(star(0, 0, 5, 15, 4.6), ellipse(0, -9, 3.6, 7))));
      piece('stamens', 'wine', posed(unite(circle(0, 0, 2.8), stamens)));
    }
  },
});
