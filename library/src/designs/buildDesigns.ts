import fs from 'node:fs';
import path from 'node:path';
import { checkDesign, missingArtwork, type Catalog, type Design } from '@pressleaf/core';
import { folderCatalog } from '../catalog/artCatalog';
import { hasText, listText } from '../catalog/builtText';
import { filesIn, loadSource } from '../catalog/files';
import { messageOf } from '../messageOf';
import { writeWhole } from '../writeWhole';
import { composeDesign } from './composeDesign';
import type { QuiltSource } from './defineQuilt';
import { slugOfDesign } from './designIds';
import { startersDir, startersIndex, starterThumbnail } from './starterFiles';

export interface DesignFolders {
  readonly sources: string;
  readonly catalog: string;
}

interface DesignReport {
  readonly total: number;
  readonly problems: string[];
}

interface Composed extends DesignReport {
  /** By the path of the built file. */
  readonly texts: ReadonlyMap<string, string>;
  /** By the path of the thumbnail. */
  readonly pictured: ReadonlyMap<string, Design>;
  readonly orphans: string[];
}

function problemsOf(design: Design, catalog: Catalog): string[] {
  const { faults, discontinued } = checkDesign(design, catalog);
  return [
    ...missingArtwork(design, catalog).fabricIds.map(id => `there is no fabric "${id}"`),
    ...discontinued.map(({ id }) => `the fabric "${id}" is discontinued`),
    ...new Set(faults.tooSmall.map(({ motif, piece }) => `"${piece.name}" of ${motif.id} is too small to cut`)),
  ];
}

/** A placement to a line, so that a change reads well in a diff. */
const textOf = ({ placements, ...rest }: Design): string =>
  `${JSON.stringify(rest).slice(0, -1)},"placements":${listText(placements)}}\n`;

function composeAll(folders: DesignFolders): Composed {
  const catalog = folderCatalog(folders.catalog);
  const builtDir = path.join(folders.catalog, 'designs');
  const builtFile = (stem: string): string => path.join(builtDir, `${stem}.json`);
  const thumbnailFile = (stem: string): string => path.join(startersDir(folders.catalog), `${stem}.webp`);
  const indexFile = path.join(startersDir(folders.catalog), 'index.ts');
  const stems = filesIn(folders.sources, '.ts').map(file => path.basename(file, '.ts'));
  const designs = new Map<string, Design>();
  const problems = stems.flatMap(stem => {
    const slug = slugOfDesign(stem);
    try {
      const design = composeDesign(slug, loadSource<QuiltSource>(path.join(folders.sources, `${stem}.ts`)), catalog);
      const found = problemsOf(design, catalog);
      if (found.length === 0) designs.set(stem, design);
      return found.map(problem => `${slug}: ${problem}`);
    } catch (error) {
      return [`${slug}: ${messageOf(error)}`];
    }
  });
  const texts = new Map([...designs].map(([stem, design]) => [builtFile(stem), textOf(design)]));
  const wanted = [indexFile, ...stems.map(builtFile), ...stems.map(thumbnailFile)];
  return {
    total: stems.length,
    problems,
    texts: texts.set(indexFile, startersIndex(designs)),
    pictured: new Map([...designs].map(([stem, design]) => [thumbnailFile(stem), design])),
    orphans: [...filesIn(builtDir), ...filesIn(startersDir(folders.catalog))].filter(file => !wanted.includes(file)),
  };
}

/** A design with a problem is not written. */
export async function buildDesigns(folders: DesignFolders): Promise<DesignReport> {
  const { texts, pictured, orphans, ...report } = composeAll(folders);
  const catalog = folderCatalog(folders.catalog);
  for (const [file, text] of texts) await writeWhole(file, text);
  for (const [file, design] of pictured) await writeWhole(file, await starterThumbnail(design, catalog));
  for (const file of orphans) fs.rmSync(file);
  return report;
}

export function checkDesigns(folders: DesignFolders): DesignReport {
  const { texts, pictured, orphans, total, problems } = composeAll(folders);
  const stale = [...texts].filter(([file, text]) => !hasText(file, text));
  const unpainted = [...pictured.keys()].filter(file => !fs.existsSync(file));
  // One command mends them all, so naming the first is enough.
  const outOfDate = [...orphans, ...stale.map(([file]) => file), ...unpainted]
    .slice(0, 1)
    .map(file => `${path.relative(folders.catalog, file)} is stale: run \`npm run library -- designs\``);
  return { total, problems: [...problems, ...outOfDate] };
}
