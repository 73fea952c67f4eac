import { applyMatrix, invertMatrix } from '../geometry/matrix';
import { groupOf } from '../quilt/groups';
import { objectsOf } from '../quilt/objects';
import type { PlacedPiece } from '../quilt/placedPieces';
import type { Alphabet } from '../schema/alphabet';
import type { Design } from '../schema/design';
import { LETTERS_CATEGORY } from '../schema/motif';
import type { Words } from './layout';
import { letteringProblem } from './text';

/** Lettering that is on a quilt. */
export interface PlacedLettering extends Words {
  readonly arcDeg: number;
  readonly objectIds: readonly string[];
}

/** The text of letters that stand in one line, which is all that release 1.0.0 kept of a word. */
function spell(letters: readonly PlacedPiece[], alphabet: Alphabet): string | undefined {
  const [first] = letters;
  if (!first) return undefined;
  const toLine = invertMatrix(first.matrix);
  const glyphs = Object.entries(alphabet.glyphs);
  const set = letters.flatMap(({ placement }) => {
    const [character, glyph] = glyphs.find(([, { motifId }]) => motifId === placement.motifId) ?? [];
    if (!glyph) return [];
    const { x, y } = applyMatrix(toLine, placement);
    const start = x - glyph.centerXIn;
    return { character, start, end: start + glyph.advanceIn, baseline: y / placement.stretch - glyph.centerYIn };
  });
  const baselines = set.map(({ baseline }) => baseline);
  if (set.length < letters.length || Math.max(...baselines) - Math.min(...baselines) > alphabet.capHeightIn / 2) {
    return undefined;
  }
  set.sort((a, b) => a.start - b.start);
  const spelled = set.map(({ character, start }, index) => {
    const before = set[index - 1];
    const gapIn = before ? start - before.end - (alphabet.kerningIn[`${before.character}${character}`] ?? 0) : 0;
    return gapIn > alphabet.spaceIn / 2 ? ` ${character}` : character;
  });
  return spelled.join('');
}

/** The lettering that one of the `pieces` belongs to, if it belongs to any that can be retyped. */
export function readLettering(
  design: Design,
  pieces: readonly PlacedPiece[],
  { placement: { groupId, objectId } }: PlacedPiece,
  alphabets: readonly Alphabet[],
): PlacedLettering | undefined {
  const objects = objectsOf(
    pieces.filter(({ placement }) => (groupId ? placement.groupId === groupId : placement.objectId === objectId)),
  );
  const objectIds = objects.map(({ id }) => id);
  const letters = objects.map(object => object.pieces[0]);
  const group = groupId ? groupOf(design, groupId) : undefined;
  const word = group?.kind === 'word' ? group : undefined;
  if (!word && letters.some(({ motif }) => motif.category !== LETTERS_CATEGORY)) return undefined;

  for (const alphabet of alphabets) {
    const text = word ? word.alphabetId === alphabet.id && word.text : spell(letters, alphabet);
    if (text && !letteringProblem(text, alphabet)) return { text, alphabet, arcDeg: word?.arcDeg ?? 0, objectIds };
  }
  return undefined;
}
