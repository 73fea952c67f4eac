import type { Fabric } from '@pressleaf/core';
import { differenceCiede2000, nearest } from 'culori';
import { bundledCatalog } from './artCatalog';

/** The fabrics that look most like a CSS color, nearest first. */
export function nearestFabrics<T extends Pick<Fabric, 'color'>>(color: string, fabrics: readonly T[], count = 1): T[] {
  return nearest([...fabrics], differenceCiede2000(), fabric => fabric.color)(color, count);
}

/** The family of the bundled batik that looks most like a color. */
export const colorFamilyOf = (color: string): string =>
  nearestFabrics(color, bundledCatalog().fabrics)[0]?.colorFamily ?? 'Other';
