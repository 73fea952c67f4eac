import {
  boundsOf,
  boxCenter,
  boxesOverlap,
  boxHeight,
  boxWidth,
  growBox,
  quiltBox,
  type Box,
  type Point,
} from '@pressleaf/core';
import { shallow } from 'zustand/vanilla/shallow';
import type { EditSession } from '../EditSession';
import { pickedPiece } from '../editState';
import { Observable } from '../Observable';
import {
  boundedCameraAt,
  boxToQuilt,
  boxWithin,
  cameraAt,
  fitCamera,
  panToShow,
  viewportBox,
  type Camera,
  type Viewport,
} from './camera';

interface ViewState {
  readonly viewport: Viewport;
  /** The height of the strip along the top that a fitted quilt stays out of. */
  readonly topInset: number;
  /** The camera that the layers are drawn for. It catches up with `liveCamera` when a pan or pinch ends. */
  readonly camera: Camera;
  /** The camera keeps the whole quilt in view as the quilt or the canvas changes size. */
  readonly fitted: boolean;
  /** A pan or pinch is under way. */
  readonly moving: boolean;
}

/** The strip along the top of the canvas that holds the selection's name and the Fit button. */
export const CONTROLS_HEIGHT = 52;

const FIRST_CAMERA: Camera = { x: 0, y: 0, scale: 1 };
/** A camera that rests this long is redrawn sharp, even with the fingers still down. */
const RESTING_MS = 200;

/** Which part of the quilt the canvas shows. */
export class CanvasView extends Observable<ViewState> {
  /** Changes on every frame of a pan or pinch. It moves the layers that are already drawn, with no React render. */
  readonly liveCamera = new Observable(FIRST_CAMERA);
  private resting: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly session: EditSession) {
    super({ viewport: { width: 0, height: 0 }, topInset: 0, camera: FIRST_CAMERA, fitted: true, moving: false });
    session.store.subscribe(({ design, selection }, before) => {
      // A quilt of another size may lie wholly outside a zoomed view.
      if (!shallow(quiltBox(design), quiltBox(before.design))) this.fit();
      else if (selection !== before.selection && !this.state.fitted) this.panToSelection();
    });
  }

  /** Where the camera is at this moment, even in mid-gesture. */
  get camera(): Camera {
    return this.liveCamera.state;
  }

  /** The part of the quilt that is on screen. */
  get visibleBox(): Box {
    return boxToQuilt(this.camera, viewportBox(this.state.viewport));
  }

  /** Where new artwork goes: the middle of the quilt, or of as much as a zoomed view shows. */
  get center(): Point {
    return boxCenter(this.state.fitted ? this.quiltBox : this.visibleBox);
  }

  /** A zoomed view keeps as much of the selection in sight as it had. */
  resize(viewport: Viewport, topInset: number): void {
    const { selectionBox, visibleBox } = this;
    this.set({ viewport, topInset });
    if (this.state.fitted) return this.fit();
    const centered = cameraAt(boxCenter(visibleBox), boxCenter(viewportBox(viewport)), this.camera.scale);
    const watched = selectionBox && boxesOverlap(selectionBox, visibleBox) && boxWithin(selectionBox, visibleBox);
    this.settleCamera(watched ? panToShow(centered, watched, viewport) : centered, false);
  }

  fit(): void {
    this.settleCamera(fitCamera(this.quiltBox, this.state.viewport, this.state.topInset), true);
  }

  /** Zooms to a part of the quilt, with some of what surrounds it. */
  reveal(box: Box): void {
    const margin = Math.max(0.5, boxWidth(box) / 2, boxHeight(box) / 2);
    this.settleCamera(fitCamera(growBox(box, margin), this.state.viewport), false);
  }

  /** Pans a zoomed view, or zooms it out, no further than it takes to show all of a box. */
  showWhole(box: Box): void {
    const { fitted, viewport } = this.state;
    if (fitted) return;
    const whole = fitCamera(box, viewport);
    this.settleCamera(whole.scale < this.camera.scale ? whole : panToShow(this.camera, box, viewport), false);
  }

  /** Shows a point of the quilt under a finger or the pointer. */
  moveCamera(onQuilt: Point, onScreen: Point, scale: number): void {
    this.liveCamera.set(boundedCameraAt(onQuilt, onScreen, scale, this.quiltBox, this.state.viewport));
    if (!this.state.moving) this.set({ moving: true });
    clearTimeout(this.resting);
    this.resting = setTimeout(() => this.releaseCamera(), RESTING_MS);
  }

  releaseCamera(): void {
    if (this.state.moving) this.settleCamera(this.camera, false);
  }

  private get quiltBox(): Box {
    return quiltBox(this.session.state.design);
  }

  private get selectionBox(): Box | undefined {
    const { state } = this.session;
    return state.selected.length === 0 ? undefined : (pickedPiece(state)?.bounds ?? boundsOf(state.selected));
  }

  /** Layers or an undo can select something that a zoomed view leaves out. */
  private panToSelection(): void {
    const box = this.selectionBox;
    if (box && !boxesOverlap(box, this.visibleBox))
      this.settleCamera(panToShow(this.camera, box, this.state.viewport), false);
  }

  private settleCamera(camera: Camera, fitted: boolean): void {
    clearTimeout(this.resting);
    this.liveCamera.set(camera);
    // An equal camera keeps its identity, so that nothing is drawn again.
    this.set({ camera: shallow(camera, this.state.camera) ? this.state.camera : camera, fitted, moving: false });
  }
}
