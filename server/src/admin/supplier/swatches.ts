import { readdir } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { printBoldness } from '@pressleaf/core';
import sharp from 'sharp';
import { OperatorError } from '../../shared/errors';
import { looseKey } from '../../shared/text';
import { readAsJpeg } from '../inputs';

const TILE_SIDE_PX = 512;
const PICTURE = /^[^.].*\.(jpe?g|png|webp|tiff?)$/i;

export interface Swatch {
  readonly tile: Buffer;
  /** Its mean, as hex. */
  readonly color: string;
  readonly boldness: number;
}

/** Pictures named by SKU, whatever their case and punctuation. */
export class SwatchFolder {
  private constructor(private readonly files: readonly { path: string; key: string }[]) {}

  static async open(folder = ''): Promise<SwatchFolder> {
    const names = folder ? (await readdir(folder)).filter(name => PICTURE.test(name)) : [];
    return new SwatchFolder(names.map(name => ({ path: join(folder, name), key: looseKey(parse(name).name) })));
  }

  async swatchFor(sku: string): Promise<Swatch | undefined> {
    const key = looseKey(sku);
    const [file, rival] = this.files.filter(candidate => candidate.key === key);
    if (!file) return undefined;
    if (rival) throw new OperatorError(`both ${file.path} and ${rival.path} could be its swatch. Remove one`);
    const tile = await readAsJpeg(file.path, { width: TILE_SIDE_PX, height: TILE_SIDE_PX });
    const { channels } = await sharp(tile).stats();
    const boldness = printBoldness(await sharp(tile).raw().toBuffer(), 3);
    return { tile, boldness, color: `#${Buffer.from(channels.map(({ mean }) => Math.round(mean))).toString('hex')}` };
  }
}
