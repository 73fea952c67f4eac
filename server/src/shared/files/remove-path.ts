import { rm } from 'node:fs/promises';

export const removePath = (path: string): Promise<void> => rm(path, { recursive: true, force: true, maxRetries: 3 });
