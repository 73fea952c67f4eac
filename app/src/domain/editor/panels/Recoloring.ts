import {
  applyColorway,
  arePinned,
  counted,
  creatureIdsOf,
  fewestFabrics,
  piecesOf,
  selectedIds,
  setFabricPinned,
  setObjectsPinned,
  withFewerFabrics,
  type Colorway,
  type ColorwayOptions,
  type Design,
  type ObjectIds,
} from '@pressleaf/core';
import type { Edit, EditSession } from '../EditSession';
import type { EditState } from '../editState';
import { nameOfFabric, nameOfPieces } from '../names';
import { Observable } from '../Observable';
import { stepLabel } from '../stepNames';

interface ColorwaySettings extends Pick<ColorwayOptions, 'fabrics' | 'onlyTheseFabrics'> {
  /** A colorway goes on the whole quilt even though objects are selected. */
  readonly wholeQuilt: boolean;
  readonly keepCreatures: boolean;
}

interface RecoloringState {
  readonly settings: ColorwaySettings;
  /** The last one tried. It is on the quilt only while the session has tries. */
  readonly colorway: Colorway | null;
}

/** The design without whatever is being tried on it. */
export const settledDesign = ({ beforeTries, design }: EditState): Design => beforeTries?.design ?? design;

type Selected = Pick<EditState, 'selection' | 'pieces'>;

/** How many of the objects that a colorway would go on are animals or people. */
export function creaturesReached({ selection, pieces }: Selected, wholeQuilt: boolean): 'none' | 'some' | 'only' {
  const creatureIds = creatureIdsOf(pieces);
  const ids = selectedIds(selection);
  if (wholeQuilt || ids.length === 0) return creatureIds.size > 0 ? 'some' : 'none';
  if (ids.every(id => creatureIds.has(id))) return 'only';
  return ids.some(id => creatureIds.has(id)) ? 'some' : 'none';
}

/** Someone who selects only a heron and taps a colorway means the heron to change. */
export function colorwayOptions(state: Selected, settings: ColorwaySettings): ColorwayOptions {
  const { wholeQuilt, keepCreatures, ...offered } = settings;
  return {
    ...offered,
    objectIds: wholeQuilt || state.selection.kind !== 'objects' ? undefined : state.selection.objectIds,
    includeCreatures: !keepCreatures || creaturesReached(state, wholeQuilt) === 'only',
  };
}

/** Tries colorways and fabric counts on the quilt, and works the last try out again when a pin or a setting changes. */
export class Recoloring extends Observable<RecoloringState> {
  private lastTry: { readonly from: EditState['beforeTries']; readonly repeat: () => void } | undefined;

  constructor(private readonly session: EditSession) {
    super({ settings: { fabrics: [], wholeQuilt: false, keepCreatures: true }, colorway: null });
  }

  tryColorway(colorway: Colorway): void {
    const options = colorwayOptions(this.session.state, this.state.settings);
    this.set({ colorway });
    this.try(
      stepLabel('colorway', colorway.name),
      ({ design, catalog }) => applyColorway(design, catalog, colorway, options),
      () => this.tryColorway(colorway),
    );
  }

  tryFabricCount(wanted: number): void {
    const count = Math.max(wanted, fewestFabrics(settledDesign(this.session.state), this.session.state.catalog));
    this.try(
      stepLabel('fewerFabrics', counted(count, 'fabric')),
      ({ design, catalog }) => withFewerFabrics(design, catalog, count),
      () => this.tryFabricCount(wanted),
    );
  }

  changeSettings(change: Partial<ColorwaySettings>): void {
    this.set({ settings: { ...this.state.settings, ...change } });
    this.currentTry?.();
  }

  toggleObjectPins(objectIds: ObjectIds): void {
    const { design, catalog } = this.session.state;
    const pinned = !arePinned(design, objectIds);
    const name = nameOfPieces(design, piecesOf(design, catalog, objectIds));
    this.pin(pinned, name, draft => setObjectsPinned(draft.design, objectIds, pinned));
  }

  toggleFabricPin(fabricId: string): void {
    const { state } = this.session;
    const design = this.currentTry ? settledDesign(state) : state.design;
    const pinned = !design.pinnedFabricIds.includes(fabricId);
    this.pin(pinned, nameOfFabric({ ...state, design }, fabricId), draft =>
      setFabricPinned(draft.design, fabricId, pinned),
    );
  }

  /** Repeats the last try, if it is still the one on the quilt. */
  private get currentTry(): (() => void) | undefined {
    return this.lastTry?.from === this.session.state.beforeTries ? this.lastTry?.repeat : undefined;
  }

  private try(label: string, edit: Edit, repeat: () => void): void {
    this.session.tryEdit(label, edit);
    this.lastTry = { from: this.session.state.beforeTries, repeat };
  }

  /** A pin goes into the history before the try, so what it pins gets its earlier fabrics back. */
  private pin(pinned: boolean, name: string, edit: Edit): void {
    const repeat = this.currentTry;
    if (repeat) this.session.cancelTries();
    this.session.edit(stepLabel(pinned ? 'pin' : 'unpin', name), edit);
    repeat?.();
  }
}
