import path from 'node:path';
import { fabricIdsOf, measureQuilt, type Design } from '@pressleaf/core';
import type { ArtCatalog } from '../catalog/artCatalog';
import { BatikPainter } from '../paint/BatikPainter';
import { paintQuilt, pixelsPerInchOf } from '../paint/quiltPicture';

/** Enough for a card in a two-column grid. The preview is drawn from the design itself. */
const THUMBNAIL_PX = 480;
const WEBP_QUALITY = 76;

export const startersDir = (catalogDir: string): string => path.join(catalogDir, 'starters');

export async function starterThumbnail(design: Design, catalog: ArtCatalog): Promise<Buffer> {
  const painter = await BatikPainter.load(catalog, fabricIdsOf(design), pixelsPerInchOf(design, THUMBNAIL_PX));
  return paintQuilt(design, catalog, painter, THUMBNAIL_PX).encode('webp', WEBP_QUALITY);
}

/** The module through which the app offers the designs, which are given by the name of their files. */
export function startersIndex(designs: ReadonlyMap<string, Design>): string {
  const entries = [...designs].map(([stem, design]) => {
    const facts = JSON.stringify({ id: design.id, name: design.name, ...measureQuilt(design) }).slice(1, -1);
    return `  { ${facts}, design: () => require('../designs/${stem}.json'), thumbnail: () => require('./${stem}.webp') },\n`;
  });
  return `// Written by \`npm run library -- designs\`. Metro bundles every file named here, but loads each on first use.
import type { Design } from '@pressleaf/core';
import type { QuiltFacts } from '@pressleaf/core/api';

export interface Starter extends QuiltFacts, Pick<Design, 'id' | 'name'> {
  design(): Design;
  thumbnail(): number;
}

export const starters: readonly Starter[] = [
${entries.join('')}];
`;
}
