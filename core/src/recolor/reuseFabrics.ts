import { groupBy } from '../collections';
import { placementsOf, selectedIds, type Draft } from '../edit/selection';
import type { Catalog } from '../quilt/catalog';
import { fabricIdsOf } from '../quilt/counts';
import { runWhole } from '../work';
import { areasOf, chosenFabrics, type Area } from './areas';
import { surveyOf, withPartFabrics } from './survey';
import { contrastLost, differenceOf, isBolder, swapsValues, swatchIn, type Swatch } from './swatch';

/** Fabrics this near, in the units of `colorDistance`, do the same job in a picture. */
const CLOSE_FABRICS = 15;
/** Neighbors this near are a color and its shadow or highlight, so the lighter must stay the lighter. */
const SHADES_OF_ONE_COLOR = 30;
const MOST_CONTRAST_LOST = 0.4;

const suits = (swatch: Swatch, { was, role, neighbors, needsCalm }: Area): boolean =>
  !(needsCalm && isBolder(swatch, was)) &&
  (swatch.depicts === was.depicts || (!swatch.depicts && was.depicts !== role)) &&
  neighbors.every(
    ({ area, was: pair }) =>
      contrastLost(pair, swatch, area.now) <= MOST_CONTRAST_LOST &&
      !(differenceOf(...pair) < SHADES_OF_ONE_COLOR && swapsValues(pair, swatch, area.now)),
  );

/**
 * Gives the selected objects, which have just been added, fabrics that the quilt already has wherever those are close
 * to their own. Pieces that touch stay distinct, and none takes the background's fabric, which would look like a hole.
 */
export function reuseFabrics({ design, selection }: Draft, catalog: Catalog): Draft {
  const added = new Set(placementsOf(design, selectedIds(selection)));
  const earlierIds = fabricIdsOf({ ...design, placements: design.placements.filter(each => !added.has(each)) });
  const offered = earlierIds
    .flatMap(id => swatchIn(design, catalog, id) ?? [])
    .filter(({ id, fabric }) => id !== design.backgroundFabricId && !fabric.discontinued);

  // The objects are about to be moved, so what they happen to lie on now does not count.
  const { parts } = runWhole(surveyOf({ ...design, placements: [...added] }, catalog));
  const areas = areasOf(design, catalog, parts).filter(({ was }) => !earlierIds.includes(was.id));
  for (const [was, uses] of groupBy(areas, area => area.was)) {
    const reused = offered
      .filter(swatch => differenceOf(was, swatch) <= CLOSE_FABRICS)
      .sort((a, b) => differenceOf(was, a) - differenceOf(was, b))
      .find(swatch => uses.every(area => suits(swatch, area)));
    for (const area of uses) area.now = reused ?? was;
  }
  return { design: withPartFabrics(design, chosenFabrics(areas)), selection };
}
