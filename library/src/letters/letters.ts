import fs from 'node:fs';
import {
  type Alphabet,
  cuttabilityProblems,
  finishArtwork,
  type Glyph,
  islands,
  LETTERS_CATEGORY,
  type Region,
  regionArea,
  roundStored,
  simplify,
  transformRegion,
} from '@pressleaf/core';
import { create, type Font } from 'fontkit';
import { hashOf } from '../catalog/fingerprint';
import { svgUrlOf } from '../catalog/motifSvg';
import { svgRings } from '../svgRings';
import { releaseDateOf } from '../sources/packs';
import { hashOfFiles, type Made, type Recipe } from '../sources/recipe';
import { pullToJoin } from './joins';
import { CHARACTERS, FONT_LICENSE, nameOfCharacter, type Typeface } from './typefaces';

const LETTER_FABRIC = 'indigo';
const FLATTEN_TOLERANCE_IN = 0.0002;
/** Nobody lays letters on a quilt more exactly than this. */
const LEAST_KERNING_IN = 0.08;
/** The last letter of a script word ends in a joining stroke, which reaches this far into the space after it. */
const JOINING_STROKE_IN = 0.6;

const fonts = new Map<Typeface, Font>();

function fontOf(typeface: Typeface): { font: Font; inchesPerUnit: number } {
  const font = fonts.get(typeface) ?? (create(fs.readFileSync(require.resolve(typeface.fontModule))) as Font);
  fonts.set(typeface, font);
  return { font, inchesPerUnit: typeface.capHeightIn / font.capHeight };
}

/** By code point, since "a" and "A" would be one file on most disks. */
const letterName = ({ id }: Typeface, character: string): string =>
  `letter-${id}-${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

function nameOfLesserPart(character: string): string {
  const name = nameOfCharacter(character);
  if (/^[ij!?¡¿;]$|\u0308/.test(character.normalize('NFD'))) return `dot of ${name}`;
  return /\p{Letter}/u.test(character) ? `accent of ${name}` : name;
}

/** A character's separate parts, largest first, in inches from the pen. */
function partsOfLetter(typeface: Typeface, character: string): Region[] {
  const { font, inchesPerUnit } = fontOf(typeface);
  if (!font.hasGlyphForCodePoint(character.charCodeAt(0))) throw new Error(`The font has no "${character}"`);
  const { path } = font.glyphForCodePoint(character.charCodeAt(0));
  const contours = svgRings(path.toSVG(), FLATTEN_TOLERANCE_IN / inchesPerUnit);
  const parts = islands(transformRegion(contours, [inchesPerUnit, 0, 0, -inchesPerUnit, 0, 0]));
  return parts.sort((a, b) => regionArea(b) - regionArea(a));
}

function advanceOf(typeface: Typeface, character: string): number {
  const { font, inchesPerUnit } = fontOf(typeface);
  return font.glyphForCodePoint(character.charCodeAt(0)).advanceWidth * inchesPerUnit;
}

function makeLetter(typeface: Typeface, character: string, id: string): Made {
  const name = nameOfCharacter(character);
  const layers = partsOfLetter(typeface, character).map((region, index) => ({
    name: index ? nameOfLesserPart(character) : name,
    fabricId: LETTER_FABRIC,
    region,
  }));

  const { geometry, dropped, matrix } = finishArtwork(layers);
  return {
    motif: {
      id,
      title: name.charAt(0).toUpperCase() + name.slice(1),
      category: LETTERS_CATEGORY,
      artistCredit: typeface.credit,
      license: FONT_LICENSE,
      svgUrl: svgUrlOf(id),
      tags: [],
      retired: false,
      addedAt: releaseDateOf(undefined),
      ...geometry,
    },
    glyph: {
      motifId: id,
      advanceIn: roundStored(advanceOf(typeface, character)),
      centerXIn: roundStored(-matrix[4]),
      centerYIn: roundStored(-matrix[5]),
    },
    problems: [...cuttabilityProblems(geometry), ...dropped.map(({ layer }) => `"${layer.name}" is too small to cut`)],
    notes: [],
  };
}

/** Gives the id under which a motif of this name is built. */
type IdOf = (name: string) => string;

export function letterRecipes(typeface: Typeface, idOf: IdOf): Recipe[] {
  const fontHash = hashOfFiles([require.resolve(typeface.fontModule)]);
  return CHARACTERS.map(character => {
    const id = idOf(letterName(typeface, character));
    return {
      id,
      group: typeface.id,
      hash: () => hashOf(fontHash, JSON.stringify(typeface), nameOfCharacter(character)),
      make: () => makeLetter(typeface, character, id),
    };
  });
}

/** In a script, a small letter that stands apart from the letter before it is also drawn in until they join. */
function kerningOf(typeface: Typeface): Alphabet['kerningIn'] {
  const { font, inchesPerUnit } = fontOf(typeface);
  const joining = typeface.joined ? CHARACTERS.filter(character => /\p{Letter}/u.test(character)) : [];
  const parts = new Map(
    joining.map(letter => [letter, partsOfLetter(typeface, letter).map(part => simplify(part, 0.01))]),
  );
  const kerningIn: Record<string, number> = {};
  for (const first of CHARACTERS) {
    for (const second of CHARACTERS) {
      const { glyphs, positions } = font.layout(first + second, { liga: false, clig: false, calt: false, fina: false });
      let inches = ((positions[0]?.xAdvance ?? 0) - (glyphs[0]?.advanceWidth ?? 0)) * inchesPerUnit;
      const [before, after] = [parts.get(first)?.[0], /\p{Lowercase}/u.test(second) && parts.get(second)];
      if (before && after) inches -= pullToJoin(before, after, advanceOf(typeface, first) + inches);
      if (Math.abs(inches) >= LEAST_KERNING_IN) kerningIn[first + second] = Number(inches.toFixed(2));
    }
  }
  return kerningIn;
}

export function alphabetOf(typeface: Typeface, glyphOf: (name: string) => Glyph | undefined): Alphabet {
  const { id, title, capHeightIn, joined } = typeface;
  const glyphs = CHARACTERS.flatMap(character => {
    const glyph = glyphOf(letterName(typeface, character));
    return glyph ? [[character, glyph] as const] : [];
  });
  const spaceIn = roundStored(advanceOf(typeface, ' ') + (joined ? JOINING_STROKE_IN : 0));
  return {
    id,
    title,
    capHeightIn,
    joined,
    spaceIn,
    glyphs: Object.fromEntries(glyphs),
    kerningIn: kerningOf(typeface),
  };
}
