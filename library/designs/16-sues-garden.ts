import { defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'Sue’s Garden',
  block: [14, 14],
  background: 'ivory',
  borders: [
    [0.5, 'gold'],
    [1.5, 'dusty-rose'],
  ],
  underBorders: [
    { motif: 'circle', at: [7, 6.8], width: 12, fabric: 'sea-glass' },
    { motif: 'oval', at: [7, 17.6], width: 19, fabric: 'moss' },
  ],
  overBorders: [
    { motif: 'simple-tulip', at: [12, 10.6], width: 3.4, swaps: { red: 'magenta', green: 'forest' }, turn: 8 },
    { motif: 'sunbonnet-sue', at: [6.2, 7.2], width: 9.4 },
  ],
});
