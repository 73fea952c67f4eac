import type { GalleryComment } from '@pressleaf/core/api';
import { isoTime } from '../../../shared/time';
import type { CommentRow } from '../domain/comment.entities';

const MAX_LINES = 10;
const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

/** Keeps every word, but not so many line breaks that one comment could fill the screen. */
function withFewLines(text: string): string {
  const lines = text
    .split(LINE_BREAK)
    .map(line => line.trimEnd())
    .filter((line, index, all) => line !== '' || all[index - 1] !== '');
  const rest = lines.splice(MAX_LINES).filter(Boolean);
  return [lines.join('\n'), ...rest].join(' ');
}

export function presentComment(row: CommentRow, authorHandle: string): Omit<GalleryComment, 'reportedByMe'> {
  const { id, galleryId, userId, text, status } = row;
  return { id, galleryId, userId, authorHandle, text: withFewLines(text), status, createdAt: isoTime(row.createdAt) };
}
