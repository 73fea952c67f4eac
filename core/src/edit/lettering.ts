import type { Point } from '../geometry/point';
import { clamp, LimitError, LIMITS } from '../limits';
import type { Catalog } from '../quilt/catalog';
import type { Alphabet } from '../schema/alphabet';
import type { Design } from '../schema/design';
import type { NewId } from '../schema/ids';
import { BLOCK_FILL, motifPlacements } from './addMotif';
import { addPlacements } from './placements';
import type { Draft } from './selection';

const LETTERING_LENGTH = 40;

export interface Lettering {
  readonly text: string;
  readonly alphabet: Alphabet;
  readonly fabricId: string;
  readonly at: Point;
}

// Phone keyboards swap in typographic marks, which an alphabet may hold only in their plain form.
const PLAIN_MARKS: Readonly<Record<string, string>> = { '‘': "'", '’': "'", '“': '"', '”': '"', '–': '-', '—': '-' };

const charactersOf = (text: string, alphabet: Alphabet): string[] =>
  [...text.normalize('NFKC').trim().replace(/\s+/g, ' ')].map(character =>
    alphabet.glyphs[character] ? character : (PLAIN_MARKS[character] ?? character),
  );

/** Why the text cannot be cut in this alphabet, if it cannot. */
export function letteringProblem(text: string, alphabet: Alphabet): string | null {
  const characters = charactersOf(text, alphabet);
  if (characters.length === 0) return 'Type a word to add';
  if (characters.length > LETTERING_LENGTH) return `Use at most ${LETTERING_LENGTH} characters in a line`;
  const unknown = new Set(characters.filter(character => character !== ' ' && !alphabet.glyphs[character]));
  return unknown.size > 0 ? `This alphabet has no ${[...unknown].join(' ')}` : null;
}

/** Sets a line of letters as one group, centred on a point and no wider than the block. */
export function addLettering(design: Design, catalog: Catalog, lettering: Lettering, newId: NewId): Draft {
  const { text, alphabet, fabricId, at } = lettering;
  const problem = letteringProblem(text, alphabet);
  if (problem) throw new LimitError(problem);

  let pen = 0;
  const letters = charactersOf(text, alphabet).flatMap((character, index, characters) => {
    const glyph = alphabet.glyphs[character];
    const motif = glyph && catalog.motif(glyph.motifId);
    const start = pen + (alphabet.kerningIn[`${characters[index - 1] ?? ''}${character}`] ?? 0);
    pen = start + (glyph?.advanceIn ?? alphabet.spaceIn);
    return motif ? [{ motif, x: start + glyph.centerXIn, y: glyph.centerYIn + alphabet.capHeightIn / 2 }] : [];
  });

  const scale = clamp(Math.min(1, (BLOCK_FILL * design.blockWidthIn) / pen), LIMITS.scale);
  const groupId = letters.length > 1 ? newId() : null;
  const placements = letters.flatMap(({ motif, x, y }) =>
    motifPlacements(motif, { x: at.x + (x - pen / 2) * scale, y: at.y + y * scale, scale, fabricId, groupId }, newId),
  );
  return addPlacements(design, placements);
}
