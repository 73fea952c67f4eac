import { existsSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { Injectable } from '@nestjs/common';
import { fileKindsOf, patternExtraSchema, type ExtraFileKind, type PatternExtra } from '@pressleaf/core/api';
import { writeWhole } from '@pressleaf/library';
import { Database } from '../../../shared/database/database';
import { codeOf, notFound } from '../../../shared/errors';
import { DataPaths, removePath } from '../../../shared/files';
import { PictureCache, type PictureSize } from '../../pictures/application/picture-cache';
import {
  PATTERN_FILE_NAMES,
  type PatternFile,
  type RenderedExtra,
  type RenderedPattern,
} from '../domain/pattern-renderer';
import { PatternRow } from '../domain/pattern.entity';
import { quiltToDraw, type PatternRef } from '../domain/pattern-snapshot';

export interface StoredExtra {
  readonly kind: ExtraFileKind;
  readonly name: string;
  readonly bytes: number;
}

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
    const path = await this.pictures.quilt(pattern.ownerId, this.folder(pattern), size, () =>
      this.database.read(tx => quiltToDraw(tx, pattern)),
    );
    await this.requireOwner(pattern);
    return path;
  }

  async store(pattern: PatternRef, files: RenderedPattern['files']): Promise<void> {
    for (const [file, bytes] of Object.entries(files)) await writeWhole(this.path(pattern, file as PatternFile), bytes);
  }

  async storeExtra(pattern: PatternRef, extra: PatternExtra, files: RenderedExtra): Promise<void> {
    for (const [kind, bytes] of Object.entries(files))
      await writeWhole(join(this.folder(pattern), `${extra}.${kind}`), bytes);
    await this.requireOwner(pattern);
  }

  /** Undefined until all of them are there. */
  async extraFiles(pattern: PatternRef, extra: PatternExtra): Promise<StoredExtra[] | undefined> {
    const measuring = fileKindsOf(extra).map(async kind => {
      const name = `${extra}.${kind}`;
      return { kind, name, bytes: (await stat(join(this.folder(pattern), name))).size };
    });
    return Promise.all(measuring).catch(error => (codeOf(error) === 'ENOENT' ? undefined : Promise.reject(error)));
  }

  /** The name comes from a request, so it must be one of those that were made. */
  async extraPath(pattern: PatternRef, name: string): Promise<string> {
    const extra = patternExtraSchema.safeParse(parse(name).name).data;
    const files = extra && (await this.extraFiles(pattern, extra));
    if (!files?.some(file => file.name === name)) throw notFound('file');
    return join(this.folder(pattern), name);
  }

  remove(pattern: PatternRef): Promise<void> {
    return removePath(this.folder(pattern));
  }

  /** The accounts that have files here. */
  async ownerIds(): Promise<string[]> {
    return existsSync(this.paths.patterns) ? readdir(this.paths.patterns) : [];
  }

  removeAllOf(ownerId: string): Promise<void> {
    return removePath(join(this.paths.patterns, ownerId));
  }

  /** An account can be deleted while one of its files is being made, and that file must not stay. */
  private async requireOwner(pattern: PatternRef): Promise<void> {
    if (await this.database.read(tx => tx.existsBy(PatternRow, { id: pattern.id }))) return;
    await this.removeAllOf(pattern.ownerId);
    throw notFound('pattern');
  }

  private folder({ ownerId, id }: PatternRef): string {
    return join(this.paths.patterns, ownerId, id);
  }
}
