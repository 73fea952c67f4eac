import { BOLD_PRINT, oklchOf } from '@pressleaf/core';
import bundledFabrics from '@pressleaf/library/catalog/fabrics.json';
import { fabricSearch } from '../../src/data/catalog/search/fabricSearch';
import { lightToDark } from '../../src/data/catalog/shelves';
import { aFabric } from './artwork';

const supplied = { name: 'Bali Dots', sku: '00412', manufacturer: 'Acme Mills', color: '#1a2850', colorFamily: 'Blue' };
const fabrics = [...bundledFabrics, aFabric('acme', supplied)];
const search = fabricSearch(fabrics);
const namesFor = (query: string) => search(query).items.map(fabric => fabric.name);

it.each(['Poppy Field', 'popy field', 'PL-1101', 'pl1101', 'pl 1101', '1101'])('finds one fabric by "%s"', query =>
  expect(namesFor(query)).toEqual(['Poppy Field']),
);

it('keeps a SKU’s leading zeros, and never guesses at a number', () => {
  expect(namesFor('00412')).toEqual(['Bali Dots']);
  expect(namesFor('00413')).toEqual([]);
  expect(namesFor('PL-9999')).toEqual([]);
});

it('puts each fabric first for its own name', () => {
  expect(fabrics.filter(({ name }) => namesFor(name)[0] !== name).map(({ name }) => name)).toEqual([]);
});

it.each([
  ['light blue', 'Powder Blue', 'Harbor Lights'],
  ['pale blue fabric', 'Powder Blue', 'Cobalt'],
  ['sky blue', 'Powder Blue', 'Starry Night'],
  ['dark green', 'Deep Woods', 'Fresh Lawn'],
  ['navy blue', 'Indigo Vat', 'Cornflower'],
  ['beige', 'Oatmeal', 'Chestnut'],
  ['burgundy', 'Mulled Wine', 'Poppy Field'],
  ['rust', 'Fox Tail', 'Gold Dust'],
  ['autumn', 'October Woods', 'Fall Aster'],
  ['greys', 'Pewter', 'Jet Black'],
  ['black', 'Jet Black', 'Black Cherry'],
  ['white', 'Cotton White', 'Parchment'],
  ['off white', 'Parchment', 'Pewter'],
  ['mauve', 'Mauve Mist', 'Fuchsia'],
  ['fur', 'Ginger Fur', 'Pheasant'],
  ['bark', 'Oak Bark', 'Ivory'],
  ['skin tones', 'Hazelnut', 'Granite'],
  ['stone', 'Granite', 'River Stones'],
  ['green leaves', 'Summer Canopy', 'Copper Beech'],
  ['polka dots', 'Gold Dust', 'Ivory'],
  ['acme', 'Bali Dots', 'Indigo Vat'],
  ['acme navy', 'Bali Dots', 'Indigo Vat'],
])('answers "%s" with %s and not %s, from light to dark', (query, wanted, unwanted) => {
  const { items, guess } = search(query);
  expect(guess).toBeUndefined();
  expect(namesFor(query)).toContain(wanted);
  expect(namesFor(query)).not.toContain(unwanted);
  expect(items).toEqual(lightToDark(items));
});

it('lists apart the fabrics that have a color only in their name', () => {
  expect(search('black').namesakes.map(({ name }) => name)).toContain('Black Cherry');
});

it('says what it took a misspelled color for', () => {
  expect(search('burgandy')).toEqual({ ...search('burgundy'), guess: 'burgundy' });
});

it.each([
  ['skin', 0.93, 0.28],
  ['fur', 0.97, 0.2],
  ['gray fur', 0.85, 0.32],
])('has calm cloth for %s from the palest tone to the deepest, in small steps', (query, palest, deepest) => {
  const { items } = search(query);
  const values = items.map(({ color }) => oklchOf(color).l).sort();
  expect(items.filter(({ boldness = 1 }) => boldness >= BOLD_PRINT)).toEqual([]);
  expect(Math.min(...values)).toBeLessThan(deepest);
  expect(Math.max(...values)).toBeGreaterThan(palest);
  expect(Math.max(...values.map((value, index) => value - (values[index - 1] ?? value)))).toBeLessThan(0.11);
});
