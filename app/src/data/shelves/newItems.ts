import {
  FABRIC_PHOTO_PX,
  lookOfTile,
  makeFabricTile,
  runInSlices,
  type Box,
  type Pixels,
  type ShelfFabric,
  type ShelfMotif,
  type SliceOptions,
} from '@pressleaf/core';
import { importedMotifsSchema, type ImportedMotif, type MotifImport } from '@pressleaf/core/api';
import { services, type PickedFile, type Picture } from '../../domain/services';
import { api } from '../api/client';
import { newId } from '../newId';
import { fabricPictures } from '.';

/** About what a phone sees from a foot away. */
const USUAL_PHOTO_WIDTH_IN = 10;

export const newItemDetails = (name: string): Pick<ShelfMotif, 'id' | 'name' | 'addedAt'> => ({
  id: newId(),
  name,
  addedAt: new Date().toISOString(),
});

/** Undefined if it is cancelled. */
export async function tileFromPhoto(photo: Picture, crop: Box, options: SliceOptions): Promise<Pixels | undefined> {
  const square = await services().pictures.readPixels(photo, crop, { width: FABRIC_PHOTO_PX, height: FABRIC_PHOTO_PX });
  return runInSlices(makeFabricTile(square), options);
}

/** Stores the tile's picture. The fabric has no name yet, and is on no shelf. */
export const fabricFromTile = async (tile: Pixels): Promise<ShelfFabric> => ({
  ...newItemDetails(''),
  kind: 'fabric',
  pictureId: await fabricPictures().add(await services().pictures.encodeJpeg(tile)),
  ...lookOfTile(tile),
  photoWidthIn: USUAL_PHOTO_WIDTH_IN,
  repeatIn: (USUAL_PHOTO_WIDTH_IN * tile.width) / FABRIC_PHOTO_PX,
});

/** One motif for each page of the drawing. */
export async function importSvg({ name: fileName, base64: svg }: PickedFile, sizeIn: number): Promise<ImportedMotif[]> {
  const request: MotifImport = { fileName, svg, sizeIn };
  return (await api.post('/motif-imports', importedMotifsSchema, request)).items;
}

export const motifFromImport = ({ geometry }: ImportedMotif, name: string): ShelfMotif => ({
  ...newItemDetails(name),
  ...geometry,
  kind: 'motif',
  tags: [],
  ownFabrics: [],
});
