export { MissingArtworkError } from './artwork';
export { generateCopyShopFile } from './copyShop';
export { generateMatFiles } from './cutFiles/matFiles';
export {
  generatePattern,
  summarizePlan,
  type Pattern,
  type PatternRequest,
  type PatternSummary,
} from './generatePattern';
export { renderQuiltPicture } from './pictures/quiltPicture';
export { planPattern, type Plan, type PlanRequest } from './plan';
