import { ApiError, OfflineError } from '../../data/api/errors';
import { UnreadableDesignError } from '../../data/designs';
import { DownloadError } from '../../domain/services';
import { commonStrings } from './common';
import { designStrings } from './designs';

/** Words for any error. Only the server's own messages are fit to show as they are. */
export function failureMessage(error: unknown): string {
  if (error instanceof OfflineError) return `${commonStrings.offline.title}. ${commonStrings.offline.message}`;
  if (error instanceof DownloadError) return commonStrings.cutOff;
  if (error instanceof UnreadableDesignError) return designStrings.unreadable;
  return error instanceof ApiError ? error.message : commonStrings.failure.message;
}
