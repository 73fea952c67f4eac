import fc from 'fast-check';
import { regionContains, straightenOutside } from '../src';

const BOX = { left: -3, top: -3, right: 3, bottom: 3 };

const pointWithin = (reach: number) =>
  fc.record({ x: fc.integer({ min: -reach, max: reach }), y: fc.integer({ min: -reach, max: reach }) });

test('a ring straightened outside a box covers the same points within it', () => {
  fc.assert(
    fc.property(fc.array(pointWithin(20), { minLength: 3, maxLength: 30 }), pointWithin(3), (ring, point) => {
      expect(regionContains([straightenOutside(ring, BOX)], point)).toBe(regionContains([ring], point));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('a run of points beyond one side is cut short', () => {
  const zigzag = [0, 5, 9, 6, 8, 5].map((x, y) => ({ x, y: y / 2 }));
  expect(straightenOutside(zigzag, BOX).map(point => point.x)).toEqual([0, 5, 5]);
});
