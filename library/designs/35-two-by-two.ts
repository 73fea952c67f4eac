import { defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'Two by Two',
  block: [28, 30],
  background: 'summer-clouds',
  borders: [
    [0.5, 'yellow'],
    [3, 'navy'],
  ],
  swaps: { silver: 'white', indigo: 'navy' },
  underBorders: [{ motif: 'ocean-swells', at: [14, 27.4], width: 28.6 }],
  overBorders: [
    { motif: 'noahs-ark', at: [14, 17], width: 23, dropScenery: true },
    { motif: 'pennant-garland', at: [7, 1.6], width: 14 },
    { motif: 'pennant-garland', at: [21, 1.6], width: 14, flip: true },
  ],
});
