import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A deleted design stays as a tombstone, so that a version number is never used twice. */
@Entity('designs')
export class DesignRow {
  @PrimaryColumn('text') id!: string;
  @Column('text') ownerId!: string;
  @Column('integer') version!: number;
  @Column('text') versionId!: string;
  @Column('boolean') deleted!: boolean;
  /** On a tombstone, of the content that was deleted. */
  @Column('text') contentHash!: string;
  @Column('integer') updatedAt!: number;
  /** The design's JSON. */
  @Column('text', { nullable: true, select: false }) document?: string | null;
}

/** One for each save that was stored. */
@Entity('design_versions')
export class DesignVersionRow {
  @PrimaryColumn('text') designId!: string;
  @PrimaryColumn('integer') version!: number;
  /** Unlike the number, it is not used again after the database goes back to a backup. */
  @Column('text') versionId!: string;
  @Column('text') contentHash!: string;
  @Column('integer') updatedAt!: number;
}
