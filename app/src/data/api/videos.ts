import { videoListSchema } from '@pressleaf/core/api';
import { source } from './source';

export const videos = source('/videos', videoListSchema);
