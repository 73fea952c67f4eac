import { defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'Blast Off',
  block: [14, 18],
  background: 'starry-night',
  borders: [
    [0.5, 'orange'],
    [1.5, 'blue'],
  ],
  swaps: { rust: 'scarlet' },
  underBorders: [{ motif: 'planet-earth', at: [12, 16.6], width: 9 }],
  overBorders: [
    { motif: 'ringed-planet', at: [3.9, 3.2], width: 7 },
    { motif: 'five-point-star', at: [12.2, 9.4], width: 1.6, fabric: 'yellow', turn: 15 },
    { motif: 'five-point-star', at: [1.8, 8], width: 1.4, fabric: 'yellow' },
    { motif: 'five-point-star', at: [9.4, 1.6], width: 1.2, fabric: 'yellow', turn: -10 },
    { motif: 'rocket', at: [6.8, 9.6], width: 9.4, swaps: { navy: 'scarlet', indigo: 'red' } },
  ],
});
