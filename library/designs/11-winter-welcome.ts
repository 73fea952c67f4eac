import { defineQuilt } from '../src/designs/defineQuilt';

/** Only the outline: its inner layers would be a chore to cut at this size. */
const SNOWFLAKE = { motif: 'snowflake', fabric: 'white', without: ['white', 'sky', 'steel'] };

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
    { ...SNOWFLAKE, at: [11.4, 22.2], width: 3 },
    { ...SNOWFLAKE, at: [1.9, 6.5], width: 2.7 },
  ],
  overBorders: [
    { text: 'Welcome', alphabet: 'serif', at: [8, 3], width: 14.4, fabric: 'white' },
    { motif: 'pine-bough', at: [3, 19.2], width: 10, turn: -6, swaps: { rust: 'bark', forest: 'moss', moss: 'lime' } },
    { motif: 'cardinal', at: [8.2, 13.4], width: 12.4 },
    { motif: 'holly', at: [1.5, 28.8], width: 6.2, turn: 8 },
  ],
});
