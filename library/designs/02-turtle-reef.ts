import { defineQuilt } from '../src/designs/defineQuilt';

const FAR_REEF = { lilac: 'turquoise', mist: 'sea', slate: 'kingfisher', steel: 'deep', indigo: 'prussian-blue' };
const PURPLE_CORAL = { coral: 'orchid', red: 'fuchsia', wine: 'purple' };
const GOLDEN_CORAL = { coral: 'yellow', red: 'orange', wine: 'rust' };

export default defineQuilt({
  name: 'Turtle Reef',
  block: [52, 34],
  background: 'tide-pool',
  borders: [
    [0.75, 'orange'],
    [3.25, 'lapis'],
  ],
  swaps: { sky: 'aqua', steel: 'deep', slate: 'sea', sage: 'lime' },
  underBorders: [
    { motif: 'manta-ray', at: [42, 6], width: 10, turn: -35, fabric: 'sea' },
    { motif: 'misty-ridges', at: [26, 24], width: 52.5, swaps: FAR_REEF, without: ['silver', 'pine'] },
    { motif: 'kelp', at: [13, 24], width: 11, fabric: 'prussian-blue', without: ['aqua', 'gold'] },
    { motif: 'kelp', at: [38, 25], width: 10, flip: true, fabric: 'prussian-blue', without: ['aqua', 'gold'] },
    { motif: 'oval', at: [13, 44], width: 38, fabric: 'sand' },
    { motif: 'oval', at: [38, 47.5], width: 46, fabric: 'cream' },
    { motif: 'branch-coral', at: [17, 28], width: 8, swaps: GOLDEN_CORAL },
    { motif: 'branch-coral', at: [8.5, 27], width: 13, swaps: PURPLE_CORAL },
    { motif: 'branch-coral', at: [42, 26], width: 14.5, flip: true },
  ],
  overBorders: [
    { motif: 'kelp', at: [2.6, 25.5], width: 14.5, without: ['aqua'] },
    { motif: 'kelp', at: [49.8, 27], width: 12.5, flip: true, without: ['aqua'] },
    { motif: 'jellyfish', at: [4.5, 5], width: 8, turn: 14 },
    { motif: 'jellyfish', at: [11, 4.6], width: 4.6, turn: 22 },
    { motif: 'sea-turtle', at: [25.5, 13], width: 24, turn: 6 },
    { motif: 'angelfish', at: [45.5, 14], width: 7.5, flip: true, swaps: { sea: 'indigo' } },
    { motif: 'angelfish', at: [51.5, 9.5], width: 6, flip: true, swaps: { sea: 'indigo' } },
    { motif: 'clownfish', at: [26, 27], width: 6.5, turn: 8 },
    { motif: 'clownfish', at: [32, 24], width: 5, turn: 8 },
    { motif: 'seahorse', at: [11, 16.5], width: 4.4, flip: true },
    { motif: 'crab', at: [33.5, 31.2], width: 6 },
    { motif: 'starfish', at: [21.5, 33.6], width: 6, turn: 18 },
  ],
});
