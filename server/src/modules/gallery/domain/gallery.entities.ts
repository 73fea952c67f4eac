import type { ReportReason } from '@pressleaf/core/api';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { QuiltFactsColumns } from '../../../shared/database/columns';

/** Reports by this many different users hide a quilt or a comment until a moderator has looked at it. */
export const REPORTS_THAT_HIDE = 3;

/** SQL for whether everyone may see the quilt `item`, whose row of users is `author`. */
export const IS_PUBLIC = `item.status = 'published' AND author.suspendedAt IS NULL`;

export type RemovedStatus = 'withdrawn' | 'takenDown';

/** A quilt that is removed loses its snapshot but keeps this row, so that nobody else can publish it as their own. */
@Entity('gallery_items')
export class GalleryItemRow extends QuiltFactsColumns {
  @PrimaryColumn('text') id!: string;
  /** `hidden` means that reports have hidden it until it is reviewed. */
  @Column('text') status!: 'published' | 'hidden' | RemovedStatus;
  /** The edition of the pattern that was submitted, so its author already owns this quilt's pattern. */
  @Column('text') edition!: string;
  /** Null for the publisher's designs, and once the author's account is deleted. */
  @Column('text', { nullable: true }) authorId!: string | null;
  @Column('boolean') byPublisher!: boolean;
  @Column('text') title!: string;
  @Column('integer') favoriteCount!: number;
  @Column('integer') publishedAt!: number;
  /** The author's design. Another approved version of it replaces this one. */
  @Column('text') designId!: string;
  /** How many times it has been replaced. */
  @Column('integer') revision!: number;
  /** The same for every unchanged copy of the design. */
  @Column('text') clothHash!: string;
  /** The gallery quilt that it was customized from. */
  @Column('text', { nullable: true }) sourceId!: string | null;
  /** The time of the first report that no moderator has answered. */
  @Column('integer', { nullable: true }) reportedAt!: number | null;
}

/** A quilt's design. It has a table of its own, so that the feed's rows stay small. */
@Entity('gallery_snapshots')
export class GallerySnapshotRow {
  @PrimaryColumn('text') galleryId!: string;
  /** The design's JSON, as any release stored it. */
  @Column('text', { name: 'design' }) document!: string;
}

@Entity('favorites')
export class FavoriteRow {
  @PrimaryColumn('text') userId!: string;
  @PrimaryColumn('text') galleryId!: string;
  @Column('integer') createdAt!: number;
}

/** A report that no moderator has answered yet. */
@Entity('quilt_reports')
export class QuiltReportRow {
  @PrimaryColumn('text') galleryId!: string;
  @PrimaryColumn('text') userId!: string;
  @Column('text') reason!: ReportReason;
}

@Entity('blocks')
export class BlockRow {
  @PrimaryColumn('text') userId!: string;
  /** The quilter whom that user has blocked. */
  @PrimaryColumn('text', { name: 'blockedId' }) id!: string;
  @Column('integer') createdAt!: number;
}
