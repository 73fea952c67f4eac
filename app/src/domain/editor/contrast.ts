import type { Catalog } from '@pressleaf/core';
import { lightnessOf } from '../lightness';

/** A first fabric for something new, which shows against the cloth that it will touch. */
export function contrastingFabricId(catalog: Catalog, besideId: string): string {
  const color = (catalog.fabric(besideId) ?? catalog.ownFabrics?.get(besideId))?.color;
  return color && lightnessOf(color) < 0.45 ? 'gold' : 'indigo';
}
