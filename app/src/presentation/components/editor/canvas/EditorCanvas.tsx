import { finishedSize, formatSize, quiltBox } from '@pressleaf/core';
import { memo, useEffectEvent, useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { boxToScreen, type Viewport } from '../../../../domain/editor/canvas/camera';
import { useContainerSize } from '../../../hooks/useContainerSize';
import { useEditor, type EditorProps } from '../../../hooks/useEditor';
import { editorStrings } from '../../../strings/editor';
import DragGuides from './DragGuides';
import LiveTransform from './LiveTransform';
import SceneLayers from './SceneLayers';
import { placedAt } from './surfaces';
import Surround from './Surround';
import ToolOverlay from './ToolOverlay';
import TraceLayer from './TraceLayer';
import { useCanvasInput } from './useCanvasInput';
import { useWallColor } from './useWallColor';

/** Tells a screen reader where the quilt is. Its user selects in Layers, and moves things in Size & angle. */
function QuiltLabel({ editor }: EditorProps): ReactElement {
  const design = useEditor(editor, state => state.design);
  const camera = useEditor(editor.view, state => state.camera);
  const label = editorStrings.canvas.quilt(formatSize(finishedSize(design)));
  return <View accessible role="img" aria-label={label} style={placedAt(boxToScreen(camera, quiltBox(design)))} />;
}

const Drawing = memo(function Drawing({ editor }: EditorProps): ReactElement | null {
  const camera = useEditor(editor.view, state => state.painted.camera);
  const measured = useEditor(editor.view, state => state.viewport.width > 0);
  if (!measured) return null;
  return (
    <View style={styles.drawing}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <LiveTransform live={editor.view.liveCamera} drawn={camera}>
          <Surround editor={editor}>
            <SceneLayers editor={editor} />
            <TraceLayer editor={editor} lies="over" />
          </Surround>
        </LiveTransform>
      </View>
      <QuiltLabel editor={editor} />
      <ToolOverlay editor={editor} />
      <DragGuides editor={editor} />
    </View>
  );
});

interface Props extends EditorProps {
  /** The strip along the top that the whole quilt keeps out of. It is read when the canvas changes size. */
  readonly topInset: number;
}

export default function EditorCanvas({ editor, topInset }: Props): ReactElement {
  const [viewport, onLayout] = useContainerSize();
  const { gesture, wheelProps } = useCanvasInput(editor.touches);
  const backgroundColor = useWallColor(editor);
  const resize = useEffectEvent((measured: Viewport) => editor.view.resize(measured, topInset));
  useLayoutEffect(() => {
    if (viewport) resize(viewport);
  }, [viewport]);
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="canvas"
        collapsable={false}
        onLayout={onLayout}
        style={[styles.wall, { backgroundColor }]}
        {...wheelProps}
      >
        <Drawing editor={editor} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  wall: { flex: 1, overflow: 'hidden' },
  drawing: { flex: 1, pointerEvents: 'none' },
});
