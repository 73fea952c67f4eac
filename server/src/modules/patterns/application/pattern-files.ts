import { join } from 'node:path';
import { Injectable } from '@nestjs/common';
import { writeWhole } from '@pressleaf/library';
import { Database } from '../../../shared/database/database';
import { notFound } from '../../../shared/errors';
import { DataPaths, removePath } from '../../../shared/files';
import { PictureCache, type PictureSize } from '../../pictures/application/picture-cache';
import { PATTERN_FILE_NAMES, type PatternFile, type RenderedPattern } from '../domain/pattern-renderer';
import { PatternRow } from '../domain/pattern.entity';
import { quiltToDraw, type PatternRef } from '../domain/pattern-snapshot';

@Injectable()
export class PatternFiles {
  constructor(
    private readonly database: Database,
    private readonly paths: DataPaths,
    private readonly pictures: PictureCache,
  ) {}

  path(pattern: PatternRef, file: PatternFile): string {
    return join(this.folder(pattern), PATTERN_FILE_NAMES[file]);
  }

  async picture(pattern: PatternRef, size: PictureSize): Promise<string> {
    const path = await this.pictures.quilt(this.folder(pattern), size, () =>
      this.database.read(tx => quiltToDraw(tx, pattern)),
    );
    if (await this.database.read(tx => tx.existsBy(PatternRow, { id: pattern.id }))) return path;
    // The account was deleted while the picture was being drawn.
    await this.removeAllOf(pattern.ownerId);
    throw notFound('pattern');
  }

  async store(pattern: PatternRef, files: RenderedPattern['files']): Promise<void> {
    for (const [file, bytes] of Object.entries(files)) await writeWhole(this.path(pattern, file as PatternFile), bytes);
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
