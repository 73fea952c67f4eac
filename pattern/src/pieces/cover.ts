import {
  boxContainsPoint,
  boxHeight,
  distanceToSegment,
  regionBounds,
  sumOf,
  type Box,
  type Point,
  type Region,
} from '@pressleaf/core';

/** An edge this far inside an upper piece is really under it, and not just sharing its outline. */
export const WELL_UNDER_IN = 0.03;

const EDGES_PER_BAND = 3;

interface Edge {
  readonly start: Point;
  readonly end: Point;
}

/** Cloth that lies over other pieces. Its edges are sorted into level bands, since it is asked about many points. */
export class Cover {
  private bands: Edge[][] | undefined;

  constructor(
    readonly region: Region,
    readonly box: Box = regionBounds(region),
  ) {}

  /** How far inside a point is, up to `WELL_UNDER_IN`; 0 outside. */
  depthAt(point: Point): number {
    if (!boxContainsPoint(this.box, point)) return 0;
    const bands = (this.bands ??= this.sortEdges());
    const { x, y } = point;
    const edges = bands[this.bandAt(y, bands.length)] ?? [];
    let winding = 0;
    for (const { start, end } of edges) {
      if (start.y > y !== end.y > y && x < start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y)) {
        winding += end.y > start.y ? 1 : -1;
      }
    }
    if (winding === 0) return 0;
    let depth = WELL_UNDER_IN;
    for (const { start, end } of edges) {
      if (x > Math.min(start.x, end.x) - depth && x < Math.max(start.x, end.x) + depth) {
        depth = Math.min(depth, distanceToSegment(point, start, end));
      }
    }
    return depth;
  }

  private bandAt(y: number, count: number): number {
    return Math.max(0, Math.min(count - 1, Math.floor(((y - this.box.top) / boxHeight(this.box)) * count)));
  }

  private sortEdges(): Edge[][] {
    const count = Math.ceil(sumOf(this.region, ring => ring.length) / EDGES_PER_BAND);
    const bands = Array.from({ length: count }, (): Edge[] => []);
    for (const ring of this.region) {
      ring.forEach((end, index) => {
        const edge: Edge = { start: ring.at(index - 1) ?? end, end };
        const first = this.bandAt(Math.min(edge.start.y, end.y) - WELL_UNDER_IN, count);
        const last = this.bandAt(Math.max(edge.start.y, end.y) + WELL_UNDER_IN, count);
        for (let band = first; band <= last; band++) bands[band]?.push(edge);
      });
    }
    return bands;
  }
}
