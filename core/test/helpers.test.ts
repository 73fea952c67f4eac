import { batchesOf, counted, formatFacts, groupBy, measureQuilt, sumOf } from '../src';
import { designWith } from './support';

test('groups keep the order in which they are met, even under numeric names', () => {
  expect([...groupBy(['2b', '1a', '2a'], code => code[0])]).toEqual([
    ['2', ['2b', '2a']],
    ['1', ['1a']],
  ]);
});

test('batches hold every item once, and none is empty', () => {
  expect(batchesOf([1, 2, 3], 2)).toEqual([[1, 2], [3]]);
  expect(batchesOf([1, 2], 2)).toEqual([[1, 2]]);
  expect(batchesOf([], 2)).toEqual([]);
});

test('a sum of nothing is 0', () => {
  expect([[], ['ab', 'c']].map(words => sumOf(words, word => word.length))).toEqual([0, 3]);
});

test('counts take a plural and a thousands comma', () => {
  expect([0, 1, 999, 1000].map(count => counted(count, 'gem'))).toEqual(['0 gems', '1 gem', '999 gems', '1,000 gems']);
});

test("a quilt's facts read as in the info box", () => {
  expect(formatFacts(measureQuilt(designWith(['flag', 10, 10]).design))).toEqual(['20×20 in', '4 pieces', '3 fabrics']);
});
