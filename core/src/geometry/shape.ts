import { cached } from '../cached';
import type { Box } from './box';
import { flattenPath } from './pathData';
import { convexHull, regionArea, regionBounds, reverseRegion, type Region, type Ring } from './region';

/** The one geometry from which a piece's hits, bounds and area come. */
export class Shape {
  readonly region: Region;
  readonly bounds: Box;
  readonly area: number;
  private convex: Ring | undefined;

  constructor(pathData: string, tolerance?: number) {
    const rings = flattenPath(pathData, tolerance);
    const signedArea = regionArea(rings);
    this.region = signedArea < 0 ? reverseRegion(rings) : rings;
    this.bounds = regionBounds(rings);
    this.area = Math.abs(signedArea);
  }

  /** The few points that can bound the shape at any angle. */
  get hull(): Ring {
    return (this.convex ??= convexHull(this.region));
  }
}

/** Parses a piece on first use. */
export const shapeOf = cached((piece: { readonly pathData: string }): Shape => new Shape(piece.pathData));
