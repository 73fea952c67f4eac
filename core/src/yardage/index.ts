export * from './cuts';
export * from './materials';
export * from './packing';
export * from './patches';
export * from './uses';
export * from './yards';
