import { boxesOverlap, boxHeight, boxWidth, growBox } from '../geometry/box';
import type { Point } from '../geometry/point';
import { distanceToEdge, type Region, regionBounds, regionContains } from '../geometry/region';
import { type Catalog, fabricLookOf } from '../quilt/catalog';
import { fabricIdAt } from '../quilt/hitTest';
import type { PlacedPiece } from '../quilt/placedPieces';
import type { Design } from '../schema/design';
import { colorDistance, labOf, type Lab } from './colors';

const PROBES_A_SIDE = 9;
/** Cloth this near, as a share of the region's size, is seen against it even if it is not under it. */
const BESIDE_SHARE = 0.06;
/** In CIELAB's units. Quilters tell fabrics apart by value first, so a hue alone must be as far off as red is from green. */
const CLEAR = { lightness: 18, color: 22, colorAlone: 45 };

/** 1 or more when two colors are clearly different. */
function clarityBetween(one: Lab, other: Lab): number {
  const apart = colorDistance(one, other);
  const byValue = Math.min(Math.abs(one.l - other.l) / CLEAR.lightness, apart / CLEAR.color);
  return Math.max(byValue, apart / CLEAR.colorAlone);
}

function probesOver(region: Region): Point[] {
  const bounds = regionBounds(region);
  const marginIn = BESIDE_SHARE * Math.min(boxWidth(bounds), boxHeight(bounds));
  const box = growBox(bounds, marginIn / 2);
  const shares = Array.from({ length: PROBES_A_SIDE }, (_, step) => step / (PROBES_A_SIDE - 1));
  return shares
    .flatMap(across =>
      shares.map(down => ({ x: box.left + across * boxWidth(box), y: box.top + down * boxHeight(box) })),
    )
    .filter(probe => regionContains(region, probe) || distanceToEdge(region, probe) < marginIn);
}

/** The fabrics that show in a region of the quilt and just around it. `pieces` run from back to front. */
export function fabricIdsAround(design: Design, pieces: readonly PlacedPiece[], region: Region): string[] {
  const reach = growBox(regionBounds(region), 1);
  const nearby = pieces.filter(({ bounds }) => boxesOverlap(bounds, reach));
  return [...new Set(probesOver(region).map(probe => fabricIdAt(design, nearby, probe)))];
}

/** The first of the choices that clearly stands out from all its neighbors, or else the one that comes nearest to it. */
export function fabricStandingOut(
  design: Design,
  catalog: Catalog,
  choiceIds: readonly string[],
  neighborIds: readonly string[],
): string | undefined {
  const labsOf = (id: string): Lab[] => {
    const look = fabricLookOf(design, catalog, id);
    return look ? [labOf(look.color)] : [];
  };
  const neighbors = neighborIds.flatMap(labsOf);
  const clarityOf = (lab: Lab): number => Math.min(1, ...neighbors.map(other => clarityBetween(lab, other)));
  return [...new Set(choiceIds)]
    .filter(id => !catalog.fabric(id)?.discontinued)
    .flatMap(id => labsOf(id).map(lab => ({ id, clarity: clarityOf(lab) })))
    .sort((a, b) => b.clarity - a.clarity)[0]?.id;
}
