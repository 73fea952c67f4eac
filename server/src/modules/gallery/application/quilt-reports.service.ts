import { Injectable } from '@nestjs/common';
import type { Page, PageQuery, QuiltReport, ReportedQuilt } from '@pressleaf/core/api';
import { In, MoreThan } from 'typeorm';
import { factsOf } from '../../../shared/database/columns';
import { Database, type Tx } from '../../../shared/database/database';
import { findPageBy, mapPage } from '../../../shared/database/paging';
import { found } from '../../../shared/errors';
import { Clock } from '../../../shared/time';
import { UsersService } from '../../users/application/users.service';
import { GalleryItemRow, QuiltReportRow, REPORTS_THAT_HIDE } from '../domain/gallery.entities';
import { authorName, pictureQuery } from './feed-queries';
import { GalleryService } from './gallery.service';

const REPORTED = { reportedAt: MoreThan(0) };

@Injectable()
export class QuiltReportsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly gallery: GalleryService,
    private readonly users: UsersService,
  ) {}

  report(userId: string, galleryId: string, { reason }: QuiltReport): Promise<void> {
    return this.database.write(async tx => {
      await this.users.getUnsuspended(tx, userId);
      if (await tx.existsBy(QuiltReportRow, { galleryId, userId })) return;
      const item = await this.gallery.publicRow(tx, galleryId);
      await tx.insert(QuiltReportRow, { galleryId, userId, reason });
      // The publisher's quilts wait for a moderator, or three accounts could empty a new gallery.
      const hides = !item.byPublisher && (await tx.countBy(QuiltReportRow, { galleryId })) >= REPORTS_THAT_HIDE;
      const reportedAt = item.reportedAt ?? this.clock.now();
      await tx.update(GalleryItemRow, { id: galleryId }, { reportedAt, status: hides ? 'hidden' : 'published' });
    });
  }

  awaitingReview(query: PageQuery): Promise<Page<ReportedQuilt>> {
    return this.database.read(async tx => {
      const order = { time: 'reportedAt', first: 'oldest' } as const;
      const page = await findPageBy<GalleryItemRow>(tx, GalleryItemRow, REPORTED, query, order);
      const authorIds = page.items.flatMap(item => item.authorId ?? []);
      const handleOf = await this.users.handleLookup(tx, authorIds);
      const reports = await tx.findBy(QuiltReportRow, { galleryId: In(page.items.map(item => item.id)) });
      return mapPage(page, item => ({
        id: item.id,
        title: item.title,
        authorId: item.authorId,
        authorHandle: authorName(item.byPublisher, item.authorId && handleOf(item.authorId)),
        ...factsOf(item),
        pictureUrl: `/moderation/quilts/${item.id}/picture${pictureQuery(item)}`,
        reasons: reports.filter(report => report.galleryId === item.id).map(report => report.reason),
        isHidden: item.status === 'hidden',
      }));
    });
  }

  async pictureFile(id: string): Promise<string> {
    const item = await this.database.read(tx => tx.findOneBy(GalleryItemRow, { id, ...REPORTED }));
    return this.gallery.pictureOf(found(item, 'quilt'), 'picture');
  }

  /** Shows the quilt again, and lets the same users report it afresh. */
  async dismiss(tx: Tx, { id }: GalleryItemRow): Promise<void> {
    await tx.update(GalleryItemRow, { id }, { status: 'published', reportedAt: null });
    await tx.delete(QuiltReportRow, { galleryId: id });
  }
}
