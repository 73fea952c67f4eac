import { readDesign } from '@pressleaf/core';
import { catalogWith, motifThumbnail } from '@pressleaf/library';
import { renderQuiltPicture } from '@pressleaf/pattern';
import type { PictureTask } from './picture-renderer';

export function picture({ catalogDir, job }: PictureTask): Promise<Uint8Array> {
  const catalog = catalogWith(catalogDir);
  if ('motif' in job) return motifThumbnail(job.motif, catalog);
  return renderQuiltPicture(readDesign(JSON.parse(job.document)), { ...catalog, pictures: job.pictures }, job.sidePx);
}
