import type { AppCatalog } from '../../../data/catalog';
import { colors } from '../../theme';

/** How one fabric is drawn. Without a tile it is flat colour. */
export interface Paint {
  readonly color: string;
  readonly repeatIn: number;
  readonly tile: ReturnType<AppCatalog['fabricTile']>;
}
export type PaintOf = (fabricId: string) => Paint;

export const CUT_EDGE = 'rgba(20, 10, 10, 0.3)';

/** A thread wide on the cloth, within what reads as a faint line on screen. Half of it lies under the piece. */
export const cutEdgeIn = (pointsPerInch: number): number =>
  Math.min(3, Math.max(0.9, 0.05 * pointsPerInch)) / pointsPerInch;

/** A colour's value, from 0 for black to 1 for white. */
export function lightnessOf(hex: string): number {
  const linear = (at: number): number => (parseInt(hex.slice(at, at + 2), 16) / 255) ** 2.2;
  return (0.2126 * linear(1) + 0.7152 * linear(3) + 0.0722 * linear(5)) ** (1 / 2.2);
}

const grayOf = (hex: string): string => `hsl(0, 0%, ${(100 * lightnessOf(hex)).toFixed(1)}%)`;

export const painter =
  (catalog: AppCatalog, showValues = false): PaintOf =>
  fabricId => {
    const { color, repeatIn } = catalog.fabric(fabricId) ?? { color: colors.muted, repeatIn: 1 };
    if (showValues) return { color: grayOf(color), repeatIn, tile: undefined };
    return { color, repeatIn, tile: catalog.fabricTile(fabricId) };
  };
