import { Injectable } from '@nestjs/common';
import { DESIGN_TABLES } from '../domain/design.entities';
import { SyncedDocuments } from './synced-documents';

@Injectable()
export class DesignsService extends SyncedDocuments {
  readonly tables = DESIGN_TABLES;
}
