import { comparableText } from '@pressleaf/core';
import { designSaveSchema, type ApiErrorBody, type DesignSave } from '@pressleaf/core/api';
import { z } from 'zod';
import { digest } from '../../../shared/text';
import { ApiError } from '../../../shared/errors';
import { parseInput, parseJson } from '../../../shared/http/input';

export interface CheckedSave extends Omit<DesignSave, 'design'> {
  readonly id: string;
  /** The design's JSON, in UTF-8. */
  readonly document: Uint8Array;
  readonly contentHash: string;
}

/** Checking is most of the work of a save, so it may be done on other threads. */
export abstract class SaveChecker {
  abstract check: (body: Uint8Array) => Promise<CheckedSave>;
  abstract close: () => Promise<void>;
}

const schema = z.compile(designSaveSchema);

export type SaveResult = CheckedSave | { readonly refusal: ApiErrorBody };

/** A refusal is returned, because an error loses its class and its code on the way out of a worker thread. */
export function checkSave(body: Uint8Array): SaveResult {
  try {
    const { design, ...terms } = parseInput(schema, parseJson(body));
    const document = Buffer.from(JSON.stringify(design));
    return { ...terms, id: design.id, document, contentHash: digest(comparableText(design)) };
  } catch (error) {
    if (error instanceof ApiError) return { refusal: error.body };
    throw error;
  }
}
