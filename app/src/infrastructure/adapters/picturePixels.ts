import { boxHeight, boxWidth, withLongerSide, type Box, type Pixels, type PixelSize } from '@pressleaf/core';
import { fromByteArray, toByteArray } from 'base64-js';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
  type ImageResult,
  type SaveOptions,
} from 'expo-image-manipulator';
import BlobUtil from 'react-native-blob-util';
import { newId } from '../../data/newId';
import { LONGEST_PICTURE_SIDE, TILE_JPEG_QUALITY, type Picture } from '../../domain/services';
import { fileUri, pathOfUri, removePath, replaceFile } from './disk';
import { toBmp, withoutMetadata } from './jpegEncoding';
import { bandsOf, decodeBand } from './pngBands';

const PHOTO_JPEG_QUALITY = 0.9;

/** Frees the native bitmaps afterwards, which are too large to leave to the garbage collector. */
async function withImage<Result>(
  steps: ImageManipulatorContext,
  work: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const image = await steps.renderAsync().finally(() => steps.release());
  return work(image).finally(() => image.release());
}

const saved = (steps: ImageManipulatorContext, options: SaveOptions): Promise<ImageResult> =>
  withImage(steps, image => image.saveAsync(options));

/** The library writes a file even when only its bytes are wanted. */
async function encoded(steps: ImageManipulatorContext, options: SaveOptions): Promise<Uint8Array> {
  const { uri, base64 = '' } = await saved(steps, { ...options, base64: true });
  await removePath(pathOfUri(uri));
  return toByteArray(base64);
}

const cropped = (source: string | ImageRef, part: Box): ImageManipulatorContext =>
  ImageManipulator.manipulate(source).crop({
    originX: part.left,
    originY: part.top,
    width: boxWidth(part),
    height: boxHeight(part),
  });

function resized(steps: ImageManipulatorContext, fromWidth: number, size: PixelSize): ImageManipulatorContext {
  // Android skips pixels when it shrinks by more than half at once, which turns fur and weave into speckles.
  const halvings = Math.max(0, Math.floor(Math.log2(fromWidth / size.width)));
  for (let times = 2 ** halvings; times >= 1; times /= 2) {
    steps.resize({ width: size.width * times, height: size.height * times });
  }
  return steps;
}

/** Drawing a photo afresh turns it upright, drops its location and camera data, and proves that it can be read. */
export function uprightCopy(source: string, canBeTransparent: boolean): Promise<Picture> {
  const options = { format: canBeTransparent ? SaveFormat.PNG : SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY };
  return withImage(ImageManipulator.manipulate(source), async photo => {
    // The picker hands over a photo that it could not shrink as it is, and Android crashes on drawing a huge one.
    const size = withLongerSide(photo, Math.min(Math.max(photo.width, photo.height), LONGEST_PICTURE_SIDE));
    const { uri } = await saved(resized(ImageManipulator.manipulate(photo), photo.width, size), options);
    return { uri, ...size };
  });
}

export async function readPixels(picture: Picture, part: Box, size: PixelSize): Promise<Pixels> {
  return withImage(resized(cropped(picture.uri, part), boxWidth(part), size), async image => {
    const data = new Uint8Array(size.width * size.height * 4);
    for (const band of bandsOf(size)) {
      const png = await encoded(cropped(image, band), { format: SaveFormat.PNG });
      data.set(decodeBand(png), band.top * size.width * 4);
    }
    return { width: size.width, height: size.height, data };
  });
}

export async function encodeJpeg(pixels: Pixels): Promise<Uint8Array> {
  const bmpPath = `${BlobUtil.fs.dirs.CacheDir}/${newId()}.bmp`;
  try {
    await replaceFile(bmpPath, path => BlobUtil.fs.writeFile(path, fromByteArray(toBmp(pixels)), 'base64'));
    const options = { format: SaveFormat.JPEG, compress: TILE_JPEG_QUALITY };
    return withoutMetadata(await encoded(ImageManipulator.manipulate(fileUri(bmpPath)), options));
  } finally {
    await removePath(bmpPath);
  }
}
