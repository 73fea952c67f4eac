import { groupBy } from '../collections';
import { boxCenter, boxHeight, boxOfPoints, boxWidth } from '../geometry/box';
import { regionBounds } from '../geometry/region';
import { slugOf } from '../schema/ids';
import type { Layer } from './layers';

/** Leaves room in a piece's 80 characters for the words that tell it apart. */
const SHARED_NAME_LENGTH = 68;

const AXES = {
  x: { taken: /\b(left|middle|right)\b/, words: { 2: ['left', 'right'], 3: ['left', 'middle', 'right'] } },
  y: {
    taken: /\b(upper|middle|lower|top|bottom)\b/,
    words: { 2: ['upper', 'lower'], 3: ['upper', 'middle', 'lower'] },
  },
};

/** Adds a number if the slug is taken, and marks the result as taken. */
function claimSlug(slug: string, taken: Set<string>): string {
  let unique = slug;
  for (let number = 2; taken.has(unique); number++) unique = `${slug}-${number}`;
  taken.add(unique);
  return unique;
}

/** A name of its own for each of the pieces that share one. */
function distinctNames(name: string, namesakes: readonly Layer[]): [Layer, string][] {
  const count = namesakes.length;
  if (count === 1) return [];
  const placed = namesakes.map(layer => ({ layer, ...boxCenter(regionBounds(layer.region)) }));
  const spread = boxOfPoints(placed);
  const axis = boxWidth(spread) >= boxHeight(spread) ? 'x' : 'y';
  const { taken, words } = AXES[axis];
  const nameAt = (rank: number): string => {
    if ((count === 2 || count === 3) && !taken.test(name)) return `${words[count][rank]} ${name}`;
    return /\d$/.test(name) ? `${name}, part ${rank + 1}` : `${name} ${rank + 1}`;
  };
  return placed.sort((a, b) => a[axis] - b[axis]).map(({ layer }, rank) => [layer, nameAt(rank)]);
}

/** Tells pieces of one name apart by where they lie: "left ear", "upper leaf", "petal 3". */
export function namePieces<T extends Layer>(pieces: readonly T[]): (T & { readonly pieceId: string })[] {
  const byName = groupBy(pieces, piece => piece.name.slice(0, SHARED_NAME_LENGTH));
  const names = new Map([...byName].flatMap(([name, namesakes]) => distinctNames(name, namesakes)));
  const ids = new Set<string>();
  return pieces.map(piece => {
    const name = names.get(piece) ?? piece.name;
    return { ...piece, name, pieceId: claimSlug(slugOf(name) || 'piece', ids) };
  });
}
