import { distance, midpoint, type Point } from '@pressleaf/core';
import { toQuilt } from '../canvas/camera';
import type { Stage } from '../canvas/Stage';
import { panDrag, type Drag } from './drags';
import { startDrag, tap } from './touchMeaning';

interface Finger extends Point {
  readonly id: number;
}

const DRAG_POINTS = 6;
/** A finger that has rested a moment means even a small move. */
const HELD = { afterMs: 250, dragPoints: 2 };

type Activity =
  | { readonly kind: 'idle' }
  | { readonly kind: 'pressing'; readonly from: Point; readonly since: number }
  | { readonly kind: 'dragging'; readonly drag: Drag }
  | { readonly kind: 'pinching'; readonly held: Point; readonly scalePerSpread: number };

/** Sorts raw touches into taps, drags and pinches, each measured from where the fingers first came down. */
export class TouchRouter {
  private readonly fingers = new Map<number, Point>();
  private activity: Activity = { kind: 'idle' };

  constructor(private readonly stage: Stage) {}

  down(landed: readonly Finger[]): void {
    if (this.activity.kind === 'idle') this.stage.releaseCamera();
    if (this.activity.kind === 'dragging') this.activity.drag.end('interrupted');
    for (const { id, x, y } of landed) this.fingers.set(id, { x, y });
    this.carryOn(from => ({ kind: 'pressing', from, since: Date.now() }));
  }

  move(moved: readonly Finger[]): void {
    for (const { id, x, y } of moved) if (this.fingers.has(id)) this.fingers.set(id, { x, y });
    const [first, second] = this.fingers.values();
    if (!first) return;
    if (this.activity.kind === 'pressing') {
      const { from, since } = this.activity;
      if (distance(from, first) < (Date.now() - since > HELD.afterMs ? HELD.dragPoints : DRAG_POINTS)) return;
      this.activity = { kind: 'dragging', drag: startDrag(this.stage, from) };
    }
    if (this.activity.kind === 'dragging') this.activity.drag.move(first);
    if (this.activity.kind === 'pinching' && second) {
      const scale = this.activity.scalePerSpread * distance(first, second);
      this.stage.moveCamera(this.activity.held, midpoint(first, second), scale);
    }
  }

  up(lifted: readonly Finger[]): void {
    for (const { id } of lifted) this.fingers.delete(id);
    if (this.activity.kind === 'pressing') tap(this.stage, this.activity.from);
    if (this.activity.kind === 'dragging') this.activity.drag.end('lifted');
    // The finger left over from a pinch keeps hold of the quilt, not of an object.
    this.carryOn(from => ({ kind: 'dragging', drag: panDrag(this.stage, from) }));
  }

  cancel(): void {
    this.fingers.clear();
    if (this.activity.kind === 'dragging') this.activity.drag.end('cancelled');
    this.carryOn(() => ({ kind: 'idle' }));
  }

  private carryOn(withOneFinger: (at: Point) => Activity): void {
    const [first, second] = this.fingers.values();
    const { camera } = this.stage;
    if (first && second) {
      const held = toQuilt(camera, midpoint(first, second));
      this.activity = { kind: 'pinching', held, scalePerSpread: camera.scale / Math.max(1, distance(first, second)) };
    } else if (first) {
      this.activity = withOneFinger(first);
    } else {
      this.activity = { kind: 'idle' };
      this.stage.releaseCamera();
    }
  }
}
