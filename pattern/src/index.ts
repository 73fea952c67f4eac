export { MissingArtworkError } from './artwork';
export { generatePattern, type Pattern, type PatternRequest } from './generatePattern';
export { renderQuiltPicture } from './pictures/quiltPicture';
