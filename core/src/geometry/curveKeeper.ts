import { type Cubic, flattenCubic, splitCubic } from './cubic';
import { fitLineData, fitPathData } from './curveFit';
import { curveCommand, type EditableOutline, isStraight } from './editable/outline';
import { FLATTEN_TOLERANCE_IN } from './pathData';
import type { Point } from './point';
import { type Region, regionArea, type Ring } from './region';
import { vertexAt } from './vertices';

/** One chord of a flattened curve, between two of the curve's parameters. */
interface Chord {
  readonly cubic: Cubic;
  readonly from: number;
  readonly to: number;
  readonly endKey: number;
}

/** Edges in a row that all follow one old curve, or are all new. */
interface Run {
  readonly points: Point[];
  readonly first: Chord | undefined;
  last: Chord | undefined;
}

const FIT_TOLERANCE_IN = 0.008;
/** Clipping leaves specks where two edges all but coincide. */
const SPECK_SQ_IN = 0.0005;

/** The same for a point before and after clipping, which rounds to four decimals. */
const keyOf = ({ x, y }: Point): number => Math.round(x * 1e4) * 1e8 + Math.round(y * 1e4);

function partOf(cubic: Cubic, from: number, to: number): Cubic {
  const head = to < 1 ? splitCubic(cubic, to)[0] : cubic;
  return from > 0 ? splitCubic(head, from / to)[1] : head;
}

/**
 * Flattens outlines for clipping, and turns the result back into curves. Edges that clipping left alone get their old
 * curves again, so an outline does not drift however often it is cut, and only the new edges need the slow fitting.
 */
export class CurveKeeper {
  private readonly chords = new Map<number, Chord>();

  flatten(outline: EditableOutline): Region {
    return outline.map(loop => loop.flatMap(({ cubic }) => this.flattenCurve(cubic)));
  }

  pathData(region: Region): string {
    return region
      .filter(ring => Math.abs(regionArea([ring])) > SPECK_SQ_IN)
      .map(ring => this.ringData(ring))
      .join('');
  }

  private flattenCurve(cubic: Cubic): Point[] {
    const ends = isStraight(cubic) ? [cubic[3]] : flattenCubic(cubic, FLATTEN_TOLERANCE_IN);
    let startKey = keyOf(cubic[0]);
    ends.forEach((end, step) => {
      const endKey = keyOf(end);
      this.chords.set(startKey, { cubic, from: step / ends.length, to: (step + 1) / ends.length, endKey });
      startKey = endKey;
    });
    return ends;
  }

  private runsOf(ring: Ring): Run[] {
    const keys = ring.map(keyOf);
    const chords = keys.map((key, index) => {
      const chord = this.chords.get(key);
      return chord?.endKey === keys[(index + 1) % keys.length] ? chord : undefined;
    });
    const start = Math.max(
      0,
      chords.findIndex((chord, index) => chord?.cubic !== chords.at(index - 1)?.cubic),
    );
    const runs: Run[] = [];
    let run: Run | undefined;
    for (let index = start; index < start + ring.length; index++) {
      const chord = chords[index % ring.length];
      if (!run || run.first?.cubic !== chord?.cubic)
        runs.push((run = { points: [vertexAt(ring, index)], first: chord, last: chord }));
      run.points.push(vertexAt(ring, index + 1));
      run.last = chord;
    }
    return runs;
  }

  private ringData(ring: Ring): string {
    const runs = this.runsOf(ring);
    if (runs.every(run => !run.first)) return fitPathData([ring], FIT_TOLERANCE_IN);
    const { x, y } = vertexAt(runs[0]?.points ?? ring, 0);
    const commands = runs.map(({ points, first, last }) =>
      first && last ? curveCommand(partOf(first.cubic, first.from, last.to)) : fitLineData(points, FIT_TOLERANCE_IN),
    );
    return `M${x} ${y}${commands.join('')}Z`;
  }
}
