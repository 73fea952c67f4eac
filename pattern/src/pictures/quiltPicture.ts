import type { Canvas } from '@napi-rs/canvas';
import { fabricIdsOf, type Design } from '@pressleaf/core';
import { BatikPainter, paintQuilt, pixelsPerInchOf, type ArtCatalog } from '@pressleaf/library';
import { requireArtwork } from '../artwork';

const JPEG_QUALITY = 86;

export const loadPainter = (design: Design, catalog: ArtCatalog, pixelsPerInch: number): Promise<BatikPainter> =>
  BatikPainter.load(catalog, fabricIdsOf(design), pixelsPerInch, design.ownFabrics);

/** Empties the canvas afterwards, so that its pixels need not wait for the garbage collector. */
export async function toJpeg(canvas: Canvas): Promise<Buffer> {
  const jpeg = await canvas.encode('jpeg', JPEG_QUALITY);
  canvas.width = canvas.height = 1;
  return jpeg;
}

/** A JPEG of the finished quilt in its real fabrics. */
export async function renderQuiltPicture(design: Design, catalog: ArtCatalog, longSidePx: number): Promise<Buffer> {
  requireArtwork(design, catalog);
  const painter = await loadPainter(design, catalog, pixelsPerInchOf(design, longSidePx));
  return toJpeg(paintQuilt(design, catalog, painter, longSidePx));
}
