import { join } from 'node:path';
import type { Video } from '@pressleaf/core/api';
import { lengthOf, type Lesson } from './lesson';

export const VIDEOS_DIR = join(__dirname, '../../server/assets/videos');

export type Listing = Pick<Video, 'id' | 'title' | 'summary' | 'durationSec'> & Record<'file' | 'poster', string>;

/** A lesson's entry in the server's videos.json. */
export function listingOf(lesson: Lesson): Listing {
  const { id, title, summary } = lesson;
  return { id, title, summary, durationSec: lengthOf(lesson), file: `${id}.mp4`, poster: `${id}.jpg` };
}
