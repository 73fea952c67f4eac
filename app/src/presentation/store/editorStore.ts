import {
  areaOf,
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
  readonly sheet: SheetName | null;
  readonly mode: Mode;
  readonly reach: Reach;
  readonly snapping: boolean;
  readonly showValues: boolean;
}

export interface EditorState extends Timeline, Scene, Workspace {
  /** The selected objects' pieces, back to front. */
  readonly selected: readonly PlacedPiece[];
  readonly panel: PanelName | null;
  /** How things stood before the run of auditions that is under way. */
  readonly auditionStart: Timeline | null;
}

interface EditContext extends Draft {
  readonly catalog: Catalog;
  readonly ids: ObjectIds;
}
export type Edit = (context: EditContext) => Design | Draft;

const FRESH: Workspace = { sheet: null, mode: 'edit', reach: 'part', snapping: true, showValues: false };
const LISTS_OF_PARTS: readonly (PanelName | null)[] = ['borders', 'layers', 'palette'];

function selectedIn({ pieces }: Scene, selection: Selection): PlacedPiece[] {
  const ids = new Set(selectedIds(selection));
  return pieces.filter(piece => ids.has(piece.placement.objectId));
}

/** What the open panel needs after a change: one piece to try fabrics on, or closing if it has nothing to work on. */
function panelNeeds({ panel, selection, selected, auditionStart }: EditorState): Partial<EditorState> {
  if (panel === 'fabric' && selection.kind === 'objects' && selection.placementId === undefined) {
    const [largest] = [...selected].sort((a, b) => areaOf(b) - areaOf(a));
    return { selection: { ...selection, placementId: largest?.placement.id }, reach: 'object' };
  }
  const spent =
    (panel === 'more' && selected.length === 0) ||
    (panel === 'adjust' && (selected.length === 0 || isLocked(selected))) ||
    (panel === 'wreath' && !auditionStart);
  return spent ? { panel: null } : {};
}

/** Shows why an edit was refused, if it was. Returns whether it was taken. */
export function showRefusal(refusal: string | undefined): boolean {
  if (refusal) showToast(refusal, 'error');
  return !refusal;
}

/** One open design, with its selection and undo history. Every change goes on to the design store. */
export class Editor {
  readonly store: StoreApi<EditorState>;
  private panelBehind: PanelName | null = null;

  constructor(
    { design, history }: Content,
    private library: Catalog,
    private readonly designs: Pick<DesignStore, 'save'>,
  ) {
    const opened = this.shown({ design, history, selection: NO_SELECTION });
    this.store = createStore<EditorState>(() => ({ ...FRESH, ...opened, panel: null, auditionStart: null }));
  }

  get state(): EditorState {
    return this.store.getState();
  }

  arrange(workspace: Partial<Workspace>): void {
    this.store.setState(workspace);
  }

  openPanel(panel: Exclude<PanelName, 'fabric'>): void {
    const { mode } = this.state;
    this.panelBehind = null;
    this.store.setState({ panel, mode: mode === 'pick' && panel !== 'wreath' ? mode : 'edit', auditionStart: null });
  }

  openFabrics(selection = this.state.selection): void {
    const { panel } = this.state;
    this.panelBehind = LISTS_OF_PARTS.includes(panel) ? panel : null;
    this.store.setState({ panel: 'fabric', mode: 'edit', reach: 'part' });
    this.select(selection);
  }

  /** Goes back to the list that the fabrics were opened from, if any. */
  closePanel(): void {
    const { panel: closed, selection, reach } = this.state;
    const panel = this.panelBehind;
    this.panelBehind = null;
    this.store.setState({ panel });
    if (panel === 'borders' || (!panel && (selection.kind === 'fabric' || selection.kind === 'backing'))) {
      this.select(NO_SELECTION);
    } else if (closed === 'fabric' && selection.kind === 'objects' && reach === 'object') {
      // The piece only stood for its object.
      this.select({ kind: 'objects', objectIds: selection.objectIds });
    }
  }

  closePanels(): void {
    this.panelBehind = null;
    this.closePanel();
  }

  select(selection: Selection): void {
    this.show({ selection, selected: selectedIn(this.state, selection), auditionStart: null });
  }

  /** Makes one undo step. Returns the message of a limit that refused it. */
  attempt(label: string, edit: Edit): string | undefined {
    return this.apply(label, edit, null);
  }

  /** Like `attempt`, but shows a refusal itself. Returns whether the edit was taken. */
  edit(label: string, edit: Edit): boolean {
    return showRefusal(this.attempt(label, edit));
  }

  /** Tries an edit in place of the last one tried, so that a run of tries is one undo step. */
  audition(label: string, edit: Edit): string | undefined {
    const { design, selection, history, auditionStart } = this.state;
    return this.apply(label, edit, auditionStart ?? { design, selection, history });
  }

  /** Undoes with a negative count, and redoes with a positive one. */
  travel(steps: number): void {
    this.commit(travelTo(this.state, this.state.history.position + steps), null);
  }

  /** Follows a change that did not come from here, such as another device's. */
  follow({ design, history }: Content): void {
    if (design === this.state.design) return;
    this.show({ ...this.shown({ design, history, selection: NO_SELECTION }), auditionStart: null });
  }

  setLibrary(library: Catalog): void {
    if (library === this.library) return;
    this.library = library;
    this.show(this.shown(this.state));
  }

  private apply(label: string, edit: Edit, auditionStart: Timeline | null): string | undefined {
    const from = auditionStart ?? this.state;
    const { design, selection } = from;
    try {
      const result = edit({ design, selection, catalog: this.state.catalog, ids: selectedIds(selection) });
      const draft = 'selection' in result ? result : { design: result, selection };
      this.commit(recordStep(from, draft, { id: newId(), label }), auditionStart);
      return undefined;
    } catch (error) {
      if (!(error instanceof LimitError)) throw error;
      this.store.setState({ auditionStart });
      return error.message;
    }
  }

  private commit(timeline: Timeline, auditionStart: Timeline | null): void {
    const changed = timeline.design !== this.state.design;
    this.show({ ...this.shown(timeline), auditionStart });
    if (changed) this.designs.save(timeline.design, timeline.history);
  }

  private show(change: Partial<EditorState>): void {
    this.store.setState({ ...change, ...panelNeeds({ ...this.state, ...change }) });
  }

  private shown({ design, selection, history }: Timeline): Timeline & Scene & Pick<EditorState, 'selected'> {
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

/** While fabrics or a wreath are being tried, a finger on the canvas moves nothing. */
export const isAuditionPanel = (panel: PanelName | null): boolean => panel === 'fabric' || panel === 'wreath';
