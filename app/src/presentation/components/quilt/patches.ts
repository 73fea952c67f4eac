import {
  areaOf,
  boxCenter,
  boxHeight,
  boxOfBoxes,
  boxRing,
  boxWidth,
  cached,
  clothLayout,
  edgeTouchesBox,
  growBox,
  polygonPath,
  regionArea,
  regionBounds,
  regionContains,
  sumOf,
  type Box,
  type Point,
  type Region,
  type Shape,
} from '@pressleaf/core';
import type { Batch } from './batches';
import type { Paint } from './paint';

/** Cloth of one fabric that is drawn as one shape: a background, a border, or some pieces that do not overlap. */
export interface Patch {
  /** Tells it from the others in its group. */
  readonly id: string;
  /** The same for patches with the same outline, such as those of two copies of a motif. They share a clip. */
  readonly outlineId: string;
  readonly pathData: string;
  readonly paint: Paint;
  readonly hasCutEdge: boolean;
  /** The top left corner of each tile of the print. With none, the patch is flat color. */
  readonly tiles: readonly Point[];
  readonly tileSide: number;
  /** On the quilt, in square inches. */
  readonly area: number;
}

/** A small photo of cloth on a large quilt would take thousands of tiles, each too small to see. It is drawn flat. */
const MOST_TILES = 900;
/** A shape that reaches into a tile by less than this share of its side only grazes it. */
const GRAZE = 1e-6;

let lastSerial = 0;
const serialOf = cached<Region, number>(() => ++lastSerial);

/** The tiles of a grid that the shapes reach. */
function tilesUnder(shapes: readonly Pick<Shape, 'region' | 'bounds'>[], origin: Point, side: number): Point[] {
  const tiles = new Map<string, Point>();
  for (const { region, bounds } of shapes) {
    if (Math.ceil(boxWidth(bounds) / side) * Math.ceil(boxHeight(bounds) / side) > MOST_TILES) return [];
    const { left, top, right, bottom } = growBox(bounds, -GRAZE * side);
    for (let row = Math.floor((top - origin.y) / side); origin.y + row * side < bottom; row++) {
      for (let column = Math.floor((left - origin.x) / side); origin.x + column * side < right; column++) {
        const [x, y] = [origin.x + column * side, origin.y + row * side];
        const tile = growBox({ left: x, top: y, right: x + side, bottom: y + side }, -GRAZE * side);
        if (edgeTouchesBox(region, tile) || regionContains(region, boxCenter(tile))) {
          tiles.set(`${column} ${row}`, { x, y });
        }
      }
    }
  }
  return [...tiles.values()];
}

/** A region of the quilt, with the print starting at its top left. */
export function regionPatch(id: string, region: Region, paint: Paint): Patch {
  const bounds = regionBounds(region);
  return {
    id,
    outlineId: String(serialOf(region)),
    pathData: polygonPath(region, 3),
    paint,
    hasCutEdge: true,
    tiles: paint.tile ? tilesUnder([{ region, bounds }], { x: bounds.left, y: bounds.top }, paint.repeatIn) : [],
    tileSide: paint.repeatIn,
    area: regionArea(region),
  };
}

/** The background, or with a hole, a border. */
export const boxPatch = (id: string, paint: Paint, box: Box, hole?: Box): Patch =>
  regionPatch(id, hole ? [boxRing(box), boxRing(hole).reverse()] : [boxRing(box)], paint);

/**
 * Some of a batch's pieces, in their motif's inches. The print is laid over the whole batch, so it stays where it is
 * when a zoom brings more of the pieces into batik.
 */
export function piecesPatch(pieces: Batch, batch: Batch, paint: Paint, textured: boolean): Patch {
  const shapes = pieces.map(({ shape }) => shape);
  const { origin, tileSide } = clothLayout(
    batch[0],
    paint.repeatIn,
    boxOfBoxes(batch.map(({ shape }) => shape.bounds)),
  );
  return {
    id: pieces[0].placement.id,
    outlineId: shapes.map(({ region }) => serialOf(region)).join('-'),
    pathData: pieces.map(({ piece }) => piece.pathData).join(''),
    paint,
    hasCutEdge: textured,
    tiles: textured && paint.tile ? tilesUnder(shapes, origin, tileSide) : [],
    tileSide,
    area: sumOf(pieces, areaOf),
  };
}
