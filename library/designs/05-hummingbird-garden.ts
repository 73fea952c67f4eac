import { defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'Hummingbird Garden',
  block: [22, 30],
  background: 'sea-mist',
  borders: [
    [0.5, 'purple'],
    [2.5, 'sweet-clover'],
  ],
  swaps: { bark: 'wine', char: 'black', sage: 'moss', fern: 'green', pine: 'forest' },
  underBorders: [
    { motif: 'circle', at: [14, 8.6], width: 13.6, fabric: 'butter-pat' },
    { motif: 'oval', at: [8, 35], width: 42, fabric: 'ocean-trench' },
    { motif: 'hollyhock', at: [3.8, 15.6], width: 12.4, swaps: { forest: 'green' } },
  ],
  overBorders: [
    { motif: 'hummingbird', at: [15.8, 9], width: 16 },
    { motif: 'bearded-iris', at: [9.8, 22.3], width: 11, swaps: { forest: 'green', indigo: 'purple' } },
    { motif: 'poppy', at: [18.8, 24.2], width: 10.6, flip: true, swaps: { forest: 'moss' } },
    { motif: 'black-eyed-susan', at: [2.4, 25.4], width: 8, flip: true },
    { motif: 'daisy', at: [14, 26.6], width: 6 },
    { motif: 'monarch-butterfly', at: [1.8, 1], width: 7, turn: 20 },
  ],
});
