import { defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'Winter Welcome',
  block: [16, 30],
  background: 'prussian-blue',
  borders: [
    [0.5, 'white'],
    [2, 'winterberry'],
  ],
  swaps: { char: 'black', sand: 'tan' },
  underBorders: [
    { motif: 'circle', at: [8, 14.6], width: 13.6, fabric: 'snow-flurry' },
    { motif: 'snowdrifts', at: [8, 27], width: 16.5 },
  ],
  overBorders: [
    { text: 'Welcome', alphabet: 'serif', at: [8, 3.6], width: 14.4, fabric: 'white' },
    { motif: 'pine-bough', at: [4, 21.5], width: 11 },
    { motif: 'cardinal', at: [8.4, 14.6], width: 11.5 },
    { motif: 'snowflake', at: [15.2, 8], width: 3.6, swaps: { blue: 'white' } },
    { motif: 'holly', at: [14.6, 29.2], width: 6.6, turn: -35 },
  ],
});
