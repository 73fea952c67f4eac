import {
  LONGEST_PICTURE_SIDE,
  PictureError,
  type FileService,
  type Picture,
  type PictureService,
  type PictureSource,
} from '@pressleaf/app/src/domain/services';
import { boxHeight, boxWidth, withLongerSide, type Box, type Pixels, type PixelSize } from '@pressleaf/core';
import { fromByteArray } from 'base64-js';
import { SETTING_KEYS } from '../settings';

function explain(error: unknown): never {
  if (error instanceof PictureError) throw error;
  const isFull = error instanceof DOMException && error.name === 'QuotaExceededError';
  throw new PictureError(isFull ? 'deviceFull' : 'unreadable', error);
}

const chooseFile = (source: PictureSource): Promise<File | undefined> =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
    if (source === 'camera') input.setAttribute('capture', 'environment');
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });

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
  const file = await chooseFile(source);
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

/** The browser's file chooser stands in for both the photo library and the camera. */
export function browserPictures(files: FileService): PictureService {
  const keep = async ({ uri }: Picture, name: string): Promise<void> =>
    files.writeBase64(name, fromByteArray(new Uint8Array(await (await fetch(uri)).arrayBuffer())));
  return {
    pick: source => pick(source).catch(explain),
    readPixels: (picture, part, size) => readPixels(picture, part, size).catch(explain),
    keep: (picture, name) => keep(picture, name).catch(explain),
  };
}
