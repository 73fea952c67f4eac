import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Motif } from '@pressleaf/core';
import sharp from 'sharp';
import type { TestServer } from './testServer';

export function aMotif(id: string, halfSide = 2, defaultFabricId = 'sand'): Motif {
  const [low, high] = [-halfSide, halfSide];
  const pathData = `M${low} ${low}L${high} ${low}L${high} ${high}L${low} ${high}Z`;
  return {
    id,
    title: id,
    category: 'Basic shapes',
    artistCredit: '',
    license: '',
    svgUrl: '',
    tags: [],
    widthIn: 2 * halfSide,
    heightIn: 2 * halfSide,
    minScale: 0.5,
    retired: false,
    addedAt: '2027-01-01',
    pieces: [{ pieceId: 'patch', name: 'patch', pathData, defaultFabricId }],
  };
}

export function publishPack(server: TestServer, id: string, date: string, motifs: Motif[]) {
  const folder = server.newFolder();
  for (const motif of motifs) writeFileSync(join(folder, `${motif.id}.json`), JSON.stringify(motif));
  const details = ['--id', id, '--title', `Pack ${id}`, '--date', date, '--credit', 'Test Studio', '--license', 'CC0'];
  return server.admin('packs', 'publish', folder, ...details);
}

const writePicture = (file: string, background: string) =>
  sharp({ create: { width: 64, height: 48, channels: 3, background } }).toFile(file);

/** `swatches` maps a file name to the color of its picture. */
export async function importFabrics(server: TestServer, csv: string | Buffer, swatches = {}, flags = ['--apply']) {
  const folder = server.newFolder();
  writeFileSync(join(folder, 'fabrics.csv'), csv);
  for (const [name, color] of Object.entries<string>(swatches)) await writePicture(join(folder, name), color);
  return server.admin('fabrics', 'import', join(folder, 'fabrics.csv'), '--swatches', folder, ...flags);
}

export const MP4_BYTES = Buffer.from('\0\0\0\x18ftypmp42 and then the frames');

export async function addVideo(server: TestServer, title: string, bytes = MP4_BYTES) {
  const folder = server.newFolder();
  const [file, poster] = [join(folder, 'video.mp4'), join(folder, 'poster.png')];
  writeFileSync(file, bytes);
  await writePicture(poster, 'teal');
  return server.admin('videos', 'add', file, '--title', title, '--length', '2:30', '--poster', poster);
}
