import { join } from 'node:path';
import { Injectable } from '@nestjs/common';
import { writeWhole } from '@pressleaf/library';
import { Database } from '../../../shared/database/database';
import { notFound } from '../../../shared/errors';
import { DataPaths, removePath } from '../../../shared/files';
import { PictureCache, type PictureSize } from '../../../shared/rendering/picture-cache';
import type { RenderedPattern } from '../../../shared/rendering/renderer';
import { PatternRow } from '../domain/pattern.entity';
import { snapshotOf, type PatternRef } from './snapshot';

const FILE_NAMES: Record<keyof RenderedPattern, string> = { pdf: 'pattern.pdf', cutFiles: 'cut-files.zip' };

@Injectable()
export class PatternFiles {
  constructor(
    private readonly database: Database,
    private readonly paths: DataPaths,
    private readonly pictures: PictureCache,
  ) {}

  path(pattern: PatternRef, file: keyof RenderedPattern): string {
    return join(this.folder(pattern), FILE_NAMES[file]);
  }

  async picture(pattern: PatternRef, size: PictureSize): Promise<string> {
    const path = await this.pictures.quilt(this.folder(pattern), size, () =>
      this.database.read(tx => snapshotOf(tx, pattern)),
    );
    if (await this.database.read(tx => tx.existsBy(PatternRow, { id: pattern.id }))) return path;
    // The account was deleted while the picture was being drawn.
    await this.removeAllOf(pattern.ownerId);
    throw notFound('pattern');
  }

  async store(pattern: PatternRef, { pdf, cutFiles }: RenderedPattern): Promise<void> {
    await writeWhole(this.path(pattern, 'pdf'), pdf);
    await writeWhole(this.path(pattern, 'cutFiles'), cutFiles);
  }

  remove(pattern: PatternRef): Promise<void> {
    return removePath(this.folder(pattern));
  }

  removeAllOf(ownerId: string): Promise<void> {
    return removePath(join(this.paths.patterns, ownerId));
  }

  private folder({ ownerId, id }: PatternRef): string {
    return join(this.paths.patterns, ownerId, id);
  }
}
