import { createCanvas, type Canvas } from '@napi-rs/canvas';
import { fabricIdsOf, type Design } from '@pressleaf/core';
import { paintQuilt, pixelsPerInchOf, type ArtCatalog, type BatikPainter } from '@pressleaf/library';
import { loadPainter, toJpeg } from './quiltPicture';

const SWATCH_CLOTH_IN = 5;
const SWATCH_PIXELS_PER_INCH = 24;

/** JPEGs: the reference picture, and a square of each fabric by its id. */
export interface Pictures {
  readonly quilt: Buffer;
  readonly swatches: ReadonlyMap<string, Buffer>;
}

export const loadPatternPainter = (design: Design, catalog: ArtCatalog, longSidePx: number): Promise<BatikPainter> =>
  loadPainter(design, catalog, Math.max(SWATCH_PIXELS_PER_INCH, pixelsPerInchOf(design, longSidePx)));

function paintSwatch(fabricId: string, painter: BatikPainter): Canvas {
  const sidePx = SWATCH_CLOTH_IN * SWATCH_PIXELS_PER_INCH;
  const canvas = createCanvas(sidePx, sidePx);
  const context = canvas.getContext('2d');
  context.scale(SWATCH_PIXELS_PER_INCH, SWATCH_PIXELS_PER_INCH);
  painter.paintBox(context, { left: 0, top: 0, right: SWATCH_CLOTH_IN, bottom: SWATCH_CLOTH_IN }, fabricId);
  return canvas;
}

/** Paints at once and compresses on other threads, so the caller can do other work before it awaits the result. */
export async function paintPictures(
  design: Design,
  catalog: ArtCatalog,
  painter: BatikPainter,
  longSidePx: number,
): Promise<Pictures> {
  const [quilt, ...swatches] = await Promise.all([
    toJpeg(paintQuilt(design, catalog, painter, longSidePx)),
    ...fabricIdsOf(design).map(async id => [id, await toJpeg(paintSwatch(id, painter))] as const),
  ]);
  return { quilt, swatches: new Map(swatches) };
}
