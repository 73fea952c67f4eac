import { applyMatrix, chainMatrices, pivotMatrix } from '../geometry/matrix';
import { ORIGIN, type Point } from '../geometry/point';
import { shapeOf } from '../geometry/shape';
import { LimitError } from '../limits';
import type { Catalog } from '../quilt/catalog';
import type { Alphabet } from '../schema/alphabet';
import type { Motif } from '../schema/motif';
import { letteringProblem, tidyLettering } from './text';

// These are shares of a capital's height.
const LEAST_LINE_HEIGHT = 1.3;
const LINE_GAP = 0.08;
const SMALL_LETTER_HEIGHT = 0.7;
const JOIN_HEIGHT = 0.2;
const LEAST_RADIUS = 1.25;

/** Separate letters fan out on an arc, so it takes a wider space to tell the words apart. */
const ARC_SPACE_FACTOR = 1.7;

export interface Words {
  readonly text: string;
  readonly alphabet: Alphabet;
  /** How much of a circle the text bends through. Above 0 it arches, and below 0 it hangs. */
  readonly arcDeg?: number;
  /** Leaves the letters of a script unjoined, which looks the same and is quick enough to follow typing. */
  readonly isPreview?: boolean;
}

export interface SetLetter {
  readonly character: string;
  readonly motif: Motif;
  readonly center: Point;
  readonly angleDeg: number;
  /** Where a point of the motif goes if the letter bends with its line, as joined letters must. */
  bend(point: Point): Point;
}

/** In inches at the alphabet's own size. Straight text is centered on 0,0, and an arc bends its ends away from there. */
export interface Layout {
  readonly words: readonly (readonly SetLetter[])[];
  /** The outermost points of each letter, which give the bounds at any angle. */
  readonly extremes: readonly Point[];
}

/** A letter's center, right of the line's start and below its baseline. */
type LetterInLine = Point & Pick<SetLetter, 'character' | 'motif'>;

interface Line {
  readonly words: readonly (readonly LetterInLine[])[];
  readonly widthIn: number;
}

function setLine(text: string, { glyphs, kerningIn, spaceIn }: Alphabet, catalog: Catalog): Line {
  let pen = -spaceIn;
  const words = text.split(' ').map(word => {
    pen += spaceIn;
    return [...word].flatMap((character, index) => {
      const glyph = glyphs[character];
      const motif = glyph && catalog.motif(glyph.motifId);
      const start = pen + (kerningIn[`${word[index - 1] ?? ''}${character}`] ?? 0);
      pen = start + (glyph?.advanceIn ?? 0);
      return motif ? [{ character, motif, x: start + glyph.centerXIn, y: glyph.centerYIn }] : [];
    });
  });
  return { words: words.filter(word => word.length > 0), widthIn: pen };
}

/** Lines are evenly spaced, and far enough apart that no tail touches the line below. */
function lineHeightOf(lines: readonly Line[], { capHeightIn }: Alphabet): number {
  const reach = (line: Line | undefined, way: 1 | -1): number =>
    Math.max(0, ...(line?.words.flat() ?? []).map(({ y, motif }) => way * y + motif.heightIn / 2));
  const needed = lines.slice(1).map((line, above) => reach(lines[above], 1) + LINE_GAP * capHeightIn + reach(line, -1));
  return Math.max(LEAST_LINE_HEIGHT * capHeightIn, ...needed);
}

function hullOf({ motif, center, angleDeg, bend }: SetLetter, { joined }: Alphabet): Point[] {
  const turned = chainMatrices(pivotMatrix(ORIGIN, angleDeg), [1, 0, 0, 1, center.x, center.y]);
  return motif.pieces.flatMap(piece => shapeOf(piece).hull).map(joined ? bend : point => applyMatrix(turned, point));
}

/** Sets centered lines, which on an arc all bend round one center. It throws a `LimitError` if they cannot be set. */
export function layOutWords({ text, alphabet, arcDeg = 0 }: Words, catalog: Catalog): Layout {
  const problem = letteringProblem(text, alphabet);
  if (problem) throw new LimitError(problem);
  const { capHeightIn, joined } = alphabet;
  const spaceIn = alphabet.spaceIn * (arcDeg && !joined ? ARC_SPACE_FACTOR : 1);
  const lines = tidyLettering(text, alphabet)
    .split('\n')
    .map(line => setLine(line, { ...alphabet, spaceIn }, catalog));
  const lineHeight = lineHeightOf(lines, alphabet);
  const baselineOf = (row: number): number => capHeightIn / 2 + (row - (lines.length - 1) / 2) * lineHeight;

  // Letters keep their spacing on the inside of the curve, where they would otherwise crowd, or else where they join.
  const spacedAbove = capHeightIn * (joined ? JOIN_HEIGHT : arcDeg < 0 ? SMALL_LETTER_HEIGHT : 0);
  const way = Math.sign(arcDeg);
  const radiusFor = ({ widthIn }: Line): number =>
    Math.max(LEAST_RADIUS * capHeightIn, ((widthIn + spaceIn) * 180) / (Math.PI * Math.abs(arcDeg)));
  const reaches = lines.map((line, row) => way * (baselineOf(row) - spacedAbove) + radiusFor(line));
  const hub = { x: 0, y: way * Math.max(...reaches) };

  const words = lines.flatMap((line, row) => {
    const angleAt = (x: number): number => way && (x * 180) / (Math.PI * (hub.y - baselineOf(row) + spacedAbove));
    const setLetter = ({ character, motif, ...at }: LetterInLine): SetLetter => {
      const [x, y] = [at.x - line.widthIn / 2, at.y + baselineOf(row)];
      const bend = (point: Point): Point =>
        way
          ? applyMatrix(pivotMatrix(hub, angleAt(x + point.x)), { x: 0, y: y + point.y })
          : { x: x + point.x, y: y + point.y };
      return { character, motif, bend, center: bend(ORIGIN), angleDeg: Math.round(angleAt(x)) };
    };
    return line.words.map(word => word.map(setLetter));
  });
  return { words, extremes: words.flat().flatMap(letter => hullOf(letter, alphabet)) };
}
