import { buildFabrics, checkFabrics } from '../batik';
import { buildMotifs, releaseMotifs } from '../build/buildMotifs';
import type { Library } from '../build/ledger';
import { checkMotifs } from '../check/checkMotifs';
import { buildDesigns, checkDesigns, type DesignFolders } from '../designs/buildDesigns';
import { DESIGN_SOURCES_DIR, FOLDERS } from '../folders';
import { TYPEFACES } from '../letters/typefaces';

const LIBRARY: Library = { ...FOLDERS, typefaces: TYPEFACES };
const DESIGNS: DesignFolders = { sources: DESIGN_SOURCES_DIR, catalog: FOLDERS.catalog };

function refuse(problems: readonly string[]): void {
  if (problems.length > 0) throw new Error(problems.map(problem => `FAIL ${problem}`).join('\n'));
}

export async function build(options: { force?: boolean }): Promise<void> {
  const fabrics = await buildFabrics();
  console.log(`${fabrics.total} fabrics, ${fabrics.rendered} dyed anew`);
  // Thumbnails are painted with the tiles.
  const { total, built, problems, notes } = await buildMotifs(LIBRARY, {
    force: options.force || fabrics.rendered > 0,
  });
  console.log([...notes, `${total} motifs and letters, ${built} built anew`].join('\n'));
  refuse(problems);
  await designs();
}

export async function designs(): Promise<void> {
  const { total, problems } = await buildDesigns(DESIGNS);
  refuse(problems);
  console.log(`${total} publisher designs`);
}

export function checkAll(): void {
  const { total, problems } = checkMotifs(LIBRARY);
  refuse([...checkFabrics(), ...problems, ...checkDesigns(DESIGNS).problems]);
  console.log(`${total} motifs and letters are cuttable, distinct and up to date`);
}

export async function release(): Promise<void> {
  checkAll();
  console.log(`Recorded the geometry of ${await releaseMotifs(LIBRARY)} newly released motifs and letters`);
}
