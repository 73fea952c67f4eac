import { Injectable } from '@nestjs/common';
import { variantOf, type Page, type PageQuery, type Pattern } from '@pressleaf/core/api';
import { In, Not } from 'typeorm';
import { Database, type Tx } from '../../../shared/database/database';
import { findPage, mapPage } from '../../../shared/database/paging';
import { factsOf } from '../../../shared/database/columns';
import { ApiError, found } from '../../../shared/errors';
import { isoTime } from '../../../shared/time';
import { releasePatternPictures } from '../../fabric-pictures/domain/picture-uses';
import { PatternRow } from '../domain/pattern.entity';
import { PatternQueue } from './pattern-queue';

/** The patterns that carry a review of these editions, which may be other variants. */
const submittedAmong = (tx: Tx, ownerId: string, rows: PatternRow[]): Promise<PatternRow[]> =>
  tx.findBy(PatternRow, { ownerId, edition: In(rows.map(row => row.edition)), storeReview: Not('none') });

@Injectable()
export class PatternsService {
  constructor(
    private readonly database: Database,
    private readonly queue: PatternQueue,
  ) {}

  list(ownerId: string, query: PageQuery): Promise<Page<Pattern>> {
    return this.database.read(async tx => {
      const page = await findPage<PatternRow>(tx, PatternRow, { ownerId }, query);
      const submitted = await submittedAmong(tx, ownerId, page.items);
      return mapPage(page, row => this.present(row, submitted));
    });
  }

  get(ownerId: string, id: string): Promise<Pattern> {
    return this.database.read(async tx => {
      const row = found(await tx.findOneBy(PatternRow, { id, ownerId }), 'pattern');
      return this.present(row, await submittedAmong(tx, ownerId, [row]));
    });
  }

  async getReady(ownerId: string, id: string): Promise<PatternRow> {
    return found(await this.database.read(tx => tx.findOneBy(PatternRow, { id, ownerId, status: 'ready' })), 'pattern');
  }

  /** The owner's patterns of this one's quilt, in every variant and under every name. */
  async idsOfSameQuilt(tx: Tx, ownerId: string, id: string): Promise<string[]> {
    const { clothHash } = found(await tx.findOneBy(PatternRow, { id, ownerId }), 'pattern');
    return (await tx.findBy(PatternRow, { ownerId, clothHash })).map(row => row.id);
  }

  /** Only a failed pattern can be removed. A ready one is the proof that its quilt is paid for. */
  async removeFailed(ownerId: string, id: string): Promise<void> {
    await this.queue.recordFailures();
    await this.database.write(async tx => {
      const { status } = found(await tx.findOneBy(PatternRow, { id, ownerId }), 'pattern');
      if (status !== 'failed') throw new ApiError('forbidden', 'Only a pattern that could not be made can be removed.');
      await releasePatternPictures(tx, ownerId, id);
      await tx.delete(PatternRow, { id });
    });
  }

  private present(stored: PatternRow, submitted: PatternRow[]): Pattern {
    const row = this.queue.current(stored);
    const { id, name, designId, designVersion, galleryId, status, pdfBytes, svgZipBytes } = row;
    // A failed pattern keeps its submission for Retry, but has submitted nothing yet.
    const submission = submitted.find(other => other.edition === row.edition && !this.queue.hasFailed(other));
    const storeReview = submission?.storeReview ?? 'none';
    const urlOf = (file: string): string | null => (status === 'ready' ? `/patterns/${id}/${file}` : null);
    return {
      id,
      name,
      designId,
      designVersion,
      galleryId,
      ...factsOf(row),
      ...variantOf(row),
      isOutdated: row.isOutdated,
      status,
      progress: row.progress,
      failureMessage: row.failureMessage,
      pdfUrl: urlOf('pdf'),
      pdfBytes,
      svgZipUrl: urlOf('cut-files'),
      svgZipBytes,
      thumbnailUrl: urlOf('thumbnail'),
      submittedToStore: storeReview !== 'none',
      storeReview,
      createdAt: isoTime(row.createdAt),
    };
  }
}
