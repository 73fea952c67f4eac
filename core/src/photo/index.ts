export * from './finish';
export type { Spot } from './grid';
export * from './layout';
export { subjectOutline } from './outlines';
export { planPhoto, type PhotoMarks, type PhotoPlan, type Subject } from './plan';
export * from './study';
export * from './subject';
