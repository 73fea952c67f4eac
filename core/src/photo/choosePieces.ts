import type { Work } from '../work';
import { groupAreas, measureAreas, type Area } from './areas';
import { assignFabrics } from './assignFabrics';
import { OUTSIDE, relabeled, type Labels } from './grid';
import { squaredDifference } from './labImage';
import { mergeCheapest, ownersAfter, prominence, type MergeCost } from './merging';
import { areasOf, mergesDownTo, type PhotoPlan } from './plan';
import { connectedPatches } from './sets';
import { stackPieces, type Stack } from './stacking';
import { mismatch, type Swatch } from './swatches';
import { tidyEdges } from './tidyEdges';

/** Neighbors that get the same fabric become one piece, so it takes this many areas to make each. */
const AREAS_PER_PIECE = { least: 2.5, withOneFabric: 24 };
/** Tidying wears some pieces away. */
const SPARE_PIECES = 1.15;
/** In pixels: about the least that can be cut, and the least in an ordinary place, times the number of pieces. */
const SPECK = { uncuttable: 7, pointless: 1600 };
/** A piece of fewer pixels is worth little unless it stands out. */
const SMALL_PIECE = 150;
/** Of squared color differences. */
const INVISIBLE_DIFFERENCE = 4;
const MOST_EXAGGERATION = 5;

const JOIN_AT_ONCE = -2;

/** From 1 for an area that is lighter or darker than all round it, down to 0 for a mere step between its neighbors. */
function standingOut(area: Area): number {
  let net = 0;
  let gross = 1;
  area.borders.forEach(({ length }, neighbor) => {
    const step = length * (area.l - neighbor.l);
    net += step;
    gross += Math.abs(step);
  });
  return Math.abs(net) / gross;
}

/** Raising contrast leaves a halo along strong edges, which is no difference in the photo itself. */
const plainDifference = (one: Area, other: Area): number =>
  (one.plainL - other.plainL) ** 2 + (one.a - other.a) ** 2 + (one.b - other.b) ** 2;

const pieceCost =
  (palette: readonly Swatch[], count: number): MergeCost =>
  (smaller, larger, border) => {
    const [own, other] = [palette[smaller.fabric], palette[larger.fabric]];
    if (!own || !other || own === other) return JOIN_AT_ONCE;
    const worsening = Math.max(0, mismatch(smaller, other) - mismatch(smaller, own));
    const plain = plainDifference(smaller, larger);
    const loss = 1 + Math.min(worsening + squaredDifference(smaller, larger) / 2, MOST_EXAGGERATION * plain);
    const isSpeck = smaller.size < SPECK.uncuttable || smaller.size * smaller.importance * count < SPECK.pointless;
    if (isSpeck || plain < INVISIBLE_DIFFERENCE) return -1 / loss;
    const worth = smaller.size < SMALL_PIECE ? Math.max(smaller.size / SMALL_PIECE, standingOut(smaller) ** 2) : 1;
    return worth * loss * prominence(smaller, larger, border);
  };

/** A few more pieces than are wanted, with tidy edges. Tidying may have cut some in two. */
function* roughPieces(
  plan: PhotoPlan,
  palette: readonly Swatch[],
  count: number,
): Work<{ labels: Labels; areas: Area[] }> {
  const { image, cells, cellLabels } = plan.study;
  const areaCount = count * (AREAS_PER_PIECE.least + AREAS_PER_PIECE.withOneFabric / palette.length ** 1.5);
  const areas = yield* areasOf(plan, areaCount);
  yield* assignFabrics(areas, palette);
  const merges = yield* mergeCheapest(areas, count * SPARE_PIECES, pieceCost(palette, count));
  const owners = ownersAfter([...mergesDownTo(plan, areaCount), ...merges], cells.length);
  const kept = new Int32Array(cells.length).fill(OUTSIDE);
  plan.cells.forEach(({ id }) => (kept[id] = owners[id] ?? OUTSIDE));
  const labels = yield* relabeled(image.grid, cellLabels, kept);
  const asPhotographed = yield* groupAreas(cells, ({ id }) => kept[id] ?? OUTSIDE);
  yield* tidyEdges(image, labels, asPhotographed, plan.importanceAt);
  return { labels, areas };
}

/** Decides which pixels make each piece, and which of the palette's fabrics it is cut from. */
export function* choosePieces(plan: PhotoPlan, palette: readonly Swatch[], count: number): Work<Stack> {
  const { image } = plan.study;
  const rough = yield* roughPieces(plan, palette, count);
  const patchLabels = yield* connectedPatches(image.grid, rough.labels);
  const patches = yield* measureAreas(image, patchLabels, plan.importanceAt);
  const roughById = new Map(rough.areas.map(area => [area.id, area]));
  // Patches are numbered in the order of their first pixels.
  let first = 0;
  for (const patch of patches) {
    first = patchLabels.indexOf(patch.id, first);
    const { l, a, b, fabric } = roughById.get(rough.labels[first] ?? OUTSIDE) ?? patch;
    Object.assign(patch, { l, a, b, fabric });
  }
  const owners = ownersAfter(yield* mergeCheapest(patches, count, pieceCost(palette, count)), patches.length);
  // Scattered islands in a transparent picture have no neighbor to join, so the smallest are left out.
  const pieces = patches
    .filter(({ id, size }) => owners[id] === id && size >= SPECK.uncuttable)
    .sort((one, other) => other.size - one.size)
    .slice(0, count);
  return yield* stackPieces(image.grid, patchLabels, owners, pieces);
}
