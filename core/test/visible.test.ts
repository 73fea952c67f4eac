import fc from 'fast-check';
import { boxRing, regionArea, regionContains, runWhole, shows, straightenOutside, subtract, visiblePart } from '../src';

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

const rectangle = (left: number, top: number, width: number, height: number) => [
  boxRing({ left, top, right: left + width, bottom: top + height }),
];

test('what shows is what the covers leave, and the quick answer agrees with it', () => {
  const [corner, side] = [fc.integer({ min: -2, max: 9 }), fc.integer({ min: 1, max: 9 })];
  const anyRectangle = fc.tuple(corner, corner, side, side).map(numbers => rectangle(...numbers));
  fc.assert(
    fc.property(anyRectangle, fc.array(anyRectangle, { maxLength: 30, size: 'max' }), (region, covers) => {
      const area = regionArea(subtract(region, covers.flat()));
      expect(regionArea(runWhole(visiblePart(region, covers)))).toBeCloseTo(area, 6);
      expect(shows(region, covers)).toBe(area > 0);
      expect(shows(region, covers, 2.5)).toBe(area > 2.5);
    }),
  );
});

test('a region of many parts is covered a few parts at a time, and keeps its holes', () => {
  const frames = Array.from({ length: 200 }, (_, at) =>
    subtract(rectangle(4 * at, 0, 3, 3), rectangle(4 * at + 1, 1, 1, 1)),
  ).flat();
  const covers = [rectangle(-1, -1, 400, 1.5)];
  expect([...visiblePart(frames, covers)].length).toBeGreaterThan(3);
  expect(regionArea(runWhole(visiblePart(frames, covers)))).toBeCloseTo(200 * 8 - 100 * 1.5, 6);
});

test('a sliver along a shared edge does not show, however long it is', () => {
  expect(shows(rectangle(0, 0, 50, 5), [rectangle(0, 0.01, 50, 5)])).toBe(false);
  expect(shows(rectangle(0, 0, 50, 5), [rectangle(0, 0.05, 50, 5)])).toBe(true);
});

test('a piece as thin as a sliver shows until it is covered', () => {
  expect(shows(rectangle(0, 0, 4, 0.01), [rectangle(3, -1, 2, 2)])).toBe(true);
  expect(shows(rectangle(0, 0, 4, 0.01), [rectangle(-1, -1, 6, 2)])).toBe(false);
});
