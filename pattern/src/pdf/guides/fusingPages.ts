import type { Tile, TiledSheet } from '../../layout/tiling';
import type { Booklet } from '../Booklet';
import { drawTilePage } from './tilePage';

export const FUSING_TITLE = 'Fusing guide';

export function drawFusingTile(booklet: Booklet, sheet: TiledSheet, tile: Tile): void {
  const note = 'Print on plain paper. Pale dashes are covered edges, and thick gray lines are seams.';
  drawTilePage(booklet, { title: FUSING_TITLE, facing: 'Not reversed · full size', note }, sheet, tile);
}
