import { defineQuilt } from '../src/designs/defineQuilt';

const MOONLIT = {
  lilac: 'inkwell',
  slate: 'indigo',
  plum: 'inkwell',
  white: 'cornflower',
  mist: 'sapphire',
  sage: 'sapphire',
};

export default defineQuilt({
  name: 'Aurora Song',
  block: [26, 32],
  background: 'northern-lights',
  borders: [
    [0.5, 'cornflower'],
    [3, 'winter-night'],
  ],
  swaps: { brown: 'char', cream: 'butter-pat' },
  underBorders: [
    { motif: 'full-moon', at: [14.4, 9.6], width: 14, swaps: { white: 'butter-pat' }, fabric: 'sweet-corn' },
    { motif: 'stars', at: [4, 4], width: 5, fabric: 'sweet-corn', swaps: { yellow: 'butter-pat' } },
    { motif: 'snowy-mountains', at: [13, 20.6], width: 26.6, swaps: MOONLIT },
    { motif: 'snowdrifts', at: [13, 29.4], width: 26.6, without: ['tan'] },
    { motif: 'snowy-spruce', at: [22.6, 23.4], width: 9 },
  ],
  overBorders: [
    { motif: 'howling-wolf', at: [8, 20], width: 19 },
    { motif: 'snowflake', at: [26, 0.4], width: 4.6, swaps: { blue: 'silver', sky: 'mist', steel: 'slate' } },
  ],
});
