import { z } from 'zod';
import { LIMITS, normalizeDegrees } from '../limits';
import { exceededLimit, TOO_MANY_BORDERS, TOO_MANY_PIECES } from '../quilt/designLimits';
import { borderSchema } from './border';
import { ownFabricSchema } from './fabric';
import { groupSchema } from './group';
import { OWN_PREFIX, slugSchema, uuidSchema } from './ids';
import { motifSchema } from './motif';
import { blockSideSchema, positionSchema } from './sizes';

export const DESIGN_FORMAT = 2;

const NAME_NEEDED = 'Give the design a name';

const nameTextSchema = z
  .string()
  .trim()
  .normalize()
  // Counted in code points, so that an emoji is one character.
  .refine(
    name => [...name].length <= LIMITS.nameLength.max,
    `Use at most ${LIMITS.nameLength.max} characters in the name`,
  );

const storedNameSchema = nameTextSchema.min(LIMITS.nameLength.min, NAME_NEEDED);

/** Spaces, joiners, direction marks and fillers, which arrive by pasting. */
const UNSEEN = /[\s\u00ad\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164]/g;

/** A name as it is typed. One that would show as nothing is refused, though a design that has one still opens. */
export const designNameSchema = storedNameSchema.refine(name => !name || name.replace(UNSEEN, ''), NAME_NEEDED);

/** An object's name as it is typed. One that would show as nothing becomes empty, which takes the name away. */
export const objectNameSchema = nameTextSchema.overwrite(name => (name.replace(UNSEEN, '') ? name : ''));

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
  /** Height against width: the outline is scaled by `scale` across, and by `scale × stretch` down. */
  stretch: z.number().min(LIMITS.stretch.min).max(LIMITS.stretch.max).default(1),
});
export type Placement = z.infer<typeof placementSchema>;

const hasUniqueIds = (items: readonly { id: string }[]): boolean =>
  new Set(items.map(item => item.id)).size === items.length;

export const ownMotifSchema = motifSchema.extend({ id: slugSchema.startsWith(OWN_PREFIX) });

/** The rules of `readDesign`, for a message or a stored row that has a design inside it. */
export const designSchema = z
  .object({
    format: z
      .literal([1, DESIGN_FORMAT], 'This design was made with a newer version of Pressleaf')
      .overwrite(() => DESIGN_FORMAT),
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
    /** A `groupId` that is not listed here names a plain group that is in no other. */
    groups: z.array(groupSchema).max(LIMITS.pieces).refine(hasUniqueIds, 'Two groups share an id').default([]),
    /** Null follows the outermost border, or else the background. */
    bindingFabricId: slugSchema.nullable().default(null),
    ownFabrics: z.array(ownFabricSchema).refine(hasUniqueIds, 'Two of your fabrics share an id').default([]),
    /** What the quilter has named an object or a group. */
    names: z
      .array(z.object({ id: uuidSchema, name: storedNameSchema }))
      .max(LIMITS.pieces)
      .default([]),
    /** Colorways and Fewer fabrics leave what is pinned as it is. */
    pinnedFabricIds: z.array(slugSchema).max(LIMITS.pieces).default([]),
    pinnedObjectIds: z.array(uuidSchema).max(LIMITS.pieces).default([]),
  })
  .superRefine((design, context) => {
    const message = exceededLimit(design);
    if (message) context.addIssue({ code: 'custom', message });
  });
export type Design = z.infer<typeof designSchema>;

/**
 * The one way in for a design, whether from the device, the wire, a database row or a file. It takes format 1 or 2 and
 * gives 2. Format 2 only adds fields that may be left out, so their defaults are the whole upgrade.
 */
export const readDesign = (json: unknown): Design => designSchema.parse(json);

/**
 * The text that is hashed to tell whether two designs from `readDesign` are the same. A design that uses nothing of
 * format 2 gives its format 1 text, so the hashes that were stored of it still match.
 */
export function comparableText(design: Design): string {
  const { groups, bindingFabricId, ownFabrics, names, pinnedFabricIds, pinnedObjectIds, ...older } = design;
  const newer = Object.entries({ groups, bindingFabricId, ownFabrics, names, pinnedFabricIds, pinnedObjectIds });
  return JSON.stringify({
    ...older,
    format: 1,
    placements: older.placements.map(each => (each.stretch === 1 ? { ...each, stretch: undefined } : each)),
    ...Object.fromEntries(newer.filter(([, value]) => value?.length)),
  });
}
