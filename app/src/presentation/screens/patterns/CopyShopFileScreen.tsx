import type { ReactElement } from 'react';
import { shareExtra } from '../../../data/patterns/sending';
import type { ScreenProps } from '../../../infrastructure/navigation/routes';
import Text from '../../components/common/basics/Text';
import Button from '../../components/common/buttons/Button';
import ExtraViewer from '../../components/patterns/ExtraViewer';
import { useSystemSheet } from '../../hooks/useSystemSheet';
import { patternStrings } from '../../strings/patterns';

export default function CopyShopFileScreen({ route }: ScreenProps<'CopyShopFile'>): ReactElement {
  const { copyShop } = patternStrings;
  const send = useSystemSheet();
  return (
    <ExtraViewer
      patternId={route.params.patternId}
      extra="copy-shop"
      title={copyShop.title}
      renderActions={pattern => (
        <>
          <Text variant="small">{copyShop.askFor[pattern.paper]}</Text>
          <Button label={copyShop.send} onPress={() => send(() => shareExtra(pattern, 'copy-shop', 'pdf'))} />
        </>
      )}
    />
  );
}
