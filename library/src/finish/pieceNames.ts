import { boxCenter, boxHeight, boxOfPoints, boxWidth, regionBounds } from '@pressleaf/core';
import type { Layer } from '../kit/defineMotif';

/** Leaves room in a 48-character id for a number. */
const SLUG_LENGTH = 44;

const AXES = {
  x: { taken: /\b(left|middle|right)\b/, words: { 2: ['left', 'right'], 3: ['left', 'middle', 'right'] } },
  y: {
    taken: /\b(upper|middle|lower|top|bottom)\b/,
    words: { 2: ['upper', 'lower'], 3: ['upper', 'middle', 'lower'] },
  },
};

export const slugOf = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\p{Mark}'’]/gu, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, SLUG_LENGTH)
    .replace(/^-|-$/g, '');

/** Adds a number if the slug is taken, and marks the result as taken. */
function claimSlug(slug: string, taken: Set<string>): string {
  let unique = slug;
  for (let number = 2; taken.has(unique); number++) unique = `${slug}-${number}`;
  taken.add(unique);
  return unique;
}

function nameAmong(piece: Layer, namesakes: readonly Layer[]): string {
  const { name } = piece;
  const count = namesakes.length;
  if (count === 1) return name;
  const placed = namesakes.map(layer => ({ layer, ...boxCenter(regionBounds(layer.region)) }));
  const spread = boxOfPoints(placed);
  const axis = boxWidth(spread) >= boxHeight(spread) ? 'x' : 'y';
  const rank = placed.sort((a, b) => a[axis] - b[axis]).findIndex(({ layer }) => layer === piece);
  const { taken, words } = AXES[axis];
  if ((count === 2 || count === 3) && !taken.test(name)) return `${words[count][rank]} ${name}`;
  return /\d$/.test(name) ? `${name}, part ${rank + 1}` : `${name} ${rank + 1}`;
}

/** Tells pieces of one name apart by where they lie: "left ear", "upper leaf", "petal 3". */
export function namePieces<T extends Layer>(pieces: readonly T[]): (T & { readonly pieceId: string })[] {
  const ids = new Set<string>();
  return pieces.map(piece => {
    const namesakes = pieces.filter(other => other.name === piece.name);
    const name = nameAmong(piece, namesakes);
    return { ...piece, name, pieceId: claimSlug(slugOf(name) || 'piece', ids) };
  });
}
