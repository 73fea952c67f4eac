import { matSchema, type Mat } from '@pressleaf/core/api';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Grid3x2 from 'lucide-react-native/icons/grid-3x2';
import type { ReactElement } from 'react';
import { rememberedMat, rememberMat } from '../../../data/patterns/extras';
import { shareExtra } from '../../../data/patterns/sending';
import type { ScreenProps } from '../../../infrastructure/navigation/routes';
import Text from '../../components/common/basics/Text';
import ButtonPair from '../../components/common/buttons/ButtonPair';
import ChipRow from '../../components/common/buttons/ChipRow';
import Card from '../../components/common/cards/Card';
import ListRow from '../../components/common/cards/ListRow';
import Screen from '../../components/common/layout/Screen';
import Loaded from '../../components/common/status/Loaded';
import ExtraViewer from '../../components/patterns/ExtraViewer';
import { useSource } from '../../hooks/useSource';
import { useSystemSheet } from '../../hooks/useSystemSheet';
import { reportAndShowFailure } from '../../store/toastStore';
import { patternStrings } from '../../strings/patterns';

const words = patternStrings.mat;
const MATS = matSchema.options.map(value => ({ value, label: words.sizes[value].title }));
const ICONS = { '12x12': Grid2x2, '12x24': Grid3x2 };

const choose = (mat: Mat): void => void rememberMat(mat).catch(reportAndShowFailure);

function MatQuestion(): ReactElement {
  return (
    <>
      <Text variant="heading">{words.question}</Text>
      <Card rows>
        {matSchema.options.map(mat => (
          <ListRow key={mat} icon={ICONS[mat]} {...words.sizes[mat]} onPress={() => choose(mat)} />
        ))}
      </Card>
      <Text tone="muted">{words.about}</Text>
    </>
  );
}

/** Asks for the mat's size the first time, and from then on goes straight to that mat's key. */
export default function MatFilesScreen({ route }: ScreenProps<'MatFiles'>): ReactElement {
  const remembered = useSource(rememberedMat, { gcTime: 0 });
  const send = useSystemSheet();
  const mat = remembered.data;
  if (!mat) {
    return (
      <Screen title={words.title} scroll>
        <Loaded from={remembered}>{() => <MatQuestion />}</Loaded>
      </Screen>
    );
  }
  const extra = `mat-${mat}` as const;
  return (
    <ExtraViewer
      key={extra}
      patternId={route.params.patternId}
      extra={extra}
      title={words.title}
      renderActions={pattern => (
        <ButtonPair
          secondary={{ label: words.printKey, onPress: () => send(() => shareExtra(pattern, extra, 'pdf')) }}
          primary={{ label: words.export, onPress: () => send(() => shareExtra(pattern, extra, 'zip')) }}
        />
      )}
      choices={<ChipRow label={words.size} options={MATS} value={mat} onChange={choose} />}
    />
  );
}
