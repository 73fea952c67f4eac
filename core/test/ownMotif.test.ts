import fc from 'fast-check';
import * as core from '../src';
import { emptyDesign, nextId } from './support';

const rectangle = (left: number, top: number, width: number, height: number) => [
  core.boxRing({ left, top, right: left + width, bottom: top + height }),
];

const finishing = (regions: core.Region[], options: core.FinishOptions = {}) =>
  core.finishOwnMotif(
    regions.map(region => ({ name: 'patch', fabricId: 'gold', region })),
    { title: 'Patches', category: 'Drawn shapes', madeAt: new Date(0), ...options },
    nextId,
  );

const boundsOnQuilt = ({ motif, center }: core.OwnMotif) =>
  motif.pieces.map(piece => core.boxOfPoints(core.shapeOf(piece).hull, [1, 0, 0, 1, center.x, center.y]));

test('pieces stay where they were on the quilt, and the lower runs under the one that it meets', () => {
  const made = core.runWhole(
    finishing([rectangle(10, 20, 3, 2), rectangle(13, 20, 4, 2)], { underlapIn: 0.25, overhang: false }),
  );
  expect(boundsOnQuilt(made).map(box => Object.values(box))).toEqual([
    [10, 20, 13.25, 22].map(inches => expect.closeTo(inches, 2)),
    [13, 20, 17, 22].map(inches => expect.closeTo(inches, 2)),
  ]);
  expect(made.motif.pieces.map(piece => piece.name)).toEqual(['left patch', 'right patch']);
});

test('it says which layer each piece came from, and what was left out', () => {
  const twoIslands = [...rectangle(0, 0, 2, 2), ...rectangle(5, 0, 2, 2)];
  const made = core.runWhole(finishing([rectangle(0.5, 0.5, 1, 1), twoIslands, rectangle(0, 5, 4, 0.03)]));
  expect(made.layerIndexes).toEqual([1, 1]);
  expect(made.dropped.map(part => part.reason).sort()).toEqual(['hidden', 'too small']);
});

test('it takes more pieces than a library motif may have, pausing at each with rising progress', () => {
  const tiles = Array.from({ length: 100 }, (_, index) => rectangle(index % 10, Math.floor(index / 10), 1, 1));
  const shares = [...finishing(tiles, { underlapIn: 0.15 })].flatMap(share => (share ? Number(share.toFixed(6)) : []));
  expect(shares.length).toBeGreaterThan(tiles.length);
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  const { motif } = core.runWhole(finishing(tiles));
  expect(new Set(core.ownMotifSchema.parse(motif).pieces.map(piece => piece.pieceId)).size).toBe(100);
});

test.each([
  ['too thin to cut', []],
  ['too thin to cut', [[]]],
  ['too thin to cut', [rectangle(0, 0, 9, 0.03)]],
  ['at most 192 in across', [rectangle(0, 0, 200, 3)]],
])('it refuses what is %s', (reason, regions) => {
  expect(() => core.runWhole(finishing(regions))).toThrow(reason);
});

test('any scribble is drawn as valid, cuttable pieces', () => {
  const inches = fc.integer({ min: 0, max: 120 }).map(tenths => tenths / 10);
  const scribbles = fc
    .array(fc.record({ x: inches, y: inches }), { minLength: 3, maxLength: 14 })
    .filter(points => core.holdsCircle(core.unite([points]), 1));
  fc.assert(
    fc.property(scribbles, points => {
      const stroke = { points, tremorIn: 0.05, fabricId: 'gold', drawnAt: new Date(0) };
      const [motif] = core.addDrawnShape(emptyDesign(), stroke, nextId).design.ownMotifs;
      expect(core.cuttabilityProblems(core.ownMotifSchema.parse(motif))).toEqual([]);
      expect(motif?.pieces.filter(({ pathData }) => core.crossesItself(core.flattenPath(pathData, 0.0001)))).toEqual(
        [],
      );
    }),
    { numRuns: 50 },
  );
});
