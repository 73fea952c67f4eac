import { join } from 'node:path';

export const SAMPLE_PHOTOS = ['cat', 'coffee', 'dog', 'sunflower'] as const;

export const samplePhoto = (name: (typeof SAMPLE_PHOTOS)[number]) => join(__dirname, '../photos', `${name}.jpg`);
