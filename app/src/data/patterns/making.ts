import {
  patternQuoteSchema,
  patternSchema,
  type Pattern,
  type PatternQuote,
  type PatternQuoteQuery,
  type PatternRequest,
} from '@pressleaf/core/api';
import { api } from '../api/client';
import { pagedSource, source, type Source } from '../api/source';

const POLL_MS = 400;

export const patterns = pagedSource('/patterns', patternSchema);

export const patternQuote = (query: PatternQuoteQuery): Source<PatternQuote> =>
  source('/patterns/quote', patternQuoteSchema, query);

export const fetchPattern = (id: string): Promise<Pattern> =>
  api.get(`/patterns/${encodeURIComponent(id)}`, patternSchema);

/** Asking again picks up the same pattern, so a retry costs nothing. */
export const requestPattern = (request: PatternRequest): Promise<Pattern> =>
  api.post('/patterns', patternSchema, request);

interface Watch {
  readonly onProgress?: (pattern: Pattern) => void;
  /** Stops only the watching: the server finishes, and the pattern appears in My Patterns. */
  readonly signal?: AbortSignal;
}

/** Follows a pattern until it is ready or has failed. */
export async function whenMade(started: Pattern, { onProgress, signal }: Watch = {}): Promise<Pattern> {
  let pattern = started;
  while ((pattern.status === 'queued' || pattern.status === 'generating') && !signal?.aborted) {
    onProgress?.(pattern);
    await new Promise<void>(resolve => setTimeout(resolve, POLL_MS));
    pattern = await fetchPattern(pattern.id);
  }
  return pattern;
}
