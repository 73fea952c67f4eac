import type { ReactNode } from 'react';
import { create } from 'zustand';

/** The open sheets and dialogs, bottom to top. */
export const useOverlayStore = create<{ readonly layers: ReadonlyMap<string, ReactNode> }>(() => ({
  layers: new Map(),
}));

export const putLayer = (id: string, content: ReactNode): void =>
  useOverlayStore.setState(({ layers }) => ({ layers: new Map(layers).set(id, content) }));

export const removeLayer = (id: string): void =>
  useOverlayStore.setState(({ layers }) => ({ layers: new Map([...layers].filter(([other]) => other !== id)) }));
