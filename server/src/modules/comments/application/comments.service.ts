import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { GalleryComment, NewComment, Page, PageQuery } from '@pressleaf/core/api';
import { In, MoreThan, Not } from 'typeorm';
import { isAbusive } from '../../../shared/abusive-language';
import { Database, type Tx } from '../../../shared/database/database';
import { findPage, mapPage } from '../../../shared/database/paging';
import { ApiError, notFound } from '../../../shared/errors';
import { Clock, HOUR_MS } from '../../../shared/time';
import { BlocksService, shownTo } from '../../gallery/application/blocks.service';
import { GalleryService } from '../../gallery/application/gallery.service';
import { UsersService } from '../../users/application/users.service';
import { CommentReportRow, CommentRow } from '../domain/comment.entities';
import { presentComment } from './present-comment';

@Injectable()
export class CommentsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly gallery: GalleryService,
    private readonly blocks: BlocksService,
    private readonly users: UsersService,
  ) {}

  list(viewerId: string | null, galleryId: string, query: PageQuery): Promise<Page<GalleryComment>> {
    return this.database.read(async tx => {
      await this.gallery.publicRow(tx, galleryId);
      const shown = { galleryId, status: Not('hidden' as const), userId: shownTo(viewerId) };
      const ownHeld = viewerId ? [{ galleryId, userId: viewerId, held: true }] : [];
      const page = await findPage<CommentRow>(tx, CommentRow, [shown, ...ownHeld], query);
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
      const { handle } = await this.users.getUnsuspended(tx, userId);
      const row = (await tx.findOneBy(CommentRow, { id })) ?? (await this.add(tx, userId, { id, galleryId, text }));
      if (row.userId !== userId) throw new ApiError('invalid_input', 'Another comment has that id.', 'id');
      return { ...presentComment(row, handle), reportedByMe: false };
    });
  }

  async remove(userId: string, id: string): Promise<void> {
    const { affected } = await this.database.write(tx => tx.delete(CommentRow, { id, userId }));
    if (!affected) throw notFound('comment');
  }

  private async add(tx: Tx, userId: string, { id, galleryId, text }: Required<NewComment>): Promise<CommentRow> {
    const { authorId } = await this.gallery.publicRow(tx, galleryId);
    if (authorId && (await this.blocks.hasBlocked(tx, authorId, userId))) {
      throw new ApiError('forbidden', 'You cannot comment on this quilt.');
    }
    const createdAt = this.clock.now();
    if (await tx.existsBy(CommentRow, { galleryId, userId, text, createdAt: MoreThan(createdAt - HOUR_MS) })) {
      throw new ApiError('invalid_input', 'You have already posted that comment on this quilt.', 'text');
    }
    const held = isAbusive(text);
    const status = held ? 'hidden' : 'visible';
    const row: CommentRow = { id, galleryId, userId, text, status, held, openReports: 0, createdAt };
    await tx.insert(CommentRow, row);
    return row;
  }
}
