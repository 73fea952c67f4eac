import { createCanvas, type Canvas } from '@napi-rs/canvas';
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

export const toJpeg = (canvas: Canvas): Promise<Buffer> => canvas.encode('jpeg', JPEG_QUALITY);

export const pixelsPerInchOf = (design: Design, longSidePx: number): number =>
  longSidePx / Math.max(boxWidth(quiltBox(design)), boxHeight(quiltBox(design)));

export function paintQuilt(design: Design, catalog: ArtCatalog, painter: BatikPainter, longSidePx: number): Canvas {
  const quilt = quiltBox(design);
  const pixels = (inches: number): number => Math.max(1, Math.round(inches * pixelsPerInchOf(design, longSidePx)));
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
  return canvas;
}

/** A JPEG of the finished quilt in its real fabrics. */
export async function renderQuiltPicture(design: Design, catalog: ArtCatalog, longSidePx: number): Promise<Buffer> {
  requireArtwork(design, catalog);
  const painter = await BatikPainter.load(
    catalog,
    fabricIdsOf(design),
    pixelsPerInchOf(design, longSidePx),
    design.ownFabrics,
  );
  return toJpeg(paintQuilt(design, catalog, painter, longSidePx));
}
