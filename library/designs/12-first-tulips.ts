import { defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'First Tulips',
  block: [9, 9],
  background: 'sea-mist',
  borders: [
    [0.5, 'butter-pat'],
    [1, 'lapis'],
  ],
  underBorders: [
    { motif: 'circle', at: [4.3, 3.9], width: 5.6, fabric: 'butter-pat' },
    { motif: 'simple-tulip', at: [4.2, 5.7], width: 5.4 },
    { motif: 'simple-tulip', at: [6.6, 7], width: 4.1, turn: 18, flip: true, swaps: { red: 'azalea', green: 'lime' } },
    { motif: 'simple-tulip', at: [2.15, 6.7], width: 4.1, turn: -16, swaps: { red: 'tangerine', green: 'lime' } },
  ],
  // A butterfly of plain shapes, with nothing fine to cut.
  overBorders: [
    { motif: 'teardrop', at: [7.88, 2.05], width: 0.9, turn: 20, fabric: 'azalea' },
    { motif: 'teardrop', at: [8.72, 1.57], width: 0.9, turn: -80, fabric: 'azalea' },
    { motif: 'teardrop', at: [7.3, 1.38], width: 1.25, turn: 90, fabric: 'tangerine' },
    { motif: 'teardrop', at: [8.49, 0.7], width: 1.25, turn: -150, fabric: 'tangerine' },
    { motif: 'long-strip', at: [8.08, 1.37], width: 1.4, turn: 60, fabric: 'lapis' },
    { motif: 'circle', at: [7.7, 0.72], width: 0.46, fabric: 'lapis' },
  ],
});
