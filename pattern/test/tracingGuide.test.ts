import { boxContainsPoint, direction, distance, vertexAt, type Design } from '@pressleaf/core';
import { bundledCatalog } from '@pressleaf/library';
import { planPattern } from '../src';
import { designWith, type PieceSpec } from './support/designs';
import { findTemplate } from './support/findTemplate';
import { generateAndRead } from './support/generate';
import { Ink } from './support/ink';
import { guidePages, isBlack, linesOf, tracingSheets } from './support/sheets';
import { truePieces } from './support/truth';

const catalog = bundledCatalog();
const FABRICS = ['gold', 'teal', 'plum', 'moss'];

const tracingOf = (design: Design) => planPattern({ design, catalog, paper: 'letter' }).tracing;

const sideBySide = (pieces: PieceSpec[]) =>
  designWith({ blockWidthIn: 70, pieces: pieces.map((piece, index) => ({ x: 10 + 10 * index, ...piece })) });

const numbersByPage = (pieces: PieceSpec[]) =>
  tracingOf(sideBySide(pieces)).map(page => page.templates.map(template => template.piece.number).sort());

it('puts small templates in the room that a large one of their fabric leaves, each on one page', () => {
  expect(numbersByPage([{ shape: 'reed', scale: 2.5 }, { shape: 'flag' }, { shape: 'seed' }])).toEqual([
    [1, 2, 3],
    [1],
  ]);
});

it('lets up to five fabrics share a page', () => {
  const pieces = [...FABRICS, 'rust', 'navy'].map((fabricId): PieceSpec => ({ shape: 'seed', fabricId }));
  expect(
    numbersByPage(pieces)
      .map(numbers => numbers.length)
      .sort(),
  ).toEqual([1, 5]);
});

it('nests a template in the hole of a larger one', () => {
  expect(
    numbersByPage([
      { shape: 'square', scale: 3.7, y: 10, x: 10 },
      { shape: 'square', scale: 2.8, x: 10 },
      { shape: 'square', scale: 1.6 },
    ]),
  ).toContainEqual([1, 3]);
});

it('lays a template corner to corner rather than on two pages', () => {
  expect(numbersByPage([{ shape: 'reed', scale: 1.75 }])).toEqual([[1]]);
});

it('straightens a long slanting template', () => {
  expect(numbersByPage([{ shape: 'reed', scale: 2.8, rotationDeg: 45 }])).toEqual([[1], [1]]);
});

it('lets fabrics share joined pages, and says on each what it holds and joins', async () => {
  const design = sideBySide(FABRICS.map((fabricId, index) => ({ shape: 'reed', scale: 2.5 - index / 100, fabricId })));
  const { pages, text } = await generateAndRead(design);
  const tracing = guidePages(pages, 'Tracing guide');
  const first = pages.findIndex(page => page === tracing[0]) + 1;
  const shared = ['1 B', '2 C', '3 D', '4 E'];
  expect(tracing.map(page => [...new Set(page.labels.map(label => label.text))].sort())).toEqual([shared, shared]);
  expect(tracing[1]?.text).toMatch(`Part 2 of 2. Join pages ${first}–${first + 1}.`);
  expect(tracing[1]?.text).toMatch('Fabrics B, C, D, E · Gold Dust, ');
  expect(text).toContain('2 printable sheets');
});

it('finds a place for a piece that fits a page with nothing to spare', () => {
  expect(numbersByPage([{ shape: 'square', scale: 7.6798 / 2 }])).toEqual([[1]]);
});

it.each(['M0 0L1 0Z', 'M-8 -8L8 8L8 -8L-8 8Z', 'M0 0L1 0L1 1ZM2 0L3 0L3 1ZM0 0L1 1L1 0ZM2 0L3 1L3 0Z'])(
  'keeps the template of a drawn shape whose area adds up to nothing: %s',
  pathData => {
    const design = designWith({ pieces: [{ shape: 'flag' }] });
    for (const piece of design.ownMotifs.flatMap(motif => motif.pieces)) piece.pathData = pathData;
    expect(tracingOf(design)[0]?.templates[0]?.labels[0]?.text).toBe('1 B');
  },
);

it('points an arrow to the top of the print on each template of a directional fabric, however it is turned', async () => {
  const design = sideBySide([
    { shape: 'flag', fabricId: 'lake', rotationDeg: 37, scale: 2 },
    { shape: 'flag', fabricId: 'lake', rotationDeg: 200, flipV: true, scale: 4 },
    { shape: 'flag', fabricId: 'gold' },
  ]);
  const sheets = tracingSheets((await generateAndRead(design)).pages);
  const slants = truePieces(design, false).map((piece, index) =>
    sheets.flatMap(sheet =>
      sheet.labels
        .filter(label => label.text.startsWith(`${piece.label} `))
        .flatMap(({ box }) => {
          const template = findTemplate(piece, new Ink(linesOf(sheet, isBlack)), box)[0] ?? [];
          // The flag's longest side is its pole, and the longer of the two sides that meet that is at the top.
          const lengthAfter = (corner: number) => distance(vertexAt(template, corner), vertexAt(template, corner + 1));
          const pole = template.findIndex(
            (_, corner) => lengthAfter(corner) > 2.9 * (design.placements[index]?.scale ?? 0),
          );
          const [foot, top] = lengthAfter(pole + 1) > lengthAfter(pole - 1) ? [pole, pole + 1] : [pole + 1, pole];
          const up = direction(vertexAt(template, foot), vertexAt(template, top));
          return linesOf(
            sheet,
            ({ points }) => points.length === 2 && points.every(point => boxContainsPoint(box, point)),
          ).map(arrow => distance(up, direction(vertexAt(arrow, 0), vertexAt(arrow, 1))));
        }),
    ),
  );
  expect(slants.map(each => each.length > 0)).toEqual([true, true, false]);
  expect(Math.max(...slants.flat())).toBeLessThan(0.02);
});
