import { formatInches, formatSize, formatYards, wordList, type CutPiece, type Size } from '@pressleaf/core';
import { numberList } from '@pressleaf/core/yardage';
import type { FabricLine } from '../fabricLines';

/** A measure stays on one line with its unit. */
const unbroken = (text: string): string => text.replaceAll(' ', '\u00a0');

/** For a sentence that was written elsewhere. */
export const keepingUnits = (text: string): string => text.replace(/\p{N} in\b/gu, unbroken);

export const inches = (value: number): string => unbroken(`${formatInches(value)} in`);

export const size = (value: Size): string => unbroken(formatSize(value));

export const yards = (value: number): string => unbroken(formatYards(value));

export const fabricName = ({ code, look }: FabricLine): string => `${unbroken(`fabric ${code}`)} (${look.name})`;

/** "page 4", or "pages 1–3, 7". */
export const numbered = (noun: string, numbers: readonly number[]): string =>
  `${noun}${numbers.length === 1 ? '' : 's'} ${numberList(numbers)}`;

/** Stands where the maker and SKU would, for a fabric that the quilter photographed. */
export const OWN_FABRIC = 'Your fabric';

/** "pieces 1–3, 7 and 9", for use in a sentence. */
export const piecesByNumber = (pieces: readonly CutPiece[]): string =>
  wordList(numbered('piece', [...new Set(pieces.map(piece => piece.number))]).split(', '));
