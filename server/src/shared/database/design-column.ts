import { readDesign, type Design } from '@pressleaf/core';
import { Column, type ColumnOptions } from 'typeorm';

/** A design stored as JSON. Whichever release wrote the row, it is read as today's format. */
export const DesignColumn = (options: Pick<ColumnOptions, 'nullable' | 'select'> = {}): PropertyDecorator =>
  Column('simple-json', {
    ...options,
    transformer: { to: (design: Design | null) => design, from: (json: unknown) => json && readDesign(json) },
  });
