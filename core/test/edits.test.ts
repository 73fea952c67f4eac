import * as core from '../src';
import { ALPHABET, catalog, designWith, emptyDesign, MOTIFS, nextId } from './support';

const boxOf = (design: core.Design, ids: core.ObjectIds) => core.boundsOf(core.piecesOf(design, catalog, ids));
const stack = (design: core.Design) =>
  core
    .objectsOf(core.placedPieces(design, catalog))
    .map(({ pieces: [{ placement }] }) => placement.motifId + (placement.underBorders ? ' tucked' : ''));

describe('adding a motif', () => {
  test('keeps its own size when it fits, and shrinks it when it does not', () => {
    const add = (design: core.Design) =>
      core.addMotif(design, MOTIFS.flag, { x: 3, y: 4 }, nextId).design.placements[0];
    expect(add(emptyDesign())).toMatchObject({ scale: 1, x: 3, y: 4, underBorders: false });
    expect(add(emptyDesign({ blockHeightIn: 6 }))?.scale).toBeCloseTo((6 * 0.85) / 8);
  });

  test('spans a hill across the block, into its seam and behind what is there', () => {
    const { design, ids } = designWith(['square', 5, 5], ['hill', 2, 15]);
    expect(boxOf(design, ids[1])).toMatchObject({ left: expect.closeTo(-0.25), right: expect.closeTo(20.25) });
    expect(stack(design)).toEqual(['hill tucked', 'square']);
  });

  test('is refused past 4,000 pieces', () => {
    const { design } = designWith(['square', 5, 5]);
    const full = { ...design, placements: Array(3998).fill(design.placements[0]) };
    expect(() => core.addMotif(full, MOTIFS.flag, { x: 1, y: 1 }, nextId)).toThrow('at most 4,000 pieces');
  });
});

describe('moving, turning and resizing', () => {
  test('turning there and back about the centre returns to the same place', () => {
    const { design, ids } = designWith(['flag', 10, 10]);
    const turn = (from: core.Design, degrees: number) =>
      core.transformObjects(from, ids[0], {
        pivot: core.turnedBoxOf(from, core.piecesOf(from, catalog, ids[0])).center,
        degrees,
      });
    expect(turn(design, -30).placements[0]?.rotationDeg).toBe(330);
    expect(turn(turn(design, -30), 30)).toEqual(design);
  });

  test('the box round a turned object turns with it', () => {
    const { design, ids } = designWith(['flag', 10, 10]);
    const turned = core.transformObjects(design, ids[0], { pivot: { x: 10, y: 10 }, degrees: 40, factor: 2 });
    expect(core.turnedBoxOf(turned, core.piecesOf(turned, catalog, ids[0]))).toEqual({
      center: { x: expect.closeTo(10), y: expect.closeTo(10) },
      widthIn: expect.closeTo(12),
      heightIn: expect.closeTo(16),
      angleDeg: 40,
    });
  });

  test.each([0.09, 10.1])('a scale of %d is refused', factor => {
    const { design, ids } = designWith(['square', 10, 10]);
    expect(() => core.transformObjects(design, ids[0], { factor })).toThrow('from 0.1 to 10 times');
  });

  test('aligns several with each other, and one with the block', () => {
    const { design, ids } = designWith(['square', 5, 5], ['frame', 12, 9]);
    expect(boxOf(core.alignObjects(design, catalog, ids.flat(), 'x', 'start'), ids[1]).left).toBe(3);
    expect(boxOf(core.alignObjects(design, catalog, ids[0], 'y', 'end'), ids[0]).bottom).toBe(20);
  });

  test('distributes with equal gaps', () => {
    const { design, ids } = designWith(['square', 2, 5], ['frame', 8, 5], ['square', 18, 5]);
    expect(boxOf(core.distributeObjects(design, catalog, ids.flat(), 'x'), ids[1])).toMatchObject({
      left: 7,
      right: 13,
    });
  });
});

describe('stacking', () => {
  test('forward passes the next object that overlaps, and does nothing without one', () => {
    const { design, ids } = designWith(['square', 4, 4], ['flag', 16, 15], ['frame', 6, 6]);
    expect(stack(core.stepInStack(design, catalog, ids[0], 'front'))).toEqual(['flag', 'frame', 'square']);
    expect(core.stepInStack(design, catalog, ids[1], 'front')).toBe(design);
  });

  test('an object sent behind a tucked one is tucked too, and untucked when it comes past another', () => {
    const { design, ids } = designWith(['hill', 10, 10], ['square', 10, 8], ['frame', 11, 8]);
    const sent = core.stepInStack(design, catalog, ids[1], 'back');
    expect(stack(sent)).toEqual(['square tucked', 'hill tucked', 'frame']);
    expect(stack(core.moveToEnd(sent, catalog, ids[1], 'front'))).toEqual(['hill tucked', 'frame', 'square']);
    expect(stack(core.setUnderBorders(design, ids[2], true))).toEqual(['hill tucked', 'frame tucked', 'square']);
  });
});

describe('fabrics', () => {
  const { design } = designWith(['flag', 5, 5], ['square', 15, 15]);
  const cloth = { design, selection: core.selectPiece(design, design.placements[1] as core.Placement) };

  test.each([
    ['part', ['brown', 'gold', 'red', 'red']],
    ['object', ['brown', 'gold', 'gold', 'red']],
    ['everywhere', ['brown', 'gold', 'gold', 'gold']],
  ] as const)('reach %s', (reach, fabrics) => {
    expect(core.applyFabric(cloth, 'gold', reach).design.placements.map(each => each.fabricId)).toEqual(fabrics);
  });

  test('the backing follows the background only while the two are the same', () => {
    const set = (from: core.Design, kind: 'background' | 'backing', id: string) =>
      core.applyFabric({ design: from, selection: { kind } }, id, 'part').design;
    expect(set(design, 'background', 'blue').backingFabricId).toBe('blue');
    expect(set(set(design, 'backing', 'gold'), 'background', 'blue').backingFabricId).toBe('gold');
  });
});

describe('borders and block size', () => {
  const border = (widthIn: number) => ({ id: nextId(), widthIn, fabricId: 'blue' });

  test('a border past the largest quilt is refused', () => {
    const wide = [12, 12, 12].reduce(
      (design, width) => core.addBorder(design, border(width)),
      emptyDesign({ blockWidthIn: 120 }),
    );
    expect(core.finishedSize(wide)).toEqual({ widthIn: 192, heightIn: 92 });
    expect(() => core.addBorder(wide, border(0.5))).toThrow('at most 192 in');
  });

  test('artwork stays centred, or scales along', () => {
    const { design } = designWith(['square', 5, 10]);
    const size = { widthIn: 40, heightIn: 60 };
    expect(core.resizeBlock(design, catalog, size, 'centered').placements[0]).toMatchObject({ x: 15, y: 30, scale: 1 });
    expect(core.resizeBlock(design, catalog, size, 'scaled').placements[0]).toMatchObject({ x: 10, y: 30, scale: 2 });
  });
});

test('a wreath spaces its repeats round the centre as one group', () => {
  const { design, ids } = designWith(['square', 3, 4]);
  const { placements } = core.makeWreath(
    design,
    catalog,
    ids[0],
    { count: 4, radiusIn: 6, factor: 0.5, turnDeg: 0 },
    nextId,
  ).design;
  expect(placements.map(({ x, y, rotationDeg }) => `${x},${y} ${rotationDeg}°`)).toEqual([
    '10,4 0°',
    '16,10 90°',
    '10,16 180°',
    '4,10 270°',
  ]);
  expect(new Set(placements.map(each => each.groupId))).toEqual(new Set([expect.any(String)]));
});

describe('lettering', () => {
  const letter = (text: string) =>
    core.addLettering(
      emptyDesign(),
      catalog,
      { text, alphabet: ALPHABET, fabricId: 'gold', at: { x: 10, y: 10 } },
      nextId,
    ).design;

  test('sets kerned letters on one baseline, however the accent was typed', () => {
    expect(letter(' IE\u0301 ').placements.map(({ x, y }) => `${x},${y}`)).toEqual(['7,11', '12,10']);
  });

  test('takes a curly apostrophe, and names what the alphabet lacks', () => {
    expect(letter('I’').placements).toHaveLength(4);
    expect(() => letter('I ♥')).toThrow('This alphabet has no ♥');
  });
});

describe('drawing', () => {
  const draw = (at: (turn: number) => core.Point, turns = 1) => {
    const points = Array.from({ length: 90 }, (_, index) => at((index / 90) * 2 * Math.PI * turns));
    const stroke = { points, tremorIn: 0.08, fabricId: 'gold', drawnAt: new Date(0) };
    return core.placedPieces(core.addDrawnShape(emptyDesign(), stroke, nextId).design, catalog);
  };

  test('a shaky circle that overshoots its start becomes one smooth piece in the same place', () => {
    const pieces = draw(
      turn => ({ x: 8 + (3 + 0.03 * Math.sin(turn * 23)) * Math.cos(turn), y: 9 + 3 * Math.sin(turn) }),
      1.08,
    );
    expect(pieces).toHaveLength(1);
    const [piece] = pieces as [core.PlacedPiece];
    expect(core.areaOf(piece) / (Math.PI * 9)).toBeCloseTo(1, 1);
    expect(core.boxCenter(piece.bounds)).toEqual({ x: expect.closeTo(8, 0), y: expect.closeTo(9, 0) });
    expect(piece.piece.pathData.match(/[LC]/g)?.length).toBeLessThan(30);
  });

  test('a figure eight becomes two pieces, and a line is refused', () => {
    expect(draw(turn => ({ x: 10 + 5 * Math.sin(turn), y: 10 + 2 * Math.sin(2 * turn) }))).toHaveLength(2);
    expect(() => draw(turn => ({ x: turn, y: turn }))).toThrow('too thin to cut');
  });
});

describe('history', () => {
  const { design, ids } = designWith(['square', 5, 5]);
  const start = { design, selection: core.selectObjects(design, ids[0]), history: core.EMPTY_HISTORY };
  const nudge = (from: core.Timeline, x = 1) =>
    core.recordStep(
      from,
      { ...from, design: core.transformObjects(from.design, ids[0], { shift: { x, y: 0 } }) },
      { id: nextId(), label: 'Move' },
    );

  test('keeps the last 50 steps', () => {
    const end = Array.from({ length: 60 }).reduce<core.Timeline>(timeline => nudge(timeline), start);
    expect(core.travelTo(end, -5).design.placements[0]?.x).toBe(15);
  });

  test('an edit that changes nothing takes no step and keeps redo', () => {
    const undone = core.travelTo(nudge(start), 0);
    expect(nudge(undone, 0).history).toBe(undone.history);
    expect(nudge(undone, 2).history.steps).toHaveLength(1);
  });

  test('undoing a deletion selects the object again', () => {
    const deleted = core.recordStep(start, core.deleteObjects(design, ids[0]), { id: nextId(), label: 'Delete' });
    expect(core.travelTo(deleted, 0)).toMatchObject({ design, selection: start.selection });
  });
});
