import { motifSchema, type Alphabet, type Catalog, type Fabric, type Motif } from '@pressleaf/core';
import { packSummarySchema } from '@pressleaf/core/api';
import { z } from 'zod';
import type { OwnArtwork } from '../shelves/OwnArtworkStore';

/** A bundled asset or a stored file. Both react-native-svg's `href` and expo-image's `source` take it. */
export type Picture = number | { readonly uri: string };

export const addedMotifSchema = motifSchema.omit({ pieces: true }).extend({
  pieceCount: z.int(),
  fabricCount: z.int(),
  pack: packSummarySchema.nullable(),
  /** The name of its stored thumbnail, or null if the bundled one is right. Release 1.0.0 stored no name. */
  thumbnail: z.string().nullish(),
});
/** What the device keeps in memory of a motif that the server listed. */
export type AddedMotif = z.infer<typeof addedMotifSchema>;

export type ListedMotif = AddedMotif & { readonly isNew: boolean };

/** The artwork that ships in the app. Each loader runs only when its item is first used. */
export interface Bundle {
  readonly motifSummaries: readonly Omit<AddedMotif, 'pack'>[];
  readonly fabrics: readonly Fabric[];
  readonly alphabets: readonly Alphabet[];
  readonly motifGeometry: ReadonlyMap<string, () => Motif>;
  readonly motifThumbnails: ReadonlyMap<string, () => Picture>;
  readonly fabricTiles: ReadonlyMap<string, () => Picture>;
}

export interface AppCatalog extends Omit<Catalog, 'ownFabrics'>, OwnArtwork {
  /** What the picker offers: no letters, and nothing retired. */
  readonly motifs: readonly ListedMotif[];
  readonly fabrics: readonly Fabric[];
  readonly alphabets: readonly Alphabet[];
  fabricTile(id: string): Picture | undefined;
  motifThumbnail(id: string): Picture | undefined;
}
