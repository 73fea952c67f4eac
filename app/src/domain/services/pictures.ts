import type { Box, Pixels, PixelSize } from '@pressleaf/core';

/** A larger photo is shrunk to this many pixels on its longer side. */
export const LONGEST_PICTURE_SIDE = 2048;

export const TILE_JPEG_QUALITY = 0.85;

export type PictureSource = 'camera' | 'library';

/** An upright copy of a photo, with no location or camera data. Its file is temporary, so never store `uri`. */
export interface Picture extends PixelSize {
  readonly uri: string;
}

export type PictureProblem = 'cameraRefused' | 'noCamera' | 'unreadable' | 'deviceFull';

export class PictureError extends Error {
  readonly problem: PictureProblem;

  constructor(problem: PictureProblem, cause?: unknown) {
    super(`The picture could not be used: ${problem}`, { cause });
    this.problem = problem;
  }
}

/** Whatever fails here, fails with a PictureError. */
export interface PictureService {
  /** Null when the quilter backs out. */
  pick(source: PictureSource): Promise<Picture | null>;
  /** A part of the picture, given in whole pixels, scaled to `size`. */
  readPixels(picture: Picture, part: Box, size: PixelSize): Promise<Pixels>;
  /** The bytes of a JPEG that holds nothing but these pixels. */
  encodeJpeg(pixels: Pixels): Promise<Uint8Array>;
  /** Moves the picture to a name of the FileService, where the phone's backup leaves it out. Its `uri` is then gone. */
  keep(picture: Picture, name: string): Promise<void>;
}
