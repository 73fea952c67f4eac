import { Injectable } from '@nestjs/common';
import { SyncedDocuments } from '../../designs/application/synced-documents';
import { SHELF_TABLES } from '../domain/shelf.entities';

@Injectable()
export class ShelvesService extends SyncedDocuments {
  readonly tables = SHELF_TABLES;
}
