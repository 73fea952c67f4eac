import { readFileSync } from 'node:fs';
import { sumOf } from '@pressleaf/core';
import { create, type Font, type Glyph } from 'fontkit';

const FILES = {
  title: require.resolve('@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf'),
  text: require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  strong: require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
};

export type Face = keyof typeof FILES;

export const FACES = Object.keys(FILES) as Face[];

const parsed = new Map<string, Font>();

/** Parsed once, and shared by every pattern that this process makes. */
export function fontAt(file: string): Font {
  let font = parsed.get(file);
  if (!font) parsed.set(file, (font = create(readFileSync(file)) as Font));
  return font;
}

export const fontFile = (face: Face): string => FILES[face];

/** As much of fontkit's GlyphRun as pdfkit reads. */
class PlainRun {
  readonly positions: { xAdvance: number }[];

  constructor(readonly glyphs: readonly Glyph[]) {
    this.positions = glyphs.map(glyph => ({ xAdvance: glyph.advanceWidth }));
  }

  get advanceWidth(): number {
    return sumOf(this.positions, position => position.xAdvance);
  }
}

/**
 * Shaping every word and number through Inter's large tables takes longer than all of a pattern's geometry, and at text
 * sizes Inter reads well unkerned. So only a word with a combining accent is shaped.
 */
function shapedSparingly(font: Font): Font {
  const glyphs: Record<string, Glyph> = {};
  const glyphOf = (character: string): Glyph =>
    (glyphs[character] ??= font.glyphForCodePoint(character.codePointAt(0) ?? 0));
  const layout = (word: string): object =>
    /\p{M}/u.test(word) ? font.layout(word) : new PlainRun([...word].map(glyphOf));
  return Object.assign(Object.create(font), { layout });
}

const faces: Partial<Record<Face, Font>> = {};

export const fontOf = (face: Face): Font =>
  (faces[face] ??= face === 'title' ? fontAt(FILES[face]) : shapedSparingly(fontAt(FILES[face])));

const labelAdvances: Record<string, number> = {};

/** Labels are digits and capitals, and each is measured many times, so their widths are simply added up. */
export function labelWidthInEms(text: string): number {
  const font = fontOf('strong');
  let width = 0;
  for (const character of text) width += labelAdvances[character] ??= font.layout(character).advanceWidth;
  return width / font.unitsPerEm;
}

/** Every face has all of printable ASCII, so only the rest is looked up. */
export const canSet = (face: Face, text: string): boolean =>
  (text.match(/[^ -~]/gu) ?? []).every(character => fontOf(face).hasGlyphForCodePoint(character.codePointAt(0) ?? 0));

/** Leaves out what the text face has no letters for, which would otherwise print as empty boxes. */
export function printable(text: string): string {
  if (canSet('text', text) && !/\p{C}/u.test(text)) return text;
  return [...text.normalize('NFC').replace(/[^\S\u00a0]/g, ' ')]
    .filter(character => !/[\p{C}\p{Variation_Selector}]/u.test(character) && canSet('text', character))
    .join('')
    .replace(/ {2,}/g, ' ')
    .trim();
}
