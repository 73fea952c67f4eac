import { finishedSize, formatSize, quiltBox } from '@pressleaf/core';
import { memo, useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useContainerSize } from '../../../hooks/useContainerSize';
import { useEditor } from '../../../store/editorStore';
import { editorStrings } from '../../../strings/editor';
import { colors } from '../../../theme';
import { useCanvasInput } from '../gestures/useCanvasInput';
import { boxToScreen } from './camera';
import Carrier from './Carrier';
import DragSigns from './DragSigns';
import { placedAt } from './SceneLayer';
import SceneLayers from './SceneLayers';
import SelectionHandles from './SelectionHandles';
import SelectionOutline from './SelectionOutline';
import { useStage, type StageProps } from './Stage';
import Surround from './Surround';

/** Tells a screen reader where the quilt is. The Layers and Adjust panels do for its user all that fingers do here. */
function QuiltLabel({ stage }: StageProps): ReactElement {
  const design = useEditor(stage.editor, state => state.design);
  const camera = useStage(stage, state => state.camera);
  const label = editorStrings.canvas.quilt(formatSize(finishedSize(design)));
  return <View accessible role="img" aria-label={label} style={placedAt(boxToScreen(camera, quiltBox(design)))} />;
}

function Drawing({ stage }: StageProps): ReactElement | null {
  const camera = useStage(stage, state => state.camera);
  const measured = useStage(stage, state => state.viewport.width > 0);
  if (!measured) return null;
  return (
    <View style={styles.drawing}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Carrier live={stage.liveCamera} drawn={camera}>
          <Surround stage={stage}>
            <SceneLayers stage={stage} />
          </Surround>
          <SelectionOutline stage={stage} />
        </Carrier>
      </View>
      <QuiltLabel stage={stage} />
      <SelectionHandles stage={stage} />
      <DragSigns stage={stage} />
    </View>
  );
}

function EditorCanvas({ stage }: StageProps): ReactElement {
  const [viewport, onLayout] = useContainerSize();
  const { gesture, wheelProps } = useCanvasInput(stage);
  useLayoutEffect(() => {
    if (viewport) stage.resize(viewport);
  }, [stage, viewport]);
  return (
    <GestureDetector gesture={gesture}>
      <View testID="canvas" collapsable={false} onLayout={onLayout} style={styles.wall} {...wheelProps}>
        <Drawing stage={stage} />
      </View>
    </GestureDetector>
  );
}

export default memo(EditorCanvas);

const styles = StyleSheet.create({
  wall: { flex: 1, overflow: 'hidden', backgroundColor: colors.wall },
  drawing: { flex: 1, pointerEvents: 'none' },
});
