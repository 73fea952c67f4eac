import fs from 'node:fs';
import type { Motif } from '@pressleaf/core';
import { bundledCatalog } from '../catalog/artCatalog';
import { readBuilt } from '../catalog/files';
import { geometryFingerprint } from '../catalog/fingerprint';
import { motifThumbnail } from '../paint/motifPicture';
import { hashOfFiles, makeCached } from '../sources/recipe';
import { writeWhole } from '../writeWhole';
import { motifFile, recipesOf, thumbnailFile, type Entry, type Library } from './ledger';

/** Letters are typed, not picked, so their pictures only ever appear in lists. */
const LETTER_THUMBNAIL_PX = 96;

export const LOST_OUTLINES = 'released, but its geometry is missing or has changed; restore its built file';

interface MotifJob {
  readonly library: Library;
  readonly id: string;
  /** Its fingerprint, if it is released. */
  readonly released?: string;
  /** The pack that it was last built into, which its source may no longer name. */
  readonly builtPack?: string;
}

interface MotifOutcome {
  readonly id: string;
  /** Missing when the motif was left as it was. */
  readonly entry?: Entry;
  readonly problems: readonly string[];
  readonly notes: readonly string[];
}

function withOutlinesOf({ widthIn, heightIn, minScale, pieces }: Motif, drawn: Motif): Motif {
  const marks = new Map(drawn.pieces.map(({ pieceId, scenery }) => [pieceId, scenery]));
  const marked = pieces.map(piece => ({ ...piece, scenery: marks.get(piece.pieceId) }));
  return { ...drawn, widthIn, heightIn, minScale, pieces: marked };
}

/**
 * Quilts depend on released outlines, so a later change to the source or the tools updates only a motif's words and
 * scenery marks. Gives undefined if neither the drawing nor the built file has the released outlines.
 */
function motifToWrite(drawn: Motif, { library, id, released, builtPack }: MotifJob): Motif | undefined {
  if (released === undefined || geometryFingerprint(drawn) === released) return drawn;
  const file = motifFile(library, id, builtPack);
  const built = fs.existsSync(file) ? readBuilt<Motif>(file) : undefined;
  return built && geometryFingerprint(built) === released ? withOutlinesOf(built, drawn) : undefined;
}

/** Writes one motif's JSON and thumbnail. */
export async function buildMotif(job: MotifJob): Promise<MotifOutcome> {
  const { library, id } = job;
  const recipe = recipesOf(library).find(candidate => candidate.id === id);
  if (!recipe) return { id, problems: ['its source was removed during the build'], notes: [] };
  const sourceHash = recipe.hash();
  const { motif: drawn, pack, glyph, problems } = await makeCached(recipe);
  if (!drawn || problems.length > 0) return { id, problems, notes: [] };

  const motif = motifToWrite(drawn, job);
  if (!motif) return { id, problems: [LOST_OUTLINES], notes: [] };

  const file = motifFile(library, id, pack);
  await writeWhole(file, `${JSON.stringify(motif)}\n`);
  if (!pack) {
    const thumbnail = await motifThumbnail(motif, bundledCatalog(), glyph && LETTER_THUMBNAIL_PX);
    await writeWhole(thumbnailFile(library, id), thumbnail);
  }
  return {
    id,
    entry: { sourceHash, outputHash: hashOfFiles([file]), pack, glyph },
    problems: [],
    notes: motif === drawn ? [] : ['kept its released outlines; give a redraw a new id, and retire this one'],
  };
}
