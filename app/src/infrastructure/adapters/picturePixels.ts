import { boxHeight, boxWidth, type Box, type Pixels, type PixelSize } from '@pressleaf/core';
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
import { TILE_JPEG_QUALITY, type Picture } from '../../domain/services';
import { fileUri, pathOfUri, removePath, replaceFile } from './disk';
import { toBmp, withoutMetadata } from './jpegEncoding';
import { bandsOf, decodeBand } from './pngBands';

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

const cropped = (source: string | ImageRef, part: Box): ImageManipulatorContext =>
  ImageManipulator.manipulate(source).crop({
    originX: part.left,
    originY: part.top,
    width: boxWidth(part),
    height: boxHeight(part),
  });

/** Drawing a photo afresh turns it upright, drops its location and camera data, and proves that it can be read. */
export async function uprightCopy(source: string, canBeTransparent: boolean): Promise<Picture> {
  const format = canBeTransparent ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri, width, height } = await saved(ImageManipulator.manipulate(source), { format, compress: 0.9 });
  return { uri, width, height };
}

export function readPixels(picture: Picture, part: Box, size: PixelSize): Promise<Pixels> {
  const steps = cropped(picture.uri, part);
  // Android skips pixels when it shrinks by more than half at once, which turns fur and weave into speckles.
  const halvings = Math.max(0, Math.floor(Math.log2(boxWidth(part) / size.width)));
  for (let times = 2 ** halvings; times >= 1; times /= 2) {
    steps.resize({ width: size.width * times, height: size.height * times });
  }
  return withImage(steps, async image => {
    const data = new Uint8Array(size.width * size.height * 4);
    for (const band of bandsOf(size)) {
      const { uri, base64 = '' } = await saved(cropped(image, band), { format: SaveFormat.PNG, base64: true });
      await removePath(pathOfUri(uri));
      data.set(decodeBand(base64), band.top * size.width * 4);
    }
    return { width: size.width, height: size.height, data };
  });
}

export async function encodeJpeg(pixels: Pixels): Promise<Uint8Array> {
  const bmpPath = `${BlobUtil.fs.dirs.CacheDir}/${newId()}.bmp`;
  try {
    await replaceFile(bmpPath, path => BlobUtil.fs.writeFile(path, fromByteArray(toBmp(pixels)), 'base64'));
    const options = { format: SaveFormat.JPEG, compress: TILE_JPEG_QUALITY, base64: true };
    const { uri, base64 = '' } = await saved(ImageManipulator.manipulate(fileUri(bmpPath)), options);
    await removePath(pathOfUri(uri));
    return withoutMetadata(toByteArray(base64));
  } finally {
    await removePath(bmpPath);
  }
}
