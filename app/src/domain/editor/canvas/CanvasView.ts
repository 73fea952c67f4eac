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
import { viewToPaint, type CanvasSize, type PaintedView } from './paintedView';

interface ViewState extends CanvasSize {
  /** It catches up with `liveCamera` when a pan or pinch ends. */
  readonly camera: Camera;
  readonly painted: PaintedView;
  /** The camera keeps the whole quilt in view as the quilt or the canvas changes size. */
  readonly fitted: boolean;
  /** A pan or pinch is under way. */
  readonly moving: boolean;
}

/** The strip along the top of the canvas that holds the selection's name and the Fit button. */
export const CONTROLS_HEIGHT = 52;

const FIRST_CAMERA: Camera = { x: 0, y: 0, scale: 1 };
const UNMEASURED: CanvasSize = { viewport: { width: 0, height: 0 }, topInset: 0 };
const NOTHING_PAINTED: PaintedView = { camera: FIRST_CAMERA, area: viewportBox(UNMEASURED.viewport) };

/** Which part of the quilt the canvas shows. */
export class CanvasView extends Observable<ViewState> {
  /** Changes on every frame of a pan or pinch. It moves the layers that are already drawn, with no React render. */
  readonly liveCamera = new Observable(FIRST_CAMERA);
  /** The tallest that the canvas has been at its present width. */
  private fullSize = UNMEASURED;

  constructor(private readonly session: EditSession) {
    super({ ...UNMEASURED, camera: FIRST_CAMERA, painted: NOTHING_PAINTED, fitted: true, moving: false });
    session.store.subscribe(({ design, selection, pieces }, before) => {
      // A quilt of another size may lie wholly outside a zoomed view.
      if (!shallow(quiltBox(design), quiltBox(before.design))) this.fit();
      else if (selection !== before.selection && !this.state.fitted) this.panToSelection();
      if (pieces !== before.pieces) this.paintStrayPieces();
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
    const full = this.fullSize.viewport;
    if (viewport.width !== full.width || viewport.height >= full.height) this.fullSize = { viewport, topInset };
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

  /** While a panel is open, an edit can put a piece in view but beyond what is painted. */
  private paintStrayPieces(): void {
    const painted = this.paintedFor(this.state.camera);
    if (painted !== this.state.painted) this.set({ painted });
  }

  private paintedFor(camera: Camera): PaintedView {
    const { painted, viewport } = this.state;
    const { pieces } = this.session.state;
    return viewToPaint(painted, { camera, viewport, fullSize: this.fullSize, quilt: this.quiltBox, pieces });
  }

  private settleCamera(camera: Camera, fitted: boolean): void {
    this.liveCamera.set(camera);
    this.set({ camera, painted: this.paintedFor(camera), fitted, moving: false });
  }
}
