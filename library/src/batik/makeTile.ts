import { createHash } from 'node:crypto';
import { printBoldness } from '@pressleaf/core';
import { formatHex } from 'culori';
import sharp from 'sharp';
import { seededRandom } from '../kit/random';
import { Cloth, readDyes } from './cloth';
import { TILE_AREA, TILE_PX } from './field';
import { weave } from './grounds';
import type { Recipe } from './recipes';
import { STYLES } from './styles';

/** Raise this when a change to the maker alters its pictures, so that the next build dyes every tile again. */
const MAKER_VERSION = 1;
const JPEG_QUALITY = 74;

interface Tile {
  readonly jpeg: Buffer;
  /** The mean, as hex. */
  readonly color: string;
  readonly boldness: number;
}

const digestOf = (text: string): Buffer => createHash('sha256').update(text).digest();

/** Covers all that a tile's picture depends on. */
export const recipeHash = ({ id, style, dyes }: Recipe): string =>
  digestOf([MAKER_VERSION, id, style, dyes].join()).toString('hex', 0, 6);

function meanColor(rgb: Buffer): string {
  const mean = (channel: number): number => {
    let sum = 0;
    for (let offset = channel; offset < rgb.length; offset += 3) sum += rgb[offset] ?? 0;
    return sum / TILE_AREA / 255;
  };
  return formatHex({ mode: 'rgb', r: mean(0), g: mean(1), b: mean(2) });
}

export async function makeTile({ id, style, dyes }: Recipe): Promise<Tile> {
  const cloth = new Cloth(readDyes(dyes), seededRandom(digestOf(id).readInt32BE()));
  for (const step of [...STYLES[style].steps, weave]) step(cloth);
  const rgb = cloth.toRgb();
  const jpeg = await sharp(rgb, { raw: { width: TILE_PX, height: TILE_PX, channels: 3 } })
    .jpeg({ quality: JPEG_QUALITY, mozjpeg: true })
    .toBuffer();
  return { jpeg, color: meanColor(rgb), boldness: printBoldness(await sharp(jpeg).raw().toBuffer(), 3) };
}
