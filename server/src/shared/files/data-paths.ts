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

/** What ships with the server. It is as far from dist/ as from src/. */
export const ASSETS_DIR = join(__dirname, '../../../assets');
