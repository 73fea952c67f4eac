import type { Renderer } from '@pressleaf/server';

/** The real renderer, except that a user's next pattern can be made to fail. */
export class FailingRenderer implements Renderer {
  private readonly doomedOwnerIds = new Set<string>();

  constructor(private readonly real: Renderer) {}

  failNextPatternOf(userId: string): void {
    this.doomedOwnerIds.add(userId);
  }

  pattern: Renderer['pattern'] = (job, onProgress) =>
    this.doomedOwnerIds.delete(job.ownerId)
      ? Promise.reject(new Error('Failed on purpose, as /dev/fail-next-pattern asked'))
      : this.real.pattern(job, onProgress);

  picture: Renderer['picture'] = job => this.real.picture(job);

  close: Renderer['close'] = () => this.real.close();
}
