import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { loadImage } from '@napi-rs/canvas';
import { videoSchema } from '@pressleaf/core/api';
import { LESSONS } from '../src/lessons';
import { listingOf, VIDEOS_DIR, type Listing } from '../src/shipped';
import { SHOWN, SHOWN_FILE } from '../src/shown';

const read = (name: string) => readFileSync(join(VIDEOS_DIR, name));
const shipped: Listing[] = JSON.parse(read('videos.json').toString());

function topLevelBoxes(mp4: Buffer) {
  const boxes = new Map<string, Buffer>();
  for (let at = 0; at < mp4.length;) {
    const end = at + mp4.readUInt32BE(at);
    if (end <= at || end > mp4.length) throw new Error('The MP4 is cut short');
    boxes.set(mp4.toString('latin1', at + 4, at + 8), mp4.subarray(at, end));
    at = end;
  }
  return boxes;
}

test('the server ships every lesson, and nothing else, in under 15 MB', () => {
  expect(shipped.length).toBeGreaterThanOrEqual(5);
  expect(shipped).toEqual(LESSONS.map(listingOf));
  videoSchema.omit({ streamUrl: true, posterUrl: true }).array().parse(shipped);
  const files = readdirSync(VIDEOS_DIR).filter(name => !name.startsWith('.'));
  expect(files.sort()).toEqual(['videos.json', ...shipped.flatMap(video => [video.file, video.poster])].sort());
  expect(files.reduce((sum, name) => sum + statSync(join(VIDEOS_DIR, name)).size, 0)).toBeLessThan(15_000_000);
});

test('the videos were made from the pattern as it now prints', () => {
  expect(JSON.parse(readFileSync(SHOWN_FILE, 'utf8'))).toEqual(SHOWN);
});

test.each(shipped)('$id is fast-start H.264 of its listed length, with a 16:9 poster', async video => {
  const boxes = topLevelBoxes(read(video.file));
  expect([...boxes.keys()].filter(name => name !== 'free')).toEqual(['ftyp', 'moov', 'mdat']);
  const index = boxes.get('moov') ?? Buffer.alloc(0);
  expect(index.includes('avcC')).toBe(true);
  const header = index.indexOf('mvhd');
  const [ticksPerSecond, ticks] = [index.readUInt32BE(header + 16), index.readUInt32BE(header + 20)];
  expect(ticks / ticksPerSecond).toBeCloseTo(video.durationSec, 1);

  const poster = await loadImage(read(video.poster));
  expect(poster.width / poster.height).toBeCloseTo(16 / 9);
});

test('remaking them without ffmpeg says what is missing', () => {
  const { status, stderr } = spawnSync(process.execPath, ['-r', '@swc-node/register', 'tutorials/src/cli.ts'], {
    cwd: join(__dirname, '../..'),
    env: { ...process.env, PATH: __dirname },
    encoding: 'utf8',
  });
  expect(stderr).toMatch(/^Remaking the videos needs ffmpeg/m);
  expect(status).toBe(1);
});
