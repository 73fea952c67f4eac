import { around, defineQuilt } from '../src/designs/defineQuilt';

const HUB = [12, 12] as const;

export default defineQuilt({
  name: 'Autumn Fox Wreath',
  block: [24, 24],
  background: 'deep-spruce',
  borders: [
    [0.5, 'celadon'],
    [2.5, 'vineyard'],
  ],
  swaps: { copper: 'rust' },
  overBorders: [
    ...around(HUB, 7, { motif: 'simple-leaf', at: [12, 1.4], width: 3.8, turn: 18, swaps: { forest: 'brown' } }, 17),
    { motif: 'circle', at: HUB, width: 18.4, fabric: 'celadon' },
    ...around(HUB, 7, { motif: 'aspen-leaf', at: [12, 3.8], width: 3.2, turn: 100 }, 36),
    ...around(HUB, 7, { motif: 'maple-leaf', at: [12, 2.1], width: 6.4, turn: 50 }),
    ...around(
      HUB,
      7,
      { motif: 'oak-leaf-and-acorns', at: [12, 1.6], width: 5.1, turn: 46, swaps: { gold: 'yellow', tan: 'gold' } },
      28,
    ),
    { motif: 'red-fox', at: [12.3, 12.5], width: 8.8 },
  ],
});
