import { Injectable } from '@nestjs/common';
import type { Page, PageQuery, Pattern } from '@pressleaf/core/api';
import { In, Not } from 'typeorm';
import { Database, type Tx } from '../../../shared/database/database';
import { findPage, mapPage } from '../../../shared/database/paging';
import { factsOf } from '../../../shared/database/columns';
import { found } from '../../../shared/errors';
import { isoTime } from '../../../shared/time';
import { PatternRow } from '../domain/pattern.entity';
import { PatternQueue } from './pattern-queue';
import type { PatternRef } from './snapshot';

/** The patterns that carry a review of these editions, which may be the ones on the other paper. */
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
      const page = await findPage<PatternRow>(tx, PatternRow, { ownerId, status: Not('failed') }, query);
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

  async getReady(ownerId: string, id: string): Promise<PatternRef> {
    return found(await this.database.read(tx => tx.findOneBy(PatternRow, { id, ownerId, status: 'ready' })), 'pattern');
  }

  private present(row: PatternRow, submitted: PatternRow[]): Pattern {
    const { id, name, designId, designVersion, galleryId, paper, status, pdfBytes, svgZipBytes } = row;
    const storeReview = submitted.find(other => other.edition === row.edition)?.storeReview ?? 'none';
    const urlOf = (file: string): string | null => (status === 'ready' ? `/patterns/${id}/${file}` : null);
    return {
      id,
      name,
      designId,
      designVersion,
      galleryId,
      ...factsOf(row),
      paper,
      status,
      progress: this.queue.progressOf(row),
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
