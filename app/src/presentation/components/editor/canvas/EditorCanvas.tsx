import { finishedSize, formatSize, quiltBox } from '@pressleaf/core';
import { memo, useEffectEvent, useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useContainerSize } from '../../../hooks/useContainerSize';
import { useEditor } from '../../../store/editorStore';
import { editorStrings } from '../../../strings/editor';
import { colors } from '../../../theme';
import { useCanvasInput } from '../gestures/useCanvasInput';
import { boxToScreen, type Viewport } from './camera';
import Carrier from './Carrier';
import DragSigns from './DragSigns';
import SceneLayers from './SceneLayers';
import SelectionHandles from './SelectionHandles';
import SelectionOutline from './SelectionOutline';
import { useStage, type StageProps } from './Stage';
import { placedAt } from './surfaces';
import Surround from './Surround';

/** Tells a screen reader where the quilt is. The Layers and Adjust panels do for its user all that fingers do here. */
function QuiltLabel({ stage }: StageProps): ReactElement {
  const design = useEditor(stage.editor, state => state.design);
  const camera = useStage(stage, state => state.camera);
  const label = editorStrings.canvas.quilt(formatSize(finishedSize(design)));
  return <View accessible role="img" aria-label={label} style={placedAt(boxToScreen(camera, quiltBox(design)))} />;
}

const Drawing = memo(function Drawing({ stage }: StageProps): ReactElement | null {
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
});

interface Props extends StageProps {
  /** The strip along the top that the whole quilt keeps out of. It is read when the canvas changes size. */
  readonly headroom: number;
}

export default function EditorCanvas({ stage, headroom }: Props): ReactElement {
  const [viewport, onLayout] = useContainerSize();
  const { gesture, wheelProps } = useCanvasInput(stage);
  const resize = useEffectEvent((measured: Viewport) => stage.resize(measured, headroom));
  useLayoutEffect(() => {
    if (viewport) resize(viewport);
  }, [viewport]);
  return (
    <GestureDetector gesture={gesture}>
      <View testID="canvas" collapsable={false} onLayout={onLayout} style={styles.wall} {...wheelProps}>
        <Drawing stage={stage} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  wall: { flex: 1, overflow: 'hidden', backgroundColor: colors.wall },
  drawing: { flex: 1, pointerEvents: 'none' },
});
