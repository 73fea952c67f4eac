import { groupBy } from '../collections';
import { matchFabrics, type MatchOptions } from '../color/matchFabrics';
import type { Region } from '../geometry/region';
import type { FabricLook } from '../schema/fabric';
import type { Work } from '../work';

/** One fabric laid down in one go. Each of its islands becomes a piece. */
export interface Layer {
  readonly name: string;
  readonly fabricId: string;
  readonly region: Region;
}

export interface ColoredRegion {
  readonly name: string;
  /** As `#rrggbb`. */
  readonly color: string;
  /** A fabric that was chosen for it, whatever its color. */
  readonly fabricId?: string;
  readonly region: Region;
}

/** Makes each region a layer, by giving it the nearest of these fabrics unless it has one already. */
export function* withFabrics<Colored extends ColoredRegion>(
  regions: readonly Colored[],
  fabrics: readonly FabricLook[],
  options: Omit<MatchOptions, 'usedIds'> = {},
): Work<(Colored & Layer)[]> {
  const unchosen = groupBy(
    regions.filter(({ fabricId }) => !fabricId),
    ({ color }) => color,
  );
  const regionsByColor = new Map([...unchosen].map(([color, group]) => [color, group.map(({ region }) => region)]));
  const usedIds = regions.flatMap(({ fabricId }) => fabricId ?? []);
  const nearest = yield* matchFabrics(regionsByColor, fabrics, { ...options, usedIds });
  return regions.map(colored => {
    const fabricId = colored.fabricId ?? nearest.get(colored.color);
    if (!fabricId) throw new Error(`There is no fabric for ${colored.color}`);
    return { ...colored, fabricId };
  });
}
