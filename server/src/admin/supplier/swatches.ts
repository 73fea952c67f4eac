import { readdir } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { groupBy, printBoldness } from '@pressleaf/core';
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

/** Pictures named by SKU, or by manufacturer and SKU, whatever their case and punctuation. */
export class SwatchFolder {
  private constructor(private readonly files: ReadonlyMap<string, string[]>) {}

  static async open(folder = ''): Promise<SwatchFolder> {
    const names = folder ? (await readdir(folder)).filter(name => PICTURE.test(name)) : [];
    const paths = names.map(name => join(folder, name));
    return new SwatchFolder(groupBy(paths, path => looseKey(parse(path).name)));
  }

  /** `isShared` says that another manufacturer in the list has this SKU too. */
  async swatchFor(manufacturer: string, sku: string, isShared: boolean): Promise<Swatch | undefined> {
    const byMaker = this.files.get(looseKey(manufacturer + sku));
    const [file, rival] = byMaker ?? this.files.get(looseKey(sku)) ?? [];
    if (!file) return undefined;
    if (isShared && !byMaker) {
      throw new OperatorError(
        `two manufacturers have this SKU, so name its picture "${manufacturer} ${parse(file).base}"`,
      );
    }
    if (rival) throw new OperatorError(`both ${file} and ${rival} could be its swatch. Remove one`);
    const tile = await readAsJpeg(file, { width: TILE_SIDE_PX, height: TILE_SIDE_PX });
    const { channels } = await sharp(tile).stats();
    const boldness = printBoldness(await sharp(tile).raw().toBuffer(), 3);
    return { tile, boldness, color: `#${Buffer.from(channels.map(({ mean }) => Math.round(mean))).toString('hex')}` };
  }
}
