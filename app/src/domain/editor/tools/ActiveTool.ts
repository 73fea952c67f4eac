import type { Point } from '@pressleaf/core';
import type { Editor } from '../Editor';
import { Observable } from '../Observable';
import { ruleOf } from '../panels/panelRules';
import { selectTool } from './selectTool';
import type { Drag, Overlay, Tool, ToolBar, ToolControl, ToolFactory } from './tool';

interface ToolState {
  readonly factory: ToolFactory;
  readonly current: Tool;
  readonly bar: ToolBar | undefined;
}

/** Holds the one tool that is in use, passes touches to it, and asks it again what to show after anything changes. */
export class ActiveTool extends Observable<ToolState> {
  /** Counts up whenever the overlay may have changed. It is apart from the bar, as it changes throughout a drag. */
  readonly overlayChanges = new Observable({ count: 0 });
  private dragInProgress: Drag | undefined;

  constructor(private readonly editor: Editor) {
    super({ factory: selectTool, current: selectTool(editor), bar: undefined });
    editor.panels.store.subscribe(({ panel, sheet }, before) => {
      const { factory, current } = this.state;
      const opened = panel !== null && panel !== before.panel;
      const replaced = opened && (ruleOf(panel).tool !== undefined || !current.keepsToolbar);
      const itsPanelClosed = panel !== before.panel && factory === ruleOf(before.panel).tool;
      if (replaced || itsPanelClosed || (sheet !== null && sheet !== before.sheet)) this.finish();
      this.refresh();
    });
    for (const { store } of [editor, editor.view, editor.options, editor.trace]) store.subscribe(() => this.refresh());
  }

  get overlay(): Overlay {
    return this.state.current.overlay?.() ?? {};
  }

  start(factory: ToolFactory): void {
    this.editor.panels.closeAll();
    this.editor.keepTries();
    this.switchTo(factory);
  }

  /** Goes back to selecting, or to the open panel's own tool. */
  finish(): void {
    this.switchTo(ruleOf(this.editor.panels.state.panel).tool ?? selectTool);
  }

  tap(at: Point): void {
    this.state.current.tap?.(at);
    this.refresh();
  }

  drag(from: Point): Drag | undefined {
    this.dragInProgress = this.state.current.drag?.(from);
    if (!this.dragInProgress) return undefined;
    return {
      move: to => {
        this.dragInProgress?.move(to);
        if (!this.editor.dragPreview.state.dragging) this.redrawOverlay();
      },
      end: how => {
        this.endDrag(how);
        this.refresh();
      },
    };
  }

  press(control: ToolControl): void {
    control.press();
    this.refresh();
  }

  /** Only a tool whose state changes by itself, such as after a timer, needs to call this. */
  refresh(): void {
    const { current } = this.state;
    if (current.canContinue?.() === false) return this.finish();
    this.set({ bar: current.bar?.() });
    this.redrawOverlay();
  }

  private redrawOverlay(): void {
    this.overlayChanges.set({ count: this.overlayChanges.state.count + 1 });
  }

  private endDrag(how: Parameters<Drag['end']>[0]): void {
    const drag = this.dragInProgress;
    this.dragInProgress = undefined;
    drag?.end(how);
  }

  private switchTo(factory: ToolFactory): void {
    if (factory === this.state.factory) return;
    this.endDrag('cancelled');
    const left = this.state.current;
    this.set({ factory, current: factory(this.editor) });
    left.leave?.();
    this.refresh();
  }
}
