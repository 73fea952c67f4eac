import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { Tx } from '../../../shared/database/database';
import { found } from '../../../shared/errors';
import { picturesOfPattern } from '../../fabric-pictures/domain/snapshot-pictures';
import type { QuiltToDraw } from '../../pictures/application/picture-renderer';
import type { FabricAmount } from './pattern-renderer';
import type { PatternRow } from './pattern.entity';

export type PatternRef = Pick<PatternRow, 'id' | 'ownerId'>;

/** What a pattern was made from. It is kept apart, so that lists and changes of status touch only small rows. */
@Entity('pattern_snapshots')
export class PatternSnapshotRow {
  @PrimaryColumn('text') patternId!: string;
  /** The amounts in its PDF. Null until it is ready, and for a pattern of release 1.0.0 until its kit is first priced. */
  @Column('simple-json', { nullable: true }) materials!: FabricAmount[] | null;
  /** The design's JSON. */
  @Column('text', { select: false }) document?: string;
}

/** The JSON of the pattern's own copy of its design, unparsed, to hand to a worker. */
export async function documentOf(tx: Tx, { id: patternId }: PatternRef): Promise<string> {
  const row = await tx.findOne(PatternSnapshotRow, {
    select: { patternId: true, document: true },
    where: { patternId },
  });
  return found(row?.document, 'pattern');
}

export const quiltToDraw = async (tx: Tx, pattern: PatternRef): Promise<QuiltToDraw> => ({
  document: await documentOf(tx, pattern),
  pictures: await picturesOfPattern(tx, pattern.id),
});
