import { boxContainsBox, boxRing, type Box } from '../geometry/box';
import { BoxIndex } from '../geometry/boxIndex';
import { intersect } from '../geometry/clipping';
import { partsOf } from '../geometry/cuttable';
import { distanceToEdge, pointsOf, regionArea, type Region } from '../geometry/region';
import { isSliver, SLIVER_WIDTH_IN, uncoveredPart, workOutIfShows } from '../geometry/visible';
import type { Design } from '../schema/design';
import type { Work } from '../work';
import type { Catalog } from './catalog';
import { blockBox, type Framed, quiltBox, showingBox } from './frame';
import { isOffQuilt, outlineOf, placedPieces, type PlacedPiece } from './placedPieces';
import { isCrumb, runsOffQuilt } from './trimming';

/** About the hole that a needle leaves. */
const PINHOLE_SQ_IN = 0.0005;

/** All that decides what shows of a piece. The same object is given out until an edit changes any of it. */
export interface Surroundings {
  /** Good only for its outline: the piece may since have been given another fabric. */
  readonly placed: PlacedPiece;
  /** The pieces that may cover it. */
  readonly above: readonly PlacedPiece[];
  readonly frame: string;
  readonly verdict: keyof SortedPieces;
}

/** Each list is back to front. */
export interface SortedPieces {
  readonly showing: { readonly placed: PlacedPiece; readonly surroundings: Surroundings }[];
  readonly hidden: PlacedPiece[];
  readonly outside: PlacedPiece[];
}

// A piece covers many others, so its outline is moved onto the quilt only once.
const outlines = new WeakMap<PlacedPiece, Region>();

function keptOutline(placed: PlacedPiece): Region {
  let outline = outlines.get(placed);
  if (!outline) outlines.set(placed, (outline = outlineOf(placed)));
  return outline;
}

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

const stillHold = (known: Surroundings, { placed, above, frame }: Omit<Surroundings, 'verdict'>): boolean =>
  known.frame === frame &&
  lieAlike(known.placed, placed) &&
  known.above.length === above.length &&
  known.above.every((cover, index) => lieAlike(cover, above[index]));

function* verdictOn(design: Design, placed: PlacedPiece, above: readonly PlacedPiece[]): Work<keyof SortedPieces> {
  if (isOffQuilt(design, placed)) return 'outside';
  if (runsOffQuilt(design, placed) && partsOf(framedOutline(design, placed)).every(tip => isCrumb(design, tip)))
    return 'outside';
  if (above.length === 0) return 'showing';
  return (yield* workOutIfShows(framedOutline(design, placed), above.map(keptOutline))) ? 'showing' : 'hidden';
}

// By placement id, for the design that was last looked at with each catalog.
const lastSurroundings = new WeakMap<Catalog, Map<string, Surroundings | undefined>>();

/** Finds which pieces show. It works from the top down, since a piece that is left out hides nothing. */
export function* sortByShowing(design: Design, catalog: Catalog): Work<SortedPieces> {
  const last = lastSurroundings.get(catalog);
  const known = new Map(design.placements.map(({ id }) => [id, last?.get(id)]));
  lastSurroundings.set(catalog, known);

  const frame = JSON.stringify([blockBox(design), quiltBox(design)]);
  const covers = new BoxIndex<{ box: Box; placed: PlacedPiece; depth: number }>();
  const sorted: SortedPieces = { showing: [], hidden: [], outside: [] };
  let depth = 0;
  for (const placed of placedPieces(design, catalog).reverse()) {
    const near = covers.overlapping(placed.bounds).sort((a, b) => a.depth - b.depth);
    const now = { placed, above: near.map(cover => cover.placed), frame };
    let surroundings = known.get(placed.placement.id);
    if (!surroundings || !stillHold(surroundings, now)) {
      surroundings = { ...now, verdict: yield* verdictOn(design, placed, now.above) };
      known.set(placed.placement.id, surroundings);
    }
    if (surroundings.verdict === 'showing') {
      sorted.showing.push({ placed, surroundings });
      covers.add({ box: placed.bounds, placed, depth });
    } else {
      sorted[surroundings.verdict].push(placed);
    }
    yield ++depth / design.placements.length;
  }
  return { showing: sorted.showing.reverse(), hidden: sorted.hidden.reverse(), outside: sorted.outside.reverse() };
}

/**
 * The separate regions of a piece that nothing covers. A sliver along its edge is left out. A crack between two covers
 * is not, since another color would show through it if the piece were cut away there.
 */
export function* bareRegionsOf(design: Framed, { placed, above }: Surroundings): Work<Region[]> {
  const outline = framedOutline(design, placed);
  const isCrack = (sliver: Region): boolean =>
    pointsOf(sliver).some(point => distanceToEdge(keptOutline(placed), point) > 2 * SLIVER_WIDTH_IN);
  const bare: Region[] = [];
  for (const region of partsOf(yield* uncoveredPart(outline, above.map(keptOutline)))) {
    yield;
    if (regionArea(region) > PINHOLE_SQ_IN && (isCrack(region) || !isSliver(region))) bare.push(region);
  }
  return bare;
}
