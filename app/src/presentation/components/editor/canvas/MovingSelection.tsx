import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditor, type EditorProps } from '../../../hooks/useEditor';
import LiveTransform from './LiveTransform';
import { inverseTransformStyle, transformStyle } from './transformStyles';

/**
 * Makes the selection's layer follow a drag. Android drops any slant from a single view's transform, so a stretch along
 * a tilted line takes three: one to turn the layer onto that line, one to stretch it, and one to turn it back.
 */
export default function MovingSelection({
  editor,
  children,
}: EditorProps & { readonly children: ReactNode }): ReactElement {
  const { dragPreview } = editor;
  const finished = useEditor(dragPreview, preview => preview.finished);
  const finishedStretch = useEditor(dragPreview, preview => preview.finishedStretch);
  const line = useEditor(dragPreview, preview => preview.stretchLine);
  return (
    <LiveTransform live={dragPreview.liveTransform} drawn={finished}>
      <View style={[styles.fill, { transform: transformStyle(line) }]}>
        <LiveTransform live={dragPreview.liveStretch} drawn={finishedStretch}>
          <View style={[styles.fill, { transform: inverseTransformStyle(line) }]}>{children}</View>
        </LiveTransform>
      </View>
    </LiveTransform>
  );
}

const styles = StyleSheet.create({ fill: { ...StyleSheet.absoluteFill, transformOrigin: 'top left' } });
