import { z } from 'zod';
import { LIMITS } from '../limits';
import { objectNameSchema } from './design';
import { ownFabricSchema } from './fabric';
import { uuidSchema } from './ids';
import { motifSchema } from './motif';
import { fabricPhotoWidthSchema } from './sizes';

export const MOTIF_TOO_INTRICATE = `A motif holds at most ${LIMITS.ownShapeBytes / 1e6} MB of shapes`;

/** It becomes a fabric's name or a motif's title, in whose length an emoji counts twice. */
export const shelfNameSchema = objectNameSchema.min(1, 'Give it a name').max(80, 'Use a shorter name');

const itemFields = { id: uuidSchema, name: shelfNameSchema, addedAt: z.iso.datetime() };

export const shelfFabricSchema = ownFabricSchema.extend({
  ...itemFields,
  kind: z.literal('fabric'),
  /** The width that the quilter gave for the photographed square. The tile that is made from it is a little less. */
  photoWidthIn: fabricPhotoWidthSchema,
});
export type ShelfFabric = z.infer<typeof shelfFabricSchema>;

export const motifGeometrySchema = motifSchema.pick({ widthIn: true, heightIn: true, minScale: true, pieces: true });

export const shelfMotifFields = motifGeometrySchema.extend({
  ...itemFields,
  kind: z.literal('motif'),
  tags: motifSchema.shape.tags,
  /** Copies of the photographed fabrics that its pieces are in. */
  ownFabrics: z.array(ownFabricSchema).max(LIMITS.ownFabrics),
});

const shelfMotifSchema = shelfMotifFields.refine(
  ({ pieces }) => JSON.stringify(pieces).length <= LIMITS.ownShapeBytes,
  MOTIF_TOO_INTRICATE,
);
export type ShelfMotif = z.infer<typeof shelfMotifSchema>;

/** One of My fabrics or My motifs. A design takes a copy of what it uses, so changing a shelf changes no design. */
export const shelfItemSchema = z.discriminatedUnion('kind', [shelfFabricSchema, shelfMotifSchema]);
export type ShelfItem = z.infer<typeof shelfItemSchema>;
