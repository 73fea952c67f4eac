// All that a motif's source may import. docs/drawing-motifs.md is the reference.
export { intersect, unite, type Region } from '@pressleaf/core';
export type { PaletteFabricId } from '../batik/palette';
export { band, grow, rim, soften, subtract, weld } from './combine';
export { along } from './curve';
export { defineMotif } from './defineMotif';
export { mix, polar, range } from './points';
export { seededRandom } from './random';
export * from './shapes';
export * from './textures';
export * from './transforms';
