import { applyMatrix, ORIGIN, pivotMatrix, type Motion, type Point } from '@pressleaf/core';
import { Observable } from '../Observable';
import { toScreen } from './camera';
import type { CanvasView } from './CanvasView';

/** How a drawn layer is placed, in screen points: scaled and turned about its top left corner, then moved. */
export interface LayerTransform extends Point {
  readonly scale: number;
  readonly degrees?: number;
}

/** One moment of a drag, in the quilt's inches, with the lines that the selection has snapped to. */
export interface DragMoment {
  readonly motion: Motion;
  readonly readout: string;
  readonly guideX?: number | null;
  readonly guideY?: number | null;
}

interface PreviewState {
  readonly dragging: boolean;
  /** The sum of all finished drags. The design already holds them, so the selection's layer takes this off again. */
  readonly finished: LayerTransform;
  /** The inches or degrees that are shown during the drag. */
  readonly readout: string | null;
}

/** On screen, the upright and the level line that a drag has snapped to. */
interface Guides {
  readonly x: number | null;
  readonly y: number | null;
}

const UNMOVED: LayerTransform = { x: 0, y: 0, scale: 1, degrees: 0 };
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
  readonly liveGuides = new Observable(NO_GUIDES);
  private readout: string | null = null;
  private readoutDue: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly view: CanvasView) {
    super({ dragging: false, finished: UNMOVED, readout: null });
  }

  show({ motion, readout, guideX = null, guideY = null }: DragMoment): void {
    const { pivot = ORIGIN, factor = 1, degrees = 0, shift = ORIGIN } = motion;
    const { camera } = this.view;
    const { finished } = this.state;
    const corner = applyMatrix(pivotMatrix(toScreen(camera, pivot), degrees, factor), finished);
    this.liveTransform.set({
      x: corner.x + shift.x * camera.scale,
      y: corner.y + shift.y * camera.scale,
      scale: finished.scale * factor,
      degrees: ((finished.degrees ?? 0) + degrees) % 360,
    });
    const { x, y } = toScreen(camera, { x: guideX ?? 0, y: guideY ?? 0 });
    this.liveGuides.set({ x: guideX === null ? null : x, y: guideY === null ? null : y });
    if (!this.state.dragging) this.set({ dragging: true });
    this.readout = readout;
    this.readoutDue ??= setTimeout(() => {
      this.readoutDue = undefined;
      this.set({ readout: this.readout });
    }, READOUT_MS);
  }

  /** Call it straight after the edit that the drag made, so that React shows both in one render. */
  end(): void {
    const { scale } = this.liveTransform.state;
    if (Math.max(scale, 1 / scale) > MOST_SCALE) this.liveTransform.set(UNMOVED);
    clearTimeout(this.readoutDue);
    this.readoutDue = undefined;
    this.liveGuides.set(NO_GUIDES);
    this.set({ dragging: false, readout: null, finished: this.liveTransform.state });
  }
}
