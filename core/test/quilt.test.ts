import fc from 'fast-check';
import * as core from '../src';
import { catalog, designWith, emptyDesign, nextId } from './support';

const bordered = (design: core.Design, widthIn = 2) =>
  core.addBorder(design, { id: nextId(), widthIn, fabricId: 'gold' });

test('finished size, pieces and fabrics follow the borders and the artwork', () => {
  const { design } = designWith(['flag', 10, 10]);
  expect([core.pieceCount(design), core.fabricCount(design)]).toEqual([4, 3]);
  const framed = bordered(bordered(design), 0.625);
  expect(core.formatSize(core.finishedSize(framed))).toBe('25¼×25¼ in');
  expect([core.pieceCount(framed), core.fabricCount(framed)]).toEqual([6, 4]);
});

test('a piece is flipped, scaled, turned clockwise, then moved', () => {
  const [placement] = designWith(['square', 10, 20]).design.placements as [core.Placement];
  const matrix = core.placementMatrix({ ...placement, flipH: true, scale: 2, rotationDeg: 90 });
  expect(core.applyMatrix(matrix, { x: 1, y: 3 })).toEqual({ x: expect.closeTo(4), y: expect.closeTo(18) });
});

describe('typed sizes', () => {
  test.each(['20.5', '20,5', '20 1/2', '20-1/2', '20½', '20 ½', '20.5"', '20.5”', '20.5 in', ' 20 1 / 2 Inches '])(
    '%s is 20½',
    typed => {
      expect(core.parseInches(typed)).toBe(20.5);
    },
  );

  test.each(['', 'abc', '201/2', '1/0', '20 cm', '2 0', '1e3', '20.5.1', '1,000', '2 ft'])('%j is no size', typed => {
    expect(core.parseInches(typed)).toBeNull();
  });

  test('every sixteenth reads back as it is shown', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -8000, max: 8000 }),
        count => core.parseInches(core.formatInches(count / 16)) === count / 16,
      ),
    );
  });
});

describe('the design schema', () => {
  test.each([
    [{ name: '   ' }, 'Give the design a name'],
    [{ name: 'x'.repeat(61) }, 'at most 60 characters'],
    [{ blockWidthIn: 5.9 }, 'from 6 to 120 in'],
    [{ blockHeightIn: 121 }, 'from 6 to 120 in'],
    [{ borders: [{ id: nextId(), order: 0, widthIn: 0.25, fabricId: 'red' }] }, 'from ½ to 12 in'],
    [{ backingFabricId: '../secret' }, 'letters, digits and hyphens'],
  ])('refuses %j', (fields, message) => {
    expect(core.designSchema.safeParse(emptyDesign(fields)).error?.issues[0]?.message).toContain(message);
  });

  test('a typed name must show, but a stored one that does not still opens', () => {
    const problems = (name: string) => core.designNameSchema.safeParse(name).error?.issues.map(issue => issue.message);
    expect(['', '\u200b \u200e'].map(problems)).toEqual([['Give the design a name'], ['Give the design a name']]);
    expect(problems('👩\u200d🌾')).toBeUndefined();
    expect(core.designSchema.safeParse(emptyDesign({ name: '\u200b' })).success).toBe(true);
  });

  test('fills in the fields that a placement may leave out', () => {
    const { design } = designWith(['square', 1, 1]);
    const placements = design.placements.map(({ groupId, underBorders, locked, ...rest }) => rest);
    expect(core.designSchema.parse({ ...design, placements })).toEqual(design);
  });

  test('a copy’s name stays within the limit and splits no emoji', () => {
    expect(core.copyName('🦊'.repeat(60))).toBe(`${'🦊'.repeat(53)} (copy)`);
  });
});

describe('hit testing', () => {
  const design = bordered(designWith(['hill', 10, 18], ['square', 5, 5], ['frame', 5, 5], ['frame', 20, 5]).design);
  const at = (x: number, y: number, margin = 0.3) => {
    const hit = core.hitTest(design, core.placedPieces(design, catalog), { x, y }, margin);
    return hit.kind === 'piece' ? hit.piece.motif.id : hit.kind;
  };

  test('goes through holes, and takes an exact hit before a near one', () => {
    expect([at(2.5, 5), at(3.1, 5), at(1.8, 5), at(1.5, 5)]).toEqual(['frame', 'square', 'frame', 'background']);
  });

  test('a border covers tucked pieces only', () => {
    expect([at(20.1, 18), at(21, 2.5), at(30, 30)]).toEqual(['border', 'frame', 'none']);
  });
});

test('checks find what is outside, hidden, too small or discontinued', () => {
  const { design, ids } = designWith(
    ['square', 0, 0],
    ['square', 10, 10],
    ['square', 9, 10],
    ['square', 11, 10],
    ['flag', 4, 16],
  );
  // Turned 45°, its box still overlaps the quilt's corner while the square itself does not.
  const away = core.transformObjects(design, ids[0], { degrees: 45, shift: { x: -2, y: -2 } });
  const shrunk = core.transformObjects(away, ids[4], { pivot: { x: 4, y: 16 }, factor: 0.3 });
  const { faults, discontinued } = core.checkDesign({ ...shrunk, backingFabricId: 'sold-out' }, catalog);
  expect(faults.outside.map(piece => piece.placement.objectId)).toEqual(ids[0]);
  expect(faults.hidden.map(piece => piece.placement.objectId)).toEqual(ids[1]);
  expect(faults.tooSmall.map(({ piece }) => piece.name)).toEqual(['dot']);
  expect(discontinued.map(fabric => fabric.id)).toEqual(['sold-out']);
});

test('a motif that the catalog lacks is shown as a placeholder, and keeps its placements', () => {
  const { design } = designWith(['flag', 8, 9]);
  const { pieces } = core.sceneOf(design, { ...catalog, motif: () => undefined });
  expect(pieces.map(piece => piece.placement)).toEqual(design.placements);
  expect(core.boxCenter(core.boundsOf(pieces))).toEqual({ x: 8, y: 9 });
});

test('snapping prefers the block to a nearer neighbor, and lets go out of reach', () => {
  const box = { left: 0, top: 0, right: 2, bottom: 2 };
  const tiers = [
    { xs: [10], ys: [] },
    { xs: [9.75], ys: [5] },
  ];
  expect(core.snapShift(box, { x: 8.75, y: 3.25 }, tiers, 0.4)).toEqual({
    shift: { x: 9, y: 3 },
    guideX: 10,
    guideY: 5,
  });
  expect(core.snapShift(box, { x: 5, y: 9 }, tiers, 0.4)).toEqual({
    shift: { x: 5, y: 9 },
    guideX: null,
    guideY: null,
  });
  expect([86, 84, -93].map(core.snapAngle)).toEqual([90, 84, -90]);
});

test('a published price keeps a bundled fabric’s direction, but a new picture does not', () => {
  const published = { ...(catalog.fabric('gold') as core.Fabric), pricePerYardCents: 99 };
  const bundled = [{ ...published, pricePerYardCents: 1550, directional: true }];
  expect(core.mergeFabrics(bundled, [published]).get('gold')).toEqual({ ...published, directional: true });
  const rephotographed = { ...published, swatchUrl: '/fabrics/gold/swatch?v=2' };
  expect(core.mergeFabrics(bundled, [rephotographed]).get('gold')).toEqual(rephotographed);
});
