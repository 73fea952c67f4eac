import { Inject, Injectable, Logger } from '@nestjs/common';
import { LimitError } from '@pressleaf/core';
import { variantOf } from '@pressleaf/core/api';
import { MoreThanOrEqual } from 'typeorm';
import { CONFIG, type Config } from '../../../shared/config';
import { Database, type Tx } from '../../../shared/database/database';
import { codeOf, stackOf } from '../../../shared/errors';
import { FairQueue } from '../../../shared/fair-queue';
import { BackgroundWork } from '../../../shared/shared-work';
import { UsersService } from '../../users/application/users.service';
import { PatternRenderer, type PatternJob, type RenderedPattern } from '../domain/pattern-renderer';
import { PatternRow } from '../domain/pattern.entity';
import { PatternFiles } from './pattern-files';
import { PatternSnapshotRow, quiltToDraw, type PatternRef } from '../domain/pattern-snapshot';

/** A job that was under way at this many crashes may be their cause. */
const MAX_ATTEMPTS = 5;
const RECORD_AGAIN_MS = 5000;

const FAILED = { status: 'failed', holdsGem: false } as const;
const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL'];

/** Null for a fault that only the log explains. */
export function reasonFor(error: unknown): string | null {
  if (DISK_FULL_CODES.includes(codeOf(error) ?? '')) return 'Our server ran out of room. Please try again later.';
  return error instanceof LimitError ? error.message : null;
}

/** Makes the patterns that the database lists as queued. */
@Injectable()
export class PatternQueue {
  /** All work for the pattern workers takes its turn here. */
  readonly turns: FairQueue;
  private readonly logger = new Logger('Patterns');
  private readonly background = new BackgroundWork(this.logger);
  private readonly progress = new Map<string, number>();
  /** Failed patterns, with their reasons, that the database has not taken yet. On a full disk it takes nothing. */
  private readonly unrecorded = new Map<string, string | null>();

  constructor(
    @Inject(CONFIG) config: Config,
    private readonly database: Database,
    private readonly renderer: PatternRenderer,
    private readonly files: PatternFiles,
    private readonly users: UsersService,
  ) {
    this.turns = new FairQueue({ workers: config.PATTERN_WORKERS });
  }

  /** Also takes up again the jobs that the last run left unfinished. */
  async start(): Promise<void> {
    this.background.start(RECORD_AGAIN_MS, () =>
      this.background.run('A failed pattern could not be recorded', () => this.recordFailures()),
    );
    const queued = await this.database.write(async tx => {
      await tx.update(PatternRow, { status: 'generating', attempts: MoreThanOrEqual(MAX_ATTEMPTS) }, FAILED);
      await tx.update(PatternRow, { status: 'generating' }, { status: 'queued' });
      return tx.find(PatternRow, { where: { status: 'queued' }, order: { createdAt: 'ASC' } });
    });
    for (const pattern of queued) this.add(pattern);
  }

  /** Resolves once the jobs under way have ended. Those that the closing renderer cuts off are queued again. */
  stop(): Promise<void> {
    return this.background.stop();
  }

  add(pattern: PatternRef): void {
    this.background.run(`The outcome of pattern ${pattern.id} could not be recorded`, () =>
      this.turns.run(pattern.ownerId, signal => this.make(pattern, signal)),
    );
  }

  /** The row as it stands this moment, which can be ahead of the database. */
  current(row: PatternRow): PatternRow & { progress: number } {
    const failureMessage = this.unrecorded.get(row.id);
    if (failureMessage !== undefined) return { ...row, ...FAILED, failureMessage, progress: 0 };
    return { ...row, progress: row.status === 'ready' ? 1 : (this.progress.get(row.id) ?? 0) };
  }

  hasFailed(row: PatternRow): boolean {
    return this.current(row).status === 'failed';
  }

  async recordFailures(): Promise<void> {
    for (const [id, failureMessage] of this.unrecorded) {
      await this.database.write(async tx => {
        if (this.unrecorded.has(id)) await tx.update(PatternRow, { id }, { ...FAILED, failureMessage });
      });
      this.unrecorded.delete(id);
    }
  }

  private async make(pattern: PatternRef, signal: AbortSignal): Promise<void> {
    const { id, ownerId } = pattern;
    try {
      const job = this.background.isStarted && (await this.database.write(tx => this.claim(tx, id)));
      if (!job) return;
      const rendered = await this.renderer.pattern(job, { signal, onProgress: done => this.progress.set(id, done) });
      await this.files.store(pattern, rendered.files);
      const ownerExists = await this.database.write(tx => this.markReady(tx, id, rendered));
      if (!ownerExists) await this.files.removeAllOf(ownerId);
    } catch (error) {
      if (this.background.isStarted && !signal.aborted) return await this.fail(pattern, error);
      // It was stopped for another job or for a shutdown, which is no fault of its own.
      const queuedAgain = { status: 'queued', attempts: () => 'attempts - 1' } as const;
      await this.database.write(tx => tx.update(PatternRow, { id, status: 'generating' }, queuedAgain));
      throw error;
    } finally {
      this.progress.delete(id);
    }
  }

  private async claim(tx: Tx, id: string): Promise<PatternJob | null> {
    const row = await tx.findOneBy(PatternRow, { id });
    if (row?.status !== 'queued' && row?.status !== 'generating') return null;
    await tx.update(PatternRow, { id }, { status: 'generating', attempts: row.attempts + 1 });
    return { ...variantOf(row), ownerId: row.ownerId, ...(await quiltToDraw(tx, row)) };
  }

  /** The debit and the ready state are one transaction. Gives false when the account was deleted meanwhile. */
  private async markReady(tx: Tx, id: string, { files, materials }: RenderedPattern): Promise<boolean> {
    const pattern = await tx.findOneBy(PatternRow, { id });
    if (!pattern) return false;
    const { ownerId, clothHash, holdsGem } = pattern;
    if (holdsGem) await this.users.debitGem(tx, ownerId);
    await tx.update(PatternRow, { ownerId, clothHash }, { holdsGem: false });
    const sizes = { pdfBytes: files.pdf.length, svgZipBytes: files.cutFiles.length };
    await tx.update(PatternRow, { id }, { status: 'ready', ...sizes });
    await tx.update(PatternSnapshotRow, { patternId: id }, { materials });
    return true;
  }

  private async fail(pattern: PatternRef, error: unknown): Promise<void> {
    this.logger.error(`Pattern ${pattern.id} failed`, stackOf(error));
    // The files go first, which on a full disk may leave room to record the failure.
    await this.files.remove(pattern).finally(() => this.unrecorded.set(pattern.id, reasonFor(error)));
    await this.recordFailures();
  }
}
