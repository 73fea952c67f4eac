import { addMotif, type Motif } from '@pressleaf/core';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { newId } from '../../../../data/newId';
import { useContainerSize } from '../../../hooks/useContainerSize';
import { useEditor, type EditorProps, type PanelName } from '../../../store/editorStore';
import { stepLabel } from '../../../strings/editor';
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
import WreathPanel from '../panels/WreathPanel';
import BlockSizeSheet from '../sheets/BlockSizeSheet';
import InfoSheet from '../sheets/InfoSheet';
import LetteringSheet from '../sheets/LetteringSheet';
import CanvasControls from './CanvasControls';
import FirstHints from './FirstHints';
import InfoBar from './InfoBar';
import Toolbar, { type ToolbarProps } from './Toolbar';

const PANELS: Readonly<Record<PanelName, (props: EditorProps) => ReactElement>> = {
  fabric: FabricPanel,
  borders: BordersPanel,
  layers: LayersPanel,
  palette: PalettePanel,
  adjust: AdjustPanel,
  more: MorePanel,
  wreath: WreathPanel,
  history: HistoryPanel,
};

function Tools(props: ToolbarProps): ReactElement {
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
        <View style={beside ? styles.fill : styles.dock}>
          <Panel editor={editor} />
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
function Layout({ editor, width }: EditorProps & { readonly width: number }): ReactElement {
  const [stage] = useState(() => new Stage(editor));
  // The window's height, since a keyboard that shortens the screen must not rearrange it.
  const beside = width > useWindowDimensions().height;
  return (
    <View style={[styles.fill, beside && styles.sideBySide]}>
      {!beside && <InfoBar editor={editor} />}
      <View style={styles.canvas}>
        <EditorCanvas stage={stage} />
        <CanvasControls stage={stage} />
      </View>
      {beside ? (
        <View style={styles.side}>
          <InfoBar editor={editor} />
          <Tools editor={editor} width={width} beside />
        </View>
      ) : (
        <Tools editor={editor} width={width} beside={false} />
      )}
      <Sheets stage={stage} />
    </View>
  );
}

function Workbench({ editor }: EditorProps): ReactElement {
  const [container, onLayout] = useContainerSize();
  return (
    <View onLayout={onLayout} style={styles.fill}>
      {container && <Layout editor={editor} width={container.width} />}
    </View>
  );
}

export default memo(Workbench);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  canvas: { flex: 1, minHeight: 64 },
  side: { width: '46%', maxWidth: 380 },
  dock: { height: '50%', minHeight: 280, maxHeight: 440 },
  shrinkable: { flexShrink: 1 },
  hidden: { display: 'none' },
});
