import { type Box, boxHeight } from '@pressleaf/core/geometry/box';
import { distanceToSegment, type Point } from '@pressleaf/core/geometry/point';
import { type RegionEdge, type Region, regionBounds, pointCount, windingOf } from '@pressleaf/core/geometry/region';

/** An edge this far inside an upper piece is really under it, and not just sharing its outline. */
export const WELL_UNDER_IN = 0.03;

const EDGES_PER_BAND = 3;

/** Cloth that lies over other pieces. Its edges are sorted into level bands, since it is asked about many points. */
export class Cover {
  private bands: RegionEdge[][] | undefined;
  private readonly bandCount: number;
  private readonly bandsPerInch: number;

  constructor(
    readonly region: Region,
    readonly box: Box = regionBounds(region),
  ) {
    this.bandCount = Math.ceil(pointCount(region) / EDGES_PER_BAND);
    this.bandsPerInch = this.bandCount / boxHeight(box);
  }

  /** How far inside a point is, up to `WELL_UNDER_IN`; 0 outside. */
  depthAt(point: Point): number {
    const { x, y } = point;
    const { box } = this;
    if (x < box.left || x > box.right || y < box.top || y > box.bottom) return 0;
    let winding = 0;
    let depth = WELL_UNDER_IN;
    for (const { start, end } of (this.bands ??= this.sortEdges())[this.bandAt(y)] ?? []) {
      if (x > Math.max(start.x, end.x) + depth) continue;
      winding += windingOf(start, end, point);
      if (x > Math.min(start.x, end.x) - depth) depth = Math.min(depth, distanceToSegment(point, start, end));
    }
    return winding === 0 ? 0 : depth;
  }

  private bandAt(y: number): number {
    return Math.max(0, Math.min(this.bandCount - 1, Math.floor((y - this.box.top) * this.bandsPerInch)));
  }

  private sortEdges(): RegionEdge[][] {
    const bands = Array.from({ length: this.bandCount }, (): RegionEdge[] => []);
    for (const ring of this.region) {
      ring.forEach((end, index) => {
        const edge: RegionEdge = { start: ring.at(index - 1) ?? end, end };
        const first = this.bandAt(Math.min(edge.start.y, end.y) - WELL_UNDER_IN);
        const last = this.bandAt(Math.max(edge.start.y, end.y) + WELL_UNDER_IN);
        for (let band = first; band <= last; band++) bands[band]?.push(edge);
      });
    }
    return bands;
  }
}
