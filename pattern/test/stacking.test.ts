import { randomUUID } from 'node:crypto';
import {
  boxRing,
  CUTTABLE,
  curvesOf,
  cutListOf,
  distanceToEdge,
  flattenPath,
  intersect,
  islands,
  LETTERS_CATEGORY,
  mayTouch,
  motifPlacements,
  narrowPart,
  offset,
  pointsOf,
  runWhole,
  showingBox,
  simplify,
  SLIVER_WIDTH_IN,
  subtract,
  sumOf,
  unite,
  type Design,
  type Region,
} from '@pressleaf/core';
import { bundledCatalog } from '@pressleaf/library';
import fc from 'fast-check';
import svgpath from 'svgpath';
import { designWith, randomDesigns } from './support/designs';
import { firstReleaseDesigns } from './support/firstReleaseDesigns';
import { drawnPieces } from './support/truth';

const catalog = bundledCatalog();
const COUNT = Number(process.env.DESIGNS ?? 4);
const LEAST_UNDERLAP_IN = 0.24;

const released = firstReleaseDesigns();
const motifs = [...new Set(released.flatMap(design => design.placements.map(placement => placement.motifId)))]
  .flatMap(id => catalog.motif(id) ?? [])
  .filter(motif => motif.category !== LETTERS_CATEGORY);

const tenths = (min: number, max: number) => fc.integer({ min: min * 10, max: max * 10 }).map(n => n / 10);

const anyObject = fc.record({
  motif: fc.constantFrom(...motifs),
  x: tenths(0, 20),
  y: tenths(0, 20),
  scale: tenths(1, 2),
  stretch: fc.oneof(fc.constant(1), tenths(1, 2)),
  rotationDeg: fc.integer({ min: 0, max: 359 }),
  flipH: fc.boolean(),
  underBorders: fc.boolean(),
});

/** Library motifs heaped on one another: enlarged, stretched, turned, tucked and over the edge. */
const heaps = fc
  .sample(fc.array(anyObject, { minLength: 3, maxLength: 5 }), { numRuns: COUNT, unbiased: true })
  .map(objects =>
    designWith({
      borderWidths: [2],
      placements: objects
        .flatMap(({ motif, ...pose }) => motifPlacements(motif, pose, randomUUID).map(each => ({ ...each, ...pose })))
        .map((placement, z) => ({ ...placement, z })),
    }),
  );

const cutOf = (design: Design) => runWhole(cutListOf(design, catalog)).pieces;

/** A point in each part of a region that is more than a hairline. */
const placesWiderThan = (widthIn: number, region: Region) => offset(region, -widthIn / 2).map(ring => ring[0]);

describe.each([...released.slice(0, 1), ...heaps, ...randomDesigns(2 * COUNT)])('design $#, as it is cut', design => {
  let layers: { name: string; whole: Region; showing: Region; parts: Region[]; cut: Region; showingOfCut: Region }[];

  beforeAll(() => {
    const pieces = cutOf(design);
    const stack = drawnPieces(design, 60).map(({ placement, outline }) => {
      const parts = pieces
        .filter(piece => piece.placed.placement === placement)
        .map(curvesOf)
        .map(({ pathData, matrix }) =>
          unite(
            flattenPath(
              svgpath(pathData)
                .matrix([...matrix])
                .toString(),
              0.001,
            ),
          ),
        );
      return { placement, whole: simplify(outline, 0.0003), parts, cut: parts.flat() };
    });
    expect([...new Set(pieces.map(piece => piece.placed.placement))]).toEqual(
      stack.filter(({ parts }) => parts.length > 0).map(({ placement }) => placement),
    );
    layers = stack.map((layer, index) => {
      const { motifId, pieceId, underBorders } = layer.placement;
      const seen = (kind: 'whole' | 'cut') =>
        stack
          .slice(index + 1)
          .reduce(
            (left, upper) => (mayTouch(left, upper[kind]) ? subtract(left, upper[kind]) : left),
            intersect(layer[kind], [boxRing(showingBox(design, underBorders))]),
          );
      return { ...layer, name: `${motifId} ${pieceId}`, showing: seen('whole'), showingOfCut: seen('cut') };
    });
  });

  const faults = (placesIn: (layer: (typeof layers)[number]) => unknown[]) =>
    layers.flatMap(layer => placesIn(layer).map(place => [layer.name, place]));
  const withinBinding = (region: Region) => intersect(region, offset([boxRing(showingBox(design, false))], -0.25));

  it('stacks into the picture that was designed', () => {
    expect(
      faults(({ showing, showingOfCut }) =>
        placesWiderThan(SLIVER_WIDTH_IN + 0.01, withinBinding(subtract(showing, showingOfCut))),
      ),
    ).toEqual([]);
    expect(
      faults(({ showing, showingOfCut }) =>
        placesWiderThan(SLIVER_WIDTH_IN + 0.01, withinBinding(subtract(showingOfCut, showing))),
      ),
    ).toEqual([]);
    expect(faults(({ cut, whole }) => placesWiderThan(0.01, subtract(cut, whole)))).toEqual([]);
  });

  it('has an underlap at every trimmed edge', () => {
    const tooShort = faults(({ whole, showing, cut }) => {
      const seen = offset(offset(withinBinding(showing), -SLIVER_WIDTH_IN), SLIVER_WIDTH_IN);
      const trimmedEdge = pointsOf(cut).filter(point => distanceToEdge(whole, point) > 0.02);
      return trimmedEdge.filter(point => distanceToEdge(seen, point) < LEAST_UNDERLAP_IN).slice(0, 1);
    });
    expect(tooShort).toEqual([]);
  });

  it('leaves every part as cuttable as its piece was', () => {
    const frailties = (parts: Region[]) => parts.flatMap(part => narrowPart(part, CUTTABLE.widthIn - 0.01) ?? []);
    const wasCuttable = (whole: Region) =>
      frailties(islands(whole)).length === 0 &&
      islands(whole).every(part => !narrowPart(part, CUTTABLE.widthIn + 0.002));
    expect(faults(({ whole, parts }) => (wasCuttable(whole) ? frailties(parts) : []))).toEqual([]);
  });
});

describe('trimming', () => {
  const labelsOf = (design: Design) => cutOf(design).map(piece => piece.label);
  const hill = { shape: 'square', scale: 9, stretch: 0.2 } as const;

  it('divides a piece only where its parts show far apart', () => {
    const behind = (halfWidthIn: number) =>
      designWith({ pieces: [hill, { shape: 'square', scale: halfWidthIn, stretch: 2 }] });
    expect(labelsOf(behind(1.4))).toEqual(['1', '2']);
    expect(labelsOf(behind(4))).toEqual(['1a', '1b', '2']);
  });

  it('makes no hole for an eye, but does for something large', () => {
    const ringsUnder = (scale: number) =>
      cutOf(
        designWith({
          pieces: [
            { shape: 'square', scale: 6, rotationDeg: 30 },
            { shape: 'square', scale },
          ],
        }),
      )[0]?.outline.length;
    expect([1, 3].map(ringsUnder)).toEqual([1, 2]);
  });

  it('leaves a small piece whole', () => {
    const design = designWith({
      pieces: [
        { shape: 'square', scale: 0.8 },
        { shape: 'square', scale: 3, x: 12.3 },
      ],
    });
    expect(cutOf(design)[0]?.trimmed).toBe(false);
  });

  it('keeps cloth under a crack between two covers', () => {
    const cover = (x: number) => ({ shape: 'square', scale: 4, x, y: 12 }) as const;
    const [lower] = cutOf(designWith({ pieces: [{ shape: 'square', scale: 4 }, cover(5.995), cover(14.005)] }));
    expect(lower).toMatchObject({ trimmed: true, box: { bottom: 14 } });
  });

  it('does not lose a band that many pieces each show a sliver of', () => {
    const pieces = Array.from({ length: 50 }, (_, index) => ({ shape: 'square', x: 10 + index / 100 }) as const);
    expect(Math.min(...cutOf(designWith({ pieces })).map(piece => piece.box.left))).toBeLessThan(9 + SLIVER_WIDTH_IN);
  });

  it('gives trimmed pieces smooth curves with few nodes', () => {
    const trimmed = released
      .slice(0, 1)
      .flatMap(cutOf)
      .filter(piece => piece.trimmed);
    const nodes = sumOf(trimmed, piece => curvesOf(piece).pathData.match(/[LC]/g)?.length ?? 0);
    expect(trimmed.length).toBeGreaterThan(30);
    expect(nodes).toBeLessThan(sumOf(trimmed, piece => pointsOf(piece.outline).length) / 3);
  });

  it('trims again only what an edit moves or uncovers, and nothing for a new fabric', () => {
    const design = designWith({
      pieces: [5, 15].flatMap(y => [{ ...hill, y }, { shape: 'square', scale: 3, x: 3, y } as const]),
    });
    const edited = (changes: object) => ({
      ...design,
      placements: design.placements.map(each => (each.z === 1 ? { ...each, ...changes } : each)),
    });
    const before = cutOf(design);
    const reused = (after: Design) => cutOf(after).map((piece, index) => piece.outline === before[index]?.outline);
    expect(reused(edited({ fabricId: 'plum' }))).toEqual([true, true, true, true]);
    expect(reused(edited({ x: 4 }))).toEqual([false, false, true, true]);
    expect(cutOf(edited({ x: 4 }))[0]?.box.left).toBeCloseTo(7 - 0.25, 1);
  });
});
