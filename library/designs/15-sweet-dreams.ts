import { defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'Sweet Dreams',
  block: [14, 16],
  background: 'prussian-blue',
  borders: [
    [0.5, 'yellow'],
    [1.5, 'periwinkle'],
  ],
  overBorders: [
    { motif: 'five-point-star', at: [11.6, 2.2], width: 2.4, fabric: 'butter-pat', turn: 12 },
    { motif: 'five-point-star', at: [1.8, 11], width: 1.8, fabric: 'butter-pat', turn: -14 },
    { motif: 'five-point-star', at: [12.6, 10.6], width: 1.4, fabric: 'butter-pat' },
    { motif: 'five-point-star', at: [1.8, 1.9], width: 1.5, fabric: 'butter-pat', turn: 20 },
    { motif: 'sleepy-moon', at: [7, 6.6], width: 9 },
    { text: 'Dream', alphabet: 'script', at: [7, 14], width: 9, fabric: 'white' },
  ],
});
