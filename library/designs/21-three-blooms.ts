import { defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'Three Blooms',
  block: [14, 16],
  background: 'robin-egg',
  borders: [
    [0.5, 'white'],
    [1.5, 'lapis'],
  ],
  swaps: { scarlet: 'red', moss: 'green' },
  underBorders: [
    { motif: 'curved-stem', at: [9.6, 12.2], width: 5.8 },
    { motif: 'curved-stem', at: [4.4, 12.6], width: 5.4, flip: true },
    { motif: 'straight-stem', at: [7, 11.2], width: 7.2 },
  ],
  overBorders: [
    { motif: 'sunflower-head', at: [7.1, 4.2], width: 7 },
    { motif: 'daisy-head', at: [11, 9], width: 5 },
    { motif: 'sunflower-head', at: [3.1, 9.4], width: 5, swaps: { yellow: 'scarlet', orange: 'red', gold: 'scarlet' } },
  ],
});
