import type { Canvas } from '@napi-rs/canvas';
import { placementMatrix, shapeOf, type Motif, type Piece, type PlacedPiece, type Placement } from '@pressleaf/core';
import type { ArtCatalog } from '../catalog/artCatalog';
import { hashOf } from '../catalog/fingerprint';
import { BatikPainter } from './BatikPainter';

/** The share of the picture that the motif's longer side takes. */
const FILL = 0.96;
const WEBP_QUALITY = 80;

function atRest(motif: Motif, piece: Piece): PlacedPiece {
  const id = hashOf(motif.id, piece.pieceId);
  const placement: Placement = {
    id,
    objectId: id,
    motifId: motif.id,
    pieceId: piece.pieceId,
    fabricId: piece.defaultFabricId,
    ...{ x: 0, y: 0, z: 0, scale: 1, stretch: 1, rotationDeg: 0, flipH: false, flipV: false },
    ...{ groupId: null, underBorders: false, locked: false },
  };
  const shape = shapeOf(piece);
  return { placement, motif, piece, shape, matrix: placementMatrix(placement), bounds: shape.bounds };
}

/** The motif in its default batiks, centered on a square that is transparent unless given a ground color. */
export async function motifPicture(
  motif: Motif,
  catalog: ArtCatalog,
  sidePx: number,
  ground?: string,
): Promise<Canvas> {
  const pixelsPerInch = (sidePx * FILL) / Math.max(motif.widthIn, motif.heightIn);
  const fabricIds = motif.pieces.map(piece => piece.defaultFabricId);
  const painter = await BatikPainter.load(catalog, fabricIds, pixelsPerInch);
  const canvas = painter.createCanvas(sidePx, sidePx);
  const context = canvas.getContext('2d');
  if (ground) {
    context.fillStyle = ground;
    context.fillRect(0, 0, sidePx, sidePx);
  }
  context.transform(pixelsPerInch, 0, 0, pixelsPerInch, sidePx / 2, sidePx / 2);
  for (const piece of motif.pieces) painter.paintPiece(context, atRest(motif, piece));
  return canvas;
}

/** A transparent WebP. */
export async function motifThumbnail(motif: Motif, catalog: ArtCatalog, sidePx = 256): Promise<Buffer> {
  return (await motifPicture(motif, catalog, sidePx)).encode('webp', WEBP_QUALITY);
}
