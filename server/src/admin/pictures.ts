import sharp, { type ResizeOptions } from 'sharp';
import { OperatorError } from '../shared/errors';

export async function readAsJpeg(file: string, size: ResizeOptions): Promise<Buffer> {
  try {
    return await sharp(file).autoOrient().resize(size).flatten({ background: 'white' }).jpeg().toBuffer();
  } catch (cause) {
    throw new OperatorError(`${file} could not be read as a picture. Use a JPEG or PNG`, { cause });
  }
}
