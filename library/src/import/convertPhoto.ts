import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { quietFabrics, runWhole, type Fabric, type Pixels } from '@pressleaf/core';
import {
  finishPhoto,
  layOutPhoto,
  planPhoto,
  studyPhoto,
  workingSize,
  type PhotoSettings,
} from '@pressleaf/core/photo';
import sharp from 'sharp';
import type { Conversion } from './convertSvg';
import { ImportError } from './ImportError';

export type PhotoCounts = Pick<PhotoSettings, 'pieceCount' | 'fabricCount'>;

export const isPhoto = (file: string): boolean => /\.(jpe?g|png|webp|gif|tiff?|avif|hei[cf])$/i.test(file);

/** sharp is built without HEIC, which iPhones save. */
async function open(file: string): Promise<sharp.Sharp> {
  if (!/\.hei[cf]$/i.test(file)) return sharp(file, { autoOrient: true, failOn: 'error' });
  const { default: decodeHeic } = await import('heic-decode');
  const { data, width, height } = await decodeHeic({ buffer: fs.readFileSync(file) });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/** Upright, and at the size that the conversion works at. */
export async function readPhoto(file: string, sizeIn: number): Promise<Pixels> {
  if (!fs.existsSync(file)) throw new ImportError('There is no such file', 'Check its name');
  try {
    const photo = await open(file);
    const size = workingSize((await photo.metadata()).autoOrient, sizeIn);
    const data = await photo
      .resize({ ...size, fit: 'fill' })
      .toColourspace('srgb')
      .ensureAlpha()
      .raw()
      .toBuffer();
    return { ...size, data };
  } catch {
    throw new ImportError('It is damaged, or is not a picture', 'Save it again as a JPEG or PNG');
  }
}

/** The app's own conversion, of the whole photo in true color. */
export async function convertPhoto(
  file: string,
  sizeIn: number,
  fabrics: readonly Fabric[],
  counts: PhotoCounts,
): Promise<Conversion> {
  const plan = runWhole(planPhoto(runWhole(studyPhoto(await readPhoto(file, sizeIn)))));
  const layers = runWhole(layOutPhoto(plan, { ...counts, sizeIn, fabrics: quietFabrics(fabrics) }));
  const { widthIn, heightIn, minScale, pieces } = runWhole(finishPhoto(layers, 'Photo', new Date(), randomUUID)).motif;
  return { geometry: { widthIn, heightIn, minScale, pieces }, matches: new Map(), notes: [] };
}
