import { defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'Heron Lake',
  block: [30, 30],
  background: 'dawn',
  borders: [
    [0.5, 'gold'],
    [3, 'jewel'],
    [0.5, 'indigo'],
  ],
  swaps: { sand: 'tan', grey: 'mist' },
  underBorders: [
    { motif: 'circle', at: [23.2, 5.6], width: 6, fabric: 'orange' },
    { motif: 'distant-geese', at: [5, 3], width: 5.5, fabric: 'plum' },
    { motif: 'snowy-mountains', at: [15, 9.8], width: 30.5 },
    { motif: 'still-lake', at: [15, 24.2], width: 30.5 },
    { motif: 'ripples', at: [14.6, 20.8], width: 6, without: ['slate'] },
    { motif: 'grassy-point', at: [5.7, 21], width: 12 },
    { motif: 'fir', at: [6.4, 16.6], width: 5.2, flip: true, swaps: { moss: 'lime' } },
    { motif: 'grassy-bank', at: [21.3, 27.6], width: 18 },
    { motif: 'boulder', at: [21.6, 28.7], width: 8.5 },
    { motif: 'lily-pad', at: [13, 24.8], width: 3.6 },
    { motif: 'lily-pad', at: [11.8, 28], width: 4, flip: true },
    { motif: 'water-lily', at: [7.4, 26], width: 5.6, without: ['sea'], swaps: { magenta: 'coral' } },
  ],
  overBorders: [
    { motif: 'fir', at: [2.2, 13.9], width: 8.2, swaps: { moss: 'lime' } },
    { motif: 'great-blue-heron', at: [20.2, 18.2], width: 14.8 },
    { motif: 'cattails', at: [28.8, 25.4], width: 8.4 },
    { motif: 'cattails', at: [1.4, 27.2], width: 6, flip: true },
  ],
});
