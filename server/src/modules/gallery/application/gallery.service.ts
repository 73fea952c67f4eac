import { join } from 'node:path';
import { Inject, Injectable } from '@nestjs/common';
import type { Design } from '@pressleaf/core';
import type { GalleryItem, GalleryQuery, Page } from '@pressleaf/core/api';
import { CONFIG, type Config } from '../../../shared/config';
import { Database, type Tx } from '../../../shared/database/database';
import { found, signedOut } from '../../../shared/errors';
import { DataPaths } from '../../../shared/files';
import { PictureCache, type PictureSize } from '../../pictures/application/picture-cache';
import { GalleryItemRow, GallerySnapshotRow } from '../domain/gallery.entities';
import { feedPage, findItem } from './feed-queries';

@Injectable()
export class GalleryService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly paths: DataPaths,
    private readonly pictures: PictureCache,
  ) {}

  async feed(viewerId: string | null, query: GalleryQuery): Promise<Page<GalleryItem>> {
    if (query.filter === 'favorites' && !viewerId) throw signedOut();
    return this.database.read(tx => feedPage(tx, { publicUrl: this.config.PUBLIC_URL, viewerId }, query));
  }

  async get(viewerId: string | null, id: string): Promise<GalleryItem> {
    return found(await this.database.read(tx => this.find(tx, viewerId, id)), 'quilt');
  }

  find(tx: Tx, viewerId: string | null, id: string): Promise<GalleryItem | null> {
    return findItem(tx, { publicUrl: this.config.PUBLIC_URL, viewerId }, id);
  }

  async editionOf(tx: Tx, id: string): Promise<string> {
    return found(await tx.findOneBy(GalleryItemRow, { id }), 'quilt').edition;
  }

  async snapshotOf(tx: Tx, galleryId: string): Promise<Design> {
    return found(await tx.findOneBy(GallerySnapshotRow, { galleryId }), 'quilt').design;
  }

  /** The snapshot's JSON, unparsed, to hand to a worker. */
  async documentOf(tx: Tx, galleryId: string): Promise<string> {
    const rows = await tx.query<{ design: string }[]>('SELECT design FROM gallery_snapshots WHERE galleryId = ?', [
      galleryId,
    ]);
    return found(rows[0], 'quilt').design;
  }

  design(id: string): Promise<Design> {
    return this.database.read(tx => this.snapshotOf(tx, id));
  }

  async pictureFile(id: string, size: PictureSize): Promise<string> {
    const item = await this.get(null, id);
    return this.pictures.quilt(join(this.paths.cache, 'gallery', item.id), size, () =>
      this.database.read(tx => this.documentOf(tx, item.id)),
    );
  }
}
