import type { PatternCost, PatternQuote, User } from '@pressleaf/core/api';
import { ApiError } from '../../../shared/errors';
import type { PatternRow } from './pattern.entity';

/**
 * A gem buys one quilt's cloth, in every variant and under any name. `patterns` are the user's with this cloth, and all
 * of theirs that hold a gem.
 */
export function priceCloth(user: User, clothHash: string, patterns: readonly PatternRow[]): PatternQuote {
  // Patterns of the same cloth share one held gem.
  const clothToPayFor = new Set(patterns.filter(pattern => pattern.holdsGem).map(pattern => pattern.clothHash));
  const wallet = { gemBalance: user.gemBalance, gemsHeld: clothToPayFor.size };
  if (patterns.some(pattern => pattern.clothHash === clothHash && pattern.status === 'ready')) {
    return { cost: 'owned', canGenerate: true, ...wallet };
  }
  if (user.hasActivePass) return { cost: 'pass', canGenerate: true, ...wallet };
  return { cost: 'gem', canGenerate: clothToPayFor.add(clothHash).size <= user.gemBalance, ...wallet };
}

export function requirePayable({ cost, canGenerate }: PatternQuote, expectedCost: PatternCost = cost): void {
  if (cost === 'gem' && expectedCost !== 'gem') {
    throw new ApiError('price_changed', 'This pattern is no longer free, so nothing was made. It now takes 1 gem.');
  }
  if (!canGenerate) throw new ApiError('no_gems', 'You need a gem or a pass for this pattern.');
}
