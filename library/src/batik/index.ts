export { buildFabrics, checkFabrics } from './buildFabrics';
export { fabricSheets } from './fabricSheets';
