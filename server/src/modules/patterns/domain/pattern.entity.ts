import type { Paper, PatternStatus, PatternVariant, StoreReview } from '@pressleaf/core/api';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { QuiltFactsColumns } from '../../../shared/database/columns';

/** A pattern, and until it is ready, its job in the queue. */
@Entity('patterns')
export class PatternRow extends QuiltFactsColumns implements PatternVariant {
  @PrimaryColumn('text') id!: string;
  @Column('text') ownerId!: string;
  /** What a gem buys. See `clothHashOf`. */
  @Column('text') clothHash!: string;
  /** Shared by the variants of one design with one name and cloth, and by the gallery quilt that it becomes. */
  @Column('text') edition!: string;
  @Column('text') designId!: string;
  @Column('integer') designVersion!: number;
  @Column('text', { nullable: true }) galleryId!: string | null;
  @Column('text', { nullable: true }) sourceGalleryId!: string | null;
  @Column('text') name!: string;
  @Column('text') paper!: Paper;
  @Column('boolean') wholeShapes!: boolean;
  /** A release that numbers or trims pieces differently sets this on every ready pattern, in a migration. */
  @Column('boolean') isOutdated!: boolean;
  @Column('text') status!: PatternStatus;
  /** A gem is set aside, to be debited when the pattern is ready. */
  @Column('boolean') holdsGem!: boolean;
  @Column('integer') attempts!: number;
  @Column('text', { nullable: true }) failureMessage!: string | null;
  @Column('integer', { nullable: true }) pdfBytes!: number | null;
  @Column('integer', { nullable: true }) svgZipBytes!: number | null;
  /** At most one pattern of an edition carries its review. A failed pattern's waits for a retry. */
  @Column('text') storeReview!: StoreReview;
  @Column('integer') createdAt!: number;
}
