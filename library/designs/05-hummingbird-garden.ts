import { defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'Hummingbird Garden',
  block: [20, 32],
  background: 'buttermilk-sky',
  borders: [
    [0.5, 'lime'],
    [2.5, 'purple-emperor'],
  ],
  underBorders: [
    { motif: 'circle', at: [12.5, 8.5], width: 13, fabric: 'sea-glass' },
    { motif: 'fern-frond', at: [16, 20], width: 10, fabric: 'celery' },
    { motif: 'hollyhock', at: [4, 16], width: 15 },
    { motif: 'bearded-iris', at: [15, 23], width: 12 },
    { motif: 'coneflower', at: [5.5, 27], width: 10 },
    { motif: 'grassy-bank', at: [10, 29.4], width: 20.5 },
  ],
  overBorders: [
    { motif: 'hummingbird', at: [13.5, 8], width: 13 },
    { motif: 'black-eyed-susan', at: [18.5, 29.5], width: 7.5 },
    { motif: 'monarch-butterfly', at: [0.8, 2], width: 7, turn: 20 },
  ],
});
