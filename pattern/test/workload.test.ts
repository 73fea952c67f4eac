import { LimitError } from '@pressleaf/core';
import { bundledCatalog, publisherDesigns } from '@pressleaf/library';
import { generateCopyShopFile, generatePattern } from '../src';
import { isTangled } from '../src/geometry/tangles';
import { refusalOf } from '../src/workload';
import { designWith, type PieceSpec } from './support/designs';
import { ringsOfPath } from './support/truth';

const catalog = bundledCatalog();

const copies = (count: number, piece: PieceSpec, pathData?: string) => {
  const design = designWith({
    blockWidthIn: 120,
    blockHeightIn: 120,
    pieces: Array(count).fill({ x: 60, y: 60, ...piece }),
  });
  for (const own of design.ownMotifs.flatMap(motif => motif.pieces)) own.pathData = pathData ?? own.pathData;
  return design;
};

const polygon = (corners: number, turnEach: number) =>
  `M${Array.from({ length: corners }, (_, at) => [Math.cos, Math.sin].map(of => (9 * of(at * turnEach)).toFixed(4)).join(' ')).join('L')}Z`;

it.each([
  [
    'templates that would fill reams',
    copies(200, { shape: 'square', scale: 6 }, polygon(4, Math.PI / 2)),
    /thousands of pages/,
  ],
  ['a deep pile', copies(4000, { shape: 'flag' }), /on top of one another/],
  ['a scribble', copies(1, { shape: 'flag' }, polygon(1400, 2.4)), /“My flag” crosses or doubles back on itself/],
  ['many copies of a vast outline', copies(4000, { shape: 'flag' }, polygon(5000, Math.PI / 2500)), /too much detail/],
])('refuses %s, and says why', async (_, design, reason) => {
  for (const make of [generatePattern, generateCopyShopFile]) {
    const attempt = make({ design, catalog, paper: 'letter' });
    await expect(attempt).rejects.toThrow(LimitError);
    await expect(attempt).rejects.toThrow(reason);
  }
});

it('refuses none of the publisher’s quilts, and no library piece that is copied to be reshaped', () => {
  expect(publisherDesigns().flatMap(design => refusalOf(design, catalog) ?? [])).toEqual([]);
  const intricate = catalog.motifs
    .flatMap(({ id }) => catalog.motif(id)?.pieces ?? [])
    .filter(piece => piece.pathData.length > 2000);
  expect(intricate.length).toBeGreaterThan(10);
  expect(intricate.filter(piece => isTangled(ringsOfPath(piece.pathData, 8))).map(piece => piece.name)).toEqual([]);
});
