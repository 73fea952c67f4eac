import { around, defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'Peace Wreath',
  block: [16, 16],
  background: 'cerulean',
  borders: [
    [0.5, 'white'],
    [1.5, 'sage'],
  ],
  overBorders: [
    ...around([8, 8], 8, { motif: 'simple-leaf', at: [8, 1.7], width: 3, turn: 50 }),
    { motif: 'dove', at: [8, 8], width: 8.6 },
  ],
});
