import { Column, Entity, PrimaryColumn, type ObjectType } from 'typeorm';

/** A design or a shelf item. A deleted one stays as a tombstone, so that a version number is never used twice. */
export abstract class DocumentRow {
  @PrimaryColumn('text') id!: string;
  @Column('text') ownerId!: string;
  @Column('integer') version!: number;
  @Column('text') versionId!: string;
  @Column('boolean') deleted!: boolean;
  /** On a tombstone, of the content that was deleted. */
  @Column('text') contentHash!: string;
  @Column('integer') updatedAt!: number;
  /** Its JSON. */
  @Column('text', { nullable: true, select: false }) document?: string | null;
}

/** One for each save that was stored. */
export abstract class VersionRow {
  abstract documentId: string;
  @PrimaryColumn('integer') version!: number;
  /** Unlike the number, it is not used again after the database goes back to a backup. */
  @Column('text') versionId!: string;
  @Column('text') contentHash!: string;
  @Column('integer') updatedAt!: number;
}

/** Where one kind of document is kept. */
export interface DocumentTables {
  /** What messages call it. */
  readonly noun: string;
  readonly documents: ObjectType<DocumentRow>;
  readonly versions: ObjectType<VersionRow>;
  /** The names that plain SQL needs. */
  readonly table: string;
  readonly versionsTable: string;
  readonly idColumn: string;
}

@Entity('designs')
export class DesignRow extends DocumentRow {}

@Entity('design_versions')
export class DesignVersionRow extends VersionRow {
  @PrimaryColumn('text', { name: 'designId' }) documentId!: string;
}

export const DESIGN_TABLES: DocumentTables = {
  noun: 'design',
  documents: DesignRow,
  versions: DesignVersionRow,
  table: 'designs',
  versionsTable: 'design_versions',
  idColumn: 'designId',
};
