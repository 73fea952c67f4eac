import { selectedIds, unitsOf, type PlacedPiece, type Placement, type QuiltObject } from '@pressleaf/core';
import type { EditState } from '../editState';

/** What a row passes when it moves one place: another object, the borders, or nothing at the end of the list. */
export type Neighbor = Placement | 'borders' | undefined;

export interface UnitRow {
  readonly kind: 'unit';
  readonly key: string;
  readonly unit: QuiltObject;
  readonly selected: boolean;
  readonly inFront: Neighbor;
  readonly behind: Neighbor;
}

export type LayerRow =
  | UnitRow
  | { readonly kind: 'piece'; readonly key: string; readonly piece: PlacedPiece; readonly selected: boolean }
  | {
      readonly kind: 'borders' | 'background';
      readonly key: string;
      readonly fabricId: string;
      readonly selected: boolean;
    };

/** Front to back. An object selected by itself lists its pieces, once it is opened or one of them is picked. */
export function layerRows({ design, pieces, selection, selected }: EditState, openedKey: string | null): LayerRow[] {
  const ids = new Set(selectedIds(selection));
  const pickedId = selection.kind === 'objects' ? selection.placementId : undefined;
  const [border] = design.borders;
  const units = unitsOf(design, pieces).reverse();
  const isTucked = (unit: QuiltObject): boolean => unit.pieces[0].placement.underBorders;
  const layers = [...units.filter(unit => !isTucked(unit)), ...(border ? [border] : []), ...units.filter(isTucked)];
  const neighborAt = (index: number, end: 0 | -1): Neighbor => {
    const layer = layers[index];
    return layer && ('pieces' in layer ? layer.pieces.at(end)?.placement : 'borders');
  };

  const rows = layers.flatMap((layer, index): LayerRow[] => {
    if (!('pieces' in layer)) {
      return [{ kind: 'borders', key: 'borders', fabricId: layer.fabricId, selected: selection.kind === 'border' }];
    }
    const isSelected = ids.has(layer.pieces[0].placement.objectId);
    const alone = isSelected && selected.length === layer.pieces.length && selected.length > 1;
    const listed = alone && (layer.id === openedKey || pickedId !== undefined) ? layer.pieces : [];
    return [
      {
        kind: 'unit',
        key: layer.id,
        unit: layer,
        selected: isSelected,
        inFront: neighborAt(index - 1, -1),
        behind: neighborAt(index + 1, 0),
      },
      ...listed
        .map((piece): LayerRow => ({
          kind: 'piece',
          key: piece.placement.id,
          piece,
          selected: piece.placement.id === pickedId,
        }))
        .reverse(),
    ];
  });
  const fabricId = design.backgroundFabricId;
  return [...rows, { kind: 'background', key: 'background', fabricId, selected: selection.kind === 'background' }];
}

/** The picked piece's row, or else the first that is selected. */
export const selectedRowIndex = (rows: readonly LayerRow[]): number =>
  Math.max(
    rows.findIndex(row => row.selected),
    rows.findIndex(row => row.selected && row.kind === 'piece'),
  );
