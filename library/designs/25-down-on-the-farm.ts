import { defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'Down on the Farm',
  block: [30, 24],
  background: 'summer-clouds',
  borders: [
    [0.5, 'white'],
    [3, 'bandanna'],
  ],
  swaps: {
    gold: 'yellow',
    sand: 'white',
    pine: 'forest',
    rust: 'red',
    silver: 'white',
    char: 'black',
    tan: 'orange',
    green: 'moss',
    coral: 'orange',
    brown: 'wine',
    grey: 'mist',
    cream: 'white',
  },
  underBorders: [
    { motif: 'circle', at: [4.6, 4.4], width: 5.4, fabric: 'yellow' },
    { motif: 'rolling-hills', at: [15, 16], width: 30.6 },
    { motif: 'red-barn', at: [21.4, 9.6], width: 14, dropScenery: true },
  ],
  overBorders: [
    { motif: 'pickup-truck', at: [10.6, 18.6], width: 17.6 },
    { motif: 'sunflower-head', at: [28.4, 22.2], width: 6.6 },
    { motif: 'sunflower-head', at: [23.8, 24], width: 4.4, turn: 20 },
  ],
});
