import { clamp } from '@pressleaf/core';
import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CONTROLS_HEIGHT } from '../../../../domain/editor/canvas/CanvasView';
import { useBarTextScale } from '../../../hooks/useBarTextScale';
import { useContainerSize, type ContainerSize } from '../../../hooks/useContainerSize';
import { useEditor, type EditorProps } from '../../../hooks/useEditor';
import { size, space } from '../../../theme';
import EditorCanvas from '../canvas/EditorCanvas';
import Dock from '../panels/Dock';
import EditorSheets from '../sheets/EditorSheets';
import ActiveToolBar from '../toolbar/ActiveToolBar';
import Toolbar from '../toolbar/Toolbar';
import CanvasControls, { SelectionTag } from './CanvasControls';
import FirstHints from './FirstHints';
import InfoBar from './InfoBar';

const LEAST_CANVAS_HEIGHT = 64;
/** Without a panel the canvas is what is worked on. Where a notice leaves it less than this, the toolbar scrolls. */
const WORKING_CANVAS_HEIGHT = 160;
/** Half of a split screen can be wider than it is tall, and still have no room for a column of tools. */
const LEAST_WIDTH_BESIDE = 500;
const DOCK_SHARE = 0.47;
/** The least holds two rows of swatches. */
const DOCK_HEIGHT = { min: 264, max: 440 };
/** In less height than this, as above a keyboard, an open panel takes the info bar's room too. */
const ROOMY_HEIGHT = { upright: size.target + LEAST_CANVAS_HEIGHT + DOCK_HEIGHT.min, beside: DOCK_HEIGHT.min };
/** In less height than this, as under a notice, the first hints would crowd out the toolbar, and so they wait. */
const HINTS_HEIGHT = { upright: 440, beside: 290 };
/** A column this tall, as on a tablet, holds the tools and a panel together. */
const TALL_COLUMN = 640;

/** The canvas with its tools: below it on an upright screen, and beside it on a wide one. */
function Layout({ editor, width, height }: EditorProps & ContainerSize): ReactElement {
  const panel = useEditor(editor.panels, state => state.panel);
  const toolBar = useEditor(editor.tool, ({ current, bar }) => (current.keepsToolbar ? undefined : bar));
  const hasToolTag = useEditor(editor.tool, ({ current }) => current.keepsToolbar);
  // The window's height, since a keyboard that shortens the screen must not rearrange it.
  const beside = width > Math.max(useWindowDimensions().height, LEAST_WIDTH_BESIDE);
  const cramped = panel !== null && height < ROOMY_HEIGHT[beside ? 'beside' : 'upright'];
  const textScale = useBarTextScale();
  const hintsFit = height >= (beside ? HINTS_HEIGHT.beside * textScale : HINTS_HEIGHT.upright);
  const showsTools = !panel || (beside && height >= TALL_COLUMN);
  const dockHeight = beside ? undefined : clamp(DOCK_SHARE * height, DOCK_HEIGHT);
  const infoBar = !cramped && <InfoBar editor={editor} />;
  return (
    <View style={[styles.fill, beside && styles.sideBySide]}>
      {!beside && infoBar}
      <View style={[styles.canvas, !panel && !beside && styles.working]}>
        <EditorCanvas editor={editor} topInset={beside || (panel && !hasToolTag) ? 0 : CONTROLS_HEIGHT} />
        <CanvasControls editor={editor} showsName={!beside} />
      </View>
      {/* One place in the tree for both, so that turning the phone keeps an open panel as it was. */}
      <View style={beside ? styles.side : styles.shrinkable}>
        {beside && infoBar}
        {/* A canvas on its side is too short to give a strip to the name, which would push handles off their object. */}
        {beside && <SelectionTag editor={editor} style={styles.name} />}
        {panel && <Dock editor={editor} panel={panel} height={dockHeight} cramped={cramped} />}
        <ScrollView alwaysBounceVertical={false} style={showsTools ? styles.tools : styles.hidden}>
          {!toolBar && hintsFit && <FirstHints editor={editor} />}
          {toolBar ? (
            <ActiveToolBar editor={editor} bar={toolBar} />
          ) : (
            <Toolbar editor={editor} beside={beside} width={width} />
          )}
        </ScrollView>
      </View>
      <EditorSheets editor={editor} />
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
  working: { minHeight: WORKING_CANVAS_HEIGHT },
  side: { width: '40%', minWidth: 320, maxWidth: 380 },
  name: { flexShrink: 0, paddingRight: space.xs },
  tools: { flexGrow: 0, marginTop: 'auto' },
  shrinkable: { flexShrink: 1 },
  hidden: { display: 'none' },
});
