import { z } from 'zod';
import { LIMITS, normalizeDegrees } from '../limits';
import { slugSchema, uuidSchema } from './ids';

const anyGroup = z.object({
  id: uuidSchema,
  /** The group that this one is a member of. */
  parentId: uuidSchema.nullable().default(null),
  /** How far the group has been turned as a whole. Its members may each stand at another angle. */
  angleDeg: z.number().overwrite(normalizeDegrees).default(0),
});

/** A word and a wreath keep what they were made from, so that they can be edited again. */
export const groupSchema = z.discriminatedUnion('kind', [
  anyGroup.extend({ kind: z.literal('group') }),
  anyGroup.extend({
    kind: z.literal('word'),
    text: z.string().max(LIMITS.letteringLength),
    alphabetId: slugSchema,
    /** How much of a circle the line bends through. Above 0 it arches, and below 0 it hangs. */
    arcDeg: z.number().min(-360).max(360).default(0),
    /** The size of its motifs against the alphabet's own. Only the joined words of a script differ from 1. */
    motifScale: z.number().positive().max(1).default(1),
  }),
  // Each member of a wreath is one repeat. Their number and radius are measured, so that no edit can leave them stale.
  anyGroup.extend({
    kind: z.literal('wreath'),
    /** Resizes each repeat. */
    factor: z.number().positive(),
    /** Turns each repeat about its own center. */
    turnDeg: z.number(),
  }),
]);
export type Group = z.infer<typeof groupSchema>;

/** False when groups nest too deeply, or when one contains itself. */
export function nestWithinLimit(groups: readonly Group[]): boolean {
  const parents = new Map(groups.map(({ id, parentId }) => [id, parentId]));
  return groups.every(group => {
    let { parentId } = group;
    for (let depth = 1; parentId && depth < LIMITS.groupDepth; depth++) parentId = parents.get(parentId) ?? null;
    return parentId === null;
  });
}
