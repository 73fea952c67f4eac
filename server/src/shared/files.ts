import { rm } from 'node:fs/promises';
import { join } from 'node:path';

/** The folders of DATA_DIR that a backup needs beside the database. `cache` is redrawn on demand. */
export const KEPT_FOLDERS = ['catalog', 'patterns', 'videos'] as const;

export class DataPaths {
  readonly database: string;
  readonly catalog: string;
  readonly patterns: string;
  readonly videos: string;
  readonly cache: string;

  constructor(readonly root: string) {
    this.database = join(root, 'pressleaf.sqlite');
    this.catalog = join(root, 'catalog');
    this.patterns = join(root, 'patterns');
    this.videos = join(root, 'videos');
    this.cache = join(root, 'cache');
  }
}

/** The pages and videos that ship with the server. The same relative path works from src/ and from dist/. */
export const ASSETS_DIR = join(__dirname, '../../assets');

export const removePath = (path: string): Promise<void> => rm(path, { recursive: true, force: true, maxRetries: 3 });
