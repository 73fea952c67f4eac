import type { CommentStatus } from '@pressleaf/core/api';
import { Column, Entity, PrimaryColumn } from 'typeorm';

export const REPORTS_THAT_HIDE = 3;

@Entity('comments')
export class CommentRow {
  @PrimaryColumn('text') id!: string;
  @Column('text') galleryId!: string;
  @Column('text') userId!: string;
  @Column('text') status!: CommentStatus;
  /** Reports that no moderator has answered. */
  @Column('integer') openReports!: number;
  @Column('integer') createdAt!: number;
  @Column('text') text!: string;
}

@Entity('comment_reports')
export class CommentReportRow {
  @PrimaryColumn('text') commentId!: string;
  @PrimaryColumn('text') userId!: string;
}
