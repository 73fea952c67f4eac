import type { Design } from '@pressleaf/core';
import type { Tx } from '../../../shared/database/database';
import { found } from '../../../shared/errors';
import { PatternRow } from '../domain/pattern.entity';

export type PatternRef = Pick<PatternRow, 'id' | 'ownerId'>;

/** The pattern's own copy of its design, which ordinary queries leave unread. */
export async function snapshotOf(tx: Tx, { id, ownerId }: PatternRef): Promise<Design> {
  const row = await tx.findOne(PatternRow, { select: { id: true, design: true }, where: { id, ownerId } });
  return found(row?.design, 'pattern');
}
