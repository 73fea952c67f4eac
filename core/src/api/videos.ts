// GET /videos             open -> VideoList, in teaching order
// GET /videos/:id/stream  open -> MP4, with Range support
// GET /videos/:id/poster  open -> picture
import { z } from 'zod';
import { slugSchema } from '../schema/ids';
import { typedText } from './values';

export const videoSchema = z.object({
  id: slugSchema,
  title: typedText(80, 'Give the video a title'),
  summary: typedText(300),
  durationSec: z.number().positive(),
  streamUrl: z.string(),
  posterUrl: z.string(),
});
export type Video = z.infer<typeof videoSchema>;

export const videoListSchema = z.object({ items: z.array(videoSchema) });
export type VideoList = z.infer<typeof videoListSchema>;
