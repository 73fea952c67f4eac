import fs from 'node:fs';
import path from 'node:path';
import { samplePhoto } from '@pressleaf/core/test';
import sharp from 'sharp';
import { jobsFrom } from '../src/commands/importJobs';
import { importFile } from '../src/import/importFile';
import { scratchFolder } from './support/scratch';

async function imported(name: string, bytes: Buffer) {
  const out = scratchFolder();
  fs.writeFileSync(path.join(out, name), bytes);
  const jobs = jobsFrom([path.join(out, name)], { size: '9', pieces: 20, fabrics: 4, out: path.join(out, 'pack') });
  const [outcome] = (await Promise.all(jobs.map(importFile))).flat();
  return { ...outcome, written: fs.readdirSync(out, { recursive: true }) };
}

test('a sideways, grayscale photo becomes an upright motif with a preview', async () => {
  const photo = await sharp(samplePhoto('cat')).toColourspace('b-w').withMetadata({ orientation: 6 }).toBuffer();
  const outcome = await imported('Old Tom.JPG', photo);
  const pieces = 'motif' in outcome ? outcome.motif.pieces : [];

  expect(outcome).toMatchObject({
    motif: { id: 'old-tom', widthIn: expect.closeTo(6, 1), heightIn: expect.closeTo(9, 1) },
    problems: [],
  });
  expect(pieces.length).toBeLessThanOrEqual(20);
  expect(new Set(pieces.map(piece => piece.defaultFabricId)).size).toBe(4);
  expect(outcome.written).toEqual(expect.arrayContaining(['pack/old-tom.json', 'pack/old-tom.png']));
});

test('a HEIC photo is read', async () => {
  const photo = fs.readFileSync(samplePhoto('cat').replace('.jpg', '.heic'));
  expect(await imported('tom.heic', photo)).toMatchObject({ motif: { widthIn: expect.closeTo(9, 1) } });
});

test('a photo that was cut short is refused, and nothing is written', async () => {
  const photo = fs.readFileSync(samplePhoto('cat')).subarray(0, 9000);
  expect(await imported('tom.jpg', photo)).toMatchObject({
    refusal: expect.stringContaining('damaged'),
    written: ['tom.jpg'],
  });
});

test('a photo is never overwritten by its own preview', () => {
  const out = scratchFolder();
  expect(() => jobsFrom([path.join(out, 'Tom.png')], { size: '9', out })).toThrow('--out');
});
