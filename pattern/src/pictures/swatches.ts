import { createCanvas } from '@napi-rs/canvas';
import { BatikPainter, type ArtCatalog } from '@pressleaf/library';

const CLOTH_SHOWN_IN = 4;
const PIXELS_PER_INCH = 36;
const JPEG_QUALITY = 80;

/** A small square JPEG of each fabric, by id. */
export async function renderSwatches(fabricIds: readonly string[], catalog: ArtCatalog): Promise<Map<string, Buffer>> {
  const painter = await BatikPainter.load(catalog, fabricIds, PIXELS_PER_INCH);
  const swatches = fabricIds.map(async id => {
    const canvas = createCanvas(CLOTH_SHOWN_IN * PIXELS_PER_INCH, CLOTH_SHOWN_IN * PIXELS_PER_INCH);
    const context = canvas.getContext('2d');
    context.scale(PIXELS_PER_INCH, PIXELS_PER_INCH);
    painter.paintBox(context, { left: 0, top: 0, right: CLOTH_SHOWN_IN, bottom: CLOTH_SHOWN_IN }, id);
    return [id, await canvas.encode('jpeg', JPEG_QUALITY)] as const;
  });
  return new Map(await Promise.all(swatches));
}
