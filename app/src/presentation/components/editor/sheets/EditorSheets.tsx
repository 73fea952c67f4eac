import { addMotif, type Motif } from '@pressleaf/core';
import type { ReactElement } from 'react';
import { newId } from '../../../../data/newId';
import { useEditor } from '../../../store/editorStore';
import { stepLabel } from '../../../strings/editor';
import MotifPickerSheet from '../../motifPicker/MotifPickerSheet';
import type { StageProps } from '../canvas/Stage';
import BlockSizeSheet from './BlockSizeSheet';
import InfoSheet from './InfoSheet';
import LetteringSheet from './LetteringSheet';

/** Whichever sheet is open. */
export default function EditorSheets({ stage }: StageProps): ReactElement | null {
  const { editor } = stage;
  const sheet = useEditor(editor, state => state.sheet);
  const close = (): void => editor.arrange({ sheet: null });
  const place = (motif: Motif): void => {
    editor.edit(stepLabel('add', motif.title), ({ design }) => addMotif(design, motif, stage.center, newId));
    close();
  };
  switch (sheet) {
    case 'motifs':
      return <MotifPickerSheet onPick={place} onClose={close} />;
    case 'lettering':
      return <LetteringSheet editor={editor} at={stage.center} onClose={close} />;
    case 'size':
      return <BlockSizeSheet editor={editor} onClose={close} />;
    case 'info':
      return <InfoSheet stage={stage} onClose={close} />;
    case null:
      return null;
  }
}
