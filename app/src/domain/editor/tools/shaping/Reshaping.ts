import { editableOutline, pointsOn, reshapePiece, type EditableOutline, type PlacedPiece } from '@pressleaf/core';
import type { Editor } from '../../Editor';
import { pickedOrSelected } from '../../editState';
import { nameOfPiece } from '../../names';
import { stepLabel } from '../../stepNames';
import { HANDLE_TARGET } from '../touchTargets';

/** An undo makes a new placement that equals the old one, so placements are compared by their text. */
const keyOf = ({ placement }: PlacedPiece): string => JSON.stringify(placement);

/** The piece that is being reshaped, and its points. They are no part of the design, but an undo brings them back too. */
export class Reshaping {
  private readonly outlines = new Map<string, EditableOutline>();

  constructor(private readonly editor: Editor) {}

  get piece(): PlacedPiece | undefined {
    const pieces = pickedOrSelected(this.editor.state);
    return pieces.length === 1 ? pieces[0] : undefined;
  }

  get fingerIn(): number {
    return HANDLE_TARGET / this.editor.view.camera.scale;
  }

  /** Empty while no piece is picked. */
  get outline(): EditableOutline {
    const { piece } = this;
    if (!piece) return [];
    return this.outlines.get(keyOf(piece)) ?? this.remember(editableOutline(piece, this.fingerIn));
  }

  /** For an outline with other points but the same shape, which takes no undo step. */
  remember(outline: EditableOutline): EditableOutline {
    if (this.piece) this.outlines.set(keyOf(this.piece), outline);
    return outline;
  }

  reshape(outline: EditableOutline): void {
    const { editor, piece } = this;
    if (!piece) return;
    const label = stepLabel('reshape', nameOfPiece(editor.state.design, piece));
    const changed = editor.edit(label, ({ design, newId }) => reshapePiece(design, piece, outline, newId));
    // Making it cuttable may have changed the shape a little, so the points are put on what the piece has become.
    if (changed && this.piece) this.remember(editableOutline(this.piece, this.fingerIn, pointsOn(outline)));
  }
}
