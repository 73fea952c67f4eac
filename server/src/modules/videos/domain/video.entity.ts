import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A video that staff added. The tutorials that ship with the server are listed in assets/videos/videos.json. */
@Entity('videos')
export class VideoRow {
  @PrimaryColumn('text') id!: string;
  @Column('text') title!: string;
  @Column('text') summary!: string;
  @Column('real') durationSec!: number;
  @Column('integer') createdAt!: number;
}

export type VideoDetails = Omit<VideoRow, 'createdAt'>;

export interface VideoOnDisk extends VideoDetails {
  readonly file: string;
  readonly poster: string;
  /** Undefined for a tutorial that ships with the server. */
  readonly createdAt?: number;
}
