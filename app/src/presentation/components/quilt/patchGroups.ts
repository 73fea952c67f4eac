import {
  bindingFabricIdOf,
  bindingRing,
  blockBox,
  borderRings,
  boundsOf,
  cached,
  groupBy,
  quiltBox,
  type Box,
  type Matrix,
} from '@pressleaf/core';
import { batchesByFabric } from './batches';
import type { PaintOf } from './paint';
import { boxPatch, piecesPatch, type Patch } from './patches';
import { drawsTheSame, type Run, type StackItem } from './stack';

/** Patches that move together, back to front. */
export interface PatchGroup {
  readonly key: string;
  readonly patches: readonly Patch[];
  /** In the quilt's inches. */
  readonly bounds: Box;
  /** From the patches' inches to the quilt's, if they differ. */
  readonly matrix?: Matrix;
  readonly scale?: number;
}

function runGroup({ key, pieces, textured }: Run, paintOf: PaintOf): PatchGroup {
  const inBatik = new Set(pieces.filter((_, index) => textured[index]));
  const patches = batchesByFabric(pieces).flatMap(batch =>
    [...groupBy(batch, piece => inBatik.has(piece))].map(([isTextured, some]) =>
      piecesPatch(some, batch, paintOf(batch[0].placement.fabricId), isTextured),
    ),
  );
  return { key, patches, bounds: boundsOf(pieces), matrix: pieces[0].matrix, scale: pieces[0].placement.scale };
}

function groupOf(item: StackItem, paintOf: PaintOf): PatchGroup {
  if (item.kind === 'run') return runGroup(item, paintOf);
  const { key, design } = item;
  switch (item.kind) {
    case 'background': {
      const bounds = blockBox(design);
      return { key, bounds, patches: [boxPatch(key, paintOf(design.backgroundFabricId), bounds)] };
    }
    case 'borders': {
      const patches = borderRings(design).map(({ border, inner, outer }) =>
        boxPatch(border.id, paintOf(border.fabricId), outer, inner),
      );
      return { key, bounds: quiltBox(design), patches };
    }
    case 'binding': {
      const { inner, outer } = bindingRing(design);
      return { key, bounds: outer, patches: [boxPatch(key, paintOf(bindingFabricIdOf(design)), outer, inner)] };
    }
  }
}

const lastMadeWith = cached<PaintOf, Map<string, { item: StackItem; group: PatchGroup }>>(() => new Map());

/** How an item of the stack is drawn. It is the same object until the item's looks change. */
export function patchGroupOf(item: StackItem, paintOf: PaintOf): PatchGroup {
  const made = lastMadeWith(paintOf);
  const last = made.get(item.key);
  if (last && drawsTheSame(last.item, item)) return last.group;
  const group = groupOf(item, paintOf);
  made.set(item.key, { item, group });
  return group;
}
