import {
  distanceToEdge,
  fitPathData,
  flattenPath,
  holesOf,
  isPathData,
  regionArea,
  turnAt,
  type Region,
} from '@pressleaf/core';
import fc from 'fast-check';
import { circle, polar, rectangle, ring, scale, spline, star, wedge } from '../src/kit';

const TOLERANCE_IN = 0.01;
const ROUNDING_IN = 0.006;

const count = (pathData: string, command: string) => pathData.split(command).length - 1;
const farthest = (from: Region, to: Region) => Math.max(...from.flat().map(point => distanceToEdge(to, point)));

test('straight edges and corners come back exactly', () => {
  expect(flattenPath(fitPathData(rectangle(-1, -2, 2, 4), TOLERANCE_IN))).toEqual(rectangle(-1, -2, 2, 4));
  expect(count(fitPathData(star(0, 0, 5, 3, 1), TOLERANCE_IN), 'L')).toBe(9);
  expect(fitPathData(star(0, 0, 6, 3, 3), TOLERANCE_IN)).not.toContain('C');
});

test('a circle becomes a few curves with no kink', () => {
  const pathData = fitPathData(circle(0, 0, 4), TOLERANCE_IN);
  expect(count(pathData, 'C')).toBeLessThanOrEqual(4);
  const outline = flattenPath(pathData, 0.00001)[0]?.slice(1) ?? [];
  expect(Math.max(...outline.map((_, index) => Math.abs(turnAt(outline, index))))).toBeLessThan(Math.PI / 90);
});

test('a shape can be part curve and part line', () => {
  const pathData = fitPathData(wedge(0, 0, 4, 0, 90), TOLERANCE_IN);
  expect(count(pathData, 'C')).toBe(1);
  expect(flattenPath(pathData)[0]).toEqual(
    expect.arrayContaining([
      { x: 0, y: 0 },
      { x: 4, y: 0 },
      { x: 0, y: 4 },
    ]),
  );
});

test('sides that flow into round corners stay straight', () => {
  const pathData = fitPathData(scale(rectangle(0, 0, 60, 40, 10), 0.1), TOLERANCE_IN);
  expect(pathData.replace(/[^LC]/g, '')).toMatch(/^L?CLCLCLC$/);
});

test('holes stay wound the other way', () => {
  const fitted = flattenPath(fitPathData(ring(0, 0, 3, 1), TOLERANCE_IN));
  expect(holesOf(fitted)).toHaveLength(1);
  expect(regionArea(fitted)).toBeCloseTo(6 * Math.PI, 0);
});

test('nothing gives nothing', () => {
  expect(fitPathData([[], [{ x: 1, y: 1 }]], TOLERANCE_IN)).toBe('');
});

test('any outline is followed within the tolerance, both ways', () => {
  const spokes = fc.array(fc.tuple(fc.integer({ min: 10, max: 50 }), fc.boolean()), { minLength: 3, maxLength: 14 });
  fc.assert(
    fc.property(spokes, all => {
      const points = all.map(
        ([radius, corner], index) => `${polar(0, 0, radius, (index * 360) / all.length)}${corner ? '!' : ''}`,
      );
      const region = scale(spline(points.join(' ')), 0.1);
      const pathData = fitPathData(region, TOLERANCE_IN);
      const fitted = flattenPath(pathData, 0.0005);
      expect(isPathData(pathData)).toBe(true);
      expect(Math.max(farthest(region, fitted), farthest(fitted, region))).toBeLessThan(TOLERANCE_IN + ROUNDING_IN);
    }),
    { numRuns: 40 },
  );
});
