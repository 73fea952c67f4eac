import * as core from '../src';
import { catalog, designWith, nextId } from './support';

const allIds = (design: core.Design) => core.selectedIds(core.selectionOf(design.placements));
const objectsIn = (design: core.Design) => core.objectsOf(core.placedPieces(design, catalog));
const summary = (design: core.Design) =>
  objectsIn(design).map(({ pieces: [{ placement }] }) => {
    const { x, y, rotationDeg, flipH, flipV } = placement;
    return `${+x.toFixed(2)},${+y.toFixed(2)} ${rotationDeg}°${flipH ? 'H' : ''}${flipV ? 'V' : ''}`;
  });
const repeated = (design: core.Design, repeat: core.Repeat) =>
  core.repeatObjects(design, catalog, allIds(design), repeat, nextId).design;

test('a row spreads evenly across the block, shrinking to fit, as one group', () => {
  const row = repeated(designWith(['square', 3, 4]).design, { layout: 'row', count: 5 });
  expect(summary(row)).toEqual(['2,4 0°', '6,4 0°', '10,4 0°', '14,4 0°', '18,4 0°']);
  expect(row.placements[0]?.scale).toBe(0.85);
  expect(core.unitsOf(row, core.placedPieces(row, catalog))).toHaveLength(1);
});

test.each([
  ['mirrored', ['16,5 0°', '16,15 0°V', '4,15 0°HV', '4,5 0°H']],
  ['turned', ['16,5 0°', '15,16 90°', '4,15 180°', '5,4 270°']],
] as const)('%s corners start from the nearest one and keep the same margin', (facing, expected) => {
  const { design } = designWith(['flag', 13, 7]);
  expect(summary(repeated(design, { layout: 'corners', facing, factor: 1, spacingIn: 1 }))).toEqual(expected);
});

describe.each(['turned', 'upright'] as const)('%s along a border', facing => {
  test.each(['square', 'flag', 'hill'] as const)('every %s lies on the border, on all four sides', name => {
    const border = { id: nextId(), order: 0, widthIn: 4, fabricId: 'blue' };
    const design = { ...designWith([name, 10, 10]).design, blockHeightIn: 32, borders: [border] };
    const result = repeated(design, { layout: 'border', facing });
    const pieces = core.placedPieces(result, catalog);
    const ring = core.subtract([core.boxRing(core.quiltBox(design))], [core.boxRing(core.blockBox(design))]);
    expect(core.subtract(core.unite(...pieces.map(core.outlineOf)), ring)).toEqual([]);
    expect(core.boxContainsBox(core.boundsOf(pieces), core.blockBox(design))).toBe(true);
    expect(result.placements.filter(each => each.underBorders)).toEqual([]);
  });
});

test('the sides of a border keep the spacing of its top', () => {
  const border = { id: nextId(), order: 0, widthIn: 4, fabricId: 'blue' };
  const design = { ...designWith(['square', 10, 10]).design, blockHeightIn: 32, borders: [border] };
  expect(summary(repeated(design, { layout: 'border', count: 3 })).join(' / ')).toBe(
    '-2,-2 315° / 10,-2 0° / 22,-2 45° / 22,10 90° / 22,22 90° / 22,34 135° / 10,34 180° / -2,34 225° / -2,22 270° / -2,10 270°',
  );
});

describe('a wreath that is opened again', () => {
  const settings = { count: 4, radiusIn: 6, factor: 0.5, turnDeg: 15 };
  const source = designWith(['flag', 3, 4], ['square', 6, 4]).design;
  const read = (design: core.Design) => core.readWreath(design, catalog, allIds(design)) as core.PlacedWreath;
  const movedWreath = (wreath: core.Wreath) => {
    const made = core.makeWreath(source, catalog, allIds(source), wreath, nextId).design;
    const moved = core.transformObjects(made, allIds(made), { factor: 2, degrees: 20, shift: { x: 3, y: -9 } });
    return core.flipObjects(moved, catalog, allIds(made), 'x');
  };
  const wreath = movedWreath(settings);

  test('changes as if it had been made that way before it was moved, turned, sized and flipped', () => {
    expect(read(wreath).settings).toEqual({ count: 4, radiusIn: 12, factor: 1, turnDeg: -15 });
    const changed = core.changeWreath(
      wreath,
      read(wreath),
      { count: 6, radiusIn: 10, factor: 0.8, turnDeg: 0 },
      nextId,
    );
    expect(summary(changed.design)).toEqual(summary(movedWreath({ count: 6, radiusIn: 5, factor: 0.4, turnDeg: 0 })));
  });

  test('keeps the fabrics of each repeat, and continues them', () => {
    const everyOther = read(wreath).members.flatMap((member, index) => (index % 2 ? member.objectIds : []));
    const recolored = core.changeObjects(wreath, everyOther, () => ({ fabricId: 'gold' }));
    const { design } = core.changeWreath(recolored, read(recolored), { ...settings, count: 6 }, nextId);
    const squares = design.placements.filter(({ motifId }) => motifId === 'square');
    expect(squares.map(({ fabricId }) => fabricId)).toEqual(['red', 'gold', 'red', 'gold', 'red', 'gold']);
  });

  test('finds its center after a repeat was deleted', () => {
    const { hub, members } = read(wreath);
    const rest = read(core.deleteObjects(wreath, members[0].objectIds).design);
    expect(rest).toMatchObject({
      hub: { x: expect.closeTo(hub.x), y: expect.closeTo(hub.y) },
      settings: { count: 3, radiusIn: 12 },
    });
  });
});
