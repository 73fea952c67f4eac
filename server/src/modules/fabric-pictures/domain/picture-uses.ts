// An account's picture is erased when the last design, shelf item or pattern that uses it has gone.
import type { Tx } from '../../../shared/database/database';
import { PictureUseRow } from './picture.entities';

const FORGET_USES = 'DELETE FROM picture_uses WHERE ownerId = ? AND usedBy = ? RETURNING pictureId';
const FORGET_PATTERN_USES = 'DELETE FROM pattern_pictures WHERE patternId = ? RETURNING pictureId';
const ERASE_UNUSED = `
  DELETE FROM fabric_pictures WHERE ownerId = ?
    AND pictureId NOT IN (SELECT pictureId FROM picture_uses WHERE ownerId = ?)
    AND pictureId NOT IN (SELECT pictureId FROM pattern_pictures WHERE ownerId = ?)`;

const eraseUnused = (tx: Tx, ownerId: string, condition: string, value: unknown): Promise<unknown> =>
  tx.query(`${ERASE_UNUSED} AND ${condition}`, [ownerId, ownerId, ownerId, value]);

/** Records which pictures a design or a shelf item now names. */
export async function setPictureUses(tx: Tx, ownerId: string, usedBy: string, pictureIds: string[]): Promise<void> {
  const before = await tx.query<{ pictureId: string }[]>(FORGET_USES, [ownerId, usedBy]);
  const uses = pictureIds.map(pictureId => ({ ownerId, usedBy, pictureId }));
  if (uses.length > 0) await tx.insert(PictureUseRow, uses);
  for (const { pictureId } of before) {
    if (!pictureIds.includes(pictureId)) await eraseUnused(tx, ownerId, 'pictureId = ?', pictureId);
  }
}

/** For a pattern that is about to be removed. */
export async function releasePatternPictures(tx: Tx, ownerId: string, patternId: string): Promise<void> {
  const released = await tx.query<{ pictureId: string }[]>(FORGET_PATTERN_USES, [patternId]);
  for (const { pictureId } of released) await eraseUnused(tx, ownerId, 'pictureId = ?', pictureId);
}

/** Erases the pictures from before a time whose design never followed them. */
export async function eraseAbandonedPictures(tx: Tx, ownerId: string, before: number): Promise<void> {
  await eraseUnused(tx, ownerId, 'createdAt < ?', before);
}
