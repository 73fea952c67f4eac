import type { Motif } from '@pressleaf/core';
import type { ComponentType, ReactElement } from 'react';
import type { SheetName } from '../../../../domain/editor/panels/panelRules';
import { placeMotif } from '../../../../domain/editor/placeMotif';
import { useEditor, type EditorProps, type EditorSheetProps } from '../../../hooks/useEditor';
import HelpSheet from '../../help/HelpSheet';
import MotifPickerSheet from '../../motifPicker/MotifPickerSheet';
import BlockSizeSheet from './BlockSizeSheet';
import InfoSheet from './InfoSheet';
import LetteringSheet from './LetteringSheet';
import PhotoSheet from './PhotoSheet';
import RenameSheet from './RenameSheet';
import SaveMotifSheet from './SaveMotifSheet';

function MotifsSheet({ editor, onClose }: EditorSheetProps): ReactElement {
  const place = (motif: Motif): void => {
    placeMotif(editor, motif);
    onClose();
  };
  return <MotifPickerSheet onPick={place} onClose={onClose} />;
}

const SHEETS: Readonly<Record<SheetName, ComponentType<EditorSheetProps>>> = {
  motifs: MotifsSheet,
  lettering: LetteringSheet,
  photo: PhotoSheet,
  retype: props => <LetteringSheet {...props} retype />,
  size: BlockSizeSheet,
  info: InfoSheet,
  help: HelpSheet,
  rename: RenameSheet,
  saveMotif: SaveMotifSheet,
};

/** Whichever sheet is open. */
export default function EditorSheets({ editor }: EditorProps): ReactElement | null {
  const sheet = useEditor(editor.panels, state => state.sheet);
  const Sheet = sheet && SHEETS[sheet];
  return Sheet && <Sheet editor={editor} onClose={() => editor.panels.closeSheet()} />;
}
