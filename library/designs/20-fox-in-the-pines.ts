import { defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'Fox in the Pines',
  block: [16, 14],
  background: 'powder-blue',
  borders: [
    [0.5, 'white'],
    [1.5, 'forest'],
  ],
  swaps: { pine: 'forest', parch: 'honeydew' },
  underBorders: [
    { motif: 'oval', at: [14, 13], width: 18, fabric: 'sage' },
    { motif: 'little-pine', at: [13.2, 5.2], width: 5.4 },
    { motif: 'little-pine', at: [3, 5], width: 6.6 },
    { motif: 'oval', at: [5, 16.4], width: 24, fabric: 'honeydew' },
  ],
  overBorders: [{ motif: 'little-fox', at: [8.2, 8.4], width: 9.6 }],
});
