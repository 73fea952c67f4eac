import fc from 'fast-check';
import {
  applyMatrix,
  boxContainsBox,
  boxesOverlap,
  boxOfPoints,
  cutListOf,
  fabricCount,
  fabricIdsOf,
  growBox,
  newDesign,
  pointsOf,
  runWhole,
  type Catalog,
  type Design,
  type Fabric,
  type Motif,
  type Placement,
} from '../src';
import { layInRows, materialsOf, PLAIN_CLOTH, type BorderCut, type Cut } from '../src/yardage';

const piece = (pieceId: string, pathData: string) => ({ pieceId, name: pieceId, pathData, defaultFabricId: 'red' });

const house = {
  id: 'house',
  title: 'House',
  pieces: [
    piece('wall', 'M-5 -2.5L5 -2.5L5 2.5L-5 2.5Z'),
    piece('window', 'M-5 -5L5 -5L5 5L-5 5Z M-4 -4L-4 4L4 4L4 -4Z'),
  ],
} as Motif;

const catalog: Catalog = {
  motif: id => (id === house.id ? house : undefined),
  fabric: id =>
    id === 'unknown' ? undefined : ({ id, pricePerYardCents: 1250, directional: id === 'streaks' } as Fabric),
};

function quilt(
  blockWidthIn: number,
  blockHeightIn: number,
  borders: number[] = [],
  pieces: Partial<Placement>[] = [],
): Design {
  return {
    ...newDesign({ id: 'quilt', name: 'Quilt', blockWidthIn, blockHeightIn, backgroundFabricId: 'sky' }),
    backingFabricId: 'muslin',
    borders: borders.map((widthIn, order) => ({ id: `${order}`, order, widthIn, fabricId: `border-${order + 1}` })),
    placements: pieces.map((changes, z) => ({
      id: `${z}`,
      objectId: `${z}`,
      motifId: 'house',
      pieceId: 'wall',
      fabricId: 'red',
      x: blockWidthIn / 2,
      y: blockHeightIn / 2,
      scale: 1,
      rotationDeg: 0,
      flipH: false,
      flipV: false,
      z,
      groupId: null,
      underBorders: false,
      locked: false,
      stretch: 1,
      ...changes,
    })),
  };
}

const lineOf = (design: Design, fabricId: string) =>
  materialsOf(design, catalog).lines.find(line => line.fabricId === fabricId);

describe('Yardage and Buy', () => {
  it.each([
    ['a 20×20 background inside a border', quilt(20, 20, [2]), 'sky', 3 / 8, 5 / 8],
    ['the backing of a 24×24 quilt', quilt(20, 20, [2]), 'muslin', 3 / 4, 7 / 8],
    ['the backing of a 45×48¼ quilt', quilt(45, 48.25), 'muslin', 2 + 1 / 8, 2 + 3 / 4],
    ['a 2 in border and the binding', quilt(20, 20, [2]), 'border-1', 1 / 4, 5 / 8],
    ['a background and the binding', quilt(20, 20), 'sky', 3 / 8, 7 / 8],
    ['a narrow background, which gets no seam', quilt(12, 50, [1]), 'sky', 1 / 2, 1 + 1 / 2],
    ['a piece with its hole left out', quilt(40, 40, [], [{ pieceId: 'window', scale: 3 }]), 'red', 3 / 8, 7 / 8],
    ['a piece that has to be joined', quilt(60, 60, [], [{ pieceId: 'window', scale: 5 }]), 'red', 3 / 4, 2 + 7 / 8],
    ['a piece trimmed to the quilt, by its whole area', quilt(6, 6, [], [{ scale: 10 }]), 'red', 4, 4],
  ])('for %s', (_, design, fabricId, yards, buyYards) => {
    expect(lineOf(design, fabricId)).toMatchObject({ yards, buyYards });
  });

  it('rounds once for a fabric with many uses, and says what they are', () => {
    const pieces = [
      { fabricId: 'sky', y: 2.5 },
      { fabricId: 'sky', y: 17.5 },
      { fabricId: 'sky', pieceId: 'window' },
    ];
    const { lines, costCents } = materialsOf({ ...quilt(20, 20, [], pieces), backingFabricId: 'sky' }, catalog);
    expect(lines).toMatchObject([
      {
        code: 'A',
        yards: 1,
        buyYards: 1 + 7 / 8,
        uses: ['Background', 'Backing', 'Binding', 'House: wall, window'],
        reason: expect.stringContaining('63½ in'),
      },
    ]);
    expect(costCents).toBe(2344);
  });

  it('trims a piece again when only the quilt changes', () => {
    const small = quilt(6, 6, [], [{ scale: 10 }]);
    const tucked = quilt(6, 6, [5], [{ scale: 10, underBorders: true }]);
    const bordered = { ...small, borders: quilt(6, 6, [5]).borders };
    expect([small, bordered].map(design => lineOf(design, 'red')?.cuts[0]?.clothIn)).toEqual([6.5, 16.5]);
    expect(lineOf(tucked, 'red')?.cuts[0]?.clothIn).toBe(7);
  });

  it('skips the letters that look like digits, and carries on past Z', () => {
    const pieces = Array.from({ length: 28 }, (_, index) => ({ fabricId: `print-${index}`, x: 5 + index / 2 }));
    const codes = materialsOf(quilt(20, 20, [], pieces), catalog).lines.map(line => line.code);
    expect(codes.join(' ')).toBe('A B C D E F G H J K L M N P Q R S T U V W X Y Z AA AB AC AD AE AF');
  });

  it('names a flipped piece for the side that it is now on', () => {
    const winged = { ...house, pieces: [piece('left wing', 'M0 0L1 0L1 1Z')] };
    const design = quilt(20, 20, [], [{ pieceId: 'left wing', flipH: true }]);
    const { lines } = materialsOf(design, { ...catalog, motif: () => winged });
    expect(lines.find(line => line.fabricId === 'red')?.uses).toEqual(['House: right wing']);
  });

  it('says a run of numbered pieces once', () => {
    const names = ['shingle 10', 'shingle 2', 'door', 'shingle 1', 'shingle 3'];
    const shingled = { ...house, pieces: names.map(name => piece(name, 'M0 0L1 0L1 1Z')) };
    const design = quilt(
      20,
      20,
      [],
      names.map((pieceId, x) => ({ pieceId, x: 5 + x })),
    );
    const { lines } = materialsOf(design, { ...catalog, motif: () => shingled });
    expect(lines.find(line => line.fabricId === 'red')?.uses).toEqual(['House: door, shingle 1–3, 10']);
  });

  it('buys nothing for a piece that is hidden or off the quilt, though the info box counts its fabric', () => {
    const shown = { fabricId: 'red', scale: 2 };
    const design = quilt(
      20,
      20,
      [],
      [{ fabricId: 'hidden' }, {}, { fabricId: 'parked', x: 100 }, { scale: 9, x: 200 }, shown],
    );
    const amounts = (of: Design, wholeShapes = false) =>
      materialsOf(of, catalog, { wholeShapes }).lines.map(line => [
        line.code,
        line.fabricId,
        line.yards,
        line.buyYards,
      ]);
    expect(amounts(design)).toEqual(amounts(quilt(20, 20, [], [shown])));
    expect(amounts(design, true)).toEqual(amounts(design));
    expect(fabricCount(design)).toBe(5);
  });

  it('cuts a partly hidden piece from less cloth, unless it is left whole, and keeps its whole area in Yardage', () => {
    const design = quilt(
      40,
      40,
      [],
      [
        { scale: 3, y: 18 },
        { scale: 3.5, y: 22, fabricId: 'cover' },
      ],
    );
    const [trimmed, whole] = [false, true].map(wholeShapes => materialsOf(design, catalog, { wholeShapes }).lines[1]);
    expect(whole?.cuts[0]?.clothIn).toBe(15.5);
    expect(trimmed?.cuts[0]?.clothIn).toBeCloseTo(2.75 + 0.25 + 0.5, 1);
    expect(trimmed?.yards).toBe(whole?.yards);
  });

  it('keeps the print of a directional fabric upright in every cut, and buys the cloth for that', () => {
    const cutsOf = (design: Design) => lineOf(design, 'streaks')?.cuts;
    expect(cutsOf({ ...quilt(20, 30, [1]), backgroundFabricId: 'streaks' })).toMatchObject([{ clothIn: 30.5 }]);
    expect(cutsOf({ ...quilt(50, 20, [1]), backgroundFabricId: 'streaks' })).toMatchObject([
      { panels: { count: 2, lengthIn: 20.5 } },
    ]);
    expect(cutsOf({ ...quilt(20, 30), backingFabricId: 'streaks' })).toMatchObject([{ clothIn: 34 }]);
    const border = { id: '0', order: 0, widthIn: 2, fabricId: 'streaks' };
    expect(cutsOf({ ...quilt(20, 30), borders: [border] })?.[0]).toMatchObject({ strips: 2, clothIn: 5 + 30.5 });
    expect(cutsOf(quilt(20, 20, [], [{ fabricId: 'streaks', stretch: 3, rotationDeg: 30 }]))).toMatchObject([
      { clothIn: 15.5 },
    ]);
  });

  it('cuts enough binding to go round once its strips are joined', () => {
    const stripsFor = (sideIn: number) =>
      lineOf(quilt(sideIn, sideIn), 'sky')?.cuts.find(cut => cut.kind === 'binding')?.strips ?? 0;
    expect(stripsFor(104)).toBe(12);
    for (let sideIn = 6; sideIn <= 120; sideIn += 0.5) {
      expect(stripsFor(sideIn) * (40 - 2.5)).toBeGreaterThanOrEqual(4 * sideIn + 12);
    }
  });

  it('keeps a line for artwork that has not arrived', () => {
    const design = quilt(20, 20, [], [{ motifId: 'next-month' }, { fabricId: 'unknown' }]);
    expect(lineOf(design, 'red')).toMatchObject({ yards: 0, buyYards: 0, reason: null });
    expect(lineOf(design, 'unknown')).toMatchObject({ fabric: undefined, buyYards: 1 / 4, costCents: 0 });
  });
});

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
