import { defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'Whale Hello',
  block: [14, 14],
  background: 'buttermilk',
  borders: [
    [0.5, 'coral'],
    [1.5, 'aqua'],
  ],
  underBorders: [
    { motif: 'circle', at: [10.6, 3.6], width: 4.6, fabric: 'yellow' },
    { motif: 'little-whale', at: [6.8, 6.6], width: 10.6 },
    { motif: 'wave-border', at: [9, 12.3], width: 22 },
  ],
  overBorders: [],
});
