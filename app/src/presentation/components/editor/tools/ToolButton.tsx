import { memo, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useEditor, type EditorProps } from '../../../store/editorStore';
import { editorStrings } from '../../../strings/editor';
import IconButton from '../../common/buttons/IconButton';
import type { Tool } from './tool';

interface Props extends EditorProps {
  readonly tool: Tool;
  readonly style: StyleProp<ViewStyle>;
}

function ToolButton({ editor, tool, style }: Props): ReactElement {
  const enabled = useEditor(editor, state => tool.enabled?.(state) ?? true);
  const on = useEditor(editor, state => tool.on?.(state));
  const [label, caption]: readonly [string, string?] = editorStrings.tools[tool.name];
  return (
    <IconButton
      icon={tool.icon}
      label={label}
      caption={caption ?? true}
      selected={on}
      once={tool.once}
      disabled={!enabled}
      tone={tool.name === 'motifs' ? 'accent' : undefined}
      onPress={() => tool.run(editor)}
      style={style}
    />
  );
}

export default memo(ToolButton);
