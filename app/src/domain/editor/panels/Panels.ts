import { largestPiecesFirst, NO_SELECTION, type Reach } from '@pressleaf/core';
import type { EditSession } from '../EditSession';
import { Observable } from '../Observable';
import { ruleOf, type PanelName, type SheetName } from './panelRules';

interface PanelsState {
  readonly panel: PanelName | null;
  readonly sheet: SheetName | null;
  /** How far a fabric chosen in the Fabric panel goes. */
  readonly reach: Reach;
}

/** Which panel and which sheet are open, and where Done leads. */
export class Panels extends Observable<PanelsState> {
  private returnTo: PanelName | null = null;

  constructor(private readonly session: EditSession) {
    super({ panel: null, sheet: null, reach: 'part' });
    session.store.subscribe(() => {
      const { panel } = this.state;
      if (panel === 'fabric') this.pickPieceForFabric();
      else if (ruleOf(panel).needs?.(session.state) === false) this.set({ panel: null });
    });
  }

  open(panel: PanelName): void {
    if (panel === 'fabric') return this.openFabrics();
    this.session.keepTries();
    this.returnTo = null;
    this.set({ panel });
  }

  openFabrics(selection = this.session.state.selection): void {
    const { panel } = this.state;
    this.returnTo = ruleOf(panel).leadsToFabric ? panel : null;
    const isWholeObject = selection.kind === 'objects' && selection.placementId === undefined;
    this.set({ panel: 'fabric', reach: isWholeObject ? 'object' : 'part' });
    this.session.select(selection);
  }

  /** Closes the panel, and goes back to the list that it was opened from, if any. */
  close(): void {
    const { panel: closed, reach } = this.state;
    const { selection } = this.session.state;
    const panel = this.returnTo;
    this.returnTo = null;
    this.set({ panel });
    if (panel === 'borders' || (!panel && (selection.kind === 'fabric' || selection.kind === 'backing'))) {
      this.session.select(NO_SELECTION);
    } else if (closed === 'fabric' && selection.kind === 'objects' && reach === 'object') {
      // The fabric went to the whole object, so the whole object stays selected, with no piece picked.
      this.session.select({ kind: 'objects', objectIds: selection.objectIds });
    }
  }

  /** Goes back to the toolbar. */
  closeAll(): void {
    this.returnTo = null;
    this.closeSheet();
    this.close();
  }

  openSheet(sheet: SheetName): void {
    const { panel } = this.state;
    if (!panel) this.session.keepTries();
    this.set({ sheet, panel: ruleOf(panel).isMenu ? null : panel });
  }

  closeSheet(): void {
    this.set({ sheet: null });
  }

  /** A new fabric replaces one old one. For a whole object, that is the fabric of its largest piece. */
  private pickPieceForFabric(): void {
    const { selection, selected } = this.session.state;
    if (selection.kind !== 'objects' || selection.placementId !== undefined) return;
    const [largest] = largestPiecesFirst(selected);
    if (!largest) return;
    this.session.select({ ...selection, placementId: largest.placement.id });
  }
}
