import { join } from 'node:path';
import { Inject, Injectable } from '@nestjs/common';
import type { GalleryItem, GalleryQuery, Page } from '@pressleaf/core/api';
import { CONFIG, type Config } from '../../../shared/config';
import { Database, type Tx } from '../../../shared/database/database';
import { found, signedOut } from '../../../shared/errors';
import { DataPaths, removePath } from '../../../shared/files';
import { picturesOfGalleryQuilt } from '../../fabric-pictures/domain/snapshot-pictures';
import { PictureCache, PUBLISHER, type PictureSize } from '../../pictures/application/picture-cache';
import { GalleryItemRow, GallerySnapshotRow } from '../domain/gallery.entities';
import { feedPage, findItem } from './feed-queries';

/** Reads the gallery. `GalleryPublisher` changes what is in it. */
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

  /** Any quilt, even a hidden or removed one. */
  async row(tx: Tx, id: string): Promise<GalleryItemRow> {
    return found(await tx.findOneBy(GalleryItemRow, { id }), 'quilt');
  }

  /** Refuses a quilt that is hidden or removed just as it does an unknown one. */
  async publicRow(tx: Tx, id: string): Promise<GalleryItemRow> {
    found(await this.find(tx, null, id), 'quilt');
    return this.row(tx, id);
  }

  rowsBy(tx: Tx, authorId: string): Promise<GalleryItemRow[]> {
    return tx.findBy(GalleryItemRow, { authorId });
  }

  /** The snapshot's JSON, unparsed, to hand to a worker. It does not check that the quilt is public. */
  async documentOf(tx: Tx, galleryId: string): Promise<string> {
    return found(await tx.findOneBy(GallerySnapshotRow, { galleryId }), 'quilt').document;
  }

  publicDocument(id: string): Promise<string> {
    return this.database.read(async tx => {
      await this.publicRow(tx, id);
      return this.documentOf(tx, id);
    });
  }

  async pictureFile(id: string, size: PictureSize): Promise<string> {
    return this.pictureOf(await this.database.read(tx => this.publicRow(tx, id)), size);
  }

  /** Draws a hidden quilt too, so the caller must have checked who is asking. */
  pictureOf(item: GalleryItemRow, size: PictureSize): Promise<string> {
    const folder = join(this.pictureFolder(item.id), String(item.revision));
    const ownerId = item.byPublisher ? PUBLISHER : (item.authorId ?? item.id);
    return this.pictures.quilt(ownerId, folder, size, () =>
      this.database.read(async tx => ({
        document: await this.documentOf(tx, item.id),
        pictures: await picturesOfGalleryQuilt(tx, item.id),
      })),
    );
  }

  removePictures({ id }: GalleryItemRow): Promise<void> {
    return removePath(this.pictureFolder(id));
  }

  private pictureFolder(id: string): string {
    return join(this.paths.cache, 'gallery', id);
  }
}
