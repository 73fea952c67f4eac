import { nearestFabrics } from '@pressleaf/core';
import { bundledCatalog } from './artCatalog';

/** The family of the bundled batik that looks most like a color. */
export const colorFamilyOf = (color: string): string =>
  nearestFabrics(color, bundledCatalog().fabrics)[0]?.colorFamily ?? 'Other';
