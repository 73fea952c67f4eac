import { patternQuoteSchema, patternSchema } from '@pressleaf/core/api';
import type {
  Pattern,
  PatternCost,
  PatternQuilt,
  PatternQuote,
  PatternVariant,
  SubmissionChoice,
} from '@pressleaf/core/api';
import { signedInUserId } from '../account/accountFolder';
import { api, noReply } from '../api/client';
import { reload } from '../api/queryClient';
import { pagedSource, type PagedSource, type Source } from '../api/source';
import { designStore } from '../designs';
import { updateUser } from '../session/sessionState';
import { uploadNow } from '../sync';

const QUOTE_URL = '/patterns/quote';
const [FIRST_POLL_MS, SLOWEST_POLL_MS] = [400, 2000];

/** A design as it is on this device, a gallery quilt, or an earlier pattern's own copy of its design. */
export type QuiltChoice =
  { readonly designId: string } | { readonly galleryId: string } | { readonly patternId: string };

export const isBeingMade = ({ status }: Pattern): boolean => status === 'queued' || status === 'generating';

export const patterns: PagedSource<Pattern> = { ...pagedSource('/patterns', patternSchema), isChanging: isBeingMade };

export const patternUrl = (patternId: string): string => `/patterns/${encodeURIComponent(patternId)}`;

export const fetchPattern = (id: string): Promise<Pattern> => api.get(patternUrl(id), patternSchema);

/** Edits go up first, so that the price and the pattern are of what is on screen. */
export const onServer = async (quilt: QuiltChoice): Promise<PatternQuilt> =>
  'designId' in quilt ? { designId: quilt.designId, designVersion: await uploadNow(quilt.designId) } : quilt;

async function fetchQuote(quilt?: PatternQuilt): Promise<PatternQuote> {
  const id = signedInUserId();
  const quote = await api.get(QUOTE_URL, patternQuoteSchema, quilt);
  updateUser({ id, gemBalance: quote.gemBalance });
  return quote;
}

const holdsGems = (quote: PatternQuote): boolean => quote.gemsHeld > 0;

/** The quote for no quilt in particular, which tells how many gems are held. */
export const gemsQuote: Source<PatternQuote> = {
  queryKey: [QUOTE_URL],
  queryFn: () => fetchQuote(),
  isChanging: holdsGems,
};

/** A design's quote is asked for anew at each revision. */
export function patternQuote(quilt: QuiltChoice): Source<PatternQuote> {
  const summary = 'designId' in quilt ? designStore().summary(quilt.designId) : undefined;
  return {
    queryKey: [QUOTE_URL, quilt, summary?.revision],
    // A design in conflict cannot go up, so it is priced as a new quilt until the quilter has chosen a copy.
    queryFn: async () => fetchQuote(summary?.syncState === 'conflict' ? undefined : await onServer(quilt)),
    isChanging: holdsGems,
  };
}

/** Follows a pattern until it is ready or has failed. */
export async function whenMade(started: Pattern, onProgress?: (pattern: Pattern) => void): Promise<Pattern> {
  let pattern = started;
  for (let waitMs = FIRST_POLL_MS; isBeingMade(pattern); waitMs = Math.min(waitMs * 1.1, SLOWEST_POLL_MS)) {
    onProgress?.(pattern);
    await new Promise<void>(resolve => setTimeout(resolve, waitMs));
    pattern = await fetchPattern(pattern.id);
  }
  return pattern;
}

/** Only a design can be submitted. */
export interface PatternWishes extends Partial<PatternVariant>, SubmissionChoice {
  /** The cost on screen. The server refuses to charge more. */
  readonly expectedCost?: PatternCost;
}

/** Asking again picks up the same pattern, so a retry costs nothing. */
export const requestPattern = async (quilt: QuiltChoice, wishes: PatternWishes): Promise<Pattern> =>
  api.post('/patterns', patternSchema, { ...(await onServer(quilt)), ...wishes });

export async function removeFailedPattern(id: string): Promise<void> {
  await api.delete(patternUrl(id), noReply);
  await reload({ queryKey: patterns.queryKey });
}
