import { Injectable } from '@nestjs/common';
import type { Page, PageQuery, Review, Submission } from '@pressleaf/core/api';
import { Not } from 'typeorm';
import { Database, type Tx } from '../../../shared/database/database';
import { findPage } from '../../../shared/database/paging';
import { factsOf } from '../../../shared/database/columns';
import { ApiError, found } from '../../../shared/errors';
import { isoTime } from '../../../shared/time';
import { GalleryPublisher } from '../../gallery/application/gallery-publisher';
import { GalleryService } from '../../gallery/application/gallery.service';
import { UsersService } from '../../users/application/users.service';
import { PatternRow } from '../domain/pattern.entity';
import { PatternFiles } from './pattern-files';
import { snapshotOf } from './snapshot';

/** Moderators see a pattern only once it is ready and its owner has submitted it. */
const getSubmitted = async (tx: Tx, id: string): Promise<PatternRow> =>
  found(await tx.findOneBy(PatternRow, { id, status: 'ready', storeReview: Not('none' as const) }), 'submission');

@Injectable()
export class SubmissionsService {
  constructor(
    private readonly database: Database,
    private readonly users: UsersService,
    private readonly gallery: GalleryService,
    private readonly publisher: GalleryPublisher,
    private readonly files: PatternFiles,
  ) {}

  awaitingReview(query: PageQuery): Promise<Page<Submission>> {
    return this.database.read(async tx => {
      const pending = { status: 'ready', storeReview: 'pending' } as const;
      const page = await findPage<PatternRow>(tx, PatternRow, pending, query, 'oldest');
      const items: Submission[] = [];
      for (const row of page.items) {
        items.push({
          id: row.id,
          patternId: row.id,
          title: row.name,
          authorHandle: (await this.users.get(tx, row.ownerId)).handle,
          ...factsOf(row),
          pictureUrl: `/moderation/submissions/${row.id}/picture`,
          source: row.sourceGalleryId ? await this.gallery.find(tx, null, row.sourceGalleryId) : null,
          createdAt: isoTime(row.createdAt),
        });
      }
      return { ...page, items };
    });
  }

  async pictureFile(id: string): Promise<string> {
    return this.files.picture(await this.database.read(tx => getSubmitted(tx, id)), 'picture');
  }

  review(id: string, { decision }: Review): Promise<void> {
    const storeReview = decision === 'approve' ? 'approved' : 'rejected';
    return this.database.write(async tx => {
      const row = await getSubmitted(tx, id);
      if (row.storeReview === storeReview) return;
      if (row.storeReview !== 'pending') {
        throw new ApiError('already_reviewed', `This design was already ${row.storeReview}.`);
      }
      await tx.update(PatternRow, { id }, { storeReview });
      if (decision === 'approve') await this.publisher.publish(tx, await snapshotOf(tx, row), row.ownerId, row.edition);
    });
  }
}
