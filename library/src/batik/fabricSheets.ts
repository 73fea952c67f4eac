import path from 'node:path';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { CATALOG_DIR } from '../folders';
import { writeWhole } from '../writeWhole';
import { tilePath } from './buildFabrics';
import { RECIPES, type Recipe } from './recipes';

const COLUMNS = 7;
const TILE_SHOWN_PX = 140;
const CELL_PX = TILE_SHOWN_PX * 2 + 4;
const CAPTION_PX = 22;

async function sheetOf(recipes: readonly Recipe[]): Promise<Buffer> {
  const canvas = createCanvas(COLUMNS * CELL_PX, Math.ceil(recipes.length / COLUMNS) * (CELL_PX + CAPTION_PX));
  const context = canvas.getContext('2d');
  context.fillStyle = '#fff';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = '#222';
  context.font = '13px "DejaVu Sans", Arial, sans-serif';
  context.imageSmoothingQuality = 'high';
  for (const [index, { id, sku, name }] of recipes.entries()) {
    const left = (index % COLUMNS) * CELL_PX;
    const top = Math.floor(index / COLUMNS) * (CELL_PX + CAPTION_PX);
    const tile = await loadImage(tilePath(id, CATALOG_DIR));
    for (const x of [left, left + TILE_SHOWN_PX]) {
      for (const y of [top, top + TILE_SHOWN_PX]) context.drawImage(tile, x, y, TILE_SHOWN_PX, TILE_SHOWN_PX);
    }
    context.fillText(`${sku} ${name}`, left + 2, top + CELL_PX + CAPTION_PX / 2);
  }
  return canvas.encode('png');
}

/** Writes a sheet for each color family, with every fabric repeated 2×2 so that a seam would show. Gives the files. */
export async function fabricSheets(outDir: string): Promise<string[]> {
  const files: string[] = [];
  for (const family of new Set(RECIPES.map(recipe => recipe.colorFamily))) {
    const file = path.join(outDir, `fabrics-${family.toLowerCase()}.png`);
    await writeWhole(file, await sheetOf(RECIPES.filter(recipe => recipe.colorFamily === family)));
    files.push(file);
  }
  return files;
}
