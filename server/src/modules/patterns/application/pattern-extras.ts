import { Injectable } from '@nestjs/common';
import { variantOf, type ExtraFiles, type PatternExtra } from '@pressleaf/core/api';
import { Database } from '../../../shared/database/database';
import { ApiError } from '../../../shared/errors';
import { PolledWork } from '../../../shared/polled-work';
import { PatternRenderer } from '../domain/pattern-renderer';
import { documentOf } from '../domain/pattern-snapshot';
import type { PatternRow } from '../domain/pattern.entity';
import { PatternFiles, type StoredExtra } from './pattern-files';
import { PatternQueue, reasonFor } from './pattern-queue';
import { PatternRequestsService } from './pattern-requests.service';
import { PatternsService } from './patterns.service';

const JOBS_KEPT = 5000;

function asNotMade(error: unknown): never {
  const reason = reasonFor(error);
  throw reason ? new ApiError('not_made', reason) : error;
}

/** Makes a ready pattern's mat files and copy-shop file from its own copy of the design, and keeps them with it. */
@Injectable()
export class PatternExtras {
  private readonly making = new PolledWork<true>(JOBS_KEPT);

  constructor(
    private readonly database: Database,
    private readonly patterns: PatternsService,
    private readonly requests: PatternRequestsService,
    private readonly queue: PatternQueue,
    private readonly renderer: PatternRenderer,
    private readonly files: PatternFiles,
  ) {}

  async request(ownerId: string, id: string, extra: PatternExtra): Promise<ExtraFiles> {
    const pattern = await this.patterns.getReady(ownerId, id);
    const files = (await this.files.extraFiles(pattern, extra)) ?? (await this.afterMaking(pattern, extra));
    if (!files) return { status: 'working', patternId: id, files: [] };
    // An outdated PDF may number the pieces differently, so its owner also gets one that matches these files.
    const patternId = pattern.isOutdated
      ? await this.requests.request(ownerId, { patternId: id, expectedCost: 'owned' })
      : id;
    const located = files.map(({ name, ...file }) => ({ ...file, url: `/patterns/${id}/extras/${name}` }));
    return { status: 'ready', patternId, files: located };
  }

  private async afterMaking(pattern: PatternRow, extra: PatternExtra): Promise<StoredExtra[] | undefined> {
    const key = `${pattern.id} ${extra}`;
    const inTurn = (): Promise<true> =>
      this.queue.turns.run(pattern.ownerId, signal => this.make(pattern, extra, signal));
    if (!(await this.making.poll(key, inTurn).catch(asNotMade))) return undefined;
    this.making.forget(key);
    return this.files.extraFiles(pattern, extra);
  }

  private async make(pattern: PatternRow, extra: PatternExtra, signal: AbortSignal): Promise<true> {
    const document = await this.database.read(tx => documentOf(tx, pattern));
    const made = await this.renderer.extra({ ...variantOf(pattern), document, extra }, signal);
    await this.files.storeExtra(pattern, extra, made);
    return true;
  }
}
