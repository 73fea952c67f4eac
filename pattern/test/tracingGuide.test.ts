import type { Design } from '@pressleaf/core';
import { bundledCatalog, publisherDesigns } from '@pressleaf/library';
import { planPattern } from '../src';
import { designWith, type PieceSpec } from './support/designs';
import { generateAndRead } from './support/generate';
import { guidePages } from './support/sheets';

const catalog = bundledCatalog();
const FABRICS = ['gold', 'teal', 'plum', 'moss'];

const tracingOf = (design: Design) => planPattern({ design, catalog, paper: 'letter' }).tracing;

const sideBySide = (pieces: PieceSpec[]) =>
  designWith({ blockWidthIn: 60, pieces: pieces.map((piece, index) => ({ ...piece, x: 10 + 10 * index })) });

const numbersByPage = (pieces: PieceSpec[]) =>
  tracingOf(sideBySide(pieces)).map(page => page.templates.map(template => template.piece.number).sort());

it('puts small templates in the room that a large one of their fabric leaves, each on one page', () => {
  expect(numbersByPage([{ shape: 'reed', scale: 2.5 }, { shape: 'flag' }, { shape: 'seed' }])).toEqual([
    [1, 2, 3],
    [1],
  ]);
});

it('starts a fabric below another, or beside it, if all of it fits there', () => {
  const square: PieceSpec = { shape: 'square', scale: 2.5 };
  expect(numbersByPage([square, { ...square, fabricId: 'teal' }, { shape: 'reed', fabricId: 'plum' }])).toEqual([
    [1, 3],
    [2],
  ]);
  expect(numbersByPage(FABRICS.map(fabricId => ({ shape: 'reed', scale: 1.4, fabricId })))).toEqual([
    [1, 2],
    [3, 4],
  ]);
});

it('lays a template corner to corner rather than on two pages', () => {
  expect(numbersByPage([{ shape: 'reed', scale: 1.75 }])).toEqual([[1]]);
});

it('straightens a long slanting template', () => {
  expect(numbersByPage([{ shape: 'reed', scale: 2.8, rotationDeg: 45 }])).toEqual([[1], [1]]);
});

it('lets up to three fabrics share joined pages, and says on each what it holds and joins', async () => {
  const design = sideBySide(FABRICS.map((fabricId, index) => ({ shape: 'reed', scale: 2.5 - index / 100, fabricId })));
  const { pages, text } = await generateAndRead(design);
  const tracing = guidePages(pages, 'Tracing guide');
  const first = pages.findIndex(page => page === tracing[0]) + 1;
  const shared = ['1 B', '2 C', '3 D'];
  expect(tracing.map(page => [...new Set(page.labels.map(label => label.text))].sort())).toEqual([
    shared,
    shared,
    ['4 E'],
    ['4 E'],
  ]);
  expect(tracing[1]?.text).toMatch(`Part 2 of 2. Join pages ${first}–${first + 1}.`);
  expect(tracing[1]?.text).toMatch('Fabrics B, C, D · Gold Dust, ');
  expect(text).toContain('4 printable sheets');
});

it('finds a place for a piece that fits a page or a mat with nothing to spare', async () => {
  expect(numbersByPage([{ shape: 'square', scale: 7.625 / 2 }])).toEqual([[1]]);
  const { svgs } = await generateAndRead(
    designWith({ blockWidthIn: 11, blockHeightIn: 23, backingFabricId: 'navy', bindingFabricId: 'navy' }),
  );
  expect(svgs[0]?.svg.attributes).toMatchObject({ width: '11.5in', height: '23.5in' });
});

it.each(['M0 0L1 0Z', 'M-8 -8L8 8L8 -8L-8 8Z', 'M0 0L1 0L1 1ZM2 0L3 0L3 1ZM0 0L1 1L1 0ZM2 0L3 1L3 0Z'])(
  'keeps the template of a drawn shape whose area adds up to nothing: %s',
  pathData => {
    const design = designWith({ pieces: [{ shape: 'flag' }] });
    for (const piece of design.ownMotifs.flatMap(motif => motif.pieces)) piece.pathData = pathData;
    expect(tracingOf(design)[0]?.templates[0]?.drawing.labels[0]?.text).toBe('1 B');
  },
);

it('nests Heron Lake on no more than 64 sheets', () => {
  const heronLake = publisherDesigns().find(design => design.name === 'Heron Lake');
  expect(heronLake && tracingOf(heronLake).length).toBeLessThanOrEqual(64);
});
