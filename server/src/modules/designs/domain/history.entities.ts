import { Column, Entity, PrimaryColumn, PrimaryGeneratedColumn } from 'typeorm';

/** One for each save that was stored. */
@Entity('design_versions')
export class DesignVersionRow {
  @PrimaryColumn('text') designId!: string;
  @PrimaryColumn('integer') version!: number;
  @Column('text') contentHash!: string;
  @Column('integer') updatedAt!: number;
}

/** The time that was forgotten by restoring a backup. */
@Entity('history_gaps')
export class HistoryGapRow {
  @PrimaryGeneratedColumn() id!: number;
  @Column('integer') lastKnownAt!: number;
  /** Null until the restored server starts, since the old one may be taking saves until then. */
  @Column('integer', { nullable: true }) resumedAt!: number | null;
}
