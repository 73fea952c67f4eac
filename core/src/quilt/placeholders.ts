import { LIMITS } from '../limits';
import type { Design } from '../schema/design';
import type { Motif } from '../schema/motif';
import { missingArtwork, type Catalog } from './catalog';
import { placedPieces, type PlacedPiece } from './placedPieces';
import { plainMotif } from './plainMotif';

const CROSSED_FRAME =
  'M-3 -3L3 -3L3 3L-3 3Z' +
  'M-2.5 -2.7L0 -0.2L2.5 -2.7ZM2.7 -2.5L0.2 0L2.7 2.5ZM2.5 2.7L0 0.2L-2.5 2.7ZM-2.7 2.5L-0.2 0L-2.7 -2.5Z';

const CATEGORY = 'Placeholders';

export const isPlaceholder = ({ motif }: PlacedPiece): boolean => motif.category === CATEGORY;

function placeholderFor(design: Design, id: string): Motif {
  const pieceIds = new Set(design.placements.filter(({ motifId }) => motifId === id).map(({ pieceId }) => pieceId));
  const defaultFabricId = design.backgroundFabricId;
  return plainMotif({
    id,
    title: 'Artwork not downloaded yet',
    category: CATEGORY,
    widthIn: 6,
    heightIn: 6,
    minScale: LIMITS.scale.min,
    addedAt: new Date(0).toISOString(),
    pieces: [...pieceIds].map(pieceId => ({ pieceId, name: pieceId, pathData: CROSSED_FRAME, defaultFabricId })),
  });
}

export interface Scene {
  readonly catalog: Catalog;
  /** Back to front. */
  readonly pieces: readonly PlacedPiece[];
}

/** A design as the screen shows it: a motif that the catalog lacks is a crossed frame, which edits like any other. */
export function sceneOf(design: Design, catalog: Catalog): Scene {
  const pieces = placedPieces(design, catalog);
  if (pieces.length === design.placements.length) return { catalog, pieces };
  const placeholders = new Map(missingArtwork(design, catalog).motifIds.map(id => [id, placeholderFor(design, id)]));
  const filled: Catalog = { ...catalog, motif: id => catalog.motif(id) ?? placeholders.get(id) };
  return { catalog: filled, pieces: placedPieces(design, filled) };
}
