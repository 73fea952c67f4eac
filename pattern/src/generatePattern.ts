import type { Materials } from '@pressleaf/core/yardage';
import type { ArtCatalog } from '@pressleaf/library';
import { zipCutFiles } from './cutFiles/cutFiles';
import { fusibleSheetsOf } from './fusibleWeb';
import { coverPicturePx } from './pdf/cover';
import { countPages, writePdf } from './pdf/writePdf';
import { paintPictures } from './pictures/patternPictures';
import { planPages, planPieces, type Plan, type PlanRequest } from './plan';

export interface PatternRequest extends PlanRequest {
  readonly catalog: ArtCatalog;
  /** Rises from 0 to 1, by at least a hundredth each time. */
  readonly onProgress?: (done: number) => void;
}

export interface PatternSummary {
  readonly materials: Materials;
  readonly pageCount: number;
  /** How many sheets of printable fusible the appliqué takes. */
  readonly fusibleSheets: number;
}

export interface Pattern extends PatternSummary {
  readonly pdf: Buffer;
  /** A zip of one SVG for each fabric. */
  readonly cutFiles: Buffer;
}

const summaryOf = (plan: Plan, pageCount: number): PatternSummary => ({
  materials: plan.materials,
  pageCount,
  fusibleSheets: fusibleSheetsOf(plan),
});

/** The figures that the finished pattern would have, without painting a picture or drawing a page. */
export const summarizePlan = (plan: Plan): PatternSummary => summaryOf(plan, countPages(plan));

/** Throws `MissingArtworkError` or `LimitError`, both with a message fit to show. */
export async function generatePattern(request: PatternRequest): Promise<Pattern> {
  const { design, catalog, paper, onProgress } = request;
  let reported = 0;
  const report = (percent: number): void => {
    if (Math.floor(percent) > reported) onProgress?.((reported = Math.floor(percent)) / 100);
  };

  const pieces = planPieces(request, done => report(35 * done));
  const pictures = await paintPictures(pieces, catalog, coverPicturePx(design, paper));
  report(45);
  const plan = planPages(pieces, catalog, done => report(45 + 22 * done));
  const cutFiles = zipCutFiles(plan.lines, plan.pieces);
  report(75);
  const { pdf, pageCount } = await writePdf(plan, await pictures.compressed, done => report(75 + 24 * done));
  report(100);
  return { ...summaryOf(plan, pageCount), pdf, cutFiles };
}
