import {
  addOwnMotif,
  type Design,
  type Draft,
  type NewId,
  type OwnMotif,
  type PixelSize,
  type Size,
} from '@pressleaf/core';

/** As large as fits in the block. */
export function photoSizeIn({ blockWidthIn, blockHeightIn }: Design, { width, height }: PixelSize): Size {
  const scale = Math.min(blockWidthIn / width, blockHeightIn / height);
  return { widthIn: width * scale, heightIn: height * scale };
}

/** Puts the pieces where they lay in the photo, with the photo in the middle of the block. */
export function placePhoto(design: Design, { motif, center }: OwnMotif, photo: Size, newId: NewId): Draft {
  const x = center.x + (design.blockWidthIn - photo.widthIn) / 2;
  const y = center.y + (design.blockHeightIn - photo.heightIn) / 2;
  return addOwnMotif(design, motif, { x, y }, newId);
}
