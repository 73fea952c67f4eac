import {
  movePast,
  selectedIds,
  setUnderBorders,
  unitIdOf,
  unitsOf,
  type Design,
  type PlacedPiece,
  type Placement,
  type QuiltObject,
  type Toward,
} from '@pressleaf/core';
import { editStack, STACK_STEPS } from '../commands/stackCommands';
import type { Editor } from '../Editor';
import type { EditState } from '../editState';
import { nameOfPieces } from '../names';

/** What a row passes when it moves one place: another object, the borders, or nothing at the end of the list. */
type Neighbor = Placement | 'borders' | undefined;

export interface UnitRow {
  readonly kind: 'unit';
  readonly key: string;
  /** The whole object or group. */
  readonly unit: QuiltObject;
  /** Those of its pieces that lie at this depth. A group has a row for each depth, when other things lie between. */
  readonly pieces: QuiltObject['pieces'];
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

/** Back to front, each unbroken stretch of the stack that belongs to one object or group. */
function layersOf(design: Design, pieces: readonly PlacedPiece[]): QuiltObject[] {
  const layers: { id: string; pieces: [PlacedPiece, ...PlacedPiece[]] }[] = [];
  for (const piece of pieces) {
    const id = unitIdOf(design, piece.placement);
    const last = layers.at(-1);
    if (last?.id === id && last.pieces[0].placement.underBorders === piece.placement.underBorders)
      last.pieces.push(piece);
    else layers.push({ id, pieces: [piece] });
  }
  return layers;
}

/** Front to back. An object selected by itself lists its pieces, once it is opened or one of them is picked. */
export function layerRows({ design, pieces, selection, selected }: EditState, openedKey: string | null): LayerRow[] {
  const ids = new Set(selectedIds(selection));
  const pickedId = selection.kind === 'objects' ? selection.placementId : undefined;
  const [border] = design.borders;
  const wholeUnits = new Map(unitsOf(design, pieces).map(unit => [unit.id, unit]));
  const units = layersOf(design, pieces).reverse();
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
    const key = layer.pieces[0].placement.objectId;
    const unit = wholeUnits.get(layer.id) ?? layer;
    const isSelected = ids.has(key);
    const alone = isSelected && selected.length === unit.pieces.length && selected.length > 1;
    const listed = alone && (key === openedKey || pickedId !== undefined) ? layer.pieces : [];
    return [
      {
        kind: 'unit',
        key,
        unit,
        pieces: layer.pieces,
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

export function moveRow(editor: Editor, row: UnitRow, toward: Toward): void {
  const neighbor = toward === 'front' ? row.inFront : row.behind;
  const ids = row.pieces.map(piece => piece.placement.objectId);
  editStack(editor, STACK_STEPS[toward], nameOfPieces(editor.state.design, row.pieces), ({ design }) =>
    typeof neighbor === 'object'
      ? movePast(design, ids, neighbor, toward)
      : setUnderBorders(design, ids, toward === 'back'),
  );
}

/** The picked piece's row, or else the first that is selected. */
export const selectedRowIndex = (rows: readonly LayerRow[]): number =>
  Math.max(
    rows.findIndex(row => row.selected),
    rows.findIndex(row => row.selected && row.kind === 'piece'),
  );
