import { defineQuilt } from '../src/designs/defineQuilt';

const AGAINST_THE_LIGHT = {
  orange: 'rust',
  rust: 'burnt-sienna',
  wine: 'eggplant',
  tan: 'terra-cotta',
  lilac: 'amethyst',
};
const OWN_GROUND = ['sand', 'tan', 'rust', 'orange'];

export default defineQuilt({
  name: 'Mesa Sundown',
  block: [34, 28],
  background: 'golden-hour',
  borders: [
    [0.5, 'turquoise'],
    [3, 'last-ember'],
  ],
  swaps: {
    parch: 'cream',
    char: 'black',
    bark: 'brown',
    mist: 'turquoise',
    teal: 'turquoise',
    red: 'scarlet',
    steel: 'plum',
  },
  underBorders: [
    { motif: 'circle', at: [19.2, 7.6], width: 9, fabric: 'sailor-red' },
    { motif: 'distant-geese', at: [30.6, 3], width: 5.2, flip: true, fabric: 'eggplant' },
    { motif: 'desert-mesas', at: [17, 11.6], width: 34.6, swaps: AGAINST_THE_LIGHT, without: ['olive', 'sage'] },
    { motif: 'oval', at: [28, 35.2], width: 49, fabric: 'cantaloupe' },
    { motif: 'oval', at: [6, 34.4], width: 49, fabric: 'apricot' },
    { motif: 'saguaro', at: [5.6, 15.4], width: 5, flip: true, without: OWN_GROUND },
  ],
  overBorders: [
    { motif: 'saguaro', at: [30.6, 20], width: 13, without: OWN_GROUND },
    { motif: 'roadrunner', at: [16.4, 21.6], width: 15.6, without: ['sand'] },
    { motif: 'prickly-pear', at: [2.8, 24.6], width: 10.5, without: ['tan'] },
  ],
});
