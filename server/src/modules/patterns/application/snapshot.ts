import { readDesign, type Design } from '@pressleaf/core';
import type { Tx } from '../../../shared/database/database';
import { found } from '../../../shared/errors';
import { PatternSnapshotRow, type PatternRow } from '../domain/pattern.entity';

export type PatternRef = Pick<PatternRow, 'id' | 'ownerId'>;

/** The JSON of the pattern's own copy of its design, unparsed, to hand to a worker. */
export async function documentOf(tx: Tx, { id: patternId }: PatternRef): Promise<string> {
  const row = await tx.findOne(PatternSnapshotRow, {
    select: { patternId: true, document: true },
    where: { patternId },
  });
  return found(row?.document, 'pattern');
}

export const snapshotOf = async (tx: Tx, pattern: PatternRef): Promise<Design> =>
  readDesign(JSON.parse(await documentOf(tx, pattern)));
