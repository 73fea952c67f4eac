import { createCanvas } from '@napi-rs/canvas';
import { colorFamilyOf, holesOf, type Alphabet } from '@pressleaf/core';
import { BatikPainter, bundledCatalog, catalogWith, readPack } from '../src';
import { MOTIF_SOURCES_DIR } from '../src/folders';
import { drawingRecipes } from '../src/sources/drawings';
import { scratchFolder, writeScratch } from './support/scratch';
import { regionOf } from './support/shapes';

const catalog = bundledCatalog();

test('the simple tulip has 3 pieces in 2 fabrics', () => {
  expect(catalog.motif('simple-tulip')?.pieces.map(piece => piece.defaultFabricId)).toEqual(['green', 'red', 'red']);
});

test('a source is finished the same way every time', () => {
  const heron = drawingRecipes(MOTIF_SOURCES_DIR).find(({ id }) => id === 'great-blue-heron');
  const made = heron?.make();
  expect(made?.motif?.pieces.map(piece => piece.pieceId)).toContain('beak');
  expect(heron?.make()).toEqual(made);
});

test('a motif is read once, and an id is never a path', () => {
  expect(catalog.motif('poppy')).toBe(catalog.motif('poppy'));
  expect(catalog.motif('../fabrics')).toBeUndefined();
});

test('a folder adds to the bundled catalog and overrides it', () => {
  const dir = scratchFolder();
  writeScratch(`${dir}/motifs/extra.json`, JSON.stringify({ ...catalog.motif('poppy'), id: 'extra' }));
  writeScratch(`${dir}/fabrics.json`, JSON.stringify([{ ...catalog.fabric('red'), discontinued: true }]));
  const layered = catalogWith(dir);
  expect([layered.motif('extra')?.id, layered.motif('fir')?.id]).toEqual(['extra', 'fir']);
  expect(layered.fabric('red')?.discontinued).toBe(true);
  expect(layered.tilePath('red')).toBe(catalog.tilePath('red'));
});

test("a pack's mistake is named with its file", () => {
  const dir = scratchFolder();
  writeScratch(
    `${dir}/pack.json`,
    '\uFEFF{"id":"may","title":"May","releaseDate":"5/1/27","artistCredit":"","license":""}',
  );
  expect(() => readPack(dir)).toThrow(/pack\.json: .*YYYY-MM-DD/);
});

test('a color belongs to the family of the batik most like it', () => {
  expect(['#c81e1e', '#2f7a35'].map(colorFamilyOf)).toEqual(['Red', 'Green']);
});

test('a border is painted at true scale, around its hole', async () => {
  const context = createCanvas(200, 200).getContext('2d');
  context.scale(10, 10);
  const painter = await BatikPainter.load(catalog, ['green'], 10);
  painter.paintBox(context, { left: 0, top: 0, right: 20, bottom: 20 }, 'green', {
    left: 5,
    top: 5,
    right: 15,
    bottom: 15,
  });
  const patch = (x: number, y: number) => [...context.getImageData(x, y, 8, 8).data];
  expect(patch(10 + 10 * (catalog.fabric('green')?.repeatIn ?? 0), 10)).toEqual(patch(10, 10));
  expect(patch(40, 10)).not.toEqual(patch(10, 10));
  expect(Math.max(...patch(100, 100))).toBe(0);
});

test('there are three alphabets, and the last is a joined script', () =>
  expect(catalog.alphabets.map(({ joined }) => joined ?? false)).toEqual([false, false, true]));

describe.each(catalog.alphabets)('$title', (alphabet: Alphabet) => {
  const letter = (character: string) => catalog.motif(alphabet.glyphs[character]?.motifId ?? '');
  const holesByPiece = (character: string) => letter(character)?.pieces.map(piece => holesOf(regionOf(piece)).length);

  test('can spell names and dates, and is credited', () => {
    expect([...'Zoë&José’sFIRSTquilt,1/9/2027!¿Ñandú?„‚«»‹›'].filter(character => !letter(character))).toEqual([]);
    expect(letter('A')).toMatchObject({ category: 'Letters', license: 'SIL Open Font License 1.1' });
  });

  test('keeps holes, merges strokes, and makes dots and accents pieces', () => {
    const loopsOfH = alphabet.joined ? 1 : 0;
    expect([...'O8HXiéü'].map(holesByPiece)).toEqual([[1], [2], [loopsOfH], [0], [0, 0], [1, 0], [0, 0, 0]]);
  });

  test('stands capitals on the baseline, hangs descenders below it, and kerns', () => {
    const bottomOf = (character: string) =>
      (alphabet.glyphs[character]?.centerYIn ?? NaN) + (letter(character)?.heightIn ?? NaN) / 2;
    expect(letter('H')?.heightIn).toBeCloseTo(alphabet.capHeightIn, 0);
    expect(Math.abs(bottomOf('H'))).toBeLessThan(0.08);
    expect(bottomOf('p')).toBeGreaterThan(0.8);
    expect(alphabet.glyphs.H?.centerXIn).toBeCloseTo(
      (alphabet.glyphs.H?.advanceIn ?? NaN) / 2,
      alphabet.joined ? 0 : 1,
    );
    expect(alphabet.kerningIn[alphabet.joined ? 'Do' : 'AV']).toBeLessThan(0);
  });
});
