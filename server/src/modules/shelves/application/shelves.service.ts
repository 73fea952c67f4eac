import { Injectable } from '@nestjs/common';
import { Entity, PrimaryColumn } from 'typeorm';
import { SyncedDocuments } from '../../designs/application/synced-documents';
import { DocumentRow, VersionRow, type DocumentTables } from '../../designs/domain/design.entities';

/** One of My fabrics or My motifs. */
@Entity('shelf_items')
export class ShelfItemRow extends DocumentRow {}

@Entity('shelf_item_versions')
export class ShelfItemVersionRow extends VersionRow {
  @PrimaryColumn('text', { name: 'itemId' }) documentId!: string;
}

export const SHELF_TABLES: DocumentTables = {
  noun: 'item',
  documents: ShelfItemRow,
  versions: ShelfItemVersionRow,
  table: 'shelf_items',
  versionsTable: 'shelf_item_versions',
  idColumn: 'itemId',
};

@Injectable()
export class ShelvesService extends SyncedDocuments {
  readonly tables = SHELF_TABLES;
}
