import { readDesign, type Design } from '@pressleaf/core';
import type { QuiltFacts } from '@pressleaf/core/api';
import { Column, type ColumnOptions } from 'typeorm';

/** A design stored as JSON. Whichever release wrote the row, it is read as today's format. */
export const DesignColumn = (options: Pick<ColumnOptions, 'nullable' | 'select'> = {}): PropertyDecorator =>
  Column('simple-json', {
    ...options,
    transformer: { to: (design: Design | null) => design, from: (json: unknown) => json && readDesign(json) },
  });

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
