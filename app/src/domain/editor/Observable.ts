import { createStore, type StoreApi } from 'zustand/vanilla';

/** A part of the editor, with state that components and the other parts can watch. */
export class Observable<State> {
  readonly store: StoreApi<State>;

  constructor(initial: State) {
    this.store = createStore<State>(() => initial);
  }

  get state(): State {
    return this.store.getState();
  }

  set(change: Partial<State>): void {
    this.store.setState(change);
  }
}
