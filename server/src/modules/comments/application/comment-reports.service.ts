import { Injectable } from '@nestjs/common';
import type { Page, PageQuery, ReportedComment, Review } from '@pressleaf/core/api';
import { MoreThan } from 'typeorm';
import { Database, type Tx } from '../../../shared/database/database';
import { findPage } from '../../../shared/database/paging';
import { alreadyReviewed, found } from '../../../shared/errors';
import { GalleryService } from '../../gallery/application/gallery.service';
import { REPORTS_THAT_HIDE } from '../../gallery/domain/gallery.entities';
import { UsersService } from '../../users/application/users.service';
import { CommentReportRow, CommentRow } from '../domain/comment.entities';
import { presentComment } from './present-comment';

const getComment = async (tx: Tx, id: string): Promise<CommentRow> =>
  found(await tx.findOneBy(CommentRow, { id }), 'comment');

/** Takes a comment out of the moderators' queue, to be shown or to stay hidden. */
async function settle(tx: Tx, { id }: CommentRow, status: 'visible' | 'hidden'): Promise<void> {
  await tx.delete(CommentReportRow, { commentId: id });
  await tx.update(CommentRow, { id }, { openReports: 0, held: false, status });
}

@Injectable()
export class CommentReportsService {
  constructor(
    private readonly database: Database,
    private readonly gallery: GalleryService,
    private readonly users: UsersService,
  ) {}

  report(userId: string, commentId: string): Promise<void> {
    return this.database.write(async tx => {
      await this.users.getUnsuspended(tx, userId);
      const comment = await getComment(tx, commentId);
      if (comment.status === 'hidden' || (await tx.existsBy(CommentReportRow, { commentId, userId }))) return;
      await tx.insert(CommentReportRow, { commentId, userId });
      const openReports = await tx.countBy(CommentReportRow, { commentId });
      const status = openReports >= REPORTS_THAT_HIDE ? 'hidden' : 'reported';
      await tx.update(CommentRow, { id: commentId }, { openReports, status });
    });
  }

  awaitingReview(query: PageQuery): Promise<Page<ReportedComment>> {
    return this.database.read(async tx => {
      const page = await findPage(tx, CommentRow, [{ openReports: MoreThan(0) }, { held: true }], query, 'oldest');
      const authorIds = page.items.map(row => row.userId);
      const handleOf = await this.users.handleLookup(tx, authorIds);
      const items: ReportedComment[] = [];
      for (const row of page.items) {
        const { title: galleryTitle } = await this.gallery.row(tx, row.galleryId);
        const { openReports: reportCount, held } = row;
        items.push({ ...presentComment(row, handleOf(row.userId)), galleryTitle, reportCount, held });
      }
      return { ...page, items };
    });
  }

  /** The first decision stands, so a moderator whose list is out of date cannot undo another's. */
  review(id: string, { decision }: Review): Promise<void> {
    const status = decision === 'approve' ? 'visible' : 'hidden';
    return this.database.write(async tx => {
      const comment = await getComment(tx, id);
      if (comment.openReports > 0 || comment.held) await settle(tx, comment, status);
      else if (comment.status !== status)
        throw alreadyReviewed('comment', decision === 'approve' ? 'rejected' : 'approved');
    });
  }

  takeDown(id: string): Promise<void> {
    return this.database.write(async tx => settle(tx, await getComment(tx, id), 'hidden'));
  }
}
