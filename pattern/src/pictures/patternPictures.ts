import { createCanvas, type Canvas } from '@napi-rs/canvas';
import { paintQuilt, pixelsPerInchOf, type ArtCatalog, type BatikPainter } from '@pressleaf/library';
import type { PiecePlan } from '../plan';
import { loadPainter, toJpeg } from './quiltPicture';

const SWATCH_CLOTH_IN = 5;
const SWATCH_PIXELS_PER_INCH = 24;

/** JPEGs: the reference picture, and a square of each fabric by its id. */
export interface Pictures {
  readonly quilt: Buffer;
  readonly swatches: ReadonlyMap<string, Buffer>;
}

function paintSwatch(fabricId: string, painter: BatikPainter): Canvas {
  const sidePx = SWATCH_CLOTH_IN * SWATCH_PIXELS_PER_INCH;
  const canvas = createCanvas(sidePx, sidePx);
  const context = canvas.getContext('2d');
  context.scale(SWATCH_PIXELS_PER_INCH, SWATCH_PIXELS_PER_INCH);
  painter.paintBox(context, { left: 0, top: 0, right: SWATCH_CLOTH_IN, bottom: SWATCH_CLOTH_IN }, fabricId);
  return canvas;
}

/**
 * Paints the pictures, and gives them while they are still being compressed. That happens on other threads, so the caller
 * can do other work before it awaits them.
 */
export async function paintPictures(
  { design: whole, hidden, lines }: PiecePlan,
  catalog: ArtCatalog,
  longSidePx: number,
): Promise<{ readonly compressed: Promise<Pictures> }> {
  const unseen = new Set(hidden.map(placed => placed.placement));
  const design = { ...whole, placements: whole.placements.filter(placement => !unseen.has(placement)) };
  const pixelsPerInch = Math.max(SWATCH_PIXELS_PER_INCH, pixelsPerInchOf(design, longSidePx));
  const painter = await loadPainter(design, catalog, pixelsPerInch);
  const jpegs = Promise.all([
    toJpeg(paintQuilt(design, catalog, painter, longSidePx)),
    ...lines.map(async ({ fabricId }) => [fabricId, await toJpeg(paintSwatch(fabricId, painter))] as const),
  ]);
  return { compressed: jpegs.then(([quilt, ...swatches]) => ({ quilt, swatches: new Map(swatches) })) };
}
