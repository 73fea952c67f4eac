import {
  cuttabilityProblems,
  finishArtwork,
  fitPathData,
  holesOf,
  intersect,
  type Region,
  regionArea,
  regionBounds,
} from '@pressleaf/core';
import fc from 'fast-check';
import { circle, leaf, mirror, radial, range, rectangle, ring, spline, subtract, tufts, unite } from '../src/kit';
import { regionOf } from './support/shapes';

const finish = (shapes: Record<string, Region>, sizeIn?: number) =>
  finishArtwork(
    Object.entries(shapes).map(([name, region]) => ({ name, region, fabricId: 'red' })),
    { sizeIn },
  );

const unfinished = (...regions: Region[]) => ({
  pieces: regions.map((region, index) => ({
    pieceId: `p${index}`,
    name: 'part',
    pathData: fitPathData(region, 0.002),
    defaultFabricId: `f${index}`,
  })),
});

const dumbbell = unite(circle(-2, 0, 1), circle(2, 0, 1), rectangle(-2, -0.02, 4, 0.04));
const pricked = subtract(circle(0, 0, 2), circle(0, 0, 0.04));

describe('the rules', () => {
  test.each([
    ['holds no ⅛ in circle', [rectangle(0, 0, 3, 0.1)]],
    ['is under 0.02 in²', [circle(0, 0, 0.07)]],
    ['has a neck under ⅛ in', [dumbbell]],
    ['has a neck under ⅛ in', [subtract(circle(0, 0, 2), circle(0.95, 0, 1))]],
    ['has a hole under ⅛ in', [pricked]],
    ['is more than one island', [mirror(circle(2, 0, 1))]],
    ['is hidden by the pieces above it', [circle(0, 0, 1), circle(0, 0, 2)]],
  ])('find a piece that %s', (problem, regions) => {
    expect(cuttabilityProblems(unfinished(...regions))).toEqual([`"part" ${problem}`]);
  });

  test('count pieces and fabrics', () => {
    const dots = unfinished(...range(41).map(index => circle(index, 0, 0.4)));
    expect(cuttabilityProblems(dots)).toEqual(['41 pieces; the most is 40', '41 fabrics; the most is 14']);
  });
});

describe('finishing', () => {
  test('centers the drawing at its size, with square corners crisp', () => {
    const { geometry } = finish({ block: rectangle(20, 30, 50, 25) }, 12);
    expect(geometry).toMatchObject({ widthIn: 12, heightIn: 6, minScale: 0.1 });
    expect(regionOf(geometry.pieces[0])[0]).toHaveLength(4);
    expect(regionBounds(regionOf(geometry.pieces[0]))).toEqual({ left: -6, top: -3, right: 6, bottom: 3 });
  });

  test.each([
    ['widened a narrow neck of "part"', dumbbell, 0],
    ['widened a narrow neck of "part"', ring(0, 0, 2, 0.08), 1],
    ['filled the smallest holes of "part"', subtract(pricked, circle(1, 0, 0.3)), 1],
    ['enlarged "part" enough to cut', circle(0, 0, 0.06), 0],
  ])('says that it %s', (repair, part, holes) => {
    const { geometry, repairs } = finish({ part });
    expect(repairs).toEqual([repair]);
    expect(cuttabilityProblems(geometry)).toEqual([]);
    expect(geometry.pieces.map(piece => holesOf(regionOf(piece)).length)).toEqual([holes]);
  });

  test('blunts a needle tip and closes a slit', () => {
    expect(finish({ blade: leaf(0, 0, 0, 6, 0.5) }).geometry.widthIn).toBeLessThan(5.9);
    const slit = subtract(rectangle(0, 0, 2, 2), rectangle(1, 0.5, 0.03, 2));
    expect(regionArea(regionOf(finish({ slit }).geometry.pieces[0]))).toBeCloseTo(4, 2);
  });

  test('names what it drops', () => {
    const { geometry, dropped } = finish({
      buried: circle(0, 0, 1),
      body: circle(0, 0, 3),
      whisker: rectangle(0, 0, 2, 0.03),
      nothing: [],
    });
    expect(geometry.pieces.map(piece => piece.name)).toEqual(['body']);
    expect(dropped.map(({ layer, reason }) => `${layer.name}: ${reason}`).sort()).toEqual([
      'buried: hidden',
      'nothing: empty',
      'whisker: too small',
    ]);
  });

  test('tells islands apart as a quilter would', () => {
    const { pieces } = finish({
      ear: mirror(circle(3, -9, 1)),
      'left leaf': unite(circle(-9, -2, 1), circle(-9, 2, 1)),
      petal: radial(circle(3, 0, 1), 4),
    }).geometry;
    const boundsOf = (id: string) => regionBounds(regionOf(pieces.find(piece => piece.pieceId === id)));
    expect(
      pieces
        .map(piece => piece.name)
        .sort()
        .join(),
    ).toBe('left ear,lower left leaf,petal 1,petal 2,petal 3,petal 4,right ear,upper left leaf');
    expect(boundsOf('left-ear').left).toBeLessThan(boundsOf('right-ear').left);
    expect(boundsOf('upper-left-leaf').top).toBeLessThan(boundsOf('lower-left-leaf').top);
  });

  test('lets a motif shrink until its finest piece is 1/16 in', () => {
    const withEye = (width: number) =>
      finish({ head: circle(0, 0, 3), eye: circle(0, 0, width / 2) }).geometry.minScale;
    expect([0.18, 0.27, 0.7].map(withEye)).toEqual([0.4, 0.25, 0.1]);
  });

  const body = spline('10,40 30,12 70,16 92,50 66,84 26,78');
  const furs = fc.record({
    count: fc.integer({ min: 3, max: 12 }),
    width: fc.integer({ min: 1, max: 9 }),
    sizeIn: fc.integer({ min: 4, max: 24 }),
    seed: fc.nat(999),
  });

  test('makes any tufted drawing cuttable', () => {
    fc.assert(
      fc.property(furs, ({ count, width, sizeIn, seed }) => {
        const fur = tufts('20,30 50,24 80,36', count, 60, 120, 30, width, 2, seed);
        expect(cuttabilityProblems(finish({ body, fur }, sizeIn).geometry)).toEqual([]);
      }),
      { numRuns: 25 },
    );
  });

  test.each([6, 11, 16, 24])('at %d in, no sliver of a piece shows past one clipped to its edge', sizeIn => {
    const [lower, upper] = finish({ body, back: intersect(body, rectangle(0, 0, 100, 55)) }, sizeIn).geometry.pieces;
    const peeping = intersect(subtract(regionOf(lower), regionOf(upper)), rectangle(-20, -20, 40, 20));
    expect(regionArea(peeping)).toBeLessThan(0.002);
  });
});
