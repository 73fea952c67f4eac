import { arePinned, selectedIds } from '@pressleaf/core';
import type { Command } from './command';

export const openBinding: Command = { once: true, run: ({ panels }) => panels.openFabrics({ kind: 'binding' }) };

export const pinSelection: Command = {
  enabled: ({ state }) => state.selected.length > 0,
  on: ({ state }) => arePinned(state.design, selectedIds(state.selection)),
  run: ({ recoloring, state }) => recoloring.toggleObjectPins(selectedIds(state.selection)),
};
