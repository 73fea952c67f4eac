import { defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'Sew Happy',
  block: [28, 22],
  background: 'robin-egg',
  borders: [
    [0.5, 'white'],
    [2.5, 'raspberry-sorbet'],
  ],
  swaps: { yellow: 'gold', sea: 'slate', rust: 'red', steel: 'char', silver: 'white' },
  underBorders: [{ motif: 'square', at: [14, 31.4], width: 29, fabric: 'lilac' }],
  overBorders: [
    { text: 'Sew Happy', alphabet: 'script', at: [14, 3.2], width: 19, fabric: 'wine' },
    { motif: 'vintage-sewing-machine', at: [14, 13.2], width: 17 },
    { motif: 'pincushion', at: [25, 18.6], width: 6.4 },
    { motif: 'sewing-scissors', at: [3.2, 18.4], width: 7.6, turn: -20 },
  ],
});
