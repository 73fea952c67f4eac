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
  const builtFile = (source: string): string => path.join(builtDir, `${path.basename(source, '.ts')}.json`);
  const sources = filesIn(folders.sources, '.ts');
  const texts = new Map<string, string>();
  const problems = sources.flatMap(file => {
    // A file's number only sets its place in the gallery.
    const slug = path.basename(file, '.ts').replace(/^\d+-/, '');
    try {
      const design = composeDesign(slug, loadSource<QuiltSource>(file), catalog);
      const found = problemsOf(design, catalog);
      if (found.length === 0) texts.set(builtFile(file), textOf(design));
      return found.map(problem => `${slug}: ${problem}`);
    } catch (error) {
      return [`${slug}: ${messageOf(error)}`];
    }
  });
  const orphans = filesIn(builtDir).filter(file => !sources.map(builtFile).includes(file));
  return { total: sources.length, problems, texts, orphans };
}

/** A design with a problem is not written. */
export async function buildDesigns(folders: DesignFolders): Promise<DesignReport> {
  const { texts, orphans, ...report } = composeAll(folders);
  for (const [file, text] of texts) await writeWhole(file, text);
  for (const file of orphans) fs.rmSync(file);
  return report;
}

export function checkDesigns(folders: DesignFolders): DesignReport {
  const { texts, orphans, total, problems } = composeAll(folders);
  const stale = [...texts].filter(([file, text]) => !hasText(file, text));
  const outOfDate = [...stale.map(([file]) => file), ...orphans].map(
    file => `designs/${path.basename(file)} is stale: run \`npm run library -- designs\``,
  );
  return { total, problems: [...problems, ...outOfDate] };
}
