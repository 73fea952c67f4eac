import memoizeOne from 'memoize-one';
import type { ListedFabric } from '../ownListings';
import { lightToDark } from '../shelves';
import { wordsForFabric } from './fabricWords';
import { WordIndex, type Found } from './WordIndex';
import { wordsOf } from './words';

export interface FoundFabrics extends Found<ListedFabric> {
  /** Others that only have the words in their name, as Black Cherry has "black". */
  readonly namesakes: ListedFabric[];
}

/**
 * Builds the indexes, once for each list, and gives the function that searches them. Results run from light to dark,
 * after the fabric whose very name was typed.
 */
export const fabricSearch = memoizeOne((fabrics: readonly ListedFabric[]) => {
  const sorted = lightToDark(fabrics);
  const looks = new Map(fabrics.map(fabric => [fabric, [...wordsForFabric(fabric), fabric.manufacturer ?? '']]));
  const byLook = new WordIndex(fabrics, fabric => [looks.get(fabric) ?? []]);
  const byAnything = new WordIndex(fabrics, fabric => [[fabric.name, fabric.sku ?? ''], looks.get(fabric) ?? []]);
  const names = new Map(fabrics.map(fabric => [fabric, wordsOf(fabric.name).join(' ')]));

  function looking(description: string): ListedFabric[] | undefined {
    const items = byLook.matching(description);
    return items.length > 0 ? items : undefined;
  }

  return (query: string): FoundFabrics => {
    const { items, guess } = byAnything.search(query);
    const sought = wordsOf(guess ?? query).join(' ');
    // "sky blue" is one color before it is any blue sky.
    const found = new Set(looking(sought.replaceAll(' ', '')) ?? looking(sought) ?? items);
    const named = items.filter(fabric => names.get(fabric) === sought);
    const namesakes = new Set(items.filter(fabric => !found.has(fabric) && names.get(fabric)?.includes(sought)));
    const inOrder = (some: Set<ListedFabric>): ListedFabric[] =>
      sorted.filter(each => some.has(each) && !named.includes(each));
    return { items: [...named, ...inOrder(found)], namesakes: inOrder(namesakes), guess };
  };
});
