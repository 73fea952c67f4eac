import type { Work } from '../work';
import type { Area } from './areas';
import { eachRow, OUTSIDE, relabeled, type Grid, type Labels } from './grid';

export interface StackedPiece {
  readonly area: Area;
  /** The pixels along the edge of the part of it that shows. */
  readonly rim: readonly number[];
}

export interface Stack {
  /** Back to front. */
  readonly pieces: readonly StackedPiece[];
  /** For each pixel, the index of the piece that shows there. */
  readonly levels: Labels;
}

function boxAreaOf({ stride }: Grid, rim: readonly number[]): number {
  const columns = rim.map(at => at % stride);
  const rows = Math.floor((rim[rim.length - 1] ?? 0) / stride) - Math.floor((rim[0] ?? 0) / stride);
  return (rows + 1) * (Math.max(...columns) - Math.min(...columns) + 1);
}

/**
 * Lays the widest pieces first, so that whatever surrounds a piece lies under it: an eye is a dark almond, then the
 * iris, the pupil and the glint. `owners` gives the id of the area that each of the labels belongs to.
 */
export function* stackPieces(grid: Grid, labels: Labels, owners: Int32Array, areas: readonly Area[]): Work<Stack> {
  const { stride } = grid;
  const ids = yield* relabeled(grid, labels, owners);
  const rims = new Map(areas.map(({ id }) => [id, [] as number[]]));
  yield* eachRow(grid, (start, end) => {
    for (let at = start; at < end; at++) {
      const id = ids[at] ?? OUTSIDE;
      if (ids[at - 1] !== id || ids[at + 1] !== id || ids[at - stride] !== id || ids[at + stride] !== id) {
        rims.get(id)?.push(at);
      }
    }
  });
  const pieces = areas
    .map(area => {
      const rim = rims.get(area.id) ?? [];
      return { area, rim, spread: boxAreaOf(grid, rim) };
    })
    .sort((one, other) => other.spread - one.spread);
  const levelOf = new Int32Array(owners.length).fill(OUTSIDE);
  pieces.forEach(({ area }, level) => (levelOf[area.id] = level));
  return { pieces, levels: yield* relabeled(grid, ids, levelOf) };
}
