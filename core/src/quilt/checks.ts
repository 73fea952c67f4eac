import { groupBy, sumOf } from '../collections';
import { CUTTABLE, narrowPart } from '../geometry/cuttable';
import type { Design } from '../schema/design';
import type { Fabric } from '../schema/fabric';
import { runWhole, type Work } from '../work';
import type { Catalog } from './catalog';
import { fabricIdsWithout } from './counts';
import type { PlacedPiece } from './placedPieces';
import { sortByShowing } from './showing';

export type PieceFault = 'outside' | 'hidden' | 'tooSmall';

export interface Checks {
  readonly faults: Readonly<Record<PieceFault, readonly PlacedPiece[]>>;
  /** Only those that have to be bought. */
  readonly discontinued: Fabric[];
}

function isTooSmall({ motif, shape, placement: { scale, stretch } }: PlacedPiece): boolean {
  if (scale * Math.min(1, stretch) >= motif.minScale) return false;
  return narrowPart(shape.region, CUTTABLE.finestWidthIn / scale) !== undefined;
}

/** Copies of a piece are measured once, so this is quick for lettering and repeats. */
export function countTooSmall(pieces: readonly PlacedPiece[]): number {
  const alike = groupBy(pieces, ({ placement: { motifId, pieceId, scale, stretch } }) =>
    [motifId, pieceId, scale, stretch].join(),
  );
  return sumOf([...alike.values()], copies => (isTooSmall(copies[0]) ? copies.length : 0));
}

/** What would spoil the pattern or the kit. A piece is listed under its first fault only. */
export function* workOutChecks(design: Design, catalog: Catalog): Work<Checks> {
  const { showing, hidden, outside } = yield* sortByShowing(design, catalog);
  const tooSmall: PlacedPiece[] = [];
  for (const { placed } of showing) {
    if (isTooSmall(placed)) tooSmall.push(placed);
    yield;
  }
  const fabrics = fabricIdsWithout(design, [...hidden, ...outside]).flatMap(id => catalog.fabric(id) ?? []);
  return { faults: { outside, hidden, tooSmall }, discontinued: fabrics.filter(fabric => fabric.discontinued) };
}

export const checkDesign = (design: Design, catalog: Catalog): Checks => runWhole(workOutChecks(design, catalog));
