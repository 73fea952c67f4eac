import { applyMatrix, ORIGIN, pivotMatrix, type Motion, type PlacedPiece, type Point } from '@pressleaf/core';
import { shallow } from 'zustand/vanilla/shallow';
import { Observable } from '../Observable';
import { toScreen } from './camera';
import type { CanvasView } from './CanvasView';

/** How a drawn layer is placed, in screen points: scaled and turned about its top left corner, then moved. */
export interface LayerTransform extends Point {
  readonly scale: number;
  readonly degrees?: number;
  /** A further scale of the layer's width alone. */
  readonly stretch?: number;
}

/** One moment of a drag, in the quilt's inches, with the lines that the selection has snapped to. */
export interface DragMoment {
  readonly motion?: Motion;
  /** Along the line that leaves the pivot at this angle. */
  readonly stretch?: { readonly pivot: Point; readonly degrees: number; readonly factor: number };
  /** Given when the rest of the selection stays still. */
  readonly onlyPieces?: ReadonlySet<PlacedPiece>;
  readonly readout: string;
  readonly guideX?: number | null;
  readonly guideY?: number | null;
}

interface PreviewState {
  readonly dragging: boolean;
  /** The sum of all finished drags. The design already holds them, so the selection's layer takes this off again. */
  readonly finished: LayerTransform;
  /** The same for all finished stretches. */
  readonly finishedStretch: LayerTransform;
  /** In the painted view, where the last stretch's line starts, and its angle. */
  readonly stretchLine: LayerTransform;
  readonly onlyPieces?: ReadonlySet<PlacedPiece>;
  /** The inches or degrees that are shown during the drag. */
  readonly readout: string | null;
}

/** On screen, the upright and the level line that a drag has snapped to. */
interface Guides {
  readonly x: number | null;
  readonly y: number | null;
}

const UNMOVED: LayerTransform = { x: 0, y: 0, scale: 1, degrees: 0, stretch: 1 };
const NO_GUIDES: Guides = { x: null, y: null };
/** Nobody reads figures faster than this, and setting them on every frame costs more than the drag itself. */
const READOUT_MS = 100;
/** Android draws nothing of a view that is shrunk very far, so the sum of the drags restarts beyond this scale. */
const MOST_SCALE = 10;

/**
 * Shows the selection following a finger while the design stays as it is. The `live` values change on every frame, and
 * move what is already drawn with no React render.
 */
export class DragPreview extends Observable<PreviewState> {
  readonly liveTransform = new Observable(UNMOVED);
  readonly liveStretch = new Observable(UNMOVED);
  readonly liveGuides = new Observable(NO_GUIDES);
  private readout: string | null = null;
  private readoutDue: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly view: CanvasView) {
    super({ dragging: false, finished: UNMOVED, finishedStretch: UNMOVED, stretchLine: UNMOVED, readout: null });
  }

  show({ motion, stretch, onlyPieces, readout, guideX = null, guideY = null }: DragMoment): void {
    const { camera } = this.view.state.painted;
    if (!this.state.dragging) {
      const stretchLine = stretch && { ...toScreen(camera, stretch.pivot), scale: 1, degrees: stretch.degrees };
      this.set({ dragging: true, onlyPieces, ...(stretchLine && { stretchLine }) });
    }
    if (motion) this.showMotion(motion);
    if (stretch) this.liveStretch.set({ stretch: (this.state.finishedStretch.stretch ?? 1) * stretch.factor });
    const { x, y } = toScreen(this.view.camera, { x: guideX ?? 0, y: guideY ?? 0 });
    const guides = { x: guideX === null ? null : x, y: guideY === null ? null : y };
    if (!shallow(guides, this.liveGuides.state)) this.liveGuides.set(guides);
    this.readout = readout;
    this.readoutDue ??= setTimeout(() => {
      this.readoutDue = undefined;
      this.set({ readout: this.readout });
    }, READOUT_MS);
  }

  /** Call it straight after the edit that the drag made, so that React shows both in one render. */
  end(): void {
    for (const live of [this.liveTransform, this.liveStretch]) {
      const scale = live.state.scale * (live.state.stretch ?? 1);
      if (Math.max(scale, 1 / scale) > MOST_SCALE) live.set(UNMOVED);
    }
    clearTimeout(this.readoutDue);
    this.readoutDue = undefined;
    this.liveGuides.set(NO_GUIDES);
    this.set({
      dragging: false,
      readout: null,
      onlyPieces: undefined,
      finished: this.liveTransform.state,
      finishedStretch: this.liveStretch.state,
    });
  }

  private showMotion({ pivot = ORIGIN, factor = 1, degrees = 0, shift = ORIGIN }: Motion): void {
    const { camera } = this.view.state.painted;
    const { finished } = this.state;
    const corner = applyMatrix(pivotMatrix(toScreen(camera, pivot), degrees, factor), finished);
    this.liveTransform.set({
      x: corner.x + shift.x * camera.scale,
      y: corner.y + shift.y * camera.scale,
      scale: finished.scale * factor,
      degrees: ((finished.degrees ?? 0) + degrees) % 360,
    });
  }
}
