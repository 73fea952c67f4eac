import type { PaletteFabricId } from '../palette';
import type { StyleName } from '../styles';

/**
 * `dyes` is the base, light and deep dye as hex, then optionally the color under the wax.
 * The id comes from the name, except in the palette, and the SKU from the row's place: only ever append rows.
 */
export type RecipeRow = readonly [name: string, style: StyleName, dyes: string, paletteId?: PaletteFabricId];
