import { defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'Mesa Sundown',
  block: [36, 22],
  background: 'golden-hour',
  borders: [
    [0.5, 'turquoise'],
    [2.5, 'lacquer-box'],
  ],
  swaps: { parch: 'cream', char: 'black', bark: 'brown', mist: 'lilac', teal: 'turquoise', red: 'scarlet' },
  underBorders: [
    { motif: 'sunset-bands', at: [18, 3.5], width: 36.5 },
    {
      motif: 'desert-mesas',
      at: [18, 12.6],
      width: 36.5,
      swaps: { orange: 'rust', rust: 'burnt-sienna', wine: 'eggplant' },
    },
    { motif: 'saguaro', at: [26, 15.5], width: 4.4 },
  ],
  overBorders: [
    { motif: 'saguaro', at: [32.6, 14], width: 12 },
    { motif: 'roadrunner', at: [17, 17], width: 13, without: ['sand'] },
    { motif: 'prickly-pear', at: [2.6, 19], width: 9.5 },
  ],
});
