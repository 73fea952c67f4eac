import { batchesOf, withoutScenery, type Motif } from '@pressleaf/core';
import { bundledCatalog } from '../catalog/artCatalog';
import { hashOf } from '../catalog/fingerprint';
import { cellsPerPage, contactSheet, type SheetLayout } from '../paint/contactSheet';
import { writeWhole } from '../writeWhole';
import { reviewSources } from './verdicts';

interface SheetOptions extends SheetLayout {
  readonly out: string;
  readonly blind?: boolean;
  readonly scenery?: boolean;
  readonly names?: boolean;
}

const shuffled = (motifs: Motif[]): Motif[] => motifs.sort((a, b) => hashOf(a.id).localeCompare(hashOf(b.id)));

export async function sheet(names: readonly string[], options: SheetOptions): Promise<void> {
  const stem = options.out.replace(/\.png$/i, '');
  const review = await reviewSources(names, options.names);
  const motifs = options.blind ? shuffled(review.motifs) : review.motifs;
  if (options.blind) {
    const key = motifs.map(({ id, title }, index) => `${index + 1}\t${id}\t${title}`);
    await writeWhole(`${stem}-key.txt`, [...key, '', ...review.verdicts, ''].join('\n'));
    console.log(`Wrote the key and the verdicts to ${stem}-key.txt`);
  } else {
    console.log(review.verdicts.join('\n'));
  }

  const cells = motifs.map((motif, index) => ({
    motif: options.scenery === false ? withoutScenery(motif) : motif,
    caption: options.blind ? String(index + 1) : motif.id,
  }));
  const pages = batchesOf(cells, cellsPerPage(options));
  for (const [index, page] of pages.entries()) {
    const file = pages.length > 1 ? `${stem}-${index + 1}.png` : `${stem}.png`;
    await writeWhole(file, await contactSheet(page, bundledCatalog(), options));
    console.log(`Wrote ${file}`);
  }
  if (cells.length === 0) throw new Error('There was nothing to draw');
}
