import type { Point } from '@pressleaf/core';
import type { Editor } from '../Editor';

/** One finger's movement, from where it first touched. */
export interface Drag {
  move(to: Point): void;
  /**
   * `interrupted` means that a second finger landed well into the drag. `cancelled` means that the drag was not meant:
   * it was the start of a pinch, the system took the touch away, or the tool was left.
   */
  end(how: 'released' | 'interrupted' | 'cancelled'): void;
}

export interface OverlayLine {
  readonly points: readonly Point[];
  readonly closed?: boolean;
  /** A dashed line is white, and marks the edge of cloth. Any other is solid, in the accent color. */
  readonly dashed?: boolean;
  /** What it encloses is tinted, to show which pieces are chosen. */
  readonly tinted?: boolean;
}

export type HandleKind = 'move' | 'resize' | 'rotate' | 'stretch' | 'smoothPoint' | 'sharpPoint' | 'pin';

export interface Handle {
  readonly kind: HandleKind;
  readonly at: Point;
  /** The direction in which it pulls, clockwise from the right. */
  readonly degrees?: number;
  /** Marks the point that the tool's controls would change. */
  readonly chosen?: boolean;
}

/** What a tool draws over the quilt. It is hidden while the camera or the selection is moving. */
export interface Overlay {
  readonly lines?: readonly OverlayLine[];
  readonly handles?: readonly Handle[];
}

export interface ToolControl {
  readonly label: string;
  /** Given for a choice or a switch, and left out for a plain button. */
  readonly on?: boolean;
  readonly disabled?: boolean;
  /** The tool changes nothing until this is pressed. So it stands out, and Done reads Cancel. */
  readonly main?: boolean;
  press(): void;
}

/** What stands in the toolbar's place while a tool is in use. A Done button is always added. */
export interface ToolBar {
  /** Says what to do next. */
  readonly prompt: string;
  readonly controls?: readonly ToolControl[];
}

/** What one finger means on the canvas. All points are on screen. Two fingers always pan and zoom. */
export interface Tool {
  tap?(at: Point): void;
  /** A drag that the tool does not take pans the view. */
  drag?(from: Point): Drag | undefined;
  overlay?(): Overlay;
  bar?(): ToolBar;
  /** The tool ends when a change, such as an undo, makes this false. */
  canContinue?(): boolean;
  /** Called once the tool has ended, for whatever reason. It may still make an edit. */
  leave?(): void;
  /** The toolbar and the panels stay in use with this tool, so its bar floats over the canvas instead. */
  readonly keepsToolbar?: boolean;
}

/** Called each time that the tool is started, so that its state can live in local variables. */
export type ToolFactory = (editor: Editor) => Tool;
