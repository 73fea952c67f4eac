import { randomUUID } from 'node:crypto';
import { EMPTY_HISTORY, type Design, type Point } from '@pressleaf/core';
import { toScreen } from '../../src/domain/editor/canvas/camera';
import { CONTROLS_HEIGHT } from '../../src/domain/editor/canvas/CanvasView';
import type { Command } from '../../src/domain/editor/commands/command';
import { Editor } from '../../src/domain/editor/Editor';
import { selectionName } from '../../src/domain/editor/names';
import type { HandleKind } from '../../src/domain/editor/tools/tool';
import { catalog } from '../support/scenes';

const PHONE_CANVAS = { width: 390, height: 600 };

export const plus = (point: Point, x: number, y: number): Point => ({ x: point.x + x, y: point.y + y });

/** Matches a point to this many decimals. */
export const near = ({ x, y }: Point, decimals = 1) => ({
  x: expect.closeTo(x, decimals),
  y: expect.closeTo(y, decimals),
});

/** Simulated touches, which enter where a screen's do. Points are on screen. */
class Fingers {
  private held: (Point & { id: number })[] = [];

  constructor(private readonly editor: Editor) {}

  /** Puts more fingers down, beside any that are down already. */
  press(...points: Point[]) {
    const landed = points.map(({ x, y }, index) => ({ x, y, id: this.held.length + index }));
    this.held.push(...landed);
    this.editor.touches.down(landed);
    return this;
  }

  /** Moves each finger that is down to its target. */
  slide(targets: Point[], steps = 4) {
    const starts = this.held;
    for (let step = 1; step <= steps; step++) {
      this.held = starts.map(start => {
        const { x, y } = targets[start.id] ?? start;
        return { id: start.id, ...plus(start, ((x - start.x) * step) / steps, ((y - start.y) * step) / steps) };
      });
      this.editor.touches.move(this.held);
    }
    return this;
  }

  /** Needs Jest's fake timers. */
  wait(ms: number) {
    jest.advanceTimersByTime(ms);
    return this;
  }

  release() {
    this.editor.touches.up(this.held.splice(0));
  }

  cancel() {
    this.held = [];
    this.editor.touches.cancel();
  }

  drag(from: Point, to: Point) {
    this.press(from).slide([to]).release();
  }

  pinch(at: Point, fromGap: number, toGap: number) {
    const pair = (gap: number) => [plus(at, -gap / 2, 0), plus(at, gap / 2, 0)];
    this.press(...pair(fromGap))
      .slide(pair(toGap))
      .release();
  }
}

/** The real editor on a phone-sized canvas, with no React and no browser. Points are in the quilt's inches. */
export class TestEditor extends Editor {
  readonly fingers = new Fingers(this);

  constructor(design: Design, canvas = PHONE_CANVAS) {
    super({ design, history: EMPTY_HISTORY }, catalog, { newId: randomUUID, save: jest.fn(), notify: jest.fn() });
    this.host.save(design, EMPTY_HISTORY);
    this.view.resize(canvas, CONTROLS_HEIGHT);
  }

  /** The design as it was last handed over for saving. */
  get saved(): Design {
    return jest.mocked(this.host.save).mock.lastCall?.[0] as Design;
  }

  /** The messages that the quilter was shown. */
  get messages() {
    return jest.mocked(this.host.notify).mock.calls.map(([message]) => message);
  }

  /** The names of the steps that can be undone, oldest first. */
  get steps() {
    const { steps, position } = this.state.history;
    return steps.slice(0, position).map(step => step.label);
  }

  get selectionName() {
    return this.state.selection.kind === 'none' ? null : selectionName(this.state);
  }

  onScreen(point: Point) {
    return toScreen(this.view.camera, point);
  }

  /** Where the first handle of a kind is on screen. */
  handle(kind: HandleKind) {
    const handle = this.tool.overlay.handles?.find(each => each.kind === kind);
    if (!handle) throw new Error(`There is no ${kind} handle`);
    return handle.at;
  }

  tapAt(point: Point) {
    this.fingers.press(this.onScreen(point)).release();
  }

  /** One finger's stroke through the points. */
  drag(from: Point, ...path: Point[]) {
    const targets = path.map(point => this.onScreen(point));
    this.fingers.press(this.onScreen(from));
    for (const target of targets) this.fingers.slide([target]);
    this.fingers.release();
  }

  /** Presses the buttons of commands, or a tool's controls by their labels. Each must be showing and enabled. */
  press(...buttons: (Command | string)[]) {
    for (const button of buttons) {
      if (typeof button === 'string') {
        const control = this.tool.state.bar?.controls?.find(({ label }) => label === button);
        if (!control || control.disabled) throw new Error(`${button} cannot be pressed`);
        this.tool.press(control);
      } else {
        if (!this.canPress(button)) throw new Error('That button cannot be pressed');
        button.run(this);
      }
    }
  }

  canPress(command: Command) {
    return command.shown?.(this) !== false && command.enabled?.(this) !== false;
  }
}
