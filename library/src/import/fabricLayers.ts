import { intersect, regionArea, unite, type Fabric, type Region } from '@pressleaf/core';
import { formatHex } from 'culori';
import { nearestFabrics } from '../catalog/colors';
import { mayTouch } from '../finish/neighbors';
import type { Layer } from '../kit/defineMotif';
import { quietFabrics } from './quietFabrics';
import { inkOver, WHITE } from './svgColors';
import type { Mark } from './svgMarks';

/** Fabric ids chosen by the publisher, by lowercase layer name or `#rrggbb`. */
export type FabricChoices = ReadonlyMap<string, string>;

export const UNNAMED = 'piece';

const mostlyCovers = (lower: Region, upper: Region): boolean =>
  mayTouch(lower, upper) && regionArea(intersect(lower, upper)) > regionArea(upper) / 2;

/** Gives each see-through mark the color that it shows over what lies beneath it. */
function madeOpaque(marks: readonly Mark[]): Mark[] {
  const opaque: Mark[] = [];
  for (const mark of marks) {
    const beneath = mark.ink.alpha < 1 ? opaque.findLast(lower => mostlyCovers(lower.region, mark.region)) : undefined;
    opaque.push({ ...mark, ink: inkOver(mark.ink, beneath?.ink ?? WHITE) });
  }
  return opaque;
}

/** Picks a fabric for each mark. Marks that follow one another in one fabric and name become one layer. */
export function fabricLayers(
  marks: readonly Mark[],
  fabrics: readonly Fabric[],
  choices: FabricChoices,
): { layers: Layer[]; matches: Map<string, string> } {
  const candidates = quietFabrics(fabrics);
  const matches = new Map<string, string>();
  const runs: { name: string; fabricId: string; regions: Region[] }[] = [];
  for (const mark of madeOpaque(marks)) {
    const key = mark.name && choices.has(mark.name) ? mark.name : formatHex(mark.ink);
    const fabricId = choices.get(key) ?? matches.get(key) ?? nearestFabrics(key, candidates)[0]?.id;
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
