import { comparableText, pictureIdsIn, readDesign, type Design, type ShelfItem } from '@pressleaf/core';
import { designSaveSchema, shelfItemSaveSchema, type ApiErrorBody, type DesignSave } from '@pressleaf/core/api';
import { z } from 'zod';
import { digest } from '../../../shared/text';
import { ApiError } from '../../../shared/errors';
import { parseInput, parseJson } from '../../../shared/http/input';

export interface CheckedSave extends Omit<DesignSave, 'design'> {
  readonly id: string;
  /** The design's or shelf item's JSON, in UTF-8. */
  readonly document: Uint8Array;
  readonly contentHash: string;
  readonly pictureIds: string[];
}

export interface SaveRequest {
  readonly kind: 'design' | 'item';
  readonly body: Uint8Array;
}

export interface StoredReply {
  /** A design's JSON, as any release stored it. */
  readonly document: string;
  /** With these, the reply is an object that has them and `design`. Without, it is the design alone. */
  readonly fields?: object;
}

/** Checking a design is most of the work of saving it or sending it back, so it may be done on other threads. */
export abstract class SaveChecker {
  abstract check: (request: SaveRequest) => Promise<CheckedSave>;
  abstract reply: (stored: StoredReply) => Promise<string>;
  abstract close: () => Promise<void>;
}

const designSave = z.compile(designSaveSchema);

const storedForm = (content: Design | ShelfItem, comparable: string): Omit<CheckedSave, 'baseVersion'> => ({
  id: content.id,
  document: Buffer.from(JSON.stringify(content)),
  contentHash: digest(comparable),
  pictureIds: pictureIdsIn(content),
});

export type SaveResult = CheckedSave | { readonly refusal: ApiErrorBody };

/** A refusal is returned, because an error loses its class and its code on the way out of a worker thread. */
export function checkSave({ kind, body }: SaveRequest): SaveResult {
  try {
    if (kind === 'item') {
      const { item, ...terms } = parseInput(shelfItemSaveSchema, parseJson(body));
      return { ...terms, ...storedForm(item, JSON.stringify(item)) };
    }
    const { design, ...terms } = parseInput(designSave, parseJson(body));
    return { ...terms, ...storedForm(design, comparableText(design)) };
  } catch (error) {
    if (error instanceof ApiError) return { refusal: error.body };
    throw error;
  }
}

/** The JSON of a reply, with its design in today's format. */
export function replyJson({ document, fields }: StoredReply): string {
  const design = readDesign(JSON.parse(document));
  return JSON.stringify(fields ? { ...fields, design } : design);
}
