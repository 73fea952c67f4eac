import { Inject, Injectable, Logger } from '@nestjs/common';
import { LimitError } from '@pressleaf/core';
import { MoreThanOrEqual } from 'typeorm';
import { CONFIG, type Config } from '../../../shared/config';
import { Database } from '../../../shared/database/database';
import { stackOf } from '../../../shared/errors';
import { Renderer, type RenderedPattern } from '../../../shared/rendering/renderer';
import { UsersService } from '../../users/application/users.service';
import { PatternRow } from '../domain/pattern.entity';
import { PatternFiles } from './pattern-files';
import { snapshotOf } from './snapshot';

/** A job that was under way at this many crashes may be their cause. */
const MAX_ATTEMPTS = 5;

const FAILED = { status: 'failed', holdsGem: false, storeReview: 'none' } as const;

/** Works through the patterns that the database lists as queued, oldest first. */
@Injectable()
export class PatternQueue {
  private readonly logger = new Logger('Patterns');
  private readonly progress = new Map<string, number>();
  /** One chain of work for each worker. Empty while the queue is stopped. */
  private lanes: Promise<void>[] = [];

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly renderer: Renderer,
    private readonly files: PatternFiles,
    private readonly users: UsersService,
  ) {}

  /** Also takes up again the jobs that the last run left unfinished. */
  async start(): Promise<void> {
    await this.database.write(async tx => {
      await tx.update(PatternRow, { status: 'generating', attempts: MoreThanOrEqual(MAX_ATTEMPTS) }, FAILED);
      await tx.update(PatternRow, { status: 'generating' }, { status: 'queued' });
    });
    this.lanes = Array.from({ length: this.config.PATTERN_WORKERS }, () => Promise.resolve());
    this.wake();
  }

  wake(): void {
    this.lanes = this.lanes.map(lane =>
      lane.then(() => this.drain()).catch(error => this.logger.error('The queue was interrupted', stackOf(error))),
    );
  }

  /** Resolves once the jobs under way have ended. Those that the closing renderer cuts off are queued again. */
  async stop(): Promise<void> {
    await Promise.all(this.lanes.splice(0));
  }

  progressOf({ id, status }: PatternRow): number {
    return status === 'ready' ? 1 : (this.progress.get(id) ?? 0);
  }

  private get isRunning(): boolean {
    return this.lanes.length > 0;
  }

  private async drain(): Promise<void> {
    while (this.isRunning) {
      const job = await this.claimNext();
      if (!job) return;
      await this.run(job);
    }
  }

  private claimNext(): Promise<PatternRow | null> {
    return this.database.write(async tx => {
      const job = await tx.findOne(PatternRow, { where: { status: 'queued' }, order: { createdAt: 'ASC' } });
      if (job) await tx.update(PatternRow, { id: job.id }, { status: 'generating', attempts: job.attempts + 1 });
      return job;
    });
  }

  private async run(job: PatternRow): Promise<void> {
    const { id, ownerId, paper, attempts } = job;
    try {
      const design = await this.database.read(tx => snapshotOf(tx, job));
      const rendered = await this.renderer.pattern({ ownerId, design, paper }, done => this.progress.set(id, done));
      await this.files.store(job, rendered);
      const ownerExists = await this.markReady(job, rendered);
      if (!ownerExists) await this.files.removeAllOf(ownerId);
    } catch (error) {
      if (this.isRunning) this.logger.error(`Pattern ${id} failed`, stackOf(error));
      const failureMessage = error instanceof LimitError ? error.message : null;
      const outcome = this.isRunning ? { ...FAILED, failureMessage } : ({ status: 'queued', attempts } as const);
      await this.database.write(tx => tx.update(PatternRow, { id }, outcome));
      await this.files.remove(job);
    } finally {
      this.progress.delete(id);
    }
  }

  /** The debit and the ready state are one transaction. */
  private markReady({ id, ownerId, edition }: PatternRow, { pdf, cutFiles }: RenderedPattern): Promise<boolean> {
    return this.database.write(async tx => {
      const pattern = await tx.findOneBy(PatternRow, { id });
      if (!pattern) return false;
      if (pattern.holdsGem) await this.users.debitGem(tx, ownerId);
      await tx.update(PatternRow, { ownerId, edition }, { holdsGem: false });
      await tx.update(PatternRow, { id }, { status: 'ready', pdfBytes: pdf.length, svgZipBytes: cutFiles.length });
      return true;
    });
  }
}
