import { colorFamilyOf } from '../src';

test.each([
  ['Red', ['red', 'crimson', 'maroon', 'firebrick', '#800020']],
  ['Pink', ['pink', 'hotpink', 'deeppink', '#ffb6b6', 'palevioletred']],
  ['Orange', ['orange', 'darkorange', 'coral']],
  ['Yellow', ['yellow', 'gold', 'goldenrod', 'lemonchiffon']],
  ['Lime', ['olive', 'yellowgreen', 'olivedrab']],
  ['Green', ['green', 'seagreen', 'darkgreen', 'palegreen']],
  ['Teal', ['teal', 'turquoise', 'cyan']],
  ['Blue', ['blue', 'navy', 'skyblue', 'lightblue', 'royalblue']],
  ['Indigo', ['slateblue', 'midnightblue']],
  ['Purple', ['purple', 'orchid', 'rebeccapurple']],
  ['Brown', ['saddlebrown', 'sienna', 'tan', 'antiquewhite']],
  ['Gray', ['black', 'white', 'silver']],
])('%s holds %j', (family, colors) => {
  expect(colors.map(color => colorFamilyOf(color))).toEqual(colors.map(() => family));
});
