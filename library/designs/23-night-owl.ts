import { defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'Night Owl',
  block: [14, 16],
  background: 'evening-star',
  borders: [
    [0.5, 'gold'],
    [1.5, 'indigo'],
  ],
  swaps: { black: 'indigo' },
  underBorders: [
    { motif: 'circle', at: [7.4, 6.6], width: 11.4, fabric: 'butter-pat' },
    { motif: 'leafy-branch', at: [6.8, 12.2], width: 14.2 },
  ],
  overBorders: [{ motif: 'baby-owl', at: [6.4, 7.6], width: 7.8 }],
});
