import { around, defineQuilt } from '../src/designs/defineQuilt';

const HUB = [14, 14] as const;

export default defineQuilt({
  name: 'Honu Lagoon',
  block: [28, 28],
  background: 'caribbean-cove',
  borders: [
    [0.5, 'yellow'],
    [4.5, 'navy'],
  ],
  overBorders: [
    ...around(HUB, 24, { motif: 'circle', at: [14, 2], width: 3.4, fabric: 'sea-glass' }),
    { motif: 'circle', at: HUB, width: 24.6, fabric: 'sea-mist' },
    { motif: 'honu-medallion', at: HUB, width: 19.2 },
    ...around(HUB, 4, {
      motif: 'palm-frond',
      at: [6.4, -1],
      width: 7.4,
      turn: 48,
      swaps: { forest: 'moss', moss: 'lime' },
    }),
    ...around(HUB, 4, {
      motif: 'palm-frond',
      at: [21.6, -1],
      width: 7.4,
      turn: -48,
      flip: true,
      swaps: { forest: 'moss', moss: 'lime' },
    }),
    ...around(HUB, 4, { motif: 'hibiscus', at: [0.9, 0.9], width: 7.2, turn: 135 }),
  ],
});
