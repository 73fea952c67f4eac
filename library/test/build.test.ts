import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { geometryFingerprint, readPack } from '../src';
import { buildMotifs, releaseMotifs } from '../src/build/buildMotifs';
import { folderCatalog } from '../src/catalog/artCatalog';
import { checkMotifs } from '../src/check/checkMotifs';
import { scratchFolder, writeScratch } from './support/scratch';

const SPRIG = "unite(leaf(0, 0, -60, 50, 16, 4), stroke('0,0,3 -8,30'))";
const PEBBLE = 'ellipse(0, 0, 30, 18)';

function newLibrary() {
  const root = scratchFolder();
  const inRoot = (...parts: string[]) => path.join(root, ...parts);
  const library = { sources: inRoot('motifs'), catalog: inRoot('catalog'), packs: inRoot('packs'), typefaces: [] };
  const draw = (name: string, shape: string, details = '', fabric = 'green') => {
    jest.resetModules();
    writeScratch(
      inRoot('motifs', `${name}.ts`),
      `import { defineMotif, ellipse, flip, leaf, stroke, unite } from ${JSON.stringify(require.resolve('../src/kit'))};
       export default defineMotif({ title: 'Trial', tags: [], sizeIn: 8, ...{ ${details} },
         draw(piece) { piece('part', '${fabric}', ${shape}); } });`,
    );
  };
  draw('trees/trial-sprig', SPRIG);
  return {
    library,
    inRoot,
    draw,
    build: (options = {}) => buildMotifs(library, options),
    problems: () => checkMotifs(library).problems,
    built: (id: string) => folderCatalog(library.catalog).motif(id),
  };
}

test('a build writes the motif, a transparent thumbnail and the indexes, and keeps packs out of the app', async () => {
  const { library, inRoot, draw, build, problems } = newLibrary();
  draw('sea-and-shore/trial-pebble', PEBBLE, "pack: '2027-02'");
  expect(await build()).toEqual({ total: 2, built: 2, problems: [], notes: [] });

  expect(folderCatalog(library.catalog).motifs).toMatchObject([
    { id: 'trial-sprig_pl', category: 'Trees', pieceCount: 1, addedAt: '2026-12-01' },
  ]);
  expect(await sharp(inRoot('catalog/thumbnails/trial-sprig_pl.webp')).metadata()).toMatchObject({
    width: 256,
    hasAlpha: true,
  });
  expect(fs.readFileSync(inRoot('catalog/index.ts'), 'utf8')).toContain(
    "() => require('./motifs/trial-sprig_pl.json')",
  );
  expect(readPack(inRoot('packs/2027-02'))).toMatchObject({
    title: 'Hearts and Hearth',
    releaseDate: '2027-02-01',
    motifs: [{ id: 'trial-pebble_pl', addedAt: '2027-02-01' }],
  });
  expect(problems()).toEqual([]);
});

test('only what changed is built again, and check fails until it is', async () => {
  const { draw, build, problems } = newLibrary();
  draw('trees/trial-pebble', PEBBLE);
  await build();
  expect((await build()).built).toBe(0);
  draw('trees/trial-pebble', PEBBLE, 'sizeIn: 5');
  expect(problems()).toEqual([expect.stringMatching(/^trial-pebble_pl: out of date/)]);
  expect((await build()).built).toBe(1);
  expect(problems()).toEqual([]);
});

test('a deleted source leaves nothing behind', async () => {
  const { inRoot, draw, build, problems } = newLibrary();
  draw('trees/trial-pebble', PEBBLE, "pack: '2027-01'");
  await build();
  fs.rmSync(inRoot('motifs'), { recursive: true });
  expect(problems()).toHaveLength(2);
  await build();
  expect(['catalog/motifs', 'catalog/thumbnails', 'packs'].flatMap(dir => fs.readdirSync(inRoot(dir)))).toEqual([]);
});

test('a broken source is named, and stops no other', async () => {
  const { draw, build, built } = newLibrary();
  draw('trees/trial-typo', PEBBLE, '', 'chartreuse');
  draw('wild-animals/trial-sprig', PEBBLE);
  expect((await build()).problems).toEqual([
    'wild-animals/trial-sprig_pl: another folder has a motif with this id',
    'trial-typo_pl: "part" uses "chartreuse", which is not in the palette',
  ]);
  expect(built('trial-sprig_pl')?.category).toBe('Trees');
});

test('a mirrored, resized recolor is found out', async () => {
  const { draw, build, problems } = newLibrary();
  draw('flowers/trial-twin', `flip(${SPRIG})`, 'sizeIn: 14', 'red');
  draw('flowers/trial-pebble', PEBBLE);
  await build();
  expect(problems()).toEqual(['trial-sprig_pl: nearly the same drawing as trial-twin_pl']);
});

describe('a released motif', () => {
  async function released() {
    const trial = newLibrary();
    await trial.build();
    expect(await releaseMotifs(trial.library)).toBe(1);
    return trial;
  }

  test('takes new words from its source, but never new outlines', async () => {
    const { draw, build, built, problems } = await released();
    const before = built('trial-sprig_pl');
    draw('trees/trial-sprig', PEBBLE, 'retired: true');
    expect((await build()).notes).toEqual([expect.stringContaining('kept its released outlines')]);
    expect(built('trial-sprig_pl')).toEqual({ ...before, retired: true });
    expect(problems()).toEqual([]);
  });

  test('keeps its outlines through a forced build, and when it moves to a pack', async () => {
    const { inRoot, draw, build, built, problems } = await released();
    const { pieces } = built('trial-sprig_pl');
    draw('trees/trial-sprig', PEBBLE);
    await build();
    expect((await build({ force: true })).built).toBe(1);
    expect(built('trial-sprig_pl').pieces).toEqual(pieces);
    draw('trees/trial-sprig', PEBBLE, "pack: '2027-02'");
    await build();
    expect(readPack(inRoot('packs/2027-02')).motifs).toMatchObject([{ pieces }]);
    expect(problems()).toEqual([]);
  });

  test('is not drawn anew in place of a lost built file', async () => {
    const { inRoot, draw, build, built } = await released();
    fs.rmSync(inRoot('catalog/motifs/trial-sprig_pl.json'));
    draw('trees/trial-sprig', PEBBLE);
    expect((await build({ force: true })).problems).toEqual([expect.stringContaining('restore its built file')]);
    expect(built('trial-sprig_pl')).toBeUndefined();
  });

  test('cannot be changed by editing its built file', async () => {
    const { inRoot, build, built, problems } = await released();
    const before = built('trial-sprig_pl');
    const file = inRoot('catalog/motifs/trial-sprig_pl.json');
    fs.writeFileSync(file, fs.readFileSync(file, 'utf8').replace('"pieceId":"part"', '"pieceId":"other"'));
    expect(problems()).toContainEqual(expect.stringContaining('released, but its geometry'));
    await build();
    expect(built('trial-sprig_pl')).toEqual(before);
  });

  test('keeps an id that it was released under with no suffix', async () => {
    const { inRoot, build, built } = newLibrary();
    await build();
    const fingerprint = geometryFingerprint(built('trial-sprig_pl'));
    writeScratch(inRoot('catalog/released.json'), JSON.stringify({ 'trial-sprig': fingerprint }));
    await build();
    expect([built('trial-sprig')?.id, built('trial-sprig_pl')]).toEqual(['trial-sprig', undefined]);
  });

  test('outlives its source', async () => {
    const { inRoot, build, built, problems } = await released();
    fs.rmSync(inRoot('motifs'), { recursive: true });
    await build();
    expect(built('trial-sprig_pl')).toBeDefined();
    expect(problems()).toEqual([expect.stringContaining('mark it retired')]);
  });
});
