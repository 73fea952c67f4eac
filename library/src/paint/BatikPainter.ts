import fs from 'node:fs/promises';
import type * as Skia from '@napi-rs/canvas';
import { batchesOf, boxHeight, boxWidth, clothLayout } from '@pressleaf/core';
import type { Box, Fabric, OwnFabric, PlacedPiece, Point } from '@pressleaf/core';
import type { ArtCatalog } from '../catalog/artCatalog';

interface Cloth {
  readonly fill: Skia.CanvasPattern | string;
  readonly sidePx: number;
  readonly repeatIn: number;
}

/** Fused cloth has a little thickness: a soft shadow and a crisp line, both falling down and to the right. */
const EDGE_SHIFT_IN = { x: 0.012, y: 0.018 };
const EDGE_LINES = [
  { color: 'rgba(20, 10, 10, 0.07)', widthIn: 0.08 },
  { color: 'rgba(20, 10, 10, 0.25)', widthIn: 0.025 },
];

/** Loaded on first use, so that a server which paints nothing starts without it. */
const loadSkia = (): Promise<typeof Skia> => import('@napi-rs/canvas');

async function pictureOf(fabric: Fabric | OwnFabric, catalog: ArtCatalog): Promise<Uint8Array | undefined> {
  if ('pictureId' in fabric) return catalog.pictures?.get(fabric.pictureId);
  const file = catalog.tilePath(fabric.id);
  return file ? fs.readFile(file) : undefined;
}

/** Used for one tile after another. A new image and canvas for each would hold over a megabyte until it was collected. */
interface Decoder {
  readonly image: Skia.Image;
  readonly tile: Skia.Canvas;
}
const DECODERS = 3;

async function loadCloth(
  { image, tile }: Decoder,
  catalog: ArtCatalog,
  fabric: Fabric | OwnFabric,
  pixelsPerInch: number,
): Promise<Cloth> {
  const picture = await pictureOf(fabric, catalog);
  if (!picture) return { fill: fabric.color, sidePx: 1, repeatIn: fabric.repeatIn };
  image.src = Buffer.from(picture);
  await image.decode();
  // Shrinking the tile once is quicker and smoother than shrinking it in every fill.
  const sidePx = Math.min(image.width, Math.ceil(fabric.repeatIn * pixelsPerInch));
  tile.width = tile.height = sidePx;
  const context = tile.getContext('2d');
  context.imageSmoothingQuality = 'medium';
  context.drawImage(image, 0, 0, sidePx, sidePx);
  return { fill: context.createPattern(tile, 'repeat') ?? fabric.color, sidePx, repeatIn: fabric.repeatIn };
}

/** A run of pictures at one scale, like an import's previews, decodes each tile once. */
const lastLoaded = new WeakMap<ArtCatalog, { pixelsPerInch: number; cloths: Map<string, Cloth> }>();
const MOST_KEPT = 100;

/** Paints batik at its true scale on a context whose units are inches of quilt. */
export class BatikPainter {
  private constructor(
    private readonly skia: typeof Skia,
    private readonly cloths: ReadonlyMap<string, Cloth>,
  ) {}

  static async load(
    catalog: ArtCatalog,
    fabricIds: Iterable<string>,
    pixelsPerInch: number,
    ownFabrics: readonly OwnFabric[] = [],
  ): Promise<BatikPainter> {
    const skia = await loadSkia();
    const last = lastLoaded.get(catalog);
    const cloths =
      last?.pixelsPerInch === pixelsPerInch && last.cloths.size < MOST_KEPT ? last.cloths : new Map<string, Cloth>();
    lastLoaded.set(catalog, { pixelsPerInch, cloths });
    const ids = [...new Set(fabricIds)];
    const loading = batchesOf(ids, Math.ceil(ids.length / DECODERS) || 1).map(async batch => {
      const decoder = { image: new skia.Image(), tile: skia.createCanvas(1, 1) };
      for (const id of batch) {
        const own = ownFabrics.find(fabric => fabric.id === id);
        const fabric = own ?? catalog.fabric(id);
        if (!fabric) throw new Error(`There is no fabric "${id}"`);
        // Another design's own fabric may have had the same id.
        if (own || !cloths.has(id)) cloths.set(id, await loadCloth(decoder, catalog, fabric, pixelsPerInch));
      }
    });
    await Promise.all(loading);
    return new BatikPainter(skia, cloths);
  }

  createCanvas(widthPx: number, heightPx: number): Skia.Canvas {
    return this.skia.createCanvas(widthPx, heightPx);
  }

  paintPiece(context: Skia.SKRSContext2D, placed: PlacedPiece): void {
    const cloth = this.cloth(placed.placement.fabricId);
    const outline = new this.skia.Path2D(placed.piece.pathData);
    const { origin, tileSide } = clothLayout(placed, cloth.repeatIn);

    context.save();
    context.translate(EDGE_SHIFT_IN.x, EDGE_SHIFT_IN.y);
    context.transform(...placed.matrix);
    context.lineJoin = 'bevel';
    for (const { color, widthIn } of EDGE_LINES) {
      context.strokeStyle = color;
      context.lineWidth = widthIn / placed.placement.scale;
      context.stroke(outline);
    }
    context.restore();

    context.save();
    context.transform(...placed.matrix);
    fillWithCloth(context, outline, cloth, origin, tileSide);
    context.restore();
  }

  /** A background, or with a hole, a border. */
  paintBox(context: Skia.SKRSContext2D, box: Box, fabricId: string, hole?: Box): void {
    const cloth = this.cloth(fabricId);
    const outline = new this.skia.Path2D();
    for (const part of hole ? [box, hole] : [box]) outline.rect(part.left, part.top, boxWidth(part), boxHeight(part));
    fillWithCloth(context, outline, cloth, { x: box.left, y: box.top }, cloth.repeatIn);
  }

  private cloth(fabricId: string): Cloth {
    const cloth = this.cloths.get(fabricId);
    if (!cloth) throw new Error(`The painter was not loaded with the fabric "${fabricId}"`);
    return cloth;
  }
}

/** Works in the tile's own pixels, so that one pattern serves every fill. Uses up the outline. */
function fillWithCloth(
  context: Skia.SKRSContext2D,
  outline: Skia.Path2D,
  cloth: Cloth,
  origin: Point,
  side: number,
): void {
  const pixel = side / cloth.sidePx;
  context.save();
  context.transform(pixel, 0, 0, pixel, origin.x, origin.y);
  context.fillStyle = cloth.fill;
  const toPixels = { a: 1 / pixel, b: 0, c: 0, d: 1 / pixel, e: -origin.x / pixel, f: -origin.y / pixel };
  context.fill(outline.transform(toPixels), 'evenodd');
  context.restore();
}
