import type { Design } from '@pressleaf/core';
import type { Paper } from '@pressleaf/core/api';
import { materialsOf, type Materials } from '@pressleaf/core/yardage';
import type { ArtCatalog } from '@pressleaf/library';
import { requireArtwork } from './artwork';
import { zipCutFiles } from './cutFiles/cutFiles';
import { coverPicturePx } from './pdf/cover';
import { writePdf } from './pdf/writePdf';
import { loadPainter, paintPictures } from './pictures/patternPictures';
import { planPattern, requirePrintableSize } from './plan';

export interface PatternRequest {
  readonly design: Design;
  readonly catalog: ArtCatalog;
  readonly paper: Paper;
  /** Rises from 0 to 1, by at least a hundredth each time. */
  readonly onProgress?: (done: number) => void;
}

export interface Pattern {
  readonly pdf: Buffer;
  /** A zip of one SVG for each fabric. */
  readonly cutFiles: Buffer;
  readonly materials: Materials;
  readonly pageCount: number;
}

/** Throws `MissingArtworkError` or `LimitError`, both with a message fit to show. */
export async function generatePattern({ design, catalog, paper, onProgress }: PatternRequest): Promise<Pattern> {
  requireArtwork(design, catalog);
  requirePrintableSize(design, catalog, paper);
  let reported = 0;
  const report = (percent: number): void => {
    if (Math.floor(percent) > reported) onProgress?.((reported = Math.floor(percent)) / 100);
  };

  const picturePx = coverPicturePx(design, paper);
  const pictures = paintPictures(design, catalog, await loadPainter(design, catalog, picturePx), picturePx);
  report(25);
  const materials = materialsOf(design, catalog);
  const plan = planPattern(design, catalog, materials, paper, done => report(25 + 35 * done));
  const cutFiles = zipCutFiles(plan.lines, plan);
  report(65);
  const { pdf, pageCount } = await writePdf(plan, await pictures, done => report(65 + 34 * done));
  report(100);
  return { pdf, cutFiles, materials, pageCount };
}
