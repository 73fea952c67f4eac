import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { PATTERNS_IN_THE_MAKING, patternQuiltSchema, variantOf } from '@pressleaf/core/api';
import type { PatternQuote, PatternQuoteQuery, PatternRequest, User } from '@pressleaf/core/api';
import { In, IsNull } from 'typeorm';
import { Database, type Tx } from '../../../shared/database/database';
import { ApiError } from '../../../shared/errors';
import { Clock } from '../../../shared/time';
import { keepPatternPictures } from '../../fabric-pictures/domain/snapshot-pictures';
import { UsersService } from '../../users/application/users.service';
import { PatternSnapshotRow } from '../domain/pattern-snapshot';
import { PatternRow } from '../domain/pattern.entity';
import { priceCloth, requirePayable } from '../domain/pricing';
import { PatternQueue } from './pattern-queue';
import { PatternSources, type PatternSource } from './pattern-sources';
import { SubmissionsService } from './submissions.service';

const UNSAVED_CLOTH = 'unsaved';

// A failed pattern costs nothing and counts toward no storage limit, yet it keeps a copy of its design.
const MOST_FAILED_PATTERNS = 20;

/** A design that the server lacks, or has in another version, is priced as a new quilt. */
function asUnsaved(error: unknown): null {
  if (error instanceof ApiError && ['not_found', 'version_conflict'].includes(error.code)) return null;
  throw error;
}

/** A design keeps its edition for as long as its pattern would print the same. */
async function editionOf(tx: Tx, ownerId: string, source: PatternSource): Promise<string> {
  const { edition, designId, clothHash, name } = source;
  if (edition) return edition;
  const earlier = await tx.findOneBy(PatternRow, { ownerId, designId, clothHash, name, galleryId: IsNull() });
  return earlier?.edition ?? randomUUID();
}

async function requireFewFailures(tx: Tx, ownerId: string): Promise<void> {
  if ((await tx.countBy(PatternRow, { ownerId, status: 'failed' })) < MOST_FAILED_PATTERNS) return;
  const message = `You have ${MOST_FAILED_PATTERNS} patterns that could not be made. Remove some from My Patterns first.`;
  throw new ApiError('forbidden', message);
}

/** The app asks when its switch is turned on, but another device may have changed the design since. */
function requireRightToShare({ hasOwnArtwork }: PatternSource, isConfirmed = false): void {
  if (!hasOwnArtwork || isConfirmed) return;
  throw new ApiError(
    'invalid_input',
    'This design has your own shapes or fabrics. ' +
      'Turn Submit to store off and on again, and confirm that you have the right to share them.',
    'hasRightToShare',
  );
}

@Injectable()
export class PatternRequestsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
    private readonly sources: PatternSources,
    private readonly queue: PatternQueue,
    private readonly submissions: SubmissionsService,
  ) {}

  async quote(userId: string, query: PatternQuoteQuery): Promise<PatternQuote> {
    const quilt = patternQuiltSchema.safeParse(query).data;
    const finding = quilt && this.sources.get(userId, quilt);
    const source = await (query.designId ? finding?.catch(asUnsaved) : finding);
    const clothHash = source?.clothHash ?? UNSAVED_CLOTH;
    return this.database.read(async tx => this.price(tx, await this.users.get(tx, userId), clothHash));
  }

  /** Returns the pattern's id. It is an existing pattern's when the same was asked for before. */
  async request(ownerId: string, request: PatternRequest): Promise<string> {
    const source = await this.sources.get(ownerId, request);
    const submits = 'submitToStore' in request && request.submitToStore;
    if (submits) requireRightToShare(source, request.hasRightToShare);
    await this.queue.recordFailures();
    const { id, isQueued } = await this.database.write(async tx => {
      const edition = await editionOf(tx, ownerId, source);
      const pattern = await this.findOrQueue(tx, await this.users.get(tx, ownerId), { ...source, edition }, request);
      if (submits) await this.submissions.submit(tx, pattern.id);
      return pattern;
    });
    if (isQueued) this.queue.add({ id, ownerId });
    return id;
  }

  private async price(tx: Tx, user: User, clothHash: string): Promise<PatternQuote> {
    const rows = await tx.findBy(PatternRow, [
      { ownerId: user.id, clothHash },
      { ownerId: user.id, holdsGem: true },
    ]);
    const patterns = rows.map(row => this.queue.current(row));
    return priceCloth(user, clothHash, patterns);
  }

  private async findOrQueue(
    tx: Tx,
    user: User,
    source: PatternSource & { edition: string },
    request: PatternRequest,
  ): Promise<{ id: string; isQueued: boolean }> {
    const variant = variantOf({ paper: user.paper, wholeShapes: false, ...source.variant, ...request });
    const wanted = { ownerId: user.id, edition: source.edition, ...variant, isOutdated: false };
    const earlier = await tx.findOneBy(PatternRow, wanted);
    if (earlier && earlier.status !== 'failed') return { id: earlier.id, isQueued: false };

    const quote = await this.price(tx, user, source.clothHash);
    requirePayable(quote, request.expectedCost);
    await this.requireMakeable(tx, user.id, source);
    if (!earlier && quote.cost !== 'owned') await requireFewFailures(tx, user.id);

    // A failed pattern is made again under its own id. A retry by that id also keeps the wish to submit it.
    const id = earlier?.id ?? randomUUID();
    await tx.delete(PatternRow, { id });
    await tx.insert(PatternRow, {
      ...source,
      ...wanted,
      id,
      status: 'queued',
      holdsGem: quote.cost === 'gem',
      attempts: 0,
      storeReview: earlier && 'patternId' in request ? earlier.storeReview : 'none',
      createdAt: this.clock.now(),
    });
    await tx.insert(PatternSnapshotRow, { patternId: id, materials: null, document: source.document });
    await keepPatternPictures(tx, { id, ownerId: user.id, createdAt: this.clock.now() }, source.pictureIds);
    return { id, isQueued: true };
  }

  private async requireMakeable(tx: Tx, ownerId: string, source: PatternSource): Promise<void> {
    await this.sources.requireArtwork(tx, source);
    if ((await tx.countBy(PatternRow, { ownerId, status: In(['queued', 'generating']) })) >= PATTERNS_IN_THE_MAKING) {
      const message = `You already have ${PATTERNS_IN_THE_MAKING} patterns being made. Try again when one is ready.`;
      throw new ApiError('too_many_requests', message);
    }
  }
}
