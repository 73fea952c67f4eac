import {
  boundsOf,
  boxCenter,
  boxesOverlap,
  boxHeight,
  boxWidth,
  growBox,
  ORIGIN,
  quiltBox,
  type Box,
  type Motion,
  type Point,
} from '@pressleaf/core';
import { makeMutable } from 'react-native-reanimated';
import { createStore, useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { pickedPiece, type Editor } from '../../../store/editorStore';
import {
  boundedCameraAt,
  boxToQuilt,
  boxWithin,
  cameraAt,
  fitCamera,
  panToShow,
  toScreen,
  viewportBox,
  type Camera,
  type Viewport,
} from './camera';
import { AT_REST, movePose, type Pose } from './pose';

export interface StageState {
  readonly viewport: Viewport;
  /** What the layers are drawn for. */
  readonly camera: Camera;
  /** The camera keeps the whole quilt in view as the quilt or the canvas changes size. */
  readonly fitted: boolean;
  readonly gesture: 'none' | 'camera' | 'objects' | 'drawing';
  /** The sum of all finished drags, which the lifted layer undoes. */
  readonly lift: Pose;
  readonly readout: string | null;
  readonly stroke: readonly Point[];
}

/** A held selection at one moment, in the quilt's inches, with the lines that it has snapped to. */
export interface Reading {
  readonly motion: Motion;
  readonly readout: string;
  readonly guideX?: number | null;
  readonly guideY?: number | null;
}

const IDLE = { gesture: 'none', readout: null, stroke: [] } as const;
/** Where a guide waits while nothing snaps to it. */
const OFF_SCREEN = -10;
/** A camera that rests this long is redrawn sharp, even with the fingers still down. */
const RESTING_MS = 200;
/** Nobody reads figures faster than this, and setting them on every frame cost more than the drag itself. */
const READOUT_MS = 100;
/** Past this much resizing in all, one more drag could shrink the lifted layer further than Android draws. */
const MOST_LIFT_SCALE = 10;

/**
 * The canvas's view of the quilt. A gesture changes only the `live` values, which move drawn layers with no React
 * render. Each layer also undoes the value that it was drawn for, so it is right whichever of the two lands first.
 */
export class Stage {
  readonly store = createStore<StageState>(() => ({
    ...IDLE,
    viewport: { width: 0, height: 0 },
    camera: AT_REST,
    fitted: true,
    lift: AT_REST,
  }));
  readonly liveCamera = makeMutable<Pose>(AT_REST);
  readonly liveLift = makeMutable<Pose>(AT_REST);
  readonly liveGuideX = makeMutable(OFF_SCREEN);
  readonly liveGuideY = makeMutable(OFF_SCREEN);
  /** Where the camera is now. Reading a shared value would wait on the UI thread. */
  camera: Camera = AT_REST;
  private headroom = 0;
  private lift = AT_REST;
  private readout: string | null = null;
  private readoutDue: ReturnType<typeof setTimeout> | undefined;
  private resting: ReturnType<typeof setTimeout> | undefined;

  constructor(readonly editor: Editor) {
    editor.store.subscribe(({ design, selection }, before) => {
      // A quilt of another size may lie wholly outside a zoomed view.
      if (!shallow(quiltBox(design), quiltBox(before.design))) this.fit();
      else if (selection !== before.selection && !this.state.fitted) this.findSelection();
    });
  }

  get state(): StageState {
    return this.store.getState();
  }

  /** Where new artwork goes: the middle of the quilt, or of as much as a zoomed view shows. */
  get center(): Point {
    return boxCenter(this.state.fitted ? quiltBox(this.editor.state.design) : this.view);
  }

  /** A fitted quilt keeps out of the `headroom` along the top. A zoomed one keeps what showed of the selection in view. */
  resize(viewport: Viewport, headroom: number): void {
    const { selectionBox, view } = this;
    this.headroom = headroom;
    this.store.setState({ viewport });
    if (this.state.fitted) return this.fit();
    const centered = cameraAt(boxCenter(view), boxCenter(viewportBox(viewport)), this.camera.scale);
    const watched = selectionBox && boxesOverlap(selectionBox, view) && boxWithin(selectionBox, view);
    this.settleCamera(watched ? panToShow(centered, watched, viewport) : centered, false);
  }

  fit(): void {
    const camera = fitCamera(quiltBox(this.editor.state.design), this.state.viewport, this.headroom);
    this.settleCamera(shallow(camera, this.camera) ? this.camera : camera, true);
  }

  /** Zooms to a part of the quilt, with some of what surrounds it. */
  reveal(box: Box): void {
    const margin = Math.max(0.5, boxWidth(box) / 2, boxHeight(box) / 2);
    this.settleCamera(fitCamera(growBox(box, margin), this.state.viewport), false);
  }

  /** Shows a point of the quilt under a finger or the pointer. */
  moveCamera(onQuilt: Point, onScreen: Point, scale: number): void {
    this.camera = boundedCameraAt(onQuilt, onScreen, scale, quiltBox(this.editor.state.design), this.state.viewport);
    this.liveCamera.set(this.camera);
    if (this.state.gesture !== 'camera') this.store.setState({ gesture: 'camera' });
    clearTimeout(this.resting);
    this.resting = setTimeout(() => this.releaseCamera(), RESTING_MS);
  }

  releaseCamera(): void {
    if (this.state.gesture !== 'camera') return;
    this.settleCamera(this.camera, false);
    this.store.setState(IDLE);
  }

  /** Shows the selection as a motion would leave it. */
  moveObjects({ motion, readout, guideX = null, guideY = null }: Reading): void {
    const { pivot = ORIGIN, factor = 1, degrees = 0, shift = ORIGIN } = motion;
    const { scale } = this.camera;
    this.lift = movePose(this.state.lift, {
      pivot: toScreen(this.camera, pivot),
      factor,
      degrees,
      shift: { x: shift.x * scale, y: shift.y * scale },
    });
    this.liveLift.set(this.lift);
    this.showGuides(guideX, guideY);
    if (this.state.gesture !== 'objects') this.store.setState({ gesture: 'objects' });
    this.readout = readout;
    this.readoutDue ??= setTimeout(() => {
      this.readoutDue = undefined;
      this.store.setState({ readout: this.readout });
    }, READOUT_MS);
  }

  /** Call it in the same turn as the edit that the gesture made. */
  release(): void {
    if (Math.max(this.lift.scale, 1 / this.lift.scale) > MOST_LIFT_SCALE) this.liveLift.set((this.lift = AT_REST));
    this.readout = null;
    this.showGuides(null, null);
    this.store.setState({ ...IDLE, lift: this.lift });
  }

  private showGuides(acrossIn: number | null, downIn: number | null): void {
    const { x, y } = toScreen(this.camera, { x: acrossIn ?? 0, y: downIn ?? 0 });
    this.liveGuideX.set(acrossIn === null ? OFF_SCREEN : x);
    this.liveGuideY.set(downIn === null ? OFF_SCREEN : y);
  }

  /** The part of the quilt that is on screen. */
  private get view(): Box {
    return boxToQuilt(this.camera, viewportBox(this.state.viewport));
  }

  private get selectionBox(): Box | undefined {
    const { state } = this.editor;
    return state.selected.length === 0 ? undefined : (pickedPiece(state)?.bounds ?? boundsOf(state.selected));
  }

  /** A list or an undo can select what a zoomed view leaves out. */
  private findSelection(): void {
    const box = this.selectionBox;
    if (box && !boxesOverlap(box, this.view))
      this.settleCamera(panToShow(this.camera, box, this.state.viewport), false);
  }

  private settleCamera(camera: Camera, fitted: boolean): void {
    clearTimeout(this.resting);
    this.liveCamera.set((this.camera = camera));
    this.store.setState({ camera, fitted });
  }
}

export interface StageProps {
  readonly stage: Stage;
}

export const useStage = <Value>(stage: Stage, select: (state: StageState) => Value): Value =>
  useStore(stage.store, select);
