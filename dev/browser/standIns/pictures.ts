import {
  LONGEST_PICTURE_SIDE,
  PictureError,
  TILE_JPEG_QUALITY,
  type FileService,
  type Picture,
  type PictureService,
  type PictureSource,
} from '@pressleaf/app/src/domain/services';
import { boxHeight, boxWidth, withLongerSide, type Box, type Pixels, type PixelSize } from '@pressleaf/core';
import { SETTING_KEYS } from '../settings';
import { base64Of, chooseFile } from './files';

function explain(error: unknown): never {
  if (error instanceof PictureError) throw error;
  const isFull = error instanceof DOMException && error.name === 'QuotaExceededError';
  throw new PictureError(isFull ? 'deviceFull' : 'unreadable', error);
}

function drawn(image: ImageBitmap, { width, height }: PixelSize): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error('The browser gave no canvas');
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  image.close();
  return context;
}

async function pick(source: PictureSource): Promise<Picture | null> {
  if (source === 'camera' && localStorage.getItem(SETTING_KEYS.cameraRefused)) throw new PictureError('cameraRefused');
  const file = await chooseFile({ accept: 'image/*', ...(source === 'camera' && { capture: 'environment' }) });
  if (!file) return null;
  const image = await createImageBitmap(file);
  const size = withLongerSide(image, Math.min(LONGEST_PICTURE_SIDE, Math.max(image.width, image.height)));
  const type = file.type === 'image/jpeg' ? file.type : 'image/png';
  return { ...size, uri: URL.createObjectURL(await drawn(image, size).canvas.convertToBlob({ type })) };
}

async function readPixels({ uri }: Picture, part: Box, size: PixelSize): Promise<Pixels> {
  const whole = await (await fetch(uri)).blob();
  const image = await createImageBitmap(whole, part.left, part.top, boxWidth(part), boxHeight(part));
  const { data, width, height } = drawn(image, size).getImageData(0, 0, size.width, size.height);
  return { width, height, data: new Uint8Array(data.buffer) };
}

async function encodeJpeg(pixels: Pixels): Promise<Uint8Array> {
  const image = await createImageBitmap(new ImageData(new Uint8ClampedArray(pixels.data), pixels.width));
  const jpeg = await drawn(image, pixels).canvas.convertToBlob({ type: 'image/jpeg', quality: TILE_JPEG_QUALITY });
  return new Uint8Array(await jpeg.arrayBuffer());
}

/** The browser's file chooser stands in for both the photo library and the camera. */
export function browserPictures(files: FileService): PictureService {
  const keep = async ({ uri }: Picture, name: string): Promise<void> =>
    files.writeBase64(name, await base64Of(await fetch(uri)));
  return {
    pick: source => pick(source).catch(explain),
    readPixels: (picture, part, size) => readPixels(picture, part, size).catch(explain),
    encodeJpeg: pixels => encodeJpeg(pixels).catch(explain),
    keep: (picture, name) => keep(picture, name).catch(explain),
  };
}
