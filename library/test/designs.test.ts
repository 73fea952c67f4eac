import fs from 'node:fs';
import {
  boundsOf,
  boxWidth,
  checkDesign,
  fabricCount,
  finishedSize,
  measureQuilt,
  missingArtwork,
  placedPieces,
  quiltDifficulty,
} from '@pressleaf/core';
import { bundledCatalog, publisherDesignFiles, publisherDesigns } from '../src';
import { buildDesigns, checkDesigns } from '../src/designs/buildDesigns';
import { composeDesign } from '../src/designs/composeDesign';
import { around, type Figure, type QuiltSource } from '../src/designs/defineQuilt';
import { scratchFolder, writeScratch } from './support/scratch';

const catalog = bundledCatalog();
const TULIP: Figure = { motif: 'simple-tulip', at: [10, 10], width: 4 };
const BLOCK: QuiltSource = { name: 'Tulip', block: [20, 20], background: 'cream', borders: [], overBorders: [TULIP] };
const compose = (changes: Partial<QuiltSource>) => composeDesign('tulip', { ...BLOCK, ...changes }, catalog);

describe("the publisher's designs", () => {
  const designs = publisherDesigns();

  test('are known by their files’ names alone', () => {
    expect(publisherDesignFiles().map(({ id }) => id)).toEqual(designs.map(({ id }) => id));
  });

  test('are 36, from a 12 in block to a 60 in scene, with Heron Lake first', () => {
    const widths = designs.map(design => finishedSize(design).widthIn);
    expect(new Set(designs.map(design => design.id)).size).toBe(36);
    expect([Math.min(...widths), Math.max(...widths)]).toEqual([12, 60]);
    expect(designs[0]?.name).toBe('Heron Lake');
  });

  test('after the first twelve have at most 16 fabrics, and half of those are small and easy', () => {
    const later = designs.slice(12).map(measureQuilt);
    expect(Math.max(...later.map(facts => facts.fabricCount))).toBeLessThanOrEqual(16);
    const small = later.filter(({ widthIn, heightIn }) => Math.max(widthIn, heightIn) <= 24);
    expect(small.map(quiltDifficulty)).toEqual(Array(12).fill('Easy'));
  });

  test.each(designs)('$name can be sewn from bundled artwork and a kit of at most 32 fabrics', design => {
    expect(missingArtwork(design, catalog)).toEqual({ motifIds: [], fabricIds: [] });
    expect(checkDesign(design, catalog)).toEqual({
      faults: { outside: [], hidden: [], tooSmall: [] },
      discontinued: [],
    });
    expect(fabricCount(design)).toBeLessThanOrEqual(32);
  });
});

describe('composing', () => {
  test('gives the same design each time, and the same id after an edit', () => {
    expect(compose({})).toEqual(compose({}));
    expect(compose({ name: 'Renamed', borders: [[1, 'gold']] }).id).toBe(compose({}).id);
  });

  test("makes a figure's swaps, then the quilt's, and leaves off what is not wanted", () => {
    const { placements } = compose({
      swaps: { pink: 'coral' },
      overBorders: [{ ...TULIP, swaps: { red: 'pink' }, without: ['green'] }],
    });
    expect(placements.map(placement => placement.fabricId)).toEqual(['coral', 'coral']);
  });

  test('drops pieces that are hidden or off the quilt', () => {
    const { placements } = compose({
      underBorders: [TULIP, { ...TULIP, at: [40, 10] }],
      overBorders: [{ motif: 'circle', at: [10, 10], width: 12 }],
    });
    expect(placements).toMatchObject([{ motifId: 'circle', z: 0 }]);
  });

  test('repeats a figure round a hub', () => {
    const { placements } = compose({ overBorders: around([10, 10], 2, { motif: 'heart', at: [10, 3], width: 3 }, 90) });
    expect(placements).toMatchObject([
      { x: 17, y: 10, rotationDeg: 90 },
      { x: 3, y: 10, rotationDeg: 270 },
    ]);
  });

  test('sets words to the width given', () => {
    const design = compose({
      overBorders: [{ text: 'Joy', alphabet: 'serif', at: [10, 10], width: 18, fabric: 'red' }],
    });
    expect(boxWidth(boundsOf(placedPieces(design, catalog)))).toBeCloseTo(18, 2);
  });
});

describe('building', () => {
  function foldersWith(changes: Partial<QuiltSource>) {
    const folders = { sources: scratchFolder(), catalog: scratchFolder() };
    writeScratch(`${folders.catalog}/fabrics.json`, JSON.stringify(catalog.fabrics));
    writeScratch(`${folders.catalog}/motifs/simple-tulip.json`, JSON.stringify(catalog.motif('simple-tulip')));
    writeScratch(`${folders.sources}/01-tulip.ts`, `export default ${JSON.stringify({ ...BLOCK, ...changes })};`);
    return folders;
  }

  test('a design is stale until it is built, and again when its motif changes or its source goes', async () => {
    const folders = foldersWith({});
    const expectStaleUntilBuilt = async () => {
      expect(checkDesigns(folders).problems).toEqual([expect.stringContaining('01-tulip.json is stale')]);
      await buildDesigns(folders);
      expect(checkDesigns(folders).problems).toEqual([]);
    };
    await expectStaleUntilBuilt();
    const redrawn = { ...catalog.motif('heart'), id: 'simple-tulip' };
    writeScratch(`${folders.catalog}/motifs/simple-tulip.json`, JSON.stringify(redrawn));
    await expectStaleUntilBuilt();
    fs.rmSync(`${folders.sources}/01-tulip.ts`);
    await expectStaleUntilBuilt();
  });

  test('a design checked out with Windows line endings is not stale', async () => {
    const folders = foldersWith({});
    await buildDesigns(folders);
    const file = `${folders.catalog}/designs/01-tulip.json`;
    writeScratch(file, fs.readFileSync(file, 'utf8').replaceAll('\n', '\r\n'));
    expect(checkDesigns(folders).problems).toEqual([]);
  });

  test.each([
    [{ background: 'tartan' }, 'tulip: there is no fabric "tartan"'],
    [{ overBorders: [{ ...TULIP, motif: 'dodo' }] }, 'tulip: There is no bundled motif "dodo"'],
  ])('a mistake is named, and its design is not written', async (changes, problem) => {
    const folders = foldersWith(changes);
    expect((await buildDesigns(folders)).problems).toEqual([problem]);
    expect(fs.existsSync(`${folders.catalog}/designs`)).toBe(false);
  });
});
