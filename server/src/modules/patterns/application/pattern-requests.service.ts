import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { measureQuilt, missingArtwork, type Design } from '@pressleaf/core';
import type { PatternQuote, PatternQuoteQuery, PatternRequest, User } from '@pressleaf/core/api';
import { In, Not } from 'typeorm';
import { Database, type Tx } from '../../../shared/database/database';
import { ApiError, found } from '../../../shared/errors';
import { Clock } from '../../../shared/time';
import { Artwork } from '../../catalog/application/artwork';
import { DesignsService, versionConflict } from '../../designs/application/designs.service';
import { GalleryService } from '../../gallery/application/gallery.service';
import { UsersService } from '../../users/application/users.service';
import { PatternRow } from '../domain/pattern.entity';
import { designEdition, priceEdition } from '../domain/pricing';
import { PatternQueue } from './pattern-queue';

type Source = Pick<PatternRow, 'edition' | 'designVersion' | 'galleryId'> & { design: Design };

const UNSAVED_EDITION = 'unsaved';

async function priceFor(tx: Tx, user: User, edition: string): Promise<PatternQuote> {
  const patterns = await tx.findBy(PatternRow, [
    { ownerId: user.id, edition },
    { ownerId: user.id, holdsGem: true },
  ]);
  return priceEdition(user, edition, patterns);
}

@Injectable()
export class PatternRequestsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
    private readonly designs: DesignsService,
    private readonly gallery: GalleryService,
    private readonly artwork: Artwork,
    private readonly queue: PatternQueue,
  ) {}

  quote(userId: string, { designId, designVersion, galleryId }: PatternQuoteQuery): Promise<PatternQuote> {
    return this.database.read(async tx => {
      const ofDesign =
        designId && designVersion ? await this.editionOf(tx, userId, designId, designVersion) : UNSAVED_EDITION;
      const edition = galleryId ? await this.gallery.editionOf(tx, galleryId) : ofDesign;
      return priceFor(tx, await this.users.get(tx, userId), edition);
    });
  }

  /** Returns the id of the pattern, which is an existing one when the same was asked for before. */
  async request(ownerId: string, request: PatternRequest): Promise<string> {
    const patternId = await this.database.write(async tx => {
      const user = await this.users.get(tx, ownerId);
      const source = await this.sourceOf(tx, ownerId, request);
      const paper = request.paper ?? user.paper;
      const earlier = await tx.findBy(PatternRow, { ownerId, edition: source.edition, status: Not('failed') });
      const id = earlier.find(row => row.paper === paper)?.id ?? (await this.enqueue(tx, user, source, paper));
      const submits = 'submitToStore' in request && request.submitToStore;
      if (submits && earlier.every(row => row.storeReview === 'none')) {
        await tx.update(PatternRow, { id }, { storeReview: 'pending' });
      }
      return id;
    });
    this.queue.wake();
    return patternId;
  }

  private async sourceOf(tx: Tx, ownerId: string, request: PatternRequest): Promise<Source> {
    if ('galleryId' in request) {
      const { galleryId } = request;
      const edition = await this.gallery.editionOf(tx, galleryId);
      return { edition, galleryId, designVersion: 0, design: await this.gallery.snapshotOf(tx, galleryId) };
    }
    const { design, version } = found(await this.designs.find(tx, ownerId, request.designId), 'design');
    if (version !== request.designVersion) throw versionConflict();
    const edition = await this.editionOf(tx, ownerId, design.id, version);
    return { edition, galleryId: null, designVersion: version, design };
  }

  /** A version that only undid edits is the edition that it went back to, so the same quilt is not paid for twice. */
  private async editionOf(tx: Tx, ownerId: string, designId: string, version: number): Promise<string> {
    const designVersion = In(await this.designs.versionsLike(tx, designId, version));
    const earlier = await tx.findOneBy(PatternRow, { ownerId, designId, designVersion, status: Not('failed') });
    return earlier?.edition ?? designEdition(ownerId, designId, version);
  }

  private async enqueue(tx: Tx, user: User, source: Source, paper: User['paper']): Promise<string> {
    const { cost, canGenerate } = await priceFor(tx, user, source.edition);
    if (!canGenerate) throw new ApiError('no_gems', 'You need a gem or a pass for this pattern.');

    const { design } = source;
    const { motifIds, fabricIds } = missingArtwork(design, await this.artwork.catalogFor(tx, design));
    const missing = [...motifIds, ...fabricIds].slice(0, 5).join(', ');
    if (missing) throw new ApiError('unknown_artwork', `This design uses artwork that we don't have: ${missing}.`);

    const id = randomUUID();
    await tx.insert(PatternRow, {
      ...source,
      ...measureQuilt(design),
      id,
      ownerId: user.id,
      designId: design.id,
      sourceGalleryId: design.sourceGalleryId,
      name: design.name,
      paper,
      status: 'queued',
      holdsGem: cost === 'gem',
      attempts: 0,
      storeReview: 'none',
      createdAt: this.clock.now(),
    });
    return id;
  }
}
