import { LETTERS_CATEGORY } from '@pressleaf/core';
import { motifSummaries } from '@pressleaf/library/catalog';
import type { ReactElement } from 'react';
import Card from '../../components/common/Card';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import { useCatalog } from '../../hooks/useCatalog';
import { accountStrings } from '../../strings/account';

/** One item for each key, with how many share it. */
function tally<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
): { key: string; item: Item; count: number }[] {
  const groups = new Map<string, { key: string; item: Item; count: number }>();
  for (const item of items) {
    const key = keyOf(item);
    groups.set(key, { key, item, count: (groups.get(key)?.count ?? 0) + 1 });
  }
  return [...groups.values()];
}

export default function CreditsScreen(): ReactElement {
  const words = accountStrings.credits;
  const { motifs, fabrics } = useCatalog();
  const letters = motifSummaries.filter(({ category }) => category === LETTERS_CATEGORY);
  return (
    <Screen title={words.title} scroll>
      <Section title={words.artwork}>
        <Card rows>
          {tally([...motifs, ...letters], motif => motif.artistCredit + motif.license).map(({ key, item, count }) => (
            <ListRow
              key={key}
              title={item.artistCredit}
              subtitle={words.motifs(count, item.category === LETTERS_CATEGORY, item.license)}
            />
          ))}
        </Card>
      </Section>
      <Section title={words.fabrics}>
        <Card rows>
          {tally(fabrics, fabric => fabric.manufacturer).map(({ key, count }) => (
            <ListRow key={key} title={key} subtitle={words.batiks(count)} />
          ))}
        </Card>
      </Section>
      <Section title={words.fonts}>
        <Card rows>
          {words.typefaces.map(typeface => (
            <ListRow key={typeface.title} {...typeface} />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
