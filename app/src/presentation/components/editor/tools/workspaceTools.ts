import { areaOf, NO_SELECTION } from '@pressleaf/core';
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
import type { Editor, PanelName, SheetName } from '../../../store/editorStore';
import type { ToolName } from '../../../strings/editor';
import type { IconGlyph } from '../../common/Icon';
import { canChangeSelection, type Tool } from './tool';

const panelTool = (name: PanelName & ToolName, icon: IconGlyph): Tool => ({
  name,
  icon,
  run: editor => editor.arrange({ panel: name, mode: editor.state.mode === 'pick' ? 'pick' : 'edit' }),
});

const sheetTool = (name: SheetName & ToolName, icon: IconGlyph): Tool => ({
  name,
  icon,
  run: editor => editor.arrange({ sheet: name, mode: 'edit' }),
});

/** With a whole object selected, the fabric to change is that of its largest piece, wherever the object has it. */
export function openFabrics(editor: Editor): void {
  const { selection, selected } = editor.state;
  const whole = selection.kind === 'objects' && selection.placementId === undefined;
  const [largest] = [...selected].sort((a, b) => areaOf(b) - areaOf(a));
  if (whole) editor.select({ ...selection, placementId: largest?.placement.id });
  editor.arrange({ panel: 'fabric', mode: 'edit', reach: whole ? 'object' : 'part' });
}

export const motifs = sheetTool('motifs', Bird);
export const lettering = sheetTool('lettering', Type);
export const size = sheetTool('size', Ruler);
export const borders = panelTool('borders', SquareSquare);
export const layers = panelTool('layers', Layers);
export const palette = panelTool('palette', Palette);
export const history = panelTool('history', History);
export const more = panelTool('more', Ellipsis);
export const adjust: Tool = { ...panelTool('adjust', Sliders), enabled: canChangeSelection };
export const fabric: Tool = { name: 'fabric', icon: SwatchBook, run: openFabrics };

export const draw: Tool = {
  name: 'draw',
  icon: PenLine,
  on: state => state.mode === 'draw',
  run(editor) {
    editor.select(NO_SELECTION);
    editor.arrange({ mode: editor.state.mode === 'draw' ? 'edit' : 'draw' });
  },
};

export const pick: Tool = {
  name: 'pick',
  icon: Marquee,
  on: state => state.mode === 'pick',
  run: editor => editor.arrange({ mode: editor.state.mode === 'pick' ? 'edit' : 'pick', panel: null }),
};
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
