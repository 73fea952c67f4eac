import {
  LimitError,
  NO_SELECTION,
  recordStep,
  sceneOf,
  selectedIds,
  travelTo,
  withOwnFabrics,
  type Catalog,
  type Design,
  type Draft,
  type History,
  type NewId,
  type ObjectIds,
  type PlacedPiece,
  type Scene,
  type Selection,
  type Timeline,
} from '@pressleaf/core';
import type { EditState } from './editState';
import { Observable } from './Observable';

/** What the editor needs from the app around it. */
export interface EditorHost {
  readonly newId: NewId;
  save(design: Design, history: History): void;
  /** Shows a passing message. */
  notify(message: string, kind: 'info' | 'error'): void;
}

interface EditContext extends Draft {
  readonly catalog: Catalog;
  /** The selected objects. */
  readonly ids: ObjectIds;
  readonly newId: NewId;
}

/** Gives the changed design, with a selection if that changes too. It refuses by throwing a `LimitError`. */
export type Edit = (context: EditContext) => Design | Draft;

type SavedDesign = Pick<Timeline, 'design' | 'history'>;

function selectedIn({ pieces }: Scene, selection: Selection): PlacedPiece[] {
  const ids = new Set(selectedIds(selection));
  return pieces.filter(piece => ids.has(piece.placement.objectId));
}

function stateOf({ design, selection, history }: Timeline, library: Catalog, beforeTries: Timeline | null): EditState {
  const scene = sceneOf(design, library);
  return { design, selection, history, ...scene, selected: selectedIn(scene, selection), beforeTries };
}

/** One open design, with its selection and undo history. It saves every change, and knows nothing of panels or touches. */
export class EditSession extends Observable<EditState> {
  /** The last edit that had a `runKey`: where its run began, and the history that it left. */
  private run: { readonly key: string; readonly start: Timeline; readonly history: History } | undefined;

  constructor(
    { design, history }: SavedDesign,
    private library: Catalog,
    readonly host: EditorHost,
  ) {
    super(stateOf({ design, history, selection: NO_SELECTION }, library, null));
  }

  select(selection: Selection): void {
    this.set({ selection, selected: selectedIn(this.state, selection), beforeTries: null });
  }

  /** Makes one undo step, or tells the quilter why not. Returns whether the edit was made. */
  edit(label: string, edit: Edit): boolean {
    return this.unlessRefused(this.attempt(label, edit));
  }

  /**
   * Like `edit`, but returns the reason for a refusal, for a form to show beside its field. Edits in a row with the
   * same `runKey`, such as taps on one + button, add up to one undo step.
   */
  attempt(label: string, edit: Edit, runKey?: string): string | undefined {
    return this.apply(label, edit, null, runKey);
  }

  /** Like `edit`, but in place of the last edit that was tried, so that a run of tries is one undo step. */
  tryEdit(label: string, edit: Edit): boolean {
    return this.unlessRefused(this.attemptTry(label, edit));
  }

  /** Like `tryEdit`, but returns the reason for a refusal. */
  attemptTry(label: string, edit: Edit): string | undefined {
    const { design, selection, history, beforeTries } = this.state;
    return this.apply(label, edit, beforeTries ?? { design, selection, history });
  }

  /** Keeps the last edit that was tried, so that the next try starts a new undo step. */
  keepTries(): void {
    if (this.state.beforeTries) this.set({ beforeTries: null });
  }

  /** Goes back to before the tries, and leaves no step to redo. */
  cancelTries(): void {
    if (this.state.beforeTries) this.commit(this.state.beforeTries, null);
  }

  /** Undoes with a negative count, and redoes with a positive one. */
  travel(steps: number): void {
    this.commit(travelTo(this.state, this.state.history.position + steps), null);
  }

  /** Follows a change that did not come from here, such as another device's. */
  follow({ design, history }: SavedDesign): void {
    if (design !== this.state.design)
      this.set(stateOf({ design, history, selection: NO_SELECTION }, this.library, null));
  }

  setLibrary(library: Catalog): void {
    if (library === this.library) return;
    this.library = library;
    this.set(stateOf(this.state, library, this.state.beforeTries));
  }

  private unlessRefused(refusal: string | undefined): boolean {
    if (refusal) this.host.notify(refusal, 'error');
    return !refusal;
  }

  private apply(label: string, edit: Edit, beforeTries: Timeline | null, runKey?: string): string | undefined {
    const from = beforeTries ?? this.state;
    const { design, selection } = from;
    const { newId } = this.host;
    try {
      const result = edit({ design, selection, catalog: this.state.catalog, ids: selectedIds(selection), newId });
      const edited = 'selection' in result ? result : { design: result, selection };
      const draft = { ...edited, design: withOwnFabrics(edited.design, this.library) };
      const { run } = this;
      const start = run && run.key === runKey && run.history === from.history ? run.start : from;
      const timeline = recordStep(start, draft, { id: newId(), label });
      this.run = runKey === undefined ? undefined : { key: runKey, start, history: timeline.history };
      this.commit(timeline, beforeTries);
      return undefined;
    } catch (error) {
      if (!(error instanceof LimitError)) throw error;
      this.set({ beforeTries });
      return error.message;
    }
  }

  private commit(timeline: Timeline, beforeTries: Timeline | null): void {
    const changed = timeline.design !== this.state.design;
    this.set(stateOf(timeline, this.library, beforeTries));
    if (changed) this.host.save(timeline.design, timeline.history);
  }
}
