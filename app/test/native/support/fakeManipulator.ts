import { Platform } from 'react-native';
import type { Sharp } from 'sharp';
import { disk } from './fakeDisk';

// sharp is slow to load, and most of these tests draw nothing.
const open = (bytes: Buffer): Sharp => jest.requireActual('sharp')(bytes);

/** sharp reads no BMP. Skia does, and is what Android decodes with. */
async function bmpAsPng(bmp: Buffer): Promise<Buffer> {
  const { createCanvas, loadImage } = jest.requireActual('@napi-rs/canvas');
  const image = await loadImage(bmp);
  const canvas = createCanvas(image.width, image.height);
  canvas.getContext('2d').drawImage(image, 0, 0);
  return canvas.encode('png');
}

/** The contexts and images that have not been released. */
export const heldBitmaps = new Set<object>();
let savedFiles = 0;

class Held {
  constructor() {
    heldBitmaps.add(this);
  }

  release() {
    heldBitmaps.delete(this);
  }
}

class Image extends Held {
  bytes: Buffer = Buffer.alloc(0);
  width = 0;
  height = 0;

  async saveAsync({ format, base64 }: { format: 'png' | 'jpeg'; base64?: boolean }) {
    const image = open(this.bytes);
    // An iPhone with a wide-color screen may draw with 16 bits a channel.
    if (Platform.OS === 'ios') image.toColourspace('rgb16');
    const data = await image.toFormat(format).toBuffer();
    const path = `/cache/ImageManipulator/${++savedFiles}.${format}`;
    disk.set(path, data);
    const { width, height } = this;
    return { uri: `file://${path}`, width, height, base64: base64 ? data.toString('base64') : null };
  }
}

class Context extends Held {
  source: string | Image = '';
  steps = [(image: Sharp) => image.autoOrient()];

  crop({ originX, originY, ...size }: { originX: number; originY: number; width: number; height: number }) {
    this.steps.push(image => image.extract({ left: originX, top: originY, ...size }));
    return this;
  }

  resize(size: { width: number; height: number }) {
    this.steps.push(image => image.resize({ ...size, fit: 'fill' }));
    return this;
  }

  async renderAsync() {
    const { source } = this;
    if (typeof source !== 'string' && !heldBitmaps.has(source)) throw new Error('The image was already released');
    let bytes = typeof source === 'string' ? disk.get(source.replace('file://', '')) : source.bytes;
    if (!bytes) throw new Error('Could not load the image');
    if (bytes.toString('latin1', 0, 2) === 'BM') bytes = await bmpAsPng(bytes);
    for (const step of this.steps) bytes = await step(open(bytes)).png().toBuffer();
    const { width, height } = await open(bytes).metadata();
    return Object.assign(new Image(), { bytes, width, height });
  }
}

/** expo-image-manipulator's native half, drawn with sharp. */
const mockManipulator = { manipulate: (source: string | Image) => Object.assign(new Context(), { source }) };

jest.mock('expo-image-manipulator/src/NativeImageManipulatorModule', () => mockManipulator);
