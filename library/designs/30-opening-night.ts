import { defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'Opening Night',
  block: [24, 28],
  background: 'concord',
  borders: [
    [0.5, 'pink'],
    [2.5, 'dahlia'],
  ],
  swaps: { magenta: 'dahlia' },
  underBorders: [
    { motif: 'circle', at: [12, 12.4], width: 20, fabric: 'turquoise' },
    { motif: 'oval', at: [12, 33], width: 28, fabric: 'amethyst' },
  ],
  overBorders: [
    { motif: 'ballerina', at: [12, 14.6], width: 21 },
    { motif: 'floral-corner', at: [2.6, 2.6], width: 8.6 },
    { motif: 'floral-corner', at: [21.4, 25.4], width: 8.6, turn: 180 },
  ],
});
