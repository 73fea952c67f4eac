import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Injectable } from '@nestjs/common';
import type { VideoList } from '@pressleaf/core/api';
import { writeWhole } from '@pressleaf/library';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { Database } from '../../../shared/database/database';
import { found, OperatorError } from '../../../shared/errors';
import { ASSETS_DIR, DataPaths, removePath } from '../../../shared/files';
import { Clock } from '../../../shared/time';

/** A video that staff added. The tutorials that ship with the server are listed in assets/videos/videos.json. */
@Entity('videos')
export class VideoRow {
  @PrimaryColumn('text') id!: string;
  @Column('text') title!: string;
  @Column('text') summary!: string;
  @Column('real') durationSec!: number;
  @Column('integer') createdAt!: number;
}

type VideoDetails = Omit<VideoRow, 'createdAt'>;

interface VideoOnDisk extends VideoDetails {
  readonly file: string;
  readonly poster: string;
  /** Undefined for a tutorial that ships with the server. */
  readonly createdAt?: number;
}

async function shippedVideos(): Promise<VideoOnDisk[]> {
  const folder = join(ASSETS_DIR, 'videos');
  const videos = JSON.parse(await readFile(join(folder, 'videos.json'), 'utf8')) as VideoOnDisk[];
  return videos.map(video => ({ ...video, file: join(folder, video.file), poster: join(folder, video.poster) }));
}

@Injectable()
export class VideosService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly paths: DataPaths,
  ) {}

  async list(): Promise<VideoList> {
    const items = (await this.all()).map(({ id, title, summary, durationSec, createdAt }) => {
      // A replacement gets new addresses, so that no cache goes on showing the old video.
      const urlOf = (file: string): string => `/videos/${id}/${file}${createdAt ? `?v=${createdAt}` : ''}`;
      return { id, title, summary, durationSec, streamUrl: urlOf('stream'), posterUrl: urlOf('poster') };
    });
    return { items };
  }

  async get(id: string): Promise<VideoOnDisk> {
    const video = (await this.all()).find(candidate => candidate.id === id);
    return found(video, 'video');
  }

  /** Replaces an added video with the same id. */
  async add(details: VideoDetails, sourceFile: string, posterJpeg: Uint8Array): Promise<void> {
    const { file, poster } = this.filesOf(details.id);
    await writeWhole(poster, posterJpeg);
    await writeWhole(file, createReadStream(sourceFile));
    await this.database.write(tx => tx.upsert(VideoRow, { ...details, createdAt: this.clock.now() }, ['id']));
  }

  async remove(id: string): Promise<void> {
    const { affected } = await this.database.write(tx => tx.delete(VideoRow, { id }));
    if (!affected) throw new OperatorError(`No video was added with the id "${id}".`);
    await Promise.all(Object.values(this.filesOf(id)).map(removePath));
  }

  private async all(): Promise<VideoOnDisk[]> {
    const added = await this.database.read(tx => tx.find(VideoRow, { order: { createdAt: 'ASC' } }));
    return [...(await shippedVideos()), ...added.map(row => ({ ...row, ...this.filesOf(row.id) }))];
  }

  private filesOf(id: string): Pick<VideoOnDisk, 'file' | 'poster'> {
    return { file: join(this.paths.videos, `${id}.mp4`), poster: join(this.paths.videos, `${id}.jpg`) };
  }
}
