import { boxContainsBox, boxHeight, boxOfPoints, boxWidth, growBox, regionBounds } from '@pressleaf/core';
import { bundledCatalog } from '@pressleaf/library';
import { generateCopyShopFile } from '../src';
import { designWith } from './support/designs';
import { findTemplate } from './support/findTemplate';
import { Ink } from './support/ink';
import { readPdf } from './support/readPdf';
import { guidePages, isBlack, linesOf, tapeTogether } from './support/sheets';
import { truePieces } from './support/truth';

// Wider than either paper, so the fusing guide has to lie on its side.
const design = designWith({
  blockWidthIn: 44,
  blockHeightIn: 28,
  pieces: [
    { shape: 'paisley', scale: 8, x: 14, y: 12 },
    { shape: 'flag', scale: 6, x: 22, y: 12, fabricId: 'lake' },
    { shape: 'frame', x: 41, y: 20 },
  ],
});

it.each([
  ['letter', 36],
  ['a4', 33.11],
] as const)('has both guides untiled and true to size, for those who use %s', async (paper, widthIn) => {
  const { pages, text, bookmarks, preferences } = await readPdf(
    await generateCopyShopFile({ design, catalog: bundledCatalog(), paper }),
  );
  expect(bookmarks).toEqual(['Tracing guide', 'Fusing guide']);
  expect(preferences).toMatchObject({ PrintScaling: 'None' });
  expect(text).not.toContain('row-column');
  for (const page of pages) {
    expect(page.box.right).toBeCloseTo(widthIn, 2);
    expect(boxContainsBox(growBox(page.box, -0.4), boxOfPoints(page.marks.flatMap(mark => mark.points)))).toBe(true);
  }

  const pieces = truePieces(design, false);
  const traced = guidePages(pages, 'Tracing guide').flatMap(page => {
    const ink = new Ink(linesOf(tapeTogether([page]), isBlack));
    return pieces.filter(piece =>
      page.labels.some(({ text, box }) => text.startsWith(`${piece.label} `) && findTemplate(piece, ink, box)),
    );
  });
  expect(traced).toHaveLength(pieces.length);

  const fusing = boxOfPoints(linesOf(tapeTogether(guidePages(pages, 'Fusing guide')), isBlack).flat());
  const applique = regionBounds(pieces.flatMap(piece => piece.outline));
  expect([boxHeight(fusing), boxWidth(fusing)]).toEqual([
    expect.closeTo(boxWidth(applique), 2),
    expect.closeTo(boxHeight(applique), 2),
  ]);
});
