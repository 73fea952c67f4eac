import { around, defineQuilt } from '../src/designs/defineQuilt';

const HUB = [12, 12] as const;
const GOLDEN = { scarlet: 'gold', red: 'orange', orange: 'yellow', wine: 'rust' };

export default defineQuilt({
  name: 'Autumn Fox Wreath',
  block: [24, 24],
  background: 'deep-spruce',
  borders: [
    [0.5, 'gold'],
    [2.5, 'turning-leaves'],
  ],
  swaps: { copper: 'rust', bark: 'brown' },
  overBorders: [
    { motif: 'circle', at: HUB, width: 17.6, fabric: 'brown' },
    { motif: 'circle', at: HUB, width: 16.4, fabric: 'celadon' },
    ...around(HUB, 6, { motif: 'simple-leaf', at: [12, 1.9], width: 3.4, turn: 10 }, 12),
    ...around(HUB, 6, { motif: 'oak-leaf-and-acorns', at: [12, 2.9], width: 5.1, turn: 50 }, 30),
    ...around(HUB, 6, { motif: 'maple-leaf', at: [12, 3], width: 5.6, turn: 55 }),
    { motif: 'red-fox', at: [12.3, 13], width: 9 },
    { motif: 'maple-leaf', at: [23, 23], width: 4.4, turn: 130, swaps: GOLDEN },
    { motif: 'maple-leaf', at: [1, 1], width: 4.4, turn: -50, swaps: GOLDEN },
  ],
});
