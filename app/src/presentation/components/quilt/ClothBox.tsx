import { boxContainsBox, boxHeight, boxWidth, framePath, type Box, type ClothLayout } from '@pressleaf/core';
import type { ReactElement } from 'react';
import ClothFill from './ClothFill';
import type { PaintOf } from './paint';

interface Props {
  readonly box: Box;
  readonly hole?: Box;
  readonly fabricId: string;
  readonly paintOf: PaintOf;
}

export const tilesOver = (box: Box, tileSide: number): ClothLayout => ({
  origin: { x: box.left, y: box.top },
  tileSide,
  columns: Math.ceil(boxWidth(box) / tileSide),
  rows: Math.ceil(boxHeight(box) / tileSide),
});

/** The background, or with a hole, a border. */
export default function ClothBox({ box, hole, fabricId, paintOf }: Props): ReactElement {
  const paint = paintOf(fabricId);
  const tileSide = paint.repeatIn;
  const pathData = framePath(box, hole);
  const layout = tilesOver(box, tileSide);
  const needsTile = (left: number, top: number): boolean =>
    !hole || !boxContainsBox(hole, { left, top, right: left + tileSide, bottom: top + tileSide });
  // Android keeps a mounted clip, so a new size mounts a new one.
  return <ClothFill pathData={pathData} paint={paint} layout={layout} needsTile={needsTile} />;
}
