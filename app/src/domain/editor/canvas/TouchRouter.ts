import { distance, midpoint, type Point } from '@pressleaf/core';
import type { ActiveTool } from '../tools/ActiveTool';
import type { Drag } from '../tools/tool';
import { toQuilt } from './camera';
import type { CanvasView } from './CanvasView';

interface Finger extends Point {
  readonly id: number;
}

const DRAG_POINTS = 6;
/** After a finger has rested for a moment, even a small move is taken as a drag. */
const HELD = { afterMs: 250, dragPoints: 2 };
/** The first finger of a pinch often slides before the second lands. A drag shorter than this is then taken back. */
const PINCH_SLIDE_POINTS = 40;
const WHEEL_POINTS_PER_DOUBLING = 400;
/** A wheel has no release, so its zoom ends when it has rested this long. */
const WHEEL_REST_MS = 200;

type Activity =
  | { readonly kind: 'idle' }
  | { readonly kind: 'pressing'; readonly from: Point; readonly since: number }
  | { readonly kind: 'dragging'; readonly from: Point; readonly drag: Drag }
  | { readonly kind: 'pinching'; readonly held: Point; readonly scalePerSpread: number };

/** Sorts raw touches into taps and drags, which go to the tool, and pinches, which move the camera. */
export class TouchRouter {
  private readonly fingers = new Map<number, Point>();
  private activity: Activity = { kind: 'idle' };
  private wheelRest: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly view: CanvasView,
    private readonly tool: ActiveTool,
  ) {}

  down(landed: readonly Finger[]): void {
    this.endWheelZoom();
    if (this.activity.kind === 'dragging') {
      const { from, drag } = this.activity;
      const [at = from] = this.fingers.values();
      drag.end(distance(from, at) < PINCH_SLIDE_POINTS ? 'cancelled' : 'interrupted');
    }
    for (const { id, x, y } of landed) this.fingers.set(id, { x, y });
    this.nextActivity(from => ({ kind: 'pressing', from, since: Date.now() }));
  }

  move(moved: readonly Finger[]): void {
    for (const { id, x, y } of moved) if (this.fingers.has(id)) this.fingers.set(id, { x, y });
    const [first, second] = this.fingers.values();
    if (!first) return;
    if (this.activity.kind === 'pressing') {
      const { from, since } = this.activity;
      if (distance(from, first) < (Date.now() - since > HELD.afterMs ? HELD.dragPoints : DRAG_POINTS)) return;
      this.activity = { kind: 'dragging', from, drag: this.tool.drag(from) ?? this.pan(from) };
    }
    if (this.activity.kind === 'dragging') this.activity.drag.move(first);
    if (this.activity.kind === 'pinching' && second) {
      const scale = this.activity.scalePerSpread * distance(first, second);
      this.view.moveCamera(this.activity.held, midpoint(first, second), scale);
    }
  }

  up(released: readonly Finger[]): void {
    for (const { id } of released) this.fingers.delete(id);
    if (this.activity.kind === 'pressing') this.tool.tap(this.activity.from);
    if (this.activity.kind === 'dragging') this.activity.drag.end('released');
    // The finger left over from a pinch pans, and never grabs an object.
    this.nextActivity(from => ({ kind: 'dragging', from, drag: this.pan(from) }));
  }

  cancel(): void {
    this.fingers.clear();
    if (this.activity.kind === 'dragging') this.activity.drag.end('cancelled');
    this.nextActivity(() => ({ kind: 'idle' }));
  }

  /** A mouse wheel zooms about the pointer, and a sideways scroll pans. */
  wheel(at: Point, delta: Point): void {
    if (this.activity.kind === 'dragging') return;
    const { camera } = this.view;
    const scale = camera.scale * 2 ** (-delta.y / WHEEL_POINTS_PER_DOUBLING);
    this.view.moveCamera(toQuilt(camera, at), { x: at.x - delta.x, y: at.y }, scale);
    clearTimeout(this.wheelRest);
    this.wheelRest = setTimeout(() => this.endWheelZoom(), WHEEL_REST_MS);
  }

  private endWheelZoom(): void {
    if (this.activity.kind === 'idle') this.view.releaseCamera();
  }

  /** A pan may turn into a pinch, so the camera is released only when the last finger lifts. */
  private pan(from: Point): Drag {
    const { view } = this;
    const held = toQuilt(view.camera, from);
    return { move: to => view.moveCamera(held, to, view.camera.scale), end: () => undefined };
  }

  private nextActivity(withOneFinger: (at: Point) => Activity): void {
    const [first, second] = this.fingers.values();
    const { camera } = this.view;
    if (first && second) {
      const held = toQuilt(camera, midpoint(first, second));
      this.activity = { kind: 'pinching', held, scalePerSpread: camera.scale / Math.max(1, distance(first, second)) };
    } else if (first) {
      this.activity = withOneFinger(first);
    } else {
      this.activity = { kind: 'idle' };
      this.view.releaseCamera();
    }
  }
}
