import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { counted } from '@pressleaf/core';
import { videoSchema } from '@pressleaf/core/api';
import { userPath } from '@pressleaf/library';
import type { Command } from 'commander';
import { z } from 'zod';
import { VideosService } from '../../modules/videos/application/videos.service';
import { digest } from '../../shared/text';
import { OperatorError } from '../../shared/errors';
import { checked, readAsJpeg } from '../inputs';
import type { AdminContext } from '../context';

type VideoOptions = Record<'title' | 'summary' | 'length' | 'poster', string>;

const POSTER_SIZE = { width: 1280, withoutEnlargement: true };

const secondsSchema = z
  .string()
  .regex(/^\d+(:[0-5]\d){1,2}$/, 'Write minutes and seconds, like 2:30')
  .transform(text => text.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0))
  .pipe(videoSchema.shape.durationSec);

async function add(admin: AdminContext, file: string, options: VideoOptions): Promise<void> {
  const title = checked('--title', videoSchema.shape.title, options.title);
  const summary = checked('--summary', videoSchema.shape.summary, options.summary);
  const durationSec = checked('--length', secondsSchema, options.length);
  const signature = await buffer(createReadStream(file, { start: 4, end: 7 }));
  if (signature.toString() !== 'ftyp') throw new OperatorError(`${file} is not an MP4. Export it as MP4 (H.264).`);
  const poster = await readAsJpeg(userPath(options.poster), POSTER_SIZE);
  const id = digest(title).slice(0, 8);
  await (await admin.get(VideosService)).add({ id, title, summary, durationSec }, file, poster);
  admin.print(`Added ${id}  ${title}`);
}

export function addVideoCommands(program: Command, admin: AdminContext): void {
  const videos = program.command('videos').description('add tutorials of your own');
  videos
    .command('add <file.mp4>')
    .description('add a video, or replace the one that you added under this title')
    .requiredOption('--title <text>')
    .requiredOption('--length <m:ss>')
    .requiredOption('--poster <picture>')
    .option('--summary <text>', 'a line under the title', '')
    .action((file: string, options: VideoOptions) => add(admin, userPath(file), options));
  videos.command('list').action(async () => {
    const { items } = await (await admin.get(VideosService)).list();
    admin.print(...items.map(video => `${video.id}  ${video.title}`), counted(items.length, 'video'));
  });
  videos.command('remove <id>').action(async (id: string) => {
    await (await admin.get(VideosService)).remove(id);
    admin.print(`Removed ${id}.`);
  });
}
