import fs from 'node:fs';
import {
  type Alphabet,
  cuttabilityProblems,
  finishArtwork,
  type Glyph,
  islands,
  LETTERS_CATEGORY,
  regionArea,
  roundStored,
  transformRegion,
} from '@pressleaf/core';
import { create, type Font } from 'fontkit';
import { hashOf } from '../catalog/fingerprint';
import { svgUrlOf } from '../catalog/motifSvg';
import { svgRings } from '../svgRings';
import { releaseDateOf } from '../sources/packs';
import { hashOfFiles, type Made, type Recipe } from '../sources/recipe';
import { CHARACTERS, FONT_LICENSE, nameOfCharacter, type Typeface } from './typefaces';

const LETTER_FABRIC = 'indigo';
const FLATTEN_TOLERANCE_IN = 0.0002;
/** Nobody lays letters on a quilt more exactly than this. */
const LEAST_KERNING_IN = 0.08;

const fonts = new Map<Typeface, Font>();

function fontOf(typeface: Typeface): { font: Font; inchesPerUnit: number } {
  const font = fonts.get(typeface) ?? (create(fs.readFileSync(require.resolve(typeface.fontModule))) as Font);
  fonts.set(typeface, font);
  return { font, inchesPerUnit: typeface.capHeightIn / font.capHeight };
}

/** By code point, since "a" and "A" would be one file on most disks. */
const letterId = ({ id }: Typeface, character: string): string =>
  `letter-${id}-${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

function nameOfLesserPart(character: string): string {
  const name = nameOfCharacter(character);
  if (/^[ij!?¡¿;]$|\u0308/.test(character.normalize('NFD'))) return `dot of ${name}`;
  return /\p{Letter}/u.test(character) ? `accent of ${name}` : name;
}

function makeLetter(typeface: Typeface, character: string): Made {
  const { font, inchesPerUnit } = fontOf(typeface);
  if (!font.hasGlyphForCodePoint(character.charCodeAt(0))) throw new Error(`The font has no "${character}"`);
  const { path, advanceWidth } = font.glyphForCodePoint(character.charCodeAt(0));
  const contours = svgRings(path.toSVG(), FLATTEN_TOLERANCE_IN / inchesPerUnit);
  const name = nameOfCharacter(character);
  const layers = islands(transformRegion(contours, [inchesPerUnit, 0, 0, -inchesPerUnit, 0, 0]))
    .sort((a, b) => regionArea(b) - regionArea(a))
    .map((region, index) => ({ name: index ? nameOfLesserPart(character) : name, fabricId: LETTER_FABRIC, region }));

  const { geometry, dropped, matrix } = finishArtwork(layers);
  const id = letterId(typeface, character);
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
      advanceIn: roundStored(advanceWidth * inchesPerUnit),
      centerXIn: roundStored(-matrix[4]),
      centerYIn: roundStored(-matrix[5]),
    },
    problems: [...cuttabilityProblems(geometry), ...dropped.map(({ layer }) => `"${layer.name}" is too small to cut`)],
    notes: [],
  };
}

export function letterRecipes(typeface: Typeface): Recipe[] {
  const fontHash = hashOfFiles([require.resolve(typeface.fontModule)]);
  return CHARACTERS.map(character => ({
    id: letterId(typeface, character),
    group: typeface.id,
    hash: () => hashOf(fontHash, JSON.stringify(typeface), nameOfCharacter(character)),
    make: () => makeLetter(typeface, character),
  }));
}

function kerningOf(typeface: Typeface): Alphabet['kerningIn'] {
  const { font, inchesPerUnit } = fontOf(typeface);
  const kerningIn: Record<string, number> = {};
  for (const pair of CHARACTERS.flatMap(first => CHARACTERS.map(second => first + second))) {
    const { glyphs, positions } = font.layout(pair, { liga: false, clig: false, calt: false });
    const inches = ((positions[0]?.xAdvance ?? 0) - (glyphs[0]?.advanceWidth ?? 0)) * inchesPerUnit;
    if (Math.abs(inches) >= LEAST_KERNING_IN) kerningIn[pair] = Number(inches.toFixed(2));
  }
  return kerningIn;
}

export function alphabetOf(typeface: Typeface, glyphOf: (motifId: string) => Glyph | undefined): Alphabet {
  const { id, title, capHeightIn } = typeface;
  const { font, inchesPerUnit } = fontOf(typeface);
  const glyphs = CHARACTERS.flatMap(character => {
    const glyph = glyphOf(letterId(typeface, character));
    return glyph ? [[character, glyph] as const] : [];
  });
  const spaceIn = roundStored(font.layout(' ').advanceWidth * inchesPerUnit);
  return { id, title, capHeightIn, spaceIn, glyphs: Object.fromEntries(glyphs), kerningIn: kerningOf(typeface) };
}
