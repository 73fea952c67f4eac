import { z } from 'zod';
import { LIMITS, normalizeDegrees, type Range } from '../limits';
import { exceededLimit, TOO_MANY_BORDERS, TOO_MANY_PIECES } from '../quilt/designLimits';
import { formatInches } from '../units/format';
import { slugSchema, uuidSchema } from './ids';
import { motifSchema, OWN_MOTIF_PREFIX } from './motif';

export const DESIGN_FORMAT = 1;

function inchesWithin({ min, max }: Range): z.ZodNumber {
  const message = `Enter a size from ${formatInches(min)} to ${formatInches(max)} in`;
  return z.number(message).min(min, message).max(max, message);
}

export const blockSideSchema = inchesWithin(LIMITS.blockSideIn);
export const borderWidthSchema = inchesWithin(LIMITS.borderWidthIn);
export const positionSchema = inchesWithin({ min: -LIMITS.positionIn, max: LIMITS.positionIn });

const NAME_NEEDED = 'Give the design a name';

const storedNameSchema = z
  .string()
  .trim()
  .normalize()
  .min(LIMITS.nameLength.min, NAME_NEEDED)
  // Counted in code points, so that an emoji is one character.
  .refine(
    name => [...name].length <= LIMITS.nameLength.max,
    `Use at most ${LIMITS.nameLength.max} characters in the name`,
  );

/** Spaces, joiners, direction marks and fillers, which arrive by pasting. */
const UNSEEN = /[\s\u00ad\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164]/g;

/** A name as it is typed. One that would show as nothing is refused, though a design that has one still opens. */
export const designNameSchema = storedNameSchema.refine(name => !name || name.replace(UNSEEN, ''), NAME_NEEDED);

const borderSchema = z.object({
  id: uuidSchema,
  order: z.int().nonnegative(),
  widthIn: borderWidthSchema,
  fabricId: slugSchema,
});
export type Border = z.infer<typeof borderSchema>;

export const placementSchema = z.object({
  id: uuidSchema,
  objectId: uuidSchema,
  motifId: slugSchema,
  pieceId: slugSchema,
  fabricId: slugSchema,
  x: positionSchema,
  y: positionSchema,
  scale: z.number().min(LIMITS.scale.min).max(LIMITS.scale.max),
  rotationDeg: z.number().overwrite(normalizeDegrees),
  flipH: z.boolean(),
  flipV: z.boolean(),
  z: z.int(),
  groupId: uuidSchema.nullable().default(null),
  underBorders: z.boolean().default(false),
  locked: z.boolean().default(false),
});
export type Placement = z.infer<typeof placementSchema>;

const hasUniqueIds = (items: readonly { id: string }[]): boolean =>
  new Set(items.map(item => item.id)).size === items.length;

const ownMotifSchema = motifSchema.extend({ id: slugSchema.startsWith(OWN_MOTIF_PREFIX) });

export const designSchema = z
  .object({
    format: z.literal(DESIGN_FORMAT, 'This design was made with a newer version of Pressleaf'),
    id: uuidSchema,
    name: storedNameSchema,
    blockWidthIn: blockSideSchema,
    blockHeightIn: blockSideSchema,
    backgroundFabricId: slugSchema,
    backingFabricId: slugSchema,
    sourceGalleryId: z.string().min(1).max(80).nullable().default(null),
    borders: z
      .array(borderSchema)
      .max(LIMITS.borders, { error: TOO_MANY_BORDERS, abort: true })
      .refine(hasUniqueIds, 'Two borders share an id'),
    placements: z
      .array(placementSchema)
      .max(LIMITS.pieces, { error: TOO_MANY_PIECES, abort: true })
      .refine(hasUniqueIds, 'Two placements share an id'),
    ownMotifs: z.array(ownMotifSchema).refine(hasUniqueIds, 'Two drawn shapes share an id').default([]),
  })
  .superRefine((design, context) => {
    const message = exceededLimit(design);
    if (message) context.addIssue({ code: 'custom', message });
  });
export type Design = z.infer<typeof designSchema>;
