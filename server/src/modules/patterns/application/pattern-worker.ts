import type { MessagePort } from 'node:worker_threads';
import { LimitError, readDesign } from '@pressleaf/core';
import { firstReleaseMaterialsOf, type Amounts } from '@pressleaf/core/yardage';
import { catalogWith } from '@pressleaf/library';
import { generatePattern, MissingArtworkError } from '@pressleaf/pattern';
import type { Refusal } from '../../../shared/worker-pool';
import { variantOf, type FabricAmount, type PatternJob, type RenderedPattern } from '../domain/pattern-renderer';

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

export async function pattern(task: PatternTask): Promise<RenderedPattern | Refusal> {
  try {
    const { pdf, cutFiles, materials } = await generatePattern({
      ...variantOf(task),
      design: readDesign(JSON.parse(task.document)),
      catalog: { ...catalogWith(task.catalogDir), pictures: task.pictures },
      onProgress: fraction => task.progress.postMessage(fraction),
    });
    return { files: { pdf, cutFiles }, materials: amountsOf(materials) };
  } catch (error) {
    if (error instanceof LimitError || error instanceof MissingArtworkError) return { refusal: error.message };
    throw error;
  }
}

export const firstReleaseMaterials = ({ catalogDir, document }: DesignTask): FabricAmount[] =>
  amountsOf(firstReleaseMaterialsOf(readDesign(JSON.parse(document)), catalogWith(catalogDir)));
