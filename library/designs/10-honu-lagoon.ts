import { around, defineQuilt } from '../src/designs/defineQuilt';

const HUB = [14, 14] as const;

export default defineQuilt({
  name: 'Honu Lagoon',
  block: [28, 28],
  background: 'sea-mist',
  borders: [
    [0.5, 'indigo'],
    [1, 'aqua'],
    [3.5, 'peacock-plume'],
  ],
  overBorders: [
    { motif: 'circle', at: HUB, width: 27, fabric: 'sea-glass' },
    { motif: 'honu-medallion', at: HUB, width: 21 },
    ...around(HUB, 4, { motif: 'palm-frond', at: [5, -1], width: 6.5, turn: 48, fabric: 'lime' }),
    ...around(HUB, 4, { motif: 'palm-frond', at: [23, -1], width: 6.5, turn: -48, flip: true, fabric: 'lime' }),
    ...around(HUB, 4, { motif: 'hibiscus', at: [0, 0], width: 7, turn: 135 }),
  ],
});
