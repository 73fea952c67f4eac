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
    { motif: 'circle', at: [18.5, 17], width: 9, fabric: 'yellow' },
    { motif: 'wispy-clouds', at: [16, 10], width: 16 },
    { motif: 'ocean-swells', at: [12, 25.4], width: 29 },
    { motif: 'sailboat', at: [20.6, 17.8], width: 5, without: ['sea'] },
    { motif: 'lighthouse', at: [8.6, 14.4], width: 24, without: ['blue'] },
    { motif: 'curling-wave', at: [18.5, 27.8], width: 13, flip: true },
  ],
  overBorders: [
    { motif: 'gliding-gull', at: [22, 3.4], width: 9, flip: true, turn: 8 },
    { motif: 'gliding-gull', at: [14, 4.4], width: 4.6, flip: true, turn: -8 },
  ],
});
