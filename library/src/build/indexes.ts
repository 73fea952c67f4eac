import path from 'node:path';
import { summaryOf, type Motif } from '@pressleaf/core';
import { folderCatalog } from '../catalog/artCatalog';
import { listText, mapText } from '../catalog/builtText';
import { filesIn, readBuilt } from '../catalog/files';
import { editionOf, EDITIONS_FILE, PACK_FILE, readMotifs, type PackDetails } from '../catalog/packs';
import type { Folders } from '../folders';
import { PACK_TITLES, releaseDateOf, STUDIO_CREDIT, STUDIO_LICENSE } from '../sources/packs';
import { motifFile, thumbnailFile, type Entry } from './ledger';

type Ledger = ReadonlyMap<string, Entry>;

function metroIndex(motifIds: readonly string[], fabricIds: readonly string[]): string {
  const table = (ids: readonly string[], folder: string, extension: string): string =>
    `{\n${ids.map(id => `  '${id}': () => require('./${folder}/${id}.${extension}'),\n`).join('')}}`;
  return `// Written by \`npm run library -- build\`. Metro bundles every file named here, but loads each on first use.
import type { Alphabet, Fabric, Motif, MotifSummary } from '@pressleaf/core';

export const motifSummaries: MotifSummary[] = require('./motifs.json');
export const fabrics: Fabric[] = require('./fabrics.json');
export const alphabets: Alphabet[] = require('./alphabets.json');

export const motifGeometry: Record<string, () => Motif> = ${table(motifIds, 'motifs', 'json')};

export const motifThumbnails: Record<string, () => number> = ${table(motifIds, 'thumbnails', 'webp')};

export const fabricTiles: Record<string, () => number> = ${table(fabricIds, 'fabrics', 'jpg')};
`;
}

/** The text of each file that follows from the built motifs, by path. */
export function indexFiles(folders: Folders, ledger: Ledger): Map<string, string> {
  const bundledIds = [...ledger.keys()].filter(id => !ledger.get(id)?.pack).sort();
  const summaries = bundledIds.map(id => summaryOf(readBuilt<Motif>(motifFile(folders, id, undefined))));
  const fabricIds = folderCatalog(folders.catalog).fabrics.map(fabric => fabric.id);
  const files = new Map([
    [path.join(folders.catalog, 'motifs.json'), listText(summaries)],
    [path.join(folders.catalog, 'index.ts'), metroIndex(bundledIds, fabricIds)],
  ]);
  const editions = new Map<string, string>();
  for (const [id, title] of Object.entries(PACK_TITLES)) {
    if (![...ledger.values()].some(entry => entry.pack === id)) continue;
    const details: PackDetails = {
      id,
      title,
      releaseDate: releaseDateOf(id),
      artistCredit: STUDIO_CREDIT,
      license: STUDIO_LICENSE,
    };
    files.set(path.join(folders.packs, id, PACK_FILE), `${JSON.stringify(details, null, 2)}\n`);
    editions.set(id, editionOf({ ...details, motifs: readMotifs(path.join(folders.packs, id)) }));
  }
  return files.set(path.join(folders.catalog, EDITIONS_FILE), mapText(editions));
}

export const outputsOf = (folders: Folders, id: string, { pack }: Entry): string[] => [
  motifFile(folders, id, pack),
  pack ? path.join(folders.packs, pack, PACK_FILE) : thumbnailFile(folders, id),
];

/** Built files and pack folders that no source accounts for. */
export function orphansOf(folders: Folders, ledger: Ledger): string[] {
  const outputs = [...ledger].flatMap(([id, entry]) => outputsOf(folders, id, entry));
  const wanted = new Set([...outputs, ...outputs.map(file => path.dirname(file))]);
  const packs = filesIn(folders.packs);
  const dirs = [path.join(folders.catalog, 'motifs'), path.join(folders.catalog, 'thumbnails'), ...packs];
  return [...dirs.flatMap(dir => filesIn(dir)), ...packs].filter(file => !wanted.has(file));
}
