import FileText from 'lucide-react-native/icons/file-text';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../infrastructure/navigation/routes';
import Text from '../../components/common/basics/Text';
import Card from '../../components/common/cards/Card';
import ListRow from '../../components/common/cards/ListRow';
import Screen from '../../components/common/layout/Screen';
import MakingFooter from '../../components/patterns/MakingFooter';
import SummaryCard from '../../components/patterns/SummaryCard';
import { usePatternMaking } from '../../components/patterns/usePatternMaking';
import { usePatternSummary } from '../../components/patterns/usePatternSummary';
import { patternStrings, shapesWords } from '../../strings/patterns';

/** Makes a paid pattern again from its own copy of the design, on the other paper or with the other shapes. */
export default function RemakePatternScreen({ route }: ScreenProps<'RemakePattern'>): ReactElement {
  const { patternId, name, variant } = route.params;
  const { remake, contents, papers } = patternStrings;
  const making = usePatternMaking({ patternId }, variant);
  const summary = usePatternSummary({ patternId }, variant);
  return (
    <Screen
      title={remake.title}
      subtitle={name}
      scroll
      footer={<MakingFooter action={remake.action} making={making} refusal={summary.refusal} />}
    >
      <Card rows>
        <ListRow icon={FileText} title={contents.title(papers[variant.paper])} subtitle={contents.subtitle} />
        <ListRow icon={Layers} {...shapesWords(variant.wholeShapes)} />
      </Card>
      <SummaryCard summary={summary} />
      <Text variant="small" tone="muted">
        {remake.note}
      </Text>
    </Screen>
  );
}
