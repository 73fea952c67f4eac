import { defineQuilt } from '../src/designs/defineQuilt';

const FAR_REEF = { lilac: 'turquoise', mist: 'sea', slate: 'kingfisher', steel: 'deep', indigo: 'prussian-blue' };
const PURPLE_CORAL = { coral: 'orchid', red: 'fuchsia', wine: 'plum' };
const GOLDEN_CORAL = { coral: 'yellow', red: 'orange', wine: 'rust' };
const CORAL_ROCK = ['tan', 'sand'];
const KELP_ROCK_AND_BUBBLES = ['steel', 'slate', 'aqua'];

export default defineQuilt({
  name: 'Turtle Reef',
  block: [52, 34],
  background: 'tide-pool',
  borders: [
    [0.75, 'coral'],
    [2.5, 'peacock-court'],
    [0.75, 'indigo'],
  ],
  swaps: {
    sky: 'aqua',
    sage: 'lime',
    scarlet: 'red',
    magenta: 'fuchsia',
    purple: 'plum',
    lilac: 'orchid',
    pink: 'coral',
    silver: 'white',
    mist: 'white',
  },
  underBorders: [
    { motif: 'misty-ridges', at: [26, 24], width: 52.6, swaps: FAR_REEF, without: ['silver', 'pine'] },
    { motif: 'oval', at: [31, 48], width: 49, fabric: 'sand' },
    { motif: 'oval', at: [12, 47.8], width: 48, fabric: 'cream' },
    { motif: 'oval', at: [46, 42], width: 32, fabric: 'cream' },
    { motif: 'branch-coral', at: [18.8, 27.6], width: 8.6, swaps: GOLDEN_CORAL, without: CORAL_ROCK },
    { motif: 'branch-coral', at: [10, 26.4], width: 13, swaps: PURPLE_CORAL, without: CORAL_ROCK },
    { motif: 'branch-coral', at: [42, 26], width: 14.5, flip: true, without: CORAL_ROCK },
    { motif: 'blue-tang', at: [37.4, 3.6], width: 5.4, flip: true, turn: 6 },
    { motif: 'blue-tang', at: [44, 2.6], width: 4.8, flip: true, turn: 6 },
    { motif: 'blue-tang', at: [42, 6.6], width: 5, flip: true, turn: 10 },
  ],
  overBorders: [
    { motif: 'kelp', at: [3.4, 27], width: 13, without: KELP_ROCK_AND_BUBBLES },
    { motif: 'kelp', at: [49.6, 28], width: 11.4, flip: true, without: KELP_ROCK_AND_BUBBLES },
    { motif: 'jellyfish', at: [3.8, 3.6], width: 8.6, turn: 14 },
    { motif: 'jellyfish', at: [10.6, 3.8], width: 4.8, turn: 22 },
    { motif: 'sea-turtle', at: [25.5, 13.2], width: 26, turn: 6 },
    { motif: 'angelfish', at: [44.2, 14.2], width: 7.5, flip: true, swaps: { sea: 'gold', aqua: 'cream' } },
    { motif: 'angelfish', at: [51.2, 9.5], width: 6.4, flip: true, swaps: { sea: 'gold', aqua: 'cream' } },
    { motif: 'clownfish', at: [27.6, 27.6], width: 6.5, turn: 8 },
    { motif: 'clownfish', at: [31.4, 23.6], width: 5, turn: 8 },
    { motif: 'seahorse', at: [12.4, 15.6], width: 4.6, flip: true },
    { motif: 'crab', at: [33, 31.6], width: 6 },
    { motif: 'starfish', at: [23.6, 33.6], width: 6, turn: 18 },
  ],
});
