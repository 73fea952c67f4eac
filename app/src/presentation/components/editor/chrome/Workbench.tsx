import { addMotif, clamp, type Motif } from '@pressleaf/core';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { newId } from '../../../../data/newId';
import { useContainerSize, type ContainerSize } from '../../../hooks/useContainerSize';
import { useEditor, type EditorProps, type PanelName } from '../../../store/editorStore';
import { stepLabel } from '../../../strings/editor';
import { size } from '../../../theme';
import MotifPickerSheet from '../../motifPicker/MotifPickerSheet';
import EditorCanvas from '../canvas/EditorCanvas';
import { Stage, type StageProps } from '../canvas/Stage';
import AdjustPanel from '../panels/AdjustPanel';
import BordersPanel from '../panels/BordersPanel';
import FabricPanel from '../panels/FabricPanel';
import HistoryPanel from '../panels/HistoryPanel';
import LayersPanel from '../panels/LayersPanel';
import MorePanel from '../panels/MorePanel';
import PalettePanel from '../panels/PalettePanel';
import type { DockedProps } from '../panels/Panel';
import WreathPanel from '../panels/WreathPanel';
import BlockSizeSheet from '../sheets/BlockSizeSheet';
import InfoSheet from '../sheets/InfoSheet';
import LetteringSheet from '../sheets/LetteringSheet';
import CanvasControls from './CanvasControls';
import FirstHints from './FirstHints';
import InfoBar from './InfoBar';
import Toolbar, { type ToolbarProps } from './Toolbar';

const LEAST_CANVAS_HEIGHT = 64;
const DOCK_HEIGHT = { min: 280, max: 440 };
/** In less height than this, as above a keyboard, an open panel takes the info bar's room too. */
const ROOMY_HEIGHT = { upright: size.target + LEAST_CANVAS_HEIGHT + DOCK_HEIGHT.min, beside: 200 };

const PANELS: Readonly<Record<PanelName, (props: DockedProps) => ReactElement>> = {
  fabric: FabricPanel,
  borders: BordersPanel,
  layers: LayersPanel,
  palette: PalettePanel,
  adjust: AdjustPanel,
  more: MorePanel,
  wreath: WreathPanel,
  history: HistoryPanel,
};

function Tools({ height, cramped, ...props }: ToolbarProps & DockedProps & ContainerSize): ReactElement {
  const { editor, beside } = props;
  const panel = useEditor(editor, state => state.panel);
  const Panel = panel && PANELS[panel];
  return (
    <>
      <View style={[styles.shrinkable, Panel && styles.hidden]}>
        <FirstHints />
        <Toolbar {...props} />
      </View>
      {Panel && (
        <View style={beside ? styles.fill : [styles.shrinkable, { height: clamp(height / 2, DOCK_HEIGHT) }]}>
          <Panel editor={editor} cramped={cramped} />
        </View>
      )}
    </>
  );
}

function Sheets({ stage }: StageProps): ReactElement {
  const { editor } = stage;
  const sheet = useEditor(editor, state => state.sheet);
  const close = (): void => editor.arrange({ sheet: null });
  const place = (motif: Motif): void => {
    editor.edit(stepLabel('add', motif.title), ({ design }) => addMotif(design, motif, editor.viewCenter, newId));
    close();
  };
  return (
    <>
      <MotifPickerSheet visible={sheet === 'motifs'} onPick={place} onClose={close} />
      {sheet === 'lettering' && <LetteringSheet editor={editor} onClose={close} />}
      {sheet === 'size' && <BlockSizeSheet editor={editor} onClose={close} />}
      {sheet === 'info' && <InfoSheet stage={stage} onClose={close} />}
    </>
  );
}

/** The canvas with its tools: below it on an upright screen, and beside it on a wide one. */
function Layout({ editor, width, height }: EditorProps & ContainerSize): ReactElement {
  const [stage] = useState(() => new Stage(editor));
  // The window's height, since a keyboard that shortens the screen must not rearrange it.
  const beside = width > useWindowDimensions().height;
  const short = height < ROOMY_HEIGHT[beside ? 'beside' : 'upright'];
  const cramped = useEditor(editor, state => short && state.panel !== null);
  const infoBar = !cramped && <InfoBar editor={editor} />;
  return (
    <View style={[styles.fill, beside && styles.sideBySide]}>
      {!beside && infoBar}
      <View style={styles.canvas}>
        <EditorCanvas stage={stage} />
        <CanvasControls stage={stage} />
      </View>
      {/* One place in the tree for both, so that turning the phone keeps an open panel as it was. */}
      <View style={beside ? styles.side : styles.shrinkable}>
        {beside && infoBar}
        <Tools editor={editor} width={width} height={height} beside={beside} cramped={cramped} />
      </View>
      <Sheets stage={stage} />
    </View>
  );
}

function Workbench({ editor }: EditorProps): ReactElement {
  const [container, onLayout] = useContainerSize();
  return (
    <View onLayout={onLayout} style={styles.fill}>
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
