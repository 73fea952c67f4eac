import fc from 'fast-check';
import {
  boxCenter,
  boundsOf,
  readDesign,
  EMPTY_HISTORY,
  flipObjects,
  inStackOrder,
  missingArtwork,
  NO_SELECTION,
  applyMatrix,
  piecesOf,
  placedPieces,
  travelTo,
  type Design,
  type Timeline,
} from '../src';
import { catalog, designWith } from './support';
import { anyStep } from './support/randomEdits';

const start: Timeline = {
  design: designWith(['hill', 10, 16], ['flag', 8, 9], ['square', 11, 10]).design,
  selection: NO_SELECTION,
  history: EMPTY_HISTORY,
};
const steps = (count: number) => fc.array(anyStep, { minLength: count, maxLength: count });
const edited = (count: number) => steps(count).map(all => all.reduce((timeline, step) => step(timeline), start));

test('any 50 edits undo to the exact start and redo to the exact end, also after the history is stored', () => {
  fc.assert(
    fc.property(edited(50), end => {
      const undone = travelTo(JSON.parse(JSON.stringify(end)), 0);
      expect(undone.design).toEqual(start.design);
      expect(travelTo(undone, 50).design).toEqual(end.design);
    }),
    { numRuns: 60 },
  );
});

const measures = (design: Design) =>
  JSON.stringify(placedPieces(design, catalog).map(({ placement, matrix, bounds }) => [placement, matrix, bounds]));

test('every edit leaves a valid design that survives save and load, and measures as it would afresh', () => {
  fc.assert(
    fc.property(steps(30), all => {
      all.reduce((timeline, step) => {
        const next = step(timeline);
        const { design } = next;
        expect(readDesign(JSON.parse(JSON.stringify(design)))).toEqual(design);
        const afresh = { ...design, placements: design.placements.map(placement => ({ ...placement })) };
        expect(measures(design)).toBe(measures(afresh));
        expect(missingArtwork(design, catalog).motifIds).toEqual([]);
        expect(design.ownMotifs.filter(own => !design.placements.some(({ motifId }) => motifId === own.id))).toEqual(
          [],
        );
        expect(
          design.placements.filter(({ rotationDeg }) => !Number.isInteger(rotationDeg) || rotationDeg > 359),
        ).toEqual([]);
        const owners = inStackOrder(design.placements).map(placement => placement.objectId);
        const unbrokenRuns = owners.filter((id, index) => id !== owners[index - 1]);
        expect(unbrokenRuns).toEqual([...new Set(owners)]);
        return next;
      }, start);
    }),
    { numRuns: 40 },
  );
});

describe('flipping', () => {
  const cases = fc
    .tuple(edited(12), fc.array(fc.nat(), { minLength: 1, maxLength: 4 }), fc.constantFrom('x' as const, 'y' as const))
    .map(([{ design }, picks, axis]) => {
      const ids = picks.flatMap(pick => design.placements[pick % design.placements.length]?.objectId ?? []);
      return { design, ids, axis, flipped: flipObjects(design, catalog, ids, axis) };
    });

  test('twice changes nothing', () => {
    fc.assert(
      fc.property(cases, ({ design, ids, axis, flipped }) => {
        expect(flipObjects(flipped, catalog, ids, axis)).toEqual(design);
      }),
      { numRuns: 300 },
    );
  });

  test('mirrors every point through the middle of the selection, on the screen’s axes', () => {
    fc.assert(
      fc.property(cases, ({ design, ids, axis, flipped }) => {
        const before = piecesOf(design, catalog, ids);
        const mirror = boxCenter(boundsOf(before))[axis];
        const corner = { x: 1, y: 2 };
        const expected = before
          .map(({ matrix }) => applyMatrix(matrix, corner))
          .map(at => ({ ...at, [axis]: 2 * mirror - at[axis] }))
          .map(({ x, y }) => ({ x: expect.closeTo(x, 3), y: expect.closeTo(y, 3) }));
        expect(piecesOf(flipped, catalog, ids).map(({ matrix }) => applyMatrix(matrix, corner))).toEqual(expected);
      }),
    );
  });
});
