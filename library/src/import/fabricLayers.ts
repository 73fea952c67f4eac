import {
  formatHex,
  quietFabrics,
  runWhole,
  unite,
  withFabrics,
  type Fabric,
  type Layer,
  type Region,
} from '@pressleaf/core';
import type { Mark } from './MarkReader';

/** Fabric ids chosen by the publisher, by lowercase layer name or `#rrggbb`. */
export type FabricChoices = ReadonlyMap<string, string>;

export const UNNAMED = 'piece';

/** Layers that follow one another in one fabric and name become one. */
function mergeRuns(layers: readonly Layer[]): Layer[] {
  const runs: { name: string; fabricId: string; regions: Region[] }[] = [];
  for (const { name, fabricId, region } of layers) {
    const last = runs.at(-1);
    if (last?.fabricId === fabricId && [name, `${name} outline`].includes(last.name)) {
      last.name = name;
      last.regions.push(region);
    } else runs.push({ name, fabricId, regions: [region] });
  }
  return runs.map(({ regions, ...run }) => ({
    ...run,
    region: regions.length > 1 ? unite(...regions) : regions.flat(),
  }));
}

/** Picks a fabric for each opaque mark, and says which fabric each color or chosen layer went to. */
export function fabricLayers(
  marks: readonly Mark[],
  fabrics: readonly Fabric[],
  choices: FabricChoices,
): { layers: Layer[]; matches: Map<string, string> } {
  const regions = marks.map(({ name, ink, region }) => {
    const color = formatHex(ink);
    const key = name && choices.has(name) ? name : color;
    const fabricId = choices.get(key);
    if (fabricId && !fabrics.some(({ id }) => id === fabricId)) throw new Error(`There is no fabric for ${key}`);
    return { key, name: name ?? UNNAMED, color, fabricId, region };
  });
  const layers = runWhole(withFabrics(regions, quietFabrics(fabrics)));
  return { layers: mergeRuns(layers), matches: new Map(layers.map(({ key, fabricId }) => [key, fabricId])) };
}
