import { clothText, measureQuilt, missingArtwork, pictureIdsIn, readDesign } from '@pressleaf/core';
import type { Catalog, Design, MissingArtwork } from '@pressleaf/core';
import { hasOwnArtwork, type QuiltFacts } from '@pressleaf/core/api';
import { digest } from '../../../shared/text';

/** The little that pricing and queueing a pattern need to know of its design. */
export interface DesignOutline extends QuiltFacts {
  readonly designId: string;
  readonly name: string;
  readonly sourceGalleryId: string | null;
  readonly clothHash: string;
  /** What the design needs from the catalog. */
  readonly artwork: MissingArtwork;
  readonly pictureIds: string[];
  readonly hasOwnArtwork: boolean;
}

const EMPTY_CATALOG: Catalog = { motif: () => undefined, fabric: () => undefined };

/** The same for two designs that differ only in what changes no cloth, such as names, locks and groups. */
export const clothHashOf = (design: Design): string => digest(clothText(design));

export function outlineOf(document: string): DesignOutline {
  const design = readDesign(JSON.parse(document));
  return {
    ...measureQuilt(design),
    designId: design.id,
    name: design.name,
    sourceGalleryId: design.sourceGalleryId,
    clothHash: clothHashOf(design),
    artwork: missingArtwork(design, EMPTY_CATALOG),
    pictureIds: pictureIdsIn(design),
    hasOwnArtwork: hasOwnArtwork(design),
  };
}
