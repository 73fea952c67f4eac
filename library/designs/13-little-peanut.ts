import { defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'Little Peanut',
  block: [15, 15],
  background: 'buttermilk',
  borders: [
    [0.5, 'pink'],
    [1.5, 'slate'],
  ],
  underBorders: [{ motif: 'oval', at: [7, 17.5], width: 20, fabric: 'celery' }],
  overBorders: [
    { motif: 'balloons', at: [11.9, 4.6], width: 6, turn: 8 },
    { motif: 'baby-elephant', at: [6.6, 8.8], width: 11 },
  ],
});
