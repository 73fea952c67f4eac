import { readFileSync } from 'node:fs';
import { parse } from 'node:path';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { canSet, fontAt, fontFile } from '../fonts';

const OWN_FACES = ['title', 'strong'] as const;

/** Tried next, in this order. Each is a package of small font files, with a list of the characters that each file holds. */
const FALLBACKS = [
  'noto-emoji',
  'noto-sans-arabic',
  'noto-sans-hebrew',
  'noto-sans-devanagari',
  'noto-sans-thai',
  'noto-sans-jp',
  'noto-sans-sc',
  'noto-sans-kr',
];

const EM_PX = 180;
const HEIGHT_EM = 1.6;
const BASELINE_EM = 1.15;
const WEIGHT = 500;

/** Sizes are in ems, so that it can stand in for text of any size. */
export interface NamePicture {
  readonly dataUrl: string;
  readonly width: number;
  readonly height: number;
  readonly baseline: number;
}

interface FontSlice {
  readonly file: string;
  readonly ranges: readonly number[][];
}

let slices: FontSlice[] | undefined;

function slicesOf(family: string): FontSlice[] {
  const list = readFileSync(require.resolve(`@fontsource-variable/${family}/unicode.json`), 'utf8');
  return Object.entries<string>(JSON.parse(list)).map(([subset, ranges]) => ({
    file: `@fontsource-variable/${family}/files/${family}-${subset.replace(/[[\]]/g, '')}-wght-normal.woff2`,
    ranges: ranges.split(',').map(range => range.match(/[\da-f]+/gi)?.map(hex => parseInt(hex, 16)) ?? []),
  }));
}

function fileHolding(character: string): string | undefined {
  if (canSet('strong', character)) return fontFile('strong');
  const code = character.codePointAt(0) ?? 0;
  return (slices ??= FALLBACKS.flatMap(slicesOf))
    .filter(({ ranges }) => ranges.some(([first = 0, last = first]) => first <= code && code <= last))
    .map(({ file }) => require.resolve(file))
    .find(file => fontAt(file).hasGlyphForCodePoint(code));
}

function familyOf(file: string): string {
  const family = parse(file).name;
  if (!GlobalFonts.has(family)) GlobalFonts.registerFromPath(file, family);
  return `"${family}"`;
}

/**
 * Draws a name that Inter cannot set, since pdfkit can neither mix faces nor run right to left.
 * Undefined when the fallback faces would add nothing. A character that no face has is left out.
 */
export function renderNamePicture(name: string, color: string): NamePicture | undefined {
  const files = new Set(OWN_FACES.map(fontFile));
  let text = '';
  for (const character of name.normalize('NFC').replace(/[\s\p{Cc}]+/gu, ' ')) {
    // Joiners and direction marks draw nothing themselves, but shape their neighbors.
    const isUnseen = /\p{Default_Ignorable_Code_Point}/u.test(character);
    const file = isUnseen ? undefined : fileHolding(character);
    if (file) files.add(file);
    if (file || isUnseen) text += character;
  }
  if (files.size === OWN_FACES.length) return undefined;

  const canvas = createCanvas(1, HEIGHT_EM * EM_PX);
  const context = canvas.getContext('2d');
  const chooseFont = (): void => {
    context.font = `${WEIGHT} ${EM_PX}px ${[...files].map(familyOf).join(', ')}`;
    context.fontVariationSettings = `"wght" ${WEIGHT}`;
  };
  chooseFont();
  canvas.width = Math.ceil(context.measureText(text.trim()).width) + 2;
  // Resizing a canvas resets its context.
  chooseFont();
  context.fillStyle = color;
  context.fillText(text.trim(), 1, BASELINE_EM * EM_PX);
  return { dataUrl: canvas.toDataURL(), width: canvas.width / EM_PX, height: HEIGHT_EM, baseline: BASELINE_EM };
}
