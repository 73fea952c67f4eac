import { defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'Fresh Picked',
  block: [20, 26],
  background: 'buttermilk',
  borders: [
    [0.5, 'red'],
    [2.5, 'delft-tile'],
  ],
  underBorders: [
    { motif: 'circle', at: [10, 10.6], width: 17, fabric: 'powder-blue' },
    { motif: 'square', at: [10, 31.4], width: 21, fabric: 'tan' },
  ],
  overBorders: [
    { motif: 'mason-jar-bouquet', at: [10, 12.8], width: 15 },
    { motif: 'ladybug', at: [16.8, 23.2], width: 3, turn: -30 },
  ],
});
