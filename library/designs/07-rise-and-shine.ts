import { defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'Rise and Shine',
  block: [36, 27],
  background: 'spring-breeze',
  borders: [
    [0.5, 'yellow'],
    [2.5, 'bandanna'],
    [0.5, 'indigo'],
  ],
  swaps: { cream: 'sand', silver: 'white', blue: 'sea' },
  underBorders: [
    { motif: 'radiant-sun', at: [30, 8.4], width: 12.6 },
    { motif: 'cumulus-cloud', at: [20.6, 3.6], width: 7, swaps: { silver: 'mist' } },
    { motif: 'farm-fields', at: [18, 21], width: 36.6, swaps: { yellow: 'celery', gold: 'lime' } },
    { motif: 'red-barn', at: [23.6, 14], width: 14.5 },
    { motif: 'split-rail-fence', at: [7.6, 24.6], width: 25, swaps: { bark: 'mist', tan: 'white', brown: 'white' } },
  ],
  overBorders: [
    { motif: 'rooster', at: [7.6, 13.7], width: 17.6, turn: 8, flip: true },
    { motif: 'sunflower', at: [34, 22.6], width: 9, turn: -3 },
    { motif: 'sunflower', at: [28.4, 24.6], width: 6, flip: true, turn: -10 },
  ],
});
