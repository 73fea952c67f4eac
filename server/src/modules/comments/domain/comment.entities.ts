import type { CommentStatus } from '@pressleaf/core/api';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('comments')
export class CommentRow {
  @PrimaryColumn('text') id!: string;
  @Column('text') galleryId!: string;
  @Column('text') userId!: string;
  @Column('text') status!: CommentStatus;
  /** Reports that no moderator has answered. */
  @Column('integer') openReports!: number;
  /** The word filter hid it, and no moderator has read it yet. */
  @Column('boolean') held!: boolean;
  @Column('integer') createdAt!: number;
  @Column('text') text!: string;
}

@Entity('comment_reports')
export class CommentReportRow {
  @PrimaryColumn('text') commentId!: string;
  @PrimaryColumn('text') userId!: string;
}
