import { comparableText, designSchema, shelfItemSchema, type Design, type ShelfItem } from '@pressleaf/core';
import type { z } from 'zod';

/** The little that sync needs to know about what it syncs. */
export interface DocumentKind<Doc> {
  readonly schema: z.ZodType<Doc>;
  /** Where in an account's folder its unanswered saves are kept. */
  readonly outboxFolder: string;
  readonly onConflict: 'ask' | 'keepBoth';
  readonly comparableText: (document: Doc) => string;
}

export const DESIGNS: DocumentKind<Design> = {
  schema: designSchema,
  outboxFolder: 'outbox',
  onConflict: 'ask',
  comparableText,
};

export const SHELF_ITEMS: DocumentKind<ShelfItem> = {
  schema: shelfItemSchema,
  outboxFolder: 'shelfOutbox',
  // Two copies can differ only in details such as the name, which is not worth a question.
  onConflict: 'keepBoth',
  comparableText: JSON.stringify,
};
