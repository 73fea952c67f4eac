import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { publisherDesignFiles } from '@pressleaf/library';
import { In } from 'typeorm';
import { factsOf } from '../../../shared/database/columns';
import { Database, type Tx } from '../../../shared/database/database';
import { Clock } from '../../../shared/time';
import { keepGalleryPictures } from '../../fabric-pictures/domain/snapshot-pictures';
import { outlineOf, type DesignOutline } from '../../patterns/domain/design-outline';
import type { QuiltToDraw } from '../../pictures/application/picture-renderer';
import { GalleryItemRow, GallerySnapshotRow, QuiltReportRow, type RemovedStatus } from '../domain/gallery.entities';

/** What a card tells of its design. A pattern's row has all of it, so an approval never parses the design. */
type CardFacts = Omit<DesignOutline, 'artwork' | 'pictureIds' | 'hasOwnArtwork'>;

/** What the gallery needs to know of a submitted pattern. */
export interface Candidate extends CardFacts {
  readonly ownerId: string;
  readonly edition: string;
}

type Listing = Pick<GalleryItemRow, 'id' | 'edition' | 'authorId' | 'publishedAt'> & Partial<GalleryItemRow>;

export const isRemoved = ({ status }: GalleryItemRow): boolean => status === 'withdrawn' || status === 'takenDown';

async function storeItem(tx: Tx, listing: Listing, facts: CardFacts, document: string): Promise<void> {
  const item: GalleryItemRow = {
    status: 'published',
    revision: 0,
    favoriteCount: 0,
    reportedAt: null,
    ...listing,
    ...factsOf(facts),
    byPublisher: listing.authorId === null,
    title: facts.name,
    designId: facts.designId,
    clothHash: facts.clothHash,
    sourceId: facts.sourceGalleryId === listing.id ? (listing.sourceId ?? null) : facts.sourceGalleryId,
  };
  await tx.upsert(GalleryItemRow, item, ['id']);
  await tx.upsert(GallerySnapshotRow, { galleryId: item.id, document }, ['galleryId']);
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
    const designs = publisherDesignFiles();
    const now = this.clock.now();
    await this.database.write(async tx => {
      const known = await tx.findBy(GalleryItemRow, { id: In(designs.map(({ id }) => id)) });
      for (const [index, { id, file }] of designs.entries()) {
        if (known.some(item => item.id === id)) continue;
        const listing = { id, edition: `publisher:${id}`, authorId: null, publishedAt: now - index };
        const document = await readFile(file, 'utf8');
        await storeItem(tx, listing, outlineOf(document), document);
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
  async publish(tx: Tx, candidate: Candidate, { document, pictures }: QuiltToDraw): Promise<void> {
    const { ownerId: authorId, designId, edition } = candidate;
    const earlier =
      (await this.findFor(tx, candidate)) ??
      (await tx.findOne(GalleryItemRow, { where: { authorId, designId }, order: { publishedAt: 'DESC' } }));
    const card = earlier
      ? { ...earlier, revision: earlier.revision + 1 }
      : { id: randomUUID(), publishedAt: this.clock.now() };
    await storeItem(tx, { ...card, status: 'published', authorId, edition }, candidate, document);
    await keepGalleryPictures(tx, card.id, pictures);
  }

  /** Patterns that were made from the quilt have their own copy of its design, and are not affected. */
  async remove(tx: Tx, { id }: GalleryItemRow, status: RemovedStatus): Promise<void> {
    await tx.update(GalleryItemRow, { id }, { status, reportedAt: null });
    await tx.delete(GallerySnapshotRow, { galleryId: id });
    await tx.delete(QuiltReportRow, { galleryId: id });
  }
}
