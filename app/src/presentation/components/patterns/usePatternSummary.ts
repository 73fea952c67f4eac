import type { PatternSummary, PatternVariant } from '@pressleaf/core/api';
import type { QuiltChoice } from '../../../data/patterns/making';
import { patternSummary } from '../../../data/patterns/summary';
import { useSource, type Loading } from '../../hooks/useSource';
import { useUser } from '../../hooks/useUser';

export interface SummaryLoading extends Loading<PatternSummary | null> {
  /** A guest's design is only on this device, where the server cannot measure it. */
  readonly needsAccount: boolean;
  /** Why no pattern can be made of it. */
  readonly refusal: string | undefined;
}

/** Unless told otherwise, it is of a trimmed pattern on the account's paper. */
export function usePatternSummary(quilt: QuiltChoice, variant?: Partial<PatternVariant>): SummaryLoading {
  const user = useUser();
  const needsAccount = !user && !('galleryId' in quilt);
  const source = patternSummary(quilt, { paper: user?.paper ?? 'letter', wholeShapes: false, ...variant });
  const { data, error, isFetching, refetch } = useSource(source, { enabled: !needsAccount });
  const refusal = data?.status === 'refused' ? data.reason : undefined;
  return { data, error, isFetching, refetch, needsAccount, refusal };
}
