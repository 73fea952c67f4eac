import { randomUUID } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { measureQuilt, type Design } from '@pressleaf/core';
import { publisherDesigns } from '@pressleaf/library';
import { Database, type Tx } from '../../../shared/database/database';
import { Clock } from '../../../shared/time';
import { GalleryItemRow, GallerySnapshotRow } from '../domain/gallery.entities';

type Listing = Pick<GalleryItemRow, 'id' | 'edition' | 'authorId' | 'publishedAt'>;

async function insertItem(tx: Tx, design: Design, listing: Listing): Promise<void> {
  const byPublisher = listing.authorId === null;
  const facts = measureQuilt(design);
  await tx.insert(GalleryItemRow, { ...listing, ...facts, byPublisher, title: design.name, favoriteCount: 0 });
  await tx.insert(GallerySnapshotRow, { galleryId: listing.id, design });
}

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
        await insertItem(tx, design, { id, edition: `publisher:${id}`, authorId: null, publishedAt: now - index });
      }
    });
  }

  publish(tx: Tx, design: Design, authorId: string, edition: string): Promise<void> {
    return insertItem(tx, design, { id: randomUUID(), edition, authorId, publishedAt: this.clock.now() });
  }
}
