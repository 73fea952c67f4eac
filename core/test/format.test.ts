import fc from 'fast-check';
import * as core from '../src';
import { materialsOf } from '../src/yardage';
import { catalog, designWith, emptyDesign, MOTIFS, nextId } from './support';

const asFormat1 = (design: core.Design) => {
  const { groups, bindingFabricId, ownFabrics, names, pinnedFabricIds, pinnedObjectIds, ...older } = design;
  return { ...older, format: 1, placements: design.placements.map(({ stretch, ...placement }) => placement) };
};

const withPlacements = (design: core.Design, fields: Partial<core.Placement>) => ({
  ...design,
  placements: design.placements.map(placement => ({ ...placement, ...fields })),
});

const aGroup = (parentId: string | null = null): core.Group => ({ id: nextId(), parentId, angleDeg: 0, kind: 'group' });
const GINGHAM = { id: 'own-gingham', name: 'Gingham', color: '#aa3344', repeatIn: 4, pictureId: 'a'.repeat(64) };

describe('reading a design', () => {
  const design = core.readDesign(designWith(['flag', 5, 5]).design);

  test('format 1 becomes format 2, as does format 1 with its number raised', () => {
    expect(core.readDesign(asFormat1(design))).toEqual({ ...design, format: 2 });
    expect(core.readDesign({ ...asFormat1(design), format: 2 })).toEqual(design);
    expect(() => core.readDesign({ ...design, format: 3 })).toThrow('newer version');
  });

  test('an upgraded design compares as its format 1 text, and each new field tells it apart', () => {
    expect(core.comparableText(design)).toBe(JSON.stringify(asFormat1(design)));
    const changes = [
      {},
      withPlacements(design, { stretch: 2 }),
      { groups: [aGroup()] },
      { bindingFabricId: 'red' },
      { ownFabrics: [GINGHAM] },
      { names: [{ id: nextId(), name: 'Banner' }] },
      { pinnedFabricIds: ['red'] },
      { pinnedObjectIds: [nextId()] },
    ];
    expect(new Set(changes.map(change => core.comparableText({ ...design, ...change }))).size).toBe(changes.length);
  });

  test('a group cannot contain itself', () => {
    const inner = aGroup();
    const outer = aGroup(inner.id);
    expect(() => core.readDesign({ ...design, groups: [{ ...inner, parentId: outer.id }, outer] })).toThrow('nest');
  });
});

describe('a stretched piece', () => {
  const design = withPlacements(designWith(['square', 10, 10]).design, { scale: 2, stretch: 0.25, rotationDeg: 90 });
  const pieces = core.placedPieces(design, catalog);

  test('is stretched before it is turned, for its bounds, area and touches', () => {
    expect(Object.values(pieces[0].bounds).map(core.roundStored)).toEqual([9, 6, 11, 14]);
    expect(core.areaOf(pieces[0])).toBe(16);
    const touched = (x: number, y: number) => core.hitTest(design, pieces, { x, y }, 0.25).kind;
    expect([touched(10, 13.5), touched(11.2, 10), touched(11.3, 10)]).toEqual(['piece', 'piece', 'background']);
  });

  test('keeps its cloth at true scale both ways', () => {
    const [a, b, c, d] = pieces[0].matrix;
    const { tileSide } = core.clothLayout(pieces[0], 8);
    expect([Math.hypot(a, b) * tileSide, Math.hypot(c, d) * tileSide]).toEqual([8, 8]);
  });

  test('is too small to cut once it is flattened too far', () => {
    const tooSmall = (stretch: number) =>
      core.checkDesign(withPlacements(designWith(['flag', 9, 9]).design, { stretch }), catalog).faults.tooSmall;
    expect(tooSmall(1)).toEqual([]);
    expect(tooSmall(0.2).map(({ piece }) => piece.name)).toContain('dot');
  });

  test('takes the yardage of its stretched area', () => {
    const large = { ...designWith(['square', 10, 10]).design, blockWidthIn: 100, blockHeightIn: 100 };
    const yards = (stretch: number) =>
      materialsOf(withPlacements(large, { x: 50, y: 50, scale: 5, stretch }), catalog).lines[1].yards;
    expect([yards(1), yards(4)]).toEqual([0.375, 1.375]);
  });
});

test('a chosen binding counts as a fabric, and otherwise follows the outermost border', () => {
  const bordered = core.addBorder(emptyDesign(), { id: nextId(), widthIn: 2, fabricId: 'blue' });
  expect([emptyDesign(), bordered].map(core.bindingFabricIdOf)).toEqual(['white', 'blue']);
  const bound = { ...bordered, bindingFabricId: 'red' };
  expect([bordered, bound].map(core.fabricCount)).toEqual([2, 3]);
  expect(materialsOf(bound, catalog).lines[2]).toMatchObject({ fabricId: 'red', uses: ['Binding'] });
});

test('what only a deleted object used goes with it', () => {
  const { design, ids } = designWith(['square', 5, 5]);
  const outer = aGroup();
  const inner = aGroup(outer.id);
  const full = {
    ...withPlacements(design, { groupId: inner.id, fabricId: GINGHAM.id }),
    groups: [outer, inner],
    ownFabrics: [GINGHAM],
    names: [{ id: outer.id, name: 'Porch' }],
    pinnedFabricIds: [GINGHAM.id],
    pinnedObjectIds: [...ids[0]],
  };
  expect(core.withoutUnused(full)).toEqual(full);
  expect(core.deleteObjects(full, ids[0]).design).toEqual({ ...design, placements: [] });
});

describe('an undo step', () => {
  const shapes = Array.from({ length: 6 }, (_, index) => ({ ...MOTIFS.flag, id: `own-${index}` }));
  const design = emptyDesign();

  test('holds only the shape that changed, once', () => {
    const patches = core.diffDesigns({ ...design, ownMotifs: shapes.slice(1) }, { ...design, ownMotifs: shapes });
    expect(JSON.stringify(patches).match(/"pieces"/g)).toHaveLength(1);
  });

  test('turns any list of shapes into any other, and back', () => {
    const lists = fc
      .tuple(fc.shuffledSubarray(shapes), fc.nat(6))
      .map(([list, renamed]) => list.map((shape, index) => (index === renamed ? { ...shape, title: 'New' } : shape)))
      .map(ownMotifs => ({ ...design, ownMotifs }));
    fc.assert(
      fc.property(lists, lists, (from, to) => {
        const { forward, back } = JSON.parse(JSON.stringify(core.diffDesigns(from, to)));
        expect([core.applyPatch(from, forward), core.applyPatch(to, back)]).toEqual([to, from]);
      }),
    );
  });
});
