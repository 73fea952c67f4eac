import { MY_MOTIFS_CATEGORY } from '@pressleaf/core';
import type { ListedMotif } from '../../../data/catalog';
import { motifsByCategory, packShelves } from '../../../data/catalog/shelves';
import { motifStrings, pickerStrings } from '../../strings/pickers';
import { myMotifStrings } from '../../strings/shelves';
import type { Section } from '../picker/gridRows';

interface MotifShelf {
  readonly value: string;
  readonly label: string;
  /** Worked out only for the shelf that is open. */
  sections(): readonly Section<ListedMotif>[];
  readonly emptyMessage?: string;
}

/** One for each chip. The first holds every motif. */
export function motifShelves(
  motifs: readonly ListedMotif[],
  recentIds: readonly string[],
  starredIds: readonly string[],
): [MotifShelf, ...MotifShelf[]] {
  const { empty } = motifStrings;
  const categories = [...motifsByCategory(motifs)];
  const mine = motifsByCategory(motifs).get(MY_MOTIFS_CATEGORY) ?? [];
  const listed = (ids: readonly string[]): ListedMotif[] => {
    const wanted = new Set(ids);
    return motifs.filter(({ id }) => wanted.has(id)).sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  };
  const newCount = motifs.filter(motif => motif.isNew).length;
  return [
    { value: 'all', label: pickerStrings.all, sections: () => categories.map(([title, items]) => ({ title, items })) },
    {
      value: 'mine',
      label: myMotifStrings.shelf,
      sections: () => [{ items: mine }],
      emptyMessage: myMotifStrings.empty,
    },
    {
      value: 'new',
      label: newCount > 0 ? pickerStrings.withCount(motifStrings.new, newCount) : motifStrings.new,
      sections: () =>
        packShelves(motifs).map(pack => ({
          title: pack.title,
          note: motifStrings.month(pack.releaseDate),
          items: pack.motifs,
        })),
      emptyMessage: empty.new,
    },
    {
      value: 'recent',
      label: pickerStrings.recent,
      sections: () => [{ items: listed(recentIds) }],
      emptyMessage: empty.recent,
    },
    {
      value: 'starred',
      label: motifStrings.starred,
      sections: () => [{ items: listed(starredIds) }],
      emptyMessage: empty.starred,
    },
    ...categories
      .filter(([, items]) => items !== mine)
      .map(([category, items]) => ({
        value: `category ${category}`,
        label: pickerStrings.withCount(category, items.length),
        sections: () => [{ items }],
      })),
  ];
}
