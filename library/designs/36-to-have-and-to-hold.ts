import { around, defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'To Have and to Hold',
  block: [26, 26],
  background: 'ivory',
  borders: [
    [0.5, 'gold'],
    [2.5, 'eucalyptus'],
  ],
  swaps: { rust: 'red' },
  overBorders: [
    { motif: 'circle', at: [13, 13], width: 17, fabric: 'sea-glass' },
    ...around([13, 13], 6, { motif: 'leaf-spray', at: [13, 3.4], width: 5.4, turn: 52 }, 30),
    ...around([13, 13], 6, { motif: 'rose-head', at: [13, 3.6], width: 5 }),
    { motif: 'wedding-rings', at: [13, 11.4], width: 9.4 },
    { text: 'Always', alphabet: 'script', at: [13, 17.6], width: 9.4, fabric: 'wine' },
  ],
});
