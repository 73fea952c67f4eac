import type { QuiltFacts } from '@pressleaf/core/api';
import { Column } from 'typeorm';

/** A quilt's size and counts, stored beside its design so that lists need not read the design itself. */
export abstract class QuiltFactsColumns implements QuiltFacts {
  @Column('real') widthIn!: number;
  @Column('real') heightIn!: number;
  @Column('integer') pieceCount!: number;
  @Column('integer') fabricCount!: number;
}

export const factsOf = (row: QuiltFacts): QuiltFacts => ({
  widthIn: row.widthIn,
  heightIn: row.heightIn,
  pieceCount: row.pieceCount,
  fabricCount: row.fabricCount,
});
