import { Entity, PrimaryColumn } from 'typeorm';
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
