import * as core from '../src';
import { ALPHABET, catalog, designWith, nextId } from './support';

const allIds = (design: core.Design) => core.selectedIds(core.selectionOf(design.placements));
const unitSizes = (design: core.Design) =>
  core.unitsOf(design, core.placedPieces(design, catalog)).map(unit => core.objectsOf(unit.pieces).length);
const boxOf = (design: core.Design) => core.turnedBoxOf(design, core.placedPieces(design, catalog));

const square = designWith(['square', 5, 5]);
const settings = { count: 5, radiusIn: 6, factor: 0.5, turnDeg: 15 };
const wreath = core.makeWreath(square.design, catalog, square.ids[0], settings, nextId).design;
const word = { text: 'III', alphabet: ALPHABET, fabricId: 'gold', at: { x: 10, y: 10 } };
const both = core.addLettering(wreath, catalog, word, nextId).design;
const outer = core.plainGroup(nextId());
const grouped = core.groupObjects(both, allIds(both), outer);

test('a word and a wreath are still two things after being grouped and ungrouped', () => {
  expect(unitSizes(grouped)).toEqual([8]);
  expect(unitSizes(core.ungroupObjects(grouped, allIds(grouped)))).toEqual([5, 3]);
});

test.each([
  ['a wreath', wreath],
  ['a wreath from release 1.0.0, which has no entry', { ...wreath, groups: [] }],
  ['a group of groups', grouped],
])('%s knows its angle', (_, design) => {
  const setAngle = (from: core.Design, angle: number) =>
    core.transformObjects(from, allIds(from), { pivot: boxOf(from).center, degrees: angle - boxOf(from).angleDeg });
  const turned = setAngle(setAngle(design, 20), 20);
  expect(boxOf(turned).angleDeg).toBe(20);
  expect(boxOf(core.flipObjects(turned, catalog, allIds(turned), 'x')).angleDeg).toBe(340);
  expect(setAngle(turned, 0).placements).toEqual(
    design.placements.map(each => ({ ...each, x: expect.closeTo(each.x), y: expect.closeTo(each.y) })),
  );
});

test('a duplicate has groups, names and pins of its own', () => {
  const original = { ...core.setName(grouped, outer.id, 'Welcome sign'), pinnedObjectIds: [...square.ids[0]] };
  const copy = core.deleteObjects(
    core.duplicateObjects(original, allIds(original), nextId).design,
    allIds(original),
  ).design;
  expect(copy.names).toEqual([{ id: copy.groups.find(group => !group.parentId)?.id, name: 'Welcome sign' }]);
  expect(copy.pinnedObjectIds).toEqual(allIds(copy).slice(0, 1));
  expect(copy.groups).toContainEqual(expect.objectContaining({ kind: 'wreath', factor: 0.5, turnDeg: 15 }));
  expect(copy.groups.filter(({ id }) => core.groupOf(original, id))).toEqual([]);
  expect(unitSizes(core.ungroupObjects(copy, allIds(copy)))).toEqual([5, 3]);
});

test('the pieces of a pinned object stay pinned when it is broken apart', () => {
  const { design, ids } = designWith(['flag', 5, 5], ['square', 15, 15]);
  const pinned = { design: { ...design, pinnedObjectIds: [...ids[0]] }, selection: core.selectObjects(design, ids[0]) };
  const broken = core.breakApart(pinned, nextId).design;
  expect(broken.pinnedObjectIds).toEqual(allIds(broken).slice(0, 3));
});

test('groups nest no deeper than the limit', () => {
  const nest = (design: core.Design) => core.groupObjects(design, allIds(design), core.plainGroup(nextId()));
  expect(() => Array.from({ length: 20 }).reduce(nest, wreath)).toThrow('at most 20 deep');
});

test('an edit that would make more groups than a stored design may have is refused', () => {
  // Each piece is in a group that is in another.
  const inner = Array.from({ length: core.LIMITS.pieces / 2 }, () => ({
    ...core.plainGroup(nextId()),
    parentId: nextId(),
  }));
  const full = core.readDesign({
    ...square.design,
    placements: inner.map(({ id }, z) => ({ ...square.design.placements[0], id, objectId: id, groupId: id, z })),
    groups: inner.flatMap(group => [group, core.plainGroup(group.parentId)]),
  });
  expect(() => core.groupObjects(full, allIds(full), outer)).toThrow('at most 4,000 groups');
});
