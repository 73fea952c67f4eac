// Where things lie on a pattern's pages, for the tutorials that animate them.
export { cutFileName, MAT } from '../cutFiles/cutFiles';
export { boxAround } from '../geometry/moves';
export { closeRing, type Polyline } from '../geometry/polyline';
export type { StackedPiece } from '../pieces/stack';
export { HEADER_IN, MARGIN_IN, PAPERS, POINTS_PER_INCH, windowOf } from './paper';
export { cellName, withinJoins, OVERLAP_IN } from './tileGrid';
export type { Tile } from './tiling';
