import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { patterns } from '../../../data/patterns/making';
import { shelvedPatterns } from '../../../data/patterns/shelf';
import type { ScreenProps } from '../../../infrastructure/navigation/routes';
import Card from '../../components/common/cards/Card';
import EmptyState from '../../components/common/status/EmptyState';
import PagedList from '../../components/common/cards/PagedList';
import Screen from '../../components/common/layout/Screen';
import PatternRow from '../../components/patterns/PatternRow';
import { usePages } from '../../hooks/usePages';
import { useSource } from '../../hooks/useSource';
import { patternStrings } from '../../strings/patterns';

export default function MyPatternsScreen({ navigation }: ScreenProps<'MyPatterns'>): ReactElement {
  const pages = usePages(patterns);
  const shelf = useSource(shelvedPatterns).data ?? [];
  // What is on the device shows until the server answers, and when it does not.
  const data = pages.data ?? (shelf.length > 0 ? shelf : undefined);
  const browse = { label: patternStrings.mine.browse, onPress: () => navigation.popTo('Home', { screen: 'Gallery' }) };
  return (
    <Screen title={patternStrings.mine.title} scroll>
      <PagedList
        pages={{ ...pages, data }}
        empty={<EmptyState icon={FileText} {...patternStrings.mine.empty} action={browse} />}
      >
        {items => (
          <Card rows>
            {items.map(pattern => (
              <PatternRow key={pattern.id} pattern={pattern} shelved={shelf.find(({ id }) => id === pattern.id)} />
            ))}
          </Card>
        )}
      </PagedList>
    </Screen>
  );
}
