import { randomUUID } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { measureQuilt, type Design } from '@pressleaf/core';
import { publisherDesigns } from '@pressleaf/library';
import { Database, type Tx } from '../../../shared/database/database';
import { Clock } from '../../../shared/time';
import type { Pictures } from '../../fabric-pictures/domain/picture.entities';
import { keepGalleryPictures } from '../../fabric-pictures/domain/snapshot-pictures';
import { clothHashOf } from '../../patterns/domain/design-outline';
import { GalleryItemRow, GallerySnapshotRow, QuiltReportRow, type RemovedStatus } from '../domain/gallery.entities';

/** What the gallery needs to know of a submitted pattern. */
export interface Candidate extends Pick<GalleryItemRow, 'designId' | 'clothHash' | 'edition'> {
  readonly ownerId: string;
}

type Listing = Pick<GalleryItemRow, 'id' | 'edition' | 'clothHash' | 'authorId' | 'publishedAt'> &
  Partial<GalleryItemRow>;

export const isRemoved = ({ status }: GalleryItemRow): boolean => status === 'withdrawn' || status === 'takenDown';

async function storeItem(tx: Tx, design: Design, listing: Listing): Promise<void> {
  const item: GalleryItemRow = {
    status: 'published',
    revision: 0,
    favoriteCount: 0,
    reportedAt: null,
    ...listing,
    ...measureQuilt(design),
    byPublisher: listing.authorId === null,
    title: design.name,
    designId: design.id,
    sourceId: design.sourceGalleryId === listing.id ? (listing.sourceId ?? null) : design.sourceGalleryId,
  };
  await tx.upsert(GalleryItemRow, item, ['id']);
  await tx.upsert(GallerySnapshotRow, { galleryId: item.id, design }, ['galleryId']);
}

/** Puts quilts into the gallery and takes them out. */
@Injectable()
export class GalleryPublisher implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Adds those of the publisher's designs that this database has not had yet, in the library's order. */
  async onModuleInit(): Promise<void> {
    const designs = publisherDesigns();
    const now = this.clock.now();
    await this.database.write(async tx => {
      for (const [index, design] of designs.entries()) {
        const { id } = design;
        if (await tx.existsBy(GalleryItemRow, { id })) continue;
        const listing = { id, edition: `publisher:${id}`, authorId: null, publishedAt: now - index };
        await storeItem(tx, design, { ...listing, clothHash: clothHashOf(design) });
      }
    });
  }

  /** Authors may rename their own quilt, or bring back one that they withdrew. Any other match is a copy. */
  async isUnchangedCopy(tx: Tx, { ownerId, designId, clothHash }: Candidate): Promise<boolean> {
    const alike = await tx.findBy(GalleryItemRow, { clothHash });
    const own = alike.filter(item => item.authorId === ownerId);
    if (own.length === 0) return alike.length > 0;
    return own.some(item => item.designId !== designId && item.status !== 'withdrawn');
  }

  /** The quilt that a submitted pattern became, whether or not it can still be seen. */
  findFor(tx: Tx, { ownerId, edition }: Candidate): Promise<GalleryItemRow | null> {
    return tx.findOneBy(GalleryItemRow, { authorId: ownerId, edition });
  }

  /** A design that has been published before gets its card back, with the same link, favorites and comments. */
  async publish(tx: Tx, candidate: Candidate, design: Design, pictures: Pictures): Promise<void> {
    const { ownerId: authorId, designId, clothHash, edition } = candidate;
    const earlier =
      (await this.findFor(tx, candidate)) ??
      (await tx.findOne(GalleryItemRow, { where: { authorId, designId }, order: { publishedAt: 'DESC' } }));
    const card = earlier
      ? { ...earlier, revision: earlier.revision + 1 }
      : { id: randomUUID(), publishedAt: this.clock.now() };
    await storeItem(tx, design, { ...card, status: 'published', authorId, edition, clothHash });
    await keepGalleryPictures(tx, card.id, pictures);
  }

  /** Patterns that were made from the quilt have their own copy of its design, and are not affected. */
  async remove(tx: Tx, { id }: GalleryItemRow, status: RemovedStatus): Promise<void> {
    await tx.update(GalleryItemRow, { id }, { status, reportedAt: null });
    await tx.delete(GallerySnapshotRow, { galleryId: id });
    await tx.delete(QuiltReportRow, { galleryId: id });
  }
}
