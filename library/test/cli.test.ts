import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import sharp from 'sharp';
import { bundledCatalog, readMotifs } from '../src';
import { jobsFrom } from '../src/commands/importJobs';
import { LIBRARY_DIR, PACKS_DIR } from '../src/folders';
import { range } from '../src/kit';
import { scratchFolder, writeScratch } from './support/scratch';

const svg = (body: string) => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${body}</svg>`;
const MOON = svg('<circle id="moon" cx="50" cy="50" r="40" fill="#FC0"/>');
const HEAD = MOON.replace('moon', 'tête');

function inFolder(files: Record<string, string | Buffer> = {}, dataDir = '') {
  const dir = scratchFolder();
  for (const [name, content] of Object.entries(files)) fs.writeFileSync(path.join(dir, name), content);
  const run = (...args: string[]) =>
    spawnSync(process.execPath, ['-r', '@swc-node/register', 'library/src/cli.ts', ...args], {
      cwd: path.dirname(LIBRARY_DIR),
      env: { ...process.env, INIT_CWD: dir, DATA_DIR: dataDir },
      encoding: 'utf8',
    });
  return { run, out: path.join(dir, 'out') };
}

test('import sets the words and fabrics given, and keeps the words when the file comes again', async () => {
  const { run, out } = inFolder({ 'Lune d’été.svg': `\uFEFF${MOON}` });
  const command = ['import', 'Lune d’été.svg', '--out', 'out'];
  const words = ['--category', 'land, water & sky', '--tags', 'Night, full moon,', '--credit', 'The Studio'];
  expect(run(...command, '--size', '8 1/2', ...words, '--fabric', '#fc0=navy').status).toBe(0);
  const expected = {
    id: 'lune-dete',
    title: 'Lune D’été',
    category: 'Land, water and sky',
    tags: ['night', 'full moon'],
  };
  expect(readMotifs(out)).toMatchObject([{ ...expected, widthIn: 8.5, pieces: [{ defaultFabricId: 'navy' }] }]);
  expect((await sharp(path.join(out, 'lune-dete.png')).metadata()).width).toBe(500);

  run(...command, '--size', '6');
  expect(readMotifs(out)).toMatchObject([{ ...expected, widthIn: 6, artistCredit: 'The Studio' }]);
});

test("with a server's data, import uses suppliers' fabrics that are on sale, and warns of taken ids", () => {
  const dataDir = scratchFolder();
  const supplied = (id: string, name: string, color: string, discontinued = false) => ({
    ...bundledCatalog().fabric('navy'),
    id,
    sku: id,
    name,
    color,
    discontinued,
    manufacturer: 'Test Mill',
    boldness: 0,
  });
  const fabrics = [
    supplied('a', 'Last Light', '#ffcc00', true),
    supplied('b', 'Yolk', '#ffc900'),
    supplied('c', 'Soot', '#111111'),
  ];
  writeScratch(path.join(dataDir, 'catalog/fabrics.json'), JSON.stringify(fabrics));
  writeScratch(path.join(dataDir, 'catalog/motifs/moon.json'), '{}');
  const { run } = inFolder({ 'moon.svg': MOON, 'teddy-bear.svg': MOON.replace('#FC0', '#321') }, dataDir);
  const command = ['import', '.', '--size', '8', '--out', 'out'];

  const { stdout } = run(...command, '--maker', 'test mill');
  expect(stdout).toMatch(/#ffcc00=Yolk\n.*"moon" is published already/);
  expect(stdout).toMatch(/#332211=Soot\n.*the library has a "teddy-bear"/);
  expect(run(...command, '--fabric', 'moon=Last Light').stderr).toContain('discontinued');
});

test('import writes a motif for each page, and lets none overwrite another file’s', () => {
  const pages = [0, 1].map(
    index =>
      `<inkscape:page x="${index * 110}" y="0" width="100" height="100" inkscape:label="${index ? 'New Moon' : ''}"/>`,
  );
  const text = svg(
    `<g xmlns:inkscape="urn:i">${pages.join('')}</g><circle cx="50" cy="50" r="40"/><circle cx="160" cy="50" r="9"/>`,
  );
  const { run, out } = inFolder({ 'sky.svg': text, 'night.svg': text, 'night-1.svg': MOON });
  expect(run('import', '.', '--size', '8', '--out', 'out').stderr).toMatch(/night\.svg .*would be "night-1"/);
  expect(readMotifs(out)).toMatchObject([
    { id: 'night-1', pieces: [{ name: 'moon' }] },
    { id: 'sky-1', title: 'Sky 1' },
    { id: 'sky-new-moon', title: 'New Moon' },
  ]);
});

test('import converts every file of a folder that it can, and names each that it cannot', () => {
  const files = {
    ...Object.fromEntries(range(32).map(index => [`moon-${index}.svg`, MOON])),
    'dots.svg': svg(
      range(45)
        .map(index => `<circle cx="${5 + (index % 9) * 10}" cy="${5 + Math.floor(index / 9) * 10}" r="3"/>`)
        .join(''),
    ),
    'huge.svg': svg(' '.repeat(5 * 1024 * 1024)),
    'huge-zipped.svgz': gzipSync(svg(' '.repeat(5 * 1024 * 1024))),
    'head-latin.svg': Buffer.from(`<?xml version="1.0" encoding="iso-8859-1"?>${HEAD}`, 'latin1'),
    'head-wide.svg': Buffer.from(`\uFEFF<?xml version="1.0" encoding="UTF-16"?>${HEAD}`, 'utf16le'),
    'head-zipped.svgz': gzipSync(HEAD),
  };
  const { run, out } = inFolder(files);
  const { status, stdout, stderr } = run('import', '.', 'gone.svg', '--size', '12', '--out', 'out');
  expect(status).toBe(1);
  expect(stderr).toMatch(/huge-zipped\.svgz .*5 MB[^]*huge\.svg .*5 MB[^]*gone\.svg .*no such file/);
  expect(stdout).toContain('Cannot be published yet: 45 pieces; the most is 40');
  expect(stdout).toContain('Fix before publishing: dots.svg\n');
  const motifs = readMotifs(out);
  expect(motifs).toHaveLength(36);
  const heads = motifs.filter(({ id }) => id.startsWith('head'));
  expect(heads.map(({ pieces }) => pieces[0]?.name)).toEqual(['tête', 'tête', 'tête']);
});

test.each([
  [['--size', 'big'], /--size must be from 1 to 192 inches/],
  [['--size', '8', '--fabric', 'moon=plaid'], /no fabric has the name, SKU or id "plaid"/],
  [['--size', '8', '--maker', 'Nobody'], /no plain fabrics on sale.*DATA_DIR/],
  [['other/Moon.svg', '--size', '8'], /would both be "moon"/],
])('import %j is refused before anything is written', (args, message) => {
  const { run, out } = inFolder({ 'moon.svg': MOON });
  expect(run('import', 'moon.svg', ...args, '--out', 'out')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(message),
  });
  expect(fs.existsSync(out)).toBe(false);
});

test('import will not write where the next build would delete it', () => {
  expect(() => jobsFrom(['moon.svg'], { size: '8', out: path.join(PACKS_DIR, 'april') })).toThrow(
    '--out must lie outside',
  );
});

test('a blind sheet is paged, and gives its subjects away only in the key', () => {
  const { run, out } = inFolder();
  const { stdout } = run(
    'sheet',
    'simple-tulip',
    'fir',
    '--blind',
    '--cell',
    '700',
    '--columns',
    '1',
    '--out',
    'out/review.png',
  );
  expect(fs.readdirSync(out).sort()).toEqual(['review-1.png', 'review-2.png', 'review-key.txt']);
  expect(stdout).not.toContain('tulip');
  expect(fs.readFileSync(path.join(out, 'review-key.txt'), 'utf8')).toMatch(/^[12]\tsimple-tulip\tSimple Tulip$/m);
});
