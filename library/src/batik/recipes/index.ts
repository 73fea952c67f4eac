import type { StyleName } from '../styles';
import { BLUE, INDIGO, PURPLE } from './blues';
import { GREEN, LIME, TEAL } from './greens';
import { BROWN, GRAY } from './neutrals';
import { PINK, RED } from './reds';
import type { RecipeRow } from './row';
import { MULTI, SKY, WATER } from './scenery';
import { ORANGE, YELLOW } from './yellows';

export interface Recipe {
  readonly id: string;
  readonly sku: string;
  readonly name: string;
  readonly colorFamily: string;
  readonly style: StyleName;
  readonly dyes: string;
}

/** In the order of the picker's chips. Each family has its own hundred of SKUs. */
const FAMILIES: readonly (readonly [name: string, skuBase: number, rows: readonly RecipeRow[]])[] = [
  ['Red', 1100, RED],
  ['Orange', 1200, ORANGE],
  ['Yellow', 1300, YELLOW],
  ['Lime', 1400, LIME],
  ['Green', 1500, GREEN],
  ['Teal', 1600, TEAL],
  ['Blue', 1700, BLUE],
  ['Indigo', 1800, INDIGO],
  ['Purple', 1900, PURPLE],
  ['Pink', 2000, PINK],
  ['Brown', 2100, BROWN],
  ['Gray', 2200, GRAY],
  ['Sky', 2300, SKY],
  ['Water', 2400, WATER],
  ['Multi', 2500, MULTI],
];

export const RECIPES: readonly Recipe[] = FAMILIES.flatMap(([colorFamily, skuBase, rows]) =>
  rows.map(([name, style, dyes, paletteId], index) => ({
    id: paletteId ?? name.toLowerCase().replaceAll(' ', '-'),
    sku: `PL-${skuBase + index + 1}`,
    name,
    colorFamily,
    style,
    dyes,
  })),
);
