import { unite, type Fabric, type Region } from '@pressleaf/core';
import { formatHex } from 'culori';
import type { Layer } from '../kit/defineMotif';
import type { Mark } from './MarkReader';
import { matchFabrics } from './matchFabrics';

/** Fabric ids chosen by the publisher, by lowercase layer name or `#rrggbb`. */
export type FabricChoices = ReadonlyMap<string, string>;

export const UNNAMED = 'piece';

/** Picks a fabric for each opaque mark. Marks that follow one another in one fabric and name become one layer. */
export function fabricLayers(
  marks: readonly Mark[],
  fabrics: readonly Fabric[],
  choices: FabricChoices,
): { layers: Layer[]; matches: Map<string, string> } {
  const keyOf = ({ name, ink }: Mark): string => (name && choices.has(name) ? name : formatHex(ink));
  const unchosen = new Map<string, Region[]>();
  for (const mark of marks) {
    const key = keyOf(mark);
    if (!choices.has(key)) unchosen.set(key, [...(unchosen.get(key) ?? []), mark.region]);
  }
  const nearest = matchFabrics(unchosen, fabrics, [...choices.values()]);

  const matches = new Map<string, string>();
  const runs: { name: string; fabricId: string; regions: Region[] }[] = [];
  for (const mark of marks) {
    const key = keyOf(mark);
    const fabricId = choices.get(key) ?? nearest.get(key);
    const fabric = fabrics.find(({ id }) => id === fabricId);
    if (!fabric) throw new Error(`There is no fabric for ${key}`);
    matches.set(key, fabric.id);

    const name = mark.name ?? UNNAMED;
    const last = runs.at(-1);
    if (last?.fabricId === fabric.id && [name, `${name} outline`].includes(last.name)) {
      last.name = name;
      last.regions.push(mark.region);
    } else runs.push({ name, fabricId: fabric.id, regions: [mark.region] });
  }
  const layers = runs.map(({ regions, ...run }) => ({
    ...run,
    region: regions.length > 1 ? unite(...regions) : regions.flat(),
  }));
  return { layers, matches };
}
