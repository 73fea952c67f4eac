import type { ApiErrorBody } from '@pressleaf/core/api';
import { ApiError } from '../../../shared/errors';
import { checkSave, type CheckedSave } from '../domain/checked-save';

export type SaveResult = CheckedSave | { readonly refusal: ApiErrorBody };

export function save(body: Uint8Array): SaveResult {
  try {
    return checkSave(body);
  } catch (error) {
    if (error instanceof ApiError) return { refusal: error.body };
    throw error;
  }
}
