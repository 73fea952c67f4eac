import { NO_SELECTION } from '@pressleaf/core';
import Bird from 'lucide-react-native/icons/bird';
import Contrast from 'lucide-react-native/icons/contrast';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import History from 'lucide-react-native/icons/history';
import Layers from 'lucide-react-native/icons/layers';
import Magnet from 'lucide-react-native/icons/magnet';
import Palette from 'lucide-react-native/icons/palette';
import PenLine from 'lucide-react-native/icons/pen-line';
import Ruler from 'lucide-react-native/icons/ruler';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import Marquee from 'lucide-react-native/icons/square-dashed-mouse-pointer';
import SquareSquare from 'lucide-react-native/icons/square-square';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import Type from 'lucide-react-native/icons/type';
import type { Editor, Mode, PanelName, SheetName } from '../../../store/editorStore';
import type { ToolName } from '../../../strings/editor';
import type { IconGlyph } from '../../common/basics/Icon';
import { canChangeSelection, type Tool } from './tool';

/** Where the tools stay in view beside a panel, its tool also closes it. */
const panelTool = (name: PanelName & ToolName, icon: IconGlyph, open: (editor: Editor) => void): Tool => ({
  name,
  icon,
  once: true,
  on: state => state.panel === name,
  run: editor => (editor.state.panel === name ? editor.closePanel() : open(editor)),
});

const plainPanelTool = (name: Exclude<PanelName, 'fabric'>, icon: IconGlyph): Tool =>
  panelTool(name, icon, editor => editor.openPanel(name));

const sheetTool = (name: SheetName & ToolName, icon: IconGlyph): Tool => ({
  name,
  icon,
  once: true,
  run: editor => editor.arrange({ sheet: name, mode: 'edit' }),
});

const modeTool = (mode: Mode & ToolName, icon: IconGlyph): Tool => ({
  name: mode,
  icon,
  on: state => state.mode === mode,
  run(editor) {
    editor.closePanels();
    if (editor.state.selected.length === 0) editor.select(NO_SELECTION);
    editor.arrange({ mode: editor.state.mode === mode ? 'edit' : mode });
  },
});

export const motifs = sheetTool('motifs', Bird);
export const lettering = sheetTool('lettering', Type);
export const size = sheetTool('size', Ruler);
export const layers = plainPanelTool('layers', Layers);
export const palette = plainPanelTool('palette', Palette);
export const history = plainPanelTool('history', History);
export const more = plainPanelTool('more', Ellipsis);
export const adjust: Tool = { ...plainPanelTool('adjust', Sliders), enabled: canChangeSelection };
export const fabric = panelTool('fabric', SwatchBook, editor => editor.openFabrics());
export const borders = panelTool('borders', SquareSquare, editor => {
  // An object's frame and handles would only be in the way.
  if (editor.state.selection.kind !== 'border') editor.select(NO_SELECTION);
  editor.openPanel('borders');
});

export const draw = modeTool('draw', PenLine);
export const pick = modeTool('pick', Marquee);
export const pickMore: Tool = { ...pick, name: 'pickMore' };

export const values: Tool = {
  name: 'values',
  icon: Contrast,
  on: state => state.showValues,
  run: editor => editor.arrange({ showValues: !editor.state.showValues }),
};

export const snap: Tool = {
  name: 'snap',
  icon: Magnet,
  on: state => state.snapping,
  run: editor => editor.arrange({ snapping: !editor.state.snapping }),
};
