import { intersect, islands, offset, subtract, unite } from '../geometry/clipping';
import { coreOf, CUTTABLE, holdsCircle, holesOf, outlinesOf } from '../geometry/cuttable';
import { mayTouch } from '../geometry/neighbors';
import { type Region, regionArea } from '../geometry/region';
import { mapInSteps, runWhole, withoutProgress, type Work } from '../work';
import { fineOffset, isConvex } from './corners';

/** The narrowest cuttable width, plus what fitting curves may take off both sides. */
export const SAFE_WIDTH_IN = CUTTABLE.widthIn + 0.012;
const SAFE_AREA_SQ_IN = CUTTABLE.areaSqIn * 1.08;
const ENLARGING_STEPS_IN = [0.008, 0.016, 0.024, 0.032];
const FILLET_IN = 0.04;

export const isBigEnough = (region: Region): boolean =>
  regionArea(region) >= SAFE_AREA_SQ_IN && holdsCircle(region, SAFE_WIDTH_IN);

/** Grows a piece that is only a little too small to cut. */
export function enlargeToCut(region: Region): Region | undefined {
  return ENLARGING_STEPS_IN.map(step => fineOffset(region, step)).find(isBigEnough);
}

export function fillSmallHoles(region: Region): Region {
  const small = holesOf(region).filter(hole => !holdsCircle(hole, SAFE_WIDTH_IN));
  return small.length > 0 ? unite(region, ...small) : region;
}

const overlap = (a: Region, b: Region): Region => (mayTouch(a, b) ? intersect(a, b) : []);

function* widenNecks(region: Region, core: Region, widthIn: number): Work<Region> {
  const lobes = islands(core).map(part => offset(part, widthIn / 2 + 0.006));
  yield;
  const longNecks = yield* withoutProgress(
    mapInSteps(islands(subtract(region, lobes.flat())), scrap => {
      const reach = offset(scrap, 0.015);
      return lobes.filter(lobe => overlap(lobe, reach).length > 0).length > 1 ? [scrap] : [];
    }),
  );
  const pinches = lobes.flatMap((lobe, index) => lobes.slice(index + 1).map(other => overlap(lobe, other)));
  const patched = unite(
    region,
    ...longNecks.flat().map(neck => fineOffset(neck, 0.03)),
    ...pinches.map(pinch => fineOffset(pinch, 0.05)),
  );
  yield;
  return fineOffset(fineOffset(patched, FILLET_IN), -FILLET_IN);
}

/** Draws each hole back from the outline and from the other holes. */
function thickenWalls(region: Region): Region {
  const outline = outlinesOf(region);
  let room = fineOffset(outline, -SAFE_WIDTH_IN - 0.005);
  const holes = holesOf(region).map(hole => {
    const kept = intersect(hole, room);
    room = subtract(room, fineOffset(kept, SAFE_WIDTH_IN + 0.005));
    return kept;
  });
  return subtract(outline, holes.flat());
}

/** Widens every neck and wall of one island that is narrower than a width. */
export function* strengthening(island: Region, widthIn: number): Work<Region> {
  if (isConvex(island)) return island;
  let region = fillSmallHoles(island);
  for (let pass = 0; pass < 5; pass++) {
    yield;
    const core = coreOf(region, widthIn);
    yield;
    if (holesOf(core).length < holesOf(region).length) region = thickenWalls(region);
    else if (outlinesOf(core).length > 1) region = yield* widenNecks(region, core, widthIn);
    else break;
    region = fillSmallHoles(region);
  }
  return region;
}

export const strengthen = (island: Region, widthIn: number): Region => runWhole(strengthening(island, widthIn));
