export * from './cuts';
export * from './firstRelease';
export * from './layout';
export * from './materials';
export * from './packing';
export * from './patches';
export * from './uses';
export * from './yards';
