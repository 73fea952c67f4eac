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

  async saveAsync({ format }: { format: 'png' | 'jpeg' }) {
    const { data, info } = await open(this.bytes).toFormat(format).toBuffer({ resolveWithObject: true });
    const path = `/cache/ImageManipulator/${++savedFiles}.${format}`;
    disk.set(path, data);
    return { uri: `file://${path}`, width: info.width, height: info.height, base64: data.toString('base64') };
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
    let bytes = typeof source === 'string' ? disk.get(source.replace('file://', '')) : source.bytes;
    if (!bytes) throw new Error('Could not load the image');
    if (bytes.toString('latin1', 0, 2) === 'BM') bytes = await bmpAsPng(bytes);
    for (const step of this.steps) bytes = await step(open(bytes)).png().toBuffer();
    return Object.assign(new Image(), { bytes });
  }
}

/** expo-image-manipulator's native half, drawn with sharp. */
const mockManipulator = { manipulate: (source: string | Image) => Object.assign(new Context(), { source }) };

jest.mock('expo-image-manipulator/src/NativeImageManipulatorModule', () => mockManipulator);
