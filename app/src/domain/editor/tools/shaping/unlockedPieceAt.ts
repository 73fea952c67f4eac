import { selectedIds, selectObjects, placementsOf, type PlacedPiece, type Point } from '@pressleaf/core';
import type { Editor } from '../../Editor';
import { nameOfPiece } from '../../names';
import { hitAt } from '../touchTargets';

const words = { locked: (name: string) => `${name} is locked. Unlock it to change its shape.` };

/** The piece under a finger. If it is locked, or grouped with something that is, the quilter is told so instead. */
export function unlockedPieceAt(editor: Editor, at: Point): PlacedPiece | undefined {
  const hit = hitAt(editor, at);
  if (hit.kind !== 'piece') return undefined;
  const { design } = editor.state;
  const unit = placementsOf(design, selectedIds(selectObjects(design, [hit.piece.placement.objectId])));
  if (!unit.some(({ locked }) => locked)) return hit.piece;
  editor.host.notify(words.locked(nameOfPiece(design, hit.piece)), 'info');
  return undefined;
}
