import {
  addLettering,
  boundsOf,
  boxCenter,
  countTooSmall,
  hitTest,
  LETTERS_CATEGORY,
  LimitError,
  piecesOf,
  readLettering,
  retypeLettering,
  selectedIds,
  type Alphabet,
  type Draft,
  type ObjectIds,
  type PlacedLettering,
  type PlacedPiece,
  type Point,
  type Words,
} from '@pressleaf/core';
import { contrastingFabricId } from './contrast';
import type { Editor } from './Editor';
import { pickedPiece, selectedUnits, type EditState } from './editState';
import { stepLabel } from './stepNames';

export const LETTERS_TOO_SMALL = 'Some letters are too small to cut. Use shorter lines, or enlarge them on the quilt.';

const isLetter = (piece: PlacedPiece | undefined): boolean => piece?.motif.category === LETTERS_CATEGORY;

/** The selected lettering. In a group that holds several, it is that of the picked piece, or else the one at the back. */
export function selectedLettering(state: EditState, alphabets: readonly Alphabet[]): PlacedLettering | undefined {
  const { design, selected } = state;
  const letter = [pickedPiece(state), ...selected].find(isLetter);
  return letter && selectedUnits(state).length === 1 ? readLettering(design, selected, letter, alphabets) : undefined;
}

/** The fabric that shows at a point of the quilt, apart from some objects. */
function fabricAt({ design, pieces }: EditState, point: Point, ignored: ObjectIds = []): string {
  const hit = hitTest(
    design,
    pieces.filter(({ placement }) => !ignored.includes(placement.objectId)),
    point,
    0,
  );
  if (hit.kind === 'piece') return hit.piece.placement.fabricId;
  const border = design.borders.find(({ id }) => hit.kind === 'border' && id === hit.borderId);
  return border?.fabricId ?? design.backgroundFabricId;
}

function withWords({ state, view, host }: Editor, words: Words, old: PlacedLettering | undefined): Draft {
  const { design, catalog } = state;
  if (old) return retypeLettering(design, catalog, old, words, host.newId);
  const fabricId = contrastingFabricId(catalog, design.backgroundFabricId);
  return addLettering(design, catalog, { ...words, fabricId, at: view.center }, host.newId);
}

export interface LetteringPreview {
  readonly pieces: readonly PlacedPiece[];
  /** The fabric that they lie on. */
  readonly groundId: string;
  /** Why there are no pieces, if there are none. */
  readonly refusal?: string;
}

/** The letters as they would lie on the quilt. */
export function previewLettering(editor: Editor, words: Words, old?: PlacedLettering): LetteringPreview {
  const { state } = editor;
  try {
    const { design, selection } = withWords(editor, { ...words, isPreview: true }, old);
    const others = new Set(selectedIds(state.selection));
    const pieces = piecesOf(
      design,
      state.catalog,
      selectedIds(selection).filter(id => !others.has(id)),
    );
    const groundId = old ? fabricAt(state, boxCenter(boundsOf(pieces)), old.objectIds) : design.backgroundFabricId;
    return { pieces, groundId };
  } catch (error) {
    if (error instanceof LimitError)
      return { pieces: [], groundId: state.design.backgroundFabricId, refusal: error.message };
    throw error;
  }
}

export const isSameWords = (a: Words, b: Words): boolean =>
  a.text.trim() === b.text.trim() && a.alphabet === b.alphabet && a.arcDeg === b.arcDeg;

/** Adds the words, or sets them in place of old ones, as one undo step. Returns why not, if that is refused. */
export function applyLettering(editor: Editor, words: Words, old?: PlacedLettering): string | undefined {
  if (old && isSameWords(old, words)) return undefined;
  const label = stepLabel(old ? 'retype' : 'add', `“${words.text.trim().replace(/\s+/g, ' ')}”`);
  const refusal = editor.attempt(label, () => withWords(editor, words, old));
  if (refusal) return refusal;
  const { selected } = editor.state;
  editor.view.showWhole(boundsOf(selected));
  if (countTooSmall(selected.filter(isLetter)) > 0) editor.host.notify(LETTERS_TOO_SMALL, 'info');
  return undefined;
}
