export * from './cuts';
export * from './materials';
export * from './packing';
export * from './patches';
export * from './yards';
