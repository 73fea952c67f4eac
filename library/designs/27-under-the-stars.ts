import { defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'Under the Stars',
  block: [28, 24],
  background: 'starry-night',
  borders: [
    [0.5, 'orange'],
    [2.5, 'pine-straw'],
  ],
  swaps: { bark: 'pine-straw', red: 'rust', green: 'moss', parch: 'white', lime: 'sage' },
  underBorders: [
    { motif: 'crescent-moon', at: [23, 3.8], width: 4.4 },
    { motif: 'five-point-star', at: [4, 2.6], width: 1.5, fabric: 'yellow' },
    { motif: 'five-point-star', at: [10.4, 3.6], width: 1.1, fabric: 'yellow', turn: 20 },
    { motif: 'five-point-star', at: [16, 1.9], width: 1.3, fabric: 'yellow', turn: -12 },
    { motif: 'snowy-mountains', at: [14, 11.6], width: 28.6 },
    { motif: 'oval', at: [13, 30], width: 44, fabric: 'moss' },
  ],
  overBorders: [
    { motif: 'tent', at: [9.4, 17.6], width: 15 },
    { motif: 'campfire', at: [20.6, 19.6], width: 6 },
    { motif: 'little-pine', at: [26.6, 15.4], width: 7.6 },
  ],
});
