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
  swaps: { sand: 'tan', yellow: 'gold', black: 'indigo', char: 'indigo', magenta: 'coral' },
  underBorders: [
    { motif: 'circle', at: [23.2, 5.2], width: 6.4, fabric: 'orange' },
    { motif: 'distant-geese', at: [5.6, 3], width: 5.8, fabric: 'plum' },
    { motif: 'snowy-mountains', at: [15, 9.8], width: 30.6, swaps: { pine: 'teal' } },
    { motif: 'still-lake', at: [15, 24.5], width: 30.6, swaps: { slate: 'sea' } },
    { motif: 'ripples', at: [12.8, 20.6], width: 5.6, swaps: { slate: 'sea' } },
    { motif: 'grassy-point', at: [5.7, 21], width: 12 },
    { motif: 'fir', at: [7.1, 16.6], width: 5.2, flip: true, swaps: { moss: 'lime' } },
    { motif: 'fir', at: [2.6, 13.9], width: 8.2, swaps: { moss: 'lime' } },
    { motif: 'grassy-bank', at: [21.3, 27.6], width: 18 },
    { motif: 'boulder', at: [21.9, 28.6], width: 9, swaps: { silver: 'slate', grey: 'steel', slate: 'plum' } },
    { motif: 'lily-pad', at: [13.6, 24.6], width: 3.6 },
    { motif: 'lily-pad', at: [12.4, 27.6], width: 4, flip: true },
    { motif: 'water-lily', at: [7.6, 25.9], width: 6, without: ['sea'] },
  ],
  overBorders: [
    { motif: 'great-blue-heron', at: [20.3, 18.2], width: 14.8 },
    { motif: 'cattails', at: [29.5, 27], width: 7.6, flip: true },
    { motif: 'cattails', at: [1.6, 27.6], width: 6 },
  ],
});
