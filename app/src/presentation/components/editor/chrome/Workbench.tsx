import { clamp } from '@pressleaf/core';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useContainerSize, type ContainerSize } from '../../../hooks/useContainerSize';
import { useEditor, type EditorProps } from '../../../store/editorStore';
import { size } from '../../../theme';
import EditorCanvas from '../canvas/EditorCanvas';
import { CONTROLS_HEIGHT } from '../canvas/handles';
import { Stage } from '../canvas/Stage';
import Dock from '../panels/Dock';
import EditorSheets from '../sheets/EditorSheets';
import CanvasControls from './CanvasControls';
import FirstHints from './FirstHints';
import InfoBar from './InfoBar';
import Toolbar from './Toolbar';

const LEAST_CANVAS_HEIGHT = 64;
/** Half of a split screen can be wider than it is tall, and still have no room for a column of tools. */
const LEAST_WIDTH_BESIDE = 500;
const DOCK_SHARE = 0.47;
/** The least holds two rows of swatches. */
const DOCK_HEIGHT = { min: 264, max: 440 };
/** In less height than this, as above a keyboard, an open panel takes the info bar's room too. */
const ROOMY_HEIGHT = { upright: size.target + LEAST_CANVAS_HEIGHT + DOCK_HEIGHT.min, beside: 200 };
/** A column this tall, as on a tablet, holds the tools and a panel together. */
const TALL_COLUMN = 640;

/** The canvas with its tools: below it on an upright screen, and beside it on a wide one. */
function Layout({ editor, width, height }: EditorProps & ContainerSize): ReactElement {
  const [stage] = useState(() => new Stage(editor));
  const panel = useEditor(editor, state => state.panel);
  // The window's height, since a keyboard that shortens the screen must not rearrange it.
  const beside = width > Math.max(useWindowDimensions().height, LEAST_WIDTH_BESIDE);
  const cramped = panel !== null && height < ROOMY_HEIGHT[beside ? 'beside' : 'upright'];
  const showsTools = !panel || (beside && height >= TALL_COLUMN);
  const dockHeight = beside ? undefined : clamp(DOCK_SHARE * height, DOCK_HEIGHT);
  const infoBar = !cramped && <InfoBar editor={editor} />;
  return (
    <View style={[styles.fill, beside && styles.sideBySide]}>
      {!beside && infoBar}
      <View style={styles.canvas}>
        <EditorCanvas stage={stage} headroom={beside || panel ? 0 : CONTROLS_HEIGHT} />
        <CanvasControls stage={stage} />
      </View>
      {/* One place in the tree for both, so that turning the phone keeps an open panel as it was. */}
      <View style={beside ? styles.side : styles.shrinkable}>
        {beside && infoBar}
        <View style={showsTools ? styles.shrinkable : styles.hidden}>
          <FirstHints editor={editor} />
          <Toolbar editor={editor} width={width} beside={beside} />
        </View>
        {panel && <Dock editor={editor} panel={panel} height={dockHeight} cramped={cramped} />}
      </View>
      <EditorSheets stage={stage} />
    </View>
  );
}

function Workbench({ editor }: EditorProps): ReactElement {
  const [container, onLayout] = useContainerSize();
  return (
    <View testID="workbench" onLayout={onLayout} style={styles.fill}>
      {container && <Layout editor={editor} {...container} />}
    </View>
  );
}

export default memo(Workbench);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  canvas: { flex: 1, minHeight: LEAST_CANVAS_HEIGHT },
  side: { width: '40%', minWidth: 320, maxWidth: 380 },
  shrinkable: { flexShrink: 1 },
  hidden: { display: 'none' },
});
