import {
  circle,
  defineMotif,
  grow,
  intersect,
  leaf,
  limb,
  move,
  petal,
  place,
  ring,
  soften,
  spline,
  stroke,
  subtract,
  unite,
  type Region,
} from '../../src/kit';

// A dome of coiled straw with a bee coming home. The gaps between the coils and the door show the dark piece beneath.
export default defineMotif({
  title: 'Bee Skep',
  tags: ['beehive', 'hive', 'bee', 'honey', 'straw', 'cottage garden', 'beekeeping'],
  sizeIn: 11,
  draw(piece) {
    const coils = [
      [23, 10],
      [33, 20],
      [44, 26],
      [55.4, 29.6],
      [67, 31.6],
      [78.6, 32.6],
    ] as const;
    const dome = unite(...coils.map(([y, reach]) => limb(`${-reach},${y},13.6 0,${y + reach * 0.13} ${reach},${y}`)));
    const skep = piece('skep', 'rust', unite(grow(dome, 0.8), ring(0, 12, 6.6, 3.4)));
    const grooves = coils
      .slice(0, -1)
      .map(([y, reach]) =>
        stroke(`${-reach - 1},${y + 5.4},0 0,${y + 5.8 + reach * 0.14},2.2 ${reach + 8},${y + 4},3.6`),
      );
    piece('straw', 'gold', soften(subtract(intersect(dome, move(dome, -7, -0.6)), ...grooves), 0.7), skep);
    piece('straw shine', 'white', unite(leaf(-22, 33, 10, 17, 2.6, 0.6), leaf(-28, 44, 11, 19, 2.8, 0.6)));
    piece('door', 'brown', spline('-12,89.6! -11,78 -3,72 5,78 6,90!'));
    const flying = (shape: Region): Region => place(shape, { x: 42, y: 19, turn: -24 });
    piece('wings', 'white', flying(unite(petal(-1, -2, -96, 17, 9.6), petal(-1, -2, -48, 17, 8.6))));
    const bee = piece(
      'bee',
      'brown',
      flying(
        unite(
          spline('-8,0 -4,-6 5,-6.6 12,-3 16,1! 11,4.6 4,7 -4,6'),
          circle(-10, 0, 4.6),
          limb('-11,-3,1.3 -13,-8 -16,-9'),
        ),
      ),
    );
    piece('bee stripe', 'yellow', flying(unite(stroke('-2.6,-8,4 -1,0 -2.6,8'), stroke('5,-8,3.8 6.6,0 5,8'))), bee);
    piece('board', 'brown', limb('-42,88,4.6 -22,91.6 0,92.4 22,91.6 42,88'));
  },
});
