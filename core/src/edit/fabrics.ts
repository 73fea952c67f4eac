import { bindingFabricIdOf } from '../quilt/counts';
import type { Design } from '../schema/design';
import { changeObjects } from './placements';
import type { Draft } from './selection';

/** How far a change of fabric goes: the one part, that fabric within the selected objects, or the whole quilt. */
export type Reach = 'part' | 'object' | 'everywhere';

/** The fabric that a change would replace. With nothing selected it is the background's. */
export function selectedFabricId({ design, selection }: Draft): string | undefined {
  switch (selection.kind) {
    case 'none':
    case 'background':
      return design.backgroundFabricId;
    case 'backing':
      return design.backingFabricId;
    case 'binding':
      return bindingFabricIdOf(design);
    case 'border':
      return design.borders.find(border => border.id === selection.borderId)?.fabricId;
    case 'fabric':
      return selection.fabricId;
    case 'objects':
      return design.placements.find(placement => placement.id === selection.placementId)?.fabricId;
  }
}

/** Merges the two fabrics when the quilt already has both. */
function swapFabric(design: Design, fromId: string, toId: string): Design {
  const swapId = (id: string): string => (id === fromId ? toId : id);
  const swapIn = <Part extends { fabricId: string }>(part: Part): Part =>
    part.fabricId === fromId ? { ...part, fabricId: toId } : part;
  return {
    ...design,
    backgroundFabricId: swapId(design.backgroundFabricId),
    backingFabricId: swapId(design.backingFabricId),
    bindingFabricId: design.bindingFabricId && swapId(design.bindingFabricId),
    borders: design.borders.map(swapIn),
    placements: design.placements.map(swapIn),
  };
}

function setPartFabric({ design, selection }: Draft, fabricId: string): Design {
  const setOn = <Part extends { id: string }>(parts: Part[], id: string | undefined): Part[] =>
    parts.map(part => (part.id === id ? { ...part, fabricId } : part));
  switch (selection.kind) {
    case 'objects':
      return { ...design, placements: setOn(design.placements, selection.placementId) };
    case 'border':
      return { ...design, borders: setOn(design.borders, selection.borderId) };
    case 'backing':
      return { ...design, backingFabricId: fabricId };
    case 'binding':
      return { ...design, bindingFabricId: fabricId };
    default: {
      // The backing follows the background for as long as the two are the same.
      const follows = design.backingFabricId === design.backgroundFabricId;
      return { ...design, backgroundFabricId: fabricId, backingFabricId: follows ? fabricId : design.backingFabricId };
    }
  }
}

export function applyFabric(draft: Draft, fabricId: string, reach: Reach): Draft {
  const { design, selection } = draft;
  const fromId = selectedFabricId(draft);
  if (fromId === undefined) return draft;
  if (selection.kind === 'fabric') {
    return { design: swapFabric(design, fromId, fabricId), selection: { kind: 'fabric', fabricId } };
  }
  if (reach === 'everywhere') return { design: swapFabric(design, fromId, fabricId), selection };
  if (reach === 'object' && selection.kind === 'objects') {
    const within = changeObjects(design, selection.objectIds, old => (old.fabricId === fromId ? { fabricId } : {}));
    return { design: within, selection };
  }
  return { design: setPartFabric(draft, fabricId), selection };
}
