import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { cuttabilityProblems } from '@pressleaf/core';
import { importedMotifsSchema } from '@pressleaf/core/api';
import { runInLimitedProcess } from '../src/shared/limited-process';
import { anUpload } from './support/ownFabrics';
import { RUN_TYPESCRIPT, useTestServer } from './support/testServer';

const server = useTestServer();
const send = async (upload: object) => (await server.signIn()).post('/motif-imports').send(upload);
const MOON = '<circle id="moon" cx="50" cy="50" r="40" fill="gold"/>';

test('an SVG comes back as cuttable pieces with notes, and nothing that it links to is read', async () => {
  const drawing = '<svg xmlns="http://www.w3.org/2000/svg"><rect id="x" width="30" height="30"/></svg>';
  const file = join(server.newFolder(), 'other.svg');
  writeFileSync(file, drawing);
  const asked: unknown[] = [];
  const site = createServer((request, response) => {
    asked.push(request.url);
    response.end(readFileSync(file));
  }).listen(0, '127.0.0.1');
  await once(site, 'listening');
  const address = `http://127.0.0.1:${(site.address() as AddressInfo).port}`;

  const links = `<style>@import url(${address}/a.css);</style><use href="${address}/b.svg#x"/><use href="${file}#x"/>`;
  const { body } = await send(anUpload(`${links}${MOON}<path d="M20 50H80" stroke="red" stroke-width="0.05"/>`));
  site.close();

  const [motif] = importedMotifsSchema.parse(body).items;
  expect(motif).toMatchObject({ name: 'Two Moons', geometry: { pieces: [{ name: 'moon' }] } });
  expect(motif.geometry.widthIn).toBeCloseTo(10, 1);
  expect(motif.notes).toEqual(['Left out a shape that is in another file (2 times).', 'Left out a hairline.']);
  expect([cuttabilityProblems(motif.geometry), asked]).toEqual([[], []]);
});

test("a file that cannot be used is refused with the importer's reason", async () => {
  const { status, body } = await send(anUpload(`${MOON}<g>`));
  expect([status, body.message]).toEqual([422, expect.stringContaining('It is not a readable SVG file')]);
});

test('a small file that grows without bound inside resvg is stopped, and the server carries on', async () => {
  const zigzag = (marker: string) =>
    `<path d="M0 0${' l1 1 l1 -1'.repeat(200)}" stroke="red" marker-mid="url(#${marker})"/>`;
  const markers = `<marker id="a">${MOON}</marker><marker id="b">${zigzag('a')}</marker><marker id="c">${zigzag('b')}</marker>`;
  const { status, body } = await send(anUpload(markers + zigzag('c')));
  expect([status, body.message]).toEqual([422, expect.stringMatching(/^It (needs more memory|took too long)/)]);
  await server.guest.get('/health').expect(200);
});

describe('the limits of a worker process', () => {
  const run = (task: string, seconds = 60) =>
    runInLimitedProcess(
      {
        filename: require.resolve('./support/nativeWork'),
        execArgv: RUN_TYPESCRIPT,
        ...{ seconds, memoryMb: 400, tooSlow: 'Too slow', tooLarge: 'Too large' },
      },
      task,
      new AbortController().signal,
    );

  test('hold inside native code', async () => {
    expect(await run('slow', 0.3)).toEqual({ refusal: 'Too slow' });
    expect(await run('greedy')).toEqual({ refusal: 'Too large' });
    expect(await run('modest')).toEqual({ result: 'done' });
  });

  test('are not blamed for a fault of ours', () => expect(run('faulty')).rejects.toThrow('Unexpected end of JSON'));
});
