import { asStage, mapInSteps, runInSlices, runWhole } from '../src';

const doubling = (seen: number[] = []) =>
  mapInSteps([1, 2, 3, 4], number => {
    seen.push(number);
    return 2 * number;
  });

test('work gives the same result whole or in slices, and reports its stage’s progress', async () => {
  const shares: number[] = [];
  const sliced = await runInSlices(asStage(0.5, 1, doubling()), {
    sliceMs: 0,
    onProgress: share => shares.push(share),
  });
  expect(sliced).toEqual([2, 4, 6, 8]);
  expect(runWhole(doubling())).toEqual(sliced);
  expect(shares).toEqual([0.625, 0.75, 0.875, 1]);
});

test('a timer runs between slices, and can cancel the rest', async () => {
  const seen: number[] = [];
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);
  expect(await runInSlices(doubling(seen), { sliceMs: 0, signal: controller.signal })).toBeUndefined();
  expect(seen).toEqual([1]);
});

test('a failure in a later slice rejects', async () => {
  const failing = mapInSteps(['1', '{'], text => JSON.parse(text));
  await expect(runInSlices(failing, { sliceMs: 0 })).rejects.toThrow('JSON');
});
