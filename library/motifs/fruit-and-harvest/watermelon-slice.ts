import {
  arc,
  circle,
  defineMotif,
  leaf,
  place,
  polar,
  radial,
  range,
  scallops,
  spline,
  subtract,
  turn,
  unite,
  wedge,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Watermelon Slice',
  tags: ['melon', 'fruit', 'picnic', 'summer', 'seeds', 'july', 'kitchen', 'red'],
  sizeIn: 10,
  draw(piece) {
    const tipped = (shape: Region): Region => turn(shape, -16);
    const bite = unite(scallops('13,0 22,6 31,0', 4, 5.6), circle(22, 0, 7));
    const slice = (radius: number): Region => tipped(subtract(wedge(0, 0, radius, 0, 180), bite));
    const layer = (radius: number, depth: number): Region => subtract(slice(radius), circle(0, 0, radius - depth));
    const rind = piece('rind', 'forest', layer(52, 7));
    piece(
      'rind stripe',
      'moss',
      tipped(
        unite(
          arc(0, 0, 47, 0, 180, 2),
          ...range(9).map(index => leaf(...polar(0, 0, 46, 7 + index * 20), 50 + index * 20, 13, 6)),
        ),
      ),
      rind,
    );
    piece('inner rind', 'lime', layer(47.4, 5));
    piece('pith', 'white', layer(44.6, 5));
    piece('pale flesh', 'coral', slice(41.6));
    piece('flesh', 'scarlet', tipped(unite(circle(0, 0, 34), radial(circle(32.4, 0, 5), 24))), slice(41));

    for (const [radius, bearings] of [
      [32, [36, 57, 79, 101, 123, 144, 165]],
      [21, [62, 92, 122, 152]],
    ] as const)
      for (const degrees of bearings)
        piece(
          'seed',
          'black',
          tipped(
            place(spline('-6.4,0! -2,-1.9 .6,0 -2,1.9'), {
              x: polar(0, 0, radius, degrees)[0],
              y: polar(0, 0, radius, degrees)[1],
              turn: degrees,
            }),
          ),
        );
  },
});
