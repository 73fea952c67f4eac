import { defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'Porch Music',
  block: [22, 28],
  background: 'sea-mist',
  borders: [
    [0.5, 'rust'],
    [2.5, 'jewel'],
  ],
  swaps: {
    sky: 'aqua',
    gold: 'yellow',
    pink: 'scarlet',
    red: 'scarlet',
    lime: 'yellow',
    green: 'moss',
    magenta: 'wine',
    pine: 'jewel',
  },
  underBorders: [{ motif: 'circle', at: [11, 14.4], width: 19, fabric: 'robin-egg' }],
  overBorders: [
    { motif: 'treble-clef', at: [3.8, 7], width: 4.6, turn: -8 },
    { motif: 'acoustic-guitar', at: [11, 14.4], width: 17 },
    { motif: 'music-notes', at: [17.8, 21], width: 7.4 },
    { motif: 'leaf-spray', at: [7.6, 27.2], width: 4.6, turn: 55 },
    { motif: 'leaf-spray', at: [0.8, 21.4], width: 4.6, turn: -40 },
    { motif: 'poppy-head', at: [2.4, 26], width: 6.4 },
  ],
});
