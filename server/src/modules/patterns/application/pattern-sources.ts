import { Injectable } from '@nestjs/common';
import type { PatternQuilt, PatternVariant } from '@pressleaf/core/api';
import { Database, type Tx } from '../../../shared/database/database';
import { ApiError, found } from '../../../shared/errors';
import { Artwork } from '../../catalog/application/artwork';
import { DesignsService, versionConflict } from '../../designs/application/synced-documents';
import { GalleryService } from '../../gallery/application/gallery.service';
import type { DesignOutline } from '../domain/design-outline';
import { PatternRenderer } from '../domain/pattern-renderer';
import { documentOf } from '../domain/pattern-snapshot';
import { PatternRow } from '../domain/pattern.entity';

interface StoredQuilt extends Pick<PatternRow, 'designVersion' | 'galleryId'> {
  readonly document: string;
  /** Null for one of the user's designs, which gets its edition with its first pattern. */
  readonly edition: string | null;
  /** The earlier pattern's, if the quilt is its copy. */
  readonly variant?: PatternVariant;
}

export type PatternSource = StoredQuilt & DesignOutline;

/** Finds the quilt that a quote or a request is about: a saved design, a gallery quilt, or an earlier pattern's copy. */
@Injectable()
export class PatternSources {
  constructor(
    private readonly database: Database,
    private readonly designs: DesignsService,
    private readonly gallery: GalleryService,
    private readonly artwork: Artwork,
    private readonly renderer: PatternRenderer,
  ) {}

  async get(ownerId: string, quilt: PatternQuilt): Promise<PatternSource> {
    const stored = await this.database.read(tx => this.read(tx, ownerId, quilt));
    return { ...stored, ...(await this.renderer.outline(ownerId, stored.document)) };
  }

  async requireArtwork(tx: Tx, { artwork }: PatternSource): Promise<void> {
    const missing = (await this.artwork.unknownAmong(tx, artwork)).slice(0, 5).join(', ');
    if (missing) throw new ApiError('unknown_artwork', `This design uses artwork that we don't have: ${missing}.`);
  }

  private async read(tx: Tx, ownerId: string, quilt: PatternQuilt): Promise<StoredQuilt> {
    if ('galleryId' in quilt) {
      const { galleryId } = quilt;
      const { edition } = await this.gallery.publicRow(tx, galleryId);
      return { edition, galleryId, designVersion: 0, document: await this.gallery.documentOf(tx, galleryId) };
    }
    if ('patternId' in quilt) {
      const pattern = found(await tx.findOneBy(PatternRow, { id: quilt.patternId, ownerId }), 'pattern');
      const { edition, galleryId, designVersion } = pattern;
      return { edition, galleryId, designVersion, variant: pattern, document: await documentOf(tx, pattern) };
    }
    const { document, version } = found(await this.designs.documentOf(tx, ownerId, quilt.designId), 'design');
    if (version !== quilt.designVersion) throw versionConflict();
    return { edition: null, galleryId: null, designVersion: version, document };
  }
}
