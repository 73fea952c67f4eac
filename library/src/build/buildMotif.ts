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

interface MotifJob {
  readonly library: Library;
  readonly id: string;
  readonly isReleased: boolean;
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

/** Writes one motif's JSON and thumbnail. */
export async function buildMotif({ library, id, isReleased }: MotifJob): Promise<MotifOutcome> {
  const recipe = recipesOf(library).find(candidate => candidate.id === id);
  if (!recipe) return { id, problems: ['its source was removed during the build'], notes: [] };
  const sourceHash = recipe.hash();
  const { motif: drawn, pack, glyph, problems } = await makeCached(recipe);
  if (!drawn || problems.length > 0) return { id, problems, notes: [] };

  const file = motifFile(library, id, pack);
  // Quilts depend on released outlines, so a later change to the source updates only its words and scenery marks.
  const released = isReleased && fs.existsSync(file) ? readBuilt<Motif>(file) : drawn;
  const isRedrawn = geometryFingerprint(released) !== geometryFingerprint(drawn);
  const motif = isRedrawn ? withOutlinesOf(released, drawn) : drawn;

  await writeWhole(file, `${JSON.stringify(motif)}\n`);
  if (!pack) {
    const thumbnail = await motifThumbnail(motif, bundledCatalog(), glyph && LETTER_THUMBNAIL_PX);
    await writeWhole(thumbnailFile(library, id), thumbnail);
  }
  return {
    id,
    entry: { sourceHash, outputHash: hashOfFiles([file]), pack, glyph },
    problems: [],
    notes: isRedrawn ? ['kept its released outlines; give a redraw a new id, and retire this one'] : [],
  };
}
