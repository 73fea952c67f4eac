import { alignObjects, distributeObjects, unitsOf, type Axis, type Edge } from '@pressleaf/core';
import AlignMiddle from 'lucide-react-native/icons/align-center-horizontal';
import AlignCenter from 'lucide-react-native/icons/align-center-vertical';
import AlignBottom from 'lucide-react-native/icons/align-end-horizontal';
import AlignRight from 'lucide-react-native/icons/align-end-vertical';
import SpaceAcross from 'lucide-react-native/icons/align-horizontal-space-between';
import AlignTop from 'lucide-react-native/icons/align-start-horizontal';
import AlignLeft from 'lucide-react-native/icons/align-start-vertical';
import SpaceDown from 'lucide-react-native/icons/align-vertical-space-between';
import type { ToolName } from '../../../strings/editor';
import type { IconGlyph } from '../../common/basics/Icon';
import { canChangeSelection, editTool, type Tool } from './tool';

const align = (name: ToolName, icon: IconGlyph, axis: Axis, edge: Edge): Tool =>
  editTool(name, icon, 'align', ({ design, catalog, ids }) => alignObjects(design, catalog, ids, axis, edge));

const space = (name: ToolName, icon: IconGlyph, axis: Axis): Tool =>
  editTool(
    name,
    icon,
    'space',
    ({ design, catalog, ids }) => distributeObjects(design, catalog, ids, axis),
    state => canChangeSelection(state) && unitsOf(state.selected).length > 2,
  );

export const ALIGN_TOOLS: readonly Tool[] = [
  align('alignLeft', AlignLeft, 'x', 'start'),
  align('alignCenter', AlignCenter, 'x', 'center'),
  align('alignRight', AlignRight, 'x', 'end'),
  space('spaceAcross', SpaceAcross, 'x'),
  align('alignTop', AlignTop, 'y', 'start'),
  align('alignMiddle', AlignMiddle, 'y', 'center'),
  align('alignBottom', AlignBottom, 'y', 'end'),
  space('spaceDown', SpaceDown, 'y'),
];
