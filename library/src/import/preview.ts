import type { Motif } from '@pressleaf/core';
import sharp from 'sharp';
import type { ArtCatalog } from '../catalog/artCatalog';
import { NEUTRAL_GROUND } from '../paint/contactSheet';
import { motifPicture } from '../paint/motifPicture';

const SIDE_PX = 500;

/** A PNG, only lightly compressed: batik hardly shrinks, and Skia's own encoder spends long trying. */
export async function previewOf(motif: Motif, catalog: ArtCatalog): Promise<Buffer> {
  const picture = await motifPicture(motif, catalog, SIDE_PX, NEUTRAL_GROUND);
  const { data } = picture.getContext('2d').getImageData(0, 0, SIDE_PX, SIDE_PX);
  return sharp(Buffer.from(data.buffer), { raw: { width: SIDE_PX, height: SIDE_PX, channels: 4 } })
    .png({ compressionLevel: 1 })
    .toBuffer();
}
