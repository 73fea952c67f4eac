import { defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'Aurora Song',
  block: [26, 32],
  background: 'starry-night',
  borders: [
    [0.5, 'aqua'],
    [3, 'winter-night'],
  ],
  swaps: { cream: 'parch', wine: 'plum', tan: 'slate' },
  underBorders: [
    { motif: 'northern-lights', at: [13, 12.5], width: 40, without: ['indigo'] },
    { motif: 'full-moon', at: [20.5, 6], width: 6.5 },
    { motif: 'pine-tree-line', at: [13, 22.5], width: 26.5, fabric: 'deep-spruce' },
    { motif: 'snowdrifts', at: [13, 29], width: 26.5 },
    { motif: 'snowy-spruce', at: [21, 23.5], width: 6 },
  ],
  overBorders: [
    { motif: 'snowy-spruce', at: [24.4, 26], width: 8.6 },
    { motif: 'howling-wolf', at: [10.5, 21.6], width: 15.5 },
    { motif: 'snowy-spruce', at: [0.2, 29], width: 6 },
  ],
});
