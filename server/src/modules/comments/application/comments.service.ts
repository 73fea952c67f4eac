import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { GalleryComment, NewComment, Page, PageQuery } from '@pressleaf/core/api';
import { In } from 'typeorm';
import { Database } from '../../../shared/database/database';
import { findPage, mapPage } from '../../../shared/database/paging';
import { ApiError, found } from '../../../shared/errors';
import { Clock, isoTime } from '../../../shared/time';
import { GalleryService } from '../../gallery/application/gallery.service';
import { UsersService } from '../../users/application/users.service';
import { CommentReportRow, CommentRow } from '../domain/comment.entities';

export function presentComment(row: CommentRow, authorHandle: string): Omit<GalleryComment, 'reportedByMe'> {
  const { id, galleryId, userId, text, status } = row;
  return { id, galleryId, userId, authorHandle, text, status, createdAt: isoTime(row.createdAt) };
}

@Injectable()
export class CommentsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly gallery: GalleryService,
    private readonly users: UsersService,
  ) {}

  list(viewerId: string | null, galleryId: string, query: PageQuery): Promise<Page<GalleryComment>> {
    return this.database.read(async tx => {
      found(await this.gallery.find(tx, null, galleryId), 'quilt');
      const page = await findPage(tx, CommentRow, { galleryId, status: In(['visible', 'reported']) }, query);
      const authorIds = page.items.map(row => row.userId);
      const handleOf = await this.users.handleLookup(tx, authorIds);
      const commentId = In(page.items.map(row => row.id));
      const reports = viewerId ? await tx.findBy(CommentReportRow, { commentId, userId: viewerId }) : [];
      return mapPage(page, row => ({
        ...presentComment(row, handleOf(row.userId)),
        reportedByMe: reports.some(report => report.commentId === row.id),
      }));
    });
  }

  post(userId: string, { id = randomUUID(), galleryId, text }: NewComment): Promise<GalleryComment> {
    return this.database.write(async tx => {
      const { handle } = await this.users.get(tx, userId);
      found(await this.gallery.find(tx, null, galleryId), 'quilt');
      let row = await tx.findOneBy(CommentRow, { id });
      if (!row) {
        row = { id, galleryId, userId, text, status: 'visible', openReports: 0, createdAt: this.clock.now() };
        await tx.insert(CommentRow, row);
      }
      if (row.userId !== userId) throw new ApiError('invalid_input', 'Another comment has that id.', 'id');
      return { ...presentComment(row, handle), reportedByMe: false };
    });
  }
}
