import type { Layer } from '../finish/layers';
import { finishOwnMotif } from '../finish/ownMotif';
import { SAFE_SCALE } from '../finish/rules';
import { unite } from '../geometry/clipping';
import type { Point } from '../geometry/point';
import { transformRegion, type Region } from '../geometry/region';
import { shapeOf } from '../geometry/shape';
import { roundStored } from '../limits';
import type { NewId } from '../schema/ids';
import { LETTERS_CATEGORY, type Motif } from '../schema/motif';
import type { Work } from '../work';
import type { SetLetter } from './layout';

/** Joined at less than this, the loops of letters would be filled in as too small to cut. */
const LEAST_JOINING_SCALE = 0.7;

/**
 * The share of the alphabet's size at which to join words that will lie on the quilt at `scale`. Joining mends the
 * narrow necks and gaps between letters, and a small word needs more of that.
 */
export const joiningScale = (scale: number): number =>
  roundStored(Math.min(1, Math.max(LEAST_JOINING_SCALE, scale / SAFE_SCALE)));

const isLetter = (character: string): boolean => character.toLowerCase() !== character.toUpperCase();

/**
 * Makes one cuttable piece of the letters of a script word, as a motif `scale` times the alphabet's size. Dots, accents,
 * numbers and punctuation are further pieces of it. `center` is its place in the layout.
 */
export function* joinWord(
  letters: readonly SetLetter[],
  { scale, fabricId }: { scale: number; fabricId: string },
  newId: NewId,
): Work<{ motif: Motif; center: Point }> {
  const title = `“${letters.map(({ character }) => character).join('')}”`;
  const bodies: Region[] = [];
  const layers: Layer[] = [];
  for (const { character, motif, bend } of letters) {
    motif.pieces.forEach((piece, index) => {
      const bent = shapeOf(piece).region.map(ring => ring.map(bend));
      const region = transformRegion(bent, [scale, 0, 0, scale, 0, 0]);
      if (index === 0 && isLetter(character)) bodies.push(region);
      else layers.push({ name: piece.name, fabricId, region });
    });
  }
  if (bodies.length > 0) layers.unshift({ name: `word ${title}`, fabricId, region: unite(...bodies) });

  // Dated as its letters are, so that the same words always give the same design.
  const madeAt = new Date(letters[0]?.motif.addedAt ?? 0);
  const details = { title, category: LETTERS_CATEGORY, madeAt, overhang: false };
  const { motif, center } = yield* finishOwnMotif(layers, details, newId);
  const { artistCredit, license } = letters[0]?.motif ?? motif;
  return { motif: { ...motif, artistCredit, license }, center: { x: center.x / scale, y: center.y / scale } };
}
