import { defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'Gone Fishing',
  block: [26, 24],
  background: 'spring-breeze',
  borders: [
    [0.5, 'gold'],
    [2.5, 'great-lakes'],
  ],
  swaps: {
    sky: 'mist',
    rust: 'red',
    wine: 'brown',
    blue: 'great-lakes',
    yellow: 'gold',
    green: 'moss',
    silver: 'mist',
  },
  underBorders: [
    { motif: 'circle', at: [20.6, 4.6], width: 5.4, fabric: 'yellow' },
    { motif: 'cumulus-cloud', at: [6.4, 3.4], width: 7.4 },
    { motif: 'oval', at: [20, 17], width: 24, fabric: 'sage' },
    { motif: 'riverbank', at: [13, 17.6], width: 26.6 },
  ],
  overBorders: [
    { motif: 'boy-fishing', at: [9.8, 15], width: 17 },
    { motif: 'cattails', at: [24.4, 20], width: 7, flip: true },
  ],
});
