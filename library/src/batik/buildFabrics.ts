import fs from 'node:fs';
import path from 'node:path';
import type { Fabric } from '@pressleaf/core';
import { filesIn, readBuilt } from '../catalog/files';
import { CATALOG_DIR } from '../folders';
import { writeWhole } from '../writeWhole';
import { makeTile, recipeHash } from './makeTile';
import { RECIPES, type Recipe } from './recipes';
import { STYLE_TAGS, STYLES } from './styles';

const MANUFACTURER = 'Pressleaf Batiks';

/** What each tile on disk was made from, by fabric id. */
type DyeLog = Record<string, { hash: string; color: string; boldness: number } | undefined>;

const listPath = (dir: string): string => path.join(dir, 'fabrics.json');
const logPath = (dir: string): string => path.join(dir, 'fabrics', 'dye-log.json');
export const tilePath = (id: string, dir: string): string => path.join(dir, 'fabrics', `${id}.jpg`);

const jsonText = (value: unknown): string => `${JSON.stringify(value, null, 1)}\n`;
const readLog = (dir: string): DyeLog => (fs.existsSync(logPath(dir)) ? readBuilt<DyeLog>(logPath(dir)) : {});

const staleRecipes = (recipes: readonly Recipe[], log: DyeLog, dir: string): Recipe[] =>
  recipes.filter(recipe => log[recipe.id]?.hash !== recipeHash(recipe) || !fs.existsSync(tilePath(recipe.id, dir)));

function strayTiles(recipes: readonly Recipe[], dir: string): string[] {
  const wanted = new Set(recipes.map(({ id }) => tilePath(id, dir)));
  return filesIn(path.join(dir, 'fabrics'), '.jpg').filter(file => !wanted.has(file));
}

const fabricsOf = (recipes: readonly Recipe[], log: DyeLog): Fabric[] =>
  recipes.map(({ id, sku, name, colorFamily, style }) => ({
    id,
    sku,
    name,
    manufacturer: MANUFACTURER,
    colorFamily,
    color: log[id]?.color ?? '',
    swatchUrl: `fabrics/${id}.jpg`,
    repeatIn: STYLES[style].repeatIn,
    directional: STYLES[style].directional,
    boldness: log[id]?.boldness,
    tags: STYLE_TAGS[style],
    pricePerYardCents: STYLES[style].pricePerYardCents,
    discontinued: false,
  }));

/** Writes fabrics.json and the tiles, dyeing only those whose recipe changed. */
export async function buildFabrics(dir = CATALOG_DIR, recipes = RECIPES): Promise<{ total: number; rendered: number }> {
  const log = readLog(dir);
  const stale = staleRecipes(recipes, log, dir);
  for (const recipe of stale) {
    const { jpeg, ...measures } = await makeTile(recipe);
    await writeWhole(tilePath(recipe.id, dir), jpeg);
    log[recipe.id] = { hash: recipeHash(recipe), ...measures };
  }
  for (const file of strayTiles(recipes, dir)) fs.rmSync(file);
  await writeWhole(logPath(dir), jsonText(Object.fromEntries(recipes.map(({ id }) => [id, log[id]]))));
  await writeWhole(listPath(dir), jsonText(fabricsOf(recipes, log)));
  return { total: recipes.length, rendered: stale.length };
}

/** What a build would change, without dyeing anything. Empty when the catalog is fresh. */
export function checkFabrics(dir = CATALOG_DIR, recipes = RECIPES): string[] {
  const log = readLog(dir);
  const listed = fs.existsSync(listPath(dir)) ? readBuilt<Fabric[]>(listPath(dir)) : [];
  return [
    ...staleRecipes(recipes, log, dir).map(({ id }) => `The tile of fabric "${id}" is missing or out of date`),
    ...strayTiles(recipes, dir).map(file => `${file} has no recipe`),
    ...(jsonText(listed) === jsonText(fabricsOf(recipes, log)) ? [] : ['fabrics.json is out of date']),
  ];
}
