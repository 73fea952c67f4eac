import { groupBy, sumOf } from '../collections';
import type { Catalog } from '../quilt/catalog';
import type { Design } from '../schema/design';
import type { FabricLook } from '../schema/fabric';
import type { Role } from './roles';
import type { Part, PartFabrics } from './survey';
import { swatchIn, type Swatch } from './swatch';

/**
 * Parts of one motif, fabric and role, which change together. So do its copies, so that a wreath or a flock still matches,
 * and so do the letters of a word.
 */
export interface Area {
  readonly parts: readonly [Part, ...Part[]];
  readonly role: Role;
  readonly shownSqIn: number;
  readonly needsCalm: boolean;
  readonly isBackground: boolean;
  readonly neighbors: Neighbor[];
  /** The length of all its edges with them. */
  edgeIn: number;
  readonly was: Swatch;
  /** The fabric that is chosen for it so far. */
  now: Swatch;
}

export interface Neighbor {
  readonly area: Area;
  /** The first fabrics of the two areas, with the neighbor's second. */
  readonly was: readonly [Swatch, Swatch];
  readonly edgeIn: number;
  /** The edge parts one object from another or from the background, so losing it would lose a shape. */
  readonly isOutline: boolean;
}

const objectIdOf = ({ id, placed }: Part): string => placed?.placement.objectId ?? id;

const subjectOf = ({ role, placed }: Part): string | null | undefined =>
  role === 'lettering' ? placed?.placement.groupId : placed?.motif.title;

export const isPinned = (design: Design, part: Part): boolean =>
  design.pinnedFabricIds.includes(part.fabricId) || design.pinnedObjectIds.includes(objectIdOf(part));

/** Largest first. Parts for which `kindOf` differs are kept apart, and those in an unknown fabric are left out. */
export function areasOf(
  design: Design,
  catalog: Catalog,
  allParts: readonly Part[],
  kindOf?: (part: Part) => unknown,
): Area[] {
  const areaOfPart = new Map<Part, Area>();
  const keyOf = (part: Part): string => [part.fabricId, part.role, kindOf?.(part), subjectOf(part)].join();
  for (const parts of groupBy(allParts, keyOf).values()) {
    const [{ id, fabricId, role }] = parts;
    const was = swatchIn(design, catalog, fabricId);
    if (!was) continue;
    const shownSqIn = sumOf(parts, part => part.shownSqIn);
    const needsCalm = parts.some(part => part.needsCalm);
    const area: Area = {
      parts,
      role,
      shownSqIn,
      needsCalm,
      isBackground: id === 'background',
      neighbors: [],
      edgeIn: 0,
      was,
      now: was,
    };
    for (const part of parts) areaOfPart.set(part, area);
  }
  const areas = [...new Set(areaOfPart.values())];
  for (const own of areas) {
    const neighbors = new Map<Area, Neighbor>();
    for (const part of own.parts) {
      part.edges.forEach((lengthIn, other) => {
        const area = areaOfPart.get(other);
        if (!area || area === own) return;
        const known = neighbors.get(area);
        const isOutline = known?.isOutline || objectIdOf(part) !== objectIdOf(other);
        neighbors.set(area, { area, was: [own.was, area.was], edgeIn: (known?.edgeIn ?? 0) + lengthIn, isOutline });
      });
    }
    own.neighbors.push(...neighbors.values());
    own.edgeIn = sumOf(own.neighbors, ({ edgeIn }) => edgeIn);
  }
  return areas.sort((a, b) => b.shownSqIn - a.shownSqIn);
}

export function chosenFabrics(areas: readonly Area[]): PartFabrics {
  const fabrics = new Map<string, FabricLook>();
  for (const { parts, now } of areas) for (const { id } of parts) fabrics.set(id, now.fabric);
  return fabrics;
}
