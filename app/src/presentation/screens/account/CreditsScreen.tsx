import { groupBy, LETTERS_CATEGORY } from '@pressleaf/core';
import { motifSummaries } from '@pressleaf/library/catalog';
import type { ReactElement } from 'react';
import Card from '../../components/common/cards/Card';
import ListRow from '../../components/common/cards/ListRow';
import Screen from '../../components/common/layout/Screen';
import Section from '../../components/common/layout/Section';
import { useCatalog } from '../../hooks/useCatalog';
import { accountStrings } from '../../strings/account';

export default function CreditsScreen(): ReactElement {
  const words = accountStrings.credits;
  const { motifs, fabrics } = useCatalog();
  const letters = motifSummaries.filter(({ category }) => category === LETTERS_CATEGORY);
  const byCredit = groupBy([...motifs, ...letters], motif => motif.artistCredit + motif.license);
  const byMaker = groupBy(fabrics, fabric => fabric.manufacturer);
  return (
    <Screen title={words.title} scroll>
      <Section title={words.artwork}>
        <Card rows>
          {[...byCredit].map(([key, credited]) => (
            <ListRow
              key={key}
              title={credited[0].artistCredit}
              subtitle={words.motifs(credited.length, credited[0].category === LETTERS_CATEGORY, credited[0].license)}
            />
          ))}
        </Card>
      </Section>
      <Section title={words.fabrics}>
        <Card rows>
          {[...byMaker].map(([maker, batiks]) => (
            <ListRow key={maker} title={maker} subtitle={words.batiks(batiks.length)} />
          ))}
        </Card>
      </Section>
      <Section title={words.fonts}>
        <Card rows>
          {words.fontMakers.map(maker => (
            <ListRow key={maker.title} {...maker} />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
