import { defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'The Keeper’s Light',
  block: [24, 32],
  background: 'peach-daybreak',
  borders: [
    [0.5, 'scarlet'],
    [0.5, 'white'],
    [2.5, 'harbor-lights'],
  ],
  swaps: { red: 'scarlet', gold: 'yellow', cream: 'white', tan: 'orange', brown: 'char' },
  underBorders: [
    { motif: 'circle', at: [18.8, 16.6], width: 9, fabric: 'yellow' },
    { motif: 'wispy-clouds', at: [16.6, 9], width: 12.6 },
    { motif: 'ocean-swells', at: [12, 25.4], width: 29 },
    { motif: 'sailboat', at: [20.4, 17.4], width: 5.4, swaps: { yellow: 'white', orange: 'wine' }, without: ['sea'] },
    { motif: 'lighthouse', at: [8.6, 14], width: 24, without: ['blue'] },
    { motif: 'boulder', at: [20.6, 32.4], width: 13, flip: true },
  ],
  overBorders: [
    { motif: 'puffin', at: [21.2, 26.6], width: 7.2, flip: true, without: ['slate', 'mist'] },
    { motif: 'gliding-gull', at: [21.6, 2], width: 9, flip: true, turn: 8 },
    { motif: 'gliding-gull', at: [13, 4.2], width: 5, flip: true, turn: -8 },
  ],
});
