import type { Canvas } from '@napi-rs/canvas';
import {
  bindingRing,
  borderRings,
  boxesOverlap,
  boxHeight,
  boxWidth,
  placedPieces,
  quiltBox,
  type Design,
} from '@pressleaf/core';
import type { ArtCatalog } from '../catalog/artCatalog';
import type { BatikPainter } from './BatikPainter';

export const pixelsPerInchOf = (design: Design, longSidePx: number): number =>
  longSidePx / Math.max(boxWidth(quiltBox(design)), boxHeight(quiltBox(design)));

export function paintQuilt(design: Design, catalog: ArtCatalog, painter: BatikPainter, longSidePx: number): Canvas {
  const quilt = quiltBox(design);
  const pixels = (inches: number): number => Math.max(1, Math.round(inches * pixelsPerInchOf(design, longSidePx)));
  const canvas = painter.createCanvas(pixels(boxWidth(quilt)), pixels(boxHeight(quilt)));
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
  if (design.bindingFabricId) painter.paintBox(context, quilt, design.bindingFabricId, bindingRing(design).inner);
  return canvas;
}
