import { Injectable } from '@nestjs/common';
import type { Page, PageQuery, ReportedComment, Review } from '@pressleaf/core/api';
import { MoreThan } from 'typeorm';
import { Database } from '../../../shared/database/database';
import { findPage } from '../../../shared/database/paging';
import { found } from '../../../shared/errors';
import { GalleryService } from '../../gallery/application/gallery.service';
import { UsersService } from '../../users/application/users.service';
import { CommentReportRow, CommentRow, REPORTS_THAT_HIDE } from '../domain/comment.entities';
import { presentComment } from './comments.service';

@Injectable()
export class CommentReportsService {
  constructor(
    private readonly database: Database,
    private readonly gallery: GalleryService,
    private readonly users: UsersService,
  ) {}

  report(userId: string, commentId: string): Promise<void> {
    return this.database.write(async tx => {
      await this.users.requireLive(tx, userId);
      const comment = found(await tx.findOneBy(CommentRow, { id: commentId }), 'comment');
      if (comment.status === 'hidden' || (await tx.existsBy(CommentReportRow, { commentId, userId }))) return;
      await tx.insert(CommentReportRow, { commentId, userId });
      const openReports = await tx.countBy(CommentReportRow, { commentId });
      const status = openReports >= REPORTS_THAT_HIDE ? 'hidden' : 'reported';
      await tx.update(CommentRow, { id: commentId }, { openReports, status });
    });
  }

  awaitingReview(query: PageQuery): Promise<Page<ReportedComment>> {
    return this.database.read(async tx => {
      const page = await findPage(tx, CommentRow, { openReports: MoreThan(0) }, query, 'oldest');
      const authorIds = page.items.map(row => row.userId);
      const handleOf = await this.users.handleLookup(tx, authorIds);
      const items: ReportedComment[] = [];
      for (const row of page.items) {
        const { title } = found(await this.gallery.find(tx, null, row.galleryId), 'quilt');
        items.push({ ...presentComment(row, handleOf(row.userId)), galleryTitle: title, reportCount: row.openReports });
      }
      return { ...page, items };
    });
  }

  review(id: string, { decision }: Review): Promise<void> {
    return this.database.write(async tx => {
      found(await tx.findOneBy(CommentRow, { id }), 'comment');
      await tx.delete(CommentReportRow, { commentId: id });
      await tx.update(CommentRow, { id }, { openReports: 0, status: decision === 'approve' ? 'visible' : 'hidden' });
    });
  }
}
