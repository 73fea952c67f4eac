import { defineQuilt } from '../src/designs/defineQuilt';

const FROST = { blue: 'snow-flurry', sky: 'snow-flurry', steel: 'prussian-blue' };

export default defineQuilt({
  name: 'Winter Welcome',
  block: [16, 30],
  background: 'prussian-blue',
  borders: [
    [0.5, 'white'],
    [2, 'winterberry'],
  ],
  swaps: { char: 'black', sand: 'tan', pine: 'forest', rust: 'orange' },
  underBorders: [
    { motif: 'circle', at: [8, 13], width: 14, fabric: 'snow-flurry' },
    { motif: 'snowdrifts', at: [8, 28], width: 16.6, flip: true, without: ['tan'] },
    { motif: 'snowflake', at: [11.4, 22.2], width: 3, swaps: FROST },
    { motif: 'snowflake', at: [1.9, 6.5], width: 2.7, swaps: FROST },
  ],
  overBorders: [
    { text: 'Welcome', alphabet: 'serif', at: [8, 3], width: 14.4, fabric: 'white' },
    { motif: 'pine-bough', at: [3, 19.2], width: 10, turn: -6, swaps: { rust: 'bark', forest: 'moss', moss: 'lime' } },
    { motif: 'cardinal', at: [8.2, 13.4], width: 12.4 },
    { motif: 'holly', at: [1.5, 28.8], width: 6.2, turn: 8 },
  ],
});
