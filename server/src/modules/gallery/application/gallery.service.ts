import { join } from 'node:path';
import { Inject, Injectable } from '@nestjs/common';
import type { Design } from '@pressleaf/core';
import type { GalleryItem, GalleryQuery, Page } from '@pressleaf/core/api';
import { CONFIG, type Config } from '../../../shared/config';
import { Database, type Tx } from '../../../shared/database/database';
import { mapPage } from '../../../shared/database/paging';
import { factsOf } from '../../../shared/database/quilt-facts';
import { found, signedOut } from '../../../shared/errors';
import { DataPaths } from '../../../shared/files/data-paths';
import { PictureCache, type PictureSize } from '../../../shared/rendering/picture-cache';
import { isoTime } from '../../../shared/time';
import { ANONYMOUS_HANDLE, PUBLISHER_HANDLE } from '../../users/domain/handles';
import { GalleryItemRow, GallerySnapshotRow } from '../domain/gallery.entities';
import { feedPage, feedRow, type FeedRow } from './feed-queries';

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
    return mapPage(await this.database.read(tx => feedPage(tx, viewerId, query)), row => this.present(row));
  }

  async get(viewerId: string | null, id: string): Promise<GalleryItem> {
    return found(await this.database.read(tx => this.find(tx, viewerId, id)), 'quilt');
  }

  async find(tx: Tx, viewerId: string | null, id: string): Promise<GalleryItem | null> {
    const row = await feedRow(tx, viewerId, id);
    return row ? this.present(row) : null;
  }

  async editionOf(tx: Tx, id: string): Promise<string> {
    return found(await tx.findOneBy(GalleryItemRow, { id }), 'quilt').edition;
  }

  async snapshotOf(tx: Tx, galleryId: string): Promise<Design> {
    return found(await tx.findOneBy(GallerySnapshotRow, { galleryId }), 'quilt').design;
  }

  design(id: string): Promise<Design> {
    return this.database.read(tx => this.snapshotOf(tx, id));
  }

  async pictureFile(id: string, size: PictureSize): Promise<string> {
    const item = await this.get(null, id);
    return this.pictures.quilt(join(this.paths.cache, 'gallery', item.id), size, () => this.design(item.id));
  }

  private present(row: FeedRow): GalleryItem {
    const path = `/gallery/${row.id}`;
    return {
      id: row.id,
      title: row.title,
      authorHandle: row.byPublisher ? PUBLISHER_HANDLE : (row.handle ?? ANONYMOUS_HANDLE),
      byPublisher: row.byPublisher === 1,
      ...factsOf(row),
      favoriteCount: row.favoriteCount,
      isFavorite: row.favoritedAt !== null,
      thumbnailUrl: `${path}/thumbnail`,
      pictureUrl: `${path}/picture`,
      designSnapshotUrl: `${path}/design`,
      shareUrl: `${this.config.PUBLIC_URL}/quilts/${row.id}`,
      publishedAt: isoTime(row.publishedAt),
    };
  }
}
