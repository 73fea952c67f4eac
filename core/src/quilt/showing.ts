import { cached } from '../cached';
import { boxContainsBox, boxRing, type Box } from '../geometry/box';
import { BoxIndex } from '../geometry/boxIndex';
import { intersect } from '../geometry/clipping';
import { partsOf } from '../geometry/cuttable';
import { midpoint } from '../geometry/point';
import { distanceToEdge, regionArea, type Region } from '../geometry/region';
import { vertexAt } from '../geometry/vertices';
import { countsAsShowing, hasBareDisc, isSliver, SLIVER_WIDTH_IN, uncoveredPart } from '../geometry/visible';
import type { Design } from '../schema/design';
import type { Work } from '../work';
import type { Catalog } from './catalog';
import { blockBox, type Framed, quiltBox, showingBox } from './frame';
import { isOffQuilt, outlineOf, placedPieces, type PlacedPiece } from './placedPieces';
import { isCrumb, runsOffQuilt } from './trimming';

/** About the hole that a needle leaves. */
const PINHOLE_SQ_IN = 0.0005;
const MOST_GAPS = 200;
const CRACK_PROBES = 8;

/** All that decides what shows of a piece. The same object is given out until an edit changes any of it. */
export interface Surroundings {
  /** Good only for its outline: the piece may since have been given another fabric. */
  readonly placed: PlacedPiece;
  /** The pieces that may cover it. */
  readonly above: readonly PlacedPiece[];
  readonly frame: string;
  /** What the covers leave bare, slivers and all. It is slow to find, so it is kept once anything has needed it. */
  uncovered?: Region;
}

/** Each list is back to front. */
export interface SortedPieces {
  readonly showing: { readonly placed: PlacedPiece; readonly surroundings: Surroundings }[];
  readonly hidden: PlacedPiece[];
  readonly outside: PlacedPiece[];
}

/** A piece covers many others, so its outline is moved onto the quilt only once. */
export const keptOutline = cached(outlineOf);

/** Leaves out what is beyond the quilt's edge or under its borders. */
function framedOutline(design: Framed, placed: PlacedPiece): Region {
  const box = showingBox(design, placed.placement.underBorders);
  return boxContainsBox(box, placed.bounds) ? keptOutline(placed) : intersect(keptOutline(placed), [boxRing(box)]);
}

const lieAlike = (a: PlacedPiece, b: PlacedPiece | undefined): boolean =>
  a === b ||
  (a.piece.pathData === b?.piece.pathData &&
    a.placement.underBorders === b.placement.underBorders &&
    a.matrix.every((value, index) => value === b.matrix[index]));

const stillHold = (known: Surroundings, { placed, above, frame }: Surroundings): boolean =>
  known.frame === frame &&
  lieAlike(known.placed, placed) &&
  known.above.length === above.length &&
  known.above.every((cover, index) => lieAlike(cover, above[index]));

function* uncoveredOf(design: Framed, surroundings: Surroundings): Work<Region> {
  const { placed, above } = surroundings;
  surroundings.uncovered ??= yield* uncoveredPart(framedOutline(design, placed), above.map(keptOutline));
  return surroundings.uncovered;
}

function* verdictOn(design: Design, surroundings: Surroundings): Work<keyof SortedPieces> {
  const { placed, above } = surroundings;
  if (isOffQuilt(design, placed)) return 'outside';
  if (runsOffQuilt(design, placed) && partsOf(framedOutline(design, placed)).every(tip => isCrumb(design, tip)))
    return 'outside';
  if (above.length === 0) return 'showing';
  const outline = framedOutline(design, placed);
  if (hasBareDisc(outline, above.map(keptOutline), SLIVER_WIDTH_IN / 2)) return 'showing';
  return partsOf(yield* uncoveredOf(design, surroundings)).some(countsAsShowing(outline)) ? 'showing' : 'hidden';
}

// By placement id, for the design that was last looked at with each catalog.
const lastFindings = new WeakMap<
  Catalog,
  Map<string, { surroundings: Surroundings; verdict: keyof SortedPieces } | undefined>
>();

/** Finds which pieces show. It works from the top down, since a piece that is left out hides nothing. */
export function* sortByShowing(design: Design, catalog: Catalog): Work<SortedPieces> {
  const last = lastFindings.get(catalog);
  const known = new Map(design.placements.map(({ id }) => [id, last?.get(id)]));
  lastFindings.set(catalog, known);

  const frame = JSON.stringify([blockBox(design), quiltBox(design)]);
  const covers = new BoxIndex<{ box: Box; placed: PlacedPiece; depth: number }>();
  const sorted: SortedPieces = { showing: [], hidden: [], outside: [] };
  let depth = 0;
  for (const placed of placedPieces(design, catalog).reverse()) {
    const near = covers.overlapping(placed.bounds).sort((a, b) => a.depth - b.depth);
    const now = { placed, above: near.map(cover => cover.placed), frame };
    let finding = known.get(placed.placement.id);
    if (!finding || !stillHold(finding.surroundings, now)) {
      finding = { surroundings: now, verdict: yield* verdictOn(design, now) };
      known.set(placed.placement.id, finding);
    }
    const { surroundings, verdict } = finding;
    if (verdict === 'showing') {
      sorted.showing.push({ placed, surroundings });
      covers.add({ box: placed.bounds, placed, depth });
    } else {
      sorted[verdict].push(placed);
    }
    yield ++depth / design.placements.length;
  }
  return { showing: sorted.showing.reverse(), hidden: sorted.hidden.reverse(), outside: sorted.outside.reverse() };
}

/**
 * The separate regions of a piece that nothing covers. A sliver along its edge is left out. A crack between two covers
 * is not, since another color would show through it if the piece were cut away there. Undefined if the piece shows
 * through so many gaps, as under lace, that trimming round them would be slow and save little.
 */
export function* bareRegionsOf(design: Framed, surroundings: Surroundings): Work<Region[] | undefined> {
  const { placed } = surroundings;
  const uncovered = yield* uncoveredOf(design, surroundings);
  const isOverPinhole = (region: Region): boolean => regionArea(region) > PINHOLE_SQ_IN;
  if (uncovered.filter(ring => isOverPinhole([ring])).length > MOST_GAPS) return undefined;
  const isCrack = ([sliver = []]: Region): boolean =>
    sliver.some(
      (point, index) =>
        index % Math.ceil(sliver.length / CRACK_PROBES) === 0 &&
        distanceToEdge(keptOutline(placed), midpoint(point, vertexAt(sliver, index + 1))) > 2 * SLIVER_WIDTH_IN,
    );
  const bare: Region[] = [];
  for (const region of partsOf(uncovered).filter(isOverPinhole)) {
    yield;
    if (!isSliver(region) || isCrack(region)) bare.push(region);
  }
  return bare;
}
