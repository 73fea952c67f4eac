import fc from 'fast-check';
import * as core from '../src';
import { catalog, designWith, emptyDesign, MOTIFS, nextId } from './support';

const boxOf = (design: core.Design) => core.turnedBoxOf(design, core.placedPieces(design, catalog));
const boundsOf = (design: core.Design, ids: core.ObjectIds) => core.boundsOf(core.piecesOf(design, catalog, ids));
const near = ({ x, y }: core.Point) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });

describe('stretching', () => {
  const flag = designWith(['flag', 9, 10]);
  const cloth = [flag.design.placements[1]?.id ?? ''];
  const wreath = { count: 8, radiusIn: 5, factor: 0.4, turnDeg: 0 };

  test.each([
    ['an object', flag.design],
    ['a flipped object', core.flipObjects(flag.design, catalog, flag.ids[0], 'y')],
    [
      'an object with a tilted piece',
      core.transformPieces(flag.design, cloth, { pivot: { x: 6, y: 7 }, degrees: -20 }),
    ],
    ['a wreath', core.makeWreath(flag.design, catalog, flag.ids[0], wreath, nextId).design],
  ])('%s, at any angle, takes the width asked and keeps its height, center and angle', (_, upright) => {
    const ids = core.selectedIds(core.selectionOf(upright.placements));
    fc.assert(
      fc.property(fc.nat(359), fc.integer({ min: 5, max: 25 }), (degrees, tenths) => {
        const design = core.transformObjects(upright, ids, { degrees });
        const { center, heightIn, ...box } = boxOf(design);
        const widthIn = (box.widthIn * tenths) / 10;
        expect(boxOf(core.stretchToBox(design, catalog, ids, { widthIn }))).toEqual({
          center: near(center),
          widthIn: expect.closeTo(widthIn, 1.7),
          heightIn: expect.closeTo(heightIn, 1.7),
          angleDeg: degrees,
        });
      }),
      { numRuns: 30 },
    );
  });

  test.each([0, 90])('at %d°, reaches both ends of its range and is refused beyond them', degrees => {
    const design = core.transformObjects(flag.design, flag.ids[0], { degrees, factor: 2 });
    const { min, max } = core.stretchRange(design.placements, degrees, 'y');
    const stretch = (factor: number) => core.stretchToBox(design, catalog, flag.ids[0], { heightIn: 16 * factor });
    expect([min, max].map(factor => stretch(factor).placements[0]?.stretch)).toEqual([0.1, 10]);
    expect(() => stretch(max * 1.01)).toThrow('stretched to 10 times');
  });
});

test.each([
  [30, 20],
  [10, 20],
  [20, 32],
  [60, 12],
])('hills still span a block that is scaled to %d×%d, and reach its bottom', (widthIn, heightIn) => {
  const { design, ids } = designWith(['hill', 10, 17.6], ['square', 5, 12]);
  const resized = core.resizeBlock(design, catalog, { widthIn, heightIn }, 'scaled');
  const hill = boundsOf(resized, ids[0]);
  expect(hill).toMatchObject({ left: expect.closeTo(-0.25), right: expect.closeTo(widthIn + 0.25) });
  expect(hill.bottom).toBeGreaterThanOrEqual(heightIn);
  expect(core.placementsOf(resized, ids[1])).toMatchObject([{ stretch: 1 }]);
});

test('a new motif lies wholly on a block of any shape, and is no speck on it', () => {
  const side = fc.integer({ min: 6, max: 120 });
  const at = fc.record({ x: fc.integer({ min: -50, max: 150 }), y: fc.integer({ min: -50, max: 150 }) });
  fc.assert(
    fc.property(
      side,
      side,
      at,
      fc.constantFrom(MOTIFS.flag, MOTIFS.hill),
      (blockWidthIn, blockHeightIn, point, motif) => {
        const { design, selection } = core.addMotif(emptyDesign({ blockWidthIn, blockHeightIn }), motif, point, nextId);
        const bounds = boundsOf(design, core.selectedIds(selection));
        const room = core.cuttingBox(design, motif === MOTIFS.hill);
        expect(core.boxContainsBox(core.growBox(room, 0.01), bounds)).toBe(true);
        expect(core.boxHeight(bounds)).toBeGreaterThan(Math.min(blockWidthIn, blockHeightIn) / 5);
      },
    ),
  );
});
