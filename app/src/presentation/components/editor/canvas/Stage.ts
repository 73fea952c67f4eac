import {
  boxCenter,
  boxHeight,
  boxWidth,
  finishedSize,
  growBox,
  quiltBox,
  type Box,
  type Motion,
  type Point,
} from '@pressleaf/core';
import { makeMutable } from 'react-native-reanimated';
import { createStore, useStore } from 'zustand';
import type { Editor } from '../../../store/editorStore';
import {
  boundedCameraAt,
  cameraAt,
  fitCamera,
  toQuilt,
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
  /** Snapping guides, in screen points. */
  readonly guideX: number | null;
  readonly guideY: number | null;
  readonly stroke: readonly Point[];
}

const IDLE = { gesture: 'none', readout: null, guideX: null, guideY: null, stroke: [] } as const;
const STILL: Point = { x: 0, y: 0 };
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
  /** Where the camera is now. Reading a shared value would wait on the UI thread. */
  camera: Camera = AT_REST;
  private lift = AT_REST;
  private readout: string | null = null;
  private readoutDue: ReturnType<typeof setTimeout> | undefined;
  private resting: ReturnType<typeof setTimeout> | undefined;

  constructor(readonly editor: Editor) {
    editor.store.subscribe(({ design }, { design: before }) => {
      if (design === before) return;
      // A quilt of another size may lie wholly outside a zoomed view.
      const [now, was] = [finishedSize(design), finishedSize(before)];
      if (this.state.fitted || now.widthIn !== was.widthIn || now.heightIn !== was.heightIn) this.fit();
    });
  }

  get state(): StageState {
    return this.store.getState();
  }

  resize(viewport: Viewport): void {
    const centered = cameraAt(this.editor.viewCenter, boxCenter(viewportBox(viewport)), this.camera.scale);
    this.store.setState({ viewport });
    if (this.state.fitted) this.fit();
    else this.settleCamera(centered, false);
  }

  fit(): void {
    const camera = fitCamera(quiltBox(this.editor.state.design), this.state.viewport);
    const unmoved = (['x', 'y', 'scale'] as const).every(part => camera[part] === this.camera[part]);
    this.settleCamera(unmoved ? this.camera : camera, true);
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

  /** Shows the selection as a motion, given in the quilt's inches, would leave it. */
  moveObjects({ pivot = STILL, factor = 1, degrees = 0, shift = STILL }: Motion, signs: Partial<StageState>): void {
    const { scale } = this.camera;
    this.lift = movePose(this.state.lift, {
      pivot: toScreen(this.camera, pivot),
      factor,
      degrees,
      shift: { x: shift.x * scale, y: shift.y * scale },
    });
    this.liveLift.set(this.lift);
    const { readout = null, ...guides } = signs;
    this.store.setState({ gesture: 'objects', ...guides });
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
    this.store.setState({ ...IDLE, lift: this.lift });
  }

  private settleCamera(camera: Camera, fitted: boolean): void {
    clearTimeout(this.resting);
    this.liveCamera.set((this.camera = camera));
    this.editor.viewCenter = toQuilt(camera, boxCenter(viewportBox(this.state.viewport)));
    this.store.setState({ camera, fitted });
  }
}

export interface StageProps {
  readonly stage: Stage;
}

export const useStage = <Value>(stage: Stage, select: (state: StageState) => Value): Value =>
  useStore(stage.store, select);
