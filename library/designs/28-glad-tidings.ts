import { defineQuilt } from '../src/designs/defineQuilt';

export default defineQuilt({
  name: 'Glad Tidings',
  block: [22, 28],
  background: 'prussian-blue',
  borders: [
    [0.5, 'gold'],
    [2.5, 'cranberry'],
  ],
  underBorders: [{ motif: 'circle', at: [11, 11.4], width: 18, fabric: 'cobalt' }],
  overBorders: [
    { motif: 'angel', at: [11, 11.6], width: 18.6 },
    { text: 'Rejoice', alphabet: 'script', at: [11, 24.4], width: 14, fabric: 'gold' },
    { motif: 'five-point-star', at: [19, 17.4], width: 2.6, fabric: 'yellow', turn: 10 },
    { motif: 'five-point-star', at: [16, 20], width: 1.5, fabric: 'yellow' },
    { motif: 'scroll-corner', at: [1.6, 1.6], width: 6, fabric: 'gold' },
    { motif: 'scroll-corner', at: [20.4, 1.6], width: 6, fabric: 'gold', flip: true },
    { motif: 'scroll-corner', at: [20.4, 26.4], width: 6, fabric: 'gold', turn: 180 },
    { motif: 'scroll-corner', at: [1.6, 26.4], width: 6, fabric: 'gold', flip: true, turn: 180 },
  ],
});
