import { around, defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'Tea for You',
  block: [13, 13],
  background: 'lavender-milk',
  borders: [
    [0.5, 'gold'],
    [1.5, 'purple'],
  ],
  overBorders: [
    ...around([6.5, 6.5], 16, { motif: 'circle', at: [6.5, 1.7], width: 2.3, fabric: 'robin-egg' }),
    { motif: 'circle', at: [6.5, 6.5], width: 10, fabric: 'sea-glass' },
    { motif: 'teacup', at: [6.7, 6.1], width: 8.6 },
  ],
});
