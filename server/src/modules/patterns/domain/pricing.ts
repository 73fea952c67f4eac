import type { PatternQuote, User } from '@pressleaf/core/api';
import { digest } from '../../../shared/text';
import type { PatternRow } from './pattern.entity';

/** Hashed, because a gallery item keeps it after its author's account is gone. */
export const designEdition = (ownerId: string, designId: string, version: number): string =>
  digest(`${ownerId}:${designId}:${version}`);

/** `patterns` are the user's of this edition, and all of theirs that hold a gem. */
export function priceEdition(user: User, edition: string, patterns: readonly PatternRow[]): PatternQuote {
  const { gemBalance } = user;
  if (patterns.some(pattern => pattern.edition === edition && pattern.status === 'ready')) {
    return { cost: 'owned', canGenerate: true, gemBalance };
  }
  if (user.hasActivePass) return { cost: 'pass', canGenerate: true, gemBalance };
  // Both papers of an edition share one held gem.
  const editionsToPay = new Set(patterns.filter(pattern => pattern.holdsGem).map(pattern => pattern.edition));
  return { cost: 'gem', canGenerate: editionsToPay.add(edition).size <= gemBalance, gemBalance };
}
