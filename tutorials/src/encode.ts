import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { PARTIAL_SUFFIX } from '@pressleaf/library';
import { VIDEO } from './frames';

export function requireFfmpeg(): void {
  const { error, stdout } = spawnSync('ffmpeg', ['-hide_banner', '-encoders'], { encoding: 'utf8' });
  if (error || !stdout.includes('libx264')) {
    throw new Error('Remaking the videos needs ffmpeg, with libx264, on the PATH. Install it and try again.');
  }
}

/** H.264 that every phone plays, with its index first so that it starts before it has all arrived. */
export async function encode(frames: Iterable<Uint8Array>, height: number, file: string): Promise<void> {
  const options = [
    `-v error -y -f rawvideo -pix_fmt rgba -s ${VIDEO.width}x${height} -r ${VIDEO.fps} -i -`,
    '-vf scale=out_color_matrix=bt709 -colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1',
    '-c:v libx264 -preset medium -crf 27 -pix_fmt yuv420p -movflags +faststart -f mp4',
  ];
  const unfinished = file + PARTIAL_SUFFIX;
  const ffmpeg = spawn('ffmpeg', [...options.join(' ').split(' '), unfinished], {
    stdio: ['pipe', 'ignore', 'inherit'],
  });
  const closed = once(ffmpeg, 'close');
  try {
    await pipeline(frames, ffmpeg.stdin).finally(() => closed);
    if (ffmpeg.exitCode !== 0) throw new Error(`ffmpeg could not write ${file}.`);
    await rename(unfinished, file);
  } finally {
    await rm(unfinished, { force: true });
  }
}
