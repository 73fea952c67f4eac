import fs from 'node:fs';
import { BOLD_PRINT } from '@pressleaf/core';
import sharp from 'sharp';
import { buildFabrics, checkFabrics, tilePath } from '../src/batik/buildFabrics';
import { RECIPES } from '../src/batik/recipes';
import { folderCatalog } from '../src/catalog/artCatalog';
import { CATALOG_DIR } from '../src/folders';
import { scratchFolder } from './support/scratch';

const recipes = RECIPES.filter(({ id }) => id === 'rust' || id === 'jewel');
const dir = scratchFolder();
const tileOf = (id: string) => fs.readFileSync(tilePath(id, dir));

beforeEach(() => buildFabrics(dir, recipes));

describe('building fabrics', () => {
  it('dyes nothing when no recipe changed', async () => {
    expect(checkFabrics(dir, recipes)).toEqual([]);
    expect(await buildFabrics(dir, recipes)).toEqual({ total: 2, rendered: 0 });
  });

  it('says which fabrics have a direction, and how bold each print is', async () => {
    await buildFabrics(
      dir,
      RECIPES.filter(({ id }) => ['rust', 'jewel', 'sky'].includes(id)),
    );
    const { fabrics } = folderCatalog(dir);
    expect(fabrics.filter(fabric => fabric.directional).map(({ id }) => id)).toEqual(['sky']);
    expect(fabrics.filter(({ boldness = 1 }) => boldness >= BOLD_PRINT).map(({ id }) => id)).toEqual(['jewel']);
  });

  it('dyes a lost tile again, byte for byte', async () => {
    const before = tileOf('jewel');
    fs.rmSync(tilePath('jewel', dir));
    expect(checkFabrics(dir, recipes)).toEqual([expect.stringContaining('"jewel"')]);
    expect((await buildFabrics(dir, recipes)).rendered).toBe(1);
    expect(tileOf('jewel').equals(before)).toBe(true);
  });

  it('still makes the committed picture, whatever was dyed before it', async () => {
    const pixelsIn = (folder: string) => sharp(tilePath('jewel', folder)).raw().toBuffer();
    const [fresh, committed] = await Promise.all([pixelsIn(dir), pixelsIn(CATALOG_DIR)]);
    const drift = fresh.reduce((sum, value, index) => sum + Math.abs(value - committed.readUInt8(index)), 0);
    // Another processor may round an edge differently.
    expect(drift / fresh.length).toBeLessThan(1);
  });

  it('dyes only the recipe that changed', async () => {
    const changed = recipes.map(recipe =>
      recipe.id === 'rust' ? { ...recipe, dyes: '2040c0 4060e0 102080' } : recipe,
    );
    expect(checkFabrics(dir, changed)).toEqual([expect.stringContaining('"rust"')]);
    expect((await buildFabrics(dir, changed)).rendered).toBe(1);
    const { dominant } = await sharp(tileOf('rust')).stats();
    expect(dominant.b).toBeGreaterThan(dominant.r);
  });

  it('notices a new name and a tile with no recipe', async () => {
    const renamed = recipes.filter(({ id }) => id === 'jewel').map(recipe => ({ ...recipe, name: 'Gem Garden' }));
    expect(checkFabrics(dir, renamed)).toEqual([expect.stringContaining('rust.jpg'), 'fabrics.json is out of date']);
    expect((await buildFabrics(dir, renamed)).rendered).toBe(0);
    expect(checkFabrics(dir, renamed)).toEqual([]);
  });

  it('names a dye that is not a color', async () => {
    const mistyped = recipes.map(recipe => ({ ...recipe, dyes: 'b04a1c d06e2g 86301e' }));
    await expect(buildFabrics(dir, mistyped)).rejects.toThrow('"d06e2g" is not a hex color');
  });
});
