import { memo, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useEditorValue, type EditorProps } from '../../../hooks/useEditor';
import { editorStrings } from '../../../strings/editor';
import IconButton from '../../common/buttons/IconButton';
import type { EditorButton } from './buttons';

interface Props extends EditorProps {
  readonly button: EditorButton;
  readonly style?: StyleProp<ViewStyle>;
}

function CommandButton({ editor, button: { name, icon, command }, style }: Props): ReactElement | null {
  const shown = useEditorValue(editor, () => command.shown?.(editor) ?? true);
  const enabled = useEditorValue(editor, () => command.enabled?.(editor) ?? true);
  const on = useEditorValue(editor, () => command.on?.(editor));
  if (!shown) return null;
  const [label, caption]: readonly [string, string?] = editorStrings.buttons[name];
  return (
    <IconButton
      icon={icon}
      label={label}
      caption={caption ?? true}
      selected={on}
      once={command.once}
      disabled={!enabled}
      tone={name === 'motifs' ? 'accent' : undefined}
      onPress={() => command.run(editor)}
      style={style}
    />
  );
}

export default memo(CommandButton);
