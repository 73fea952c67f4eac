import fc from 'fast-check';
import {
  applyMatrix,
  boxContainsBox,
  boxesOverlap,
  boxOfPoints,
  cutListOf,
  fabricIdsOf,
  growBox,
  pointsOf,
  runWhole,
} from '../src';
import { layInRows, materialsOf, PLAIN_CLOTH, type BorderCut, type Cut } from '../src/yardage';
import { catalog, quilt } from './support/houseQuilt';

describe('the cuts', () => {
  const eighths = (min: number, max: number) => fc.integer({ min: min * 8, max: max * 8 }).map(n => n / 8);
  const anyPiece = fc.record({
    fabricId: fc.constantFrom('red', 'sky', 'border-1', 'streaks'),
    flipH: fc.boolean(),
    flipV: fc.boolean(),
    x: eighths(-20, 140),
    y: eighths(-20, 140),
    scale: eighths(0.125, 10),
    rotationDeg: fc.integer({ min: 0, max: 359 }),
    underBorders: fc.boolean(),
  });
  const anyQuilt = fc
    .tuple(eighths(6, 120), eighths(6, 120), fc.array(eighths(0.5, 12), { maxLength: 3 }), fc.array(anyPiece))
    .map(parts => quilt(...parts));

  /** Cuts the lengths that fit from whole strips, and the others from the untouched strips joined up. */
  function yieldsAllFourSides({ strips, sideIn, topIn }: BorderCut) {
    const left = Array<number>(strips).fill(40);
    const lengths = [sideIn, sideIn, topIn, topIn].sort((a, b) => b - a);
    for (const length of lengths.filter(each => each <= 40)) {
      const strip = left.findIndex(room => room >= length);
      if (strip < 0) return false;
      left[strip] = (left[strip] ?? 0) - length;
    }
    const joinedIn = left.filter(room => room === 40).length * 39.5 + 0.5;
    return joinedIn >= lengths.filter(each => each > 40).reduce((sum, each) => sum + each, 0);
  }

  function clothFor(cut: Cut) {
    if (cut.kind === 'border') expect(yieldsAllFourSides(cut)).toBe(true);
    if ('strips' in cut) return cut.strips * cut.stripWidthIn;
    if (cut.kind === 'applique') return cut.clothIn;
    const { panels, size, seamIn } = cut;
    const sewnIn = panels.count * panels.widthIn - 2 * seamIn * (panels.count - 1);
    expect(panels.widthIn).toBeLessThanOrEqual(40);
    expect([size.widthIn, size.heightIn]).toContain(panels.lengthIn);
    expect(sewnIn * panels.lengthIn).toBeGreaterThanOrEqual(size.widthIn * size.heightIn);
    return panels.count * panels.lengthIn;
  }

  it('fit in Buy with an inch to spare, and Buy is no more than that needs', () => {
    fc.assert(
      fc.property(anyQuilt, design => {
        const { lines } = materialsOf(design, catalog);
        const placements = runWhole(cutListOf(design, catalog)).pieces.map(piece => piece.placed.placement);
        expect(lines.map(line => line.fabricId).sort()).toEqual(fabricIdsOf({ ...design, placements }).sort());
        for (const { cuts, yards, buyYards, reason } of lines) {
          const neededIn = cuts.reduce((sum, cut) => sum + clothFor(cut), 1);
          expect(buyYards * 36).toBeGreaterThanOrEqual(Math.max(neededIn, yards * 36));
          expect(buyYards * 36).toBeLessThan(Math.max(neededIn, yards * 36) + 4.5);
          expect(reason !== null).toBe(buyYards > yards);
        }
      }),
      { numRuns: 300 },
    );
  });

  it('are laid out apart within the cloth bought, with each piece mirrored on its patch and its print upright', () => {
    fc.assert(
      fc.property(anyQuilt, fc.constantFrom('sky', 'streaks'), (plain, fabricId) => {
        const design = {
          ...plain,
          backgroundFabricId: fabricId,
          borders: plain.borders.map(each => ({ ...each, fabricId })),
        };
        const { pieces } = runWhole(cutListOf(design, catalog));
        for (const { layout, buyYards, look } of materialsOf(design, catalog).lines) {
          const cloth = { left: 0, top: 0, right: 40, bottom: buyYards * 36 - 1 };
          const boxes = layout.map(area => growBox(area.box, -0.001));
          expect(boxes.filter(box => !boxContainsBox(cloth, box))).toEqual([]);
          expect(boxes.filter((box, at) => boxes.slice(0, at).some(other => boxesOverlap(box, other)))).toEqual([]);
          for (const { label, outline, placed } of pieces.filter(
            piece => piece.placed.placement.fabricId === look?.id,
          )) {
            const [area, ...otherPanels] = layout.filter(each => each.label === label);
            expect(area?.matrix === undefined).toBe(otherPanels.length > 0);
            if (!area?.matrix) continue;
            const { matrix, box } = area;
            expect(boxContainsBox(growBox(box, -0.249), boxOfPoints(pointsOf(outline), matrix))).toBe(true);
            expect(matrix[0] * matrix[3] - matrix[1] * matrix[2]).toBeCloseTo(-1);
            const [foot, head] = [0, -1].map(y => applyMatrix(matrix, applyMatrix(placed.matrix, { x: 0, y })).y);
            if (look?.directional) expect(Number(foot) - Number(head)).toBeCloseTo(placed.placement.scale);
          }
        }
      }),
      { numRuns: 150 },
    );
  });

  it('leave room for every appliqué patch', () => {
    const anyPatches = fc.array(fc.record({ widthIn: eighths(0.5, 50), heightIn: eighths(0.5, 50) }), {
      size: 'medium',
    });
    fc.assert(
      fc.property(anyPatches, patches => {
        const sides = patches.map(
          ({ widthIn, heightIn }) => [Math.min(widthIn, heightIn), Math.max(widthIn, heightIn)] as const,
        );
        const area = sides.reduce((sum, [short, long]) => sum + short * long, 0);
        // No two of these fit side by side.
        const endToEnd = sides
          .filter(([short]) => short > 20)
          .reduce((sum, [short, long]) => sum + (long > 40 ? long : short), 0);
        expect(layInRows(patches, PLAIN_CLOTH, 0.25).lengthIn).toBeGreaterThanOrEqual(Math.max(area / 40, endToEnd));
      }),
    );
  });

  it('put as many equal patches in a row as fit', () => {
    fc.assert(
      fc.property(eighths(0.5, 40), fc.integer({ min: 1, max: 200 }), (side, count) => {
        const patches = Array.from({ length: count }, () => ({ widthIn: side, heightIn: side }));
        expect(layInRows(patches, PLAIN_CLOTH, 0.25).lengthIn).toBe(Math.ceil(count / Math.floor(40 / side)) * side);
      }),
    );
  });
});
