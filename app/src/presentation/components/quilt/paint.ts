import { clamp } from '@pressleaf/core';
import type { AppCatalog } from '../../../data/catalog';
import { lightnessOf } from '../../../data/catalog/lightness';
import { colors } from '../../theme';

/** How one fabric is drawn. Without a tile it is flat colour. */
export interface Paint {
  readonly fabricId: string;
  readonly color: string;
  readonly repeatIn: number;
  readonly tile: ReturnType<AppCatalog['fabricTile']>;
}
export type PaintOf = (fabricId: string) => Paint;

export const CUT_EDGE = 'rgba(20, 10, 10, 0.3)';

/** A thread wide on the cloth, within what reads as a faint line on screen. Half of it lies under the piece. */
export const cutEdgeIn = (pointsPerInch: number): number =>
  clamp(0.05 * pointsPerInch, { min: 0.9, max: 3 }) / pointsPerInch;

const grayOf = (hex: string): string => `hsl(0, 0%, ${(100 * lightnessOf(hex)).toFixed(1)}%)`;

export const painter =
  (catalog: AppCatalog, showValues = false): PaintOf =>
  fabricId => {
    const { color, repeatIn } = catalog.fabric(fabricId) ?? { color: colors.muted, repeatIn: 1 };
    if (showValues) return { fabricId, color: grayOf(color), repeatIn, tile: undefined };
    return { fabricId, color, repeatIn, tile: catalog.fabricTile(fabricId) };
  };
