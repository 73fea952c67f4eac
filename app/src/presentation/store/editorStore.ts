import {
  LimitError,
  NO_SELECTION,
  recordStep,
  sceneOf,
  selectedIds,
  travelTo,
  type Catalog,
  type Design,
  type Draft,
  type ObjectIds,
  type PlacedPiece,
  type Point,
  type Reach,
  type Scene,
  type Selection,
  type Timeline,
} from '@pressleaf/core';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { Content, DesignStore } from '../../data/designs';
import { newId } from '../../data/newId';
import { showToast } from './toastStore';

/** Docked beside the quilt, which stays in view and can still be touched. */
export type PanelName = 'fabric' | 'borders' | 'layers' | 'palette' | 'adjust' | 'more' | 'wreath' | 'history';
export type SheetName = 'motifs' | 'lettering' | 'size' | 'info';
/** What one finger on the canvas does: edit, pick several objects, or draw. */
export type Mode = 'edit' | 'pick' | 'draw';

interface Workspace {
  readonly panel: PanelName | null;
  readonly sheet: SheetName | null;
  readonly mode: Mode;
  readonly reach: Reach;
  readonly snapping: boolean;
  readonly showValues: boolean;
}

export interface EditorState extends Timeline, Scene, Workspace {
  /** The selected objects' pieces, back to front. */
  readonly selected: readonly PlacedPiece[];
}

export interface EditContext extends Draft {
  readonly catalog: Catalog;
  readonly ids: ObjectIds;
}
export type Edit = (context: EditContext) => Design | Draft;

const FRESH: Workspace = { panel: null, sheet: null, mode: 'edit', reach: 'part', snapping: true, showValues: false };

function selectedIn({ pieces }: Scene, selection: Selection): PlacedPiece[] {
  const ids = new Set(selectedIds(selection));
  return pieces.filter(piece => ids.has(piece.placement.objectId));
}

/** Shows why an edit was refused, if it was. Returns whether it was taken. */
export function showRefusal(refusal: string | undefined): boolean {
  if (refusal) showToast(refusal, 'error');
  return !refusal;
}

/** One open design, with its selection and undo history. Every change goes on to the design store. */
export class Editor {
  readonly store: StoreApi<EditorState>;
  /** The point of the quilt in the middle of the canvas, where new artwork goes. */
  viewCenter: Point;
  /** How things stood before the run of auditions that is under way. */
  auditionStart: Timeline | null = null;
  private panelBehind: PanelName | null = null;

  constructor(
    { design, history }: Content,
    private library: Catalog,
    private readonly designs: Pick<DesignStore, 'save'>,
  ) {
    this.viewCenter = { x: design.blockWidthIn / 2, y: design.blockHeightIn / 2 };
    this.store = createStore(() => ({ ...FRESH, ...this.shown({ design, history, selection: NO_SELECTION }) }));
  }

  get state(): EditorState {
    return this.store.getState();
  }

  arrange(workspace: Partial<Workspace>): void {
    if (workspace.panel) {
      this.auditionStart = null;
      const { panel } = this.state;
      this.panelBehind = panel === 'borders' || panel === 'palette' ? panel : null;
    }
    this.store.setState(workspace);
  }

  /** Goes back to the list that the fabrics were opened from, if any. */
  closePanel(): void {
    const panel = this.panelBehind;
    const { kind } = this.state.selection;
    this.panelBehind = null;
    if (panel === 'borders' || (!panel && (kind === 'fabric' || kind === 'backing'))) this.select(NO_SELECTION);
    this.store.setState({ panel });
  }

  select(selection: Selection): void {
    this.auditionStart = null;
    this.show({ selection, selected: selectedIn(this.state, selection) });
  }

  /** Makes one undo step. Returns the message of a limit that refused it. */
  attempt(label: string, edit: Edit): string | undefined {
    this.auditionStart = null;
    return this.apply(this.state, label, edit);
  }

  /** Like `attempt`, but shows a refusal itself. Returns whether the edit was taken. */
  edit(label: string, edit: Edit): boolean {
    return showRefusal(this.attempt(label, edit));
  }

  /** Tries an edit in place of the last one tried, so that a run of tries is one undo step. */
  audition(label: string, edit: Edit): string | undefined {
    return this.apply((this.auditionStart ??= this.state), label, edit);
  }

  /** Undoes with a negative count, and redoes with a positive one. */
  travel(steps: number): void {
    this.auditionStart = null;
    this.commit(travelTo(this.state, this.state.history.position + steps));
  }

  /** Follows a change that did not come from here, such as another device's. */
  follow({ design, history }: Content): void {
    if (design === this.state.design) return;
    this.auditionStart = null;
    this.show(this.shown({ design, history, selection: NO_SELECTION }));
  }

  setLibrary(library: Catalog): void {
    if (library === this.library) return;
    this.library = library;
    this.show(this.shown(this.state));
  }

  private apply(from: Timeline, label: string, edit: Edit): string | undefined {
    const { design, selection } = from;
    try {
      const result = edit({ design, selection, catalog: this.state.catalog, ids: selectedIds(selection) });
      const draft = 'selection' in result ? result : { design: result, selection };
      this.commit(recordStep(from, draft, { id: newId(), label }));
      return undefined;
    } catch (error) {
      if (error instanceof LimitError) return error.message;
      throw error;
    }
  }

  private commit(timeline: Timeline): void {
    const changed = timeline.design !== this.state.design;
    this.show(this.shown(timeline));
    if (changed) this.designs.save(timeline.design, timeline.history);
  }

  /** Also closes a panel that the change leaves with nothing to work on. */
  private show(change: Partial<EditorState> & Pick<EditorState, 'selected'>): void {
    const { panel } = this.state;
    const spent =
      (panel === 'more' && change.selected.length === 0) ||
      (panel === 'adjust' && (change.selected.length === 0 || isLocked(change.selected))) ||
      (panel === 'wreath' && !this.auditionStart);
    this.store.setState({ ...change, panel: spent ? null : panel });
  }

  private shown({ design, selection, history }: Timeline): Omit<EditorState, keyof Workspace> {
    const scene = sceneOf(design, this.library);
    return { design, selection, history, ...scene, selected: selectedIn(scene, selection) };
  }
}

export interface EditorProps {
  readonly editor: Editor;
}

export const useEditor = <Value>(editor: Editor, select: (state: EditorState) => Value): Value =>
  useStore(editor.store, select);

export const isLocked = (pieces: readonly PlacedPiece[]): boolean => pieces.some(piece => piece.placement.locked);

/** The piece that a second tap singled out. */
export const pickedPiece = ({ selection, selected }: EditorState): PlacedPiece | undefined =>
  selection.kind === 'objects' ? selected.find(piece => piece.placement.id === selection.placementId) : undefined;
