import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PanelName } from '../../../../domain/editor/panels/panelRules';
import { colors, size } from '../../../theme';
import AdjustPanel from './AdjustPanel';
import BordersPanel from './BordersPanel';
import ColorwaysPanel from './color/ColorwaysPanel';
import FewerFabricsPanel from './color/FewerFabricsPanel';
import FabricPanel from './FabricPanel';
import HistoryPanel from './HistoryPanel';
import LayersPanel from './LayersPanel';
import MenuPanel from './MenuPanel';
import PalettePanel from './PalettePanel';
import type { DockedProps } from './Panel';
import TracePanel from './TracePanel';
import RepeatPanel from './RepeatPanel';
import WreathPanel from './WreathPanel';

interface Props extends DockedProps {
  readonly panel: PanelName;
  /** Below the quilt, a list takes this height and a form no more of it than it needs. Left out, they fill their column. */
  readonly height: number | undefined;
}

const PANELS: Readonly<Record<PanelName, readonly [(props: DockedProps) => ReactElement, 'list' | 'form']>> = {
  create: [props => <MenuPanel {...props} menu="create" />, 'form'],
  color: [props => <MenuPanel {...props} menu="color" />, 'form'],
  shape: [props => <MenuPanel {...props} menu="shape" />, 'form'],
  arrange: [props => <MenuPanel {...props} menu="arrange" />, 'form'],
  fabric: [FabricPanel, 'list'],
  layers: [LayersPanel, 'list'],
  palette: [PalettePanel, 'list'],
  history: [HistoryPanel, 'list'],
  colorways: [ColorwaysPanel, 'form'],
  fewerFabrics: [FewerFabricsPanel, 'form'],
  borders: [BordersPanel, 'form'],
  adjust: [AdjustPanel, 'form'],
  trace: [TracePanel, 'form'],
  repeat: [RepeatPanel, 'form'],
  wreath: [WreathPanel, 'form'],
};

/** On a tablet, these fill its width with pictures. The others keep to a column. */
const WIDE: readonly PanelName[] = ['fabric', 'colorways'];

export default function Dock({ panel, height, ...props }: Props): ReactElement {
  const [Panel, kind] = PANELS[panel];
  const below = [styles.below, kind === 'list' ? { height } : { maxHeight: height }];
  return (
    <View style={[styles.dock, height === undefined ? styles.beside : below]}>
      <View style={[styles.panel, !WIDE.includes(panel) && styles.column]}>
        <Panel {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { alignItems: 'center', backgroundColor: colors.sheet },
  panel: { width: '100%', flexGrow: 1, flexShrink: 1 },
  column: { maxWidth: size.column },
  below: { flexShrink: 1 },
  beside: { flex: 1 },
});
