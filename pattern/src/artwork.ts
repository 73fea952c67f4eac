import { lacksArtwork, missingArtwork, type Catalog, type Design, type MissingArtwork } from '@pressleaf/core';

/** The message names what is missing and is fit to show. */
export class MissingArtworkError extends Error {
  constructor({ motifIds, fabricIds }: MissingArtwork) {
    const names = [...motifIds.map(id => `motif "${id}" (or a piece of it)`), ...fabricIds.map(id => `fabric "${id}"`)];
    super(`The design uses artwork that is not in the library: ${names.join(', ')}`);
  }
}

/** A pattern with a piece left out would look whole, so it is refused instead. */
export function requireArtwork(design: Design, catalog: Catalog): void {
  if (lacksArtwork(design, catalog)) throw new MissingArtworkError(missingArtwork(design, catalog));
}
