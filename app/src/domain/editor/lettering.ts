import {
  addLetteringInSteps,
  boundsOf,
  boxCenter,
  countTooSmall,
  fabricIdAt,
  LETTERS_CATEGORY,
  LimitError,
  piecesOf,
  readLettering,
  retypeLettering,
  runWhole,
  selectedIds,
  type Alphabet,
  type Draft,
  type PlacedLettering,
  type PlacedPiece,
  type Words,
  type Work,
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

/** The design with the words on it, or why they cannot go there. */
function* withWords({ state, view, host }: Editor, words: Words, old?: PlacedLettering): Work<Draft | string> {
  const { design, catalog } = state;
  try {
    if (old) return yield* retypeLettering(design, catalog, old, words, host.newId);
    const fabricId = contrastingFabricId(catalog, design.backgroundFabricId);
    return yield* addLetteringInSteps(design, catalog, { ...words, fabricId, at: view.center }, host.newId);
  } catch (error) {
    if (error instanceof LimitError) return error.message;
    throw error;
  }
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
  const { backgroundFabricId } = state.design;
  const draft = runWhole(withWords(editor, { ...words, isPreview: true }, old));
  if (typeof draft === 'string') return { pieces: [], groundId: backgroundFabricId, refusal: draft };
  const others = new Set(selectedIds(state.selection));
  const letterIds = selectedIds(draft.selection).filter(id => !others.has(id));
  const pieces = piecesOf(draft.design, state.catalog, letterIds);
  if (!old) return { pieces, groundId: backgroundFabricId };
  const ground = state.pieces.filter(({ placement }) => !old.objectIds.includes(placement.objectId));
  return { pieces, groundId: fabricIdAt(state.design, ground, boxCenter(boundsOf(pieces))) };
}

export const isSameWords = (a: Words, b: Words): boolean =>
  a.text.trim() === b.text.trim() && a.alphabet === b.alphabet && a.arcDeg === b.arcDeg;

/**
 * Adds the words, or sets them in place of old ones, as one undo step. It gives the reason if that is refused.
 * Joining a script takes a moment for each word, so run it in slices.
 */
export function* applyLettering(editor: Editor, words: Words, old?: PlacedLettering): Work<string | undefined> {
  if (old && isSameWords(old, words)) return undefined;
  const { design } = editor.state;
  const draft = yield* withWords(editor, words, old);
  if (typeof draft === 'string') return draft;
  // A change that arrived from another device meanwhile must not be overwritten.
  if (editor.state.design !== design) return yield* applyLettering(editor, words, old);
  const label = stepLabel(old ? 'retype' : 'add', `“${words.text.trim().replace(/\s+/g, ' ')}”`);
  const refusal = editor.attempt(label, () => draft);
  if (refusal) return refusal;
  const { selected } = editor.state;
  editor.view.showWhole(boundsOf(selected));
  if (countTooSmall(selected.filter(isLetter)) > 0) editor.host.notify(LETTERS_TOO_SMALL, 'info');
  return undefined;
}
