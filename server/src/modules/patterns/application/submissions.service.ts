import { Injectable } from '@nestjs/common';
import type { OwnSubmission, Page, PageQuery, Review, Submission } from '@pressleaf/core/api';
import { LessThan, Not } from 'typeorm';
import { Database, type Tx } from '../../../shared/database/database';
import { findPage } from '../../../shared/database/paging';
import { factsOf } from '../../../shared/database/columns';
import { alreadyReviewed, ApiError, found } from '../../../shared/errors';
import { isoTime } from '../../../shared/time';
import { GalleryPublisher } from '../../gallery/application/gallery-publisher';
import { GalleryService } from '../../gallery/application/gallery.service';
import type { GalleryItemRow } from '../../gallery/domain/gallery.entities';
import { UsersService } from '../../users/application/users.service';
import { quiltToDraw } from '../domain/pattern-snapshot';
import { PatternRow } from '../domain/pattern.entity';
import { PatternFiles } from './pattern-files';
import { PatternQueue } from './pattern-queue';

/** Moderators see a pattern only once it is ready and its owner has submitted it. */
const getSubmitted = async (tx: Tx, id: string): Promise<PatternRow> =>
  found(await tx.findOneBy(PatternRow, { id, status: 'ready', storeReview: Not('none' as const) }), 'submission');

const unchangedCopy = (advice: string): ApiError =>
  new ApiError('unchanged_copy', `This design is an unchanged copy of a Gallery quilt. ${advice}`);

@Injectable()
export class SubmissionsService {
  constructor(
    private readonly database: Database,
    private readonly users: UsersService,
    private readonly gallery: GalleryService,
    private readonly publisher: GalleryPublisher,
    private readonly files: PatternFiles,
    private readonly queue: PatternQueue,
  ) {}

  /** Puts a pattern up for review. A refusal undoes the whole request, so no gem is spent on it. */
  async submit(tx: Tx, id: string): Promise<void> {
    const row = await tx.findOneByOrFail(PatternRow, { id });
    const { ownerId, edition } = row;
    // An edition is submitted once. A failed pattern's submission never reached a moderator, so it does not count.
    await tx.update(PatternRow, { ownerId, edition, status: 'failed' }, { storeReview: 'none' });
    if (await tx.existsBy(PatternRow, { ownerId, edition, storeReview: Not('none' as const) })) return;
    await this.users.getUnsuspended(tx, ownerId);
    if (await this.publisher.isUnchangedCopy(tx, row)) {
      throw unchangedCopy('Change it to make it your own, or turn off Submit to store.');
    }
    await tx.update(PatternRow, { id }, { storeReview: 'pending' });
  }

  listOwn(ownerId: string, query: PageQuery): Promise<Page<OwnSubmission>> {
    return this.database.read(async tx => {
      const submitted = { ownerId, status: Not('failed' as const), storeReview: Not('none' as const) };
      const page = await findPage<PatternRow>(tx, PatternRow, submitted, query);
      const items: OwnSubmission[] = [];
      for (const row of page.items.filter(each => !this.queue.hasFailed(each))) {
        const thumbnailUrl = row.status === 'ready' ? `/patterns/${row.id}/thumbnail` : null;
        const outcome = await this.outcomeOf(tx, row);
        items.push({ id: row.id, title: row.name, ...outcome, thumbnailUrl, createdAt: isoTime(row.createdAt) });
      }
      return { ...page, items };
    });
  }

  /** Takes a pattern out of review. Returns the quilt that it has become, if a moderator was quicker. */
  async cancel(tx: Tx, ownerId: string, id: string): Promise<GalleryItemRow | null> {
    const row = found(await tx.findOneBy(PatternRow, { id, ownerId }), 'submission');
    await tx.update(PatternRow, { ownerId, edition: row.edition, storeReview: 'pending' }, { storeReview: 'none' });
    return this.publisher.findFor(tx, row);
  }

  /** Marks the author's pattern once its quilt has left the gallery. With `none` it can be submitted again. */
  async revokeApproval(tx: Tx, { authorId, edition }: GalleryItemRow, storeReview: 'none' | 'rejected'): Promise<void> {
    if (authorId) await tx.update(PatternRow, { ownerId: authorId, edition, storeReview: 'approved' }, { storeReview });
  }

  awaitingReview(query: PageQuery): Promise<Page<Submission>> {
    return this.database.read(async tx => {
      const pending = { status: 'ready', storeReview: 'pending' } as const;
      const page = await findPage<PatternRow>(tx, PatternRow, pending, query, 'oldest');
      const items: Submission[] = [];
      for (const row of page.items) {
        items.push({
          id: row.id,
          patternId: row.id,
          title: row.name,
          authorId: row.ownerId,
          authorHandle: (await this.users.get(tx, row.ownerId)).handle,
          ...factsOf(row),
          pictureUrl: `/moderation/submissions/${row.id}/picture`,
          source: row.sourceGalleryId ? await this.gallery.find(tx, null, row.sourceGalleryId) : null,
          createdAt: isoTime(row.createdAt),
        });
      }
      return { ...page, items };
    });
  }

  async pictureFile(id: string): Promise<string> {
    return this.files.picture(await this.database.read(tx => getSubmitted(tx, id)), 'picture');
  }

  review(id: string, { decision }: Review): Promise<void> {
    const storeReview = decision === 'approve' ? 'approved' : 'rejected';
    return this.database.write(async tx => {
      const row = await getSubmitted(tx, id);
      if (row.storeReview === storeReview) return;
      if (row.storeReview !== 'pending') throw alreadyReviewed('design', row.storeReview);
      if (decision === 'approve') await this.publish(tx, row);
      await tx.update(PatternRow, { id }, { storeReview });
    });
  }

  private async publish(tx: Tx, row: PatternRow): Promise<void> {
    const { ownerId, designId, createdAt } = row;
    if ((await this.users.getOther(tx, ownerId)).isSuspended) {
      throw new ApiError('suspended', 'This quilter is suspended. Reject the design, or lift the suspension first.');
    }
    // Checked again, since the original may have been approved while this one waited.
    if (await this.publisher.isUnchangedCopy(tx, row)) throw unchangedCopy('It cannot be approved.');
    await this.publisher.publish(tx, row, await quiltToDraw(tx, row));
    // This version replaces the one in the gallery, and any older one that still waits for review.
    const replaced = { storeReview: 'none' } as const;
    await tx.update(PatternRow, { ownerId, designId, storeReview: 'approved' }, replaced);
    await tx.update(
      PatternRow,
      { ownerId, designId, storeReview: 'pending', createdAt: LessThan(createdAt) },
      replaced,
    );
  }

  private async outcomeOf(tx: Tx, row: PatternRow): Promise<Pick<OwnSubmission, 'state' | 'galleryId'>> {
    if (row.storeReview === 'pending') return { state: 'pending', galleryId: null };
    const item = await this.publisher.findFor(tx, row);
    if (row.storeReview === 'rejected') {
      return { state: item?.status === 'takenDown' ? 'takenDown' : 'rejected', galleryId: null };
    }
    const shown = item && (await this.gallery.find(tx, null, item.id));
    return shown ? { state: 'approved', galleryId: shown.id } : { state: 'hidden', galleryId: null };
  }
}
