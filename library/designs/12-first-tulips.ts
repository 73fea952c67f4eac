import { defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'First Tulips',
  block: [9, 9],
  background: 'buttermilk',
  borders: [
    [0.5, 'saffron'],
    [1, 'lagoon'],
  ],
  underBorders: [
    { motif: 'simple-tulip', at: [2.5, 6.3], width: 4.4, turn: -14, swaps: { red: 'saffron', green: 'lime' } },
    {
      motif: 'simple-tulip',
      at: [6.5, 6.3],
      width: 4.4,
      turn: 14,
      flip: true,
      swaps: { red: 'azalea', green: 'lime' },
    },
    { motif: 'simple-tulip', at: [4.5, 5], width: 5.8 },
  ],
  overBorders: [
    { motif: 'ladybug', at: [8.4, 1], width: 2.75, turn: -40, swaps: { scarlet: 'red', white: 'buttermilk' } },
  ],
});
