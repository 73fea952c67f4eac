import { readWreath, selectedIds } from '@pressleaf/core';
import { alphabets } from '@pressleaf/library/catalog';
import AlignMiddle from 'lucide-react-native/icons/align-center-horizontal';
import AlignCenter from 'lucide-react-native/icons/align-center-vertical';
import AlignBottom from 'lucide-react-native/icons/align-end-horizontal';
import AlignRight from 'lucide-react-native/icons/align-end-vertical';
import SpaceAcross from 'lucide-react-native/icons/align-horizontal-space-between';
import AlignTop from 'lucide-react-native/icons/align-start-horizontal';
import AlignLeft from 'lucide-react-native/icons/align-start-vertical';
import SpaceDown from 'lucide-react-native/icons/align-vertical-space-between';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Bird from 'lucide-react-native/icons/bird';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Camera from 'lucide-react-native/icons/camera';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Contrast from 'lucide-react-native/icons/contrast';
import CopyMinus from 'lucide-react-native/icons/copy-minus';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Group from 'lucide-react-native/icons/group';
import Hand from 'lucide-react-native/icons/hand';
import History from 'lucide-react-native/icons/history';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Image from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Layers from 'lucide-react-native/icons/layers';
import LayersArrowDown from 'lucide-react-native/icons/layers-arrow-down';
import LayersArrowUp from 'lucide-react-native/icons/layers-arrow-up';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import LayoutList from 'lucide-react-native/icons/layout-list';
import Loader from 'lucide-react-native/icons/loader';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Magnet from 'lucide-react-native/icons/magnet';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Palette from 'lucide-react-native/icons/palette';
import PenLine from 'lucide-react-native/icons/pen-line';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Pin from 'lucide-react-native/icons/pin';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import Ruler from 'lucide-react-native/icons/ruler';
import Scissors from 'lucide-react-native/icons/scissors';
import Shapes from 'lucide-react-native/icons/shapes';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import SplinePointer from 'lucide-react-native/icons/spline-pointer';
import Square from 'lucide-react-native/icons/square';
import SquareArrowDown from 'lucide-react-native/icons/square-arrow-down';
import SquareArrowUp from 'lucide-react-native/icons/square-arrow-up';
import Marquee from 'lucide-react-native/icons/square-dashed-mouse-pointer';
import SquareSquare from 'lucide-react-native/icons/square-square';
import SquaresSubtract from 'lucide-react-native/icons/squares-subtract';
import SquaresUnite from 'lucide-react-native/icons/squares-unite';
import Sun from 'lucide-react-native/icons/sun';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import TextCursor from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import MirroredDown from 'lucide-react-native/icons/triangles-centerline-dashed-horizontal';
import MirroredAcross from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';
import Type from 'lucide-react-native/icons/type';
import Ungroup from 'lucide-react-native/icons/ungroup';
import { openBinding, pinSelection } from '../../../../domain/editor/commands/colorCommands';
import type { Command } from '../../../../domain/editor/commands/command';
import {
  openBorders,
  openPanel,
  openSheet,
  startTool,
  toggleOption,
} from '../../../../domain/editor/commands/navigationCommands';
import * as objects from '../../../../domain/editor/commands/objectCommands';
import * as scenery from '../../../../domain/editor/commands/sceneryCommands';
import * as stack from '../../../../domain/editor/commands/stackCommands';
import { canChangeSelection, selectedUnits, type EditState } from '../../../../domain/editor/editState';
import { selectedLettering } from '../../../../domain/editor/lettering';
import { drawTool } from '../../../../domain/editor/tools/drawTool';
import { movePieceTool } from '../../../../domain/editor/tools/movePieceTool';
import { selectSeveralTool } from '../../../../domain/editor/tools/selectSeveralTool';
import { cutOutTool } from '../../../../domain/editor/tools/shaping/cutOutTool';
import { cutTool } from '../../../../domain/editor/tools/shaping/cutTool';
import { joinTool } from '../../../../domain/editor/tools/shaping/joinTool';
import { outlineTool } from '../../../../domain/editor/tools/shaping/outlineTool';
import { reshapeTool } from '../../../../domain/editor/tools/shaping/reshapeTool';
import type { ButtonName } from '../../../strings/editor';
import { panelStrings } from '../../../strings/editorPanels';
import type { IconGlyph } from '../../common/basics/Icon';

// Every button of the editor is listed here: first the toolbar's rows, then the menus that they open.

export interface EditorButton {
  readonly name: ButtonName;
  readonly icon: IconGlyph;
  readonly command: Command;
}

const button = (name: ButtonName, icon: IconGlyph, command: Command): EditorButton => ({ name, icon, command });

export type Rows = readonly [top: readonly EditorButton[], bottom: readonly EditorButton[]];

export interface MenuSection {
  readonly heading?: (state: EditState) => string;
  readonly buttons: readonly EditorButton[];
}

const hasSeveralPieces = (state: EditState): boolean => canChangeSelection(state) && state.selected.length > 1;
const isOneUnit = (state: EditState): boolean => selectedUnits(state).length === 1;

export const VALUES = button('values', Contrast, toggleOption('showValues'));
export const FEWER_FABRICS = button('fewerFabrics', CopyMinus, openPanel('fewerFabrics'));
const SNAP = button('snap', Magnet, toggleOption('snapping'));
const LAYERS = button('layers', Layers, openPanel('layers'));
const UNLOCK = button('unlock', LockOpen, objects.unlock);

/** These keep their places whatever is selected. */
const ALWAYS = [
  button('motifs', Bird, openSheet('motifs')),
  button('create', PencilRuler, openPanel('create')),
  button('fabric', SwatchBook, openPanel('fabric')),
  button('color', Palette, openPanel('color')),
];

/** The toolbar while no object is selected. */
export const QUILT_ROWS: Rows = [
  [
    LAYERS,
    button('pick', Marquee, startTool(selectSeveralTool)),
    SNAP,
    VALUES,
    button('history', History, openPanel('history')),
    button('help', CircleQuestionMark, openSheet('help')),
  ],
  [...ALWAYS, button('borders', SquareSquare, openBorders), button('size', Ruler, openSheet('size'))],
];

/** The toolbar while objects are selected. */
export const OBJECT_ROWS: Rows = [
  [
    button('flipH', MirroredAcross, objects.flip('x')),
    button('flipV', MirroredDown, objects.flip('y')),
    button('forward', LayersArrowUp, stack.stepToward('front')),
    button('back', LayersArrowDown, stack.stepToward('back')),
    button('duplicate', CopyPlus, objects.duplicate),
    button('remove', Trash, objects.remove),
    UNLOCK,
  ],
  [...ALWAYS, button('shape', Shapes, openPanel('shape')), button('arrange', LayoutDashboard, openPanel('arrange'))],
];

const CREATE: MenuSection = {
  buttons: [
    button('draw', PenLine, startTool(drawTool)),
    button('lettering', Type, openSheet('lettering')),
    button('photo', Camera, openSheet('photo')),
    button('trace', ImagePlus, openPanel('trace')),
  ],
};

const COLOR: MenuSection = {
  buttons: [
    button('colorways', Paintbrush, openPanel('colorways')),
    FEWER_FABRICS,
    button('palette', LayoutList, openPanel('palette')),
    button('binding', Square, openBinding),
    button('pin', Pin, pinSelection),
    VALUES,
    button('lightWall', Sun, toggleOption('lightWall')),
  ],
};

const SHAPE: MenuSection = {
  buttons: [
    button('editWords', Type, {
      ...openSheet('retype', canChangeSelection),
      shown: ({ state }) => selectedLettering(state, alphabets) !== undefined,
    }),
    button('editWreath', Loader, {
      ...openPanel('wreath', canChangeSelection),
      shown: ({ state }) => readWreath(state.design, state.catalog, selectedIds(state.selection)) !== undefined,
    }),
    button('adjust', Sliders, openPanel('adjust', canChangeSelection)),
    button('movePiece', Hand, startTool(movePieceTool, hasSeveralPieces)),
    button('reshape', SplinePointer, startTool(reshapeTool, canChangeSelection)),
    button('cut', Scissors, startTool(cutTool, canChangeSelection)),
    button('join', SquaresUnite, startTool(joinTool, canChangeSelection)),
    button('cutOut', SquaresSubtract, startTool(cutOutTool, canChangeSelection)),
    button('outline', CircleDot, startTool(outlineTool, canChangeSelection)),
    button('breakApart', Puzzle, objects.split),
    button('dropScenery', ImageOff, scenery.drop),
    button('restoreScenery', Image, scenery.restore),
    button('rename', TextCursor, openSheet('rename', isOneUnit)),
    button('saveMotif', BookmarkPlus, openSheet('saveMotif')),
  ],
};

const ARRANGE: MenuSection = {
  buttons: [
    LAYERS,
    button('toFront', ArrowUpToLine, stack.sendToEnd('front')),
    button('toBack', ArrowDownToLine, stack.sendToEnd('back')),
    button('tuck', SquareArrowDown, stack.tuck),
    button('untuck', SquareArrowUp, stack.untuck),
    button('pickMore', Marquee, startTool(selectSeveralTool)),
    button('group', Group, objects.group),
    button('ungroup', Ungroup, objects.ungroup),
    button('lock', Lock, objects.lock),
    UNLOCK,
    SNAP,
    button('quarterTurn', RotateCwSquare, objects.quarterTurn),
    button('repeat', Repeat, openPanel('repeat', canChangeSelection)),
    button('wreath', Loader, openPanel('wreath', canChangeSelection)),
  ],
};

const LINE_UP: MenuSection = {
  heading: state => panelStrings.arrange[selectedUnits(state).length > 1 ? 'together' : 'withBlock'],
  buttons: [
    button('alignLeft', AlignLeft, objects.align('x', 'start')),
    button('alignCenter', AlignCenter, objects.align('x', 'center')),
    button('alignRight', AlignRight, objects.align('x', 'end')),
    button('spaceAcross', SpaceAcross, objects.spaceEvenly('x')),
    button('alignTop', AlignTop, objects.align('y', 'start')),
    button('alignMiddle', AlignMiddle, objects.align('y', 'center')),
    button('alignBottom', AlignBottom, objects.align('y', 'end')),
    button('spaceDown', SpaceDown, objects.spaceEvenly('y')),
  ],
};

export const MENUS = { create: [CREATE], color: [COLOR], shape: [SHAPE], arrange: [ARRANGE, LINE_UP] } as const;
