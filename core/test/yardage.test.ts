import { fabricCount, type Design } from '../src';
import { materialsOf } from '../src/yardage';
import { catalog, house, lineOf, piece, quilt } from './support/houseQuilt';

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
