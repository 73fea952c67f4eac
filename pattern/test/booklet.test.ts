import { randomUUID } from 'node:crypto';
import {
  addMotif,
  boxHeight,
  boxOfPoints,
  boxWidth,
  cutAlong,
  formatYards,
  motifPlacements,
  placedPieces,
  type Motif,
} from '@pressleaf/core';
import { materialsOf } from '@pressleaf/core/yardage';
import { bundledCatalog } from '@pressleaf/library';
import { generatePattern, MissingArtworkError, planPattern, summarizePlan } from '../src';
import { numberKey } from '../src/layout/numberedKey';
import { designWith, type PieceSpec } from './support/designs';
import { generateAndRead, type ReadPattern } from './support/generate';
import { cellOf, guidePages, holdsTogether, joinMarksOf, tapeTogether } from './support/sheets';

const catalog = bundledCatalog();

describe('a pattern', () => {
  const design = designWith({
    name: 'Crème Brûlée',
    borderWidths: [2],
    backingFabricId: 'navy',
    pieces: [
      { shape: 'seed', fabricId: 'plum', x: 5, y: 5 },
      { shape: 'seed', fabricId: 'plum', x: 9, y: 5 },
      { shape: 'square', x: 5, y: 5 },
      { shape: 'square', fabricId: 'moss', y: 14, scale: 10, underBorders: true },
      { shape: 'flag', fabricId: 'rust', x: 60 },
    ],
  });
  let pattern: ReadPattern;

  beforeAll(async () => {
    pattern = await generateAndRead(design);
  });

  it('opens with the name, size, counts, credits and a 300 dpi picture', () => {
    const [cover] = pattern.pages;
    expect(cover?.text).toMatch(/Crème Brûlée 7 PIECES 24×24 in FINISHED SIZE 7 FABRICS .* Artwork: shapes drawn/);
    const dpi = cover?.pictures.map(({ box, widthPx, heightPx }) =>
      Math.round(Math.min(widthPx / boxWidth(box), heightPx / boxHeight(box))),
    );
    expect(dpi).toEqual([300]);
  });

  it('lists the figures that the info box and the kit show', () => {
    for (const { code, fabric, yards, buyYards, uses, reason } of materialsOf(design, catalog).lines) {
      const maker = `${fabric?.manufacturer} ${fabric?.sku}`;
      expect(pattern.text.replace(/ Templates on [^.]+\./g, '')).toContain(
        `${code} ${fabric?.name} · ${maker} ${[uses.join('; '), reason].join(' ').trim()} ${formatYards(yards)} ${formatYards(buyYards)}`,
      );
    }
    expect(pattern.text).toContain(`${guidePages(pattern.pages, 'Tracing guide').length + 1} printable sheets`);
    expect(pattern.text).toContain('The sheets include 1 to cut into strips');
    expect(pattern.text).toContain('or ¾ yd of a 17 in roll');
    expect(pattern.text).toContain('Batting 28×28 in');
  });

  it('gives the cutting sizes', () => {
    expect(pattern.text).toContain('1 piece, 20½×20½ in.');
    expect(pattern.text).toContain(
      '4 strips, 2½ in wide. From them, cut a top and a bottom 24½ in long, then 2 sides 20½ in long.',
    );
  });

  it('fuses tucked pieces before the borders go on, and the others afterwards', () => {
    expect(pattern.text).toMatch(/Place piece 1\..*Sew on the border.*Place pieces 2–3 in number order/);
    expect(pattern.text).toMatch(/1 square body.*Sew on every border before you fuse piece 2\. Shapes 2 seed body/);
  });

  it('gives a large plain rectangle as measurements, with no template', () => {
    expect(pattern.text).toMatch(/Piece 1 E · [^.]+ A plain rectangle, 20×16¼ in\./);
    expect(pattern.text).toContain('1 square body E · 20×16¼ in');
    expect(guidePages(pattern.pages, 'Tracing guide')).toHaveLength(1);
  });

  it('has a key with every number on one page, a swatch card, a layout for each fabric and advice', () => {
    const key = pattern.pages[1];
    expect(key?.text).toMatch(/^Numbered key/);
    expect(key?.labels.map(label => label.text).sort()).toEqual(['1', '2', '3']);
    for (const { code, look, buyYards } of pattern.materials.lines) {
      expect(pattern.text).toMatch(
        new RegExp(
          `Glue a snip.* ${code} ${look?.name}.* Cutting layouts .*${code} · ${look?.name} ${formatYards(buyYards)}`,
        ),
      );
    }
    expect(pattern.text).toMatch(/Window large pieces.*Dark cloth can show through light.*Needle and thread/);
  });

  it('says why the cover counts more pieces than the key numbers, and speaks of no holes or scenery that it lacks', () => {
    expect(pattern.pages[1]?.text).toContain('The background and each border count as pieces on the cover');
    expect(pattern.text).not.toMatch(/holes|Scenery/);
  });

  it('cuts the full-width strips before any appliqué', () => {
    expect(pattern.text).toMatch(/Cut the background, borders, backing and binding.*Cut the appliqué pieces/);
  });

  it('leaves out a hidden piece and one outside the quilt, and names those too large for a mat', () => {
    const labels = new Set(pattern.pages.flatMap(page => page.labels.map(label => label.text)));
    expect(labels).toEqual(new Set(['2 C', '3 D', '1', '2', '3']));
    expect(pattern.text).toContain(
      '1 piece of My seed would be wholly covered. 1 piece of My flag would lie outside the quilt.',
    );
    expect(pattern.text).toContain('Cut piece 1 by hand');
  });

  it('names the pages that things are really on', () => {
    const pageWith = (text: string) =>
      pattern.pages.findIndex(page => page.labels.some(label => label.text === text)) + 1;
    const numbers = guidePages(pattern.pages, 'Fusing guide').map(page => pattern.pages.indexOf(page) + 1);
    expect(pattern.text).toContain(`square body D · ${pageWith('3 D')}`);
    expect(pattern.text).toContain(`My seed: seed body Templates on page ${pageWith('2 C')}.`);
    expect(pattern.text).toContain(`The fusing guide (pages ${numbers[0]}–${numbers.at(-1)})`);
    expect(pattern.pages).toHaveLength(pattern.pageCount);
  });

  it('has the pages and sheets that were counted before it was drawn', () => {
    const { pageCount, fusibleSheets, materials } = pattern;
    expect(summarizePlan(planPattern({ design, catalog, paper: 'letter' }))).toEqual({
      pageCount,
      fusibleSheets,
      materials,
    });
  });

  it('asks to be printed unscaled, with a 1 in square on every full-size page', () => {
    expect(pattern.preferences).toMatchObject({ PrintScaling: 'None' });
    const fullSize = pattern.pages.filter(page => page.text.includes('FULL SIZE'));
    expect(fullSize.length).toBeGreaterThan(6);
    for (const page of fullSize) {
      const sizes = page.marks.map(mark => boxOfPoints(mark.points)).map(box => [boxWidth(box), boxHeight(box)]);
      expect(sizes).toContainEqual([expect.closeTo(1, 4), expect.closeTo(1, 4)]);
    }
  });

  it('overlaps its tiles by ½ in', () => {
    for (const page of guidePages(pattern.pages, 'Fusing guide')) {
      const frame = boxOfPoints(tapeTogether([page]).marks.flatMap(mark => mark.points));
      expect(boxWidth(frame) - boxWidth(joinMarksOf(page))).toBeCloseTo(0.5, 2);
      expect(boxHeight(frame) - boxHeight(joinMarksOf(page))).toBeCloseTo(0.5, 2);
    }
  });

  it('has a bookmark for each chapter', () => {
    expect(pattern.bookmarks).toEqual([
      'Cover',
      'Numbered key',
      'Materials',
      'Swatch card',
      'Cutting chart',
      'Making the quilt',
      'Fusing order',
      'Tracing guide',
      'Fusing guide',
    ]);
  });

  it('writes cut files of plain closed paths, with rectangles for a fabric that has no appliqué', () => {
    for (const { name, attributes } of pattern.svgs.flatMap(({ svg }) => svg.children)) {
      expect({ name, ...attributes }).toEqual({
        name: 'path',
        id: expect.any(String),
        fill: expect.stringMatching(/^#[0-9a-f]{6}$/),
        d: expect.stringMatching(/^M[MLCZ\d .-]+Z$/),
      });
    }
    const ids = pattern.svgs.map(({ svg }) => svg.children.map(path => path.attributes.id).sort());
    expect(ids).toEqual([
      ['background'],
      ['binding-1', 'binding-2', 'binding-3', ...[1, 2, 3, 4].map(strip => `border-1-strip-${strip}`)],
      ['piece-2'],
      ['piece-3'],
      ['piece-1'],
      ['backing'],
    ]);
  });
});

it('prints only the fusing pages that hold appliqué, and those that join them', async () => {
  const pieces = [4, 56].map((at): PieceSpec => ({ shape: 'flag', x: at, y: at }));
  const { pages, text } = await generateAndRead(
    designWith({ blockWidthIn: 60, blockHeightIn: 60, borderWidths: [9], pieces }),
  );
  const sheet = tapeTogether(guidePages(pages, 'Fusing guide'));
  expect(text).toMatch(/in 6 rows and 8 columns.*so they are left out/);
  expect(sheet.pages.map(cellOf)).not.toContainEqual({ row: 6, column: 1 });
  expect(sheet.pages).toHaveLength(6 + 8 - 1);
  expect(holdsTogether(sheet)).toBe(true);
  expect(text).toContain('2 panels, each 30½×60½ in');
});

it('prints no page for plain border', async () => {
  const design = designWith({
    blockWidthIn: 8,
    blockHeightIn: 8,
    borderWidths: [4],
    pieces: [{ shape: 'flag', x: 4, y: 4 }],
  });
  expect(guidePages((await generateAndRead(design)).pages, 'Fusing guide')).toHaveLength(1);
});

it('makes a pattern for a quilt with no appliqué', async () => {
  const { bookmarks, svgs, text } = await generateAndRead(designWith({ blockWidthIn: 6, blockHeightIn: 6 }));
  expect(bookmarks).not.toContain('Tracing guide');
  expect(text).not.toContain('Fusible web');
  expect(text).not.toMatch(/fusing guide/i);
  expect(svgs).toHaveLength(1);
});

describe('names', () => {
  const small = { blockWidthIn: 6, blockHeightIn: 24, pieces: [{ shape: 'flag', x: 3 }] satisfies PieceSpec[] };

  it.each([
    ['Цапля на озере', 'Цапля на озере'],
    ['Cafe\u0301 (<b>) \\ ⅜\n\u0007two', 'Café (<b>) \\ ⅜ two'],
    ['W'.repeat(60), 'WWWWWWWWWW'],
    ['ᚠᚢᚦ Runes', 'QUILT Runes'],
    ['ᚠᚢᚦ', 'Art Quilt'],
  ])('sets %j in type', async (name, printed) => {
    const { pages, info } = await generateAndRead(designWith({ ...small, name }));
    expect(pages[0]?.text).toContain(printed);
    expect(pages.filter(page => page.missingGlyphs > 0)).toEqual([]);
    expect(pages.flatMap(page => page.writings).filter(({ box }) => box.left < 0.4 || box.right > 8.1)).toEqual([]);
    expect(info).toMatchObject({ Title: name.normalize('NFC') });
  });

  it('draws a name in other scripts, or with emoji, on every page', async () => {
    const { pages } = await generateAndRead(designWith({ ...small, name: '鷺の湖 بحيرة 호수 🌸' }));
    expect(pages[0]?.pictures).toHaveLength(2);
    expect(pages.filter(page => page.missingGlyphs > 0 || page.pictures.length === 0)).toEqual([]);
  });

  it('makes safe file names from any SKU', async () => {
    const odd = (id: string) => {
      const fabric = catalog.fabric(id);
      return fabric && { ...fabric, name: '藍 Indigo', sku: id === 'gold' ? '../Été 7/8' : '藍🌸' };
    };
    const { svgs, pages } = await generateAndRead(designWith(small), { catalog: { ...catalog, fabric: odd } });
    expect(svgs.map(svg => svg.name)).toEqual(['A.svg', 'B-Ete-7-8.svg']);
    expect(pages.filter(page => page.missingGlyphs > 0)).toEqual([]);
  });
});

describe('generating', () => {
  it('reports progress that rises to 1', async () => {
    const reports: number[] = [];
    const design = designWith({ pieces: [4, 16].map((x): PieceSpec => ({ shape: 'flag', x })) });
    await generatePattern({ design, catalog, paper: 'a4', onProgress: done => reports.push(done) });
    expect(reports).toEqual([...new Set(reports)].sort((a, b) => a - b));
    expect(reports.length).toBeGreaterThan(10);
    expect(reports.at(-1)).toBe(1);
  });

  it('refuses unknown artwork instead of leaving it out', async () => {
    const design = designWith({ pieces: [{ shape: 'flag', motifId: 'no-such-bird', fabricId: 'no-such-plaid' }] });
    const attempt = generatePattern({ design, catalog, paper: 'letter' });
    await expect(attempt).rejects.toThrow(MissingArtworkError);
    await expect(attempt).rejects.toThrow(/motif "no-such-bird".*fabric "no-such-plaid"/);
  });
});

it('credits library artwork that was cut in two, and lists its parts by name', async () => {
  const heart = catalog.motif('heart') as Motif;
  const whole = addMotif(designWith(), heart, { x: 10, y: 10 }, randomUUID).design;
  const stroke = { points: [0, 20].map(x => ({ x, y: 10 })), tremorIn: 0.1 };
  const { text } = await generateAndRead(cutAlong(whole, placedPieces(whole, catalog), stroke, randomUUID).design);
  expect(text).toContain(`Artwork: ${heart.artistCredit}.`);
  expect(text).toMatch(/upper heart.*lower heart/i);
});

it('names the pieces that have holes to cut out', async () => {
  const design = designWith({ pieces: [{ shape: 'seed', x: 3, y: 3 }, { shape: 'frame' }] });
  expect((await generateAndRead(design)).text).toContain('Cut out the holes in piece 2 first');
});

it('gives a motif that its numbers would bury one label on the key, and numbers a larger one in full', () => {
  const motif = catalog.motif('clownfish') as Motif;
  const placements = [1, 8].flatMap(scale => motifPlacements(motif, { x: 8 * scale, y: 40, scale }, randomUUID));
  const count = motif.pieces.length;
  const design = designWith({
    blockWidthIn: 110,
    blockHeightIn: 80,
    placements: placements.map((placement, z) => ({ ...placement, z })),
  });
  const plan = planPattern({ design, catalog, paper: 'letter', wholeShapes: true });
  const labels = numberKey(plan, [0.08, 0, 0, 0.08, 0, 0]).labels.map(label => label.text);
  const ofLarge = Array.from({ length: count }, (_, index) => `${count + index + 1}`);
  expect(labels.sort()).toEqual([`1–${count}`, ...ofLarge].sort());
});

it('gives the panels for a piece that is wider than the cloth in eighths of an inch', async () => {
  const pieces: PieceSpec[] = [{ shape: 'frame', fabricId: 'lake', scale: 10, stretch: 0.21, x: 22, y: 5 }];
  const { text } = await generateAndRead(designWith({ blockWidthIn: 44, blockHeightIn: 10, pieces }));
  // With its margins the piece is 6.59 in high.
  expect(text).toContain('2 panels, each 20½×6½ in, with the 6½ in side along the selvage');
});
