import { LimitError } from '../limits';
import { asStage, type Work } from '../work';
import { groupAreas, type Area } from './areas';
import { emphasize } from './emphasis';
import { glintPart, type EyePart } from './eyeParts';
import { glintsWithin } from './glints';
import { indexAt, OUTSIDE, type Spot } from './grid';
import { likenessLost, mergeCheapest, ownersAfter, type Merge } from './merging';
import { ovalRing } from './ovals';
import { evenSkin } from './person';
import type { PhotoStudy } from './study';
import { harmonizeColors, spreadValues } from './tones';

/** For each cell of a study, 1 if it is kept. */
export type Subject = Uint8Array;

export interface PhotoMarks {
  /** Without one, all of the photo is kept. */
  readonly subject?: Subject;
  /** Where the quilter brushed for more detail. */
  readonly detail?: readonly Spot[];
}

/** The order in which a photo's cells merge. Any number of pieces starts from a prefix of it, so a change is quick. */
export interface PhotoPlan {
  readonly study: PhotoStudy;
  /** Those that are kept, with the shades that the fabrics should match. */
  readonly cells: readonly Area[];
  readonly merges: readonly Merge[];
  readonly importanceAt: (pixel: number) => number;
  /** They are laid over the other pieces, back to front. */
  readonly eyeParts: readonly EyePart[];
}

const MOST_BRUSHED_GLINTS = 4;

/** The eyes that lie in the kept cells, and a glint for any other that is under the brush. */
function eyePartsOf(
  { eyes, glints, image }: PhotoStudy,
  detail: readonly Spot[],
  isKept: (pixel: number) => boolean,
): EyePart[] {
  const drawn = eyes.flat().map(({ oval }) => oval);
  const brushed = glintsWithin(glints, detail, drawn).slice(0, MOST_BRUSHED_GLINTS);
  return [...eyes, ...brushed.map(glint => [glintPart(glint)])]
    .filter(parts => parts.every(({ oval }) => ovalRing(oval).every(point => isKept(indexAt(image.grid, point)))))
    .flat();
}

export function* planPhoto(study: PhotoStudy, { subject, detail = [] }: PhotoMarks = {}): Work<PhotoPlan> {
  const cells = yield* groupAreas(study.cells, ({ id }) => (!subject || subject[id] ? id : OUTSIDE));
  if (cells.length === 0) throw new LimitError('Nothing shows in this part of the picture.');
  yield* asStage(0, 0.2, emphasize(study, cells, detail));
  spreadValues(cells);
  yield;
  harmonizeColors(cells);
  yield;
  if (study.face) evenSkin(cells, study.face);
  const copies = yield* groupAreas(cells, ({ id }) => id);
  const merges = yield* asStage(0.2, 1, mergeCheapest(copies, 1, likenessLost));
  const importances = new Float32Array(study.cells.length);
  for (const { id, importance } of cells) importances[id] = importance;
  const importanceAt = (at: number): number => importances[study.cellLabels[at] ?? 0] ?? 0;
  return { study, cells, merges, importanceAt, eyeParts: eyePartsOf(study, detail, at => importanceAt(at) > 0) };
}

/** The merges that leave `count` areas. */
export const mergesDownTo = ({ cells, merges }: PhotoPlan, count: number): Merge[] =>
  merges.slice(0, Math.max(0, cells.length - Math.round(count)));

export function areasOf(plan: PhotoPlan, count: number): Work<Area[]> {
  const owners = ownersAfter(mergesDownTo(plan, count), plan.study.cells.length);
  return groupAreas(plan.cells, ({ id }) => owners[id] ?? OUTSIDE);
}
