import { Injectable } from '@nestjs/common';
import { LimitError } from '@pressleaf/core';
import { patternQuiltSchema, variantOf, type PatternSummary, type PatternSummaryQuery } from '@pressleaf/core/api';
import { Database } from '../../../shared/database/database';
import { ApiError, signedOut } from '../../../shared/errors';
import { PolledWork } from '../../../shared/polled-work';
import { digest } from '../../../shared/text';
import { Artwork } from '../../catalog/application/artwork';
import { priceFigures, type PatternFigures } from '../domain/pattern-figures';
import { PatternRenderer } from '../domain/pattern-renderer';
import { PatternSources } from './pattern-sources';

/** Each takes a few kilobytes. */
const SUMMARIES_KEPT = 5000;

/** Running out of time or memory here is no refusal, since the pattern itself may still be made. */
function asNotMade(error: unknown): never {
  throw error instanceof LimitError ? new ApiError('not_made', 'We could not work out the pages and fabric.') : error;
}

/** What a pattern would hold, and what its fabric would cost, before anyone pays for it. */
@Injectable()
export class PatternSummaries {
  private readonly figures = new PolledWork<PatternFigures>(SUMMARIES_KEPT);

  constructor(
    private readonly database: Database,
    private readonly sources: PatternSources,
    private readonly artwork: Artwork,
    private readonly renderer: PatternRenderer,
  ) {}

  /** Guests take their turns by network address. */
  async of(userId: string | null, address: string, query: PatternSummaryQuery): Promise<PatternSummary> {
    const quilt = patternQuiltSchema.safeParse(query).data;
    if (!quilt) throw new ApiError('invalid_input', 'Give designId and designVersion, galleryId or patternId');
    if (!userId && !('galleryId' in quilt)) throw signedOut();
    const askerId = userId ?? address;
    const source = await this.sources.get(askerId, quilt);
    const { document, artwork } = source;
    const sold = await this.database.read(async tx => {
      await this.sources.requireArtwork(tx, source);
      return this.artwork.fabrics(tx, artwork.fabricIds);
    });

    // A fabric's direction changes Buy, and its name can change where a page ends. Only its price changes neither.
    const unpriced = artwork.fabricIds.map(id => ({ ...sold.get(id), pricePerYardCents: 0 }));
    const key = digest(JSON.stringify([digest(document), variantOf(query), unpriced]));
    const figures = await this.figures
      .poll(key, () => this.renderer.figures(askerId, { ...variantOf(query), document }))
      .catch(asNotMade);
    return figures ? priceFigures(figures, sold) : { status: 'working' };
  }
}
