import { createCanvas } from '@napi-rs/canvas';
import type { Motif } from '@pressleaf/core';
import type { ArtCatalog } from '../catalog/artCatalog';
import { motifPicture } from './motifPicture';

/** Neither light nor dark batiks vanish against it. */
export const NEUTRAL_GROUND = '#dcdcd3';
const PAGE_PX = 1280;
const CAPTION_PX = 24;

interface SheetCell {
  readonly motif: Motif;
  readonly caption: string;
}

export interface SheetLayout {
  readonly cell: number;
  readonly columns: number;
}

export const cellsPerPage = ({ cell, columns }: SheetLayout): number =>
  columns * Math.max(1, Math.floor(PAGE_PX / (cell + CAPTION_PX)));

/** One page, as a PNG. */
export async function contactSheet(
  cells: readonly SheetCell[],
  catalog: ArtCatalog,
  layout: SheetLayout,
): Promise<Buffer> {
  const { cell } = layout;
  const columns = Math.min(layout.columns, cells.length);
  const canvas = createCanvas(columns * cell, Math.ceil(cells.length / columns) * (cell + CAPTION_PX));
  const context = canvas.getContext('2d');
  context.fillStyle = NEUTRAL_GROUND;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = '#222';
  context.font = `${cell < 300 ? 12 : 15}px "DejaVu Sans", Arial, sans-serif`;
  context.textAlign = 'center';
  for (const [index, { motif, caption }] of cells.entries()) {
    const left = (index % columns) * cell;
    const top = Math.floor(index / columns) * (cell + CAPTION_PX);
    context.drawImage(await motifPicture(motif, catalog, cell), left, top);
    context.fillText(caption, left + cell / 2, top + cell + CAPTION_PX / 2, cell - 8);
  }
  return canvas.encode('png');
}
