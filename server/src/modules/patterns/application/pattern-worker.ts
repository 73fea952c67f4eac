import type { MessagePort } from 'node:worker_threads';
import { LimitError, quiltDifficulty, readDesign } from '@pressleaf/core';
import { matOfExtra, variantOf } from '@pressleaf/core/api';
import { firstReleaseMaterialsOf, type Amounts } from '@pressleaf/core/yardage';
import { catalogWith } from '@pressleaf/library';
import {
  generateCopyShopFile,
  generateMatFiles,
  generatePattern,
  MissingArtworkError,
  planPattern,
  summarizePlan,
  type PatternRequest,
} from '@pressleaf/pattern';
import type { Refusal } from '../../../shared/worker-pool';
import type { PatternFigures } from '../domain/pattern-figures';
import type {
  ExtraJob,
  FabricAmount,
  LayoutJob,
  PatternJob,
  RenderedExtra,
  RenderedPattern,
} from '../domain/pattern-renderer';

export interface DesignTask {
  /** Each task opens the catalog anew, so that it knows what staff published a moment ago. */
  readonly catalogDir: string;
  readonly document: string;
}

export interface PatternTask extends DesignTask, PatternJob {
  readonly progress: MessagePort;
}

const amountsOf = ({ lines }: { readonly lines: readonly Amounts[] }): FabricAmount[] =>
  lines.map(({ fabricId, yards, buyYards }) => ({ fabricId, yards, buyYards }));

const requestFor = (task: DesignTask & LayoutJob): PatternRequest => ({
  ...variantOf(task),
  design: readDesign(JSON.parse(task.document)),
  catalog: catalogWith(task.catalogDir),
});

function asRefusal(error: unknown): Refusal {
  if (error instanceof LimitError || error instanceof MissingArtworkError) return { refusal: error.message };
  throw error;
}

export function pattern(task: PatternTask): Promise<RenderedPattern | Refusal> {
  const request = requestFor(task);
  const catalog = { ...request.catalog, pictures: task.pictures };
  return generatePattern({ ...request, catalog, onProgress: fraction => task.progress.postMessage(fraction) }).then(
    ({ pdf, cutFiles, materials }) => ({ files: { pdf, cutFiles }, materials: amountsOf(materials) }),
    asRefusal,
  );
}

export function extra(task: DesignTask & ExtraJob): Promise<RenderedExtra | Refusal> {
  const mat = matOfExtra(task.extra);
  return mat
    ? generateMatFiles(requestFor(task), mat).then(({ key, zip }) => ({ pdf: key, zip }), asRefusal)
    : generateCopyShopFile(requestFor(task)).then(pdf => ({ pdf }), asRefusal);
}

/** Lays the whole pattern out, as `pattern` does, so that the two cannot disagree. */
export function figures(task: DesignTask & LayoutJob): PatternFigures {
  try {
    const plan = planPattern(requestFor(task));
    const { pageCount, fusibleSheets } = summarizePlan(plan);
    const fabrics = plan.lines.map(({ fabricId, look: { name, color }, buyYards }) => ({
      fabricId,
      name,
      color,
      buyYards,
    }));
    const difficulty = quiltDifficulty({ pieceCount: plan.pieces.at(-1)?.number ?? 0, fabricCount: fabrics.length });
    return { status: 'ready', pageCount, fusibleSheets, difficulty, fabrics };
  } catch (error) {
    return { status: 'refused', reason: asRefusal(error).refusal };
  }
}

export const firstReleaseMaterials = ({ catalogDir, document }: DesignTask): FabricAmount[] =>
  amountsOf(firstReleaseMaterialsOf(readDesign(JSON.parse(document)), catalogWith(catalogDir)));
