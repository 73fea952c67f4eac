import { distance, distanceToEdge, holesOf, islands, regionArea, regionBounds, regionContains } from '@pressleaf/core';
import * as kit from '../src/kit';
import { layersOf } from '../src/kit/defineMotif';
import { overlapShare } from './support/shapes';

describe('shapes', () => {
  test('a spline passes through its points, and runs straight between corners', () => {
    const arch = kit.spline('0,0! 10,-8 20,0!');
    expect(distanceToEdge(arch, { x: 10, y: -8 })).toBeLessThan(0.001);
    expect(regionBounds(arch).bottom).toBe(0);
    expect(regionArea(arch)).toBeGreaterThan(regionArea(kit.polygon('0,0 10,-8 20,0')) * 1.3);
  });

  test.each([
    ['circle', kit.circle(5, 5, 10), Math.PI * 100],
    ['ellipse', kit.ellipse(0, 0, 4, 9, 30), Math.PI * 36],
    ['ring', kit.ring(0, 0, 10, 2), Math.PI * 40],
    ['arc', kit.arc(0, 0, 10, 0, -90, 2), Math.PI * 10],
    ['wedge', kit.wedge(0, 0, 10, 0, 90), Math.PI * 25],
    ['rounded rectangle', kit.rectangle(0, 0, 20, 10, 2), 200 - 4 * (4 - Math.PI)],
    ['star', kit.star(0, 0, 4, 10, 4), 160 * Math.SQRT1_2],
    ['tapered stroke', kit.stroke('0,0,4 30,40,0'), 100],
    ['stroke that keeps its width', kit.stroke('0,0,4 30,40'), 200],
    ['limb', kit.limb('0,0,4 30,40'), 200 + Math.PI * 4],
    ['spiral', kit.spiral(0, 0, [20, 30], [0, 720], [1, 1]), Math.PI * 100],
  ])('a %s has the area that geometry gives it', (_, shape, area) => {
    expect(regionArea(shape) / area).toBeCloseTo(1, 2);
  });

  test('a stroke keeps the hole of a loop, but gains none in a tight bend', () => {
    expect(holesOf(kit.stroke('0,30,2 20,10 10,0 0,10 20,30'))).toHaveLength(1);
    expect(holesOf(kit.stroke('0,0,8 20,1 21,2 20,3 0,4'))).toHaveLength(0);
  });

  test.each(['leaf', 'petal'] as const)('a %s grows from its base along its bearing', name => {
    const bounds = regionBounds(kit[name](10, 50, -90, 30, 8));
    expect([bounds.top, bounds.bottom, bounds.right - bounds.left].map(Math.round)).toEqual([20, 50, 8]);
  });

  test.each(['1,2 3', '1,2 3,,4', '1, 2', '1,2 a,b', '1,2,3,4'])('the mistyped points "%s" are named', points => {
    expect(() => kit.spline(points)).toThrow(/is not a point/);
  });
});

describe('textures', () => {
  test('a seed gives the same tufts every time, and another seed gives others', () => {
    const row = (seed: number) => kit.tufts('0,0 30,0', 6, 80, 100, 12, 6, 0, seed);
    expect(row(1)).toEqual(row(1));
    expect(row(2)).not.toEqual(row(1));
  });

  test('stations are evenly spaced however unevenly the guide is', () => {
    expect(kit.along('0,0 2,0 40,0', 5).map(({ x }) => Math.round(x))).toEqual([0, 10, 20, 30, 40]);
  });

  test('cells keep their gap', () => {
    const [left = [], right = []] = kit.cells('10,10 30,10', kit.rectangle(0, 0, 40, 20), 2);
    expect(regionBounds(right).left - regionBounds(left).right).toBeCloseTo(2, 1);
  });

  test('a rough polygon keeps its upright sides and long base', () => {
    expect(regionBounds(kit.rough('0,50 0,20 30,5 60,20 60,50', 0.3))).toMatchObject({
      left: 0,
      right: 60,
      bottom: 50,
    });
  });
});

describe('changes', () => {
  test('a mirrored shape is solid where its halves overlap', () => {
    expect(regionArea(kit.mirror(kit.rectangle(48, 0, 12, 10), 50))).toBe(200);
  });

  test('radial copies stand evenly around the center', () => {
    const dots = kit.radial(kit.circle(70, 50, 2), 6, 50, 50);
    expect(islands(dots)).toHaveLength(6);
    expect(dots.flat().every(point => Math.abs(distance(point, { x: 50, y: 50 }) - 20) < 2.01)).toBe(true);
  });

  test('place flips, scales, turns and then moves', () => {
    const placed = kit.place(kit.circle(10, 0, 1), { flip: true, scale: 2, turn: 90, x: 5, y: 5 });
    expect(overlapShare(placed, kit.circle(5, -15, 2))).toBeGreaterThan(0.99);
  });

  test('sliding down leaves the top rim', () => {
    const crescent = kit.rim(kit.circle(0, 0, 10), 0, 2);
    expect([-9, 9].map(y => regionContains(crescent, { x: 0, y }))).toEqual([true, false]);
  });
});

test('a piece is trimmed to its clip, and handed back whole', () => {
  const [layer] = layersOf({
    title: 'Half',
    tags: [],
    sizeIn: 6,
    draw(piece) {
      expect(regionArea(piece('half', 'red', kit.rectangle(0, 0, 10, 10), kit.rectangle(5, 0, 10, 10)))).toBe(100);
    },
  });
  expect(regionArea(layer?.region ?? [])).toBe(50);
});
