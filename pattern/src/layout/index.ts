// Where things lie on a pattern's pages, for the tutorials that animate them.
export { cutFileName } from '../cutFiles/cutFiles';
export { MAT } from '../cutFiles/mats';
export { boxAround } from '../geometry/moves';
export { closeRing, type Polyline } from '@pressleaf/core';
export { JOINING_TITLE } from '../pdf/chapters/topSteps';
export type { StackedPiece } from '../pieces/stack';
export { HEADER_IN, MARGIN_IN, PAPERS, POINTS_PER_INCH, testSquareIn, windowOf } from './paper';
export { cellName, withinJoins, OVERLAP_IN } from './tileGrid';
export type { Tile } from './tiling';
export { drawingOf } from './templates';
