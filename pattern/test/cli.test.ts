import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { bundledCatalog } from '@pressleaf/library';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { designWith } from './support/designs';

const folder = mkdtempSync(join(tmpdir(), 'pressleaf-pattern-'));
const design = designWith({ borderWidths: [2], backingFabricId: 'published-plaid' });

afterAll(() => rmSync(folder, { recursive: true }));

function run(content: string | Buffer, out: string, dataDir = '', ...options: string[]) {
  writeFileSync(join(folder, 'my design.json'), content);
  const args = ['--prefix', join(__dirname, '../..'), 'run', '-s', 'pattern', '--', 'my design.json', '--out', out];
  return spawnSync('npm', [...args, ...options], {
    cwd: folder,
    encoding: 'utf8',
    env: { ...process.env, DATA_DIR: dataDir },
  });
}

it('writes the three files where it was run, with the fabrics published in DATA_DIR', () => {
  mkdirSync(join(folder, 'data/catalog'), { recursive: true });
  const published = { ...bundledCatalog().fabric('navy'), id: 'published-plaid', sku: 'NEW-1' };
  writeFileSync(join(folder, 'data/catalog/fabrics.json'), JSON.stringify([published]));

  expect(run(`\ufeff${JSON.stringify(design)}\r\n`, 'out/new', 'data').status).toBe(0);
  expect(readdirSync(join(folder, 'out/new'))).toEqual(['cut-files.zip', 'materials.json', 'pattern.pdf']);
  expect(JSON.parse(readFileSync(join(folder, 'out/new/materials.json'), 'utf8'))).toMatchObject([
    { fabricId: 'dawn', yards: 0.375, buyYards: 0.625 },
    { fabricId: 'indigo' },
    { fabricId: 'published-plaid', sku: 'NEW-1', yards: 0.75, buyYards: 0.875 },
  ]);
});

it('also writes the mat files with --mat, and refuses a mat of any other size', () => {
  const flag = JSON.stringify(designWith({ pieces: [{ shape: 'flag' }] }));
  expect(run(flag, 'mats', '', '--mat', '12×24').status).toBe(0);
  const names = Object.keys(unzipSync(readFileSync(join(folder, 'mats/mat-files.zip'))));
  expect(names).toEqual([
    'key.pdf',
    'test-square-1x1in.svg',
    'test-square-1x1in.dxf',
    'mat-01-fabric-B-3.00x2.20in.svg',
    'mat-01-fabric-B-3.00x2.20in.dxf',
  ]);
  expect(run(flag, 'refused', '', '--mat', '6x12')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Choose 12x12 or 12x24'),
  });
});

it("paints a quilter's own fabric from the picture beside the design, and names one that has none", async () => {
  const own = (name: string, digit: string) => ({
    id: `own-${name}`,
    name,
    color: '#0000ff',
    repeatIn: 4,
    pictureId: digit.repeat(64),
  });
  const [gingham, dots] = [own('gingham', 'a'), own('dots', 'b')];
  const red = sharp({ create: { width: 16, height: 16, channels: 3, background: 'red' } });
  await red.toFile(join(folder, `${gingham.pictureId}.jpg`));
  const fabrics = { backgroundFabricId: gingham.id, backingFabricId: dots.id, ownFabrics: [gingham, dots] };

  const { stdout } = run(JSON.stringify({ ...design, ...fabrics }), 'out/own');
  expect(stdout.match(/"\w+" is drawn in flat color/g)).toEqual(['"dots" is drawn in flat color']);
  const pdf = readFileSync(join(folder, 'out/own/pattern.pdf'));
  const coverPicture = sharp(pdf.subarray(pdf.indexOf('ffd8ff', 0, 'hex')));
  expect((await coverPicture.stats()).dominant).toEqual({ r: 248, g: 8, b: 8 });
});

it.each([
  ['cut-off JSON', '{"format": 1,', /my design\.json is not valid JSON/],
  ['UTF-16', Buffer.from('\ufeff{}', 'utf16le'), /is not UTF-8 text/],
  ['a bad size', JSON.stringify({ ...design, blockWidthIn: 3 }), /Enter a size from 6 to 120 in[^]*blockWidthIn/],
  ['unknown artwork', JSON.stringify(design), /fabric "published-plaid"[^]*DATA_DIR/],
])('names the cause for %s, and writes nothing', (_, content, message) => {
  expect(run(content, 'refused')).toMatchObject({ status: 1, stderr: expect.stringMatching(message) });
  expect(existsSync(join(folder, 'refused'))).toBe(false);
});
