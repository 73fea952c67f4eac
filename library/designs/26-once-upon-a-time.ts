import { defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'Once Upon a Time',
  block: [26, 30],
  background: 'lavender-evening',
  borders: [
    [0.5, 'gold'],
    [3, 'iris-garden'],
  ],
  swaps: {
    navy: 'indigo',
    rust: 'scarlet',
    fern: 'moss',
    blue: 'iris-garden',
    grey: 'mist',
    red: 'scarlet',
    yellow: 'gold',
    aqua: 'mist',
    lime: 'moss',
  },
  underBorders: [
    { motif: 'rainbow', at: [13, 6.6], width: 24 },
    { motif: 'oval', at: [20, 24], width: 26, fabric: 'sage' },
    { motif: 'castle', at: [18.6, 12.4], width: 11 },
    { motif: 'oval', at: [7, 33.6], width: 34, fabric: 'moss' },
  ],
  overBorders: [
    { motif: 'unicorn', at: [9.4, 20.6], width: 15, flip: true },
    { motif: 'five-petal-bloom', at: [23.4, 27.6], width: 4.6 },
    { motif: 'five-petal-bloom', at: [19.2, 29], width: 3, turn: 30 },
  ],
});
