import fc from 'fast-check';
import * as core from '../../src';
import { shapingEdits } from './shapingEdits';
import { ALPHABET, catalog, FABRICS, MOTIFS, nextId } from '.';

type Edit = (draft: core.Draft, ids: core.ObjectIds) => core.Design | core.Draft;

const between = (min: number, max: number) => fc.integer({ min: min * 997, max: max * 997 }).map(value => value / 997);
const point = fc.record({ x: between(-5, 25), y: between(-5, 25) });
const axis = fc.constantFrom<core.Axis>('x', 'y');
const toward = fc.constantFrom<core.Toward>('front', 'back');
const fabricId = fc.constantFrom('red', 'blue', 'white', 'gold');
const ALPHABETS = [ALPHABET, { ...ALPHABET, id: 'joined', joined: true, kerningIn: { IÉ: -2 } }];
const words = fc.record({
  text: fc.constantFrom('IÉ I', 'I\nÉI'),
  alphabet: fc.constantFrom(...ALPHABETS),
  arcDeg: fc.constantFrom(0, 90, -200),
});
const borderId = (design: core.Design, index: number) => design.borders[index % design.borders.length]?.id ?? '';

const edit = <Values extends unknown[]>(
  inputs: { [Index in keyof Values]: fc.Arbitrary<Values[Index]> },
  make: (...values: Values) => Edit,
) => fc.tuple<Values>(...inputs).map(values => make(...values));

const addition = edit(
  [fc.constantFrom(...Object.values(MOTIFS)), point],
  (motif, at) =>
    ({ design }) =>
      core.reuseFabrics(core.addMotif(design, motif, at, nextId), catalog),
);

const anyEdit: fc.Arbitrary<Edit> = fc.oneof(
  ...shapingEdits(catalog, point),
  addition,
  addition,
  edit(
    [between(1, 30), between(1, 30)],
    (widthIn, heightIn) =>
      ({ design }, ids) =>
        core.stretchToBox(design, catalog, ids, { widthIn, heightIn }),
  ),
  edit([point, between(2, 8), between(-90, 90)], (pivot, quarters, degrees) => ({ design }, ids) => {
    const pieceIds = core
      .placementsOf(design, ids)
      .slice(-1)
      .map(({ id }) => id);
    return core.transformPieces(design, pieceIds, { pivot, factor: quarters / 4, degrees });
  }),
  edit(
    [point, between(1, 8), between(-400, 400), point],
    (pivot, quarters, degrees, shift) =>
      ({ design }, ids) =>
        core.transformObjects(design, ids, { pivot, factor: quarters / 4, degrees, shift }),
  ),
  edit(
    [axis],
    along =>
      ({ design }, ids) =>
        core.flipObjects(design, catalog, ids, along),
  ),
  edit(
    [toward],
    end =>
      ({ design }, ids) =>
        core.stepInStack(design, catalog, ids, end),
  ),
  edit(
    [toward],
    end =>
      ({ design }, ids) =>
        core.moveToEnd(design, catalog, ids, end),
  ),
  edit(
    [fc.boolean()],
    under =>
      ({ design }, ids) =>
        core.setUnderBorders(design, ids, under),
  ),
  edit(
    [fc.boolean()],
    locked =>
      ({ design }, ids) =>
        core.setLocked(design, ids, locked),
  ),
  edit(
    [fc.boolean()],
    grouped =>
      ({ design }, ids) =>
        grouped ? core.groupObjects(design, ids, core.plainGroup(nextId())) : core.ungroupObjects(design, ids),
  ),
  edit(
    [fc.constantFrom('', 'Barn', 'Zoë')],
    name =>
      ({ design }, ids) =>
        core
          .placementsOf(design, ids)
          .reduce((named, each) => core.setName(named, core.unitIdOf(design, each), name), design),
  ),
  edit(
    [],
    () =>
      ({ design }, ids) =>
        core.duplicateObjects(design, ids, nextId),
  ),
  edit(
    [],
    () =>
      ({ design }, ids) =>
        core.deleteObjects(design, ids),
  ),
  edit([], () => draft => core.breakApart(draft, nextId)),
  edit(
    [axis, fc.constantFrom<core.Edge>('start', 'center', 'end')],
    (along, edge) =>
      ({ design }, ids) =>
        core.alignObjects(design, catalog, ids, along, edge),
  ),
  edit(
    [axis],
    along =>
      ({ design }, ids) =>
        core.distributeObjects(design, catalog, ids, along),
  ),
  edit(
    [fc.integer({ min: 2, max: 5 })],
    count =>
      ({ design }, ids) =>
        core.makeWreath(design, catalog, ids.slice(0, 1), { count, radiusIn: 6, factor: 0.8, turnDeg: 15 }, nextId),
  ),
  edit(
    [words, point],
    (typed, at) =>
      ({ design }) =>
        core.addLettering(design, catalog, { ...typed, fabricId: 'blue', at }, nextId),
  ),
  edit([words], typed => ({ design }) => {
    const pieces = core.placedPieces(design, catalog);
    const letter = pieces.find(({ placement }) => core.groupOf(design, placement.groupId ?? '')?.kind === 'word');
    const old = letter && core.readLettering(design, pieces, letter, ALPHABETS);
    return old ? core.runWhole(core.retypeLettering(design, catalog, old, typed, nextId)) : design;
  }),
  edit([fc.integer({ min: 2, max: 6 }), between(1, 9)], (count, radiusIn) => ({ design }, ids) => {
    const old = core.readWreath(design, catalog, core.selectedIds(core.selectObjects(design, ids.slice(0, 1))));
    return old ? core.changeWreath(design, old, { count, radiusIn, factor: 0.7, turnDeg: 40 }, nextId) : design;
  }),
  edit(
    [fc.constantFrom<core.Repeat['layout']>('row', 'corners', 'border')],
    layout =>
      ({ design }, ids) =>
        core.repeatObjects(design, catalog, ids.slice(0, 1), { layout, count: 2 }, nextId),
  ),
  edit(
    [fabricId, fc.constantFrom<core.Reach>('part', 'object', 'everywhere')],
    (id, reach) => draft => core.applyFabric(draft, id, reach),
  ),
  edit(
    [fabricId],
    id =>
      ({ design }) =>
        core.applyFabric({ design, selection: { kind: 'binding' } }, id, 'part'),
  ),
  edit(
    [fabricId, fc.boolean()],
    (id, pinned) =>
      ({ design }) =>
        core.setFabricPinned(design, id, pinned),
  ),
  edit(
    [fc.boolean()],
    pinned =>
      ({ design }, ids) =>
        core.setObjectsPinned(design, ids, pinned),
  ),
  edit(
    [fc.constantFrom(...core.COLORWAYS, ...FABRICS.map(core.colorwayAround))],
    colorway =>
      ({ design }, ids) =>
        core.applyColorway(design, catalog, colorway, {
          fabrics: FABRICS,
          objectIds: ids.length > 0 ? ids : undefined,
        }),
  ),
  edit(
    [fc.integer({ min: 2, max: 6 })],
    count =>
      ({ design }) =>
        core.withFewerFabrics(design, catalog, count),
  ),
  edit(
    [between(1, 12), fabricId],
    (widthIn, id) =>
      ({ design }) =>
        core.addBorder(design, { id: nextId(), widthIn, fabricId: id }),
  ),
  edit(
    [fc.nat(), between(1, 12)],
    (index, widthIn) =>
      ({ design }) =>
        core.resizeBorder(design, borderId(design, index), widthIn),
  ),
  edit(
    [fc.nat()],
    index =>
      ({ design }) =>
        core.moveBorder(design, borderId(design, index), 'outward'),
  ),
  edit(
    [fc.nat()],
    index =>
      ({ design }) =>
        core.removeBorder(design, borderId(design, index)),
  ),
  edit(
    [between(6, 120), between(6, 120), fc.constantFrom<core.ArtworkFit>('centered', 'scaled')],
    (widthIn, heightIn, fit) =>
      ({ design }) =>
        core.resizeBlock(design, catalog, { widthIn, heightIn }, fit),
  ),
);

/** Selects some pieces, makes any edit to them and records it. An edit that passes a limit changes nothing. */
export const anyStep = fc
  .tuple(fc.array(fc.nat(), { maxLength: 3 }), anyEdit)
  .map(([picks, change]) => (timeline: core.Timeline): core.Timeline => {
    const { placements } = timeline.design;
    const picked = picks.flatMap(pick => placements[pick % placements.length] ?? []);
    const selection =
      picked.length === 1 && picked[0] ? core.selectPiece(timeline.design, picked[0]) : core.selectionOf(picked);
    const from = { ...timeline, selection };
    try {
      const result = change(from, core.selectedIds(selection));
      return core.recordStep(from, 'selection' in result ? result : { design: result, selection }, {
        id: nextId(),
        label: 'Edit',
      });
    } catch (error) {
      if (error instanceof core.LimitError) return timeline;
      throw error;
    }
  });
