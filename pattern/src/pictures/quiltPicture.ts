import { createCanvas } from '@napi-rs/canvas';
import {
  borderRings,
  boxesOverlap,
  boxHeight,
  boxWidth,
  fabricIdsOf,
  placedPieces,
  quiltBox,
  type Design,
} from '@pressleaf/core';
import { BatikPainter, type ArtCatalog } from '@pressleaf/library';
import { requireArtwork } from '../artwork';

const JPEG_QUALITY = 86;

/** A JPEG of the finished quilt in its real fabrics. */
export async function renderQuiltPicture(design: Design, catalog: ArtCatalog, longSidePx: number): Promise<Buffer> {
  requireArtwork(design, catalog);
  const quilt = quiltBox(design);
  const pixelsPerInch = longSidePx / Math.max(boxWidth(quilt), boxHeight(quilt));
  const pixels = (inches: number): number => Math.max(1, Math.round(inches * pixelsPerInch));
  const painter = await BatikPainter.load(catalog, fabricIdsOf(design), pixelsPerInch);

  const canvas = createCanvas(pixels(boxWidth(quilt)), pixels(boxHeight(quilt)));
  const context = canvas.getContext('2d');
  context.scale(canvas.width / boxWidth(quilt), canvas.height / boxHeight(quilt));
  context.translate(-quilt.left, -quilt.top);

  const pieces = placedPieces(design, catalog).filter(placed => boxesOverlap(placed.bounds, quilt));
  painter.paintBox(context, quilt, design.backgroundFabricId);
  for (const placed of pieces) if (placed.placement.underBorders) painter.paintPiece(context, placed);
  for (const { border, inner } of borderRings(design)) {
    // Out to the quilt's edge, so that nothing tucked shows through the seam between two borders.
    painter.paintBox(context, quilt, border.fabricId, inner);
  }
  for (const placed of pieces) if (!placed.placement.underBorders) painter.paintPiece(context, placed);
  return canvas.encode('jpeg', JPEG_QUALITY);
}
