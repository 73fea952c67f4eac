import fs from 'node:fs';
import { fabricSchema } from '@pressleaf/core';
import { differenceCiede2000, oklab } from 'culori';
import sharp from 'sharp';
import { checkFabrics, tilePath } from '../src/batik/buildFabrics';
import { TILE_PX } from '../src/batik/field';
import { PALETTE_FABRIC_IDS } from '../src/batik/palette';
import { RECIPES } from '../src/batik/recipes';
import { bundledCatalog } from '../src/catalog/artCatalog';
import { CATALOG_DIR } from '../src/folders';

const { fabrics, fabric } = bundledCatalog();

describe('the bundled batiks', () => {
  it('match their recipes', () => {
    expect(checkFabrics()).toEqual([]);
  });

  it('are at least 360, in at least 16 styles, all on sale, with the whole palette', () => {
    expect(fabricSchema.array().parse(fabrics).length).toBeGreaterThanOrEqual(360);
    expect(new Set(RECIPES.map(recipe => recipe.style)).size).toBeGreaterThanOrEqual(16);
    expect(fabrics.filter(({ discontinued, pricePerYardCents }) => discontinued || !pricePerYardCents)).toEqual([]);
    expect(PALETTE_FABRIC_IDS.filter(id => !fabric(id))).toEqual([]);
  });

  it.each(['id', 'sku', 'name'] as const)('each have their own %s', field => {
    expect(new Set(fabrics.map(one => one[field])).size).toBe(fabrics.length);
  });

  it('run from very light to very dark in every family, with no wide gap', () => {
    const families = [...new Set(fabrics.map(one => one.colorFamily))];
    expect(families.length).toBeGreaterThanOrEqual(12);
    expect(families).toEqual(expect.arrayContaining(['Sky', 'Water']));
    for (const family of families) {
      const values = fabrics.filter(one => one.colorFamily === family).map(one => oklab(one.color)?.l ?? NaN);
      values.sort((a, b) => a - b);
      expect(Math.min(...values)).toBeLessThan(0.38);
      expect(Math.max(...values)).toBeGreaterThan(0.92);
      expect(Math.max(...values.map((value, index) => value - (values[index - 1] ?? value)))).toBeLessThan(0.16);
    }
  });

  it('hold no twins: two of a style in one family differ plainly in color', () => {
    const difference = differenceCiede2000();
    const colorOf = (id: string) => fabric(id)?.color ?? '';
    const twins = RECIPES.flatMap(a =>
      RECIPES.filter(b => a.id < b.id && a.style === b.style && a.colorFamily === b.colorFamily)
        .filter(b => difference(colorOf(a.id), colorOf(b.id)) < 3.5)
        .map(b => [a.id, b.id]),
    );
    expect(twins).toEqual([]);
  });

  it('weigh at most 15 MB', () => {
    const bytes = fabrics.reduce((sum, { id }) => sum + fs.statSync(tilePath(id, CATALOG_DIR)).size, 0);
    expect(bytes).toBeLessThanOrEqual(15_000_000);
  });
});

describe('seams', () => {
  /** The jump across the tile's edge, as a multiple of the worst jump between JPEG blocks inside it. */
  async function seamOf(picture: sharp.Sharp) {
    const { data, info } = await picture.greyscale().raw().toBuffer({ resolveWithObject: true });
    const side = info.width;
    const ratio = (step: number, along: number) => {
      const jump = (line: number) => {
        let sum = 0;
        for (let at = 0; at < side; at++) {
          sum += Math.abs(
            (data[line * step + at * along] ?? 0) - (data[((line || side) - 1) * step + at * along] ?? 0),
          );
        }
        return sum;
      };
      return jump(0) / Math.max(...Array.from({ length: side / 8 - 1 }, (_, block) => jump(8 * (block + 1))));
    };
    return Math.max(ratio(1, side), ratio(side, 1));
  }
  const VISIBLE = 1.35;

  it('show on no tile', async () => {
    const seamed: string[] = [];
    for (const { id } of fabrics) {
      const seam = await seamOf(sharp(tilePath(id, CATALOG_DIR)));
      if (seam > VISIBLE) seamed.push(`${id}: ${seam}`);
    }
    expect(seamed).toEqual([]);
  });

  it.each(['rust', 'jewel', 'big-sky'])('would be caught if %s were cropped', async id => {
    const side = TILE_PX * 0.75;
    const cropped = sharp(tilePath(id, CATALOG_DIR)).extract({ left: 0, top: 0, width: side, height: side });
    expect(await seamOf(cropped)).toBeGreaterThan(VISIBLE);
  });
});
