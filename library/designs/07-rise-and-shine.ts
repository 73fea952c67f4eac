import { defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'Rise and Shine',
  block: [36, 27],
  background: 'spring-breeze',
  borders: [
    [0.5, 'yellow'],
    [3, 'bandanna'],
  ],
  swaps: { cream: 'sand', silver: 'white', blue: 'sea' },
  underBorders: [
    { motif: 'radiant-sun', at: [18.5, 8], width: 13 },
    { motif: 'cumulus-cloud', at: [31, 3.2], width: 7.5, swaps: { silver: 'mist' } },
    { motif: 'farm-fields', at: [18, 19], width: 36.5, flip: true },
    { motif: 'red-barn', at: [27.5, 12], width: 15 },
    { motif: 'split-rail-fence', at: [10.5, 24], width: 22, swaps: { bark: 'mist', tan: 'white', brown: 'white' } },
  ],
  overBorders: [
    { motif: 'rooster', at: [6, 12.4], width: 16, flip: true },
    { motif: 'sunflower', at: [34.6, 22.8], width: 9, turn: -5 },
    { motif: 'sunflower', at: [29, 25], width: 6.4, flip: true, turn: -10 },
  ],
});
