import { defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'Good Dog',
  block: [13, 16],
  background: 'sky',
  borders: [
    [0.5, 'red'],
    [1.5, 'tan'],
  ],
  underBorders: [{ motif: 'oval', at: [6.5, 19], width: 20, fabric: 'moss' }],
  overBorders: [
    { text: 'Woof!', alphabet: 'rounded', at: [6.5, 2.1], width: 9, fabric: 'red' },
    { motif: 'sitting-puppy', at: [6, 9.4], width: 8.4 },
    { motif: 'dog-bone', at: [11.2, 15], width: 6, turn: -5 },
  ],
});
