import type { PatternRenderer } from '@pressleaf/server';

/** The real renderer, except that a user's next pattern can be made to fail. */
export class FailingRenderer implements PatternRenderer {
  private readonly doomedOwnerIds = new Set<string>();

  constructor(private readonly real: PatternRenderer) {}

  failNextPatternOf(userId: string): void {
    this.doomedOwnerIds.add(userId);
  }

  pattern: PatternRenderer['pattern'] = (job, watch) =>
    this.doomedOwnerIds.delete(job.ownerId)
      ? Promise.reject(new Error('Failed on purpose, as /dev/fail-next-pattern asked'))
      : this.real.pattern(job, watch);

  outline: PatternRenderer['outline'] = (...given) => this.real.outline(...given);

  extra: PatternRenderer['extra'] = (...given) => this.real.extra(...given);

  figures: PatternRenderer['figures'] = (...given) => this.real.figures(...given);

  firstReleaseMaterials: PatternRenderer['firstReleaseMaterials'] = (...given) =>
    this.real.firstReleaseMaterials(...given);

  close: PatternRenderer['close'] = () => this.real.close();
}
