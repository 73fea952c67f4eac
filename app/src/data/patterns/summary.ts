import { patternSummarySchema, type PatternSummary, type PatternVariant } from '@pressleaf/core/api';
import { api } from '../api/client';
import type { Source } from '../api/source';
import { designStore } from '../designs';
import { onServer, type QuiltChoice } from './making';

const SUMMARY_URL = '/patterns/summary';

/** Null for a design in conflict, which cannot go up to the server until the quilter has chosen a copy. */
export function patternSummary(quilt: QuiltChoice, variant: PatternVariant): Source<PatternSummary | null> {
  const design = 'designId' in quilt ? designStore().summary(quilt.designId) : undefined;
  const isInConflict = design?.syncState === 'conflict';
  return {
    queryKey: [SUMMARY_URL, quilt, variant, design?.revision, isInConflict],
    queryFn: async () =>
      isInConflict ? null : api.get(SUMMARY_URL, patternSummarySchema, { ...(await onServer(quilt)), ...variant }),
    isChanging: (summary, error) => summary?.status === 'working' && !error,
  };
}
