import { flattenPath, intersect, regionArea, unite, type Piece, type Region } from '@pressleaf/core';

export const regionOf = (piece: Piece | undefined) => flattenPath(piece?.pathData ?? '', 0.0005);

export const silhouetteOf = (pieces: readonly Piece[]) => unite(...pieces.map(regionOf));

export const overlapShare = (a: Region, b: Region) => regionArea(intersect(a, b)) / regionArea(unite(a, b));
