import { groupBy } from '../collections';
import type { ObjectIds } from '../edit/selection';
import { boxArea } from '../geometry/box';
import { clamp } from '../limits';
import type { Catalog } from '../quilt/catalog';
import { quiltBox } from '../quilt/frame';
import type { Design } from '../schema/design';
import { mapInSteps, runWhole, type Work } from '../work';
import { areasOf, chosenFabrics, isPinned, type Area } from './areas';
import { chooseFabrics, type Choice } from './chooseFabrics';
import type { Colorway } from './colorwayRecipe';
import { colorCostFor, printCost } from './fabricCosts';
import type { Role } from './roles';
import { surveyOf, withPartFabrics, type Part, type PartFabrics } from './survey';
import { swatchIn, swatchOf, type Shade, type UsableFabric } from './swatch';

export interface ColorwayOptions {
  /** The fabrics to choose from. A discontinued one is never chosen. */
  readonly fabrics: readonly UsableFabric[];
  /** What would be spared, such as a heron, is cut from `fabrics` too, as near to its own colors as they allow. */
  readonly onlyTheseFabrics?: boolean;
  /** Only these objects change. Left out, the whole quilt does. */
  readonly objectIds?: ObjectIds;
  /** Animals and people change too. */
  readonly includeCreatures?: boolean;
}

/** The color of an area that is this share of the quilt counts once. That of a larger one counts for more. */
const USUAL_SHARE = 0.01;
const WEIGHT = { min: 0.6, max: 4 };
/** The background sets the mood, so it gives way last. */
const BACKGROUND_WEIGHT = 16;

const weightOf = ({ isBackground, shownSqIn }: Area, design: Design): number =>
  isBackground ? BACKGROUND_WEIGHT : clamp(Math.sqrt(shownSqIn / boxArea(quiltBox(design)) / USUAL_SHARE), WEIGHT);

const keepsColor = (role: Role, { spares, isOneColor }: Colorway, { includeCreatures }: ColorwayOptions): boolean =>
  role === 'creature' ? !includeCreatures && !isOneColor : spares?.includes(role) === true;

function wantedShade({ role, was }: Area, colorway: Colorway, backgroundLightness: number): Shade {
  const dye = colorway.dyes[role] ?? colorway.dyes.thing;
  const lightness = colorway.lightness(was.l, backgroundLightness);
  const range = role === 'border' && colorway.borderLightness;
  return dye(was, range ? clamp(lightness, range) : lightness);
}

/** Whether a colorway may change a part. */
function mayChange(design: Design, colorway: Colorway, options: ColorwayOptions): (part: Part) => boolean {
  const objectIds = options.objectIds && new Set(options.objectIds);
  const allowedIds = options.onlyTheseFabrics ? new Set(options.fabrics.map(({ id }) => id)) : undefined;
  return part =>
    (!objectIds || objectIds.has(part.placed?.placement.objectId ?? '')) &&
    !isPinned(design, part) &&
    (part.role === 'lettering' ||
      !keepsColor(part.role, colorway, options) ||
      allowedIds?.has(part.fabricId) === false);
}

/** The fabrics that a colorway gives to the parts that it may change. */
export function* workOutColorway(
  design: Design,
  catalog: Catalog,
  colorway: Colorway,
  options: ColorwayOptions,
): Work<PartFabrics> {
  const { parts } = yield* surveyOf(design, catalog);
  const isFree = mayChange(design, colorway, options);
  const areas = areasOf(design, catalog, parts, isFree);
  const free = areas.filter(area => isFree(area.parts[0]));
  const featuring = colorway.featured && (free.find(area => area.role === 'border' && area.shownSqIn > 0) ?? free[0]);
  if (featuring) featuring.now = swatchOf(colorway.featured);

  const swatches = yield* mapInSteps(
    options.fabrics.filter(fabric => !fabric.discontinued),
    swatchOf,
  );
  const background = swatchIn(design, catalog, design.backgroundFabricId)?.l ?? 100;
  const changing = free.filter(area => area !== featuring);
  const choices: Choice[] = [];
  for (const alike of groupBy(changing, area => `${area.was.id} ${area.role} ${area.needsCalm}`).values()) {
    const [first] = alike;
    const wanted = keepsColor(first.role, colorway, options) ? first.was : wantedShade(first, colorway, background);
    const colorCost = colorCostFor(wanted);
    const costs = swatches.map(swatch => colorCost(swatch) + printCost(first, swatch, colorway));
    for (const area of alike) {
      choices.push({ area, costs, weight: weightOf(area, design) });
    }
    yield;
  }
  choices.sort((a, b) => b.area.shownSqIn - a.area.shownSqIn);
  yield* chooseFabrics(areas, choices, swatches);
  return chosenFabrics(free);
}

export const applyColorway = (design: Design, catalog: Catalog, colorway: Colorway, options: ColorwayOptions): Design =>
  withPartFabrics(design, runWhole(workOutColorway(design, catalog, colorway, options)));
