import { countTooSmall } from '@pressleaf/core';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useEditor, type EditorProps } from '../../../hooks/useEditor';
import { commonStrings } from '../../../strings/common';
import { panelStrings } from '../../../strings/editorPanels';
import Text from '../../common/basics/Text';
import Button from '../../common/buttons/Button';
import Panel from './Panel';

interface Props extends EditorProps {
  readonly title: string;
  readonly children: ReactNode;
}

/** A panel that tries repeats on the quilt. It can be cancelled, and says when they have become too small to cut. */
export default function TrialPanel({ editor, title, children }: Props): ReactElement {
  const selected = useEditor(editor, state => state.selected);
  const tooSmall = useMemo(() => countTooSmall(selected), [selected]);
  const cancel = (): void => {
    editor.cancelTries();
    Keyboard.dismiss();
  };
  const warning = (
    <Text role="alert" variant="small" tone="danger">
      {panelStrings.repeat.tooSmall(tooSmall)}
    </Text>
  );
  return (
    <Panel
      editor={editor}
      title={title}
      action={<Button compact variant="quiet" label={commonStrings.cancel} onPress={cancel} />}
      footer={tooSmall > 0 && warning}
    >
      {children}
    </Panel>
  );
}
