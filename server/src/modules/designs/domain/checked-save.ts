import { comparableText } from '@pressleaf/core';
import { designSaveSchema, type DesignSave } from '@pressleaf/core/api';
import { z } from 'zod';
import { digest } from '../../../shared/text';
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

export function checkSave(body: Uint8Array): CheckedSave {
  const { design, ...terms } = parseInput(schema, parseJson(body));
  const document = Buffer.from(JSON.stringify(design));
  return { ...terms, id: design.id, document, contentHash: digest(comparableText(design)) };
}
