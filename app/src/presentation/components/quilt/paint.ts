import type { OwnFabric } from '@pressleaf/core';
import { useCallback } from 'react';
import type { AppCatalog } from '../../../data/catalog';
import { lightnessOf } from '../../../domain/lightness';
import { useCatalog } from '../../hooks/useCatalog';
import { colors } from '../../theme';

/** How one fabric is drawn. Without a tile it is flat color. */
export interface Paint {
  readonly fabricId: string;
  readonly color: string;
  readonly repeatIn: number;
  readonly tile: ReturnType<AppCatalog['fabricTile']>;
}
export type PaintOf = (fabricId: string) => Paint;

const grayOf = (hex: string): string => `hsl(0, 0%, ${(100 * lightnessOf(hex)).toFixed(1)}%)`;

/**
 * The same function until artwork arrives, so that drawn pieces can be left alone. A design's copies of its `ownFabrics`
 * come before the shelf's, whose widths may have been changed since.
 */
export function usePaints(showValues = false, ownFabrics?: readonly OwnFabric[]): PaintOf {
  const catalog = useCatalog();
  return useCallback(
    fabricId => {
      const own = ownFabrics?.find(({ id }) => id === fabricId) ?? catalog.ownFabrics.get(fabricId);
      const { color, repeatIn } = own ?? catalog.fabric(fabricId) ?? { color: colors.muted, repeatIn: 1 };
      if (showValues) return { fabricId, color: grayOf(color), repeatIn, tile: undefined };
      return {
        fabricId,
        color,
        repeatIn,
        tile: own ? catalog.ownPictures.get(own.pictureId) : catalog.fabricTile(fabricId),
      };
    },
    [catalog, ownFabrics, showValues],
  );
}
