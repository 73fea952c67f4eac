import { defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'Evening Roundup',
  block: [30, 24],
  background: 'big-sky',
  borders: [
    [0.5, 'turquoise'],
    [3, 'java-kawung'],
  ],
  swaps: { dawn: 'cream', lime: 'yellow' },
  underBorders: [
    { motif: 'circle', at: [6, 12.4], width: 9, fabric: 'yellow' },
    { motif: 'sand-dunes', at: [15, 21.4], width: 30.6 },
  ],
  overBorders: [
    { motif: 'cowboy-on-horseback', at: [15.6, 13], width: 18.6 },
    { motif: 'saguaro', at: [27.6, 18.4], width: 7 },
  ],
});
