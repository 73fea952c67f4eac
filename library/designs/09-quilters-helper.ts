import { defineQuilt } from '../src/designs/defineQuilt';

const PATCHES = ['turquoise', 'cream', 'coral', 'blue', 'yellow'];
const SCRAPS = {
  copper: 'blue',
  navy: 'blue',
  purple: 'orange',
  green: 'coral',
  fern: 'coral',
  lime: 'turquoise',
  sky: 'cream',
};

/** Three rows of squares on point: the quilt that the cat has taken over. */
const patchwork = [0, 1, 2].flatMap(row =>
  Array.from({ length: 7 }, (_, column) => ({
    motif: 'square',
    at: [4 * column + 2 * (row % 2), 16 + 2 * row] as const,
    width: 2.95,
    turn: 45,
    fabric: PATCHES[(column + 2 * row) % PATCHES.length],
  })),
);

export default defineQuilt({
  name: 'The Quilter’s Helper',
  block: [24, 20],
  background: 'sea-glass',
  borders: [
    [0.5, 'coral'],
    [2.5, 'tile-courtyard'],
  ],
  swaps: { parch: 'cream', sand: 'tan', bark: 'brown', scarlet: 'coral', gold: 'yellow', aqua: 'turquoise' },
  underBorders: [
    { motif: 'dresden-plate', at: [20, 4.4], width: 6.6, swaps: SCRAPS },
    { motif: 'square', at: [12, 24.6], width: 24.5, fabric: 'lapis' },
    { motif: 'vintage-sewing-machine', at: [8.6, 7.6], width: 15.5 },
    ...patchwork,
  ],
  overBorders: [
    { motif: 'sleeping-cat', at: [17.6, 15.6], width: 15.6 },
    { motif: 'spool-and-needle', at: [1.6, 18.6], width: 6.4, turn: -10 },
  ],
});
