import { Injectable } from '@nestjs/common';
import type { Review } from '@pressleaf/core/api';
import { Database, type Tx } from '../../../shared/database/database';
import { alreadyReviewed, notFound } from '../../../shared/errors';
import { GalleryPublisher, isRemoved } from '../../gallery/application/gallery-publisher';
import { GalleryService } from '../../gallery/application/gallery.service';
import { QuiltReportsService } from '../../gallery/application/quilt-reports.service';
import type { GalleryItemRow, RemovedStatus } from '../../gallery/domain/gallery.entities';
import { SubmissionsService } from '../../patterns/application/submissions.service';

/** Every way in which a quilt leaves the gallery. Each is safe to repeat. */
@Injectable()
export class RemovalsService {
  constructor(
    private readonly database: Database,
    private readonly gallery: GalleryService,
    private readonly publisher: GalleryPublisher,
    private readonly reports: QuiltReportsService,
    private readonly submissions: SubmissionsService,
  ) {}

  withdrawSubmission(authorId: string, patternId: string): Promise<void> {
    return this.remove('withdrawn', tx => this.submissions.cancel(tx, authorId, patternId));
  }

  withdrawQuilt(authorId: string, id: string): Promise<void> {
    return this.remove('withdrawn', async tx => {
      const item = await this.gallery.row(tx, id);
      if (item.authorId !== authorId) throw notFound('quilt');
      return item;
    });
  }

  takeDown(id: string): Promise<void> {
    return this.remove('takenDown', tx => this.gallery.row(tx, id));
  }

  /** The first decision stands, so a moderator whose list is out of date cannot undo another's. */
  reviewReports(id: string, { decision }: Review): Promise<void> {
    if (decision === 'approve') {
      return this.database.write(async tx => {
        const item = await this.gallery.row(tx, id);
        if (isRemoved(item)) throw alreadyReviewed('quilt', 'removed');
        await this.reports.dismiss(tx, item);
      });
    }
    return this.remove('takenDown', async tx => {
      const item = await this.gallery.row(tx, id);
      if (item.status === 'published' && item.reportedAt === null) throw alreadyReviewed('quilt', 'approved');
      return item;
    });
  }

  private async remove(status: RemovedStatus, find: (tx: Tx) => Promise<GalleryItemRow | null>): Promise<void> {
    const removed = await this.database.write(async tx => {
      const item = await find(tx);
      if (!item || isRemoved(item)) return null;
      await this.publisher.remove(tx, item, status);
      await this.submissions.revokeApproval(tx, item, status === 'withdrawn' ? 'none' : 'rejected');
      return item;
    });
    if (removed) await this.gallery.removePictures(removed);
  }
}
