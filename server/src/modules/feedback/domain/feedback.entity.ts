import type { FeedbackCategory } from '@pressleaf/core/api';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('feedback')
export class FeedbackRow {
  @PrimaryColumn('text') id!: string;
  @Column('text') userId!: string;
  @Column('text') category!: FeedbackCategory;
  @Column('text', { nullable: true }) designId!: string | null;
  @Column('integer') createdAt!: number;
  @Column('text') message!: string;
  /** The linked design's JSON as it was then, so that staff can reproduce a pattern error after later edits. */
  @Column('text', { nullable: true, select: false }) design?: string | null;
}
